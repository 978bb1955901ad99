# Pontevedra to Caldas de Reis
official: { km: 22.9, duration_min: 345, difficulty: medium }
measured: { km: 22.9, ascent_m: 210, descent_m: 210, max_elevation_m: 126 }
track_slices:
  - { track_id: ES02a_04a, from_km: 0.0, to_km: 22.905 }
villages:
  - { name: Pontevedra, km: 0, lat: 42.41956, lng: -8.63643, elevation_m: 20, municipality_id: '36038' }
  - { name: A Gándara, km: 3.3, lat: 42.44513, lng: -8.64332, elevation_m: 7, municipality_id: '36038' }
  - { name: Pontecabras, km: 4.8, lat: 42.45775, lng: -8.64399, elevation_m: 13, municipality_id: '36038' }
  - { name: San Caetano, km: 6.3, lat: 42.46944, lng: -8.64744, elevation_m: 20, municipality_id: '36038' }
  - { name: San Amaro, km: 10.4, lat: 42.50458, lng: -8.64991, elevation_m: 124, municipality_id: '36002' }
  - { name: Barosa, km: 17.3, lat: 42.55994, lng: -8.6362, elevation_m: 37, municipality_id: '36040' }
  - { name: Briallos, km: 18.0, lat: 42.56366, lng: -8.6415, elevation_m: 30, municipality_id: '36040' }
  - { name: Tivo, km: 21.1, lat: 42.58882, lng: -8.64566, elevation_m: 26, municipality_id: '36005' }
  - { name: Caldas de Reis, km: 22.9, lat: 42.60367, lng: -8.64287, elevation_m: 26, municipality_id: '36005', aliases: [Caldas de Reyes] }
