# Vilar de Barrio to Ourense
official: { km: 34.6, difficulty: medium }
measured: { km: 36.9, ascent_m: 370, descent_m: 900, max_elevation_m: 734 }
track_slices:
  - { track_id: ES04a_31a, from_km: 18.7, to_km: 33.012, reversed: true }
  - { track_id: ES04a_32a, from_km: 0.0, to_km: 22.486 }
villages:
  - { name: Vilar de Barrio, km: 0, lat: 42.16039, lng: -7.61089, elevation_m: 665, municipality_id: '32089', aliases: [Villar de Barrio] }
  - { name: Bóveda, km: 2.2, lat: 42.16385, lng: -7.63551, elevation_m: 646, municipality_id: '32089' }
  - { name: Bobadela, km: 8.5, lat: 42.17903, lng: -7.69153, elevation_m: 662, municipality_id: '32036' }
  - { name: Cima de Vila, km: 11.3, lat: 42.18527, lng: -7.71824, elevation_m: 677, municipality_id: '32036' }
  - { name: Xunqueira de Ambía, km: 14.1, lat: 42.20506, lng: -7.73516, elevation_m: 541, municipality_id: '32036', aliases: [Junquera de Ambía] }
  - { name: Outorelo, km: 17.0, lat: 42.22358, lng: -7.74812, elevation_m: 543, municipality_id: '32036' }
  - { name: Salgueiros, km: 18.9, lat: 42.23801, lng: -7.74415, elevation_m: 521, municipality_id: '32036' }
  - { name: A Beirada, km: 20.7, lat: 42.25082, lng: -7.75264, elevation_m: 468, municipality_id: '32055' }
  - { name: Penelas, km: 22.4, lat: 42.25655, lng: -7.77062, elevation_m: 389, municipality_id: '32055' }
  - { name: Pereiras, km: 25.0, lat: 42.26496, lng: -7.7985, elevation_m: 349, municipality_id: '32079' }
  - { name: A Castellana, km: 27.3, lat: 42.27907, lng: -7.81686, elevation_m: 304, municipality_id: '32075' }
  - { name: Reboredo, km: 29.5, lat: 42.29032, lng: -7.83461, elevation_m: 275, municipality_id: '32075' }
  - { name: Seixalbo, km: 32.1, lat: 42.30474, lng: -7.85494, elevation_m: 202, municipality_id: '32054', aliases: [Sejalvo] }
  - { name: Ourense, km: 36.9, lat: 42.33756, lng: -7.86477, elevation_m: 130, municipality_id: '32054', aliases: [Orense] }
waypoints:
  - { km: 7.3, lat: 42.1701, lng: -7.6864, elevation_m: 625 }
  - { km: 10.5, lat: 42.183, lng: -7.7108, elevation_m: 734 }
  - { km: 15.2, lat: 42.2111, lng: -7.7391, elevation_m: 454 }
  - { km: 30.3, lat: 42.2948, lng: -7.842, elevation_m: 307 }
