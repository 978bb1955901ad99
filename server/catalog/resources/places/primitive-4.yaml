resources:
  - id: hostel-porton-lugo
    category: private_hostel
    name: Hostel Portón
    town: Lugo
    lat: 43.00965
    lng: -7.55962
    phones: ['+34686319503']
    website: https://www.hostelporton.com
    bed_count: 26
    facilities: [wifi, kitchen]
    source_ids: [osm]
    external_ids: ['osm:node/12215023895']

  - id: taberna-pajon-lugo
    category: restaurant
    name: Taberna Pajón
    town: Lugo
    lat: 43.00952
    lng: -7.56199
    opening_hours: Mo-Sa 18:00-00:00
    source_ids: [osm]
    external_ids: ['osm:node/7566645585']

  - id: hotel-santiago-spa-lugo
    category: hotel
    name: Hotel Santiago Spa
    town: Lugo
    lat: 42.98588
    lng: -7.58918
    phones: ['+34982010101']
    website: http://www.hotelsantiago-sl.es/
    facilities: [wifi, step_free]
    source_ids: [osm]
    external_ids: ['osm:way/228530557']

  - id: taberna-rodrigo-san-romao-da-retorta
    category: restaurant
    name: Taberna Rodrigo
    town: San Romao da Retorta
    lat: 42.95988
    lng: -7.72836
    source_ids: [osm]
    external_ids: ['osm:node/2870961291']

  - id: taberna-san-roman-san-romao-da-retorta
    category: restaurant
    name: Taberna San Román
    town: San Romao da Retorta
    lat: 42.95526
    lng: -7.73932
    source_ids: [osm]
    external_ids: ['osm:node/11250649019']

  - id: albergue-o-candido-san-romao-da-retorta
    category: private_hostel
    name: Albergue O Cándido
    town: San Romao da Retorta
    lat: 42.95222
    lng: -7.74604
    phones: ['+34693063146']
    website: http://www.ocandido.com/
    bed_count: 32
    facilities: [step_free]
    source_ids: [osm]
    external_ids: ['osm:way/589592742']
