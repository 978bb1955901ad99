# O Barco de Valdeorras to A Rúa
official: { km: 14.2, duration_min: 215, difficulty: medium }
measured: { km: 11.9, ascent_m: 60, descent_m: 90, max_elevation_m: 347 }
track_slices:
  - { track_id: ES17a_02a, from_km: 18.0, to_km: 29.926 }
villages:
  - { name: O Barco de Valdeorras, km: 0, lat: 42.41628, lng: -6.98428, elevation_m: 322, municipality_id: '32009', aliases: [El Barco de Valdeorras] }
  - { name: Veigamuíños, km: 1.6, lat: 42.42222, lng: -6.99895, elevation_m: 337, municipality_id: '32009' }
  - { name: Arcos, km: 4.6, lat: 42.41411, lng: -7.03126, elevation_m: 320, municipality_id: '32088' }
  - { name: Vilamartín de Valdeorras, km: 7.8, lat: 42.41028, lng: -7.06164, elevation_m: 304, municipality_id: '32088', aliases: [Villamartín de Valdeorras] }
  - { name: A Rúa, km: 11.9, lat: 42.39767, lng: -7.10394, elevation_m: 298, municipality_id: '32072', aliases: [La Rúa] }
waypoints:
  - { km: 6.0, lat: 42.4057, lng: -7.0419, elevation_m: 320 }
