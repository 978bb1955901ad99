description:
  gl: >-
    Cruza o Cabe pola Ponte Vella de Monforte e deixa a chaira por estradas locais, gañando altura
    amodo entre terras de labor sen apenas bares. A igrexa románica de Diomondi está ao bordo do
    canón do Miño. Desde ela, os Codos de Belesar, unha calzada en zigzag baixo castiñeiros,
    precipítanse cara ao río; as pedras son traizoeiras molladas ou cubertas de follas. Descansa
    onda a ponte, porque a outra beira é igual de empinada, entre os socalcos da Ribeira Sacra e a
    pleno sol. Chantada queda pouco máis alá do alto.
  es: >-
    Cruza el Cabe por el puente viejo de Monforte y deja el llano por carreteras locales, ganando
    altura despacio entre tierras de labor sin apenas bares. La iglesia románica de Diomondi está al
    borde del cañón del Miño. Desde ella, los Codos de Belesar, una calzada en zigzag bajo castaños,
    se precipitan hacia el río; las piedras son traicioneras mojadas o cubiertas de hojas. Descansa
    junto al puente, porque la otra orilla es igual de empinada, entre los bancales de la Ribeira
    Sacra y a pleno sol. Chantada queda poco más allá del alto.
  en: >-
    Cross the Cabe by Monforte’s old bridge and leave the plain on minor roads, gaining height
    slowly through farmland with scarcely a café. The Romanesque church of Diomondi stands at the
    lip of the Miño canyon. From it the Codos de Belesar, a paved zigzag under chestnuts, plunge to
    the river; the stones are treacherous when wet or covered in leaves. Rest by the bridge, because
    the far side is just as steep, up through the terraced vineyards of the Ribeira Sacra in full
    sun. Chantada lies a little beyond the top.
  de: >-
    Quere den Cabe auf Monfortes alter Brücke und verlass die Ebene auf Nebenstraßen, langsam
    ansteigend durch Bauernland fast ohne Bars. Die romanische Kirche von Diomondi steht an der
    Kante der Miño-Schlucht. Von dort stürzen die Codos de Belesar, gepflasterte Kehren unter
    Kastanien, zum Fluss hinab; nass oder laubbedeckt sind die Steine tückisch. Raste an der Brücke,
    denn die andere Seite ist ebenso steil und führt in voller Sonne durch die Weinterrassen der
    Ribeira Sacra. Chantada liegt ein Stück hinter der Höhe.
  fr: >-
    Franchissez le Cabe sur le vieux pont de Monforte et quittez la plaine par de petites routes, en
    montant lentement dans une campagne presque sans cafés. L’église romane de Diomondi se tient au
    bord des gorges du Miño. De là, les Codos de Belesar, lacets pavés sous les châtaigniers,
    plongent vers le fleuve ; mouillées ou couvertes de feuilles, les pierres sont traîtresses.
    Reposez-vous au pont, car l’autre versant est aussi raide, en plein soleil dans les terrasses de
    la Ribeira Sacra. Chantada est un peu au-delà du sommet.
  it: >-
    Attraversa il Cabe sul ponte vecchio di Monforte e lascia la pianura su strade secondarie,
    salendo piano tra campi quasi senza bar. La chiesa romanica di Diomondi sta sull’orlo del canyon
    del Miño. Da lì i Codos de Belesar, tornanti lastricati sotto i castagni, precipitano verso il
    fiume; bagnate o coperte di foglie, le pietre sono insidiose. Riposa al ponte, perché l’altra
    sponda è altrettanto ripida, in pieno sole tra i vigneti terrazzati della Ribeira Sacra.
    Chantada è poco oltre la cima.
  pt: >-
    Atravesse o Cabe pela ponte velha de Monforte e deixe a planície por estradas secundárias,
    ganhando altura devagar entre campos quase sem cafés. A igreja românica de Diomondi fica à beira
    do desfiladeiro do Minho. Dali, os Codos de Belesar, uma calçada em ziguezague sob castanheiros,
    precipitam-se para o rio; molhadas ou cobertas de folhas, as pedras são traiçoeiras. Descanse
    junto à ponte, porque a outra margem é igualmente íngreme, ao sol, entre os socalcos da Ribeira
    Sacra. Chantada fica pouco além do alto.
