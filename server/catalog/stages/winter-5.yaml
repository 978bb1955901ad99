# Monforte de Lemos to Chantada
official: { km: 30.7, duration_min: 440, difficulty: high }
measured: { km: 30.9, ascent_m: 780, descent_m: 600, max_elevation_m: 617 }
track_slices:
  - { track_id: ES17a_05a, from_km: 0.0, to_km: 30.919 }
villages:
  - { name: Monforte de Lemos, km: 0, lat: 42.5226, lng: -7.51584, elevation_m: 290, municipality_id: '27031' }
  - { name: Teboredo, km: 2.3, lat: 42.52613, lng: -7.54255, elevation_m: 303, municipality_id: '27031' }
  - { name: O Outeiro, km: 3.8, lat: 42.52934, lng: -7.55828, elevation_m: 301, municipality_id: '27031' }
  - { name: A Lagoa, km: 5.5, lat: 42.53314, lng: -7.57678, elevation_m: 315, municipality_id: '27031' }
  - { name: A Broza, km: 7.8, lat: 42.53773, lng: -7.6004, elevation_m: 417, municipality_id: '27031' }
  - { name: Castrotañe, km: 10.2, lat: 42.54048, lng: -7.61786, elevation_m: 440, municipality_id: '27041' }
  - { name: O Camiño Grande, km: 13.5, lat: 42.55232, lng: -7.64751, elevation_m: 558, municipality_id: '27058' }
  - { name: O Romeo, km: 15.1, lat: 42.56153, lng: -7.66258, elevation_m: 608, municipality_id: '27058' }
  - { name: Vilaravides, km: 17.0, lat: 42.57508, lng: -7.67116, elevation_m: 617, municipality_id: '27058' }
  - { name: O Cerdeiro, km: 18.6, lat: 42.58255, lng: -7.68626, elevation_m: 615, municipality_id: '27058' }
  - { name: Diomondi, km: 21.7, lat: 42.59417, lng: -7.7119, elevation_m: 499, municipality_id: '27058' }
  - { name: Belesar, km: 23.5, lat: 42.59162, lng: -7.72395, elevation_m: 237, municipality_id: '27058' }
  - { name: A Ponte da Ermida, km: 25.6, lat: 42.59415, lng: -7.7335, elevation_m: 383, municipality_id: '27016' }
  - { name: Fondo de Vila, km: 27.3, lat: 42.59831, lng: -7.7351, elevation_m: 505, municipality_id: '27016' }
  - { name: O Padrairo, km: 29.0, lat: 42.60196, lng: -7.75306, elevation_m: 485, municipality_id: '27016' }
  - { name: Chantada, km: 30.9, lat: 42.6089, lng: -7.77107, elevation_m: 483, municipality_id: '27016' }
waypoints:
  - { km: 12.2, lat: 42.5465, lng: -7.6354, elevation_m: 570 }
  - { km: 20.5, lat: 42.5837, lng: -7.708, elevation_m: 551 }
  - { km: 23.8, lat: 42.591, lng: -7.7252, elevation_m: 209 }
  - { km: 24.4, lat: 42.5912, lng: -7.7289, elevation_m: 324 }
