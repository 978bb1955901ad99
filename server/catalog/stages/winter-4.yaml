# Quiroga to Monforte de Lemos
official: { km: 36.5, duration_min: 440, difficulty: medium_high }
measured: { km: 35.1, ascent_m: 720, descent_m: 700, max_elevation_m: 589 }
track_slices:
  - { track_id: ES17a_04a, from_km: 0.0, to_km: 35.11 }
villages:
  - { name: Quiroga, km: 0, lat: 42.47613, lng: -7.27219, elevation_m: 269, municipality_id: '27050' }
  - { name: A Barca de Mancebico, km: 2.2, lat: 42.46777, lng: -7.29523, elevation_m: 248, municipality_id: '27050' }
  - { name: Nocedo, km: 4.6, lat: 42.46903, lng: -7.30827, elevation_m: 302, municipality_id: '27050' }
  - { name: O Carballo de Lor, km: 13.2, lat: 42.50154, lng: -7.33547, elevation_m: 468, municipality_id: '27050' }
  - { name: A Lama, km: 15.5, lat: 42.51337, lng: -7.34433, elevation_m: 353, municipality_id: '27047' }
  - { name: Castroncelos, km: 20.5, lat: 42.54248, lng: -7.37964, elevation_m: 507, municipality_id: '27047' }
  - { name: A Pobra do Brollón, km: 22.4, lat: 42.5565, lng: -7.39217, elevation_m: 382, municipality_id: '27047', aliases: [Puebla del Brollón] }
  - { name: Alende, km: 24.8, lat: 42.55401, lng: -7.41636, elevation_m: 362, municipality_id: '27047' }
  - { name: O Cimo do Lugar, km: 30.3, lat: 42.54075, lng: -7.47336, elevation_m: 320, municipality_id: '27031' }
  - { name: Monforte de Lemos, km: 35.1, lat: 42.5226, lng: -7.51584, elevation_m: 290, municipality_id: '27031' }
waypoints:
  - { km: 3.2, lat: 42.475, lng: -7.3028, elevation_m: 245 }
  - { km: 6.0, lat: 42.4728, lng: -7.3233, elevation_m: 375 }
  - { km: 9.1, lat: 42.4872, lng: -7.3218, elevation_m: 589 }
  - { km: 10.6, lat: 42.4971, lng: -7.3181, elevation_m: 541 }
  - { km: 12.2, lat: 42.4943, lng: -7.3339, elevation_m: 529 }
  - { km: 15.0, lat: 42.5102, lng: -7.3421, elevation_m: 291 }
  - { km: 17.4, lat: 42.5223, lng: -7.3596, elevation_m: 490 }
  - { km: 26.4, lat: 42.5532, lng: -7.4322, elevation_m: 351 }
  - { km: 27.4, lat: 42.5525, lng: -7.4436, elevation_m: 443 }
