defaults:
  category: public_hostel
  official: true
  opening_hours: 13:00-22:00
  facilities: [dormitory, toilets, kitchen, lounge, laundry]
  rules: [no_reservations, credential_required, one_night, arrival_priority]
  price_eur: 10
  price_date: 2026-04-01
resources:
  - id: albergue-de-ribadeo
    name: Albergue de peregrinos de Ribadeo
    town: Ribadeo
    lat: 43.54394
    lng: -7.03732
    address: O Cargadoiro
    phones: ['+34648931930']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-ribadeo
    bed_count: 11
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-ribadeo-albergue-de-peregrinos-de-ribadeo', 'osm:way/173075395']

  - id: albergue-de-lourenza
    name: Albergue de peregrinos de Lourenzá
    town: Vilanova de Lourenzá
    lat: 43.46981
    lng: -7.30113
    address: Campo da Feira, 15
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-lourenza
    bed_count: 16
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-lourenza-albergue-de-peregrinos-de-lourenza', 'osm:way/1185485190']

  - id: albergue-de-mondonedo
    name: Albergue de peregrinos de Mondoñedo
    town: Mondoñedo
    lat: 43.42769
    lng: -7.36619
    address: Alcántara
    phones: ['+34658652403']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-mondonedo
    bed_count: 23
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-mondonedo-albergue-de-peregrinos-de-mondonedo', 'osm:node/6194827387']

  - id: albergue-de-gontan
    name: Albergue de peregrinos de Gontán
    town: Gontán
    lat: 43.36778
    lng: -7.46846
    phones: ['+34649446757']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-gontan
    bed_count: 25
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-abadin-albergue-de-peregrinos-de-gontan', 'osm:way/377824182']

  - id: albergue-de-vilalba
    name: Albergue de peregrinos de Vilalba
    town: Vilalba
    lat: 43.30816
    lng: -7.66091
    address: Polígono Industrial de Vilalba (zona da Cruz Vermella)
    phones: ['+34649900391']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-vilalba
    bed_count: 40
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-vilalba-albergue-de-peregrinos-de-vilalba', 'osm:node/1414379561']

  - id: albergue-de-baamonde
    name: Albergue de peregrinos de Baamonde
    town: Baamonde
    lat: 43.1749
    lng: -7.75718
    address: Estrada Vilalba, 9
    phones: ['+34628250323']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-baamonde
    bed_count: 70
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-begonte-albergue-de-peregrinos-de-baamonde', 'osm:way/378056952']

  - id: albergue-da-cabana
    name: Albergue de peregrinos da Cabana
    town: Friol
    lat: 43.06659
    lng: -7.92074
    address: A Cabana
    website: https://www.caminodesantiago.gal/es/planifica/albergues/a-cabana
    bed_count: 29
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-friol-a-cabana', 'osm:node/6201643685']

  - id: albergue-de-sobrado
    name: Albergue de peregrinos de Sobrado
    town: Sobrado dos Monxes
    lat: 43.03851
    lng: -8.02303
    address: Rúa do Convento
    phones: ['+34620710895']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-sobrado
    bed_count: 66
    opening_hours: 10:00-22:00
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-sobrado-albergue-de-peregrinos-de-sobrado', 'osm:node/3158593831']

  - id: albergue-de-a-laxe
    name: Albergue de peregrinos da Laxe
    town: Vilasantar
    lat: 43.06014
    lng: -8.07792
    address: A Laxe
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-a-laxe
    bed_count: 30
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-vilasantar-albergue-de-peregrinos-de-a-laxe']

  - id: albergue-telleira-de-baiuca
    name: Albergue de peregrinos Telleira de Baiuca
    town: Boimorto
    lat: 43.01232
    lng: -8.12645
    address: Boimil
    phones: ['+34690049799']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-telleira-de-baiuca
    bed_count: 34
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-boimorto-albergue-de-peregrinos-telleira-de-baiuca', 'osm:node/3782603309']
