# Las Médulas to O Barco de Valdeorras
official: { km: 26.5, duration_min: 400, difficulty: medium }
measured: { km: 26.2, ascent_m: 450, descent_m: 860, max_elevation_m: 815 }
track_slices:
  - { track_id: ES17a_01a, from_km: 23.59, to_km: 31.762 }
  - { track_id: ES17a_02a, from_km: 0.0, to_km: 18.0 }
villages:
  - { name: Las Médulas, km: 0, lat: 42.45946, lng: -6.7682, elevation_m: 736 }
  - { name: Puente de Domingo Flórez, km: 8.2, lat: 42.41119, lng: -6.81996, elevation_m: 409 }
  - { name: Pumares, km: 13.2, lat: 42.40504, lng: -6.86027, elevation_m: 364, municipality_id: '32017' }
  - { name: As Nogueiras, km: 14.8, lat: 42.40628, lng: -6.87896, elevation_m: 363, municipality_id: '32017' }
  - { name: Sobradelo, km: 18.4, lat: 42.41572, lng: -6.91021, elevation_m: 358, municipality_id: '32017' }
  - { name: Éntoma, km: 20.8, lat: 42.42178, lng: -6.93618, elevation_m: 349, municipality_id: '32009' }
  - { name: O Barco de Valdeorras, km: 26.2, lat: 42.41628, lng: -6.98428, elevation_m: 322, municipality_id: '32009', aliases: [El Barco de Valdeorras] }
waypoints:
  - { km: 2.0, lat: 42.4472, lng: -6.7819, elevation_m: 813 }
  - { km: 4.7, lat: 42.4329, lng: -6.7993, elevation_m: 557 }
  - { km: 9.7, lat: 42.4187, lng: -6.8317, elevation_m: 369 }
  - { km: 10.4, lat: 42.4148, lng: -6.835, elevation_m: 431 }
  - { km: 11.0, lat: 42.4138, lng: -6.8382, elevation_m: 369 }
  - { km: 16.6, lat: 42.413, lng: -6.8965, elevation_m: 413 }
  - { km: 20.1, lat: 42.4213, lng: -6.9279, elevation_m: 404 }
  - { km: 22.4, lat: 42.4228, lng: -6.9491, elevation_m: 432 }
  - { km: 23.7, lat: 42.418, lng: -6.9619, elevation_m: 334 }
  - { km: 24.9, lat: 42.4118, lng: -6.9706, elevation_m: 335 }
