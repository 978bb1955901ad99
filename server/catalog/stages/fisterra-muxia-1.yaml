# Santiago de Compostela to Negreira
official: { km: 20.9, duration_min: 260, difficulty: high }
measured: { km: 20.7, ascent_m: 460, descent_m: 550, max_elevation_m: 274 }
track_slices:
  - { track_id: ES07a_01a, from_km: 0.0, to_km: 20.706 }
villages:
  - { name: Santiago de Compostela, km: 0, lat: 42.88048, lng: -8.54528, elevation_m: 253, municipality_id: '15078', aliases: [Compostela] }
  - { name: Sarela de Abaixo, km: 2.3, lat: 42.87731, lng: -8.56704, elevation_m: 226, municipality_id: '15078' }
  - { name: Carballal, km: 4.5, lat: 42.87953, lng: -8.58675, elevation_m: 158, municipality_id: '15078' }
  - { name: Quintáns, km: 7.1, lat: 42.88323, lng: -8.60771, elevation_m: 155, municipality_id: '15078' }
  - { name: Ventosa, km: 9.7, lat: 42.88614, lng: -8.63162, elevation_m: 116, municipality_id: '15002' }
  - { name: Augapesada, km: 11.4, lat: 42.89001, lng: -8.65077, elevation_m: 52, municipality_id: '15002' }
  - { name: Trasmonte, km: 14.8, lat: 42.89336, lng: -8.68265, elevation_m: 218, municipality_id: '15002' }
  - { name: A Ponte Maceira, km: 16.9, lat: 42.90545, lng: -8.69623, elevation_m: 146, municipality_id: '15056', aliases: [Puente Maceira] }
  - { name: A Barquiña, km: 18.7, lat: 42.9052, lng: -8.71419, elevation_m: 144, municipality_id: '15056' }
  - { name: Negreira, km: 20.7, lat: 42.90945, lng: -8.73623, elevation_m: 165, municipality_id: '15056' }
waypoints:
  - { km: 1.5, lat: 42.879, lng: -8.5618, elevation_m: 188 }
  - { km: 5.8, lat: 42.882, lng: -8.5989, elevation_m: 215 }
  - { km: 8.6, lat: 42.882, lng: -8.6229, elevation_m: 179 }
  - { km: 13.7, lat: 42.8905, lng: -8.6704, elevation_m: 272 }
