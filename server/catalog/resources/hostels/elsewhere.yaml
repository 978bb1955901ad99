defaults:
  category: public_hostel
  official: true
  opening_hours: 13:00-22:00
  facilities: [dormitory, toilets, kitchen, lounge, laundry]
  rules: [no_reservations, credential_required, one_night, arrival_priority]
  price_eur: 10
  price_date: 2026-04-01
resources:
  - id: albergue-de-poulo
    name: Albergue de peregrinos de Poulo
    town: Ordes
    lat: 43.07762
    lng: -8.38071
    address: O Outeiro
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-poulo
    bed_count: 44
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-ordes-albergue-de-peregrinos-de-poulo']

  - id: albergue-de-vigo
    name: Albergue de Vigo
    town: Vigo
    lat: 42.2378
    lng: -8.72893
    address: Rúa Ribeira do Berbés, 5
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-vigo
    bed_count: 93
    opening_hours: 08:00-22:00
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-vigo-albergue-de-vigo']

  - id: albergue-de-ferrol
    name: Albergue de Ferrol
    town: Ferrol
    lat: 43.48335
    lng: -8.2477
    address: Estrada Alta do Porto. Casa do Mar de Ferrol
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-ferrol
    bed_count: 60
    # Closed since 19 October 2026.
    reported_closed: true
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-ferrol-albergue-de-ferrol']

  - id: albergue-de-neda
    name: Albergue de peregrinos de Neda
    town: Neda
    lat: 43.51349
    lng: -8.15217
    address: O Empedrón
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-neda
    bed_count: 26
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-neda-albergue-de-peregrinos-de-neda']

  - id: albergue-de-mino
    name: Albergue de peregrinos de Miño
    town: Miño
    lat: 43.35049
    lng: -8.20836
    address: As Marismas
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-mino
    bed_count: 21
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-mino-albergue-de-peregrinos-de-mino']

  - id: albergue-casa-da-pescaderia
    name: Albergue de peregrinos Casa da Pescadería
    town: Betanzos
    lat: 43.28144
    lng: -8.21171
    address: Rúa Pescadería, 4
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-casa-da-pescaderia-
    bed_count: 36
    reported_closed: true
    closed_until: 2027-02-05
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-betanzos-albergue-de-peregrinos-casa-da-pescaderia']

  - id: albergue-de-sergude
    name: Albergue de peregrinos de Sergude
    town: Carral
    lat: 43.24637
    lng: -8.3456
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-de-sergude
    bed_count: 29
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-carral-albergue-de-peregrinos-de-sergude']

  - id: albergue-hospital-de-bruma
    name: Albergue de peregrinos Hospital de Bruma
    town: Mesía
    lat: 43.15126
    lng: -8.36421
    address: Hospital
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-peregrinos-hospital-de-bruma
    bed_count: 19
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-mesia-albergue-de-peregrinos-hospital-de-bruma']
