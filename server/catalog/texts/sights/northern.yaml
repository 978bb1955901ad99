torre-dos-moreno:
  gl: >-
    Mansión modernista de cúpula vidrada, construída en 1915 por dous irmáns que fixeron fortuna en
    América.
  es: >-
    Mansión modernista de cúpula vidriada, construida en 1915 por dos hermanos que hicieron fortuna
    en América.
  en: >-
    An Art Nouveau mansion with a glazed dome, built in 1915 by two brothers who made their fortune
    in the Americas.
  de: >-
    Jugendstilvilla mit glasierter Kuppel, 1915 von zwei Brüdern erbaut, die in Amerika reich
    geworden waren.
  fr: >-
    Demeure Art nouveau à coupole vernissée, bâtie en 1915 par deux frères qui avaient fait fortune
    en Amérique.
  it: >-
    Palazzo liberty dalla cupola smaltata, costruito nel 1915 da due fratelli che avevano fatto
    fortuna in America.
  pt: >-
    Palacete Arte Nova de cúpula vidrada, construído em 1915 por dois irmãos que fizeram fortuna na
    América.

miradoiro-de-santa-cruz:
  gl: >-
    Alto cunha capela e un monumento ao gaiteiro galego, con vistas á ría de Ribadeo e á costa
    asturiana.
  es: >-
    Alto con una capilla y un monumento al gaitero gallego, con vistas a la ría de Ribadeo y la
    costa asturiana.
  en: >-
    A hilltop with a chapel and a monument to the Galician piper, looking over the Eo estuary and
    the coast of Asturias.
  de: >-
    Anhöhe mit Kapelle und Denkmal für den galicischen Dudelsackspieler, mit Blick auf die
    Eo-Mündung und Asturiens Küste.
  fr: >-
    Sommet portant une chapelle et un monument au sonneur galicien, avec vue sur l’estuaire de l’Eo
    et la côte asturienne.
  it: >-
    Altura con una cappella e un monumento allo zampognaro galiziano, affacciata sull’estuario
    dell’Eo e sulla costa asturiana.
  pt: >-
    Alto com uma capela e um monumento ao gaiteiro galego, com vista para a ria do Eo e a costa
    asturiana.

mosteiro-de-san-salvador-de-vilanova-de-lourenza:
  gl: >-
    Fundouno no século X o Conde Santo, e garda o seu sartego de mármore. Na fachada traballou Casas
    Novoa, autor da do Obradoiro.
  es: >-
    Lo fundó en el siglo X el Conde Santo, cuyo sarcófago de mármol conserva. En la fachada trabajó
    Casas Novoa, autor de la del Obradoiro.
  en: >-
    Founded in the 10th century by the Holy Count, whose marble sarcophagus it keeps. Casas Novoa,
    architect of Santiago’s Obradoiro front, worked on the façade.
  de: >-
    Im 10. Jahrhundert vom Heiligen Grafen gegründet, dessen Marmorsarkophag hier steht. An der
    Fassade arbeitete Casas Novoa, Baumeister der Obradoiro-Front.
  fr: >-
    Fondé au Xe siècle par le Saint Comte, dont il garde le sarcophage de marbre. Casas Novoa,
    auteur de la façade de l’Obradoiro, travailla à la sienne.
  it: >-
    Fondato nel X secolo dal Conte Santo, di cui conserva il sarcofago di marmo. Alla facciata
    lavorò Casas Novoa, autore di quella dell’Obradoiro.
  pt: >-
    Fundado no século X pelo Conde Santo, cujo sarcófago de mármore conserva. Na fachada trabalhou
    Casas Novoa, autor da do Obradoiro.

catedral-de-mondonedo:
  gl: >-
    Chámanlle a catedral axeonllada pola súa pouca altura. Ten un rosetón do século XIII entre
    torres barrocas e murais góticos na nave.
  es: >-
    La llaman la catedral arrodillada por su poca altura. Tiene un rosetón del siglo XIII entre
    torres barrocas y murales góticos en la nave.
  en: >-
    Called the kneeling cathedral for its low build, it has a 13th-century rose window between
    Baroque towers and Gothic murals in the nave.
  de: >-
    Wegen ihrer geringen Höhe heißt sie die kniende Kathedrale. Sie hat eine Rosette des 13.
    Jahrhunderts zwischen Barocktürmen und gotische Wandbilder.
  fr: >-
    Dite la cathédrale agenouillée pour sa faible hauteur, elle a une rosace du XIIIe siècle entre
    des tours baroques et des peintures gothiques.
  it: >-
    Detta la cattedrale inginocchiata per la scarsa altezza, ha un rosone del Duecento tra torri
    barocche e affreschi gotici nella navata.
  pt: >-
    Chamam-lhe a catedral ajoelhada pela pouca altura. Tem uma rosácea do século XIII entre torres
    barrocas e murais góticos na nave.

