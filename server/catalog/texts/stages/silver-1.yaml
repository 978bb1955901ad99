description:
  gl: >-
    Desde Lubián, na provincia de Zamora, baixa ao santuario da Tuiza e comeza a subida á portela da
    Canda, onde empeza Galicia. O camiño é pedregoso e adoita levar auga; no inverno, pregunta pola
    neve antes de saíres. A Vilavella, na baixada, ten os únicos bares que constan. Máis adiante
    camíñase entre prados valados, por lousas tendidas sobre os regos, e crúzase un ermo de penedos
    de granito desde O Pereiro ata O Canizo. O último treito ata A Gudiña vai a carón da N-525.
  es: >-
    Desde Lubián, en la provincia de Zamora, baja al santuario de A Tuiza y empieza la subida al
    puerto de A Canda, donde comienza Galicia. La senda es pedregosa y suele llevar agua; en
    invierno, pregunta por la nieve antes de salir. A Vilavella, en la bajada, tiene los únicos
    bares que constan. Más adelante se camina entre prados cercados, por losas tendidas sobre los
    arroyos, y se cruza un páramo de bolos de granito desde O Pereiro hasta O Canizo. El último
    tramo hasta A Gudiña va junto a la N-525.
  en: >-
    From Lubián, in Zamora province, go down to the sanctuary of A Tuiza and begin the climb to the
    pass of A Canda, where Galicia starts. The path is stony and often runs with water; in winter,
    ask about snow before you leave. A Vilavella, on the way down, has the only known cafés. Beyond
    it you walk between walled meadows on slabs laid over the streams, then cross a moor of granite
    boulders from O Pereiro to O Canizo. The last stretch into A Gudiña is beside the N-525.
  de: >-
    Von Lubián in der Provinz Zamora gehst du hinab zur Wallfahrtskirche A Tuiza und steigst zum
    Pass A Canda auf, wo Galicien beginnt. Der Pfad ist steinig und führt oft Wasser; frag im Winter
    vor dem Start nach Schnee. A Vilavella, im Abstieg, hat die einzigen bekannten Bars. Danach
    läufst du zwischen ummauerten Wiesen auf Platten über die Bäche und querst von O Pereiro bis O
    Canizo eine Heide voller Granitblöcke. Das letzte Stück nach A Gudiña verläuft neben der N-525.
  fr: >-
    De Lubián, dans la province de Zamora, descendez au sanctuaire d’A Tuiza et entamez la montée au
    col d’A Canda, où commence la Galice. Le sentier est pierreux et souvent ruisselant ; en hiver,
    renseignez-vous sur la neige avant de partir. A Vilavella, dans la descente, a les seuls cafés
    connus. On marche ensuite entre des prés clos, sur des dalles jetées sur les ruisseaux, puis
    dans une lande de blocs de granit, d’O Pereiro à O Canizo. Le dernier tronçon vers A Gudiña
    longe la N-525.
  it: >-
    Da Lubián, in provincia di Zamora, scendi al santuario di A Tuiza e inizia la salita al passo di
    A Canda, dove comincia la Galizia. Il sentiero è sassoso e spesso invaso dall’acqua; d’inverno
    informati sulla neve prima di partire. A Vilavella, in discesa, ha gli unici bar noti. Più
    avanti si cammina tra prati cintati, su lastre posate sopra i ruscelli, e si attraversa una
    brughiera di massi di granito da O Pereiro a O Canizo. L’ultimo tratto verso A Gudiña costeggia
    la N-525.
  pt: >-
    De Lubián, na província de Zamora, desça ao santuário de A Tuiza e comece a subida para a
    portela de A Canda, onde começa a Galiza. O trilho é pedregoso e costuma levar água; no inverno,
    informe-se sobre a neve antes de partir. A Vilavella, na descida, tem os únicos cafés
    conhecidos. Mais adiante caminha-se entre prados murados, por lajes lançadas sobre os ribeiros,
    e cruza-se um ermo de penedos de granito de O Pereiro a O Canizo. O último troço até A Gudiña
    segue junto à N-525.
