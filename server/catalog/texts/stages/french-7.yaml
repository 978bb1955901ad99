description:
  gl: >-
    A estas alturas xa se xuntaron varios camiños, así que terás compaña desde a primeira rúa de
    Arzúa. As pistas de terra ondulan suavemente por Pregontoño, A Calzada e A Calle, entre millo,
    prados e eucaliptos, e sempre hai un bar preto. Desde A Salceda o camiño atopa unha e outra vez
    a N-547: usa os pasos inferiores onde os haxa e cruza con coidado no resto. Tras un pequeno alto
    veñen a capela e a fonte de Santa Irene. Arca, sinalizada como O Pedrouzo, queda a un lado do
    camiño, así que atende ao desvío.
  es: >-
    A estas alturas ya se han unido varios caminos, así que tendrás compañía desde la primera calle
    de Arzúa. Las pistas de tierra ondulan suavemente por Pregontoño, A Calzada y A Calle, entre
    maizales, prados y eucaliptos, y siempre hay un bar cerca. Desde A Salceda el camino encuentra
    una y otra vez la N-547: usa los pasos inferiores donde los haya y cruza con cuidado en el
    resto. Tras un pequeño alto llegan la capilla y la fuente de Santa Irene. Arca, señalizada como
    O Pedrouzo, queda a un lado del camino, así que atiende al desvío.
  en: >-
    Several routes have merged by now, so expect company from the first street of Arzúa. Earth
    tracks roll gently through Pregontoño, A Calzada and A Calle, between maize fields, dairy
    pasture and eucalyptus, and a café is never far away. From A Salceda the path keeps meeting the
    N-547: use the underpasses where they exist and cross with care elsewhere. After a low summit
    come the chapel and fountain of Santa Irene. Arca, signed as O Pedrouzo, lies just off the
    waymarked path, so watch for the turn.
  de: >-
    Inzwischen haben sich mehrere Wege vereint, rechne also schon in Arzúa mit Gesellschaft. Erdwege
    führen in sanften Wellen über Pregontoño, A Calzada und A Calle, zwischen Mais, Kuhweiden und
    Eukalyptus, und die nächste Bar ist nie weit. Ab A Salceda triffst du immer wieder auf die
    N-547: Nutze die Unterführungen, wo es sie gibt, und quere sonst vorsichtig. Nach einer kleinen
    Anhöhe folgen Kapelle und Brunnen von Santa Irene. Arca, als O Pedrouzo ausgeschildert, liegt
    etwas abseits des markierten Wegs, achte also auf den Abzweig.
  fr: >-
    Plusieurs chemins se sont déjà rejoints : vous aurez de la compagnie dès les rues d’Arzúa. Des
    pistes de terre ondulent par Pregontoño, A Calzada et A Calle, entre maïs, prairies et
    eucalyptus, et un café n’est jamais loin. À partir d’A Salceda, on croise sans cesse la N-547 :
    empruntez les passages souterrains quand ils existent et traversez prudemment ailleurs. Après
    une petite hauteur viennent la chapelle et la fontaine de Santa Irene. Arca, signalée O
    Pedrouzo, est un peu à l’écart du balisage ; guettez donc l’embranchement.
  it: >-
    Ormai diversi cammini si sono uniti, quindi avrai compagnia fin dalle vie di Arzúa. Le sterrate
    ondeggiano dolcemente per Pregontoño, A Calzada e A Calle, tra mais, pascoli ed eucalipti, e un
    bar non è mai lontano. Da A Salceda si incontra di continuo la N-547: usa i sottopassi dove ci
    sono e altrove attraversa con prudenza. Dopo una piccola altura arrivano la cappella e la
    fontana di Santa Irene. Arca, indicata come O Pedrouzo, resta appena fuori dal tracciato, perciò
    fai attenzione al bivio.
  pt: >-
    Por esta altura já se juntaram vários caminhos, pelo que terá companhia desde a primeira rua de
    Arzúa. Os caminhos de terra ondulam suavemente por Pregontoño, A Calzada e A Calle, entre milho,
    prados e eucaliptos, e há sempre um café por perto. A partir de A Salceda cruza-se repetidamente
    a N-547: use as passagens inferiores onde existirem e atravesse com cuidado nas restantes. Após
    um pequeno alto surgem a capela e a fonte de Santa Irene. Arca, sinalizada como O Pedrouzo, fica
    ao lado do traçado, por isso esteja atento ao desvio.