conxunto-historico-de-mondonedo:
  gl: >-
    Antiga capital de provincia, ten tellados de lousa, unha praza con soportais, a Fonte Vella do
    século XVI e o barrio dos Muíños, cruzado por canles.
  es: >-
    Antigua capital de provincia, tiene tejados de pizarra, una plaza porticada, la Fonte Vella del
    siglo XVI y un barrio de molinos surcado de canales.
  en: >-
    Once a provincial capital, the town has slate roofs, an arcaded square, the 16th-century Fonte
    Vella and a mill quarter laced with channels.
  de: >-
    Die einstige Provinzhauptstadt hat Schieferdächer, einen Arkadenplatz, die Fonte Vella aus dem
    16. Jahrhundert und ein Mühlenviertel voller Kanäle.
  fr: >-
    Ancienne capitale de province, la ville offre toits d’ardoise, place à arcades, Fonte Vella du
    XVIe siècle et quartier des moulins sillonné de canaux.
  it: >-
    Già capoluogo di provincia, ha tetti d’ardesia, una piazza porticata, la cinquecentesca Fonte
    Vella e un quartiere di mulini solcato da canali.
  pt: >-
    Antiga capital de província, tem telhados de lousa, uma praça com arcadas, a Fonte Vella do
    século XVI e um bairro de moinhos cortado por canais.

o-cristo-de-ver:
  gl: >-
    Cruceiro protexido preto de Goiriz, unha das máis de 150 cruces de pedra do concello de Vilalba.
  es: >-
    Crucero protegido cerca de Goiriz, una de las más de 150 cruces de piedra del municipio de
    Vilalba.
  en: >-
    A listed wayside cross near Goiriz, one of more than 150 stone crosses in the municipality of
    Vilalba.
  de: >-
    Denkmalgeschütztes Wegkreuz bei Goiriz, eines von über 150 Steinkreuzen in der Gemeinde Vilalba.
  fr: >-
    Calvaire classé près de Goiriz, l’une des quelque 150 croix de pierre de la commune de Vilalba.
  it: >-
    Croce tutelata vicino a Goiriz, una delle oltre 150 croci di pietra del comune di Vilalba.
  pt: >-
    Cruzeiro classificado perto de Goiriz, uma das mais de 150 cruzes de pedra do concelho de
    Vilalba.

torre-dos-andrade-de-vilalba:
  gl: >-
    Torre da homenaxe octogonal do castelo dos Andrade, do século XV, hoxe parte dun parador.
  es: >-
    Torre del homenaje octogonal del castillo de los Andrade, del siglo XV, hoy parte de un parador.
  en: >-
    The octagonal 15th-century keep of the Andrade family’s castle, now part of a Parador hotel.
  de: >-
    Achteckiger Bergfried der Andrade-Burg aus dem 15. Jahrhundert, heute Teil eines Parador-Hotels.
  fr: >-
    Donjon octogonal du château des Andrade, du XVe siècle, aujourd’hui intégré à un parador.
  it: >-
    Mastio ottagonale quattrocentesco del castello degli Andrade, oggi parte di un Parador.
  pt: >-
    Torre de menagem octogonal do castelo dos Andrade, do século XV, hoje parte de um Parador.

