resources:
  - id: o-carreiro-o-pino
    category: restaurant
    name: O Carreiro
    town: O Pino
    lat: 42.92235
    lng: -8.25892
    opening_hours: Tu-Su 08:30-15:00
    source_ids: [osm]
    external_ids: ['osm:node/11129235067']

  - id: albergue-alborada-a-salceda
    category: private_hostel
    name: Albergue Alborada
    town: A Salceda
    lat: 42.92624
    lng: -8.28053
    phones: ['+34620151209']
    website: http://pensionalberguealborada.com
    bed_count: 10
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/4773441757']

  - id: cantina-marela-a-brea
    category: restaurant
    name: Cantina Marela
    town: A Brea
    lat: 42.91909
    lng: -8.30396
    opening_hours: Mo-Sa 08:30-16:00
    source_ids: [osm]
    external_ids: ['osm:way/1290622357']

  - id: restaurante-o-acivro-arca
    category: restaurant
    name: Restaurante O Acivro
    town: Arca (O Pino)
    lat: 42.91415
    lng: -8.35223
    source_ids: [osm]
    external_ids: ['osm:node/6492983336']

  - id: albergue-o-burgo-arca
    category: private_hostel
    name: Albergue O Burgo
    town: Arca (O Pino)
    lat: 42.90917
    lng: -8.3589
    phones: ['+34630404138']
    opening_hours: 'Mar-Oct: 12:00-23:00'
    season: { start: 03-01, end: 10-31 }
    bed_count: 24
    facilities: [wifi, laundry, step_free]
    source_ids: [osm]
    external_ids: ['osm:node/2465334087']

  - id: albergue-porta-de-santiago-arca
    category: private_hostel
    name: Albergue Porta de Santiago
    town: Arca (O Pino)
    lat: 42.90523
    lng: -8.3616
    phones: ['+34607835354']
    website: https://www.portadesantiago.com
    opening_hours: 'Mar-Nov: 12:00-23:00'
    season: { start: 03-01, end: 11-30 }
    bed_count: 54
    facilities: [wifi, kitchen, laundry, step_free]
    source_ids: [osm]
    external_ids: ['osm:node/2465278145']
