description:
  gl: >-
    Nesta etapa o mapa só une as aldeas, así que oriéntate polos sinais. Unha calzada sobe de Verín
    á fortaleza de Monterrei; na bifurcación que hai ao pé, escolle Xinzo e baixa entre viñas a
    Albarellos. O duro comeza en Infesta, cunha subida sostida por Rebordondo ata o alto das
    Estivadas. Viladerrei e Trasmiras permiten descansar e mesmo facer noite. De alí a Xinzo
    crúzanse as leiras de patacas da Limia, chás e sen sombra, e non hai servizos ao pé do camiño.
  es: >-
    En esta etapa el mapa solo une los pueblos, así que oriéntate por las señales. Una calzada sube
    de Verín a la fortaleza de Monterrei; en la bifurcación que hay al pie, elige Xinzo y baja entre
    viñas a Albarellos. Lo duro empieza en Infesta, con una subida sostenida por Rebordondo hasta el
    alto de As Estivadas. Viladerrei y Trasmiras permiten descansar e incluso hacer noche. De allí a
    Xinzo se cruzan los patatales de A Limia, llanos y sin sombra, y no hay servicios a pie de
    camino.
  en: >-
    The map only joins the villages on this stage, so navigate by the waymarks. A cobbled road
    climbs from Verín to the fortress of Monterrei; at the fork below it, choose Xinzo and go down
    through vineyards to Albarellos. The hard part starts at Infesta, a sustained ascent by
    Rebordondo to the pass of As Estivadas. Viladerrei and Trasmiras offer a break and a chance to
    stop for the night. From there to Xinzo you cross the potato fields of A Limia, flat and
    shadeless, with no services on the path.
  de: >-
    Auf dieser Etappe verbindet die Karte nur die Dörfer, orientiere dich also an den Markierungen.
    Ein Pflasterweg steigt von Verín zur Festung Monterrei; wähle an der Gabelung darunter Xinzo und
    geh durch Weinberge hinab nach Albarellos. Hart wird es ab Infesta, mit einem anhaltenden
    Anstieg über Rebordondo zum Pass As Estivadas. Viladerrei und Trasmiras bieten eine Rast und die
    Möglichkeit zu übernachten. Von dort bis Xinzo querst du die Kartoffelfelder von A Limia, flach,
    schattenlos und ohne Versorgung am Weg.
  fr: >-
    Sur cette étape, la carte ne fait que relier les villages : guidez-vous au balisage. Une
    chaussée pavée monte de Verín à la forteresse de Monterrei ; à la bifurcation en contrebas,
    choisissez Xinzo et descendez par les vignes à Albarellos. L’effort commence à Infesta, avec une
    montée soutenue par Rebordondo jusqu’au col d’As Estivadas. Viladerrei et Trasmiras permettent
    de souffler, voire de passer la nuit. De là à Xinzo, on traverse les champs de pommes de terre
    d’A Limia, plats, sans ombre ni services.
  it: >-
    In questa tappa la mappa si limita a unire i paesi, quindi orientati con i segnavia. Una via
    lastricata sale da Verín alla fortezza di Monterrei; al bivio sottostante scegli Xinzo e scendi
    tra le vigne ad Albarellos. La fatica comincia a Infesta, con una salita continua per Rebordondo
    fino al valico di As Estivadas. Viladerrei e Trasmiras permettono di riposare e anche di
    pernottare. Da lì a Xinzo si attraversano i campi di patate di A Limia, piatti, senza ombra né
    servizi lungo il percorso.
  pt: >-
    Nesta etapa o mapa limita-se a unir as aldeias, por isso oriente-se pela sinalização. Uma
    calçada sobe de Verín à fortaleza de Monterrei; na bifurcação logo abaixo, escolha Xinzo e desça
    entre vinhas até Albarellos. O mais duro começa em Infesta, com uma subida contínua por
    Rebordondo até ao alto de As Estivadas. Viladerrei e Trasmiras permitem descansar e até
    pernoitar. Dali a Xinzo cruzam-se os batatais de A Limia, planos e sem sombra, e não há serviços
    junto ao caminho.
