description:
  gl: >-
    Isto é a Terra Chá, e as pernas descansan. Pistas anchas van entre brañas, bidueiros e
    carballos, nunca moi lonxe da autovía, e nas partes baixas hai lama despois de chover. O
    primeiro bar está preto de Martiñán, onde unha ponte medieval de tres arcos cruza o río Batán.
    Repara nos cruceiros do camiño e nos pináculos do cemiterio neogótico de Goiriz, ao pé dunha
    estrada xeral que esixe coidado. En Vilalba, a torre octogonal dos Andrade sinala o centro, e
    hai que probar o queixo afumado de San Simón.
  es: >-
    Esto es A Terra Chá, la tierra llana, y las piernas descansan. Pistas anchas van entre prados
    húmedos, abedules y robles, nunca muy lejos de la autovía, y en las partes bajas hay barro tras
    la lluvia. El primer bar está cerca de Martiñán, donde un puente medieval de tres arcos cruza el
    río Batán. Fíjate en los cruceros del camino y en los pináculos del cementerio neogótico de
    Goiriz, junto a una nacional que exige cuidado. En Vilalba, la torre octogonal de los Andrade
    marca el centro, y hay que probar el queso ahumado de San Simón.
  en: >-
    This is A Terra Chá, the flat land, and your legs get a rest. Broad tracks run between wet
    meadows, birch and oak, never very far from the motorway, and the low parts hold mud after rain.
    The first café is near Martiñán, where a three-arched medieval bridge crosses the river Batán.
    Watch for stone crosses along the way and for the spiky neo-Gothic cemetery of Goiriz, beside a
    main road that needs care. In Vilalba, the octagonal Andrade tower marks the centre, and smoked
    San Simón cheese is the thing to try.
  de: >-
    Dies ist die Terra Chá, das flache Land, und deine Beine dürfen sich erholen. Breite Wege
    verlaufen zwischen Feuchtwiesen, Birken und Eichen, nie weit von der Autobahn, und in den Senken
    steht nach Regen der Schlamm. Die erste Bar liegt bei Martiñán, wo eine mittelalterliche Brücke
    mit drei Bögen den Batán überspannt. Achte auf die Steinkreuze und den neugotischen Friedhof von
    Goiriz, an dessen Hauptstraße Vorsicht geboten ist. In Vilalba markiert der achteckige
    Andrade-Turm das Zentrum; probier dort den geräucherten San-Simón-Käse.
  fr: >-
    Voici A Terra Chá, la terre plate, où les jambes se reposent. De larges pistes filent entre prés
    humides, bouleaux et chênes, jamais loin de l’autoroute, et les creux restent boueux après la
    pluie. Le premier café est près de Martiñán, où un pont médiéval à trois arches franchit le
    Batán. Remarquez les calvaires et les pinacles du cimetière néogothique de Goiriz, au bord d’une
    nationale qui demande de la prudence. À Vilalba, la tour octogonale des Andrade marque le
    centre ; goûtez-y le fromage fumé de San Simón.
  it: >-
    Questa è A Terra Chá, la terra piatta, e le gambe riposano. Larghe sterrate corrono tra prati
    umidi, betulle e querce, mai lontano dall’autostrada, e nei punti bassi resta il fango dopo la
    pioggia. Il primo bar è vicino a Martiñán, dove un ponte medievale a tre arcate supera il fiume
    Batán. Nota le croci di pietra e i pinnacoli del cimitero neogotico di Goiriz, accanto a una
    statale che richiede prudenza. A Vilalba la torre ottagonale degli Andrade segna il centro, e va
    assaggiato il formaggio affumicato San Simón.
  pt: >-
    Esta é A Terra Chá, a terra plana, e as pernas descansam. Caminhos largos seguem entre lameiros,
    bétulas e carvalhos, nunca longe da autoestrada, e nas partes baixas há lama depois da chuva. O
    primeiro café fica perto de Martiñán, onde uma ponte medieval de três arcos cruza o rio Batán.
    Repare nos cruzeiros e nos pináculos do cemitério neogótico de Goiriz, junto a uma estrada
    nacional que exige cuidado. Em Vilalba, a torre octogonal dos Andrade marca o centro, e vale a
    pena provar o queijo fumado de San Simón.
