santuario-de-santa-maria-a-real-do-cebreiro:
  gl: >-
    Igrexa prerrománica que garda o cáliz do milagre do Cebreiro. Aquí está soterrado Elías Valiña,
    o párroco que pintou as primeiras frechas amarelas.
  es: >-
    Iglesia prerrománica que guarda el cáliz del milagro de O Cebreiro. Aquí está enterrado Elías
    Valiña, el párroco que pintó las primeras flechas amarillas.
  en: >-
    A pre-Romanesque church that keeps the chalice of O Cebreiro’s Eucharistic miracle. Elías
    Valiña, the priest who first painted the yellow arrows, is buried here.
  de: >-
    Die vorromanische Kirche bewahrt den Kelch des Hostienwunders von O Cebreiro. Hier ruht Pfarrer
    Elías Valiña, der die ersten gelben Pfeile malte.
  fr: >-
    Cette église préromane garde le calice du miracle d’O Cebreiro. Elías Valiña, le curé qui
    peignit les premières flèches jaunes, y repose.
  it: >-
    Chiesa preromanica che custodisce il calice del miracolo di O Cebreiro. Vi è sepolto Elías
    Valiña, il parroco che dipinse le prime frecce gialle.
  pt: >-
    Igreja pré-românica que guarda o cálice do milagre de O Cebreiro. Aqui jaz Elías Valiña, o
    pároco que pintou as primeiras setas amarelas.

pallozas-do-cebreiro:
  gl: >-
    Casas redondeadas de pedra e colmo de centeo, onde familias e gando compartiron teito ata ben
    entrado o século XX.
  es: >-
    Casas redondeadas de piedra y paja de centeno, donde familias y ganado compartieron techo hasta
    bien entrado el siglo XX.
  en: >-
    Rounded stone houses thatched with rye straw, where families and cattle shared one roof well
    into the 20th century.
  de: >-
    Runde Steinhäuser mit Roggenstrohdach, in denen Familien und Vieh bis weit ins 20. Jahrhundert
    zusammenlebten.
  fr: >-
    Maisons arrondies en pierre, couvertes de seigle, où familles et bétail ont cohabité jusqu’au
    XXe siècle.
  it: >-
    Case tondeggianti di pietra e paglia di segale, dove famiglie e bestiame hanno convissuto fino
    al Novecento inoltrato.
  pt: >-
    Casas arredondadas de pedra e colmo de centeio, onde famílias e gado viveram sob o mesmo teto
    até ao século XX.

igrexa-de-santiago-de-triacastela:
  gl: >-
    A igrexa parroquial conserva a ábsida románica. A torre, do século XVIII, leva gravados os tres
    castelos do nome da vila.
  es: >-
    La parroquial conserva el ábside románico. La torre, del siglo XVIII, lleva labrados los tres
    castillos del nombre de la villa.
  en: >-
    The parish church keeps a Romanesque apse. Its 18th-century tower is carved with the three
    castles of the town’s name.
  de: >-
    Die Pfarrkirche hat eine romanische Apsis. Ihr Turm aus dem 18. Jahrhundert zeigt die drei
    Burgen des Ortsnamens.
  fr: >-
    L’église garde une abside romane. Son clocher du XVIIIe siècle porte les trois châteaux qui
    donnent son nom au bourg.
  it: >-
    La parrocchiale conserva l’abside romanica. Sul campanile settecentesco sono scolpiti i tre
    castelli del nome del paese.
  pt: >-
    A igreja paroquial conserva a abside românica. A torre, do século XVIII, tem gravados os três
    castelos do nome da vila.

