# A Gudiña to Laza
official: { km: 35.5, difficulty: medium }
measured: { km: 34.8, ascent_m: 530, descent_m: 1050, max_elevation_m: 1135 }
track_slices:
  - { track_id: ES04a_30a, from_km: 0.0, to_km: 34.842, reversed: true }
villages:
  - { name: A Gudiña, km: 0, lat: 42.06101, lng: -7.141, elevation_m: 979, municipality_id: '32034', aliases: [La Gudiña] }
  - { name: A Venda do Espiño, km: 4.1, lat: 42.0736, lng: -7.18367, elevation_m: 1079, municipality_id: '32034' }
  - { name: A Venda da Teresa, km: 7.3, lat: 42.07681, lng: -7.21249, elevation_m: 1055, municipality_id: '32034' }
  - { name: A Venda da Capela, km: 9.9, lat: 42.06949, lng: -7.23293, elevation_m: 1026, municipality_id: '32034' }
  - { name: A Venda do Bolaño, km: 12.8, lat: 42.06668, lng: -7.26546, elevation_m: 1078, municipality_id: '32034' }
  - { name: Campobecerros, km: 19.8, lat: 42.0671, lng: -7.33158, elevation_m: 892, municipality_id: '32021' }
  - { name: Portocamba, km: 23.0, lat: 42.06952, lng: -7.36346, elevation_m: 935, municipality_id: '32021' }
  - { name: As Eiras, km: 28.4, lat: 42.06198, lng: -7.40772, elevation_m: 769, municipality_id: '32039' }
  - { name: Laza, km: 34.8, lat: 42.06102, lng: -7.46453, elevation_m: 464, municipality_id: '32039' }
waypoints:
  - { km: 2.6, lat: 42.0684, lng: -7.1673, elevation_m: 1087 }
  - { km: 15.3, lat: 42.0622, lng: -7.2879, elevation_m: 1061 }
  - { km: 16.9, lat: 42.0621, lng: -7.3058, elevation_m: 1133 }
  - { km: 18.8, lat: 42.0659, lng: -7.3252, elevation_m: 926 }
  - { km: 21.3, lat: 42.0723, lng: -7.3449, elevation_m: 999 }
  - { km: 24.8, lat: 42.0675, lng: -7.3809, elevation_m: 1008 }
  - { km: 31.1, lat: 42.0683, lng: -7.4288, elevation_m: 644 }
  - { km: 33.3, lat: 42.0629, lng: -7.4479, elevation_m: 471 }
