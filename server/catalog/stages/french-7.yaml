# Arzúa to Arca (O Pino)
official: { km: 18.4, duration_min: 275, difficulty: low }
measured: { km: 18.3, ascent_m: 290, descent_m: 420, max_elevation_m: 409 }
track_slices:
  - { track_id: ES01c_31a, from_km: 0.0, to_km: 18.35 }
villages:
  - { name: Arzúa, km: 0, lat: 42.92624, lng: -8.16387, elevation_m: 382, municipality_id: '15006' }
  - { name: Pregontoño, km: 2.2, lat: 42.92244, lng: -8.18661, elevation_m: 340, municipality_id: '15006' }
  - { name: A Calzada, km: 5.7, lat: 42.92524, lng: -8.22332, elevation_m: 388, municipality_id: '15006' }
  - { name: A Calle, km: 7.6, lat: 42.91785, lng: -8.24315, elevation_m: 338, municipality_id: '15066' }
  - { name: A Salceda, km: 10.9, lat: 42.92633, lng: -8.28002, elevation_m: 362, municipality_id: '15066' }
  - { name: A Brea, km: 13.3, lat: 42.91891, lng: -8.30551, elevation_m: 374, municipality_id: '15066' }
  - { name: Santa Irene, km: 15.9, lat: 42.91654, lng: -8.33179, elevation_m: 373, municipality_id: '15066' }
  - { name: Arca (O Pino), km: 18.3, lat: 42.91209, lng: -8.35765, elevation_m: 261, municipality_id: '15066', aliases: [O Pedrouzo, El Pino] }
