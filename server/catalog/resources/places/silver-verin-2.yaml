resources:
  - id: paella-cualedro
    category: restaurant
    name: Paella
    town: Cualedro
    lat: 41.98291
    lng: -7.54113
    source_ids: [osm]
    external_ids: ['osm:node/474376185']

  - id: cafe-dados-bar-trasmiras
    category: bar
    name: Café Dados Bar
    town: Trasmiras
    lat: 42.02217
    lng: -7.61221
    source_ids: [osm]
    external_ids: ['osm:node/12070013881']

  - id: o-campino-trasmiras
    category: guesthouse
    name: O Campiño
    town: Trasmiras
    lat: 42.02311
    lng: -7.61681
    bed_count: 8
    source_ids: [reat]
    external_ids: ['reat:H-OR-000934']

  - id: a-de-torino-xinzo-de-limia
    category: restaurant
    name: A de Torino
    town: Xinzo de Limia
    lat: 42.06333
    lng: -7.727
    source_ids: [osm]
    external_ids: ['osm:node/10681637436']

  - id: hotel-orly-xinzo-de-limia
    category: hotel
    name: Hotel Orly
    town: Xinzo de Limia
    lat: 42.06133
    lng: -7.72581
    bed_count: 35
    source_ids: [reat]
    external_ids: ['reat:H-OR-000489']

  - id: hotel-alda-xinzo-xinzo-de-limia
    category: hotel
    name: Hotel Alda Xinzo
    town: Xinzo de Limia
    lat: 42.06061
    lng: -7.72625
    bed_count: 76
    source_ids: [reat]
    external_ids: ['reat:H-OR-000530']
