resources:
  - id: o-abrigo-miraz
    category: restaurant
    name: O Abrigo
    town: Miraz
    lat: 43.11254
    lng: -7.84695
    source_ids: [osm]
    external_ids: ['osm:way/423226095']

  - id: o-abrigo-friol
    category: private_hostel
    name: O Abrigo
    town: Friol
    lat: 43.11271
    lng: -7.84731
    phones: ['+34659756791']
    source_ids: [osm]
    external_ids: ['osm:way/423226094']

  - id: meson-suso-o-meson
    category: restaurant
    name: Mesón Suso
    town: O Mesón
    lat: 43.03751
    lng: -7.96383
    source_ids: [osm]
    external_ids: ['osm:node/2978225235']

  - id: casa-cucina-sobrado-dos-monxes
    category: restaurant
    name: Casa Cucina
    town: Sobrado dos Monxes
    lat: 43.04184
    lng: -8.02211
    source_ids: [osm]
    external_ids: ['osm:node/3615085101']

  - id: albergue-lecer-sobrado-dos-monxes
    category: private_hostel
    name: Albergue Lecer
    town: Sobrado dos Monxes
    lat: 43.04182
    lng: -8.0219
    phones: ['+34627609911']
    source_ids: [osm]
    external_ids: ['osm:node/3024472778']

  - id: hotel-san-marcus-sobrado-dos-monxes
    category: hotel
    name: Hotel San Marcus
    town: Sobrado dos Monxes
    lat: 43.04077
    lng: -8.02256
    bed_count: 20
    source_ids: [reat]
    external_ids: ['reat:H-CO-001518']
