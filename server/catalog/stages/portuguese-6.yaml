# Padrón to Santiago de Compostela
official: { km: 25.2, duration_min: 300, difficulty: low }
measured: { km: 25.3, ascent_m: 450, descent_m: 190, max_elevation_m: 270 }
track_slices:
  - { track_id: ES02a_06a, from_km: 0.0, to_km: 25.316 }
villages:
  - { name: Padrón, km: 0, lat: 42.73891, lng: -8.6616, elevation_m: 9, municipality_id: '15065' }
  - { name: Iria Flavia, km: 1.0, lat: 42.74639, lng: -8.65468, elevation_m: 11, municipality_id: '15065' }
  - { name: Quintáns, km: 3.2, lat: 42.76107, lng: -8.65235, elevation_m: 11, municipality_id: '15065' }
  - { name: A Escravitude, km: 6.3, lat: 42.78347, lng: -8.64997, elevation_m: 32, municipality_id: '15065', aliases: [La Esclavitud] }
  - { name: A Picaraña, km: 9.3, lat: 42.80121, lng: -8.63887, elevation_m: 44, municipality_id: '15065' }
  - { name: O Faramello, km: 11.0, lat: 42.80979, lng: -8.6273, elevation_m: 69, municipality_id: '15082' }
  - { name: A Casalonga, km: 13.5, lat: 42.8222, lng: -8.61134, elevation_m: 129, municipality_id: '15082' }
  - { name: O Milladoiro, km: 17.8, lat: 42.84495, lng: -8.57822, elevation_m: 248, municipality_id: '15002' }
  - { name: A Rocha Vella, km: 20.3, lat: 42.85946, lng: -8.57723, elevation_m: 206, municipality_id: '15078' }
  - { name: A Volta do Castro, km: 22.3, lat: 42.86218, lng: -8.56703, elevation_m: 185, municipality_id: '15078' }
  - { name: Santiago de Compostela, km: 25.3, lat: 42.8806, lng: -8.54366, elevation_m: 270, municipality_id: '15078', aliases: [Compostela] }
waypoints:
  - { km: 21.2, lat: 42.866, lng: -8.5751, elevation_m: 164 }
