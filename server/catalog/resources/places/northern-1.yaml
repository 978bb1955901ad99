resources:
  - id: la-quinta-ribadeo
    category: restaurant
    name: La Quinta
    town: Ribadeo
    lat: 43.53775
    lng: -7.04194
    website: https://www.asadorlaquinta.es/
    opening_hours: Mo-Sa 11:00-01:00; Su 11:00-00:00
    source_ids: [osm]
    external_ids: ['osm:node/7830317285']

  - id: hostel-namor-ribadeo
    category: private_hostel
    name: Hostel Namor
    town: Ribadeo
    lat: 43.53744
    lng: -7.03939
    phones: ['+34650750229']
    opening_hours: Mo-Su 10:00-00:00
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/11732059769']

  - id: albergue-a-pena-vilela
    category: private_hostel
    name: Albergue A Pena
    town: Vilela
    lat: 43.50692
    lng: -7.09835
    phones: ['+34649075449']
    bed_count: 17
    facilities: [wifi, laundry]
    source_ids: [osm]
    external_ids: ['osm:node/4450288903']

  - id: restaurante-a-pena-vilela
    category: restaurant
    name: Restaurante A Pena-Vilela
    town: Vilela
    lat: 43.50692
    lng: -7.0987
    source_ids: [osm]
    external_ids: ['osm:node/4450287338']

  - id: bar-restorante-tentempe-vilamartin-grande
    category: restaurant
    name: Bar Restorante Tentempé
    town: Vilamartín Grande
    lat: 43.49343
    lng: -7.21486
    opening_hours: Mo-Sa 09:00-16:00
    source_ids: [osm]
    external_ids: ['osm:node/6167807895']

  - id: pension-albergue-o-pedregal-vilanova-de-lourenza
    category: private_hostel
    name: Pensión Albergue O Pedregal
    town: Vilanova de Lourenzá
    lat: 43.47121
    lng: -7.29977
    phones: ['+34982141819']
    source_ids: [osm]
    external_ids: ['osm:way/1567684252']

  - id: meson-o-pipote-vilanova-de-lourenza
    category: restaurant
    name: Mesón O Pipote
    town: Vilanova de Lourenzá
    lat: 43.46954
    lng: -7.29776
    source_ids: [osm]
    external_ids: ['osm:node/9858113618']

  - id: albergue-castelos-vilanova-de-lourenza
    category: private_hostel
    name: Albergue Castelos
    town: Vilanova de Lourenzá
    lat: 43.46921
    lng: -7.29863
    phones: ['+34686794389']
    bed_count: 40
    facilities: [wifi, kitchen, laundry]
    source_ids: [osm]
    external_ids: ['osm:node/12192846750']
