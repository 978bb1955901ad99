las-medulas:
  gl: >-
    Os romanos derrubaron aquí montes enteiros con auga para sacar ouro, e deixaron cantís vermellos
    entre soutos. A paisaxe é Patrimonio Mundial.
  es: >-
    Los romanos derrumbaron aquí montes enteros con agua para sacar oro, y dejaron farallones rojos
    entre castaños. El paisaje es Patrimonio Mundial.
  en: >-
    The Romans washed away whole hills here for gold, leaving red cliffs among chestnut groves. The
    landscape is a World Heritage Site.
  de: >-
    Für Gold spülten die Römer hier ganze Berge fort und hinterließen rote Wände zwischen
    Kastanienhainen. Die Landschaft ist Welterbe.
  fr: >-
    Pour leur or, les Romains ont abattu ici des collines entières à l’eau, laissant des falaises
    rouges parmi les châtaigniers. Le site est au patrimoine mondial.
  it: >-
    Per l’oro i Romani fecero franare con l’acqua interi monti, lasciando pareti rosse tra i
    castagneti. Il paesaggio è Patrimonio mondiale.
  pt: >-
    Os romanos desmontaram aqui montes inteiros com água para extrair ouro, deixando escarpas
    vermelhas entre soutos. A paisagem é Património Mundial.

fortaleza-do-castro:
  gl: >-
    Torre e muros dunha fortaleza medieval, nunha aldea no alto, sobre as viñas ao oeste do Barco.
  es: >-
    Torre y muros de una fortaleza medieval, en una aldea en alto, sobre los viñedos al oeste de O
    Barco.
  en: >-
    A tower and walls of a medieval fortress, in a hilltop village above the vineyards west of O
    Barco.
  de: >-
    Turm und Mauern einer mittelalterlichen Festung in einem Hügeldorf über den Weinbergen westlich
    von O Barco.
  fr: >-
    Tour et murailles d’une forteresse médiévale, dans un village perché au-dessus des vignes, à
    l’ouest d’O Barco.
  it: >-
    Torre e mura di una fortezza medievale, in un borgo d’altura sopra i vigneti a ovest di O Barco.
  pt: >-
    Torre e muros de uma fortaleza medieval, numa aldeia no alto, sobre as vinhas a oeste de O
    Barco.

igrexa-de-santo-estevo-da-rua:
  gl: >-
    A igrexa parroquial da Rúa Vella garda unha talla de Santiago peregrino.
  es: >-
    La iglesia parroquial del barrio viejo de A Rúa guarda una talla de Santiago peregrino.
  en: >-
    The parish church of the old quarter of A Rúa keeps a carving of St James dressed as a pilgrim.
  de: >-
    Die Pfarrkirche im alten Viertel von A Rúa bewahrt eine Schnitzfigur des Jakobus als Pilger.
  fr: >-
    L’église du vieux quartier d’A Rúa conserve une statue de saint Jacques en pèlerin.
  it: >-
    La parrocchiale del quartiere vecchio di A Rúa conserva una statua di san Giacomo pellegrino.
  pt: >-
    A igreja paroquial do bairro velho de A Rúa guarda uma imagem de Santiago peregrino.

tunel-e-explotacions-mineiras-de-montefurado:
  gl: >-
    Os romanos furaron un monte para desviar o Sil e sacar o ouro do meandro seco. O río aínda pasa
    polo túnel.
  es: >-
    Los romanos horadaron un monte para desviar el Sil y sacar el oro del meandro seco. El río aún
    pasa por el túnel.
  en: >-
    Roman engineers bored through a spur to divert the Sil and take gold from its dry bend. The
    river still flows through the tunnel.
  de: >-
    Die Römer durchbohrten einen Bergsporn, um den Sil umzuleiten und in der trockenen Schleife Gold
    zu gewinnen. Der Fluss nutzt den Tunnel noch heute.
  fr: >-
    Les Romains percèrent un éperon pour détourner le Sil et extraire l’or du méandre asséché. La
    rivière emprunte toujours le tunnel.
  it: >-
    I Romani forarono uno sperone per deviare il Sil ed estrarre l’oro dall’ansa prosciugata. Il
    fiume scorre ancora nella galleria.
  pt: >-
    Os romanos furaram um monte para desviar o Sil e tirar o ouro do meandro seco. O rio ainda passa
    pelo túnel.

