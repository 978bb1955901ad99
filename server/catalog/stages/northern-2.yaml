# Vilanova de Lourenzá to Abadín
official: { km: 21.9, duration_min: 330, difficulty: medium }
measured: { km: 25.3, ascent_m: 950, descent_m: 490, max_elevation_m: 561 }
track_slices:
  - { track_id: ES03a_27a, from_km: 0.0, to_km: 24.509 }
  - { track_id: ES03a_28a, from_km: 0.0, to_km: 0.8, reversed: true }
villages:
  - { name: Vilanova de Lourenzá, km: 0, lat: 43.47058, lng: -7.29885, elevation_m: 56, municipality_id: '27027', aliases: [Villanueva de Lorenzana] }
  - { name: Arroxo, km: 2.4, lat: 43.45615, lng: -7.31826, elevation_m: 226, municipality_id: '27027' }
  - { name: San Pedro, km: 5.0, lat: 43.44696, lng: -7.34089, elevation_m: 176, municipality_id: '27030' }
  - { name: San Paio, km: 6.6, lat: 43.44001, lng: -7.34974, elevation_m: 123, municipality_id: '27030' }
  - { name: Mondoñedo, km: 8.8, lat: 43.42967, lng: -7.36388, elevation_m: 129, municipality_id: '27030' }
  - { name: Maariz, km: 11.7, lat: 43.41049, lng: -7.36661, elevation_m: 273, municipality_id: '27030' }
  - { name: O Vilar, km: 13.8, lat: 43.39677, lng: -7.37804, elevation_m: 310, municipality_id: '27030' }
  - { name: Lousada, km: 17.8, lat: 43.38442, lng: -7.41408, elevation_m: 388, municipality_id: '27030' }
  - { name: A Xesta, km: 20.3, lat: 43.37998, lng: -7.43137, elevation_m: 544, municipality_id: '27001' }
  - { name: A Casanova, km: 22.2, lat: 43.37788, lng: -7.44782, elevation_m: 559, municipality_id: '27001' }
  - { name: Gontán, km: 24.5, lat: 43.36744, lng: -7.46861, elevation_m: 480, municipality_id: '27001' }
  - { name: Abadín, km: 25.3, lat: 43.36346, lng: -7.47549, elevation_m: 508, municipality_id: '27001' }
waypoints:
  - { km: 10.4, lat: 43.42, lng: -7.3644, elevation_m: 256 }
