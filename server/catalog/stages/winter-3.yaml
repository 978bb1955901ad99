# A Rúa to Quiroga
official: { km: 26.9, duration_min: 405, difficulty: medium }
measured: { km: 28.4, ascent_m: 730, descent_m: 760, max_elevation_m: 477 }
track_slices:
  - { track_id: ES17a_03a, from_km: 0.0, to_km: 28.41 }
villages:
  - { name: A Rúa, km: 0, lat: 42.39767, lng: -7.10394, elevation_m: 298, municipality_id: '32072', aliases: [La Rúa] }
  - { name: A Cigurria, km: 3.4, lat: 42.39144, lng: -7.13511, elevation_m: 369, municipality_id: '32072' }
  - { name: Albaredos, km: 8.5, lat: 42.39638, lng: -7.17592, elevation_m: 476, municipality_id: '27050' }
  - { name: San Miguel de Montefurado, km: 11.4, lat: 42.39618, lng: -7.19805, elevation_m: 314, municipality_id: '27050' }
  - { name: Bendilló, km: 19.1, lat: 42.43722, lng: -7.20744, elevation_m: 447, municipality_id: '27050' }
  - { name: A Ponte Soldón, km: 21.4, lat: 42.44472, lng: -7.22351, elevation_m: 273, municipality_id: '27050' }
  - { name: Sequeiros, km: 23.2, lat: 42.44776, lng: -7.2411, elevation_m: 303, municipality_id: '27050' }
  - { name: O Castelo, km: 24.9, lat: 42.45971, lng: -7.24767, elevation_m: 305, municipality_id: '27050' }
  - { name: Pacio Vello, km: 26.9, lat: 42.46863, lng: -7.25871, elevation_m: 263, municipality_id: '27050' }
  - { name: Quiroga, km: 28.4, lat: 42.47613, lng: -7.27219, elevation_m: 269, municipality_id: '27050' }
waypoints:
  - { km: 6.1, lat: 42.3869, lng: -7.1584, elevation_m: 447 }
  - { km: 7.5, lat: 42.3976, lng: -7.1643, elevation_m: 464 }
  - { km: 10.3, lat: 42.3959, lng: -7.1884, elevation_m: 277 }
  - { km: 12.9, lat: 42.3995, lng: -7.212, elevation_m: 438 }
  - { km: 15.1, lat: 42.4144, lng: -7.2204, elevation_m: 393 }
  - { km: 16.8, lat: 42.4244, lng: -7.2133, elevation_m: 350 }
  - { km: 17.6, lat: 42.4304, lng: -7.2187, elevation_m: 379 }
  - { km: 20.0, lat: 42.4408, lng: -7.2138, elevation_m: 312 }
  - { km: 26.0, lat: 42.4638, lng: -7.2519, elevation_m: 334 }
