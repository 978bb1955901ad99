# Verín to Xinzo de Limia
official: { km: 34.8, difficulty: medium }
# No track is published. The km marks scale the straight-line distances to the official length.
villages:
  - { name: Verín, km: 0.0, lat: 41.94059, lng: -7.44296, elevation_m: 383, municipality_id: '32085' }
  - { name: Monterrei, km: 1.1, lat: 41.94683, lng: -7.44944, municipality_id: '32050', aliases: [Monterrey] }
  - { name: Albarellos, km: 6.2, lat: 41.95147, lng: -7.49677, municipality_id: '32050' }
  - { name: Viladerrei, km: 19.9, lat: 42.01467, lng: -7.59624, municipality_id: '32082', aliases: [Vila de Rei] }
  - { name: Trasmiras, km: 22.1, lat: 42.02249, lng: -7.61433, municipality_id: '32082' }
  - { name: Xinzo de Limia, km: 34.8, lat: 42.0614, lng: -7.72243, elevation_m: 621, municipality_id: '32032', aliases: [Ginzo de Limia] }
