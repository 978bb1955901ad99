igrexa-de-santa-maria-da-fonsagrada:
  gl: >-
    A igrexa parroquial está onda a fonte sagrada que lle dá nome á vila. Segundo a lenda, Santiago
    mudou a súa auga en leite para unha viúva pobre.
  es: >-
    La parroquial está junto a la fuente sagrada que da nombre a la villa. Según la leyenda,
    Santiago convirtió su agua en leche para una viuda pobre.
  en: >-
    The parish church stands by the sacred spring that named the town. In legend, St James turned
    its water to milk for a poor widow.
  de: >-
    Die Pfarrkirche steht an der heiligen Quelle, nach der der Ort heißt. Jakobus soll ihr Wasser
    für eine arme Witwe in Milch verwandelt haben.
  fr: >-
    L’église jouxte la source sacrée qui a donné son nom au bourg. Saint Jacques en aurait changé
    l’eau en lait pour une pauvre veuve.
  it: >-
    La parrocchiale sorge presso la fonte sacra che dà il nome al paese. Per la leggenda, san
    Giacomo ne mutò l’acqua in latte per una povera vedova.
  pt: >-
    A igreja paroquial fica junto à fonte sagrada que dá nome à vila. Segundo a lenda, Santiago
    transformou a água em leite para uma viúva pobre.

hospital-de-montouto:
  gl: >-
    Ruínas dun hospital de peregrinos fundado no século XIV e usado ata o XX, no alto que domina a
    aldea. Detrás hai unha anta.
  es: >-
    Ruinas de un hospital de peregrinos fundado en el siglo XIV y usado hasta el XX, en el alto que
    domina la aldea. Detrás hay un dolmen.
  en: >-
    Ruins of a pilgrim refuge founded in the 14th century and used into the 20th, on the pass above
    the hamlet. A dolmen stands behind them.
  de: >-
    Ruine eines im 14. Jahrhundert gegründeten und bis ins 20. genutzten Pilgerhospitals auf dem
    Pass über dem Weiler. Dahinter steht ein Dolmen.
  fr: >-
    Ruines d’un refuge de pèlerins fondé au XIVe siècle et utilisé jusqu’au XXe, au col qui domine
    le hameau. Un dolmen se dresse derrière.
  it: >-
    Ruderi di un ospizio per pellegrini fondato nel Trecento e usato fino al Novecento, sul valico
    sopra il borgo. Dietro c’è un dolmen.
  pt: >-
    Ruínas de um hospital de peregrinos fundado no século XIV e usado até ao XX, no alto acima da
    aldeia. Atrás há uma anta.

igrexa-de-santa-maria-de-vilabade:
  gl: >-
    Igrexa gótica do século XV, chamada a catedral de Castroverde, cun Santiago a cabalo no retablo
    barroco.
  es: >-
    Iglesia gótica del siglo XV, llamada la catedral de Castroverde, con un Santiago a caballo en el
    retablo barroco.
  en: >-
    A 15th-century Gothic church, known locally as the cathedral of Castroverde, with St James on
    horseback on its Baroque altarpiece.
  de: >-
    Gotische Kirche des 15. Jahrhunderts, Kathedrale von Castroverde genannt, mit einem reitenden
    Jakobus im Barockaltar.
  fr: >-
    Église gothique du XVe siècle, surnommée la cathédrale de Castroverde, avec un saint Jacques à
    cheval sur le retable baroque.
  it: >-
    Chiesa gotica del Quattrocento, detta la cattedrale di Castroverde, con un san Giacomo a cavallo
    sull’altare barocco.
  pt: >-
    Igreja gótica do século XV, conhecida como a catedral de Castroverde, com um Santiago a cavalo
    no retábulo barroco.

castelo-de-castroverde:
  gl: >-
    Torre da homenaxe e restos de muralla dun castelo do século XIV, nun outeiro a carón da vila.
  es: >-
    Torre del homenaje y restos de muralla de un castillo del siglo XIV, en un cerro junto a la
    villa.
  en: >-
    The keep and fragments of wall of a 14th-century castle, on a mound at the edge of the town.
  de: >-
    Bergfried und Mauerreste einer Burg des 14. Jahrhunderts auf einer Kuppe am Ortsrand.
  fr: >-
    Donjon et pans de muraille d’un château du XIVe siècle, sur une butte en bordure du bourg.
  it: >-
    Mastio e resti di mura di un castello del Trecento, su un poggio ai margini del paese.
  pt: >-
    Torre de menagem e restos de muralha de um castelo do século XIV, num outeiro junto à vila.

muralla-romana-de-lugo:
  gl: >-
    A muralla tardorromana aínda rodea toda a cidade vella e é Patrimonio Mundial. Pódese percorrer
    enteira polo adarve.
  es: >-
    La muralla tardorromana aún rodea toda la ciudad vieja y es Patrimonio Mundial. Se puede
    recorrer entera por el adarve.
  en: >-
    The late Roman wall still encircles the whole old city and is a World Heritage Site. You can
    walk the full circuit along the top.
  de: >-
    Die spätrömische Mauer umschließt noch die ganze Altstadt und ist Welterbe. Du kannst sie oben
    vollständig umrunden.
  fr: >-
    L’enceinte romaine tardive, inscrite au patrimoine mondial, entoure encore toute la vieille
    ville. On en fait le tour par le chemin de ronde.
  it: >-
    Le mura tardoromane, Patrimonio mondiale, cingono ancora tutta la città vecchia. Si percorrono
    per intero sul camminamento.
  pt: >-
    A muralha tardo-romana, Património Mundial, ainda rodeia toda a cidade velha. Pode percorrer-se
    por inteiro pelo adarve.

