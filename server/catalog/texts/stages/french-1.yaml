description:
  gl: >-
    Antes de deixares O Cebreiro, entra na igrexa prerrománica e nas pallozas de colmo. O camiño
    mantense no alto e pasa por Liñares e polo peregrino de bronce que loita co vento no Alto de San
    Roque. Despois do Hospital da Condesa, unha costa curta e dura leva ao Alto do Poio. Pistas
    cómodas seguen por Fonfría ata O Biduedo, onde comeza a verdadeira baixada: coida os xeonllos no
    descenso por Fillobal ata os vellos castiñeiros de Triacastela. Aquí a néboa e a neve chegan
    axiña, así que leva roupa de abrigo á man.
  es: >-
    Antes de dejar O Cebreiro, entra en la iglesia prerrománica y en las pallozas de paja. El camino
    se mantiene en altura y pasa por Liñares y por el peregrino de bronce que lucha contra el viento
    en el Alto de San Roque. Tras Hospital da Condesa, un repecho corto y duro lleva al Alto do
    Poio. Pistas cómodas siguen por Fonfría hasta O Biduedo, donde empieza la verdadera bajada:
    cuida las rodillas en el descenso por Fillobal hasta los viejos castaños de Triacastela. Aquí la
    niebla y la nieve llegan deprisa, así que lleva abrigo a mano.
  en: >-
    Before leaving O Cebreiro, look into the pre-Romanesque church and the thatched pallozas. The
    path then stays high, passing Liñares and the bronze pilgrim who leans into the wind at Alto de
    San Roque. After Hospital da Condesa, a short, steep ramp reaches Alto do Poio. Easy tracks lead
    on through Fonfría to O Biduedo, where the real descent begins: save your knees for the drop
    through Fillobal to the old chestnut trees outside Triacastela. Fog and snow arrive quickly up
    here, so keep a warm layer within reach.
  de: >-
    Sieh dir in O Cebreiro noch die vorromanische Kirche und die strohgedeckten Pallozas an. Der Weg
    bleibt dann auf der Höhe, vorbei an Liñares und dem Bronzepilger, der sich am Alto de San Roque
    gegen den Wind stemmt. Hinter Hospital da Condesa führt eine kurze, steile Rampe zum Alto do
    Poio. Bequem geht es über Fonfría nach O Biduedo, wo der eigentliche Abstieg beginnt: Schone
    deine Knie auf dem Weg über Fillobal zu den alten Kastanien vor Triacastela. Nebel und Schnee
    kommen hier schnell, halte also etwas Warmes griffbereit.
  fr: >-
    Avant de quitter O Cebreiro, visitez l’église préromane et les pallozas au toit de chaume. Le
    chemin reste en altitude, passant par Liñares et devant le pèlerin de bronze qui lutte contre le
    vent à l’Alto de San Roque. Après Hospital da Condesa, un bref raidillon atteint l’Alto do Poio.
    Des pistes faciles mènent par Fonfría à O Biduedo, où commence la vraie descente : ménagez vos
    genoux par Fillobal jusqu’aux vieux châtaigniers de Triacastela. Brouillard et neige arrivent
    vite ici, gardez donc un vêtement chaud à portée de main.
  it: >-
    Prima di lasciare O Cebreiro, entra nella chiesa preromanica e nelle pallozas dal tetto di
    paglia. Il sentiero resta in quota, toccando Liñares e il pellegrino di bronzo che sfida il
    vento all’Alto de San Roque. Dopo Hospital da Condesa, uno strappo breve e ripido porta all’Alto
    do Poio. Comode sterrate proseguono per Fonfría fino a O Biduedo, dove inizia la vera discesa:
    risparmia le ginocchia scendendo per Fillobal verso i vecchi castagni di Triacastela. Quassù
    nebbia e neve arrivano in fretta, quindi tieni a portata di mano qualcosa di caldo.
  pt: >-
    Antes de deixar O Cebreiro, entre na igreja pré-românica e nas pallozas de colmo. O caminho
    mantém-se no alto e passa por Liñares e pelo peregrino de bronze que enfrenta o vento no Alto de
    San Roque. Depois de Hospital da Condesa, uma rampa curta e dura leva ao Alto do Poio. Estradões
    fáceis seguem por Fonfría até O Biduedo, onde começa a verdadeira descida: poupe os joelhos ao
    passar por Fillobal, rumo aos velhos castanheiros de Triacastela. Aqui o nevoeiro e a neve
    chegam depressa, por isso tenha um agasalho à mão.
