# Sobrado dos Monxes to Arzúa
official: { km: 22.2, duration_min: 330, difficulty: medium }
measured: { km: 22.2, ascent_m: 250, descent_m: 370, max_elevation_m: 560 }
track_slices:
  - { track_id: ES03a_31a, from_km: 0.0, to_km: 21.908, reversed: true }
  - { track_id: ES01c_30a, from_km: 28.47, to_km: 28.777 }
villages:
  - { name: Sobrado dos Monxes, km: 0, lat: 43.04063, lng: -8.02241, elevation_m: 506, municipality_id: '15080', aliases: [Sobrado de los Monjes] }
  - { name: Vilarchao, km: 2.1, lat: 43.02893, lng: -8.03749, elevation_m: 496, municipality_id: '15080' }
  - { name: O Peroxil, km: 3.7, lat: 43.02046, lng: -8.05461, elevation_m: 547, municipality_id: '15080' }
  - { name: Madelos, km: 5.9, lat: 43.01629, lng: -8.07721, elevation_m: 507, municipality_id: '15080' }
  - { name: As Corredoiras, km: 8.6, lat: 43.01614, lng: -8.10562, elevation_m: 465, municipality_id: '15010' }
  - { name: Boimil, km: 9.7, lat: 43.01587, lng: -8.11763, elevation_m: 477, municipality_id: '15010' }
  - { name: Boimorto, km: 11.7, lat: 43.00228, lng: -8.13273, elevation_m: 485, municipality_id: '15010', aliases: [A Gándara] }
  - { name: Valiños, km: 13.5, lat: 42.99163, lng: -8.14625, elevation_m: 419, municipality_id: '15010' }
  - { name: As Galiñeiras, km: 15.9, lat: 42.97489, lng: -8.15759, elevation_m: 376, municipality_id: '15010' }
  - { name: A Trapa, km: 18.1, lat: 42.95814, lng: -8.14888, elevation_m: 341, municipality_id: '15006' }
  - { name: O Viso, km: 20.4, lat: 42.93751, lng: -8.15254, elevation_m: 349, municipality_id: '15006' }
  - { name: Arzúa, km: 22.2, lat: 42.92624, lng: -8.16385, elevation_m: 382, municipality_id: '15006' }
waypoints:
  - { km: 21.2, lat: 42.9318, lng: -8.1563, elevation_m: 412 }
