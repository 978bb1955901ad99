description:
  gl: >-
    Cara ao sur, a subida máis grande vén primeiro: desde a praia de Lourido, por Xurarantes, ata un
    cordal con aeroxeradores. Neste treito as frechas sinalan nos dous sentidos, así que le cada
    marco en vez de seguir outros camiñantes. Unha baixada longa e doada por Morquintián e Frixe
    déixate en Lires e a súa pequena ría, a parada natural para xantar. Dous outeiros arborados,
    máis baixos, sepárana de Duio e do final da praia de Langosteira. Desde o porto de Fisterra a
    estrada sobe ao cabo; lembra que terás que volver baixar á vila.
  es: >-
    Hacia el sur, la mayor subida llega primero: desde la playa de Lourido, por Xurarantes, hasta
    una cresta con aerogeneradores. En este tramo las flechas apuntan en ambos sentidos, así que lee
    cada mojón en vez de seguir a otros caminantes. Una bajada larga y fácil por Morquintián y Frixe
    te deja en Lires y su pequeña ría, la parada natural para comer. Dos lomas arboladas, más bajas,
    la separan de Duio y del final de la playa de Langosteira. Desde el puerto de Fisterra la
    carretera sube al cabo; recuerda que tendrás que volver a bajar al pueblo.
  en: >-
    Walking south, you meet the biggest climb first: from Lourido beach up through Xurarantes to a
    ridge with wind turbines. The arrows point both ways on this link, so read each marker rather
    than following other walkers. A long, easy descent by Morquintián and Frixe brings you to Lires
    and its small estuary, the natural lunch stop. Two lower wooded hills separate it from Duio and
    the end of Langosteira beach. From Fisterra harbour the road rises to the cape; remember that
    you will have to walk back down to town.
  de: >-
    Südwärts kommt der größte Anstieg zuerst: vom Strand von Lourido über Xurarantes auf einen Kamm
    mit Windrädern. Die Pfeile zeigen hier in beide Richtungen, lies also jeden Wegstein, statt
    anderen zu folgen. Ein langer, leichter Abstieg über Morquintián und Frixe bringt dich nach
    Lires an seiner kleinen Flussmündung, ideal für die Mittagspause. Zwei niedrigere Waldhügel
    trennen den Ort von Duio und dem Ende des Langosteira-Strands. Vom Hafen in Fisterra steigt die
    Straße zum Kap; denk daran, dass du danach wieder in den Ort hinuntermusst.
  fr: >-
    Vers le sud, la plus forte montée vient d’abord : de la plage de Lourido, par Xurarantes,
    jusqu’à une crête d’éoliennes. Les flèches indiquent ici les deux sens ; lisez chaque borne
    plutôt que de suivre d’autres marcheurs. Une longue descente facile par Morquintián et Frixe
    conduit à Lires et à son petit estuaire, halte toute trouvée pour déjeuner. Deux collines
    boisées plus basses le séparent de Duio et du bout de la plage de Langosteira. Du port de
    Fisterra, la route monte au cap ; n’oubliez pas qu’il faudra redescendre au bourg.
  it: >-
    Verso sud la salita maggiore arriva per prima: dalla spiaggia di Lourido, per Xurarantes, fino a
    un crinale di pale eoliche. Qui le frecce indicano entrambi i sensi, perciò leggi ogni cippo
    invece di seguire gli altri. Una discesa lunga e facile per Morquintián e Frixe porta a Lires e
    al suo piccolo estuario, sosta naturale per il pranzo. Due colline boscose più basse la separano
    da Duio e dalla fine della spiaggia di Langosteira. Dal porto di Fisterra la strada sale al
    capo; ricorda che poi dovrai ridiscendere in paese.
  pt: >-
    Para sul, a maior subida vem primeiro: da praia de Lourido, por Xurarantes, até uma cumeada com
    aerogeradores. Neste troço as setas apontam nos dois sentidos, por isso leia cada marco em vez
    de seguir outros caminhantes. Uma descida longa e fácil por Morquintián e Frixe leva a Lires e à
    sua pequena ria, paragem natural para o almoço. Duas colinas arborizadas, mais baixas,
    separam-na de Duio e do fim da praia de Langosteira. Do porto de Fisterra, a estrada sobe ao
    cabo; lembre-se de que terá de voltar a descer à vila.