mosteiro-de-san-xulian-de-samos:
  gl: >-
    Abadía beneditina con orixes no século VI, dous claustros e igrexa barroca. Preto está a capela
    prerrománica do Ciprés.
  es: >-
    Abadía benedictina con orígenes en el siglo VI, dos claustros e iglesia barroca. Cerca está la
    capilla prerrománica del Ciprés.
  en: >-
    A Benedictine abbey with origins in the 6th century, two cloisters and a Baroque church. The
    pre-Romanesque Ciprés chapel stands nearby.
  de: >-
    Benediktinerabtei mit Ursprüngen im 6. Jahrhundert, zwei Kreuzgängen und Barockkirche. Nahebei
    steht die vorromanische Zypressenkapelle.
  fr: >-
    Abbaye bénédictine remontant au VIe siècle, avec deux cloîtres et une église baroque. La
    chapelle préromane du Cyprès est voisine.
  it: >-
    Abbazia benedettina con origini nel VI secolo, due chiostri e chiesa barocca. Vicino sorge la
    cappella preromanica del Cipresso.
  pt: >-
    Abadia beneditina com origens no século VI, dois claustros e igreja barroca. Perto fica a capela
    pré-românica do Cipreste.

fortaleza-de-sarria:
  gl: >-
    Só queda unha torre ameada do castelo que dominaba a vila, atacado polos irmandiños en 1467.
    Vese desde a rúa.
  es: >-
    Solo queda una torre almenada del castillo que dominaba la villa, atacado por los irmandiños en
    1467. Se ve desde la calle.
  en: >-
    One battlemented tower survives of the castle above the old town, which the Irmandiño rebels
    attacked in 1467. It is seen from the street.
  de: >-
    Von der Burg über der Altstadt, 1467 von den aufständischen Irmandiños gestürmt, steht noch ein
    Zinnenturm. Du siehst ihn von der Straße.
  fr: >-
    Une tour crénelée subsiste du château attaqué en 1467 par les révoltés irmandiños. Elle se voit
    depuis la rue.
  it: >-
    Del castello sopra il borgo, assalito nel 1467 dai ribelli irmandiños, resta una torre merlata.
    Si vede dalla strada.
  pt: >-
    Resta uma torre com ameias do castelo que dominava a vila, atacado pelos revoltosos irmandinhos
    em 1467. Vê-se da rua.

igrexa-de-santiago-de-barbadelo:
  gl: >-
    Igrexa románica do século XII, resto dun mosteiro dependente de Samos. Repara nas figuras e
    animais da portada occidental.
  es: >-
    Iglesia románica del siglo XII, resto de un monasterio dependiente de Samos. Fíjate en las
    figuras y animales de la portada oeste.
  en: >-
    A 12th-century Romanesque church, once part of a monastery under Samos. Look at the figures and
    beasts carved on the west door.
  de: >-
    Romanische Kirche des 12. Jahrhunderts, einst Teil eines Tochterklosters von Samos. Beachte die
    Figuren und Tiere am Westportal.
  fr: >-
    Église romane du XIIe siècle, vestige d’un monastère dépendant de Samos. Observez les
    personnages et les bêtes du portail ouest.
  it: >-
    Chiesa romanica del XII secolo, già parte di un monastero dipendente da Samos. Osserva figure e
    animali del portale ovest.
  pt: >-
    Igreja românica do século XII, resto de um mosteiro dependente de Samos. Repare nas figuras e
    nos animais do portal poente.

conxunto-asolagado-de-portomarin:
  gl: >-
    O vello Portomarín quedou asolagado polo encoro de Belesar nos anos sesenta. Os muros e a ponte
    reaparecen cando baixa a auga.
  es: >-
    El viejo Portomarín quedó bajo el embalse de Belesar en los años sesenta. Sus muros y su puente
    reaparecen cuando baja el agua.
  en: >-
    Old Portomarín was flooded by the Belesar reservoir in the 1960s. Its walls and bridge reappear
    when the water is low.
  de: >-
    Das alte Portomarín versank in den 1960er-Jahren im Belesar-Stausee. Bei Niedrigwasser tauchen
    Mauern und Brücke wieder auf.
  fr: >-
    L’ancien Portomarín fut noyé par le barrage de Belesar dans les années 1960. Murs et pont
    réapparaissent en basses eaux.
  it: >-
    La vecchia Portomarín fu sommersa dal bacino di Belesar negli anni Sessanta. Muri e ponte
    riemergono quando l’acqua è bassa.
  pt: >-
    A velha Portomarín ficou submersa pela albufeira de Belesar nos anos sessenta. Os muros e a
    ponte reaparecem quando a água desce.

