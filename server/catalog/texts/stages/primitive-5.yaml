description:
  gl: >-
    Pistas estreitas seguen o trazado da vía romana entre aldeas labregas ata o arco único da Ponte
    Ferreira. Come alí ou nas Seixas, pois no treito seguinte non hai nada. Pasado O Hospital das
    Seixas crúzase a serra do Careón, un cordal aberto de rocha, toxo e aeroxeradores, sen abeiro se
    hai treboada. Desde o alto vese Melide, pero aínda queda unha longa baixada por Vilouriz, que
    remata en asfalto. Goza da calma, porque na vila te xuntarás cun camiño moito máis concorrido.
  es: >-
    Pistas estrechas siguen el trazado de la vía romana entre aldeas de labranza hasta el único arco
    de A Ponte Ferreira. Come allí o en As Seixas, pues en el tramo siguiente no hay nada. Pasado O
    Hospital das Seixas se cruza la sierra de O Careón, una cresta abierta de roca, tojo y
    aerogeneradores, sin refugio si hay tormenta. Desde el alto se ve Melide, pero aún queda una
    larga bajada por Vilouriz, que termina en asfalto. Disfruta de la calma, porque en la villa te
    unirás a un camino mucho más concurrido.
  en: >-
    Small lanes follow the line of the Roman road through farming hamlets to the single arch of A
    Ponte Ferreira. Eat there or at As Seixas, since the next stretch has nothing. Beyond O Hospital
    das Seixas you cross the Serra do Careón, an open ridge of rock, gorse and turbines with no
    cover in a storm. Melide is in sight from the top, but it is still a long way down through
    Vilouriz, finishing on asphalt. Enjoy the quiet, because a much busier path meets yours in the
    town.
  de: >-
    Schmale Sträßchen folgen der römischen Trasse durch Bauernweiler zum einzigen Bogen von A Ponte
    Ferreira. Iss dort oder in As Seixas, denn im nächsten Abschnitt gibt es nichts. Hinter O
    Hospital das Seixas querst du die Serra do Careón, einen offenen Kamm mit Fels, Stechginster und
    Windrädern, ohne Schutz bei Gewitter. Von oben siehst du schon Melide, doch der Abstieg über
    Vilouriz zieht sich und endet auf Asphalt. Genieß die Stille, denn in der Stadt triffst du auf
    einen viel belebteren Weg.
  fr: >-
    De petites routes suivent le tracé de la voie romaine, de hameau en hameau, jusqu’à l’arche
    unique d’A Ponte Ferreira. Mangez là ou à As Seixas, car le tronçon suivant n’offre rien. Après
    O Hospital das Seixas, on franchit la Serra do Careón, crête de roche, d’ajoncs et d’éoliennes,
    sans abri en cas d’orage. Melide est visible du sommet, mais la descente par Vilouriz est encore
    longue et finit sur le goudron. Savourez le calme, car un chemin bien plus fréquenté rejoint le
    vôtre en ville.
  it: >-
    Stradine strette seguono il tracciato della via romana tra borghi contadini fino all’unica
    arcata di A Ponte Ferreira. Mangia lì o ad As Seixas, perché nel tratto successivo non c’è
    nulla. Oltre O Hospital das Seixas si valica la Serra do Careón, un crinale aperto di roccia,
    ginestroni e pale eoliche, senza ripari in caso di temporale. Dalla cima si vede Melide, ma la
    discesa per Vilouriz è ancora lunga e finisce su asfalto. Goditi la quiete, perché in paese
    incontrerai un cammino molto più affollato.
  pt: >-
    Estradas estreitas seguem o traçado da via romana entre aldeias de lavoura até ao arco único de
    A Ponte Ferreira. Coma ali ou em As Seixas, pois no troço seguinte não há nada. Passado O
    Hospital das Seixas, cruza-se a serra do Careón, uma cumeada aberta de rocha, tojo e
    aerogeradores, sem abrigo em caso de trovoada. Do alto vê-se Melide, mas falta ainda uma longa
    descida por Vilouriz, que termina em asfalto. Aproveite o sossego, porque na vila vai juntar-se
    a um caminho muito mais concorrido.
