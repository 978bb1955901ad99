# Melide to Arzúa
official: { km: 14.5, difficulty: low }
measured: { km: 14.1, ascent_m: 280, descent_m: 350, max_elevation_m: 464 }
track_slices:
  - { track_id: ES01c_30a, from_km: 14.72, to_km: 28.777 }
villages:
  - { name: Melide, km: 0, lat: 42.91423, lng: -8.01498, elevation_m: 454, municipality_id: '15046', aliases: [Mellid] }
  - { name: O Carballal, km: 1.6, lat: 42.91208, lng: -8.0323, elevation_m: 417, municipality_id: '15046' }
  - { name: O Raído, km: 3.1, lat: 42.9174, lng: -8.04845, elevation_m: 452, municipality_id: '15046' }
  - { name: Boente de Arriba, km: 5.5, lat: 42.91583, lng: -8.07415, elevation_m: 412, municipality_id: '15006' }
  - { name: Castañeda, km: 8.2, lat: 42.92467, lng: -8.09925, elevation_m: 408, municipality_id: '15006' }
  - { name: Ribadiso de Abaixo, km: 11.2, lat: 42.93062, lng: -8.13139, elevation_m: 304, municipality_id: '15006' }
  - { name: Arzúa, km: 14.1, lat: 42.92624, lng: -8.16385, elevation_m: 382, municipality_id: '15006' }
waypoints:
  - { km: 6.7, lat: 42.9185, lng: -8.0862, elevation_m: 332 }
  - { km: 9.6, lat: 42.9279, lng: -8.1131, elevation_m: 432 }
