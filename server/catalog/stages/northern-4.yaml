# Vilalba to Baamonde
official: { km: 19.0, duration_min: 285, difficulty: medium }
measured: { km: 19.7, ascent_m: 240, descent_m: 300, max_elevation_m: 520 }
track_slices:
  - { track_id: ES03a_29a, from_km: 0.0, to_km: 19.681, reversed: true }
villages:
  - { name: Vilalba, km: 0, lat: 43.29886, lng: -7.68176, elevation_m: 468, municipality_id: '27065', aliases: [Villalba] }
  - { name: O Camiño, km: 3.1, lat: 43.28111, lng: -7.7033, elevation_m: 463, municipality_id: '27065' }
  - { name: As Turbelas, km: 4.9, lat: 43.26858, lng: -7.71041, elevation_m: 517, municipality_id: '27065' }
  - { name: Carralmaior, km: 6.5, lat: 43.25622, lng: -7.71653, elevation_m: 467, municipality_id: '27065' }
  - { name: Carlete, km: 8.0, lat: 43.2455, lng: -7.72422, elevation_m: 454, municipality_id: '27065' }
  - { name: Ponte de Sa, km: 10.1, lat: 43.23346, lng: -7.73412, elevation_m: 411, municipality_id: '27065' }
  - { name: As Penas, km: 11.8, lat: 43.22031, lng: -7.7277, elevation_m: 417, municipality_id: '27022' }
  - { name: Fontefría, km: 13.5, lat: 43.207, lng: -7.72976, elevation_m: 425, municipality_id: '27022' }
  - { name: Ferreira, km: 15.2, lat: 43.20417, lng: -7.7474, elevation_m: 436, municipality_id: '27022' }
  - { name: A Rega, km: 17.9, lat: 43.18328, lng: -7.75379, elevation_m: 429, municipality_id: '27007' }
  - { name: Baamonde, km: 19.7, lat: 43.17442, lng: -7.75731, elevation_m: 409, municipality_id: '27007', aliases: [Bahamonde] }
waypoints:
  - { km: 2.4, lat: 43.285, lng: -7.6992, elevation_m: 411 }
