resources:
  - id: a-morada-do-cigarron-verin
    category: guesthouse
    name: A Morada do Cigarrón
    town: Verín
    lat: 41.94264
    lng: -7.43833
    bed_count: 42
    source_ids: [reat]
    external_ids: ['reat:H-OR-000504']

  - id: parador-de-verin
    category: hotel
    name: Parador de Verín
    town: Verín
    lat: 41.94381
    lng: -7.44686
    bed_count: 45
    source_ids: [reat]
    external_ids: ['reat:H-OR-009901']

  - id: souson-monterrei
    category: restaurant
    name: Sousón
    town: Monterrei
    lat: 41.94643
    lng: -7.44861
    source_ids: [osm]
    external_ids: ['osm:way/1028359050']

  - id: casas-turismo-rural-monterrei
    category: rural_house
    name: Casas Turismo Rural Monterrei
    town: Monterrei
    lat: 41.94664
    lng: -7.44868
    source_ids: [reat]
    external_ids: ['reat:TR-OR-000244']

  - id: bar-blanco-matama
    category: bar
    name: Bar Blanco
    town: Matamá
    lat: 42.03563
    lng: -7.43361
    source_ids: [osm]
    external_ids: ['osm:node/1722712151']

  - id: taberna-do-ardillas-laza
    category: bar
    name: Taberna do Ardillas
    town: Laza
    lat: 42.06066
    lng: -7.46172
    source_ids: [osm]
    external_ids: ['osm:node/4519590507']
