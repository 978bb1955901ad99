defaults:
  category: public_hostel
  official: true
  opening_hours: 13:00-22:00
  facilities: [dormitory, toilets, kitchen, lounge, laundry]
  rules: [no_reservations, credential_required, one_night, arrival_priority]
  price_eur: 10
  price_date: 2026-04-01
resources:
  - id: albergue-casa-da-viuva
    name: Albergue de peregrinos Casa da Viúva
    town: A Gudiña
    lat: 42.06051
    lng: -7.14088
    address: Avenida Beato Sebastián de Aparicio, 40
    website: https://www.caminodesantiago.gal/es/planifica/albergues/casa-da-viuva
    bed_count: 43
    opening_hours: 08:00-22:00
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-a-gudina-casa-da-viuva']

  - id: albergue-de-laza
    name: Albergue de peregrinos de Laza
    town: Laza
    lat: 42.06356
    lng: -7.46206
    address: Do Toural
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-laza
    bed_count: 32
    opening_hours: 12:00-24:00
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-laza-albergue-de-peregrinos-de-laza']

  - id: albergue-de-vilar-de-barrio
    name: Albergue de peregrinos de Vilar de Barrio
    town: Vilar de Barrio
    lat: 42.16104
    lng: -7.60951
    address: Avenida de San Fiz
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-vilar-de-barrio
    bed_count: 20
    opening_hours: 12:00-22:00
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-vilar-de-barrio-albergue-de-peregrinos-de-vilar-de-barrio']

  - id: albergue-de-xunqueira-de-ambia
    name: Albergue de peregrinos de Xunqueira de Ambía
    town: Xunqueira de Ambía
    lat: 42.20176
    lng: -7.73051
    address: Asdrúbal Ferreiro
    phones: ['+34689866494']
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-xunqueira-de-ambia
    bed_count: 20
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-xunqueira-de-ambia-albergue-de-peregrinos-de-xunqueira-de-ambia']

  - id: albergue-de-ourense
    name: Albergue de peregrinos de Ourense
    town: Ourense
    lat: 42.33486
    lng: -7.86426
    address: Rúa Barreira, 12
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-ourense
    bed_count: 42
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-ourense-albergue-de-peregrinos-de-ourense']

  - id: albergue-casa-das-netas
    name: Albergue de peregrinos Casa das Netas
    town: Cea
    lat: 42.47342
    lng: -7.98645
    address: Santo Cristo, 5
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-casa-das-netas-
    bed_count: 41
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-san-cristovo-de-cea-albergue-de-peregrinos-casa-das-netas']

  - id: albergue-de-arenteiro-pinor
    name: Albergue de Arenteiro-Piñor
    town: Arenteiro
    lat: 42.51024
    lng: -8.00745
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-arenteiro-pinor
    bed_count: 39
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-pinor-albergue-de-arenteiro-pinor']

  - id: albergue-de-oseira
    name: Albergue de Oseira
    town: Oseira
    lat: 42.53875
    lng: -7.95228
    address: Oseira
    bed_count: 42
    source_ids: [reat, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-san-cristovo-de-cea-albergue-de-oseira']

  - id: albergue-de-bendoiro
    name: Albergue de peregrinos de Bendoiro
    town: Bendoiro
    lat: 42.67642
    lng: -8.16354
    address: A Laxe, 21
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-bendoiro
    bed_count: 24
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-lalin-albergue-de-peregrinos-de-bendoiro']

  - id: albergue-da-bandeira
    name: Albergue de peregrinos da Bandeira
    town: A Bandeira
    lat: 42.73154
    lng: -8.30322
    address: Lourás
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-da-bandeira
    bed_count: 30
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-silleda-albergue-de-peregrinos-da-bandeira']

  - id: albergue-san-pedro-de-vilanova
    name: Albergue de peregrinos San Pedro de Vilanova
    town: Outeiro
    lat: 42.7916
    lng: -8.43414
    address: O Outeiro
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-san-pedro-de-vilanova
    bed_count: 31
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-vedra-albergue-de-peregrinos-san-pedro-de-vilanova']

  - id: albergue-casa-do-asistente
    name: Albergue de peregrinos Casa do Asistente
    town: Verín
    lat: 41.94066
    lng: -7.443
    address: Casa do Escudo - Barrio de San Lázaro
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-casa-do-asistente-
    bed_count: 37
    opening_hours: 13:00-21:45
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-verin-albergue-de-peregrinos-casa-do-asistente']

  - id: albergue-de-viladerrei
    name: Albergue de peregrinos de Viladerrei
    town: Viladerrei
    lat: 42.01467
    lng: -7.59624
    address: Vicente Risco, 89
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-viladerrei
    bed_count: 29
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-trasmiras-albergue-de-peregrinos-de-viladerrei']

  - id: albergue-de-xinzo-de-limia
    name: Albergue de Xinzo de Limia
    town: Xinzo de Limia
    lat: 42.06382
    lng: -7.72891
    address: Rúa Serra de San Mamede, 6
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-xinzo-de-limia
    bed_count: 14
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-xinzo-de-limia-albergue-de-xinzo-de-limia']

  - id: albergue-de-sandias
    name: Albergue de peregrinos de Sandiás
    town: Sandiás
    lat: 42.10847
    lng: -7.75812
    address: Estrada de Couso
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-sandias
    bed_count: 20
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-sandias-albergue-de-peregrinos-de-sandias']
