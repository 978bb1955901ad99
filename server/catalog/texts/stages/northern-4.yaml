description:
  gl: >-
    Baixa de Vilalba ao río Madalena e á vella Ponte Rodríguez, e sobe logo a única costa do día,
    cara ás Turbelas. En San Xoán de Alba hai un cemiterio coroado de pináculos, alén da N-634, que
    hai que cruzar con moito coidado. Fai unha pausa por aquí, pois na segunda metade non consta
    ningún bar. O Labrada crúzase pola Ponte de Sa, de lousa, e pásase varias veces por riba e por
    baixo da autovía, así que comproba as frechas en cada cruzamento. Baamonde ten unha igrexa
    románica e un castiñeiro vivo cunha capeliña tallada dentro.
  es: >-
    Baja de Vilalba al río Madalena y al viejo Ponte Rodríguez, y sube luego la única cuesta del
    día, hacia As Turbelas. En San Xoán de Alba hay un cementerio coronado de pináculos, al otro
    lado de la N-634, que hay que cruzar con mucho cuidado. Haz una pausa por aquí, pues en la
    segunda mitad no consta ningún bar. El Labrada se cruza por el Ponte de Sa, de pizarra, y se
    pasa varias veces sobre la autovía y bajo ella, así que comprueba las flechas en cada cruce.
    Baamonde tiene una iglesia románica y un castaño vivo con una capillita tallada dentro.
  en: >-
    Go down from Vilalba to the river Madalena and the old Ponte Rodríguez, then up the day’s single
    hill towards As Turbelas. At San Xoán de Alba there is a cemetery crowned with stone pinnacles,
    across the fast N-634, which needs real care. Take a break around here, as no café is known in
    the second half. You cross the Labrada on the slate-built Ponte de Sa and weave over and under
    the motorway, so check the arrows at each junction. Baamonde has a Romanesque church and a
    living chestnut tree with a tiny chapel carved inside it.
  de: >-
    Von Vilalba geht es hinab zum Fluss Madalena und zur alten Ponte Rodríguez, dann den einzigen
    Hügel des Tages hinauf nach As Turbelas. In San Xoán de Alba liegt ein Friedhof mit steinernen
    Fialen jenseits der N-634, die du nur mit großer Vorsicht queren solltest. Mach hier in der
    Gegend Pause, denn in der zweiten Hälfte ist keine Bar bekannt. Du querst den Labrada auf der
    Schieferbrücke Ponte de Sa und kreuzt mehrmals die Autobahn, prüf also an jeder Abzweigung die
    Pfeile. Baamonde hat eine romanische Kirche und eine lebende Kastanie, in die eine winzige
    Kapelle geschnitzt ist.
  fr: >-
    Descendez de Vilalba vers la rivière Madalena et le vieux Ponte Rodríguez, puis gravissez
    l’unique côte du jour, vers As Turbelas. À San Xoán de Alba, le cimetière se couronne de
    pinacles, de l’autre côté de la N-634, dangereuse à traverser. Faites une pause par ici, car
    aucun café n’est connu dans la seconde moitié. On franchit le Labrada sur le Ponte de Sa, en
    schiste, et l’on croise plusieurs fois l’autoroute : vérifiez les flèches à chaque carrefour.
    Baamonde possède une église romane et un châtaignier vivant dans lequel est sculptée une
    minuscule chapelle.
  it: >-
    Scendi da Vilalba al fiume Madalena e al vecchio Ponte Rodríguez, poi affronta l’unica salita
    del giorno, verso As Turbelas. A San Xoán de Alba c’è un cimitero coronato di pinnacoli, oltre
    la N-634, da attraversare con molta prudenza. Fai una pausa da queste parti, perché nella
    seconda metà non risulta nessun bar. Si supera il Labrada sul Ponte de Sa, in ardesia, e si
    incrocia più volte l’autostrada, quindi controlla le frecce a ogni bivio. Baamonde ha una chiesa
    romanica e un castagno vivo con una minuscola cappella scolpita all’interno.
  pt: >-
    Desça de Vilalba ao rio Madalena e à velha Ponte Rodríguez, e suba depois a única ladeira do
    dia, para As Turbelas. Em San Xoán de Alba há um cemitério coroado de pináculos, do outro lado
    da N-634, que exige muito cuidado ao atravessar. Faça uma pausa por aqui, pois na segunda metade
    não se conhece nenhum café. Atravessa-se o Labrada pela Ponte de Sa, de xisto, e cruza-se várias
    vezes a autoestrada, por isso confirme as setas em cada cruzamento. Baamonde tem uma igreja
    românica e um castanheiro vivo com uma capelinha esculpida no interior.
