# Negreira to Olveiroa
official: { km: 34.3, duration_min: 465, difficulty: medium }
measured: { km: 33.8, ascent_m: 680, descent_m: 580, max_elevation_m: 477 }
track_slices:
  - { track_id: ES07a_02a, from_km: 0.0, to_km: 33.788 }
villages:
  - { name: Negreira, km: 0, lat: 42.90942, lng: -8.7361, elevation_m: 164, municipality_id: '15056' }
  - { name: Zas, km: 3.2, lat: 42.91219, lng: -8.76516, elevation_m: 254, municipality_id: '15056' }
  - { name: A Pena, km: 8.3, lat: 42.93188, lng: -8.80969, elevation_m: 340, municipality_id: '15056' }
  - { name: Vilaserío, km: 12.8, lat: 42.94236, lng: -8.85058, elevation_m: 347, municipality_id: '15056', aliases: [Villaserío] }
  - { name: O Cornado, km: 14.9, lat: 42.95763, lng: -8.86003, elevation_m: 337, municipality_id: '15056' }
  - { name: As Maroñas, km: 19.8, lat: 42.96225, lng: -8.91108, elevation_m: 319, municipality_id: '15045' }
  - { name: Santa Mariña, km: 20.8, lat: 42.95703, lng: -8.91899, elevation_m: 334, municipality_id: '15045' }
  - { name: Bo Xesús, km: 23.3, lat: 42.95934, lng: -8.94657, elevation_m: 368, municipality_id: '15045' }
  - { name: Lago, km: 27.4, lat: 42.96265, lng: -8.97506, elevation_m: 334, municipality_id: '15045' }
  - { name: Corzón, km: 30.3, lat: 42.95924, lng: -9.00142, elevation_m: 300, municipality_id: '15045' }
  - { name: A Ponte Olveira, km: 32.1, lat: 42.96439, lng: -9.01961, elevation_m: 266, municipality_id: '15034' }
  - { name: Olveiroa, km: 33.8, lat: 42.96669, lng: -9.0399, elevation_m: 273, municipality_id: '15034' }
waypoints:
  - { km: 0.9, lat: 42.904, lng: -8.7431, elevation_m: 183 }
  - { km: 11.0, lat: 42.9345, lng: -8.8359, elevation_m: 427 }
  - { km: 24.3, lat: 42.9566, lng: -8.9571, elevation_m: 413 }
  - { km: 25.2, lat: 42.9642, lng: -8.9575, elevation_m: 402 }
  - { km: 25.9, lat: 42.9621, lng: -8.9622, elevation_m: 477 }
