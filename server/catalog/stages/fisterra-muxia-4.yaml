# Corcubión to Fisterra
to_name: Fisterra
official: { km: 14.2, duration_min: 180, difficulty: high }
measured: { km: 14.1, ascent_m: 330, descent_m: 220, max_elevation_m: 130 }
track_slices:
  - { track_id: ES07a_04a, from_km: 0.0, to_km: 14.064 }
villages:
  - { name: Corcubión, km: 0, lat: 42.94415, lng: -9.19167, elevation_m: 12, municipality_id: '15028' }
  - { name: San Roque, km: 1.6, lat: 42.93696, lng: -9.2018, elevation_m: 111, municipality_id: '15028' }
  - { name: Estorde, km: 3.4, lat: 42.94292, lng: -9.21522, elevation_m: 12, municipality_id: '15023' }
  - { name: Sardiñeiro, km: 4.7, lat: 42.94316, lng: -9.23119, elevation_m: 7, municipality_id: '15037' }
  - { name: Fisterra, km: 10.9, lat: 42.90648, lng: -9.26379, elevation_m: 22, municipality_id: '15037', aliases: [Finisterre] }
  - { name: Cabo Fisterra, km: 14.1, lat: 42.8825, lng: -9.27165, elevation_m: 121, municipality_id: '15037', aliases: [Cabo Finisterre, Faro de Fisterra] }
waypoints:
  - { km: 6.6, lat: 42.9309, lng: -9.2377, elevation_m: 73 }
  - { km: 8.9, lat: 42.9229, lng: -9.2608, elevation_m: 2 }
