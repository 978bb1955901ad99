# Alto do Acevo to Paradavella
official: { km: 24.6, difficulty: low }
measured: { km: 24.5, ascent_m: 490, descent_m: 910, max_elevation_m: 1113 }
track_slices:
  - { track_id: ES05a_07a, from_km: 13.19, to_km: 25.446 }
  - { track_id: ES05a_08a, from_km: 0.0, to_km: 12.25 }
villages:
  - { name: Alto do Acevo, km: 0, lat: 43.14641, lng: -6.96245, elevation_m: 1112, municipality_id: '27018', aliases: [Puerto del Acebo] }
  - { name: Cabreira, km: 2.8, lat: 43.1361, lng: -6.98696, elevation_m: 984, municipality_id: '27018' }
  - { name: Fonfría, km: 4.9, lat: 43.14845, lng: -7.00208, elevation_m: 947, municipality_id: '27018' }
  - { name: Silvela, km: 8.0, lat: 43.14277, lng: -7.03218, elevation_m: 863, municipality_id: '27018' }
  - { name: Paradanova, km: 10.7, lat: 43.13489, lng: -7.0561, elevation_m: 842, municipality_id: '27018' }
  - { name: A Fonsagrada, km: 12.3, lat: 43.12483, lng: -7.06766, elevation_m: 960, municipality_id: '27018', aliases: [Fonsagrada] }
  - { name: Pedrafitelas, km: 18.1, lat: 43.1029, lng: -7.12081, elevation_m: 939, municipality_id: '27018' }
  - { name: Montouto, km: 19.6, lat: 43.09833, lng: -7.13206, elevation_m: 972, municipality_id: '27018' }
  - { name: Paradavella, km: 24.5, lat: 43.07759, lng: -7.17403, elevation_m: 690, municipality_id: '27018' }
waypoints:
  - { km: 0.6, lat: 43.1438, lng: -6.968, elevation_m: 1023 }
  - { km: 5.9, lat: 43.1466, lng: -7.0126, elevation_m: 965 }
  - { km: 9.5, lat: 43.1373, lng: -7.0463, elevation_m: 901 }
  - { km: 11.2, lat: 43.132, lng: -7.0608, elevation_m: 830 }
  - { km: 14.8, lat: 43.1128, lng: -7.0879, elevation_m: 856 }
  - { km: 20.9, lat: 43.0945, lng: -7.1445, elevation_m: 1023 }