igrexa-de-san-nicolas-de-portomarin:
  gl: >-
    A igrexa fortaleza da orde de San Xoán trasladouse pedra a pedra antes de asolagarse o val.
    Algúns perpiaños aínda amosan o seu número.
  es: >-
    La iglesia fortaleza de la orden de San Juan se trasladó piedra a piedra antes de inundarse el
    valle. Algunos sillares aún muestran su número.
  en: >-
    The fortress church of the Knights of St John was moved uphill stone by stone before the valley
    was flooded. Some blocks still show their numbers.
  de: >-
    Die Wehrkirche der Johanniter wurde vor der Flutung des Tals Stein für Stein versetzt. Manche
    Quader tragen noch ihre Nummer.
  fr: >-
    L’église forteresse des Hospitaliers fut déplacée pierre par pierre avant la mise en eau.
    Certains blocs portent encore leur numéro.
  it: >-
    La chiesa fortezza dei Cavalieri di San Giovanni fu spostata pietra per pietra prima
    dell’allagamento. Alcuni blocchi mostrano ancora il numero.
  pt: >-
    A igreja-fortaleza dos Hospitalários foi mudada pedra a pedra antes de o vale ser inundado.
    Alguns blocos ainda mostram o número.

castro-de-castromaior:
  gl: >-
    Castro escavado da Idade do Ferro, con varias liñas de muralla, a carón do camiño no outeiro que
    domina a aldea.
  es: >-
    Castro excavado de la Edad del Hierro, con varias líneas de muralla, junto al camino en el cerro
    que domina la aldea.
  en: >-
    An excavated Iron Age hillfort with several rings of ramparts, beside the path on the hill above
    the village.
  de: >-
    Freigelegte eisenzeitliche Siedlung mit mehreren Ringwällen, neben dem Weg auf dem Hügel über
    dem Dorf.
  fr: >-
    Village fortifié de l’âge du fer aux enceintes multiples, fouillé près du chemin sur la colline
    qui domine le hameau.
  it: >-
    Villaggio fortificato dell’età del ferro con più cinte murarie, accanto al sentiero sul colle
    sopra il paese.
  pt: >-
    Castro escavado da Idade do Ferro, com várias linhas de muralha, junto ao caminho no outeiro
    acima da aldeia.

cruceiro-de-lameiros:
  gl: >-
    Cruceiro do século XVII, pouco antes de Ligonde, cunha caveira e os instrumentos da Paixón
    labrados na base.
  es: >-
    Crucero del siglo XVII, poco antes de Ligonde, con una calavera y los instrumentos de la Pasión
    labrados en la base.
  en: >-
    A 17th-century wayside cross just before Ligonde, with a skull and the tools of the Passion
    carved on its base.
  de: >-
    Wegkreuz des 17. Jahrhunderts kurz vor Ligonde, mit Totenkopf und Leidenswerkzeugen am Sockel.
  fr: >-
    Calvaire du XVIIe siècle, juste avant Ligonde, au socle sculpté d’un crâne et des instruments de
    la Passion.
  it: >-
    Croce del Seicento poco prima di Ligonde, con un teschio e gli strumenti della Passione scolpiti
    sulla base.
  pt: >-
    Cruzeiro do século XVII, pouco antes de Ligonde, com uma caveira e os instrumentos da Paixão
    lavrados na base.

