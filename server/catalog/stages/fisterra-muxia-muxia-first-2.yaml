# Muxía to Fisterra
to_name: Fisterra
official: { km: 32.0, duration_min: 485, difficulty: medium_high }
measured: { km: 31.3, ascent_m: 670, descent_m: 570, max_elevation_m: 264 }
track_slices:
  - { track_id: ES07a_03c, from_km: 0.0, to_km: 14.905 }
  - { track_id: ES07a_03d, from_km: 0.0, to_km: 12.444 }
  - { track_id: ES07a_04a, from_km: 10.13, to_km: 14.064 }
villages:
  - { name: Muxía, km: 0, lat: 43.11144, lng: -9.2195, elevation_m: 26, municipality_id: '15052', aliases: [Mugía] }
  - { name: Xurarantes, km: 4.0, lat: 43.07879, lng: -9.21254, elevation_m: 96, municipality_id: '15052' }
  - { name: Morquintián, km: 8.7, lat: 43.04719, lng: -9.23242, elevation_m: 165, municipality_id: '15052' }
  - { name: Frixe, km: 12.9, lat: 43.01155, lng: -9.23166, elevation_m: 67, municipality_id: '15052' }
  - { name: Lires, km: 14.8, lat: 42.99818, lng: -9.24397, elevation_m: 27, municipality_id: '15023' }
  - { name: A Canosa, km: 16.6, lat: 42.98663, lng: -9.24809, elevation_m: 51, municipality_id: '15023' }
  - { name: Padrís, km: 18.8, lat: 42.97209, lng: -9.25133, elevation_m: 83, municipality_id: '15037' }
  - { name: Buxán, km: 21.3, lat: 42.95601, lng: -9.26324, elevation_m: 86, municipality_id: '15037' }
  - { name: San Salvador de Duio, km: 24.1, lat: 42.93638, lng: -9.26923, elevation_m: 33, municipality_id: '15037' }
  - { name: Fisterra, km: 28.1, lat: 42.90648, lng: -9.26379, elevation_m: 21, municipality_id: '15037', aliases: [Finisterre] }
  - { name: Cabo Fisterra, km: 31.3, lat: 42.8825, lng: -9.27165, elevation_m: 121, municipality_id: '15037', aliases: [Cabo Finisterre, Faro de Fisterra] }
waypoints:
  - { km: 2.9, lat: 43.0863, lng: -9.2178, elevation_m: 22 }
  - { km: 6.2, lat: 43.0654, lng: -9.2258, elevation_m: 262 }
  - { km: 17.3, lat: 42.9846, lng: -9.2534, elevation_m: 108 }
  - { km: 19.9, lat: 42.9648, lng: -9.257, elevation_m: 30 }
  - { km: 22.9, lat: 42.946, lng: -9.2644, elevation_m: 130 }
