resources:
  - id: bar-cafe-en-el-camino-xunqueira-de-ambia
    category: cafe
    name: Bar Café En El Camino
    town: Xunqueira de Ambía
    lat: 42.2046
    lng: -7.73458
    source_ids: [osm]
    external_ids: ['osm:node/4702210247']

  - id: a-pousa-outorelo
    category: guesthouse
    name: A Pousa
    town: Outorelo
    lat: 42.22558
    lng: -7.74977
    bed_count: 7
    source_ids: [reat]
    external_ids: ['reat:H-OR-000858']

  - id: cafe-bar-ruta-da-prata-pereiras
    category: cafe
    name: Café-Bar Ruta da Prata
    town: Pereiras
    lat: 42.26497
    lng: -7.79841
    source_ids: [osm]
    external_ids: ['osm:node/12083323665']

  - id: zarampallo-ourense
    category: hotel
    name: Zarampallo
    town: Ourense
    lat: 42.3375
    lng: -7.86419
    bed_count: 29
    source_ids: [reat]
    external_ids: ['reat:H-OR-000531']

  - id: restaurante-monterrey-ourense
    category: restaurant
    name: Restaurante Monterrey
    town: Ourense
    lat: 42.33765
    lng: -7.86442
    opening_hours: Mo-Su 09:00-21:00
    source_ids: [osm]
    external_ids: ['osm:node/4955572815']

  - id: oca-imi-hotel-spa-ourense
    category: hotel
    name: Oca Imi Hotel & Spa
    town: Ourense
    lat: 42.33794
    lng: -7.86697
    bed_count: 42
    source_ids: [reat]
    external_ids: ['reat:H-OR-000887']
