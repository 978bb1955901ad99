resources:
  - id: hosteria-de-gonzar
    category: restaurant
    name: Hostería de Gonzar
    town: Gonzar
    lat: 42.82529
    lng: -7.69326
    source_ids: [osm]
    external_ids: ['osm:node/11047812753']

  - id: albergue-bar-casa-molar-vendas-de-naron
    category: private_hostel
    name: Albergue-Bar Casa Molar
    town: Vendas de Narón
    lat: 42.84424
    lng: -7.74777
    phones: ['+34696794507']
    opening_hours: 11:00-23:00
    bed_count: 22
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/799260751']

  - id: casa-mariluz-a-eirexe-de-ligonde
    category: restaurant
    name: Casa Mariluz
    town: A Eirexe de Ligonde
    lat: 42.86295
    lng: -7.78467
    source_ids: [osm]
    external_ids: ['osm:way/85796658']

  - id: albergue-san-marcos-palas-de-rei
    category: private_hostel
    name: Albergue San Marcos
    town: Palas de Rei
    lat: 42.87274
    lng: -7.86792
    phones: ['+34982380711']
    website: https://alberguesanmarcos.es
    opening_hours: Mo-Su 13:15-20:00
    source_ids: [osm]
    external_ids: ['osm:node/12745179395']

  - id: eira-palas-de-rei
    category: restaurant
    name: Eira
    town: Palas de Rei
    lat: 42.87299
    lng: -7.86864
    source_ids: [osm]
    external_ids: ['osm:node/1437856424']

  - id: albergue-buen-camino-palas-de-rei
    category: private_hostel
    name: Albergue Buen Camino
    town: Palas de Rei
    lat: 42.87314
    lng: -7.86981
    phones: ['+34682634049']
    website: http://www.alberguebuencamino.com/
    opening_hours: 'Mar-Oct: 07:00-22:00'
    season: { start: 03-01, end: 10-31 }
    bed_count: 38
    facilities: [wifi, step_free]
    source_ids: [osm]
    external_ids: ['osm:node/1437856423']
