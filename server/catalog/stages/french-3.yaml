# Sarria to Portomarín
official: { km: 22.0, duration_min: 275, difficulty: medium_high }
measured: { km: 22.0, ascent_m: 420, descent_m: 520, max_elevation_m: 666 }
track_slices:
  - { track_id: ES01c_28a, from_km: 0.0, to_km: 22.019 }
villages:
  - { name: Sarria, km: 0, lat: 42.77742, lng: -7.41483, elevation_m: 454, municipality_id: '27057' }
  - { name: Vilei, km: 3.5, lat: 42.76868, lng: -7.44424, elevation_m: 520, municipality_id: '27057' }
  - { name: Barbadelo, km: 4.2, lat: 42.76628, lng: -7.4508, elevation_m: 551, municipality_id: '27057' }
  - { name: Rente, km: 5.2, lat: 42.76875, lng: -7.45963, elevation_m: 597, municipality_id: '27057' }
  - { name: O Muíño de Marzán, km: 7.3, lat: 42.77219, lng: -7.48153, elevation_m: 596, municipality_id: '27057' }
  - { name: O Peruscallo, km: 9.0, lat: 42.78078, lng: -7.49312, elevation_m: 635, municipality_id: '27057' }
  - { name: Morgade, km: 11.9, lat: 42.78219, lng: -7.52128, elevation_m: 653, municipality_id: '27057' }
  - { name: Ferreiros, km: 13.1, lat: 42.78328, lng: -7.53023, elevation_m: 660, municipality_id: '27042' }
  - { name: O Couto, km: 14.6, lat: 42.78489, lng: -7.54709, elevation_m: 643, municipality_id: '27042' }
  - { name: Marcadoiro, km: 16.8, lat: 42.78874, lng: -7.56869, elevation_m: 545, municipality_id: '27042', aliases: [Mercadoiro] }
  - { name: Vilachá, km: 19.9, lat: 42.79571, lng: -7.60268, elevation_m: 426, municipality_id: '27042' }
  - { name: Portomarín, km: 22.0, lat: 42.80497, lng: -7.61685, elevation_m: 348, municipality_id: '27049', aliases: [Puertomarín] }
waypoints:
  - { km: 2.0, lat: 42.7727, lng: -7.4311, elevation_m: 434 }
  - { km: 17.9, lat: 42.791, lng: -7.581, elevation_m: 554 }
