resources:
  - id: parada-chantada
    category: restaurant
    name: Parada
    town: Chantada
    lat: 42.6099
    lng: -7.77171
    website: https://www.facebook.com/barparada1986
    source_ids: [osm]
    external_ids: ['osm:node/13082254517']

  - id: casa-do-neto-chantada
    category: rural_house
    name: Casa do Neto
    town: Chantada
    lat: 42.605
    lng: -7.82364
    bed_count: 10
    source_ids: [reat]
    external_ids: ['reat:TR-LU-000153']

  - id: hotel-vilaseco-chantada
    category: hotel
    name: Hotel Vilaseco
    town: Chantada
    lat: 42.6255
    lng: -7.82677
    bed_count: 15
    source_ids: [reat]
    external_ids: ['reat:H-LU-001304']

  - id: bar-o-recanto-a-feira
    category: cafe
    name: Bar O Recanto
    town: A Feira
    lat: 42.65897
    lng: -7.93156
    source_ids: [osm]
    external_ids: ['osm:node/13387816144']

  - id: carpinteiras-rodeiro
    category: guesthouse
    name: Carpinteiras
    town: Rodeiro
    lat: 42.647
    lng: -7.94272
    address: Estrada Xeral, 62
    phones: ['+34986790196']
    bed_count: 34
    source_ids: [reat]
    external_ids: ['reat:H-PO-001590']

  - id: cafe-bar-desito-rodeiro
    category: cafe
    name: Café Bar Desito
    town: Rodeiro
    lat: 42.64907
    lng: -7.94942
    source_ids: [osm]
    external_ids: ['osm:node/13387803222']
