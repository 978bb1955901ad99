igrexa-de-san-martino-da-gudina:
  gl: >-
    A igrexa parroquial, na vella rúa Maior, leva a data de 1619 na fachada, cunha Piedade nunha
    fornela sobre a porta.
  es: >-
    La parroquial, en la vieja calle mayor, lleva la fecha de 1619 en la fachada, con una Piedad en
    una hornacina sobre la puerta.
  en: >-
    The parish church on the old main street bears the date 1619 on its front, with a Pietà in a
    niche above the door.
  de: >-
    Die Pfarrkirche an der alten Hauptstraße trägt die Jahreszahl 1619 und eine Pietà in einer
    Nische über dem Portal.
  fr: >-
    L’église de l’ancienne grand-rue porte la date de 1619 sur sa façade, avec une pietà dans une
    niche au-dessus de la porte.
  it: >-
    La parrocchiale sulla vecchia via principale reca in facciata la data 1619, con una Pietà in una
    nicchia sopra la porta.
  pt: >-
    A igreja paroquial, na velha rua principal, tem a data de 1619 na fachada, com uma Pietà num
    nicho sobre a porta.

igrexa-de-san-xoan-de-laza:
  gl: >-
    A igrexa parroquial de Laza data de 1701 e ten unha robusta torre cun escudo labrado.
  es: >-
    La iglesia parroquial de Laza data de 1701 y tiene una robusta torre con un escudo labrado.
  en: >-
    Laza’s parish church dates from 1701 and has a sturdy tower carved with a coat of arms.
  de: >-
    Die Pfarrkirche von Laza stammt von 1701 und hat einen wuchtigen Turm mit gemeißeltem Wappen.
  fr: >-
    L’église paroissiale de Laza date de 1701 et possède un robuste clocher orné d’un blason.
  it: >-
    La parrocchiale di Laza risale al 1701 e ha un robusto campanile con uno stemma scolpito.
  pt: >-
    A igreja paroquial de Laza data de 1701 e tem uma torre robusta com um brasão lavrado.

colexiata-de-santa-maria-a-real-de-xunqueira-de-ambia:
  gl: >-
    Igrexa románica de tres naves comezada en 1164, con claustro do gótico tardío e órgano barroco.
  es: >-
    Iglesia románica de tres naves comenzada en 1164, con claustro del gótico tardío y órgano
    barroco.
  en: >-
    A three-aisled Romanesque church begun in 1164, with a late Gothic cloister and a Baroque organ.
  de: >-
    Dreischiffige romanische Kirche, 1164 begonnen, mit spätgotischem Kreuzgang und Barockorgel.
  fr: >-
    Église romane à trois nefs commencée en 1164, avec un cloître gothique tardif et un orgue
    baroque.
  it: >-
    Chiesa romanica a tre navate iniziata nel 1164, con chiostro tardogotico e organo barocco.
  pt: >-
    Igreja românica de três naves iniciada em 1164, com claustro do gótico final e órgão barroco.

catedral-de-san-martino-de-ourense:
  gl: >-
    Catedral tardorrománica, cun Pórtico do Paraíso policromado que lembra o da Gloria. A capela do
    Santo Cristo está cuberta de talla dourada.
  es: >-
    Catedral tardorrománica, cuyo Pórtico del Paraíso policromado recuerda al de la Gloria. La
    capilla del Santo Cristo está cubierta de talla dorada.
  en: >-
    A late Romanesque cathedral whose painted Pórtico do Paraíso echoes the great porch of Santiago.
    The Santo Cristo chapel is covered in gilt carving.
  de: >-
    Spätromanische Kathedrale, deren farbiger Pórtico do Paraíso an das große Portal von Santiago
    erinnert. Die Kapelle Santo Cristo ist voll vergoldeter Schnitzerei.
  fr: >-
    Cathédrale romane tardive dont le portique du Paradis, polychrome, rappelle celui de Santiago.
    La chapelle du Santo Cristo est couverte de bois doré.
  it: >-
    Cattedrale tardoromanica, il cui Portico del Paradiso policromo richiama quello di Santiago. La
    cappella del Santo Cristo è coperta di intagli dorati.
  pt: >-
    Catedral tardo-românica, cujo Pórtico do Paraíso policromado lembra o da Glória. A capela do
    Santo Cristo está coberta de talha dourada.

