resources:
  - id: descanso-do-peregrino-laza
    category: bar
    name: Descanso do Peregrino
    town: Laza
    lat: 42.06042
    lng: -7.46504
    source_ids: [osm]
    external_ids: ['osm:node/4519577688']

  - id: el-rincon-del-peregrino-a-albergaria
    category: private_hostel
    name: El Rincón del Peregrino
    town: A Albergaría
    lat: 42.12195
    lng: -7.55159
    address: Lugar Alberguería, 85
    bed_count: 15
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-OR-000877']

  - id: meson-manuel-vilar-de-barrio
    category: restaurant
    name: Mesón Manuel
    town: Vilar de Barrio
    lat: 42.15986
    lng: -7.61069
    source_ids: [osm]
    external_ids: ['osm:node/4697373773']

  - id: casa-carmina-vilar-de-barrio
    category: restaurant
    name: Casa Carmiña
    town: Vilar de Barrio
    lat: 42.16063
    lng: -7.60961
    source_ids: [osm]
    external_ids: ['osm:node/8118690218']
