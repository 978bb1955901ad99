# Vilanova de Arousa to Pontecesures
mode: boat
measured: { km: 27.8, ascent_m: 0, descent_m: 0, max_elevation_m: 0 }
track_slices:
  - { track_id: ES40b_03a, from_km: 0.0, to_km: 27.767 }
villages:
  - { name: Vilanova de Arousa, km: 0, lat: 42.56198, lng: -8.83073, elevation_m: 0, municipality_id: '36061', aliases: [Villanueva de Arosa] }
  - { name: Catoira, km: 17.6, lat: 42.67694, lng: -8.72711, elevation_m: 0, municipality_id: '36010' }
  - { name: Pontecesures, km: 27.8, lat: 42.72561, lng: -8.65414, elevation_m: 0, municipality_id: '36044', aliases: [Puentecesures] }
waypoints:
  - { km: 0.4, lat: 42.5625, lng: -8.835, elevation_m: 0 }
  - { km: 0.8, lat: 42.5644, lng: -8.8386, elevation_m: 0 }
  - { km: 1.4, lat: 42.5695, lng: -8.8413, elevation_m: 0 }
  - { km: 2.4, lat: 42.5773, lng: -8.8346, elevation_m: 0 }
  - { km: 6.2, lat: 42.602, lng: -8.8034, elevation_m: 0 }
  - { km: 8.3, lat: 42.6202, lng: -8.7975, elevation_m: 0 }
  - { km: 10.2, lat: 42.6333, lng: -8.7834, elevation_m: 0 }
  - { km: 11.0, lat: 42.6379, lng: -8.7762, elevation_m: 0 }
  - { km: 11.4, lat: 42.6396, lng: -8.7714, elevation_m: 0 }
  - { km: 12.2, lat: 42.64, lng: -8.7614, elevation_m: 0 }
  - { km: 13.2, lat: 42.6436, lng: -8.7501, elevation_m: 0 }
  - { km: 13.7, lat: 42.6462, lng: -8.746, elevation_m: 0 }
  - { km: 15.1, lat: 42.6587, lng: -8.744, elevation_m: 0 }
  - { km: 18.6, lat: 42.6857, lng: -8.7299, elevation_m: 0 }
  - { km: 19.1, lat: 42.6887, lng: -8.7252, elevation_m: 0 }
  - { km: 19.5, lat: 42.6921, lng: -8.7224, elevation_m: 0 }
  - { km: 20.3, lat: 42.6984, lng: -8.7247, elevation_m: 0 }
  - { km: 21.2, lat: 42.7059, lng: -8.7202, elevation_m: 0 }
  - { km: 21.6, lat: 42.7074, lng: -8.7161, elevation_m: 0 }
  - { km: 22.7, lat: 42.707, lng: -8.7023, elevation_m: 0 }
  - { km: 24.6, lat: 42.7113, lng: -8.68, elevation_m: 0 }
  - { km: 24.9, lat: 42.7131, lng: -8.6771, elevation_m: 0 }
  - { km: 25.3, lat: 42.7166, lng: -8.6762, elevation_m: 0 }
  - { km: 25.6, lat: 42.7184, lng: -8.6739, elevation_m: 0 }
  - { km: 26.7, lat: 42.7205, lng: -8.661, elevation_m: 0 }
  - { km: 27.2, lat: 42.7205, lng: -8.655, elevation_m: 0 }
