# Chantada to Rodeiro
official: { km: 26.2, duration_min: 375, difficulty: high }
measured: { km: 25.3, ascent_m: 750, descent_m: 600, max_elevation_m: 1134 }
track_slices:
  - { track_id: ES17a_06a, from_km: 0.0, to_km: 25.274 }
villages:
  - { name: Chantada, km: 0, lat: 42.6089, lng: -7.77107, elevation_m: 483, municipality_id: '27016' }
  - { name: Casasoa, km: 1.6, lat: 42.61617, lng: -7.78259, elevation_m: 563, municipality_id: '27016' }
  - { name: A Lucenza, km: 5.8, lat: 42.61834, lng: -7.8231, elevation_m: 630, municipality_id: '27016' }
  - { name: Penasillás, km: 8.4, lat: 42.62542, lng: -7.84991, elevation_m: 693, municipality_id: '27016' }
  - { name: San Xoán de Camba, km: 20.4, lat: 42.67002, lng: -7.91201, elevation_m: 725, municipality_id: '36047' }
  - { name: A Feira, km: 23.1, lat: 42.65914, lng: -7.93151, elevation_m: 721, municipality_id: '36047' }
  - { name: Rodeiro, km: 25.3, lat: 42.64912, lng: -7.94966, elevation_m: 629, municipality_id: '36047' }
waypoints:
  - { km: 5.0, lat: 42.6247, lng: -7.8181, elevation_m: 602 }
  - { km: 12.7, lat: 42.626, lng: -7.8936, elevation_m: 1134 }
  - { km: 14.4, lat: 42.6396, lng: -7.8896, elevation_m: 1002 }
  - { km: 17.5, lat: 42.6663, lng: -7.8867, elevation_m: 908 }