igrexa-de-san-salvador-de-vilar-de-donas:
  gl: >-
    Nesta igrexa románica, con murais do século XV na ábsida, soterrábanse os cabaleiros de
    Santiago. Require un desvío desde Portos.
  es: >-
    En esta iglesia románica, con murales del siglo XV en el ábside, se enterraban los caballeros de
    Santiago. Exige un desvío desde Portos.
  en: >-
    Knights of Santiago were buried in this Romanesque church, whose apse has 15th-century wall
    paintings. It needs a detour from Portos.
  de: >-
    In dieser romanischen Kirche mit Wandbildern des 15. Jahrhunderts wurden Santiagoritter
    bestattet. Du erreichst sie per Abstecher ab Portos.
  fr: >-
    Des chevaliers de Santiago reposent dans cette église romane aux peintures du XVe siècle. Elle
    demande un détour depuis Portos.
  it: >-
    In questa chiesa romanica, con affreschi del Quattrocento nell’abside, venivano sepolti i
    cavalieri di Santiago. Richiede una deviazione da Portos.
  pt: >-
    Nesta igreja românica, com murais do século XV na abside, eram sepultados os cavaleiros de
    Santiago. Exige um desvio desde Portos.

castelo-de-pambre:
  gl: >-
    Castelo do século XIV con torre da homenaxe e catro torres nas esquinas, dos poucos que
    resistiron a revolta irmandiña. Queda afastado do camiño.
  es: >-
    Castillo del siglo XIV con torre del homenaje y cuatro torres en las esquinas, de los pocos que
    resistieron la revuelta irmandiña. Queda apartado del camino.
  en: >-
    A 14th-century castle with a keep and four corner towers, one of the few to outlast the
    Irmandiño revolt. It lies well off the path.
  de: >-
    Die Burg des 14. Jahrhunderts mit Bergfried und vier Ecktürmen überstand als eine der wenigen
    den Irmandiño-Aufstand. Sie liegt deutlich abseits des Wegs.
  fr: >-
    Château du XIVe siècle à donjon et quatre tours d’angle, l’un des rares épargnés par la révolte
    des Irmandiños. Il est nettement à l’écart du chemin.
  it: >-
    Castello del Trecento con mastio e quattro torri angolari, tra i pochi scampati alla rivolta
    degli Irmandiños. È piuttosto lontano dal percorso.
  pt: >-
    Castelo do século XIV com torre de menagem e quatro torres de canto, dos poucos que resistiram à
    revolta irmandinha. Fica afastado do caminho.

igrexa-de-santa-maria-do-leboreiro:
  gl: >-
    Pequena igrexa medieval coa Virxe e o Neno labrados no tímpano. Diante hai un cabazo de varas
    trenzadas.
  es: >-
    Pequeña iglesia medieval con la Virgen y el Niño labrados en el tímpano. Delante hay un cabazo,
    granero de varas trenzadas.
  en: >-
    A small medieval church with the Virgin and Child carved over the door. A cabazo, a granary of
    woven branches, stands outside.
  de: >-
    Kleine mittelalterliche Kirche mit Maria und Kind über dem Portal. Davor steht ein Cabazo, ein
    Speicher aus Flechtwerk.
  fr: >-
    Petite église médiévale au tympan sculpté d’une Vierge à l’Enfant. Devant se dresse un cabazo,
    grenier de branches tressées.
  it: >-
    Chiesetta medievale con la Madonna e il Bambino scolpiti sul portale. Davanti c’è un cabazo,
    granaio di rami intrecciati.
  pt: >-
    Pequena igreja medieval com a Virgem e o Menino no tímpano. Em frente há um cabazo, celeiro de
    varas entrançadas.

ponte-de-san-xoan-de-furelos:
  gl: >-
    Ponte medieval de catro arcos pola que o camiño cruza o río Furelos e entra na aldea.
  es: >-
    Puente medieval de cuatro arcos por el que el camino cruza el río Furelos y entra en la aldea.
  en: >-
    A medieval bridge of four arches that carries the path over the river Furelos into the village.
  de: >-
    Mittelalterliche Brücke mit vier Bögen, auf der der Weg über den Furelos ins Dorf führt.
  fr: >-
    Pont médiéval à quatre arches par lequel le chemin franchit le Furelos et entre au village.
  it: >-
    Ponte medievale a quattro arcate su cui il cammino supera il fiume Furelos ed entra in paese.
  pt: >-
    Ponte medieval de quatro arcos pela qual o caminho atravessa o rio Furelos e entra na aldeia.

