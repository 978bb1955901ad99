description:
  gl: >-
    As montañas quedan atrás e o camiño ondula agora entre prados pechados con chantos. Mira atrás
    para ver a torre de Castroverde e pasa logo Souto de Torres e Vilar de Cas. O ramal de
    Soutomerille, aldea abandonada cunha vella igrexa e enormes castiñeiros, paga a pena. Hai poucos
    sitios onde comer e poden estar pechados, así que leva comida. Despois de Gondar hai algo de
    estrada e unha autovía que se cruza por unha ponte. Baixa ao río na Chanca e sobe para entrares
    na muralla de Lugo pola porta de San Pedro.
  es: >-
    Las montañas quedan atrás y el camino ondula ahora entre prados cerrados con lajas de piedra.
    Mira atrás para ver la torre de Castroverde y pasa luego Souto de Torres y Vilar de Cas. El
    ramal de Soutomerille, aldea abandonada con una vieja iglesia y enormes castaños, merece la
    pena. Hay pocos sitios donde comer y pueden estar cerrados, así que lleva comida. Tras Gondar
    hay algo de carretera y una autovía que se cruza por un puente. Baja al río en A Chanca y sube
    para entrar en la muralla de Lugo por la puerta de San Pedro.
  en: >-
    The mountains are behind you, and the path now rolls between meadows bounded by upright stone
    slabs. Look back for Castroverde’s castle keep, then pass Souto de Torres and Vilar de Cas. The
    branch through abandoned Soutomerille, with its old church and huge chestnuts, is worth the few
    extra steps. Places to eat are few and may be shut, so bring your own food. After Gondar there
    is some road walking and a motorway to cross by bridge. Dip to the river at A Chanca, and climb
    to enter Lugo’s walls by the San Pedro gate.
  de: >-
    Die Berge liegen hinter dir, der Weg wellt sich nun zwischen Wiesen, die aufrechte Steinplatten
    begrenzen. Schau zurück zum Bergfried von Castroverde, dann folgen Souto de Torres und Vilar de
    Cas. Der Zweig durch das verlassene Soutomerille mit alter Kirche und mächtigen Kastanien lohnt
    die paar Schritte mehr. Lokale sind selten und manchmal geschlossen, bring also Essen mit.
    Hinter Gondar gehst du ein Stück Straße und überquerst die Autobahn. Bei A Chanca geht es zum
    Fluss hinab und dann hinauf zum Tor San Pedro in Lugos Stadtmauer.
  fr: >-
    Les montagnes sont derrière vous et le chemin ondule entre des prés clos de dalles dressées.
    Retournez-vous vers le donjon de Castroverde, puis passez Souto de Torres et Vilar de Cas. La
    branche de Soutomerille, hameau abandonné à la vieille église et aux énormes châtaigniers, vaut
    ces quelques pas de plus. Les lieux où manger sont rares et parfois fermés : emportez de quoi
    déjeuner. Après Gondar viennent un peu de route et un pont sur l’autoroute. Descendez à la
    rivière à A Chanca, puis montez franchir les remparts de Lugo par la porte San Pedro.
  it: >-
    Le montagne sono alle spalle e il cammino ondeggia ora tra prati cintati da lastre di pietra.
    Voltati a guardare il mastio di Castroverde, poi supera Souto de Torres e Vilar de Cas. Il ramo
    per Soutomerille, borgo abbandonato con un’antica chiesa ed enormi castagni, vale i pochi passi
    in più. I posti dove mangiare sono pochi e a volte chiusi, quindi porta del cibo. Dopo Gondar
    c’è un po’ di strada e un cavalcavia sull’autostrada. Scendi al fiume ad A Chanca e risali per
    entrare nelle mura di Lugo dalla porta San Pedro.
  pt: >-
    As montanhas ficam para trás e o caminho ondula agora entre prados vedados com lajes ao alto.
    Olhe para trás para ver a torre de Castroverde e passe depois Souto de Torres e Vilar de Cas. O
    ramal de Soutomerille, aldeia abandonada com uma velha igreja e enormes castanheiros, vale a
    pena. Há poucos sítios onde comer e podem estar fechados, por isso leve farnel. Depois de Gondar
    há alguma estrada e um viaduto sobre a autoestrada. Desça ao rio em A Chanca e suba para entrar
    na muralha de Lugo pela porta de San Pedro.
