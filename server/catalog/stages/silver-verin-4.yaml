# Allariz to Ourense
official: { km: 22.6, difficulty: medium }
measured: { km: 22.6, ascent_m: 290, descent_m: 610, max_elevation_m: 615 }
track_slices:
  - { track_id: ES04a_33b, from_km: 0.0, to_km: 22.584 }
villages:
  - { name: Allariz, km: 0, lat: 42.18789, lng: -7.80256, elevation_m: 449, municipality_id: '32001' }
  - { name: Roiriz de Abaixo, km: 2.4, lat: 42.2051, lng: -7.79921, elevation_m: 462, municipality_id: '32001' }
  - { name: San Breixo de Espiñeiros, km: 5.1, lat: 42.21866, lng: -7.78206, elevation_m: 528, municipality_id: '32001' }
  - { name: A Vila, km: 7.7, lat: 42.23757, lng: -7.79007, elevation_m: 588, municipality_id: '32001' }
  - { name: Abeledo, km: 10.1, lat: 42.25265, lng: -7.79519, elevation_m: 368, municipality_id: '32079' }
  - { name: Pereiras, km: 11.8, lat: 42.26496, lng: -7.7985, elevation_m: 350, municipality_id: '32079' }
  - { name: A Castellana, km: 14.0, lat: 42.27907, lng: -7.81686, elevation_m: 304, municipality_id: '32075' }
  - { name: Reboredo, km: 16.2, lat: 42.29032, lng: -7.83461, elevation_m: 275, municipality_id: '32075' }
  - { name: Seixalbo, km: 18.8, lat: 42.30474, lng: -7.85494, elevation_m: 202, municipality_id: '32054', aliases: [Sejalvo] }
  - { name: Ourense, km: 22.6, lat: 42.33436, lng: -7.86579, elevation_m: 116, municipality_id: '32054', aliases: [Orense] }
waypoints:
  - { km: 5.9, lat: 42.2249, lng: -7.7798, elevation_m: 613 }
  - { km: 17.1, lat: 42.2947, lng: -7.8419, elevation_m: 307 }
