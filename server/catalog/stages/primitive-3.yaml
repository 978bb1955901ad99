# Castroverde to Lugo
official: { km: 22.1, duration_min: 265, difficulty: low }
measured: { km: 23.0, ascent_m: 360, descent_m: 480, max_elevation_m: 602 }
track_slices:
  - { track_id: ES05a_09a, from_km: 8.14, to_km: 31.175 }
villages:
  - { name: Castroverde, km: 0, lat: 43.02947, lng: -7.32112, elevation_m: 580, municipality_id: '27011' }
  - { name: San Miguel, km: 1.6, lat: 43.02661, lng: -7.33819, elevation_m: 536, municipality_id: '27011' }
  - { name: Souto de Torres, km: 4.1, lat: 43.01937, lng: -7.36498, elevation_m: 513, municipality_id: '27011' }
  - { name: Vilar de Cas, km: 6.6, lat: 43.01761, lng: -7.39195, elevation_m: 517, municipality_id: '27011' }
  - { name: Soutomerille, km: 7.9, lat: 43.02245, lng: -7.40025, elevation_m: 482, municipality_id: '27011' }
  - { name: Gondar, km: 10.1, lat: 43.02244, lng: -7.42117, elevation_m: 484, municipality_id: '27028' }
  - { name: A Estrada, km: 12.7, lat: 43.01624, lng: -7.45019, elevation_m: 492, municipality_id: '27028' }
  - { name: Carballido, km: 14.9, lat: 43.0144, lng: -7.47455, elevation_m: 489, municipality_id: '27028' }
  - { name: As Casas da Viña, km: 17.0, lat: 43.01943, lng: -7.49792, elevation_m: 501, municipality_id: '27028' }
  - { name: Castelo de Arriba, km: 21.0, lat: 43.01331, lng: -7.53508, elevation_m: 450, municipality_id: '27028' }
  - { name: Lugo, km: 23.0, lat: 43.01043, lng: -7.55369, elevation_m: 460, municipality_id: '27028' }
waypoints:
  - { km: 11.8, lat: 43.0174, lng: -7.439, elevation_m: 546 }
  - { km: 22.0, lat: 43.0137, lng: -7.5461, elevation_m: 395 }
