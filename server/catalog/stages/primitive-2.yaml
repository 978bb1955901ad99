# Paradavella to Castroverde
official: { km: 19.8, difficulty: medium_low }
measured: { km: 20.3, ascent_m: 630, descent_m: 740, max_elevation_m: 934 }
track_slices:
  - { track_id: ES05a_08a, from_km: 12.25, to_km: 24.431 }
  - { track_id: ES05a_09a, from_km: 0.0, to_km: 8.14 }
villages:
  - { name: Paradavella, km: 0, lat: 43.07759, lng: -7.17403, elevation_m: 690, municipality_id: '27018' }
  - { name: A Calzada, km: 1.8, lat: 43.06907, lng: -7.17301, elevation_m: 708, municipality_id: '27018' }
  - { name: A Lastra, km: 5.0, lat: 43.05055, lng: -7.1833, elevation_m: 803, municipality_id: '27004' }
  - { name: A Fontaneira, km: 7.5, lat: 43.03387, lng: -7.19994, elevation_m: 901, municipality_id: '27004' }
  - { name: O Cádavo, km: 12.3, lat: 43.01519, lng: -7.24527, elevation_m: 719, municipality_id: '27004', aliases: [Cádavo Baleira] }
  - { name: Vilabade, km: 18.4, lat: 43.0358, lng: -7.30055, elevation_m: 672, municipality_id: '27011', aliases: [Villabad] }
  - { name: Castroverde, km: 20.3, lat: 43.02947, lng: -7.32112, elevation_m: 580, municipality_id: '27011' }
waypoints:
  - { km: 1.2, lat: 43.0717, lng: -7.1774, elevation_m: 752 }
  - { km: 3.6, lat: 43.0572, lng: -7.1729, elevation_m: 666 }
  - { km: 4.5, lat: 43.0519, lng: -7.1784, elevation_m: 814 }
  - { km: 6.3, lat: 43.0419, lng: -7.1929, elevation_m: 929 }
  - { km: 8.9, lat: 43.0253, lng: -7.2095, elevation_m: 843 }
  - { km: 10.1, lat: 43.0225, lng: -7.2228, elevation_m: 902 }
  - { km: 13.1, lat: 43.013, lng: -7.2534, elevation_m: 715 }
  - { km: 14.0, lat: 43.0116, lng: -7.2641, elevation_m: 819 }
  - { km: 16.1, lat: 43.0247, lng: -7.281, elevation_m: 866 }
