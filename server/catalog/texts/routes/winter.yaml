description:
  gl: >-
    Este camiño deixa o Francés en Ponferrada e segue o val do Sil para evitar as neves do Cebreiro.
    Pasa por minas de ouro romanas e polas viñas de Valdeorras e da Ribeira Sacra, toca as catro
    provincias galegas e únese á Vía da Prata despois de Lalín.
  es: >-
    Este camino deja el Francés en Ponferrada y sigue el valle del Sil para evitar las nieves de O
    Cebreiro. Pasa por minas de oro romanas y por los viñedos de Valdeorras y la Ribeira Sacra, toca
    las cuatro provincias gallegas y se une a la Vía de la Plata después de Lalín.
  en: >-
    This way leaves the French Way at Ponferrada and follows the Sil valley, avoiding the snows of O
    Cebreiro. It passes Roman gold mines, the vineyards of Valdeorras and the Ribeira Sacra, and
    touches all four Galician provinces, joining the Silver Route after Lalín.
  de: >-
    Dieser Weg verlässt in Ponferrada den Französischen Weg und umgeht im Tal des Sil den Schnee von
    O Cebreiro. Er passiert römische Goldminen und die Weinberge von Valdeorras und der Ribeira
    Sacra, berührt alle vier Provinzen Galiciens und mündet hinter Lalín in den Silberweg.
  fr: >-
    Ce chemin quitte le Chemin français à Ponferrada et suit la vallée du Sil pour éviter les neiges
    d’O Cebreiro. Il longe des mines d’or romaines, les vignes de Valdeorras et de la Ribeira Sacra,
    touche les quatre provinces galiciennes et rejoint la Voie de l’Argent après Lalín.
  it: >-
    Questo cammino lascia il Francese a Ponferrada e segue la valle del Sil per evitare le nevi di O
    Cebreiro. Tocca miniere d’oro romane, i vigneti di Valdeorras e della Ribeira Sacra e tutte e
    quattro le province galiziane, e si unisce alla Via dell’Argento dopo Lalín.
  pt: >-
    Este caminho deixa o Francês em Ponferrada e segue o vale do Sil para evitar as neves de O
    Cebreiro. Passa por minas de ouro romanas e pelas vinhas de Valdeorras e da Ribeira Sacra, toca
    as quatro províncias galegas e junta-se à Via da Prata depois de Lalín.

notes:
  gl: >-
    Malia o nome, o mellor é a primavera e o outono: no val do Sil vai moita calor no verán, e no
    monte Faro pode nevar.


    Hai poucos peregrinos e albergues, e en varias etapas case non hai onde comer. Asegura a cama
    con antelación e leva comida e auga. A primeira etapa comeza na provincia de León.


    Chantada supera por pouco os últimos 100 km; Monforte deixa marxe. Sela dúas veces ao día; a
    Oficina do Peregrino decide quen recibe a Compostela.
  es: >-
    Pese al nombre, lo mejor es la primavera y el otoño: en el valle del Sil hace mucho calor en
    verano, y en el monte Faro puede nevar.


    Hay pocos peregrinos y albergues, y en varias etapas casi no hay dónde comer. Asegura la cama
    con antelación y lleva comida y agua. La primera etapa empieza en la provincia de León.


    Chantada supera por poco los últimos 100 km; Monforte deja margen. Sella dos veces al día; la
    Oficina del Peregrino decide quién recibe la Compostela.
  en: >-
    Despite the name, spring and autumn are best: the Sil valley is very hot in summer, and Monte
    Faro can have snow.


    Pilgrims and hostels are few, and several stages have almost nowhere to eat. Arrange your bed
    ahead and carry food and water. The first stage starts in León province.


    Chantada is just beyond the last 100 km; Monforte leaves a margin. Collect two stamps a day; the
    Pilgrim Office decides who receives the Compostela.
  de: >-
    Trotz des Namens sind Frühling und Herbst am besten: Das Sil-Tal ist im Sommer sehr heiß, auf
    dem Monte Faro kann Schnee liegen.


    Pilger und Herbergen sind selten, auf mehreren Etappen gibt es kaum Einkehr. Klär dein Bett
    vorab und nimm Essen und Wasser mit. Die erste Etappe beginnt in der Provinz León.


    Für die letzten 100 km reicht Chantada knapp; Monforte lässt Reserve. Sammle zwei Stempel pro
    Tag; über die Compostela entscheidet das Pilgerbüro.
  fr: >-
    Malgré son nom, préférez le printemps et l’automne : la vallée du Sil est brûlante en été et il
    peut neiger sur le mont Faro.


    Pèlerins et auberges sont rares, et plusieurs étapes n’offrent presque rien à manger. Prévoyez
    votre lit et emportez eau et vivres. La première étape part de la province de León.


    Chantada est à peine au-delà des 100 derniers kilomètres ; Monforte laisse une marge. Recueillez
    deux tampons par jour ; seul le Bureau des pèlerins décide de délivrer la Compostela.
  it: >-
    Nonostante il nome, primavera e autunno sono le stagioni migliori: la valle del Sil è caldissima
    d’estate e sul monte Faro può nevicare.


    Pellegrini e ostelli sono pochi, e in varie tappe non c’è quasi dove mangiare. Assicurati il
    letto in anticipo e porta cibo e acqua. La prima tappa parte dalla provincia di León.


    Chantada supera di poco gli ultimi 100 km; Monforte lascia margine. Raccogli due timbri al
    giorno; sul rilascio della Compostela decide l’Ufficio del Pellegrino.
  pt: >-
    Apesar do nome, o melhor é a primavera e o outono: o vale do Sil é muito quente no verão, e no
    monte Faro pode nevar.


    Há poucos peregrinos e albergues, e em várias etapas quase não há onde comer. Garanta a cama com
    antecedência e leve comida e água. A primeira etapa começa na província de Leão.


    Chantada fica pouco além dos últimos 100 km; Monforte deixa margem. Junte dois carimbos por dia;
    é a Oficina do Peregrino que decide quem recebe a Compostela.
