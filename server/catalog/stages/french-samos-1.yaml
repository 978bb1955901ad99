# Triacastela to Sarria
official: { km: 25.1, difficulty: medium_low }
measured: { km: 24.8, ascent_m: 390, descent_m: 620, max_elevation_m: 679 }
track_slices:
  - { track_id: ES01c_27a, from_km: 0.0, to_km: 0.67 }
  - { track_id: ES01c_27b, from_km: 0.0, to_km: 19.447 }
  - { track_id: ES01c_27a, from_km: 13.2, to_km: 17.852 }
villages:
  - { name: Triacastela, km: 0, lat: 42.75609, lng: -7.23566, elevation_m: 679, municipality_id: '27062' }
  - { name: Lusío, km: 4.9, lat: 42.73952, lng: -7.27996, elevation_m: 583, municipality_id: '27055' }
  - { name: Renche, km: 6.0, lat: 42.73984, lng: -7.29095, elevation_m: 594, municipality_id: '27055' }
  - { name: Freituxe, km: 7.7, lat: 42.7422, lng: -7.30801, elevation_m: 575, municipality_id: '27055' }
  - { name: Samos, km: 10.3, lat: 42.73066, lng: -7.32659, elevation_m: 529, municipality_id: '27055' }
  - { name: Teiguín, km: 12.0, lat: 42.72436, lng: -7.34138, elevation_m: 513, municipality_id: '27055' }
  - { name: Gorolfe, km: 14.9, lat: 42.74002, lng: -7.35509, elevation_m: 505, municipality_id: '27055' }
  - { name: Sivil, km: 18.2, lat: 42.76296, lng: -7.35003, elevation_m: 488, municipality_id: '27055' }
  - { name: Aguiada, km: 20.2, lat: 42.77374, lng: -7.36237, elevation_m: 495, municipality_id: '27057' }
  - { name: O Carballal, km: 22.5, lat: 42.7752, lng: -7.38861, elevation_m: 450, municipality_id: '27057' }
  - { name: Sarria, km: 24.8, lat: 42.77742, lng: -7.41483, elevation_m: 454, municipality_id: '27057' }
waypoints:
  - { km: 8.7, lat: 42.7375, lng: -7.3148, elevation_m: 549 }
  - { km: 9.4, lat: 42.735, lng: -7.3214, elevation_m: 611 }
  - { km: 13.7, lat: 42.7357, lng: -7.3463, elevation_m: 562 }
