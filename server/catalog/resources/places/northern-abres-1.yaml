resources:
  - id: a-taberna-da-curuxeira-santiago-de-abres
    category: bar
    name: A Taberna da Curuxeira
    town: Santiago de Abres
    lat: 43.44247
    lng: -7.099
    opening_hours: Mo-Su 11:00-23:00
    source_ids: [osm]
    external_ids: ['osm:node/4312627191']

  - id: albergue-san-xiao-pedroselle
    category: private_hostel
    name: Albergue San Xiao
    town: Pedroselle
    lat: 43.44015
    lng: -7.12539
    bed_count: 7
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-LU-001302']

  - id: meson-camino-norte-trabada
    category: restaurant
    name: Mesón Camiño Norte
    town: Trabada
    lat: 43.44664
    lng: -7.19527
    source_ids: [osm]
    external_ids: ['osm:node/11816437140']

  - id: pazo-de-terrafeita-trabada
    category: rural_house
    name: Pazo de Terrafeita
    town: Trabada
    lat: 43.44955
    lng: -7.19792
    bed_count: 20
    source_ids: [reat]
    external_ids: ['reat:TR-LU-000056']

  - id: cafe-canton-vilanova-de-lourenza
    category: cafe
    name: Café Cantón
    town: Vilanova de Lourenzá
    lat: 43.47025
    lng: -7.29819
    source_ids: [osm]
    external_ids: ['osm:node/6516452789']

  - id: hotel-restaurante-montero-mondonedo
    category: hotel
    name: Hotel Restaurante Montero
    town: Mondoñedo
    lat: 43.43339
    lng: -7.36212
    phones: ['+34982521751']
    website: https://hrmontero.com/
    facilities: [wifi, kitchen, laundry]
    source_ids: [osm]
    external_ids: ['osm:way/219527786']

  - id: tropicana-mondonedo
    category: private_hostel
    name: Tropicana
    town: Mondoñedo
    lat: 43.43013
    lng: -7.36374
    phones: ['+34982521008']
    source_ids: [osm]
    external_ids: ['osm:node/3450991893']

  - id: a-horta-da-paula-mondonedo
    category: restaurant
    name: A Horta da Paula
    town: Mondoñedo
    lat: 43.42965
    lng: -7.3635
    source_ids: [osm]
    external_ids: ['osm:node/4822379625']
