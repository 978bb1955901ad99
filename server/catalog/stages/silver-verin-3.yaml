# Xinzo de Limia to Allariz
official: { km: 20.8 }
measured: { km: 20.8, ascent_m: 170, descent_m: 340, max_elevation_m: 737 }
track_slices:
  - { track_id: ES04a_32b, from_km: 0.0, to_km: 20.836 }
villages:
  - { name: Xinzo de Limia, km: 0, lat: 42.0614, lng: -7.72243, elevation_m: 621, municipality_id: '32032', aliases: [Ginzo de Limia] }
  - { name: Vilariño das Poldras, km: 6.0, lat: 42.08998, lng: -7.77538, elevation_m: 642, municipality_id: '32077' }
  - { name: Sandiás, km: 8.9, lat: 42.11069, lng: -7.75776, elevation_m: 645, municipality_id: '32077', aliases: [Sandianes] }
  - { name: O Novaíño, km: 11.3, lat: 42.13044, lng: -7.75298, elevation_m: 641, municipality_id: '32077' }
  - { name: Pegas do Cotorro, km: 13.6, lat: 42.13815, lng: -7.77243, elevation_m: 648, municipality_id: '32001' }
  - { name: Torneiros, km: 15.5, lat: 42.15053, lng: -7.78139, elevation_m: 684, municipality_id: '32001' }
  - { name: O San Salvador, km: 17.6, lat: 42.1642, lng: -7.78906, elevation_m: 651, municipality_id: '32001' }
  - { name: Allariz, km: 20.8, lat: 42.18789, lng: -7.80256, elevation_m: 449, municipality_id: '32001' }
waypoints:
  - { km: 12.4, lat: 42.1393, lng: -7.7592, elevation_m: 632 }
  - { km: 16.5, lat: 42.1585, lng: -7.7816, elevation_m: 736 }
