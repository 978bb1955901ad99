# Lugo to San Romao da Retorta
official: { km: 18.8, duration_min: 225, difficulty: low }
measured: { km: 18.9, ascent_m: 360, descent_m: 250, max_elevation_m: 597 }
track_slices:
  - { track_id: ES05a_10a, from_km: 0.0, to_km: 18.884 }
villages:
  - { name: Lugo, km: 0, lat: 43.01043, lng: -7.55369, elevation_m: 460, municipality_id: '27028' }
  - { name: A Ponte, km: 2.0, lat: 43.00082, lng: -7.56424, elevation_m: 369, municipality_id: '27028' }
  - { name: A Xesta, km: 5.4, lat: 42.98955, lng: -7.59915, elevation_m: 477, municipality_id: '27028' }
  - { name: O Fornelo, km: 7.0, lat: 42.98345, lng: -7.61577, elevation_m: 515, municipality_id: '27028' }
  - { name: O Burgo, km: 10.2, lat: 42.96878, lng: -7.6454, elevation_m: 534, municipality_id: '27028' }
  - { name: A Uceira, km: 12.0, lat: 42.96531, lng: -7.66661, elevation_m: 544, municipality_id: '27028' }
  - { name: Bacurín, km: 13.8, lat: 42.96444, lng: -7.68621, elevation_m: 558, municipality_id: '27028' }
  - { name: Carricova, km: 15.5, lat: 42.96237, lng: -7.69962, elevation_m: 560, municipality_id: '27028' }
  - { name: San Pedro de Abaixo, km: 17.2, lat: 42.96178, lng: -7.71858, elevation_m: 583, municipality_id: '27028' }
  - { name: San Romao da Retorta, km: 18.9, lat: 42.95561, lng: -7.73706, elevation_m: 571, municipality_id: '27023', aliases: [San Román de la Retorta] }
