# Palas de Rei to Melide
official: { km: 14.6, difficulty: medium }
measured: { km: 14.7, ascent_m: 250, descent_m: 360, max_elevation_m: 564 }
track_slices:
  - { track_id: ES01c_30a, from_km: 0.0, to_km: 14.72 }
villages:
  - { name: Palas de Rei, km: 0, lat: 42.87264, lng: -7.86812, elevation_m: 563, municipality_id: '27040', aliases: [Palas de Rey] }
  - { name: O Carballal de Arriba, km: 1.7, lat: 42.87118, lng: -7.88601, elevation_m: 532, municipality_id: '27040' }
  - { name: San Xiao, km: 3.5, lat: 42.87438, lng: -7.90271, elevation_m: 471, municipality_id: '27040', aliases: [San Julián, San Xulián] }
  - { name: Casanova, km: 5.8, lat: 42.87867, lng: -7.92746, elevation_m: 475, municipality_id: '27040' }
  - { name: O Leboreiro, km: 9.3, lat: 42.88778, lng: -7.96563, elevation_m: 447, municipality_id: '15046' }
  - { name: Furelos, km: 13.2, lat: 42.90907, lng: -7.99921, elevation_m: 408, municipality_id: '15046' }
  - { name: Melide, km: 14.7, lat: 42.91423, lng: -8.01498, elevation_m: 454, municipality_id: '15046', aliases: [Mellid] }
waypoints:
  - { km: 4.6, lat: 42.8781, lng: -7.9139, elevation_m: 415 }
