# Caldas de Reis to Padrón
official: { km: 18.8, duration_min: 285, difficulty: medium }
measured: { km: 18.9, ascent_m: 280, descent_m: 300, max_elevation_m: 164 }
track_slices:
  - { track_id: ES02a_05a, from_km: 0.0, to_km: 18.851 }
villages:
  - { name: Caldas de Reis, km: 0, lat: 42.60369, lng: -8.64298, elevation_m: 26, municipality_id: '36005', aliases: [Caldas de Reyes] }
  - { name: A Lavandeira, km: 1.8, lat: 42.61883, lng: -8.64412, elevation_m: 53, municipality_id: '36005' }
  - { name: Carracedo, km: 5.3, lat: 42.64815, lng: -8.6447, elevation_m: 134, municipality_id: '36005' }
  - { name: O Pino, km: 9.8, lat: 42.67612, lng: -8.63857, elevation_m: 137, municipality_id: '36056' }
  - { name: San Miguel, km: 12.4, lat: 42.69605, lng: -8.63833, elevation_m: 67, municipality_id: '36056' }
  - { name: Pontecesures, km: 16.0, lat: 42.72173, lng: -8.64896, elevation_m: 33, municipality_id: '36044', aliases: [Puentecesures] }
  - { name: Padrón, km: 18.9, lat: 42.73891, lng: -8.66161, elevation_m: 9, municipality_id: '15065' }
waypoints:
  - { km: 8.2, lat: 42.6654, lng: -8.6333, elevation_m: 135 }
  - { km: 17.6, lat: 42.7271, lng: -8.6613, elevation_m: 4 }
