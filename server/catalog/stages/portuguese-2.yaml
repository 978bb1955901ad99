# O Porriño to Redondela
official: { km: 16.4, duration_min: 190, difficulty: low }
measured: { km: 16.4, ascent_m: 280, descent_m: 300, max_elevation_m: 232 }
track_slices:
  - { track_id: ES02a_02a, from_km: 0.0, to_km: 16.435 }
villages:
  - { name: O Porriño, km: 0, lat: 42.16279, lng: -8.62162, elevation_m: 34, municipality_id: '36039', aliases: [El Porriño] }
  - { name: Mos, km: 6.8, lat: 42.20461, lng: -8.60634, elevation_m: 100, municipality_id: '36033', aliases: [A Rúa] }
  - { name: Santiaguiño, km: 9.9, lat: 42.22796, lng: -8.61255, elevation_m: 228, municipality_id: '36033' }
  - { name: O Quinteiro, km: 15.1, lat: 42.27152, lng: -8.61033, elevation_m: 23, municipality_id: '36045' }
  - { name: Redondela, km: 16.4, lat: 42.28231, lng: -8.60858, elevation_m: 12, municipality_id: '36045' }
waypoints:
  - { km: 12.2, lat: 42.2485, lng: -8.611, elevation_m: 171 }
  - { km: 13.2, lat: 42.2559, lng: -8.6098, elevation_m: 41 }
