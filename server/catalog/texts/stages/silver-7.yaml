description:
  gl: >-
    O día comeza a carón da estrada xeral, polo alto de Santo Domingo, ata que as pistas se afastan
    entre toxos e pastos cara a Puxallos. Unha longa baixada cruza a autoestrada e chega ao río en
    Pontenoufe, e unha costa curta e dura recupera altura na Xesta. Pásase pola estación de Lalín,
    pero non pola vila, así que non contes coas súas tendas; leva algo de comer. Corredoiras con
    sombra seguen ata Donsión, cunha igrexa barroca que sorprende polo seu porte, e ata as casas
    espalladas de Bendoiro e A Laxe.
  es: >-
    El día empieza junto a la nacional, por el alto de Santo Domingo, hasta que las pistas se
    apartan entre tojos y pastos hacia Puxallos. Una larga bajada cruza la autopista y llega al río
    en Pontenoufe, y un repecho corto y duro recupera altura en A Xesta. Se pasa por la estación de
    Lalín, pero no por la villa, así que no cuentes con sus tiendas; lleva algo de comer. Caminos
    con sombra siguen hasta Donsión, cuya iglesia barroca sorprende por su porte, y hasta las casas
    dispersas de Bendoiro y A Laxe.
  en: >-
    The day starts along the main road, over the rise of Santo Domingo, before tracks turn away
    through gorse and pasture to Puxallos. A long descent crosses the motorway and reaches the river
    at Pontenoufe, and a short, sharp pull regains the height at A Xesta. You pass Lalín’s railway
    station but not the town itself, so do not rely on its shops; carry something to eat. Shaded
    lanes continue to Donsión, whose Baroque church is surprisingly grand, and on to the scattered
    houses of Bendoiro and A Laxe.
  de: >-
    Der Tag beginnt an der Hauptstraße, über die Höhe von Santo Domingo, bevor Feldwege durch
    Stechginster und Weiden nach Puxallos abbiegen. Ein langer Abstieg kreuzt die Autobahn und
    erreicht bei Pontenoufe den Fluss, dann geht es kurz und steil hinauf nach A Xesta. Du kommst am
    Bahnhof von Lalín vorbei, aber nicht durch die Stadt, rechne also nicht mit ihren Läden und nimm
    Essen mit. Schattige Wege führen nach Donsión mit seiner überraschend stattlichen Barockkirche
    und zu den verstreuten Häusern von Bendoiro und A Laxe.
  fr: >-
    La journée commence le long de la nationale, par la hauteur de Santo Domingo, avant que des
    pistes ne s’écartent vers Puxallos entre ajoncs et pâtures. Une longue descente croise
    l’autoroute et atteint la rivière à Pontenoufe, puis un raidillon remonte à A Xesta. On passe
    par la gare de Lalín, mais pas par la ville : ne comptez pas sur ses commerces et emportez de
    quoi manger. Des chemins ombragés gagnent Donsión, à l’église baroque d’une ampleur inattendue,
    puis les maisons éparses de Bendoiro et d’A Laxe.
  it: >-
    La giornata inizia lungo la statale, per l’altura di Santo Domingo, finché le sterrate si
    allontanano tra ginestroni e pascoli verso Puxallos. Una lunga discesa incrocia l’autostrada e
    tocca il fiume a Pontenoufe, poi uno strappo breve e duro risale ad A Xesta. Si passa dalla
    stazione di Lalín ma non dal centro, quindi non contare sui suoi negozi e porta qualcosa da
    mangiare. Sentieri ombrosi proseguono per Donsión, dalla chiesa barocca di inattesa imponenza,
    fino alle case sparse di Bendoiro e A Laxe.
  pt: >-
    O dia começa junto à estrada nacional, pelo alto de Santo Domingo, até os caminhos se afastarem
    entre tojo e pastos para Puxallos. Uma longa descida cruza a autoestrada e chega ao rio em
    Pontenoufe, e uma rampa curta e dura recupera altura em A Xesta. Passa-se pela estação de Lalín,
    mas não pela vila, por isso não conte com as suas lojas; leve algo para comer. Caminhos à sombra
    seguem até Donsión, cuja igreja barroca surpreende pelo porte, e até às casas dispersas de
    Bendoiro e A Laxe.