igrexa-de-santa-maria-de-melide:
  gl: >-
    Igrexa románica dunha soa nave á saída da vila, con pinturas baixomedievais na ábsida.
  es: >-
    Iglesia románica de una sola nave a la salida de la villa, con pinturas bajomedievales en el
    ábside.
  en: >-
    A single-nave Romanesque church on the way out of town, with late medieval paintings in the
    apse.
  de: >-
    Einschiffige romanische Kirche am Ortsausgang, mit spätmittelalterlichen Malereien in der Apsis.
  fr: >-
    Église romane à nef unique à la sortie de la ville, dont l’abside garde des peintures de la fin
    du Moyen Âge.
  it: >-
    Chiesa romanica a navata unica all’uscita del paese, con pitture tardomedievali nell’abside.
  pt: >-
    Igreja românica de uma só nave à saída da vila, com pinturas tardo-medievais na abside.

igrexa-de-santiago-de-boente:
  gl: >-
    Igrexa parroquial de orixe medieval, moi reformada, ao pé da estrada, cunha imaxe de Santiago no
    retablo.
  es: >-
    Iglesia parroquial de origen medieval, muy reformada, al pie de la carretera, con una imagen de
    Santiago en el retablo.
  en: >-
    A roadside parish church of medieval origin, much rebuilt, with a figure of St James on the
    altarpiece.
  de: >-
    Stark umgebaute Pfarrkirche mittelalterlichen Ursprungs an der Straße, mit einer Jakobusfigur im
    Altar.
  fr: >-
    Église paroissiale d’origine médiévale, très remaniée, en bord de route, avec un saint Jacques
    sur le retable.
  it: >-
    Parrocchiale di origine medievale, molto rimaneggiata, sulla strada, con una statua di san
    Giacomo sull’altare.
  pt: >-
    Igreja paroquial de origem medieval, muito alterada, à beira da estrada, com uma imagem de
    Santiago no retábulo.

ponte-de-ribadiso:
  gl: >-
    Un só arco medieval sobre o río Iso. O antigo hospital de peregrinos que ten a carón é hoxe o
    albergue público.
  es: >-
    Un solo arco medieval sobre el río Iso. El antiguo hospital de peregrinos contiguo es hoy el
    albergue público.
  en: >-
    A single medieval arch over the river Iso. The old pilgrim hospital beside it is now the public
    hostel.
  de: >-
    Ein einzelner mittelalterlicher Bogen über den Iso. Das alte Pilgerhospital daneben ist heute
    die öffentliche Herberge.
  fr: >-
    Une seule arche médiévale sur l’Iso. L’ancien hôpital de pèlerins voisin est devenu l’auberge
    publique.
  it: >-
    Un’unica arcata medievale sul fiume Iso. L’antico ospizio dei pellegrini accanto è oggi
    l’ostello pubblico.
  pt: >-
    Um só arco medieval sobre o rio Iso. O antigo hospital de peregrinos ao lado é hoje o albergue
    público.

capela-da-madalena-de-arzua:
  gl: >-
    Esta capela é o que queda dun convento agostiño do século XIV que acollía peregrinos.
  es: >-
    Esta capilla es lo que queda de un convento agustino del siglo XIV que acogía a peregrinos.
  en: >-
    This chapel is what remains of a 14th-century Augustinian convent that lodged pilgrims.
  de: >-
    Die Kapelle ist der Rest eines Augustinerklosters aus dem 14. Jahrhundert, das Pilger aufnahm.
  fr: >-
    Cette chapelle est le vestige d’un couvent augustin du XIVe siècle qui hébergeait les pèlerins.
  it: >-
    La cappella è ciò che resta di un convento agostiniano del Trecento che accoglieva i pellegrini.
  pt: >-
    Esta capela é o que resta de um convento agostinho do século XIV que acolhia peregrinos.

