# Bendoiro to Outeiro
official: { km: 33.6, difficulty: medium }
measured: { km: 33.6, ascent_m: 630, descent_m: 820, max_elevation_m: 491 }
track_slices:
  - { track_id: ES04a_36a, from_km: 18.36, to_km: 27.891, reversed: true }
  - { track_id: ES04a_37a, from_km: 0.0, to_km: 19.86, reversed: true }
  - { track_id: ES04a_38a, from_km: 0.0, to_km: 4.2, reversed: true }
villages:
  - { name: Bendoiro, km: 0, lat: 42.67643, lng: -8.16455, elevation_m: 471, municipality_id: '36024', aliases: [A Laxe] }
  - { name: Prado, km: 2.2, lat: 42.68324, lng: -8.18566, elevation_m: 436, municipality_id: '36024' }
  - { name: A Ponte Taboada, km: 4.8, lat: 42.68115, lng: -8.21062, elevation_m: 375, municipality_id: '36052' }
  - { name: Trasfontao, km: 7.5, lat: 42.68718, lng: -8.23377, elevation_m: 465, municipality_id: '36052' }
  - { name: Silleda, km: 9.5, lat: 42.69798, lng: -8.24664, elevation_m: 488, municipality_id: '36052' }
  - { name: San Fiz, km: 11.7, lat: 42.70515, lng: -8.26687, elevation_m: 407, municipality_id: '36052' }
  - { name: Cornado, km: 14.4, lat: 42.71905, lng: -8.28772, elevation_m: 351, municipality_id: '36052' }
  - { name: A Bandeira, km: 16.4, lat: 42.72894, lng: -8.3029, elevation_m: 352, municipality_id: '36052', aliases: [Bandera] }
  - { name: A Casela, km: 18.0, lat: 42.73849, lng: -8.31277, elevation_m: 268, municipality_id: '36052' }
  - { name: O Monte, km: 19.8, lat: 42.74665, lng: -8.33071, elevation_m: 289, municipality_id: '36052' }
  - { name: Dornelas, km: 21.7, lat: 42.75704, lng: -8.33737, elevation_m: 286, municipality_id: '36052' }
  - { name: Penaporrín, km: 23.6, lat: 42.75533, lng: -8.35776, elevation_m: 323, municipality_id: '36017' }
  - { name: A Carballeira, km: 25.6, lat: 42.76682, lng: -8.37571, elevation_m: 292, municipality_id: '36017' }
  - { name: Castro, km: 27.5, lat: 42.77961, lng: -8.38641, elevation_m: 222, municipality_id: '36017' }
  - { name: A Ponte Ulla, km: 29.5, lat: 42.77821, lng: -8.40297, elevation_m: 65, municipality_id: '15089', aliases: [Puente Ulla] }
  - { name: Outeiro, km: 33.6, lat: 42.79096, lng: -8.43255, elevation_m: 284, municipality_id: '15089', aliases: [O Outeiro, Vedra] }
waypoints:
  - { km: 31.4, lat: 42.7772, lng: -8.4217, elevation_m: 189 }
