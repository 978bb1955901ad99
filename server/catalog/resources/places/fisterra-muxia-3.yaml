resources:
  - id: albergue-o-logoso
    category: private_hostel
    name: Albergue O’Logoso
    town: O Logoso
    lat: 42.97354
    lng: -9.06751
    bed_count: 44
    source_ids: [reat]
    external_ids: ['reat:H-CO-002280']

  - id: o-castelino-hospital
    category: cafe
    name: O Casteliño
    town: Hospital
    lat: 42.98315
    lng: -9.08203
    source_ids: [osm]
    external_ids: ['osm:node/2895077200']

  - id: gastro-corcubion
    category: restaurant
    name: Gastro
    town: Corcubión
    lat: 42.94969
    lng: -9.19178
    opening_hours: Tu-Su 10:00-22:00; Mo off
    source_ids: [osm]
    external_ids: ['osm:node/5980133777']

  - id: mar-viva-corcubion
    category: guesthouse
    name: Mar Viva
    town: Corcubión
    lat: 42.94462
    lng: -9.19388
    source_ids: [reat]
    external_ids: ['reat:H-CO-002588']

  - id: restaurante-san-martin-corcubion
    category: restaurant
    name: Restaurante San Martín
    town: Corcubión
    lat: 42.94469
    lng: -9.19152
    opening_hours: Mo, We-Fr 09:00-00:00; Tu off; Sa 10:00-00:00; Su 10:00-16:00
    source_ids: [osm]
    external_ids: ['osm:node/2895077188']

  - id: casa-de-bernarda-corcubion
    category: guesthouse
    name: Casa de Bernarda
    town: Corcubión
    lat: 42.94406
    lng: -9.19152
    bed_count: 4
    source_ids: [reat]
    external_ids: ['reat:H-CO-002353']
