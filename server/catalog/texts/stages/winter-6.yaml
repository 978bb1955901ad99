description:
  gl: >-
    O monte Faro enche a vista desde que deixas os soportais de Chantada. Pistas agrícolas soben
    suavemente ata Penasillás, última ocasión de tomar algo, e logo un camiño empinado enfila o
    cume. Un curto desvío polo viacrucis chega á ermida, desde onde se ven as catro provincias
    galegas nos días claros. Con neve, néboa ou treboada, colle en Penasillás a alternativa baixa
    por Mouricios. A baixada segue unha ringleira de aeroxeradores e despois pistas polas terras de
    Camba ata Rodeiro.
  es: >-
    El monte Faro llena la vista desde que dejas los soportales de Chantada. Pistas agrícolas suben
    suavemente hasta Penasillás, última ocasión de tomar algo, y luego un camino empinado enfila la
    cumbre. Un corto desvío por el viacrucis llega a la ermita, desde donde se ven las cuatro
    provincias gallegas en días claros. Con nieve, niebla o tormenta, toma en Penasillás la
    alternativa baja por Mouricios. La bajada sigue una hilera de aerogeneradores y después pistas
    por las tierras de Camba hasta Rodeiro.
  en: >-
    Monte Faro fills the view from the moment you leave Chantada’s arcaded streets. Farm lanes rise
    gently to Penasillás, the last chance of a drink, and then a steep track heads for the summit. A
    short detour up the Stations of the Cross reaches the hermitage, from which all four Galician
    provinces can be seen on a clear day. In snow, fog or thunder, take the lower alternative from
    Penasillás by Mouricios. The way down follows a line of wind turbines, then lanes through the
    Camba valley to Rodeiro.
  de: >-
    Der Monte Faro beherrscht den Blick, sobald du Chantadas Laubengänge verlässt. Feldwege steigen
    sanft nach Penasillás, der letzten Gelegenheit für ein Getränk, dann zieht eine steile Piste zum
    Gipfel. Ein kurzer Abstecher über den Kreuzweg führt zur Kapelle, von der du an klaren Tagen
    alle vier Provinzen Galiciens siehst. Nimm bei Schnee, Nebel oder Gewitter ab Penasillás die
    tiefere Alternative über Mouricios. Der Abstieg folgt einer Reihe von Windrädern und dann
    Sträßchen durch das Camba-Tal nach Rodeiro.
  fr: >-
    Le mont Faro emplit l’horizon dès que l’on quitte les arcades de Chantada. Des chemins agricoles
    montent doucement à Penasillás, dernière occasion de boire un verre, puis une piste raide vise
    le sommet. Un court détour par le chemin de croix atteint l’ermitage, d’où l’on voit par temps
    clair les quatre provinces galiciennes. En cas de neige, de brouillard ou d’orage, prenez à
    Penasillás la variante basse par Mouricios. La descente suit une rangée d’éoliennes, puis de
    petites routes dans le val de Camba jusqu’à Rodeiro.
  it: >-
    Il monte Faro riempie l’orizzonte appena lasci i portici di Chantada. Strade di campagna salgono
    dolcemente a Penasillás, ultima occasione per bere qualcosa, poi una pista ripida punta alla
    cima. Una breve deviazione lungo la via crucis raggiunge l’eremo, da cui nelle giornate limpide
    si vedono le quattro province galiziane. Con neve, nebbia o temporale, prendi a Penasillás
    l’alternativa bassa per Mouricios. La discesa segue una fila di pale eoliche e poi stradine
    nella valle di Camba fino a Rodeiro.
  pt: >-
    O monte Faro enche a vista desde que se deixam as arcadas de Chantada. Caminhos agrícolas sobem
    suavemente até Penasillás, última oportunidade de beber alguma coisa, e depois um estradão
    íngreme aponta ao cume. Um curto desvio pela via-sacra chega à ermida, de onde se veem as quatro
    províncias galegas em dias limpos. Com neve, nevoeiro ou trovoada, tome em Penasillás a
    alternativa baixa por Mouricios. A descida segue uma fila de aerogeradores e depois caminhos
    pelas terras de Camba até Rodeiro.
