resources:
  - id: suarez-dumbria
    category: bar
    name: Suárez
    town: Dumbría
    lat: 43.0128
    lng: -9.11844
    source_ids: [osm]
    external_ids: ['osm:node/5837763424']

  - id: o-cabanel-muxia
    category: private_hostel
    name: O Cabanel
    town: Muxía
    lat: 43.04922
    lng: -9.15325
    bed_count: 14
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002660']

  - id: cafe-bar-plaza-quintans
    category: restaurant
    name: Café Bar Plaza
    town: Quintáns
    lat: 43.08341
    lng: -9.15138
    source_ids: [osm]
    external_ids: ['osm:node/2895677015']

  - id: albergue-a-muxia
    category: private_hostel
    name: Albergue A Muxía
    town: Muxía
    lat: 43.10197
    lng: -9.2159
    address: Rúa Enfesto, 12, baixo
    bed_count: 41
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002339']

  - id: a-furna-muxia
    category: restaurant
    name: A Furna
    town: Muxía
    lat: 43.10548
    lng: -9.21719
    website: https://afurna.es/
    source_ids: [osm]
    external_ids: ['osm:node/2895477951']

  - id: a-de-lolo-muxia
    category: guesthouse
    name: A de Loló
    town: Muxía
    lat: 43.10745
    lng: -9.2174
    bed_count: 16
    source_ids: [reat]
    external_ids: ['reat:H-CO-002242']
