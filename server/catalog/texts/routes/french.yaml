description:
  gl: >-
    É o máis transitado dos camiños de peregrinación, descrito xa no século XII no Códice Calixtino.
    Entra en Galicia polos montes do Cebreiro, baixa a Sarria, cruza o Miño en Portomarín e segue
    por terras gandeiras ata Santiago.
  es: >-
    Es el más transitado de los caminos de peregrinación, descrito ya en el siglo XII en el Códice
    Calixtino. Entra en Galicia por los montes de O Cebreiro, baja a Sarria, cruza el Miño en
    Portomarín y sigue por tierras ganaderas hasta Santiago.
  en: >-
    The busiest of the pilgrim roads, described as early as the 12th century in the Codex
    Calixtinus. It enters Galicia over the mountains at O Cebreiro, drops to Sarria, crosses the
    Miño at Portomarín and continues through dairy country to Santiago.
  de: >-
    Der meistbegangene Jakobsweg wurde schon im 12. Jahrhundert im Codex Calixtinus beschrieben. Er
    erreicht Galicien in den Bergen bei O Cebreiro, steigt nach Sarria ab, quert in Portomarín den
    Miño und führt durch Weideland nach Santiago.
  fr: >-
    Le plus fréquenté des chemins, décrit dès le XIIe siècle dans le Codex Calixtinus. Il entre en
    Galice par les montagnes d’O Cebreiro, descend à Sarria, franchit le Miño à Portomarín et gagne
    Santiago à travers un pays d’élevage.
  it: >-
    È il più frequentato dei cammini, descritto già nel XII secolo nel Codice Callistino. Entra in
    Galizia dai monti di O Cebreiro, scende a Sarria, attraversa il Miño a Portomarín e prosegue tra
    i pascoli fino a Santiago.
  pt: >-
    É o mais percorrido dos caminhos de peregrinação, descrito já no século XII no Códice Calixtino.
    Entra na Galiza pelos montes de O Cebreiro, desce a Sarria, atravessa o Minho em Portomarín e
    segue por terras de pasto até Santiago.

notes:
  gl: >-
    De Semana Santa a outubro, as camas énchense cedo a partir de Sarria. No inverno pode nevar no
    Cebreiro e pechan moitos bares e albergues privados.


    En Triacastela escolle entre os altos de San Xil e o val de Samos, máis longo.


    Sarria é o inicio habitual dos últimos 100 km. Sela dúas veces ao día; a Oficina do Peregrino
    decide quen recibe a Compostela.
  es: >-
    De Semana Santa a octubre, las camas se llenan pronto a partir de Sarria. En invierno puede
    nevar en O Cebreiro y cierran muchos bares y albergues privados.


    En Triacastela elige entre los altos de San Xil y el valle de Samos, más largo.


    Sarria es el inicio habitual de los últimos 100 km. Sella dos veces al día; la Oficina del
    Peregrino decide quién recibe la Compostela.
  en: >-
    From Easter to October beds fill early after Sarria. In winter O Cebreiro can have snow, and
    many cafés and private hostels close.


    At Triacastela, choose between the hills of San Xil and the longer valley path by Samos.


    Sarria is the usual start for the last 100 km. Collect two stamps a day; the Pilgrim Office
    decides who receives the Compostela.
  de: >-
    Von Ostern bis Oktober sind die Betten ab Sarria früh belegt. Im Winter kann in O Cebreiro
    Schnee liegen, und viele Bars und private Herbergen schließen.


    In Triacastela wählst du zwischen den Höhen von San Xil und dem längeren Talweg über Samos.


    Die letzten 100 km beginnen die meisten in Sarria. Sammle zwei Stempel pro Tag; über die
    Compostela entscheidet das Pilgerbüro.
  fr: >-
    De Pâques à octobre, les lits partent vite dès Sarria. En hiver, il peut neiger à O Cebreiro et
    beaucoup de cafés et d’auberges privées ferment.


    À Triacastela, choisissez entre les hauteurs de San Xil et la vallée de Samos, plus longue.


    Sarria est le départ habituel des 100 derniers kilomètres. Recueillez deux tampons par jour ;
    seul le Bureau des pèlerins décide de délivrer la Compostela.
  it: >-
    Da Pasqua a ottobre, da Sarria in poi i letti si esauriscono presto. D’inverno a O Cebreiro può
    nevicare e molti bar e ostelli privati chiudono.


    A Triacastela scegli tra le alture di San Xil e la valle di Samos, più lunga.


    Sarria è la partenza abituale per gli ultimi 100 km. Raccogli due timbri al giorno; sul rilascio
    della Compostela decide l’Ufficio del Pellegrino.
  pt: >-
    Da Páscoa a outubro, as camas esgotam cedo a partir de Sarria. No inverno pode nevar em O
    Cebreiro e fecham muitos cafés e albergues privados.


    Em Triacastela, escolha entre os altos de San Xil e o vale de Samos, mais longo.


    Sarria é o início habitual dos últimos 100 km. Junte dois carimbos por dia; é a Oficina do
    Peregrino que decide quem recebe a Compostela.
