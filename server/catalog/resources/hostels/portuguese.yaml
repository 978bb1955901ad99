defaults:
  category: public_hostel
  official: true
  opening_hours: 13:00-22:00
  facilities: [dormitory, toilets, kitchen, lounge, laundry]
  rules: [no_reservations, credential_required, one_night, arrival_priority]
  price_eur: 10
  price_date: 2026-04-01
resources:
  - id: albergue-de-tui
    name: Albergue de peregrinos de Tui
    town: Tui
    lat: 42.04596
    lng: -8.64383
    address: Párroco Rodríguez Vázquez
    phones: ['+34649502704']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-tui
    bed_count: 47
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-tui-albergue-de-peregrinos-de-tui', 'osm:way/335612865']

  - id: albergue-do-porrino
    name: Albergue de peregrinos do Porriño
    town: O Porriño
    lat: 42.16229
    lng: -8.62475
    address: Finca Isla
    phones: ['+34986335428']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-do-porrino
    bed_count: 48
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-o-porrino-albergue-de-peregrinos-do-porrino', 'osm:way/92937553']

  - id: albergue-de-mos
    name: Albergue de peregrinos de Mos
    town: Mos
    lat: 42.20461
    lng: -8.60634
    address: A Rúa
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-mos
    bed_count: 33
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-mos-albergue-de-peregrinos-de-mos', 'osm:way/170361997']

  - id: albergue-casa-da-torre
    name: Albergue de peregrinos Casa da Torre
    town: Redondela
    lat: 42.2822
    lng: -8.60858
    address: Praza Ribadavia
    phones: ['+34986404196']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-casa-da-torre
    bed_count: 35
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-redondela-albergue-de-peregrinos-casa-da-torre', 'osm:node/12969150446']

  - id: albergue-de-pontevedra
    name: Albergue de peregrinos de Pontevedra
    town: Pontevedra
    lat: 42.41954
    lng: -8.63617
    address: Rúa Otero Pedrayo
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-pontevedra
    bed_count: 86
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-pontevedra-albergue-de-peregrinos-de-pontevedra', 'osm:way/170363322']

  - id: albergue-de-briallos
    name: Albergue de peregrinos de Briallos
    town: Briallos
    lat: 42.56268
    lng: -8.64511
    address: O Castro e San Roque
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-briallos
    bed_count: 26
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-portas-albergue-de-peregrinos-de-briallos', 'osm:way/1496235218']

  - id: albergue-de-valga
    name: Albergue de peregrinos de Valga
    town: Valga
    lat: 42.67763
    lng: -8.64105
    phones: ['+34699831738']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-valga
    bed_count: 76
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-valga-albergue-de-peregrinos-de-valga', 'osm:way/405779890']

  - id: albergue-de-pontecesures
    name: Albergue de peregrinos de Pontecesures
    town: Pontecesures
    lat: 42.72173
    lng: -8.64896
    address: Pousa Antelo
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-pontecesures
    bed_count: 53
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-pontecesures-albergue-de-peregrinos-de-pontecesures', 'osm:way/589942518']

  - id: albergue-de-padron
    name: Albergue de peregrinos de Padrón
    town: Padrón
    lat: 42.73853
    lng: -8.66336
    address: Costiña do Carme
    phones: ['+34673656173']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-padron
    bed_count: 44
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-padron-albergue-de-peregrinos-de-padron', 'osm:way/172974030']

  - id: albergue-de-faramello
    name: Albergue de peregrinos de Faramello
    town: O Faramello
    lat: 42.81073
    lng: -8.62259
    address: Vilares
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-faramello
    bed_count: 21
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-teo-albergue-de-peregrinos-de-faramello', 'osm:way/172975595']
