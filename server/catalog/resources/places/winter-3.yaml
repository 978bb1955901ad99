resources:
  - id: a-lareira-a-rua
    category: restaurant
    name: A Lareira
    town: A Rúa
    lat: 42.39367
    lng: -7.1173
    source_ids: [osm]
    external_ids: ['osm:node/2840990281']

  - id: hotel-berna-a-rua
    category: hotel
    name: Hotel Berna
    town: A Rúa
    lat: 42.39366
    lng: -7.13061
    bed_count: 31
    source_ids: [reat]
    external_ids: ['reat:H-OR-000542']

  - id: meson-parrillada-o-ferreirino-pacio-vello
    category: restaurant
    name: Mesón Parrillada O Ferreiriño
    town: Pacio Vello
    lat: 42.47229
    lng: -7.25826
    source_ids: [osm]
    external_ids: ['osm:node/6482404285']

  - id: albergue-de-quiroga
    category: private_hostel
    name: Albergue de Quiroga
    town: Quiroga
    lat: 42.4739
    lng: -7.26544
    address: Rúa Real, 118
    bed_count: 150
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-LU-000993']

  - id: quiper-quiroga
    category: guesthouse
    name: Quiper
    town: Quiroga
    lat: 42.47586
    lng: -7.272
    bed_count: 16
    source_ids: [reat]
    external_ids: ['reat:H-LU-000651']

  - id: restaurante-casa-aroza-quiroga
    category: restaurant
    name: Restaurante Casa Aroza
    town: Quiroga
    lat: 42.47721
    lng: -7.27174
    source_ids: [osm]
    external_ids: ['osm:node/7092071192']
