resources:
  - id: a-pocina-de-muniz-vilar-de-cas
    category: cafe
    name: A Pociña de Muñiz
    town: Vilar de Cas
    lat: 43.01742
    lng: -7.39127
    website: https://apocinademuniz.es/
    source_ids: [osm]
    external_ids: ['osm:node/6524290686']

  - id: rectoral-de-romean-lugo
    category: private_hostel
    name: Rectoral de Romeán
    town: Lugo
    lat: 43.00759
    lng: -7.43148
    address: Lugar Saboleiro
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-LU-000947']

  - id: apeteceme-lugo
    category: restaurant
    name: APeTéCeMe
    town: Lugo
    lat: 43.01985
    lng: -7.53346
    website: https://apeteceme.com/
    opening_hours: Mo-Su 07:30-23:00
    source_ids: [osm]
    external_ids: ['osm:node/8327839086']

  - id: four-rooms-hostel-lugo
    category: private_hostel
    name: Four Rooms Hostel
    town: Lugo
    lat: 43.01273
    lng: -7.55028
    phones: ['+34640059338']
    website: https://fourroomshostel.es
    source_ids: [osm]
    external_ids: ['osm:node/14106031972']

  - id: pulperia-aurora-do-carballino-lugo
    category: restaurant
    name: Pulpería Aurora do Carballiño
    town: Lugo
    lat: 43.00875
    lng: -7.55397
    opening_hours: PH,Mo-Su 06:00-24:00
    source_ids: [osm]
    external_ids: ['osm:node/4894447080']

  - id: mint-hostel-cafe-lugo
    category: private_hostel
    name: Mint Hostel Cafe
    town: Lugo
    lat: 43.01046
    lng: -7.55367
    phones: ['+34982229935']
    source_ids: [osm]
    external_ids: ['osm:node/4494083603']
