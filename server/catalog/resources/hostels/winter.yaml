defaults:
  category: public_hostel
  official: true
  opening_hours: 13:00-22:00
  facilities: [dormitory, toilets, kitchen, lounge, laundry]
  rules: [no_reservations, credential_required, one_night, arrival_priority]
  price_eur: 10
  price_date: 2026-04-01
resources:
  - id: albergue-de-diomondi
    name: Albergue de Diomondi
    town: Diomondi
    lat: 42.59451
    lng: -7.712
    website: https://www.caminodesantiago.gal/es/planifica/albergues/albergue-de-diomondi
    bed_count: 33
    source_ids: [reat, camino-ahora, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-o-savinao-albergue-de-diomondi']
