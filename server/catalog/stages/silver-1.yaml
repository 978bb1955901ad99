# Lubián to A Gudiña
official: { km: 26.9, difficulty: low }
measured: { km: 23.0, ascent_m: 650, descent_m: 700, max_elevation_m: 1257 }
track_slices:
  - { track_id: ES04a_29a, from_km: 0.0, to_km: 23.044 }
villages:
  - { name: Lubián, km: 0, lat: 42.0355, lng: -6.90509, elevation_m: 1025 }
  - { name: A Canda, km: 7.1, lat: 42.03486, lng: -6.98014, elevation_m: 1160, municipality_id: '32048' }
  - { name: A Vilavella, km: 10.3, lat: 42.03747, lng: -7.01481, elevation_m: 1042, municipality_id: '32048' }
  - { name: O Pereiro, km: 13.8, lat: 42.03099, lng: -7.05132, elevation_m: 949, municipality_id: '32048' }
  - { name: O Canizo, km: 19.1, lat: 42.05182, lng: -7.10105, elevation_m: 1052, municipality_id: '32034' }
  - { name: A Gudiña, km: 23.0, lat: 42.06106, lng: -7.14118, elevation_m: 980, municipality_id: '32034', aliases: [La Gudiña] }
waypoints:
  - { km: 1.6, lat: 42.0319, lng: -6.9217, elevation_m: 932 }
  - { km: 2.4, lat: 42.0335, lng: -6.93, elevation_m: 994 }
  - { km: 2.8, lat: 42.0333, lng: -6.9346, elevation_m: 950 }
  - { km: 3.4, lat: 42.0336, lng: -6.9416, elevation_m: 1051 }
  - { km: 4.1, lat: 42.0356, lng: -6.9484, elevation_m: 1016 }
  - { km: 4.5, lat: 42.0363, lng: -6.9529, elevation_m: 1095 }
  - { km: 5.2, lat: 42.0365, lng: -6.9606, elevation_m: 1100 }
  - { km: 5.8, lat: 42.0334, lng: -6.9646, elevation_m: 1257 }
  - { km: 9.3, lat: 42.036, lng: -7.0037, elevation_m: 1020 }
  - { km: 20.1, lat: 42.0556, lng: -7.1123, elevation_m: 1079 }
  - { km: 21.7, lat: 42.057, lng: -7.13, elevation_m: 969 }
