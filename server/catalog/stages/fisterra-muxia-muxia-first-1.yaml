# Olveiroa to Muxía
official: { km: 32.7, duration_min: 495, difficulty: high }
measured: { km: 32.4, ascent_m: 550, descent_m: 800, max_elevation_m: 373 }
track_slices:
  - { track_id: ES07a_03a, from_km: 0.0, to_km: 5.9 }
  - { track_id: ES07a_03b, from_km: 0.0, to_km: 26.453 }
villages:
  - { name: Olveiroa, km: 0, lat: 42.9667, lng: -9.03953, elevation_m: 273, municipality_id: '15034' }
  - { name: O Logoso, km: 3.6, lat: 42.9736, lng: -9.06723, elevation_m: 289, municipality_id: '15034' }
  - { name: Hospital, km: 5.0, lat: 42.98408, lng: -9.07659, elevation_m: 340, municipality_id: '15034' }
  - { name: As Carizas, km: 8.7, lat: 42.99891, lng: -9.10839, elevation_m: 204, municipality_id: '15034' }
  - { name: Dumbría, km: 10.6, lat: 43.0104, lng: -9.11795, elevation_m: 187, municipality_id: '15034' }
  - { name: Trasufre, km: 13.5, lat: 43.02515, lng: -9.14186, elevation_m: 141, municipality_id: '15052' }
  - { name: A Pelexa, km: 16.1, lat: 43.0424, lng: -9.14855, elevation_m: 141, municipality_id: '15052' }
  - { name: Quintáns, km: 21.3, lat: 43.08401, lng: -9.15195, elevation_m: 84, municipality_id: '15052' }
  - { name: Vista Alegre, km: 23.1, lat: 43.08668, lng: -9.16826, elevation_m: 86, municipality_id: '15052' }
  - { name: Os Muíños, km: 26.8, lat: 43.08352, lng: -9.189, elevation_m: 35, municipality_id: '15052' }
  - { name: Moraime, km: 27.9, lat: 43.08536, lng: -9.19954, elevation_m: 59, municipality_id: '15052' }
  - { name: Muxía, km: 32.4, lat: 43.11215, lng: -9.21931, elevation_m: 15, municipality_id: '15052', aliases: [Mugía] }
waypoints:
  - { km: 6.5, lat: 42.9899, lng: -9.0883, elevation_m: 369 }
  - { km: 7.8, lat: 42.9953, lng: -9.101, elevation_m: 319 }
  - { km: 12.7, lat: 43.0199, lng: -9.1365, elevation_m: 204 }
  - { km: 18.9, lat: 43.0637, lng: -9.1506, elevation_m: 178 }
  - { km: 23.7, lat: 43.0869, lng: -9.1741, elevation_m: 128 }
  - { km: 24.9, lat: 43.0944, lng: -9.1788, elevation_m: 32 }
  - { km: 28.7, lat: 43.0895, lng: -9.2032, elevation_m: 109 }
  - { km: 30.2, lat: 43.0997, lng: -9.2083, elevation_m: 6 }
