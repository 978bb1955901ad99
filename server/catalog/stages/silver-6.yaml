# Cea to Dozón
official: { km: 15.0, difficulty: medium }
measured: { km: 15.7, ascent_m: 470, descent_m: 260, max_elevation_m: 849 }
track_slices:
  - { track_id: ES04a_34a, from_km: 0.0, to_km: 15.74, reversed: true }
villages:
  - { name: Cea, km: 0, lat: 42.47563, lng: -7.98481, elevation_m: 531, municipality_id: '32076', aliases: [San Cristovo de Cea, San Cristóbal de Cea] }
  - { name: Cotelas, km: 1.9, lat: 42.48899, lng: -7.99303, elevation_m: 532, municipality_id: '32061' }
  - { name: Piñor, km: 3.5, lat: 42.49839, lng: -8.00517, elevation_m: 559, municipality_id: '32061' }
  - { name: Arenteiro, km: 5.0, lat: 42.51045, lng: -8.00808, elevation_m: 577, municipality_id: '32061' }
  - { name: Carballeda, km: 7.5, lat: 42.52859, lng: -8.01035, elevation_m: 636, municipality_id: '32061' }
  - { name: Dozón, km: 15.7, lat: 42.57057, lng: -8.04845, elevation_m: 742, municipality_id: '36016', aliases: [Castro Dozón, O Castro] }
waypoints:
  - { km: 2.7, lat: 42.4931, lng: -7.9987, elevation_m: 485 }
  - { km: 5.8, lat: 42.5173, lng: -8.0089, elevation_m: 536 }
  - { km: 12.7, lat: 42.5543, lng: -8.035, elevation_m: 836 }
  - { km: 14.0, lat: 42.5606, lng: -8.0453, elevation_m: 847 }
  - { km: 14.8, lat: 42.5653, lng: -8.0515, elevation_m: 748 }
