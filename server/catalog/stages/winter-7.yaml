# Rodeiro to Bendoiro
official: { km: 27.9, duration_min: 415, difficulty: medium }
measured: { km: 27.2, ascent_m: 390, descent_m: 550, max_elevation_m: 663 }
track_slices:
  - { track_id: ES17a_07a, from_km: 0.0, to_km: 27.201 }
villages:
  - { name: Rodeiro, km: 0, lat: 42.64912, lng: -7.94966, elevation_m: 629, municipality_id: '36047' }
  - { name: Penerbosa, km: 5.1, lat: 42.66225, lng: -7.98104, elevation_m: 607, municipality_id: '36047' }
  - { name: A Penela, km: 7.8, lat: 42.67243, lng: -7.9913, elevation_m: 596, municipality_id: '36047' }
  - { name: Laxas, km: 10.2, lat: 42.68804, lng: -8.00305, elevation_m: 568, municipality_id: '36047' }
  - { name: Palmaz, km: 18.2, lat: 42.66976, lng: -8.08952, elevation_m: 586, municipality_id: '36024' }
  - { name: Lalín, km: 20.4, lat: 42.66141, lng: -8.11098, elevation_m: 550, municipality_id: '36024' }
  - { name: A Corredoira, km: 22.6, lat: 42.66475, lng: -8.12704, elevation_m: 493, municipality_id: '36024' }
  - { name: O Espiño, km: 24.5, lat: 42.66961, lng: -8.13851, elevation_m: 499, municipality_id: '36024' }
  - { name: Bendoiro, km: 27.2, lat: 42.67638, lng: -8.16445, elevation_m: 471, municipality_id: '36024', aliases: [A Laxe] }
waypoints:
  - { km: 3.2, lat: 42.6475, lng: -7.9803, elevation_m: 614 }
  - { km: 15.2, lat: 42.6765, lng: -8.0587, elevation_m: 662 }
