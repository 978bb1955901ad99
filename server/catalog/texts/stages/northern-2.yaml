description:
  gl: >-
    Un comezo duro lévate a Arroxo, e vellos camiños pasan ao val de Mondoñedo. Visita a catedral e
    come ben, porque segue unha longa subida á chaira sen ningunha parada segura. Da cidade saen
    dous trazados sinalizados. O máis curto vai dereito polo monte e é mala opción con néboa; o que
    se debuxa aquí sobe por unha estrada tranquila por Maariz e Lousada e logo empínase no bosque.
    Cruza con coidado a N-634 preto da Xesta e segue por Gontán ata Abadín.
  es: >-
    Un comienzo duro te sube a Arroxo, y viejos caminos pasan al valle de Mondoñedo. Visita la
    catedral y come bien, porque sigue una larga subida a la meseta sin ninguna parada segura. De la
    ciudad salen dos trazados señalizados. El más corto va directo por el monte y es mala opción con
    niebla; el que se dibuja aquí sube por una carretera tranquila por Maariz y Lousada y luego se
    empina en el bosque. Cruza con cuidado la N-634 cerca de A Xesta y sigue por Gontán hasta
    Abadín.
  en: >-
    A stiff start lifts you to Arroxo, and old paths cross into the valley of Mondoñedo. See the
    cathedral and eat well, because a long climb to the plateau follows with no sure place to stop.
    Two marked ways leave the town. The shorter goes straight over the mountain and is a poor choice
    in fog; the one drawn here rises along a quiet road by Maariz and Lousada, then steepens through
    woods. Cross the N-634 carefully near A Xesta, and walk on through Gontán to Abadín.
  de: >-
    Ein steiler Auftakt bringt dich nach Arroxo, dann führen alte Wege ins Tal von Mondoñedo. Besuch
    die Kathedrale und iss gut, denn es folgt ein langer Anstieg zur Hochebene ohne sichere Einkehr.
    Zwei markierte Wege verlassen die Stadt. Der kürzere geht direkt über den Berg und ist bei Nebel
    keine gute Wahl; der hier eingezeichnete steigt auf ruhiger Straße über Maariz und Lousada und
    wird dann im Wald steiler. Quere bei A Xesta vorsichtig die N-634 und geh über Gontán nach
    Abadín.
  fr: >-
    Un départ raide vous hisse à Arroxo, puis de vieux chemins passent dans la vallée de Mondoñedo.
    Visitez la cathédrale et mangez bien, car suit une longue montée vers le plateau, sans halte
    assurée. Deux tracés balisés quittent la ville. Le plus court coupe par la montagne et se prête
    mal au brouillard ; celui de la carte s’élève sur une route calme par Maariz et Lousada, puis se
    redresse en forêt. Traversez prudemment la N-634 près d’A Xesta et continuez par Gontán jusqu’à
    Abadín.
  it: >-
    Un avvio ripido ti porta ad Arroxo, poi antichi sentieri passano nella valle di Mondoñedo.
    Visita la cattedrale e mangia bene, perché segue una lunga salita all’altopiano senza soste
    sicure. Dalla città partono due tracciati segnalati. Il più breve va dritto per il monte ed è
    sconsigliato con la nebbia; quello disegnato qui sale su una strada tranquilla per Maariz e
    Lousada, poi si impenna nel bosco. Attraversa con prudenza la N-634 vicino ad A Xesta e prosegui
    per Gontán fino ad Abadín.
  pt: >-
    Um início duro leva a Arroxo, e velhos caminhos passam para o vale de Mondoñedo. Visite a
    catedral e coma bem, porque se segue uma longa subida ao planalto sem paragem garantida. Da
    cidade saem dois traçados sinalizados. O mais curto vai a direito pelo monte e é má opção com
    nevoeiro; o que aqui se desenha sobe por uma estrada calma por Maariz e Lousada e depois empina
    no bosque. Atravesse com cuidado a N-634 perto de A Xesta e siga por Gontán até Abadín.
