# San Romao da Retorta to Melide
official: { km: 28.4, duration_min: 430, difficulty: medium }
measured: { km: 28.5, ascent_m: 560, descent_m: 680, max_elevation_m: 709 }
track_slices:
  - { track_id: ES05a_11a, from_km: 0.0, to_km: 28.467 }
villages:
  - { name: San Romao da Retorta, km: 0, lat: 42.95561, lng: -7.73706, elevation_m: 571, municipality_id: '27023', aliases: [San Román de la Retorta] }
  - { name: A Grela, km: 3.7, lat: 42.95015, lng: -7.77403, elevation_m: 521, municipality_id: '27020' }
  - { name: O Pacio, km: 5.7, lat: 42.95152, lng: -7.79309, elevation_m: 542, municipality_id: '27020' }
  - { name: A Ponte Ferreira, km: 8.1, lat: 42.9467, lng: -7.81667, elevation_m: 525, municipality_id: '27040' }
  - { name: A Leboreira, km: 10.7, lat: 42.94379, lng: -7.84568, elevation_m: 606, municipality_id: '27040' }
  - { name: Montecelo, km: 12.2, lat: 42.94155, lng: -7.8618, elevation_m: 572, municipality_id: '27040' }
  - { name: As Seixas, km: 14.0, lat: 42.94267, lng: -7.88185, elevation_m: 581, municipality_id: '27040' }
  - { name: O Hospital das Seixas, km: 16.8, lat: 42.9501, lng: -7.89977, elevation_m: 655, municipality_id: '27040' }
  - { name: Vilouriz, km: 20.0, lat: 42.94258, lng: -7.93371, elevation_m: 567, municipality_id: '15083' }
  - { name: A Eirixe, km: 21.8, lat: 42.94329, lng: -7.95217, elevation_m: 500, municipality_id: '15083' }
  - { name: O Curutelo, km: 24.4, lat: 42.93477, lng: -7.98001, elevation_m: 443, municipality_id: '15046' }
  - { name: O Campiño, km: 27.0, lat: 42.92609, lng: -8.00751, elevation_m: 450, municipality_id: '15046' }
  - { name: Melide, km: 28.5, lat: 42.91515, lng: -8.01653, elevation_m: 454, municipality_id: '15046', aliases: [Mellid] }
waypoints:
  - { km: 2.3, lat: 42.9534, lng: -7.7587, elevation_m: 618 }
  - { km: 4.6, lat: 42.9532, lng: -7.7825, elevation_m: 579 }
  - { km: 15.5, lat: 42.9415, lng: -7.8972, elevation_m: 638 }
  - { km: 17.6, lat: 42.9509, lng: -7.9087, elevation_m: 708 }
  - { km: 21.3, lat: 42.9419, lng: -7.9474, elevation_m: 473 }
