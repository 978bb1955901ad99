resources:
  - id: hotel-restaurante-calzada-arcos
    category: restaurant
    name: Hotel Restaurante Calzada
    town: Arcos
    lat: 42.41423
    lng: -7.03276
    website: https://hotelcalzada.com/
    source_ids: [osm]
    external_ids: ['osm:way/1053652841']

  - id: a-lastra-vilamartin-de-valdeorras
    category: restaurant
    name: A Lastra
    town: Vilamartín de Valdeorras
    lat: 42.40962
    lng: -7.05123
    website: https://www.hotelalastra.com/
    source_ids: [osm]
    external_ids: ['osm:node/1529569335']

  - id: albergue-municipal-de-vilamartin-de-valdeorras
    category: public_hostel
    name: Albergue Municipal de Vilamartín de Valdeorras
    town: Vilamartín de Valdeorras
    lat: 42.41028
    lng: -7.06164
    bed_count: 44
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-OR-000862']

  - id: pacio-do-sil-a-rua
    category: rural_house
    name: Pacio do Sil
    town: A Rúa
    lat: 42.40039
    lng: -7.10092
    bed_count: 18
    source_ids: [reat]
    external_ids: ['reat:TR-OR-000103']

  - id: lunas-a-rua
    category: bar
    name: Lunas
    town: A Rúa
    lat: 42.39541
    lng: -7.1088
    opening_hours: Su-Fr 07:30-02:00; Sa 07:30-03:00
    source_ids: [osm]
    external_ids: ['osm:node/1066851297']

  - id: hotel-espada-a-rua
    category: hotel
    name: Hotel Espada
    town: A Rúa
    lat: 42.39553
    lng: -7.10656
    bed_count: 71
    source_ids: [reat]
    external_ids: ['reat:H-OR-000290']