torre-dos-novaes:
  gl: >-
    Restos dun castelo da orde de San Xoán, nun penedo que domina o Sil pouco antes de Quiroga.
  es: >-
    Restos de un castillo de la orden de San Juan, en un peñasco que domina el Sil poco antes de
    Quiroga.
  en: >-
    The remains of a castle of the Knights of St John, on a crag commanding the Sil just before
    Quiroga.
  de: >-
    Reste einer Johanniterburg auf einem Felsen über dem Sil, kurz vor Quiroga.
  fr: >-
    Vestiges d’un château des Hospitaliers, sur un rocher dominant le Sil peu avant Quiroga.
  it: >-
    Resti di un castello dei Cavalieri di San Giovanni, su una rupe che domina il Sil poco prima di
    Quiroga.
  pt: >-
    Restos de um castelo dos Hospitalários, num penhasco que domina o Sil pouco antes de Quiroga.

murallas-e-fortaleza-de-monforte-de-lemos:
  gl: >-
    A torre da homenaxe dos condes de Lemos comparte o outeiro amurallado co seu pazo e co mosteiro
    de San Vicente do Pino, hoxe parador.
  es: >-
    La torre del homenaje de los condes de Lemos comparte el cerro amurallado con su palacio y el
    monasterio de San Vicente do Pino, hoy parador.
  en: >-
    The keep of the counts of Lemos shares the walled hilltop with their palace and the monastery of
    San Vicente do Pino, now a Parador.
  de: >-
    Der Bergfried der Grafen von Lemos teilt sich den ummauerten Hügel mit ihrem Palast und dem
    Kloster San Vicente do Pino, heute ein Parador.
  fr: >-
    Le donjon des comtes de Lemos partage la colline fortifiée avec leur palais et le monastère San
    Vicente do Pino, devenu parador.
  it: >-
    Il mastio dei conti di Lemos divide il colle murato con il loro palazzo e il monastero di San
    Vicente do Pino, oggi Parador.
  pt: >-
    A torre de menagem dos condes de Lemos partilha o monte amuralhado com o seu paço e o mosteiro
    de San Vicente do Pino, hoje Parador.

colexio-da-nosa-senora-da-antiga:
  gl: >-
    Colexio renacentista tan grande e sobrio que lle chaman o Escorial galego. A súa pinacoteca ten
    dous cadros do Greco.
  es: >-
    Colegio renacentista tan grande y sobrio que lo llaman el Escorial gallego. Su pinacoteca tiene
    dos cuadros del Greco.
  en: >-
    A Renaissance college so large and severe that it is called the Galician Escorial. Its gallery
    has two paintings by El Greco.
  de: >-
    Das Renaissancekolleg ist so groß und streng, dass es galicischer Escorial heißt. Seine Galerie
    besitzt zwei Gemälde von El Greco.
  fr: >-
    Collège Renaissance si vaste et austère qu’on le surnomme l’Escurial galicien. Sa pinacothèque
    possède deux toiles du Greco.
  it: >-
    Collegio rinascimentale così grande e austero da essere detto l’Escorial galiziano. La
    pinacoteca ha due dipinti di El Greco.
  pt: >-
    Colégio renascentista tão grande e sóbrio que lhe chamam o Escorial galego. A pinacoteca tem
    dois quadros de El Greco.