ponte-vella-de-ourense:
  gl: >-
    Ponte medieval sobre alicerces romanos, cun arco central moi alto sobre o Miño. É só para peóns.
  es: >-
    Puente medieval sobre cimientos romanos, con un arco central muy alto sobre el Miño. Es solo
    peatonal.
  en: >-
    A medieval bridge on Roman foundations, whose central arch rises high over the Miño. It is
    closed to traffic.
  de: >-
    Mittelalterliche Brücke auf römischen Fundamenten, deren Mittelbogen hoch über den Miño steigt.
    Sie ist autofrei.
  fr: >-
    Pont médiéval sur fondations romaines, dont l’arche centrale s’élève haut sur le Miño. Il est
    réservé aux piétons.
  it: >-
    Ponte medievale su fondamenta romane, con l’arcata centrale alta sul Miño. È solo pedonale.
  pt: >-
    Ponte medieval sobre alicerces romanos, com um arco central muito alto sobre o Minho. É só para
    peões.

torre-do-reloxo-de-cea:
  gl: >-
    Torre exenta de granito dos anos vinte na praza Maior, con catro esferas arriba e catro canos de
    auga abaixo.
  es: >-
    Torre exenta de granito de los años veinte en la plaza mayor, con cuatro esferas arriba y cuatro
    caños de agua abajo.
  en: >-
    A free-standing granite clock tower of the 1920s in the main square, with four dials above and
    four water spouts below.
  de: >-
    Frei stehender Granitturm der 1920er-Jahre auf dem Hauptplatz, mit vier Zifferblättern oben und
    vier Brunnenrohren unten.
  fr: >-
    Tour isolée en granit des années 1920, sur la grand-place, avec quatre cadrans en haut et quatre
    jets d’eau en bas.
  it: >-
    Torre isolata di granito degli anni Venti nella piazza principale, con quattro quadranti in alto
    e quattro cannelle in basso.
  pt: >-
    Torre isolada de granito dos anos vinte na praça principal, com quatro mostradores em cima e
    quatro bicas em baixo.

mosteiro-de-santa-maria-a-real-de-oseira:
  gl: >-
    Abadía cisterciense fundada en 1137 e aínda habitada, coñecida polas columnas en forma de
    palmeira da sala capitular. Está no ramal longo desde Cea.
  es: >-
    Abadía cisterciense fundada en 1137 y aún habitada, conocida por las columnas en forma de
    palmera de su sala capitular. Está en el ramal largo desde Cea.
  en: >-
    A Cistercian abbey founded in 1137 and still inhabited, known for the palm-like columns of its
    chapter house. It is on the longer branch from Cea.
  de: >-
    Die 1137 gegründete, noch bewohnte Zisterzienserabtei ist für die Palmensäulen ihres
    Kapitelsaals bekannt. Sie liegt am längeren Zweig ab Cea.
  fr: >-
    Abbaye cistercienne fondée en 1137 et toujours habitée, connue pour les colonnes en palmier de
    sa salle capitulaire. Elle est sur la branche longue depuis Cea.
  it: >-
    Abbazia cistercense fondata nel 1137 e ancora abitata, nota per le colonne a palma della sala
    capitolare. Si trova sul ramo lungo da Cea.
  pt: >-
    Abadia cisterciense fundada em 1137 e ainda habitada, conhecida pelas colunas em palmeira da
    sala do capítulo. Fica no ramal longo desde Cea.

igrexa-de-santa-baia-de-donsion:
  gl: >-
    Igrexa barroca con cúpula, bendicida en 1749, pagada polos Gil Taboada e obra de mestres
    composteláns.
  es: >-
    Iglesia barroca con cúpula, bendecida en 1749, costeada por los Gil Taboada y obra de maestros
    compostelanos.
  en: >-
    A domed Baroque church blessed in 1749, paid for by the Gil Taboada family and built by masons
    from Santiago.
  de: >-
    Barocke Kuppelkirche von 1749, gestiftet von der Familie Gil Taboada und erbaut von Meistern aus
    Santiago.
  fr: >-
    Église baroque à coupole bénie en 1749, financée par les Gil Taboada et bâtie par des maîtres de
    Santiago.
  it: >-
    Chiesa barocca con cupola, benedetta nel 1749, voluta dai Gil Taboada e costruita da maestri di
    Santiago.
  pt: >-
    Igreja barroca com cúpula, benzida em 1749, custeada pelos Gil Taboada e obra de mestres
    compostelanos.

