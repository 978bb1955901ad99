resources:
  - id: bar-as-eiras-lires
    category: restaurant
    name: Bar As Eiras
    town: Lires
    lat: 42.99822
    lng: -9.2432
    source_ids: [osm]
    external_ids: ['osm:node/612953593']

  - id: pension-liresca
    category: guesthouse
    name: Pensión Liresca
    town: Lires
    lat: 42.99774
    lng: -9.24452
    bed_count: 20
    source_ids: [reat]
    external_ids: ['reat:H-CO-002710']

  - id: chiringuito-bruma-du-rostro-castrexe
    category: cafe
    name: Chiringuito Bruma du Rostro
    town: Castrexe
    lat: 42.96643
    lng: -9.25521
    source_ids: [osm]
    external_ids: ['osm:node/13440758056']

  - id: real-fisterra
    category: restaurant
    name: Real
    town: Fisterra
    lat: 42.90668
    lng: -9.26301
    source_ids: [osm]
    external_ids: ['osm:node/14507023432']

  - id: la-espiral-fisterra
    category: private_hostel
    name: La Espiral
    town: Fisterra
    lat: 42.90586
    lng: -9.26406
    address: Rúa Fonte Vella, 19
    bed_count: 17
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002519']

  - id: albergue-arasolis-fisterra
    category: private_hostel
    name: Albergue Arasolis
    town: Fisterra
    lat: 42.90541
    lng: -9.26266
    address: Rúa Arasolis, 3
    bed_count: 16
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002301']
