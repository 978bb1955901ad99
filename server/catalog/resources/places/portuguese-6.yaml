resources:
  - id: a-milagrosa-a-picarana
    category: restaurant
    name: A Milagrosa
    town: A Picaraña
    lat: 42.80184
    lng: -8.63801
    source_ids: [osm]
    external_ids: ['osm:node/8927603217']

  - id: casa-aldea-da-pedreira-a-casalonga
    category: private_hostel
    name: Casa Aldea da Pedreira
    town: A Casalonga
    lat: 42.82708
    lng: -8.61065
    phones: ['+34619544966']
    bed_count: 20
    facilities: [wifi, kitchen, laundry, meals]
    source_ids: [osm]
    external_ids: ['osm:node/10028829617']

  - id: o-camino-o-milladoiro
    category: restaurant
    name: O Camiño
    town: O Milladoiro
    lat: 42.84198
    lng: -8.58125
    opening_hours: Mo-Su 08:00-16:00, 19:30-23:00
    source_ids: [osm]
    external_ids: ['osm:node/9769101722']

  - id: fogar-de-galicia-fogar-do-santiso-santiago-de-compostela
    category: restaurant
    name: Fogar de Galicia, Fogar do Santiso
    town: Santiago de Compostela
    lat: 42.87803
    lng: -8.54545
    website: https://www.fogardosantiso.es/fogar-do-santiso-franco/
    opening_hours: Mo-Su 12:00-01:00
    source_ids: [osm]
    external_ids: ['osm:node/6657385219']

  - id: albergue-azabache-santiago-de-compostela
    category: private_hostel
    name: Albergue Azabache
    town: Santiago de Compostela
    lat: 42.88119
    lng: -8.5435
    phones: ['+34981071254']
    website: https://albergueazabache.com
    bed_count: 20
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/2598611555']

  - id: el-ultimo-sello-the-last-stamp-santiago-de-compostela
    category: private_hostel
    name: El Último Sello / The Last Stamp
    town: Santiago de Compostela
    lat: 42.88082
    lng: -8.54243
    address: Rúa Preguntoiro, 10
    phones: ['+34981563525']
    season: { start: 02-27, end: 12-14 }
    bed_count: 62
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002346']
