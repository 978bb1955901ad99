# Outeiro to Santiago de Compostela
official: { km: 16.7, difficulty: low }
measured: { km: 16.8, ascent_m: 350, descent_m: 380, max_elevation_m: 322 }
track_slices:
  - { track_id: ES04a_38a, from_km: 4.2, to_km: 20.971, reversed: true }
villages:
  - { name: Outeiro, km: 0, lat: 42.79096, lng: -8.43255, elevation_m: 284, municipality_id: '15089', aliases: [O Outeiro, Vedra] }
  - { name: Rubial, km: 4.3, lat: 42.80903, lng: -8.46533, elevation_m: 234, municipality_id: '15012' }
  - { name: Deseiro de Abaixo, km: 6.2, lat: 42.81971, lng: -8.47859, elevation_m: 193, municipality_id: '15012' }
  - { name: A Susana, km: 8.0, lat: 42.82706, lng: -8.48937, elevation_m: 214, municipality_id: '15078' }
  - { name: Aldrei, km: 10.1, lat: 42.83659, lng: -8.50494, elevation_m: 215, municipality_id: '15078' }
  - { name: Piñeiro, km: 12.4, lat: 42.84776, lng: -8.52342, elevation_m: 142, municipality_id: '15078' }
  - { name: Angrois, km: 13.9, lat: 42.86056, lng: -8.52732, elevation_m: 225, municipality_id: '15078' }
  - { name: Santiago de Compostela, km: 16.8, lat: 42.88028, lng: -8.54439, elevation_m: 259, municipality_id: '15078', aliases: [Compostela] }
waypoints:
  - { km: 2.4, lat: 42.8015, lng: -8.4544, elevation_m: 321 }
  - { km: 3.3, lat: 42.8006, lng: -8.4643, elevation_m: 277 }
