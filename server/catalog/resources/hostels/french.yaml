defaults:
  category: public_hostel
  official: true
  opening_hours: 13:00-22:00
  facilities: [dormitory, toilets, kitchen, lounge, laundry]
  rules: [no_reservations, credential_required, one_night, arrival_priority]
  price_eur: 10
  price_date: 2026-04-01
resources:
  - id: albergue-do-cebreiro
    name: Albergue de peregrinos do Cebreiro
    town: O Cebreiro
    lat: 42.70777
    lng: -7.04625
    phones: ['+34660396809']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-do-cebreiro
    bed_count: 100
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-pedrafita-do-cebreiro-albergue-de-peregrinos-do-cebreiro', 'osm:node/766650350']

  - id: albergue-de-hospital-da-condesa
    name: Albergue de peregrinos de Hospital da Condesa
    town: Hospital da Condesa
    lat: 42.70484
    lng: -7.10007
    phones: ['+34660396810']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-hospital-da-condesa
    bed_count: 20
    opening_hours: 13:00-23:00
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-pedrafita-do-cebreiro-albergue-de-peregrinos-de-hospital-da-condesa', 'osm:node/2461744193']

  - id: albergue-de-triacastela
    name: Albergue de peregrinos de Triacastela
    town: Triacastela
    lat: 42.75544
    lng: -7.23542
    address: Do Peregrino
    phones: ['+34982548087']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-triacastela
    bed_count: 54
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-triacastela-albergue-de-peregrinos-de-triacastela', 'osm:relation/17777491']

  - id: albergue-de-calvor
    name: Albergue de peregrinos de Calvor
    town: Calvor
    lat: 42.77365
    lng: -7.35549
    phones: ['+34982531266']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-calvor
    bed_count: 22
    # OpenStreetMap reports it closed since spring 2024; REAT still lists it.
    reported_closed: true
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-sarria-albergue-de-peregrinos-de-calvor', 'osm:node/766652489']

  - id: albergue-de-sarria
    name: Albergue de peregrinos de Sarria
    town: Sarria
    lat: 42.77748
    lng: -7.41488
    address: Rúa Maior, 57
    phones: ['+34660396813']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-sarria
    bed_count: 33
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-sarria-albergue-de-peregrinos-de-sarria', 'osm:node/5041011697']

  - id: albergue-casa-forte-de-lusio
    name: Albergue de peregrinos Casa Forte de Lusío
    town: Lusío
    lat: 42.73909
    lng: -7.28034
    bed_count: 60
    source_ids: [reat, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-samos-albergue-de-peregrinos-casa-forte']

  - id: albergue-de-barbadelo
    name: Albergue de peregrinos de Barbadelo
    town: Barbadelo
    lat: 42.76628
    lng: -7.4508
    phones: ['+34982530412']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-barbadelo
    bed_count: 17
    # OpenStreetMap reports it closed since spring 2024; REAT still lists it.
    reported_closed: true
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-sarria-albergue-de-peregrinos-de-barbadelo', 'osm:node/470350604']

  - id: albergue-de-ferreiros
    name: Albergue de peregrinos de Ferreiros
    town: Ferreiros
    lat: 42.78318
    lng: -7.53284
    phones: ['+34660396815']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-ferreiros
    bed_count: 19
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-paradela-albergue-de-peregrinos-de-ferreiros', 'osm:way/1202704639']

  - id: albergue-de-portomarin
    name: Albergue de peregrinos de Portomarín
    town: Portomarín
    lat: 42.81
    lng: -7.61496
    address: Condes de Fenosa
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-portomarin
    bed_count: 88
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-portomarin-albergue-de-peregrinos-de-portomarin', 'osm:way/503862696']

  - id: albergue-de-gonzar
    name: Albergue de peregrinos de Gonzar
    town: Gonzar
    lat: 42.82626
    lng: -7.69614
    phones: ['+34660396817']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-gonzar
    bed_count: 28
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-portomarin-albergue-de-peregrinos-de-gonzar', 'osm:way/1574747149']

  - id: albergue-de-hospital-da-cruz
    name: Albergue de peregrinos de Hospital da Cruz
    town: O Hospital da Cruz
    lat: 42.8413
    lng: -7.73595
    address: O Hospital
    phones: ['+34982545232']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-hospital-da-cruz
    bed_count: 32
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-portomarin-albergue-de-peregrinos-de-hospital-da-cruz', 'osm:way/1221411818']

  - id: albergue-de-airexe
    name: Albergue de peregrinos de Airexe
    town: A Eirexe de Ligonde
    lat: 42.86542
    lng: -7.78708
    address: Airexe
    phones: ['+34660396819']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-airexe
    bed_count: 18
    facilities: [dormitory, toilets, kitchen, lounge, laundry, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-monterroso-albergue-de-peregrinos-de-airexe', 'osm:node/802218134']

  - id: albergue-dos-chacotes
    name: Albergue de peregrinos dos Chacotes
    town: Palas de Rei
    lat: 42.87408
    lng: -7.85718
    address: As Lagartas - Os Chacotes
    phones: ['+34607481536']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-dos-chacotes
    bed_count: 100
    facilities: [dormitory, toilets, kitchen, lounge, laundry, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-palas-de-rei-albergue-de-peregrinos-dos-chacotes', 'osm:way/144612246']

  - id: albergue-de-palas-de-rei
    name: Albergue de peregrinos de Palas de Rei
    town: Palas de Rei
    lat: 42.87316
    lng: -7.86902
    address: Avenida Compostela, 19
    phones: ['+34660396820']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-palas-de-rei
    bed_count: 66
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-palas-de-rei-albergue-de-peregrinos-de-palas-de-rei', 'osm:way/1571995689']

  - id: albergue-de-mato-casanova
    name: Albergue de peregrinos de Mato Casanova
    town: Casanova
    lat: 42.87883
    lng: -7.92894
    phones: ['+34982173483']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-mato-casanova
    bed_count: 15
    facilities: [dormitory, toilets, kitchen, lounge, laundry, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-palas-de-rei-albergue-de-peregrinos-de-mato-casanova', 'osm:node/810070755']

  - id: albergue-de-melide
    name: Albergue de peregrinos de Melide
    town: Melide
    lat: 42.91447
    lng: -8.01819
    address: San Antonio
    phones: ['+34660396822']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-melide
    bed_count: 138
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-melide-albergue-de-peregrinos-de-melide', 'osm:node/476505169']

  - id: albergue-de-ribadiso
    name: Albergue de peregrinos de Ribadiso
    town: Ribadiso de Abaixo
    lat: 42.93087
    lng: -8.13052
    address: Ribadiso
    phones: ['+34981501185']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-ribadiso
    bed_count: 62
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-arzua-albergue-de-peregrinos-de-ribadiso', 'osm:node/764266288']

  - id: albergue-de-arzua
    name: Albergue de peregrinos de Arzúa
    town: Arzúa
    lat: 42.92622
    lng: -8.16273
    address: Cima do Lugar, 6
    phones: ['+34660396824']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-arzua
    bed_count: 54
    facilities: [dormitory, toilets, kitchen, lounge, laundry, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-arzua-albergue-de-peregrinos-de-arzua', 'osm:node/817796887']

  - id: albergue-de-santa-irene
    name: Albergue de peregrinos de Santa Irene
    town: Santa Irene
    lat: 42.91828
    lng: -8.33581
    phones: ['+34660396825']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-santa-irene
    bed_count: 32
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-o-pino-albergue-de-peregrinos-de-santa-irene', 'osm:node/764915710']

  - id: albergue-de-arca
    name: Albergue de peregrinos de Arca
    town: Arca (O Pino)
    lat: 42.90704
    lng: -8.35883
    address: Avenida de Compostela
    phones: ['+34660396826']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-arca
    bed_count: 124
    facilities: [dormitory, toilets, kitchen, lounge, laundry, wifi, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-o-pino-albergue-de-peregrinos-de-arca', 'osm:way/506789097']

  - id: albergue-de-monte-do-gozo
    name: Albergue de peregrinos de Monte do Gozo
    town: San Marcos
    lat: 42.88723
    lng: -8.49988
    address: Monte do Gozo
    phones: ['+34660396827']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-monte-do-gozo
    bed_count: 364
    facilities: [dormitory, toilets, kitchen, lounge, laundry, step_free]
    source_ids: [reat, camino-ahora, osm, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-santiago-de-compostela-albergue-de-peregrinos-de-monte-do-gozo', 'osm:way/360211349']

  - id: albergue-de-san-lazaro
    name: Albergue de peregrinos de San Lázaro
    town: Santiago de Compostela
    lat: 42.88739
    lng: -8.51322
    address: San Lázaro
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-san-lazaro
    bed_count: 66
    opening_hours: 09:00-22:00
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-santiago-de-compostela-albergue-de-peregrinos-de-san-lazaro', 'osm:way/555716041']