pazo-de-linares:
  gl: >-
    Pazo barroco dos Taboada, preto de Prado, onde naceu o aviador Joaquín Loriga, que voou de
    Madrid a Manila en 1926.
  es: >-
    Pazo barroco de los Taboada, cerca de Prado, donde nació el aviador Joaquín Loriga, que voló de
    Madrid a Manila en 1926.
  en: >-
    A Baroque manor of the Taboada family near Prado, birthplace of the aviator Joaquín Loriga, who
    flew from Madrid to Manila in 1926.
  de: >-
    Barockes Herrenhaus der Taboada bei Prado, Geburtsort des Fliegers Joaquín Loriga, der 1926 von
    Madrid nach Manila flog.
  fr: >-
    Manoir baroque des Taboada, près de Prado, où naquit l’aviateur Joaquín Loriga, qui relia Madrid
    à Manille en 1926.
  it: >-
    Dimora barocca dei Taboada presso Prado, dove nacque l’aviatore Joaquín Loriga, che volò da
    Madrid a Manila nel 1926.
  pt: >-
    Solar barroco dos Taboada, perto de Prado, onde nasceu o aviador Joaquín Loriga, que voou de
    Madrid a Manila em 1926.

ponte-taboada:
  gl: >-
    Un alto arco de pedra sobre o Deza, ao que se chega por unha vella calzada. Unha inscrición
    nunha rocha próxima data aquí unha ponte en 912.
  es: >-
    Un alto arco de piedra sobre el Deza, al que se llega por una vieja calzada. Una inscripción en
    una roca cercana fecha aquí un puente en 912.
  en: >-
    One tall stone arch over the Deza, reached by old paving. An inscription on a nearby rock dates
    a bridge here to 912.
  de: >-
    Ein hoher Steinbogen über den Deza, erreichbar auf altem Pflaster. Eine Felsinschrift nahebei
    bezeugt hier eine Brücke im Jahr 912.
  fr: >-
    Une haute arche de pierre sur le Deza, au bout d’une vieille chaussée. Une inscription sur un
    rocher voisin y atteste un pont en 912.
  it: >-
    Un’alta arcata di pietra sul Deza, raggiunta da un antico selciato. Un’iscrizione su una roccia
    vicina attesta qui un ponte nel 912.
  pt: >-
    Um alto arco de pedra sobre o Deza, a que se chega por uma velha calçada. Uma inscrição numa
    rocha próxima atesta aqui uma ponte em 912.

pazo-de-santa-cruz-de-ribadulla:
  gl: >-
    Pazo privado coñecido polos seus xardíns, cun paseo de oliveiras centenarias e unha gran
    colección de camelias.
  es: >-
    Pazo privado conocido por sus jardines, con un paseo de olivos centenarios y una gran colección
    de camelias.
  en: >-
    A private manor known for its gardens, with an avenue of ancient olive trees and a large
    collection of camellias.
  de: >-
    Privates Herrenhaus, bekannt für seine Gärten mit einer Allee uralter Olivenbäume und einer
    großen Kameliensammlung.
  fr: >-
    Manoir privé réputé pour ses jardins, avec une allée d’oliviers centenaires et une grande
    collection de camélias.
  it: >-
    Dimora privata nota per i giardini, con un viale di ulivi secolari e una grande collezione di
    camelie.
  pt: >-
    Solar privado conhecido pelos jardins, com uma alameda de oliveiras centenárias e uma grande
    coleção de camélias.

