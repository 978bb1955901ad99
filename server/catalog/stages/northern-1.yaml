# Ribadeo to Vilanova de Lourenzá
official: { km: 28.2, duration_min: 405, difficulty: high }
measured: { km: 27.3, ascent_m: 730, descent_m: 710, max_elevation_m: 361 }
track_slices:
  - { track_id: ES03a_26a, from_km: 0.0, to_km: 27.258, reversed: true }
villages:
  - { name: Ribadeo, km: 0, lat: 43.53718, lng: -7.04256, elevation_m: 40, municipality_id: '27051' }
  - { name: A Eirexa, km: 1.7, lat: 43.52945, lng: -7.05584, elevation_m: 56, municipality_id: '27051' }
  - { name: Pastoriza, km: 3.8, lat: 43.51585, lng: -7.0726, elevation_m: 150, municipality_id: '27051' }
  - { name: Vilela, km: 6.1, lat: 43.51069, lng: -7.09866, elevation_m: 104, municipality_id: '27051' }
  - { name: O Vilar, km: 8.1, lat: 43.50317, lng: -7.11476, elevation_m: 113, municipality_id: '27051' }
  - { name: O Esfolado, km: 10.5, lat: 43.49783, lng: -7.13906, elevation_m: 139, municipality_id: '27051' }
  - { name: Vilamariz, km: 12.1, lat: 43.49901, lng: -7.15377, elevation_m: 226, municipality_id: '27051' }
  - { name: A Aguá, km: 16.3, lat: 43.49241, lng: -7.19919, elevation_m: 316, municipality_id: '27005' }
  - { name: Vilamartín Grande, km: 18.2, lat: 43.49335, lng: -7.21525, elevation_m: 341, municipality_id: '27005' }
  - { name: Gondán, km: 20.7, lat: 43.48612, lng: -7.23821, elevation_m: 177, municipality_id: '27005' }
  - { name: O Seixo da Veiga, km: 22.4, lat: 43.48523, lng: -7.25526, elevation_m: 92, municipality_id: '27005' }
  - { name: Vilanova de Lourenzá, km: 27.3, lat: 43.47057, lng: -7.29957, elevation_m: 55, municipality_id: '27027', aliases: [Villanueva de Lorenzana] }
waypoints:
  - { km: 11.0, lat: 43.4969, lng: -7.1429, elevation_m: 94 }
  - { km: 15.2, lat: 43.496, lng: -7.1878, elevation_m: 361 }
  - { km: 17.5, lat: 43.4891, lng: -7.2095, elevation_m: 262 }
  - { km: 24.1, lat: 43.4852, lng: -7.2732, elevation_m: 228 }
