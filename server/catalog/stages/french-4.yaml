# Portomarín to Palas de Rei
official: { km: 25.1, difficulty: medium }
measured: { km: 25.0, ascent_m: 570, descent_m: 360, max_elevation_m: 724 }
track_slices:
  - { track_id: ES01c_29a, from_km: 0.0, to_km: 25.044 }
villages:
  - { name: Portomarín, km: 0, lat: 42.80497, lng: -7.61685, elevation_m: 348, municipality_id: '27049', aliases: [Puertomarín] }
  - { name: Os Montes, km: 2.9, lat: 42.80553, lng: -7.64307, elevation_m: 448, municipality_id: '27049' }
  - { name: Toxibó, km: 5.0, lat: 42.81284, lng: -7.6647, elevation_m: 500, municipality_id: '27049' }
  - { name: Gonzar, km: 8.1, lat: 42.82531, lng: -7.69614, elevation_m: 550, municipality_id: '27049' }
  - { name: Castromaior, km: 9.4, lat: 42.83209, lng: -7.70911, elevation_m: 600, municipality_id: '27049' }
  - { name: O Hospital da Cruz, km: 11.8, lat: 42.84065, lng: -7.73402, elevation_m: 676, municipality_id: '27049', aliases: [Hospital de la Cruz] }
  - { name: Vendas de Narón, km: 13.3, lat: 42.84425, lng: -7.74824, elevation_m: 703, municipality_id: '27049', aliases: [Ventas de Narón] }
  - { name: Ligonde, km: 16.4, lat: 42.8574, lng: -7.77876, elevation_m: 627, municipality_id: '27032' }
  - { name: A Eirexe de Ligonde, km: 17.4, lat: 42.86468, lng: -7.78678, elevation_m: 626, municipality_id: '27032', aliases: [Airexe] }
  - { name: Portos, km: 19.5, lat: 42.87355, lng: -7.80697, elevation_m: 580, municipality_id: '27040' }
  - { name: A Brea, km: 22.1, lat: 42.87586, lng: -7.83611, elevation_m: 619, municipality_id: '27040' }
  - { name: Palas de Rei, km: 25.0, lat: 42.87322, lng: -7.86897, elevation_m: 553, municipality_id: '27040', aliases: [Palas de Rey] }
waypoints:
  - { km: 0.8, lat: 42.8015, lng: -7.6223, elevation_m: 348 }
  - { km: 2.1, lat: 42.8031, lng: -7.6361, elevation_m: 468 }
  - { km: 10.2, lat: 42.834, lng: -7.7183, elevation_m: 684 }
  - { km: 18.5, lat: 42.8685, lng: -7.7979, elevation_m: 648 }
