defaults:
  category: public_hostel
  official: true
  opening_hours: 13:00-22:00
  facilities: [dormitory, toilets, kitchen, lounge, laundry]
  rules: [no_reservations, credential_required, one_night, arrival_priority]
  price_eur: 10
  price_date: 2026-04-01
resources:
  - id: albergue-andres-fernandez-garcia
    name: Albergue de peregrinos Andrés Fernández García
    town: Vilagarcía de Arousa
    lat: 42.61562
    lng: -8.77462
    address: O Carril
    bed_count: 29
    source_ids: [reat, xunta-hostels, hostel-facilities]
    external_ids: ['reat:sen-signatura-vilagarcia-de-arousa-albergue-de-peregrinos-andres-fernandez-garcia']
