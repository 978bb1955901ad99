# Tui to O Porriño
official: { km: 18.1, duration_min: 215, difficulty: low }
measured: { km: 18.1, ascent_m: 160, descent_m: 130, max_elevation_m: 51 }
track_slices:
  - { track_id: ES02a_01a, from_km: 0.0, to_km: 18.133 }
villages:
  - { name: Tui, km: 0, lat: 42.03633, lng: -8.64684, elevation_m: 2, municipality_id: '36055', aliases: [Tuy] }
  - { name: San Bartolomeu, km: 3.5, lat: 42.05554, lng: -8.63747, elevation_m: 15, municipality_id: '36055' }
  - { name: O Virxe do Camiño, km: 5.2, lat: 42.06542, lng: -8.63949, elevation_m: 21, municipality_id: '36055' }
  - { name: Ribadelouro, km: 8.7, lat: 42.09461, lng: -8.63828, elevation_m: 26, municipality_id: '36055' }
  - { name: Orbenlle, km: 11.1, lat: 42.10644, lng: -8.63004, elevation_m: 28, municipality_id: '36039' }
  - { name: Os Eidos, km: 15.7, lat: 42.14243, lng: -8.62136, elevation_m: 21, municipality_id: '36039' }
  - { name: O Porriño, km: 18.1, lat: 42.16276, lng: -8.62162, elevation_m: 34, municipality_id: '36039', aliases: [El Porriño] }
