description:
  gl: >-
    Unha pista a media ladeira sobre a garganta do Xallas leva ao Logoso e a Hospital. Enche alí as
    botellas e merca comida, pois non consta bar nin tenda ata a entrada de Cee. Na bifurcación que
    vén despois, colle á esquerda cara a Fisterra. O camiño cruza monte baixo e piñeirais desertos,
    polo cruceiro de Marco do Couto e as ermidas das Neves e San Pedro Mártir, ata que aparece o
    océano. A baixada á costa é empinada e pedregosa. Desde Cee, o paseo marítimo bordea a ría ata o
    vello porto de Corcubión.
  es: >-
    Una pista a media ladera sobre la garganta del Xallas lleva a O Logoso y Hospital. Llena allí
    las botellas y compra comida, pues no consta bar ni tienda hasta la entrada de Cee. En la
    bifurcación que sigue, toma a la izquierda hacia Fisterra. El camino cruza brezales y pinares
    desiertos, por el crucero de Marco do Couto y las ermitas de As Neves y San Pedro Mártir, hasta
    que aparece el océano. La bajada a la costa es empinada y pedregosa. Desde Cee, el paseo
    marítimo bordea la ría hasta el viejo puerto de Corcubión.
  en: >-
    A hillside track above the Xallas gorge leads to O Logoso and Hospital. Fill your bottles and
    buy food there, since no café or shop is known before the edge of Cee. At the fork just beyond,
    go left for Fisterra. The way crosses empty heath and pine, past the Marco do Couto cross and
    the lonely chapels of As Neves and San Pedro Mártir, until the ocean comes into view. The drop
    to the shore is steep and stony. From Cee, a waterfront walk curves round to the old port of
    Corcubión.
  de: >-
    Ein Hangweg über der Schlucht des Xallas führt nach O Logoso und Hospital. Füll dort die
    Flaschen und kauf Proviant, denn bis zum Rand von Cee ist weder Bar noch Laden bekannt. An der
    Gabelung kurz danach gehst du links nach Fisterra. Der Weg zieht durch menschenleere Heide und
    Kiefern, vorbei am Kreuz Marco do Couto und den einsamen Kapellen As Neves und San Pedro Mártir,
    bis der Ozean auftaucht. Der Abstieg zur Küste ist steil und steinig. Von Cee führt die
    Uferpromenade zum alten Hafen von Corcubión.
  fr: >-
    Une piste à flanc de coteau, au-dessus des gorges du Xallas, mène à O Logoso et Hospital.
    Faites-y le plein d’eau et de vivres, car aucun café ni commerce n’est connu avant l’entrée de
    Cee. À la bifurcation suivante, prenez à gauche vers Fisterra. Le chemin traverse landes et
    pinèdes désertes, par la croix de Marco do Couto et les chapelles d’As Neves et de San Pedro
    Mártir, jusqu’à ce que l’océan paraisse. La descente vers la côte est raide et caillouteuse.
    Depuis Cee, le front de mer rejoint le vieux port de Corcubión.
  it: >-
    Una pista a mezza costa sopra la gola dello Xallas porta a O Logoso e Hospital. Riempi lì le
    borracce e compra da mangiare, perché fino alle porte di Cee non risultano bar né negozi. Al
    bivio successivo vai a sinistra per Fisterra. Il cammino attraversa brughiere e pinete deserte,
    toccando la croce di Marco do Couto e le cappelle di As Neves e San Pedro Mártir, finché appare
    l’oceano. La discesa alla costa è ripida e sassosa. Da Cee il lungomare gira intorno alla baia
    fino al vecchio porto di Corcubión.
  pt: >-
    Um estradão a meia encosta, sobre a garganta do Xallas, leva a O Logoso e Hospital. Encha ali as
    garrafas e compre comida, pois não se conhece café nem loja até à entrada de Cee. Na bifurcação
    seguinte, vá pela esquerda para Fisterra. O caminho cruza urzais e pinhais desertos, pelo
    cruzeiro de Marco do Couto e pelas ermidas de As Neves e San Pedro Mártir, até aparecer o
    oceano. A descida para a costa é íngreme e pedregosa. De Cee, a marginal contorna a ria até ao
    velho porto de Corcubión.
