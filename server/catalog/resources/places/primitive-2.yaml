resources:
  - id: casa-bortelon-a-fontaneira
    category: restaurant
    name: Casa Bortelón
    town: A Fontaneira
    lat: 43.03445
    lng: -7.1996
    source_ids: [osm]
    external_ids: ['osm:node/2870961274']

  - id: eligio-o-cadavo
    category: restaurant
    name: Eligio
    town: O Cádavo
    lat: 43.01652
    lng: -7.24564
    source_ids: [osm]
    external_ids: ['osm:node/5305118321']

  - id: albergue-san-mateo-o-cadavo
    category: private_hostel
    name: Albergue San Mateo
    town: O Cádavo
    lat: 43.0167
    lng: -7.2457
    address: Rúa da Feira, 2
    season: { start: 04-01, end: 10-31 }
    bed_count: 40
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-LU-001199']

  - id: pereira-iii-castroverde
    category: restaurant
    name: Pereira III
    town: Castroverde
    lat: 43.02894
    lng: -7.3271
    source_ids: [osm]
    external_ids: ['osm:node/823631078']

  - id: pension-residencia-cortes-castroverde
    category: guesthouse
    name: Pensión Residencia Cortés
    town: Castroverde
    lat: 43.02836
    lng: -7.32707
    phones: ['+34982312166']
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/2870964603']

  - id: a-casa-do-queixeiro-castroverde
    category: guesthouse
    name: A Casa do Queixeiro
    town: Castroverde
    lat: 43.03142
    lng: -7.32651
    bed_count: 16
    source_ids: [reat]
    external_ids: ['reat:H-LU-001464']
