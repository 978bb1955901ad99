# A Gudiña to Verín
official: { km: 41.7, difficulty: medium }
measured: { km: 40.5, ascent_m: 690, descent_m: 1280, max_elevation_m: 979 }
track_slices:
  - { track_id: ES04a_30b, from_km: 0.0, to_km: 40.455 }
villages:
  - { name: A Gudiña, km: 0, lat: 42.06101, lng: -7.141, elevation_m: 979, municipality_id: '32034', aliases: [La Gudiña] }
  - { name: O Mesón de Herosa, km: 5.4, lat: 42.03038, lng: -7.18154, elevation_m: 894, municipality_id: '32034' }
  - { name: O Mente, km: 14.1, lat: 41.99955, lng: -7.23796, elevation_m: 674, municipality_id: '32071' }
  - { name: O Navallo, km: 16.3, lat: 41.99142, lng: -7.25517, elevation_m: 787, municipality_id: '32071' }
  - { name: As Vendas da Barreira, km: 18.7, lat: 41.98599, lng: -7.27826, elevation_m: 847, municipality_id: '32071' }
  - { name: A Veiguiña, km: 21.0, lat: 41.99233, lng: -7.29689, elevation_m: 743, municipality_id: '32071' }
  - { name: Sarreaus, km: 22.9, lat: 41.99359, lng: -7.31594, elevation_m: 819, municipality_id: '32071' }
  - { name: Mirós, km: 25.6, lat: 41.9855, lng: -7.33481, elevation_m: 893, municipality_id: '32071' }
  - { name: Fumaces, km: 29.3, lat: 41.9569, lng: -7.33792, elevation_m: 856, municipality_id: '32071' }
  - { name: Verín, km: 40.5, lat: 41.94059, lng: -7.44296, elevation_m: 383, municipality_id: '32085' }
waypoints:
  - { km: 3.2, lat: 42.0422, lng: -7.1647, elevation_m: 863 }
  - { km: 6.8, lat: 42.0212, lng: -7.1911, elevation_m: 904 }
  - { km: 9.5, lat: 42.0032, lng: -7.2089, elevation_m: 752 }
  - { km: 12.0, lat: 42.0011, lng: -7.2299, elevation_m: 773 }
  - { km: 17.9, lat: 41.9886, lng: -7.2716, elevation_m: 874 }
  - { km: 19.8, lat: 41.9868, lng: -7.2904, elevation_m: 867 }
  - { km: 27.9, lat: 41.9677, lng: -7.3367, elevation_m: 960 }
  - { km: 35.6, lat: 41.9525, lng: -7.3951, elevation_m: 528 }
  - { km: 36.7, lat: 41.9452, lng: -7.4028, elevation_m: 462 }
