description:
  gl: >-
    A primeira parte é un paseo polo val do Támega, por Soutelo Verde ata Tamicelas. Enche alí a
    botella, porque despois a pista sobe dereita por un lombo rochoso case sen sombra; no verán,
    faina cedo. No alto está A Albergaría, cun bar forrado de vieiras asinadas polos peregrinos.
    Unha cruz de madeira no monte Talariño lembra os segadores galegos que pasaban camiño de
    Castela. Desde alí báixase cara á chaira da Limia e aos hórreos de Vilar de Barrio.
  es: >-
    La primera parte es un paseo por el valle del Támega, por Soutelo Verde hasta Tamicelas. Llena
    allí la botella, porque después la pista sube derecha por un lomo rocoso casi sin sombra; en
    verano, hazla temprano. En lo alto está A Albergaría, con un bar forrado de vieiras firmadas por
    los peregrinos. Una cruz de madera en el monte Talariño recuerda a los segadores gallegos que
    pasaban camino de Castilla. Desde allí se baja hacia la llanura de A Limia y los hórreos de
    Vilar de Barrio.
  en: >-
    The first part is an easy stroll up the Támega valley, through Soutelo Verde to Tamicelas. Fill
    your bottle there, for the track then goes straight up a rocky spur with hardly any shade; in
    summer, do it early. At the top is A Albergaría, whose bar is lined with scallop shells signed
    by pilgrims. A wooden cross on Monte Talariño remembers the Galician reapers who passed on their
    way to Castile. From there you go down towards the plain of A Limia and the granaries of Vilar
    de Barrio.
  de: >-
    Der erste Teil ist ein Spaziergang durchs Tal des Támega, über Soutelo Verde nach Tamicelas.
    Füll dort die Flasche, denn dann zieht die Piste fast schattenlos einen felsigen Rücken hinauf;
    geh sie im Sommer früh an. Oben liegt A Albergaría, dessen Bar mit Muscheln ausgekleidet ist,
    die Pilger signiert haben. Ein Holzkreuz auf dem Monte Talariño erinnert an die galicischen
    Schnitter, die hier nach Kastilien zogen. Von dort steigst du zur Ebene von A Limia und zu den
    Speichern von Vilar de Barrio ab.
  fr: >-
    La première partie est une promenade dans la vallée du Támega, par Soutelo Verde, jusqu’à
    Tamicelas. Remplissez-y votre gourde, car la piste gravit ensuite tout droit un éperon rocheux
    presque sans ombre ; en été, passez tôt. En haut se trouve A Albergaría, dont le café est
    tapissé de coquilles signées par les pèlerins. Sur le mont Talariño, une croix de bois rappelle
    les moissonneurs galiciens en route pour la Castille. On descend de là vers la plaine d’A Limia
    et les greniers de Vilar de Barrio.
  it: >-
    La prima parte è una passeggiata nella valle del Támega, per Soutelo Verde fino a Tamicelas.
    Riempi lì la borraccia, perché poi la pista sale dritta su uno sperone roccioso quasi senza
    ombra; d’estate affrontala presto. In cima c’è A Albergaría, con un bar tappezzato di conchiglie
    firmate dai pellegrini. Una croce di legno sul monte Talariño ricorda i mietitori galiziani che
    passavano diretti in Castiglia. Da lì si scende verso la piana di A Limia e i granai di Vilar de
    Barrio.
  pt: >-
    A primeira parte é um passeio pelo vale do Tâmega, por Soutelo Verde até Tamicelas. Encha ali a
    garrafa, porque depois o estradão sobe a direito por uma lomba rochosa quase sem sombra; no
    verão, faça-o cedo. No alto fica A Albergaría, com um café forrado de vieiras assinadas pelos
    peregrinos. Uma cruz de madeira no monte Talariño lembra os ceifeiros galegos que passavam a
    caminho de Castela. Dali desce-se para a planície de A Limia e os espigueiros de Vilar de
    Barrio.
