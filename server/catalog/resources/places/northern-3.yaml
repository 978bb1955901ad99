resources:
  - id: albergue-o-xistral-as-paredes
    category: private_hostel
    name: Albergue O Xistral
    town: As Paredes
    lat: 43.34516
    lng: -7.53325
    address: Castromaior, As Paredes
    bed_count: 17
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-LU-001218']

  - id: parrillada-a-casilla-vilalba
    category: restaurant
    name: Parrillada A Casilla
    town: Vilalba
    lat: 43.32999
    lng: -7.57524
    source_ids: [osm]
    external_ids: ['osm:node/11579984861']

  - id: restaurante-montero-a-casilla
    category: restaurant
    name: Restaurante Montero
    town: A Casilla
    lat: 43.31097
    lng: -7.64884
    website: https://restaurantemontero.com/
    opening_hours: Mo-Su 08:00-23:55
    source_ids: [osm]
    external_ids: ['osm:node/1092440858']

  - id: ruada-vilalba
    category: cafe
    name: Ruada
    town: Vilalba
    lat: 43.30025
    lng: -7.67714
    opening_hours: Mo-Su 08:00-24:00
    source_ids: [osm]
    external_ids: ['osm:node/2722053691']

  - id: vila-do-alba-vilalba
    category: hotel
    name: Vila do Alba
    town: Vilalba
    lat: 43.30019
    lng: -7.67729
    phones: ['+34982510245']
    website: https://www.viladoalba.com/
    facilities: [step_free]
    source_ids: [osm]
    external_ids: ['osm:node/1414379959']

  - id: albergue-as-pedreiras-vilalba
    category: private_hostel
    name: Albergue As Pedreiras
    town: Vilalba
    lat: 43.29918
    lng: -7.68224
    phones: ['+34620137711']
    website: https://albergueaspedreiras.com
    bed_count: 27
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/12063396269']