igrexa-de-san-paio-de-diomondi:
  gl: >-
    Igrexa románica do século XII, con cabezas de animais gardando a portada, unida a unha antiga
    residencia episcopal.
  es: >-
    Iglesia románica del siglo XII, con cabezas de animales guardando la portada, unida a una
    antigua residencia episcopal.
  en: >-
    A 12th-century Romanesque church with animal heads guarding its west door, joined to a former
    bishop’s residence.
  de: >-
    Romanische Kirche des 12. Jahrhunderts mit Tierköpfen am Westportal, angebaut an eine frühere
    Bischofsresidenz.
  fr: >-
    Église romane du XIIe siècle au portail gardé par des têtes d’animaux, accolée à une ancienne
    résidence épiscopale.
  it: >-
    Chiesa romanica del XII secolo con teste di animali a guardia del portale, unita a un’antica
    residenza vescovile.
  pt: >-
    Igreja românica do século XII, com cabeças de animais a guardar o portal, ligada a uma antiga
    residência episcopal.

mosteiro-de-san-salvador-de-asma:
  gl: >-
    Igrexa dun antigo mosteiro beneditino nos arredores de Chantada, con ábsida románica e canzorros
    labrados.
  es: >-
    Iglesia de un antiguo monasterio benedictino a las afueras de Chantada, con ábside románico y
    canecillos labrados.
  en: >-
    The church of a former Benedictine monastery on the edge of Chantada, with a Romanesque apse and
    carved corbels.
  de: >-
    Kirche eines früheren Benediktinerklosters am Rand von Chantada, mit romanischer Apsis und
    verzierten Kragsteinen.
  fr: >-
    Église d’un ancien monastère bénédictin aux abords de Chantada, avec une abside romane et des
    modillons sculptés.
  it: >-
    Chiesa di un ex monastero benedettino ai margini di Chantada, con abside romanica e mensole
    scolpite.
  pt: >-
    Igreja de um antigo mosteiro beneditino nos arredores de Chantada, com abside românica e
    cachorros lavrados.

torre-tulla-de-fafian:
  gl: >-
    Casa torre do século XV, despois tulla das rendas en gran. É privada e corre risco de
    derrubamento, así que mira desde lonxe.
  es: >-
    Casa torre del siglo XV, después almacén de las rentas en grano. Es privada y corre riesgo de
    derrumbe, así que mírala de lejos.
  en: >-
    A 15th-century tower house, later a store for rents paid in grain. It is private and in danger
    of collapse, so look from a distance.
  de: >-
    Wohnturm des 15. Jahrhunderts, später Speicher für Getreideabgaben. Er ist privat und
    einsturzgefährdet, halte also Abstand.
  fr: >-
    Maison forte du XVe siècle, devenue grenier des redevances. Privée et menacée d’effondrement,
    elle se regarde de loin.
  it: >-
    Casa torre del Quattrocento, poi deposito dei tributi in grano. È privata e a rischio di crollo,
    quindi guardala da lontano.
  pt: >-
    Casa-torre do século XV, depois tulha das rendas em cereal. É privada e está em risco de ruir,
    por isso veja-a de longe.

igrexa-de-san-martino-de-lalin-de-arriba:
  gl: >-
    Igrexa románica no lugar do mosteiro do século X arredor do que medrou Lalín. Preto hai un
    cruceiro de 1675.
  es: >-
    Iglesia románica en el solar del monasterio del siglo X en torno al que creció Lalín. Cerca hay
    un crucero de 1675.
  en: >-
    A Romanesque church on the site of the 10th-century monastery around which Lalín grew. A stone
    cross of 1675 stands nearby.
  de: >-
    Romanische Kirche am Ort des Klosters aus dem 10. Jahrhundert, um das Lalín entstand. Nahebei
    steht ein Steinkreuz von 1675.
  fr: >-
    Église romane sur le site du monastère du Xe siècle autour duquel Lalín a grandi. Un calvaire de
    1675 se dresse à côté.
  it: >-
    Chiesa romanica sul sito del monastero del X secolo attorno a cui crebbe Lalín. Vicino c’è una
    croce di pietra del 1675.
  pt: >-
    Igreja românica no lugar do mosteiro do século X em torno do qual cresceu Lalín. Perto há um
    cruzeiro de 1675.
