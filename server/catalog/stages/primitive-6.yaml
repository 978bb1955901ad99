# Melide to Arzúa
same_as: french-6
joins_at_km: 0.2
measured: { km: 13.9, ascent_m: 280, descent_m: 350, max_elevation_m: 464 }
track_slices:
  - { track_id: ES01c_30a, from_km: 14.87, to_km: 28.777 }
