# Dozón to Bendoiro
official: { km: 18.6, difficulty: medium }
measured: { km: 18.4, ascent_m: 310, descent_m: 580, max_elevation_m: 758 }
track_slices:
  - { track_id: ES04a_36a, from_km: 0.0, to_km: 18.36, reversed: true }
villages:
  - { name: Dozón, km: 0, lat: 42.57065, lng: -8.04861, elevation_m: 743, municipality_id: '36016', aliases: [Castro Dozón, O Castro] }
  - { name: Santo Domingo, km: 3.2, lat: 42.58895, lng: -8.06788, elevation_m: 686, municipality_id: '36016' }
  - { name: Puxallos, km: 5.6, lat: 42.60581, lng: -8.08352, elevation_m: 658, municipality_id: '36024' }
  - { name: Pontenoufe, km: 8.0, lat: 42.61131, lng: -8.10482, elevation_m: 501, municipality_id: '36024' }
  - { name: A Xesta, km: 9.6, lat: 42.61803, lng: -8.11713, elevation_m: 575, municipality_id: '36024' }
  - { name: A Estación, km: 12.4, lat: 42.63303, lng: -8.1411, elevation_m: 474, municipality_id: '36024' }
  - { name: O Porto, km: 14.3, lat: 42.64712, lng: -8.14749, elevation_m: 536, municipality_id: '36024' }
  - { name: Donsión, km: 16.2, lat: 42.66208, lng: -8.15184, elevation_m: 515, municipality_id: '36024' }
  - { name: Bendoiro, km: 18.4, lat: 42.67643, lng: -8.16455, elevation_m: 471, municipality_id: '36024', aliases: [A Laxe] }
