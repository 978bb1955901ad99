description:
  gl: >-
    É o camiño máis antigo, o que segundo a tradición seguiu o rei Afonso II desde Oviedo no século
    IX. Entra en Galicia polo Alto do Acevo, cruza os montes da Fonsagrada ata a muralla romana de
    Lugo e únese ao Camiño Francés en Melide.
  es: >-
    Es el camino más antiguo, el que según la tradición siguió el rey Alfonso II desde Oviedo en el
    siglo IX. Entra en Galicia por el Alto do Acevo, cruza los montes de A Fonsagrada hasta la
    muralla romana de Lugo y se une al Camino Francés en Melide.
  en: >-
    The oldest way, by tradition the one that King Alfonso II took from Oviedo in the 9th century.
    It enters Galicia at the Alto do Acevo, crosses the mountains of A Fonsagrada to the Roman walls
    of Lugo and joins the French Way at Melide.
  de: >-
    Der älteste Jakobsweg, den König Alfons II. im 9. Jahrhundert von Oviedo aus gegangen sein soll.
    Er erreicht Galicien am Alto do Acevo, quert die Berge von A Fonsagrada bis zur römischen Mauer
    von Lugo und mündet in Melide in den Französischen Weg.
  fr: >-
    Le plus ancien des chemins, que le roi Alphonse II aurait suivi depuis Oviedo au IXe siècle. Il
    entre en Galice à l’Alto do Acevo, traverse les monts d’A Fonsagrada jusqu’aux remparts romains
    de Lugo et rejoint le Chemin français à Melide.
  it: >-
    È il cammino più antico, quello che secondo la tradizione il re Alfonso II percorse da Oviedo
    nel IX secolo. Entra in Galizia all’Alto do Acevo, attraversa i monti di A Fonsagrada fino alle
    mura romane di Lugo e si unisce al Cammino Francese a Melide.
  pt: >-
    É o caminho mais antigo, o que, segundo a tradição, o rei Afonso II seguiu desde Oviedo no
    século IX. Entra na Galiza pelo Alto do Acevo, cruza os montes de A Fonsagrada até à muralha
    romana de Lugo e junta-se ao Caminho Francês em Melide.

notes:
  gl: >-
    A mellor época vai de maio a outubro: as dúas primeiras etapas son de montaña, con néboa todo o
    ano e neve no inverno. Ata Melide os bares están afastados e case non hai tendas fóra das vilas,
    así que leva o xantar. Despois hai moitos máis peregrinos.


    Lugo é o inicio habitual dos últimos 100 km, sen marxe ningunha. Sela dúas veces ao día; a
    Oficina do Peregrino decide quen recibe a Compostela.
  es: >-
    La mejor época va de mayo a octubre: las dos primeras etapas son de montaña, con niebla todo el
    año y nieve en invierno. Hasta Melide los bares están alejados y apenas hay tiendas fuera de las
    villas, así que lleva comida. Después hay muchos más peregrinos.


    Lugo es el inicio habitual de los últimos 100 km, sin ningún margen. Sella dos veces al día; la
    Oficina del Peregrino decide quién recibe la Compostela.
  en: >-
    May to October is best: the first two stages are mountain walks, with fog in any season and snow
    in winter. Before Melide, cafés are far apart and shops rare outside the towns, so carry lunch.
    Expect many more pilgrims after it.


    Lugo is the usual start for the last 100 km, with no distance to spare. Collect two stamps a
    day; the Pilgrim Office decides who receives the Compostela.
  de: >-
    Am besten gehst du von Mai bis Oktober: Die ersten zwei Etappen sind Bergwege, mit Nebel zu
    jeder Jahreszeit und Schnee im Winter. Bis Melide liegen die Bars weit auseinander, Läden gibt
    es fast nur in den Städten, nimm also Proviant mit. Danach sind viel mehr Pilger unterwegs.


    Die letzten 100 km beginnen die meisten in Lugo, ohne jede Reserve. Sammle zwei Stempel pro Tag;
    über die Compostela entscheidet das Pilgerbüro.
  fr: >-
    Partez de préférence entre mai et octobre : les deux premières étapes sont montagneuses, avec du
    brouillard en toute saison et de la neige en hiver. Jusqu’à Melide, les cafés sont espacés et
    les commerces rares hors des bourgs ; emportez votre déjeuner. Les pèlerins sont ensuite bien
    plus nombreux.


    Lugo est le départ habituel des 100 derniers kilomètres, sans aucune marge. Recueillez deux
    tampons par jour ; seul le Bureau des pèlerins décide de délivrer la Compostela.
  it: >-
    Il periodo migliore va da maggio a ottobre: le prime due tappe sono di montagna, con nebbia in
    ogni stagione e neve d’inverno. Fino a Melide i bar sono distanti e i negozi rari fuori dai
    centri, quindi porta il pranzo. Dopo, i pellegrini sono molti di più.


    Lugo è la partenza abituale per gli ultimi 100 km, senza alcun margine. Raccogli due timbri al
    giorno; sul rilascio della Compostela decide l’Ufficio del Pellegrino.
  pt: >-
    A melhor época vai de maio a outubro: as duas primeiras etapas são de montanha, com nevoeiro
    todo o ano e neve no inverno. Até Melide os cafés são espaçados e quase não há lojas fora das
    vilas, por isso leve almoço. Depois há muito mais peregrinos.


    Lugo é o início habitual dos últimos 100 km, sem qualquer margem. Junte dois carimbos por dia; é
    a Oficina do Peregrino que decide quem recebe a Compostela.
