# Fisterra to Muxía
official: { km: 28.7, duration_min: 435, difficulty: high }
measured: { km: 27.4, ascent_m: 550, descent_m: 550, max_elevation_m: 264 }
track_slices:
  - { track_id: ES07a_03d, from_km: 0.0, to_km: 12.444, reversed: true }
  - { track_id: ES07a_03c, from_km: 0.0, to_km: 14.905, reversed: true }
villages:
  - { name: Fisterra, km: 0, lat: 42.91289, lng: -9.26413, elevation_m: 21, municipality_id: '15037', aliases: [Finisterre] }
  - { name: San Salvador de Duio, km: 3.3, lat: 42.93638, lng: -9.26923, elevation_m: 34, municipality_id: '15037' }
  - { name: Buxán, km: 6.1, lat: 42.95601, lng: -9.26324, elevation_m: 87, municipality_id: '15037' }
  - { name: Castrexe, km: 7.6, lat: 42.96622, lng: -9.25677, elevation_m: 38, municipality_id: '15037' }
  - { name: A Canosa, km: 10.8, lat: 42.98663, lng: -9.24809, elevation_m: 52, municipality_id: '15023' }
  - { name: Lires, km: 12.6, lat: 42.99818, lng: -9.24397, elevation_m: 26, municipality_id: '15023' }
  - { name: Frixe, km: 14.5, lat: 43.01155, lng: -9.23166, elevation_m: 67, municipality_id: '15052' }
  - { name: Morquintián, km: 18.8, lat: 43.04719, lng: -9.23242, elevation_m: 166, municipality_id: '15052' }
  - { name: Xurarantes, km: 23.4, lat: 43.07879, lng: -9.21254, elevation_m: 96, municipality_id: '15052' }
  - { name: Muxía, km: 27.4, lat: 43.11143, lng: -9.21949, elevation_m: 26, municipality_id: '15052', aliases: [Mugía] }
waypoints:
  - { km: 4.5, lat: 42.946, lng: -9.2644, elevation_m: 129 }
  - { km: 10.0, lat: 42.9841, lng: -9.2538, elevation_m: 109 }
  - { km: 21.2, lat: 43.0654, lng: -9.2258, elevation_m: 262 }
  - { km: 24.5, lat: 43.0863, lng: -9.2178, elevation_m: 22 }