colexiata-de-santa-maria-a-real-do-sar:
  gl: >-
    Igrexa do século XII de piares visiblemente inclinados, sostida por grandes arcobotantes
    posteriores. Conserva unha á do claustro románico.
  es: >-
    Iglesia del siglo XII de pilares visiblemente inclinados, sostenida por grandes arbotantes
    posteriores. Conserva un ala del claustro románico.
  en: >-
    A 12th-century church whose pillars lean visibly, held up by massive later buttresses. One side
    of its Romanesque cloister survives.
  de: >-
    Kirche des 12. Jahrhunderts mit sichtbar schiefen Pfeilern, gestützt von mächtigen späteren
    Strebebögen. Ein Flügel des romanischen Kreuzgangs ist erhalten.
  fr: >-
    Église du XIIe siècle aux piliers visiblement penchés, soutenue par d’énormes arcs-boutants plus
    tardifs. Une aile du cloître roman subsiste.
  it: >-
    Chiesa del XII secolo dai pilastri visibilmente inclinati, sorretta da possenti archi rampanti
    successivi. Resta un lato del chiostro romanico.
  pt: >-
    Igreja do século XII de pilares visivelmente inclinados, amparada por grandes arcobotantes
    posteriores. Conserva uma ala do claustro românico.

castelo-de-monterrei:
  gl: >-
    Tres recintos amurallados pechan torres, un pazo renacentista, unha igrexa gótica e un hospital
    de peregrinos no outeiro que domina Verín.
  es: >-
    Tres recintos amurallados encierran torres, un palacio renacentista, una iglesia gótica y un
    hospital de peregrinos en el cerro que domina Verín.
  en: >-
    Three rings of walls enclose towers, a Renaissance palace, a Gothic church and a pilgrim
    hospital on the hill above Verín.
  de: >-
    Drei Mauerringe umschließen auf dem Hügel über Verín Türme, einen Renaissancepalast, eine
    gotische Kirche und ein Pilgerhospital.
  fr: >-
    Trois enceintes enferment des tours, un palais Renaissance, une église gothique et un hôpital de
    pèlerins sur la colline de Verín.
  it: >-
    Tre cinte murarie racchiudono torri, un palazzo rinascimentale, una chiesa gotica e un ospizio
    per pellegrini sul colle sopra Verín.
  pt: >-
    Três cinturas de muralhas encerram torres, um paço renascentista, uma igreja gótica e um
    hospital de peregrinos no monte sobre Verín.

torre-de-sandias:
  gl: >-
    Torre da homenaxe partida dun dos castelos medievais que gardaban as beiras da lagoa de Antela.
  es: >-
    Torre del homenaje partida de uno de los castillos medievales que guardaban las orillas de la
    laguna de Antela.
  en: >-
    The broken keep of one of the medieval castles that guarded the shores of the Antela lagoon.
  de: >-
    Der geborstene Bergfried einer der mittelalterlichen Burgen, die die Ufer der Antela-Lagune
    bewachten.
  fr: >-
    Le donjon éventré de l’un des châteaux médiévaux qui gardaient les rives de la lagune d’Antela.
  it: >-
    Il mastio spezzato di uno dei castelli medievali che sorvegliavano le rive della laguna di
    Antela.
  pt: >-
    Torre de menagem partida de um dos castelos medievais que guardavam as margens da lagoa de
    Antela.

conxunto-historico-de-allariz:
  gl: >-
    Rúas de granito restauradas baixan ao Arnoia, cunha ponte medieval, vellos curtidoiros e o gran
    convento de Santa Clara.
  es: >-
    Calles de granito restauradas bajan al Arnoia, con un puente medieval, viejas curtidurías y el
    gran convento de Santa Clara.
  en: >-
    Restored granite streets slope down to the Arnoia, with a medieval bridge, old tanneries and the
    large convent of Santa Clara.
  de: >-
    Restaurierte Granitgassen fallen zum Arnoia ab, mit mittelalterlicher Brücke, alten Gerbereien
    und dem großen Kloster Santa Clara.
  fr: >-
    Des rues de granit restaurées descendent vers l’Arnoia, avec un pont médiéval, d’anciennes
    tanneries et le vaste couvent Santa Clara.
  it: >-
    Vie di granito restaurate scendono all’Arnoia, con un ponte medievale, vecchie concerie e il
    grande convento di Santa Clara.
  pt: >-
    Ruas de granito restauradas descem até ao Arnoia, com uma ponte medieval, velhas fábricas de
    curtumes e o grande convento de Santa Clara.

