description:
  gl: >-
    Ao norte de Xinzo estendíase a lagoa de Antela ata que a desecaron no século pasado. A recta da
    OU-531, que cruza o seu leito, é perigosa; colle a alternativa sinalizada polas areeiras, algo
    máis longa. En Vilariño das Poldras consérvanse miliarios romanos. Descansa en Sandiás, ao pé da
    torre rota que vixiaba a chaira, pois nas aldeas seguintes hai pouco. As carballeiras cobren a
    suave subida a Torneiros, e desde San Salvador o camiño baixa con bastante pendente ao Arnoia.
    Chega con tempo para gozar de Allariz, coas súas igrexas románicas, os vellos curtidoiros e os
    paseos do río.
  es: >-
    Al norte de Xinzo se extendía la laguna de Antela hasta que fue desecada el siglo pasado. La
    recta de la OU-531, que cruza su lecho, es peligrosa; toma la alternativa señalizada por las
    areneras, algo más larga. En Vilariño das Poldras se conservan miliarios romanos. Descansa en
    Sandiás, al pie de la torre rota que vigilaba la llanura, pues en las aldeas siguientes hay
    poco. Los robledales cubren la suave subida a Torneiros, y desde San Salvador el camino baja con
    bastante pendiente al Arnoia. Llega con tiempo para disfrutar de Allariz, con sus iglesias
    románicas, sus viejas curtidurías y sus paseos junto al río.
  en: >-
    North of Xinzo lay the Antela lagoon until it was drained in the last century. The straight
    OU-531 across its bed is fast and dangerous, so take the signed, slightly longer alternative by
    the sand pits. Roman milestones survive at Vilariño das Poldras. Take your break in Sandiás,
    under the broken tower that once watched the plain, since the later hamlets have little. Oak
    woods cover the gentle rise to Torneiros, and from San Salvador the path drops quite steeply to
    the Arnoia. Arrive early enough to enjoy Allariz, with its Romanesque churches, old tanneries
    and riverside walks.
  de: >-
    Nördlich von Xinzo lag bis zu ihrer Trockenlegung im letzten Jahrhundert die Antela-Lagune. Die
    gerade OU-531 über ihren Grund ist gefährlich, nimm also die markierte, etwas längere
    Alternative an den Sandgruben. In Vilariño das Poldras sind römische Meilensteine erhalten.
    Raste in Sandiás unter dem geborstenen Turm, der einst die Ebene bewachte, denn die späteren
    Weiler bieten wenig. Eichenwald bedeckt den sanften Anstieg nach Torneiros, und ab San Salvador
    fällt der Weg recht steil zum Arnoia ab. Komm früh genug an für Allariz mit seinen romanischen
    Kirchen, alten Gerbereien und Uferwegen.
  fr: >-
    Au nord de Xinzo s’étendait la lagune d’Antela, asséchée au siècle dernier. La route OU-531, qui
    la traverse tout droit, est dangereuse : prenez la variante balisée des sablières, un peu plus
    longue. Des bornes romaines subsistent à Vilariño das Poldras. Faites la pause à Sandiás, sous
    la tour brisée qui surveillait la plaine, car les hameaux suivants offrent peu. Des chênaies
    couvrent la douce montée vers Torneiros et, depuis San Salvador, le chemin descend assez raide
    vers l’Arnoia. Arrivez assez tôt pour profiter d’Allariz, de ses églises romanes, de ses
    anciennes tanneries et de ses berges.
  it: >-
    A nord di Xinzo si stendeva la laguna di Antela, prosciugata nel secolo scorso. Il rettilineo
    della OU-531 che la attraversa è pericoloso: prendi l’alternativa segnalata per le cave di
    sabbia, poco più lunga. A Vilariño das Poldras restano alcuni miliari romani. Fai una pausa a
    Sandiás, sotto la torre spezzata che sorvegliava la piana, perché i borghi successivi offrono
    poco. I querceti coprono la dolce salita a Torneiros, e da San Salvador il sentiero scende
    piuttosto ripido all’Arnoia. Arriva in tempo per goderti Allariz, con le chiese romaniche, le
    vecchie concerie e il lungofiume.
  pt: >-
    A norte de Xinzo estendia-se a lagoa de Antela, drenada no século passado. A reta da OU-531, que
    cruza o seu leito, é perigosa; tome a alternativa sinalizada pelos areeiros, um pouco mais
    longa. Em Vilariño das Poldras conservam-se marcos miliários romanos. Descanse em Sandiás, junto
    à torre partida que vigiava a planície, pois nas aldeias seguintes há pouco. Os carvalhais
    cobrem a suave subida para Torneiros, e de San Salvador o caminho desce com bastante declive até
    ao Arnoia. Chegue a tempo de aproveitar Allariz, com as igrejas românicas, as velhas fábricas de
    curtumes e os passeios ribeirinhos.
