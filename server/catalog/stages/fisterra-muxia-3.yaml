# Olveiroa to Corcubión
official: { km: 20.7, duration_min: 265, difficulty: medium_high }
measured: { km: 20.6, ascent_m: 240, descent_m: 500, max_elevation_m: 374 }
track_slices:
  - { track_id: ES07a_03a, from_km: 0.0, to_km: 20.576 }
villages:
  - { name: Olveiroa, km: 0, lat: 42.9667, lng: -9.03953, elevation_m: 273, municipality_id: '15034' }
  - { name: O Logoso, km: 3.6, lat: 42.9736, lng: -9.06723, elevation_m: 291, municipality_id: '15034' }
  - { name: Hospital, km: 5.0, lat: 42.98408, lng: -9.07659, elevation_m: 341, municipality_id: '15034' }
  - { name: Cee, km: 19.4, lat: 42.95299, lng: -9.18907, elevation_m: 4, municipality_id: '15023' }
  - { name: Corcubión, km: 20.6, lat: 42.94415, lng: -9.19167, elevation_m: 12, municipality_id: '15028' }
waypoints:
  - { km: 6.1, lat: 42.9853, lng: -9.0879, elevation_m: 373 }
  - { km: 8.4, lat: 42.9856, lng: -9.1137, elevation_m: 294 }
  - { km: 9.8, lat: 42.9769, lng: -9.1246, elevation_m: 277 }
  - { km: 12.9, lat: 42.9845, lng: -9.1554, elevation_m: 289 }
  - { km: 15.7, lat: 42.965, lng: -9.1738, elevation_m: 278 }
  - { km: 18.1, lat: 42.9482, lng: -9.1796, elevation_m: 29 }
