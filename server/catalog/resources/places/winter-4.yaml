resources:
  - id: pacita-a-lama
    category: guesthouse
    name: Pacita
    town: A Lama
    lat: 42.5095
    lng: -7.34492
    bed_count: 8
    source_ids: [reat]
    external_ids: ['reat:H-LU-000687']

  - id: o-pirata-a-pobra-do-brollon
    category: cafe
    name: O Pirata
    town: A Pobra do Brollón
    lat: 42.55613
    lng: -7.39335
    source_ids: [osm]
    external_ids: ['osm:node/3934492489']

  - id: avenida-a-pobra-do-brollon
    category: restaurant
    name: Avenida
    town: A Pobra do Brollón
    lat: 42.55696
    lng: -7.39325
    source_ids: [osm]
    external_ids: ['osm:node/3934492490']

  - id: hotel-santa-clara-monforte-de-lemos
    category: hotel
    name: Hotel Santa Clara
    town: Monforte de Lemos
    lat: 42.52314
    lng: -7.51422
    bed_count: 58
    source_ids: [reat]
    external_ids: ['reat:H-LU-000677']

  - id: garden-monforte-monforte-de-lemos
    category: restaurant
    name: Garden Monforte
    town: Monforte de Lemos
    lat: 42.52162
    lng: -7.51625
    website: https://gardenmonforte.com/
    opening_hours: Th-Su 19:30-05:30
    source_ids: [osm]
    external_ids: ['osm:node/12911385501']

  - id: hotel-cardenal-monforte-de-lemos
    category: hotel
    name: Hotel Cardenal
    town: Monforte de Lemos
    lat: 42.52153
    lng: -7.51503
    bed_count: 76
    source_ids: [reat]
    external_ids: ['reat:H-LU-000393']
