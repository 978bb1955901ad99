description:
  gl: >-
    Toma esta etapa como un descanso antes das duras que veñen. Sae do Barco polo Malecón e segue
    polo fondo do val do Sil, compartido co tren e coa N-120, con cruzamentos que piden atención. A
    torre do Castro érguese nun outeiro ao norte. Pasado Arcos chégase á beira da auga en
    Vilamartín, onde o viño aínda se garda en covas escavadas na ladeira. Estas son as viñas do
    godello. Na Rúa, merca todo o que precises para mañá, cando tendas e bares case desaparecen.
  es: >-
    Tómate esta etapa como un descanso antes de las duras que vienen. Sal de O Barco por el Malecón
    y sigue por el fondo del valle del Sil, compartido con el tren y la N-120, cuyos cruces piden
    atención. La torre de O Castro se alza en un cerro al norte. Pasado Arcos se llega a la orilla
    en Vilamartín, donde el vino aún se guarda en cuevas excavadas en la ladera. Estos son los
    viñedos del godello. En A Rúa, compra todo lo que necesites para mañana, cuando tiendas y bares
    casi desaparecen.
  en: >-
    Treat this as a rest day before the hard stages ahead. Leave O Barco by its riverside promenade
    and stay on the floor of the Sil valley, sharing it with the railway and the N-120, whose
    junctions need attention. The tower of O Castro stands on a hill to the north. After Arcos you
    reach the waterside at Vilamartín, where wine is still kept in cellars dug into the slope. These
    are the vineyards of white godello. In A Rúa, buy everything you need for tomorrow, when shops
    and cafés all but disappear.
  de: >-
    Nimm diesen Tag als Erholung vor den harten Etappen. Verlass O Barco über die Uferpromenade und
    bleib auf dem Talboden des Sil, den du dir mit der Bahn und der N-120 teilst; an ihren
    Kreuzungen ist Vorsicht nötig. Auf einem Hügel im Norden steht der Turm von O Castro. Hinter
    Arcos erreichst du bei Vilamartín das Ufer, wo Wein noch in Hangkellern lagert. Hier wächst der
    weiße Godello. Kauf in A Rúa alles für morgen ein, denn dann gibt es kaum noch Läden oder Bars.
  fr: >-
    Prenez cette journée comme un repos avant les rudes étapes à venir. Quittez O Barco par la
    promenade des berges et restez au fond de la vallée du Sil, partagé avec le train et la N-120,
    dont les carrefours demandent de l’attention. La tour d’O Castro coiffe une colline au nord.
    Après Arcos, on retrouve l’eau à Vilamartín, où le vin vieillit encore dans des caves creusées
    dans le coteau. C’est le pays du godello blanc. À A Rúa, achetez tout pour demain, car commerces
    et cafés disparaissent presque.
  it: >-
    Prendi questa tappa come un riposo prima di quelle dure. Lascia O Barco dal lungofiume e resta
    sul fondovalle del Sil, condiviso con la ferrovia e la N-120, i cui incroci richiedono
    attenzione. La torre di O Castro sorge su un colle a nord. Dopo Arcos si torna in riva all’acqua
    a Vilamartín, dove il vino si conserva ancora in cantine scavate nel pendio. Sono i vigneti del
    bianco godello. Ad A Rúa compra tutto ciò che serve per domani, quando negozi e bar quasi
    spariscono.
  pt: >-
    Encare esta etapa como um descanso antes das duras que se seguem. Saia de O Barco pelo passeio
    ribeirinho e mantenha-se no fundo do vale do Sil, partilhado com o comboio e a N-120, cujos
    cruzamentos pedem atenção. A torre de O Castro ergue-se num outeiro a norte. Passado Arcos,
    chega-se à beira da água em Vilamartín, onde o vinho ainda se guarda em caves escavadas na
    encosta. Estas são as vinhas do godello. Em A Rúa, compre tudo o que precisar para amanhã,
    quando lojas e cafés quase desaparecem.
