# O Cebreiro to Triacastela
official: { km: 22.2, duration_min: 270, difficulty: medium_high }
measured: { km: 21.0, ascent_m: 270, descent_m: 890, max_elevation_m: 1365 }
track_slices:
  - { track_id: ES01c_26a, from_km: 0.0, to_km: 20.97 }
villages:
  - { name: O Cebreiro, km: 0, lat: 42.70784, lng: -7.04378, elevation_m: 1299, municipality_id: '27045', aliases: [El Cebrero] }
  - { name: Liñares, km: 3.2, lat: 42.69895, lng: -7.07402, elevation_m: 1226, municipality_id: '27045' }
  - { name: Hospital da Condesa, km: 5.7, lat: 42.70517, lng: -7.1013, elevation_m: 1240, municipality_id: '27045', aliases: [Hospital de la Condesa] }
  - { name: Alto do Poio, km: 8.5, lat: 42.71211, lng: -7.12625, elevation_m: 1334, municipality_id: '27045', aliases: [Alto del Poyo] }
  - { name: Fonfría, km: 12.3, lat: 42.73155, lng: -7.15771, elevation_m: 1290, municipality_id: '27045' }
  - { name: O Biduedo, km: 14.7, lat: 42.74387, lng: -7.17823, elevation_m: 1189, municipality_id: '27062', aliases: [Viduedo] }
  - { name: Fillobal, km: 17.7, lat: 42.74404, lng: -7.20468, elevation_m: 963, municipality_id: '27062' }
  - { name: Pasantes, km: 19.2, lat: 42.74887, lng: -7.21958, elevation_m: 804, municipality_id: '27062' }
  - { name: Triacastela, km: 21.0, lat: 42.75609, lng: -7.23566, elevation_m: 679, municipality_id: '27062' }
waypoints:
  - { km: 7.6, lat: 42.7097, lng: -7.1179, elevation_m: 1248 }
  - { km: 16.2, lat: 42.7406, lng: -7.1915, elevation_m: 1142 }
