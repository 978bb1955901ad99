defaults:
  category: public_hostel
  official: true
  opening_hours: 13:00-22:00
  facilities: [dormitory, toilets, kitchen, lounge, laundry]
  rules: [no_reservations, credential_required, one_night, arrival_priority]
  price_eur: 10
  price_date: 2026-04-01
resources:
  - id: albergue-casa-de-pasarin
    name: Albergue Casa de Pasarín
    town: A Fonsagrada
    lat: 43.12551
    lng: -7.06783
    address: Rúa San Roque, 2
    phones: ['+34699776572']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-casa-de-pasarin
    bed_count: 42
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-a-fonsagrada-albergue-casa-de-pasarin', 'osm:node/5214950126']

  - id: albergue-do-cadavo
    name: Albergue de peregrinos do Cádavo
    town: O Cádavo
    lat: 43.01733
    lng: -7.24511
    address: Da Feira
    phones: ['+34636947117']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-do-cadavo
    bed_count: 21
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-baleira-albergue-de-peregrinos-do-cadavo', 'osm:way/310291643']

  - id: albergue-de-castroverde
    name: Albergue de peregrinos de Castroverde
    town: Castroverde
    lat: 43.02963
    lng: -7.32004
    address: Tarrío
    phones: ['+34699832747']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-castroverde
    bed_count: 33
    facilities: [dormitory, toilets, kitchen, lounge, laundry, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-castroverde-albergue-de-peregrinos-de-castroverde', 'osm:way/310291642']

  - id: albergue-de-lugo
    name: Albergue de peregrinos de Lugo
    town: Lugo
    lat: 43.01117
    lng: -7.55408
    address: Nóreas, 1
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-lugo
    bed_count: 41
    facilities: [dormitory, toilets, kitchen, lounge, laundry, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-lugo-albergue-de-peregrinos-de-lugo', 'osm:node/820616577']

  - id: albergue-san-romao-da-retorta
    name: Albergue de peregrinos San Romao da Retorta
    town: San Romao da Retorta
    lat: 42.95149
    lng: -7.74666
    address: O Xuriz
    phones: ['+34628173456']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-san-romao-da-retorta
    bed_count: 12
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-guntin-albergue-de-peregrinos-san-romao-da-retorta', 'osm:way/589592740']

  - id: albergue-de-as-seixas
    name: Albergue de peregrinos das Seixas
    town: As Seixas
    lat: 42.94365
    lng: -7.88138
    phones: ['+34609669057']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-as-seixas
    bed_count: 35
    facilities: [dormitory, toilets, kitchen, lounge, laundry, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-palas-de-rei-albergue-de-peregrinos-de-as-seixas', 'osm:node/2870961271']
