resources:
  - id: restaurante-liresca
    category: restaurant
    name: Restaurante Liresca
    town: Lires
    lat: 42.9978
    lng: -9.24456
    website: https://www.liresca.com
    opening_hours: Mo-Su 08:00-23:00
    source_ids: [osm]
    external_ids: ['osm:node/8349606139']

  - id: as-eiras-lires
    category: private_hostel
    name: As Eiras
    town: Lires
    lat: 42.99801
    lng: -9.24301
    bed_count: 18
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002496']

  - id: restaurante-bar-a-brana-lires
    category: restaurant
    name: Restaurante & Bar A Braña
    town: Lires
    lat: 42.99893
    lng: -9.24482
    source_ids: [osm]
    external_ids: ['osm:node/6639533356']

  - id: a-casa-do-peixe-muxia
    category: restaurant
    name: A Casa do Peixe
    town: Muxía
    lat: 43.10216
    lng: -9.21398
    opening_hours: Tu-Su 13:30-16:00,20:00-23:30; Mo off
    source_ids: [osm]
    external_ids: ['osm:node/7780900210']

  - id: arribada-muxia
    category: private_hostel
    name: Arribada
    town: Muxía
    lat: 43.10486
    lng: -9.2178
    address: José María del Río, 30
    bed_count: 42
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002487']

  - id: bela-muxia
    category: private_hostel
    name: Bela Muxía
    town: Muxía
    lat: 43.10714
    lng: -9.21768
    address: Rúa Encarnación, 30
    bed_count: 64
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002274']
