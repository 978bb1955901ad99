# Ourense to Cea
official: { km: 22.9, difficulty: medium }
measured: { km: 22.4, ascent_m: 640, descent_m: 240, max_elevation_m: 531 }
track_slices:
  - { track_id: ES04a_33a, from_km: 0.0, to_km: 22.444, reversed: true }
villages:
  - { name: Ourense, km: 0, lat: 42.3376, lng: -7.86487, elevation_m: 130, municipality_id: '32054', aliases: [Orense] }
  - { name: Cudeiro, km: 4.0, lat: 42.36838, lng: -7.86088, elevation_m: 232, municipality_id: '32054' }
  - { name: A Vendanova, km: 8.2, lat: 42.39888, lng: -7.87564, elevation_m: 476, municipality_id: '32002' }
  - { name: Almuzada, km: 9.9, lat: 42.4124, lng: -7.88557, elevation_m: 470, municipality_id: '32002' }
  - { name: O Barral, km: 12.2, lat: 42.42597, lng: -7.90177, elevation_m: 440, municipality_id: '32087' }
  - { name: Sobreira, km: 15.2, lat: 42.44428, lng: -7.92709, elevation_m: 417, municipality_id: '32087' }
  - { name: Biduedo, km: 18.2, lat: 42.45748, lng: -7.95072, elevation_m: 477, municipality_id: '32076' }
  - { name: As Casas Novas, km: 20.3, lat: 42.46377, lng: -7.97283, elevation_m: 494, municipality_id: '32076' }
  - { name: Cea, km: 22.4, lat: 42.47563, lng: -7.98481, elevation_m: 531, municipality_id: '32076', aliases: [San Cristovo de Cea, San Cristóbal de Cea] }
waypoints:
  - { km: 3.1, lat: 42.3607, lng: -7.8631, elevation_m: 148 }
  - { km: 5.3, lat: 42.3782, lng: -7.8631, elevation_m: 380 }
  - { km: 11.0, lat: 42.4211, lng: -7.8893, elevation_m: 406 }
  - { km: 16.0, lat: 42.4489, lng: -7.9338, elevation_m: 373 }
