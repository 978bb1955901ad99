# Arca (O Pino) to Santiago de Compostela
official: { km: 20.2, duration_min: 305, difficulty: medium }
measured: { km: 20.1, ascent_m: 320, descent_m: 320, max_elevation_m: 388 }
track_slices:
  - { track_id: ES01c_31a, from_km: 18.35, to_km: 19.33 }
  - { track_id: ES01c_32a, from_km: 0.0, to_km: 19.069 }
villages:
  - { name: Arca (O Pino), km: 0, lat: 42.91209, lng: -8.35765, elevation_m: 261, municipality_id: '15066', aliases: [O Pedrouzo, El Pino] }
  - { name: Santo Antón, km: 1.6, lat: 42.90638, lng: -8.37106, elevation_m: 272, municipality_id: '15066' }
  - { name: O Amenal, km: 3.6, lat: 42.90479, lng: -8.39136, elevation_m: 250, municipality_id: '15066' }
  - { name: San Paio, km: 7.8, lat: 42.9092, lng: -8.42626, elevation_m: 330, municipality_id: '15078' }
  - { name: A Lavacolla, km: 9.9, lat: 42.90024, lng: -8.44654, elevation_m: 298, municipality_id: '15078', aliases: [Labacolla] }
  - { name: Vilamaior, km: 11.3, lat: 42.89189, lng: -8.4503, elevation_m: 351, municipality_id: '15078' }
  - { name: San Marcos, km: 15.0, lat: 42.89174, lng: -8.49012, elevation_m: 361, municipality_id: '15078' }
  - { name: As Casas do Vento, km: 16.7, lat: 42.88586, lng: -8.50964, elevation_m: 275, municipality_id: '15078' }
  - { name: O Cotaredo, km: 18.4, lat: 42.88442, lng: -8.52912, elevation_m: 276, municipality_id: '15078' }
  - { name: Santiago de Compostela, km: 20.1, lat: 42.88066, lng: -8.54451, elevation_m: 259, municipality_id: '15078', aliases: [Compostela] }
waypoints:
  - { km: 5.7, lat: 42.908, lng: -8.4134, elevation_m: 365 }
  - { km: 6.4, lat: 42.9138, lng: -8.4143, elevation_m: 362 }