capela-de-santa-irene:
  gl: >-
    Capela rural entre carballos, cunha fonte á que a tradición lle atribúe poderes curativos.
  es: >-
    Capilla rural entre robles, con una fuente a la que la tradición atribuye poderes curativos.
  en: >-
    A country chapel among oaks, with a fountain that tradition credits with healing powers.
  de: >-
    Ländliche Kapelle unter Eichen, mit einem Brunnen, dem die Überlieferung Heilkraft zuschreibt.
  fr: >-
    Chapelle rurale parmi les chênes, avec une fontaine que la tradition dit guérisseuse.
  it: >-
    Cappella di campagna tra le querce, con una fontana che la tradizione vuole curativa.
  pt: >-
    Capela rural entre carvalhos, com uma fonte a que a tradição atribui poderes curativos.

monte-do-gozo:
  gl: >-
    O outeiro desde o que os peregrinos ven a catedral por primeira vez. A mellor vista está onda os
    dous peregrinos de bronce, algo fóra do camiño.
  es: >-
    La colina desde la que los peregrinos ven la catedral por primera vez. La mejor vista está junto
    a los dos peregrinos de bronce, algo fuera del camino.
  en: >-
    The hill of joy, where pilgrims first see the cathedral. The best view is from the two bronze
    pilgrims, a short way off the path.
  de: >-
    Vom Berg der Freude sehen Pilger erstmals die Kathedrale. Den besten Blick hast du bei den zwei
    Bronzepilgern etwas abseits des Wegs.
  fr: >-
    Le mont de la Joie, d’où l’on aperçoit enfin la cathédrale. La meilleure vue est près des deux
    pèlerins de bronze, un peu à l’écart.
  it: >-
    Il monte della gioia, da cui si scorge per la prima volta la cattedrale. La vista migliore è dai
    due pellegrini di bronzo, poco fuori dal percorso.
  pt: >-
    A colina de onde os peregrinos avistam a catedral pela primeira vez. A melhor vista é junto aos
    dois peregrinos de bronze, um pouco fora do caminho.

convento-de-san-domingos-de-bonaval:
  gl: >-
    O antigo convento acolle o Museo do Pobo Galego e unha tripla escaleira de caracol. Na igrexa
    gótica repousa Rosalía de Castro.
  es: >-
    El antiguo convento alberga el Museo do Pobo Galego y una triple escalera de caracol. En su
    iglesia gótica reposa Rosalía de Castro.
  en: >-
    The former convent houses the Museo do Pobo Galego and a triple spiral staircase. The poet
    Rosalía de Castro lies in its Gothic church.
  de: >-
    Das frühere Kloster birgt das Museo do Pobo Galego und eine dreifache Wendeltreppe. In der
    gotischen Kirche ruht die Dichterin Rosalía de Castro.
  fr: >-
    L’ancien couvent abrite le Museo do Pobo Galego et un triple escalier en spirale. La poétesse
    Rosalía de Castro repose dans l’église gothique.
  it: >-
    L’ex convento ospita il Museo do Pobo Galego e una tripla scala elicoidale. Nella chiesa gotica
    riposa la poetessa Rosalía de Castro.
  pt: >-
    O antigo convento acolhe o Museo do Pobo Galego e uma tripla escada em caracol. Na igreja gótica
    repousa a poetisa Rosalía de Castro.

mosteiro-de-san-martino-pinario:
  gl: >-
    Gran mosteiro beneditino fronte á porta norte da catedral. A igrexa ten retablos barrocos
    dourados e un coro tallado.
  es: >-
    Gran monasterio benedictino frente a la puerta norte de la catedral. Su iglesia tiene retablos
    barrocos dorados y una sillería tallada.
  en: >-
    A vast Benedictine monastery facing the cathedral’s north door. Its church has gilded Baroque
    altarpieces and carved choir stalls.
  de: >-
    Weitläufiges Benediktinerkloster gegenüber dem Nordportal der Kathedrale. Die Kirche hat
    vergoldete Barockaltäre und ein geschnitztes Chorgestühl.
  fr: >-
    Vaste monastère bénédictin face au portail nord de la cathédrale. Son église possède des
    retables baroques dorés et des stalles sculptées.
  it: >-
    Vasto monastero benedettino di fronte alla porta nord della cattedrale. La chiesa ha altari
    barocchi dorati e un coro intagliato.
  pt: >-
    Vasto mosteiro beneditino diante da porta norte da catedral. A igreja tem retábulos barrocos
    dourados e um cadeiral entalhado.