igrexa-de-santiago-de-allariz:
  gl: >-
    Igrexa románica do século XII na praza Maior, cunha ábsida semicircular moi decorada.
  es: >-
    Iglesia románica del siglo XII en la plaza mayor, con un ábside semicircular muy decorado.
  en: >-
    A 12th-century Romanesque church on the main square, with a richly carved semicircular apse.
  de: >-
    Romanische Kirche des 12. Jahrhunderts am Hauptplatz, mit reich verzierter halbrunder Apsis.
  fr: >-
    Église romane du XIIe siècle sur la grand-place, à l’abside semi-circulaire richement sculptée.
  it: >-
    Chiesa romanica del XII secolo sulla piazza principale, con un’abside semicircolare riccamente
    scolpita.
  pt: >-
    Igreja românica do século XII na praça principal, com uma abside semicircular muito decorada.

igrexa-de-santa-marina-de-augas-santas:
  gl: >-
    Santuario tardorrománico sobre o sepulcro da mártir Mariña. Di a lenda que naceron tres fontes
    onde a súa cabeza bateu no chan.
  es: >-
    Santuario tardorrománico sobre el sepulcro de la mártir Mariña. Dice la leyenda que brotaron
    tres fuentes donde su cabeza golpeó el suelo.
  en: >-
    A late Romanesque sanctuary over the tomb of the martyr Mariña. Legend says that three springs
    rose where her head struck the ground.
  de: >-
    Spätromanische Wallfahrtskirche über dem Grab der Märtyrerin Mariña. Wo ihr Haupt aufschlug,
    sollen drei Quellen entsprungen sein.
  fr: >-
    Sanctuaire roman tardif sur le tombeau de la martyre Mariña. Trois sources auraient jailli là où
    sa tête toucha le sol.
  it: >-
    Santuario tardoromanico sulla tomba della martire Mariña. Secondo la leggenda, tre sorgenti
    sgorgarono dove la sua testa toccò terra.
  pt: >-
    Santuário tardo-românico sobre o túmulo da mártir Mariña. Diz a lenda que brotaram três fontes
    onde a sua cabeça bateu no chão.

as-burgas:
  gl: >-
    Fontes termais no centro de Ourense, usadas desde a época romana. A auga sae dos canos tan
    quente que escalda.
  es: >-
    Fuentes termales en el centro de Ourense, usadas desde época romana. El agua sale de los caños
    tan caliente que escalda.
  en: >-
    Hot springs in the centre of Ourense, used since Roman times. The water leaves the spouts hot
    enough to scald.
  de: >-
    Heiße Quellen im Zentrum von Ourense, seit der Römerzeit genutzt. Am Wasser aus den Rohren
    kannst du dich verbrühen.
  fr: >-
    Sources chaudes du centre d’Ourense, utilisées depuis l’époque romaine. L’eau sort assez chaude
    pour vous brûler.
  it: >-
    Sorgenti termali nel centro di Ourense, usate fin dall’epoca romana. L’acqua esce così calda da
    scottare.
  pt: >-
    Fontes termais no centro de Ourense, usadas desde a época romana. A água sai das bicas tão
    quente que escalda.

igrexa-de-santa-maria-de-mixos:
  gl: >-
    Pequena igrexa prerrománica de tres ábsidas, con arcos de ferradura e restos de pintura mural.
  es: >-
    Pequeña iglesia prerrománica de tres ábsides, con arcos de herradura y restos de pintura mural.
  en: >-
    A small pre-Romanesque church with three apses, horseshoe arches and traces of wall painting.
  de: >-
    Kleine vorromanische Kirche mit drei Apsiden, Hufeisenbögen und Resten von Wandmalerei.
  fr: >-
    Petite église préromane à trois absides, avec des arcs outrepassés et des traces de peintures
    murales.
  it: >-
    Piccola chiesa preromanica a tre absidi, con archi a ferro di cavallo e tracce di affreschi.
  pt: >-
    Pequena igreja pré-românica de três absides, com arcos em ferradura e vestígios de pintura
    mural.