calvario-do-adro-de-santiago-de-baamonde:
  gl: >-
    Tres cruceiros diante da igrexa románica. A carón está o vello castiñeiro no que Víctor Corral
    tallou unha capela para salvalo da corta.
  es: >-
    Tres cruceros ante la iglesia románica. Al lado está el viejo castaño en el que Víctor Corral
    talló una capilla para salvarlo de la tala.
  en: >-
    Three stone crosses before the Romanesque church. Beside them is the old chestnut in which
    Víctor Corral carved a chapel to save it from felling.
  de: >-
    Drei Steinkreuze vor der romanischen Kirche. Daneben steht die alte Kastanie, die Víctor Corral
    mit einer hineingeschnitzten Kapelle vor der Fällung rettete.
  fr: >-
    Trois croix de pierre devant l’église romane. À côté pousse le vieux châtaignier que Víctor
    Corral sauva de l’abattage en y sculptant une chapelle.
  it: >-
    Tre croci di pietra davanti alla chiesa romanica. Accanto c’è il vecchio castagno in cui Víctor
    Corral scolpì una cappella per salvarlo dal taglio.
  pt: >-
    Três cruzeiros diante da igreja românica. Ao lado está o velho castanheiro em que Víctor Corral
    esculpiu uma capela para o salvar do abate.

cruceiro-de-san-alberte:
  gl: >-
    Cruceiro onda a capela gótica e a fonte de San Alberte, no bosque, por riba dunha ponte medieval
    do Parga.
  es: >-
    Crucero junto a la capilla gótica y la fuente de San Alberte, en el bosque, sobre un puente
    medieval del Parga.
  en: >-
    A stone cross by the Gothic chapel and fountain of San Alberte, in the woods above a medieval
    bridge on the Parga.
  de: >-
    Steinkreuz bei der gotischen Kapelle und dem Brunnen San Alberte, im Wald oberhalb einer
    mittelalterlichen Brücke über den Parga.
  fr: >-
    Calvaire près de la chapelle gothique et de la fontaine de San Alberte, dans les bois au-dessus
    d’un pont médiéval sur le Parga.
  it: >-
    Croce di pietra presso la cappella gotica e la fonte di San Alberte, nel bosco sopra un ponte
    medievale sul Parga.
  pt: >-
    Cruzeiro junto à capela gótica e à fonte de San Alberte, no bosque, acima de uma ponte medieval
    do Parga.

torre-de-miraz:
  gl: >-
    A torre cadrada de granito dos Saavedra, de orixe medieval e reformada despois, érguese tras un
    muro á entrada de Miraz.
  es: >-
    La torre cuadrada de granito de los Saavedra, de origen medieval y reformada después, se alza
    tras un muro a la entrada de Miraz.
  en: >-
    The square granite tower of the Saavedra family, medieval in origin and later altered, stands
    behind a wall at the entrance to Miraz.
  de: >-
    Der quadratische Granitturm der Familie Saavedra, mittelalterlich und später umgebaut, steht
    hinter einer Mauer am Eingang von Miraz.
  fr: >-
    La tour carrée en granit des Saavedra, d’origine médiévale et remaniée depuis, se dresse
    derrière un mur à l’entrée de Miraz.
  it: >-
    La torre quadrata di granito dei Saavedra, di origine medievale e poi rimaneggiata, sorge dietro
    un muro all’ingresso di Miraz.
  pt: >-
    A torre quadrada de granito dos Saavedra, de origem medieval e depois alterada, ergue-se atrás
    de um muro à entrada de Miraz.

mosteiro-de-santa-maria-de-sobrado:
  gl: >-
    Fundado en 952 e cisterciense desde 1142, ten unha enorme igrexa barroca, tres claustros e unha
    cociña medieval. Aínda viven monxes nel.
  es: >-
    Fundado en 952 y cisterciense desde 1142, tiene una enorme iglesia barroca, tres claustros y una
    cocina medieval. Aún viven monjes en él.
  en: >-
    Founded in 952 and Cistercian since 1142, the abbey has a huge Baroque church, three cloisters
    and a medieval kitchen. Monks still live here.
  de: >-
    Die 952 gegründete, seit 1142 zisterziensische Abtei hat eine gewaltige Barockkirche, drei
    Kreuzgänge und eine mittelalterliche Küche. Hier leben noch Mönche.
  fr: >-
    Fondée en 952 et cistercienne depuis 1142, l’abbaye a une immense église baroque, trois cloîtres
    et une cuisine médiévale. Des moines y vivent toujours.
  it: >-
    Fondata nel 952 e cistercense dal 1142, l’abbazia ha un’enorme chiesa barocca, tre chiostri e
    una cucina medievale. Ci vivono ancora i monaci.
  pt: >-
    Fundado em 952 e cisterciense desde 1142, tem uma enorme igreja barroca, três claustros e uma
    cozinha medieval. Ainda aqui vivem monges.