hospital-real-de-santiago-de-compostela:
  gl: >-
    Os Reis Católicos fundaron este hospital de peregrinos no Obradoiro. Tras a portada plateresca
    hai hoxe un parador.
  es: >-
    Los Reyes Católicos fundaron este hospital de peregrinos en el Obradoiro. Tras su portada
    plateresca hay hoy un parador.
  en: >-
    The Catholic Monarchs founded this pilgrim hospital on the Obradoiro. Behind its Plateresque
    doorway it is now a Parador hotel.
  de: >-
    Die Katholischen Könige stifteten dieses Pilgerhospital am Obradoiro. Hinter dem plateresken
    Portal liegt heute ein Parador-Hotel.
  fr: >-
    Les Rois Catholiques fondèrent cet hôpital de pèlerins sur l’Obradoiro. Son portail plateresque
    ouvre aujourd’hui sur un parador.
  it: >-
    I Re Cattolici fondarono questo ospedale dei pellegrini sull’Obradoiro. Dietro il portale
    plateresco oggi c’è un Parador.
  pt: >-
    Os Reis Católicos fundaram este hospital de peregrinos no Obradoiro. Atrás do portal plateresco
    funciona hoje um Parador.

catedral-de-santiago-de-compostela:
  gl: >-
    Comezada en 1075 sobre o sepulcro venerado como do Apóstolo, a catedral é románica tras a
    fachada barroca. O Pórtico da Gloria, do Mestre Mateo, visítase á parte.
  es: >-
    Comenzada en 1075 sobre el sepulcro venerado como del Apóstol, la catedral es románica tras su
    fachada barroca. El Pórtico de la Gloria, del Maestro Mateo, se visita aparte.
  en: >-
    Begun in 1075 over the tomb venerated as that of St James, the cathedral is Romanesque behind
    its Baroque front. Master Mateo’s Pórtico da Gloria is visited separately.
  de: >-
    Die 1075 über dem verehrten Jakobusgrab begonnene Kathedrale ist hinter ihrer Barockfassade
    romanisch. Meister Mateos Pórtico da Gloria wird gesondert besichtigt.
  fr: >-
    Commencée en 1075 sur le tombeau attribué à saint Jacques, la cathédrale est romane derrière sa
    façade baroque. Le portique de la Gloire, de maître Mateo, se visite à part.
  it: >-
    Iniziata nel 1075 sulla tomba venerata come quella di san Giacomo, la cattedrale è romanica
    dietro la facciata barocca. Il Portico della Gloria di Maestro Mateo si visita a parte.
  pt: >-
    Iniciada em 1075 sobre o túmulo venerado como o do Apóstolo, a catedral é românica por trás da
    fachada barroca. O Pórtico da Glória, de Mestre Mateo, visita-se à parte.

museo-das-peregrinacions-e-de-santiago:
  gl: >-
    Museo sobre a peregrinación no mundo, o culto a Santiago e a cidade que medrou arredor do seu
    santuario.
  es: >-
    Museo sobre la peregrinación en el mundo, el culto a Santiago y la ciudad que creció en torno a
    su santuario.
  en: >-
    A museum about pilgrimage around the world, the cult of St James and the city that grew around
    his shrine.
  de: >-
    Museum über das Pilgern in aller Welt, den Jakobuskult und die Stadt, die um das Heiligtum
    wuchs.
  fr: >-
    Musée consacré aux pèlerinages du monde, au culte de saint Jacques et à la ville née autour de
    son sanctuaire.
  it: >-
    Museo dedicato ai pellegrinaggi nel mondo, al culto di san Giacomo e alla città cresciuta
    attorno al santuario.
  pt: >-
    Museu sobre a peregrinação no mundo, o culto de Santiago e a cidade que cresceu em redor do
    santuário.
