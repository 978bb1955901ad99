# Santiago de Abres to Mondoñedo
official: { km: 31.2, difficulty: medium }
measured: { km: 33.2, ascent_m: 1070, descent_m: 940, max_elevation_m: 508 }
track_slices:
  - { track_id: ES03a_26b, from_km: 0.0, to_km: 24.419, reversed: true }
  - { track_id: ES03a_27a, from_km: 0.0, to_km: 8.7 }
villages:
  - { name: Santiago de Abres, km: 0, lat: 43.44082, lng: -7.09985, elevation_m: 6, municipality_id: '27061' }
  - { name: A Retorta, km: 1.8, lat: 43.43755, lng: -7.11586, elevation_m: 66, municipality_id: '27061' }
  - { name: Pedroselle, km: 3.8, lat: 43.43796, lng: -7.12942, elevation_m: 141, municipality_id: '27061' }
  - { name: Olgueira, km: 5.6, lat: 43.43436, lng: -7.1433, elevation_m: 96, municipality_id: '27061' }
  - { name: O Rego Rubio, km: 8.5, lat: 43.44094, lng: -7.16749, elevation_m: 97, municipality_id: '27061' }
  - { name: Trabada, km: 11.3, lat: 43.44716, lng: -7.19429, elevation_m: 205, municipality_id: '27061' }
  - { name: A Ribela, km: 13.3, lat: 43.44534, lng: -7.21314, elevation_m: 197, municipality_id: '27061' }
  - { name: Órrea, km: 15.3, lat: 43.4538, lng: -7.23, elevation_m: 297, municipality_id: '27061' }
  - { name: Salgueiro de Baixo, km: 21.1, lat: 43.46337, lng: -7.28002, elevation_m: 181, municipality_id: '27027' }
  - { name: A Condomiña, km: 22.6, lat: 43.46348, lng: -7.28869, elevation_m: 94, municipality_id: '27027' }
  - { name: Vilanova de Lourenzá, km: 24.3, lat: 43.47083, lng: -7.29846, elevation_m: 56, municipality_id: '27027', aliases: [Villanueva de Lorenzana] }
  - { name: Arroxo, km: 26.9, lat: 43.45615, lng: -7.31826, elevation_m: 227, municipality_id: '27027' }
  - { name: San Pedro, km: 29.6, lat: 43.44696, lng: -7.34089, elevation_m: 177, municipality_id: '27030' }
  - { name: Mondoñedo, km: 33.2, lat: 43.42916, lng: -7.36223, elevation_m: 130, municipality_id: '27030' }
waypoints:
  - { km: 6.0, lat: 43.4361, lng: -7.1463, elevation_m: 49 }
  - { km: 12.0, lat: 43.445, lng: -7.2013, elevation_m: 153 }
  - { km: 14.6, lat: 43.4514, lng: -7.2247, elevation_m: 209 }
  - { km: 17.6, lat: 43.4631, lng: -7.2392, elevation_m: 445 }
  - { km: 18.7, lat: 43.4611, lng: -7.2515, elevation_m: 507 }
  - { km: 22.2, lat: 43.4611, lng: -7.2889, elevation_m: 65 }
  - { km: 31.5, lat: 43.4418, lng: -7.3525, elevation_m: 89 }
