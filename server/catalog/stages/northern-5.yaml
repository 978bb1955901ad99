# Baamonde to Sobrado dos Monxes
official: { km: 40.2, duration_min: 445, difficulty: medium_low }
measured: { km: 40.3, ascent_m: 660, descent_m: 560, max_elevation_m: 710 }
track_slices:
  - { track_id: ES03a_30a, from_km: 0.0, to_km: 40.314, reversed: true }
villages:
  - { name: Baamonde, km: 0, lat: 43.17442, lng: -7.75731, elevation_m: 409, municipality_id: '27007', aliases: [Bahamonde] }
  - { name: Riocovo, km: 1.6, lat: 43.1733, lng: -7.77566, elevation_m: 403, municipality_id: '27007' }
  - { name: As Penas, km: 5.0, lat: 43.16529, lng: -7.81131, elevation_m: 476, municipality_id: '27022' }
  - { name: Digañe, km: 7.7, lat: 43.14573, lng: -7.82128, elevation_m: 451, municipality_id: '27022' }
  - { name: Aldar, km: 9.8, lat: 43.13202, lng: -7.81922, elevation_m: 460, municipality_id: '27022' }
  - { name: Seixón de Abaixo, km: 11.8, lat: 43.12041, lng: -7.81635, elevation_m: 455, municipality_id: '27020' }
  - { name: A Lagoa, km: 13.0, lat: 43.11701, lng: -7.82355, elevation_m: 447, municipality_id: '27020' }
  - { name: Miraz, km: 14.8, lat: 43.11375, lng: -7.84001, elevation_m: 454, municipality_id: '27020' }
  - { name: A Braña, km: 19.1, lat: 43.09694, lng: -7.88258, elevation_m: 576, municipality_id: '27020' }
  - { name: A Roxica, km: 25.0, lat: 43.06636, lng: -7.91183, elevation_m: 621, municipality_id: '27020' }
  - { name: A Travesa de Ledro, km: 26.9, lat: 43.05409, lng: -7.91869, elevation_m: 698, municipality_id: '27020' }
  - { name: Corteporcos, km: 28.9, lat: 43.04023, lng: -7.91118, elevation_m: 643, municipality_id: '27020' }
  - { name: O Marco das Pías, km: 31.7, lat: 43.03236, lng: -7.93117, elevation_m: 702, municipality_id: '15080' }
  - { name: O Mesón, km: 34.8, lat: 43.03776, lng: -7.96378, elevation_m: 637, municipality_id: '15080' }
  - { name: A Anuqueira, km: 36.8, lat: 43.03754, lng: -7.98274, elevation_m: 617, municipality_id: '15080' }
  - { name: Sobrado dos Monxes, km: 40.3, lat: 43.04063, lng: -8.02241, elevation_m: 506, municipality_id: '15080', aliases: [Sobrado de los Monjes] }
waypoints:
  - { km: 21.1, lat: 43.0803, lng: -7.8779, elevation_m: 617 }
  - { km: 30.1, lat: 43.033, lng: -7.9118, elevation_m: 690 }
  - { km: 33.7, lat: 43.039, lng: -7.9512, elevation_m: 606 }
