# Laza to Vilar de Barrio
official: { km: 19.0, difficulty: medium }
measured: { km: 18.7, ascent_m: 540, descent_m: 340, max_elevation_m: 963 }
track_slices:
  - { track_id: ES04a_31a, from_km: 0.0, to_km: 18.7, reversed: true }
villages:
  - { name: Laza, km: 0, lat: 42.06102, lng: -7.46453, elevation_m: 464, municipality_id: '32039' }
  - { name: Soutelo Verde, km: 3.2, lat: 42.0762, lng: -7.49544, elevation_m: 495, municipality_id: '32039' }
  - { name: Tamicelas, km: 6.1, lat: 42.09909, lng: -7.50723, elevation_m: 541, municipality_id: '32039' }
  - { name: A Albergaría, km: 11.4, lat: 42.12207, lng: -7.55155, elevation_m: 899, municipality_id: '32039', aliases: [Alberguería] }
  - { name: O Veredo, km: 15.1, lat: 42.14116, lng: -7.5841, elevation_m: 887, municipality_id: '32078' }
  - { name: Vilar de Barrio, km: 18.7, lat: 42.16039, lng: -7.61089, elevation_m: 665, municipality_id: '32089', aliases: [Villar de Barrio] }
waypoints:
  - { km: 7.7, lat: 42.1047, lng: -7.5186, elevation_m: 729 }
  - { km: 10.2, lat: 42.1146, lng: -7.5418, elevation_m: 908 }
  - { km: 14.3, lat: 42.1367, lng: -7.5777, elevation_m: 963 }
  - { km: 17.2, lat: 42.1507, lng: -7.6006, elevation_m: 653 }