catedral-de-santa-maria-de-lugo:
  gl: >-
    Comezada en 1129, mestura románico, gótico e barroco. Non perdas o Pantocrátor da porta norte
    nin a capela dos Ollos Grandes.
  es: >-
    Comenzada en 1129, mezcla románico, gótico y barroco. No te pierdas el Pantocrátor de la puerta
    norte ni la capilla de los Ojos Grandes.
  en: >-
    Begun in 1129, the cathedral mixes Romanesque, Gothic and Baroque work. See the Christ in
    Majesty over the north door and the Ollos Grandes chapel.
  de: >-
    Die 1129 begonnene Kathedrale vereint Romanik, Gotik und Barock. Sieh dir den thronenden
    Christus am Nordportal und die Kapelle Ollos Grandes an.
  fr: >-
    Commencée en 1129, elle mêle roman, gothique et baroque. Voyez le Christ en majesté du portail
    nord et la chapelle des Ollos Grandes.
  it: >-
    Iniziata nel 1129, unisce romanico, gotico e barocco. Da vedere il Cristo in maestà della porta
    nord e la cappella degli Ollos Grandes.
  pt: >-
    Iniciada em 1129, combina românico, gótico e barroco. Veja o Cristo em majestade da porta norte
    e a capela dos Ollos Grandes.

templo-soterrado-de-santa-olaia-de-boveda:
  gl: >-
    Edificio tardorromano semisoterrado, de uso incerto, cunha piscina e unha bóveda pintada con
    aves. Require desviarse do camiño.
  es: >-
    Edificio tardorromano semienterrado, de uso incierto, con una piscina y una bóveda pintada con
    aves. Exige desviarse del camino.
  en: >-
    A half-buried late Roman building of uncertain purpose, with a pool and a vault painted with
    birds. It needs a detour from the path.
  de: >-
    Halb versunkener spätrömischer Bau ungeklärten Zwecks, mit Wasserbecken und Vogelmalereien im
    Gewölbe. Er liegt abseits des Wegs.
  fr: >-
    Édifice romain tardif à demi enterré, d’usage incertain, avec un bassin et une voûte peinte
    d’oiseaux. Il demande un détour.
  it: >-
    Edificio tardoromano seminterrato, di uso incerto, con una vasca e una volta dipinta di uccelli.
    Richiede una deviazione.
  pt: >-
    Edifício tardo-romano semienterrado, de uso incerto, com um tanque e uma abóbada pintada com
    aves. Exige um desvio.

igrexa-de-san-romao-da-retorta:
  gl: >-
    Igrexa do románico rural que conserva as dúas portadas. Preto hai unha copia dun miliario da
    época de Calígula.
  es: >-
    Iglesia del románico rural que conserva sus dos portadas. Cerca hay una copia de un miliario de
    la época de Calígula.
  en: >-
    A rural Romanesque church that keeps its two doorways. Close by is a copy of a Roman milestone
    from the reign of Caligula.
  de: >-
    Romanische Dorfkirche mit zwei erhaltenen Portalen. Nahebei steht die Kopie eines Meilensteins
    aus der Zeit Caligulas.
  fr: >-
    Église romane rurale qui a gardé ses deux portails. Tout près se dresse la copie d’une borne
    milliaire du règne de Caligula.
  it: >-
    Chiesa romanica di campagna che conserva i due portali. Vicino c’è la copia di un miliario
    dell’epoca di Caligola.
  pt: >-
    Igreja do românico rural que conserva os dois portais. Perto há uma cópia de um marco miliário
    do tempo de Calígula.

ponte-ferreira:
  gl: >-
    Pequena ponte de pedra dun só arco, chamada romana porque se cre que por aquí pasaba a vía de
    Lugo a Iria Flavia.
  es: >-
    Pequeño puente de piedra de un solo arco, llamado romano porque se cree que por aquí pasaba la
    vía de Lugo a Iria Flavia.
  en: >-
    A small single-arched stone bridge, often called Roman because the road from Lugo to Iria Flavia
    is thought to have crossed here.
  de: >-
    Kleine einbogige Steinbrücke, oft römisch genannt, weil hier die Straße von Lugo nach Iria
    Flavia verlaufen sein soll.
  fr: >-
    Petit pont de pierre à une arche, dit romain parce que la voie de Lugo à Iria Flavia serait
    passée ici.
  it: >-
    Piccolo ponte di pietra a un’arcata, detto romano perché si ritiene che qui passasse la via da
    Lugo a Iria Flavia.
  pt: >-
    Pequena ponte de pedra de um só arco, dita romana por se crer que aqui passava a via de Lugo a
    Iria Flavia.
