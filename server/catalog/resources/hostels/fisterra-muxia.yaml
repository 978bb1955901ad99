defaults:
  category: public_hostel
  official: true
  opening_hours: 13:00-22:00
  facilities: [dormitory, toilets, kitchen, lounge, laundry]
  rules: [no_reservations, credential_required, one_night, arrival_priority]
  price_eur: 10
  price_date: 2026-04-01
resources:
  - id: albergue-de-negreira
    name: Albergue de peregrinos de Negreira
    town: Negreira
    lat: 42.90321
    lng: -8.74139
    address: O Patrocinio
    bed_count: 19
    source_ids: [reat, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-negreira-albergue-de-peregrinos-de-negreira']

  - id: albergue-de-olveiroa
    name: Albergue de peregrinos de Olveiroa
    town: Olveiroa
    lat: 42.96759
    lng: -9.03967
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-olveiroa
    bed_count: 38
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-dumbria-albergue-de-peregrinos-de-olveiroa']

  - id: albergue-de-fisterra
    name: Albergue de peregrinos de Fisterra
    town: Fisterra
    lat: 42.90772
    lng: -9.26315
    address: Rúa Real, 2
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-fisterra
    bed_count: 27
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-fisterra-albergue-de-peregrinos-de-fisterra']

  - id: albergue-do-conco
    name: Albergue de peregrinos do Conco
    town: Dumbría
    lat: 43.00496
    lng: -9.11214
    address: O Conco
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-do-conco
    bed_count: 25
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-dumbria-albergue-de-peregrinos-do-conco']

  - id: albergue-de-muxia
    name: Albergue de peregrinos de Muxía
    town: Muxía
    lat: 43.10147
    lng: -9.21551
    address: Enfesto, 22
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-muxia
    bed_count: 31
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-muxia-albergue-de-peregrinos-de-muxia']
