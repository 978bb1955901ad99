# Redondela to Pontevedra
official: { km: 18.2, duration_min: 275, difficulty: medium }
measured: { km: 18.2, ascent_m: 360, descent_m: 350, max_elevation_m: 156 }
track_slices:
  - { track_id: ES02a_03a, from_km: 0.0, to_km: 18.214 }
villages:
  - { name: Redondela, km: 0, lat: 42.28233, lng: -8.60857, elevation_m: 12, municipality_id: '36045' }
  - { name: Cesantes, km: 3.1, lat: 42.30697, lng: -8.60536, elevation_m: 69, municipality_id: '36045' }
  - { name: Arcade, km: 6.9, lat: 42.33673, lng: -8.60658, elevation_m: 49, municipality_id: '36053' }
  - { name: Ponte Sampaio, km: 8.5, lat: 42.34885, lng: -8.60738, elevation_m: 15, municipality_id: '36038', aliases: [Puente Sampayo] }
  - { name: Bergunde, km: 12.2, lat: 42.37047, lng: -8.6264, elevation_m: 113, municipality_id: '36058' }
  - { name: Santa Marta, km: 15.1, lat: 42.39469, lng: -8.62833, elevation_m: 31, municipality_id: '36058' }
  - { name: Pontevedra, km: 18.2, lat: 42.41952, lng: -8.63642, elevation_m: 19, municipality_id: '36038' }
waypoints:
  - { km: 4.2, lat: 42.3154, lng: -8.6072, elevation_m: 155 }
  - { km: 5.6, lat: 42.3266, lng: -8.6062, elevation_m: 51 }
  - { km: 9.6, lat: 42.3545, lng: -8.6142, elevation_m: 14 }
  - { km: 11.1, lat: 42.3645, lng: -8.6182, elevation_m: 137 }
