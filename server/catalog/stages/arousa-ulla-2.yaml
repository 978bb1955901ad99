# Pontecesures to Padrón
measured: { km: 2.1, ascent_m: 0, descent_m: 0, max_elevation_m: 9 }
track_slices:
  - { track_id: ES02a_05a, from_km: 16.78, to_km: 18.851 }
villages:
  - { name: Pontecesures, km: 0, lat: 42.72556, lng: -8.65401, elevation_m: 5, municipality_id: '36044', aliases: [Puentecesures] }
  - { name: Padrón, km: 2.1, lat: 42.73891, lng: -8.66161, elevation_m: 9, municipality_id: '15065' }
