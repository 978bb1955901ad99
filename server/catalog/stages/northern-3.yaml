# Abadín to Vilalba
official: { km: 20.6, duration_min: 310, difficulty: medium }
measured: { km: 20.8, ascent_m: 250, descent_m: 290, max_elevation_m: 542 }
track_slices:
  - { track_id: ES03a_28a, from_km: 0.8, to_km: 21.614, reversed: true }
villages:
  - { name: Abadín, km: 0, lat: 43.36346, lng: -7.47549, elevation_m: 508, municipality_id: '27001' }
  - { name: Ponterroxal, km: 2.6, lat: 43.35857, lng: -7.50122, elevation_m: 495, municipality_id: '27001' }
  - { name: As Paredes, km: 5.8, lat: 43.34427, lng: -7.53138, elevation_m: 484, municipality_id: '27001' }
  - { name: Martiñán de Arriba, km: 8.6, lat: 43.33451, lng: -7.55884, elevation_m: 433, municipality_id: '27065' }
  - { name: A Cruz, km: 10.7, lat: 43.32327, lng: -7.57845, elevation_m: 444, municipality_id: '27065' }
  - { name: O Fontao, km: 13.0, lat: 43.31755, lng: -7.6037, elevation_m: 472, municipality_id: '27065' }
  - { name: Goiriz, km: 14.9, lat: 43.31692, lng: -7.62553, elevation_m: 490, municipality_id: '27065' }
  - { name: A Casilla, km: 17.4, lat: 43.31315, lng: -7.65071, elevation_m: 481, municipality_id: '27065' }
  - { name: Vilalba, km: 20.8, lat: 43.29886, lng: -7.68176, elevation_m: 468, municipality_id: '27065', aliases: [Villalba] }
waypoints:
  - { km: 4.1, lat: 43.3507, lng: -7.5146, elevation_m: 542 }
