description:
  gl: >-
    Por esta ruta chegan a Galicia os peregrinos de Andalucía e Estremadura, a través de Zamora e
    Seabra. É a máis longa da comunidade: primeiro montañas baleiras, logo as augas termais e a
    catedral de Ourense, e as terras de labor do Deza e do Ulla.
  es: >-
    Por esta ruta llegan a Galicia los peregrinos de Andalucía y Extremadura, a través de Zamora y
    Sanabria. Es la más larga de la comunidad: primero montañas vacías, luego las aguas termales y
    la catedral de Ourense, y las tierras de labor del Deza y el Ulla.
  en: >-
    Pilgrims from Andalusia and Extremadura reach Galicia on this route, by way of Zamora and
    Sanabria. It is the longest in the region: empty mountains first, then the hot springs and
    cathedral of Ourense, and the farmland of Deza and the Ulla.
  de: >-
    Auf dieser Route kommen Pilger aus Andalusien und der Extremadura über Zamora und Sanabria nach
    Galicien. Sie ist die längste der Region: erst menschenleere Berge, dann die heißen Quellen und
    die Kathedrale von Ourense, zuletzt das Bauernland von Deza und Ulla.
  fr: >-
    Les pèlerins d’Andalousie et d’Estrémadure gagnent la Galice par cette voie, via Zamora et la
    Sanabria. C’est la plus longue de la région : des montagnes désertes, puis les sources chaudes
    et la cathédrale d’Ourense, enfin les campagnes du Deza et de l’Ulla.
  it: >-
    Per questa via arrivano in Galizia i pellegrini dell’Andalusia e dell’Estremadura, passando da
    Zamora e dalla Sanabria. È la più lunga della regione: prima montagne deserte, poi le sorgenti
    calde e la cattedrale di Ourense, infine le campagne del Deza e dell’Ulla.
  pt: >-
    Por esta via chegam à Galiza os peregrinos da Andaluzia e da Estremadura espanhola, por Zamora e
    pela Sanábria. É a mais longa da região: primeiro montanhas desertas, depois as termas e a
    catedral de Ourense, e os campos do Deza e do Ulla.

notes:
  gl: >-
    Escolle a primavera ou o outono: en Ourense vai moita calor no verán e nos portos pode nevar.
    Ata Ourense as etapas son longas e hai poucas tendas, así que leva comida e auga. A primeira
    etapa comeza na provincia de Zamora.


    Na Gudiña escolle entre Laza e o camiño máis longo por Verín, que segue por Allariz ou volve a
    Laza. Verín–Xinzo non ten trazado medido: segue os sinais, non a liña do mapa.


    Ourense é o inicio habitual dos últimos 100 km. Sela dúas veces ao día; a Oficina do Peregrino
    decide quen recibe a Compostela.
  es: >-
    Elige la primavera o el otoño: en Ourense hace mucho calor en verano y en los puertos puede
    nevar. Hasta Ourense las etapas son largas y hay pocas tiendas, así que lleva comida y agua. La
    primera etapa empieza en la provincia de Zamora.


    En A Gudiña elige entre Laza y el camino más largo por Verín, que sigue por Allariz o vuelve a
    Laza. Verín–Xinzo no tiene trazado medido: sigue las señales, no la línea del mapa.


    Ourense es el inicio habitual de los últimos 100 km. Sella dos veces al día; la Oficina del
    Peregrino decide quién recibe la Compostela.
  en: >-
    Choose spring or autumn: Ourense is very hot in summer, and the passes can have snow. Before
    Ourense the stages are long and shops rare, so carry food and water. The first stage starts in
    Zamora province.


    At A Gudiña, choose Laza or the longer way by Verín, which continues by Allariz or returns to
    Laza. Verín–Xinzo has no surveyed track: follow the waymarks, not the map’s line.


    Ourense is the usual start for the last 100 km. Collect two stamps a day; the Pilgrim Office
    decides who receives the Compostela.
  de: >-
    Wähle Frühling oder Herbst: Ourense ist im Sommer sehr heiß, auf den Pässen kann Schnee liegen.
    Bis Ourense sind die Etappen lang und Läden selten, nimm also Essen und Wasser mit. Die erste
    Etappe beginnt in der Provinz Zamora.


    In A Gudiña wählst du zwischen Laza und dem längeren Weg über Verín, der über Allariz
    weiterführt oder nach Laza zurückkehrt. Für Verín–Xinzo gibt es keinen vermessenen Track: Folge
    den Markierungen, nicht der Kartenlinie.


    Die letzten 100 km beginnen die meisten in Ourense. Sammle zwei Stempel pro Tag; über die
    Compostela entscheidet das Pilgerbüro.
  fr: >-
    Choisissez le printemps ou l’automne : Ourense est brûlante en été et les cols peuvent être
    enneigés. Avant Ourense, les étapes sont longues et les commerces rares ; emportez eau et
    vivres. La première étape part de la province de Zamora.


    À A Gudiña, optez pour Laza ou pour le détour par Verín, qui continue par Allariz ou revient à
    Laza. Verín–Xinzo n’a pas de tracé relevé : suivez le balisage, pas la ligne de la carte.


    Ourense est le départ habituel des 100 derniers kilomètres. Recueillez deux tampons par jour ;
    seul le Bureau des pèlerins décide de délivrer la Compostela.
  it: >-
    Scegli la primavera o l’autunno: Ourense è caldissima d’estate e sui valichi può nevicare. Fino
    a Ourense le tappe sono lunghe e i negozi rari, quindi porta cibo e acqua. La prima tappa parte
    dalla provincia di Zamora.


    Ad A Gudiña scegli tra Laza e la via più lunga per Verín, che prosegue per Allariz o torna a
    Laza. Verín–Xinzo non ha una traccia rilevata: segui i segnavia, non la linea sulla mappa.


    Ourense è la partenza abituale per gli ultimi 100 km. Raccogli due timbri al giorno; sul
    rilascio della Compostela decide l’Ufficio del Pellegrino.
  pt: >-
    Escolha a primavera ou o outono: Ourense é muito quente no verão e nos portos de montanha pode
    nevar. Até Ourense as etapas são longas e há poucas lojas, por isso leve comida e água. A
    primeira etapa começa na província de Zamora.


    Em A Gudiña, escolha entre Laza e o caminho mais longo por Verín, que segue por Allariz ou
    regressa a Laza. Verín–Xinzo não tem traçado levantado: siga a sinalização, não a linha do mapa.


    Ourense é o início habitual dos últimos 100 km. Junte dois carimbos por dia; é a Oficina do
    Peregrino que decide quem recebe a Compostela.
