# Verín to Laza
official: { km: 17.1, difficulty: medium }
measured: { km: 16.8, ascent_m: 200, descent_m: 120, max_elevation_m: 474 }
track_slices:
  - { track_id: PT07a_09a, from_km: 0.0, to_km: 16.846 }
villages:
  - { name: Verín, km: 0, lat: 41.94041, lng: -7.44048, elevation_m: 385, municipality_id: '32085' }
  - { name: Mixós, km: 3.0, lat: 41.96258, lng: -7.45392, elevation_m: 398, municipality_id: '32050' }
  - { name: Estevesiños, km: 4.6, lat: 41.97697, lng: -7.45726, elevation_m: 404, municipality_id: '32050' }
  - { name: Retorta, km: 10.6, lat: 42.02771, lng: -7.45327, elevation_m: 424, municipality_id: '32039' }
  - { name: Matamá, km: 12.5, lat: 42.03556, lng: -7.43351, elevation_m: 441, municipality_id: '32039' }
  - { name: Laza, km: 16.8, lat: 42.05961, lng: -7.46333, elevation_m: 465, municipality_id: '32039' }
waypoints:
  - { km: 8.8, lat: 42.0141, lng: -7.4633, elevation_m: 419 }
  - { km: 14.5, lat: 42.0498, lng: -7.44, elevation_m: 458 }
