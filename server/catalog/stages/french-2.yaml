# Triacastela to Sarria
official: { km: 17.9, difficulty: medium_low }
measured: { km: 17.9, ascent_m: 340, descent_m: 570, max_elevation_m: 896 }
track_slices:
  - { track_id: ES01c_27a, from_km: 0.0, to_km: 17.852 }
villages:
  - { name: Triacastela, km: 0, lat: 42.75609, lng: -7.23566, elevation_m: 679, municipality_id: '27062' }
  - { name: A Balsa, km: 2.6, lat: 42.7682, lng: -7.25541, elevation_m: 717, municipality_id: '27062' }
  - { name: San Xil, km: 4.1, lat: 42.76598, lng: -7.27019, elevation_m: 861, municipality_id: '27055' }
  - { name: Montán, km: 6.9, lat: 42.76726, lng: -7.29948, elevation_m: 749, municipality_id: '27055' }
  - { name: A Furela, km: 10.1, lat: 42.77399, lng: -7.32633, elevation_m: 664, municipality_id: '27055' }
  - { name: Pintín de Arriba, km: 11.3, lat: 42.77367, lng: -7.33929, elevation_m: 629, municipality_id: '27057' }
  - { name: Aguiada, km: 13.3, lat: 42.77374, lng: -7.36237, elevation_m: 495, municipality_id: '27057' }
  - { name: San Mamede, km: 14.5, lat: 42.77377, lng: -7.37652, elevation_m: 488, municipality_id: '27057' }
  - { name: As Campas, km: 16.1, lat: 42.77557, lng: -7.39522, elevation_m: 431, municipality_id: '27057' }
  - { name: Sarria, km: 17.9, lat: 42.77742, lng: -7.41483, elevation_m: 454, municipality_id: '27057' }
waypoints:
  - { km: 5.8, lat: 42.7676, lng: -7.2871, elevation_m: 896 }
