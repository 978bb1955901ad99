resources:
  - id: piko-loko-ourense
    category: restaurant
    name: Piko Loko
    town: Ourense
    lat: 42.34674
    lng: -7.86853
    opening_hours: Mo-Su 09:00-23:00
    source_ids: [osm]
    external_ids: ['osm:node/6039178119']

  - id: rectoral-de-santa-baia-vilamarin
    category: rural_house
    name: Rectoral de Santa Baia
    town: Vilamarín
    lat: 42.43952
    lng: -7.90312
    bed_count: 9
    source_ids: [reat]
    external_ids: ['reat:TR-OR-000234']

  - id: o-marco-grande-vilamarin
    category: restaurant
    name: O Marco Grande
    town: Vilamarín
    lat: 42.44055
    lng: -7.91405
    source_ids: [osm]
    external_ids: ['osm:node/1913986687']

  - id: alojamiento-pazos-san-cristovo-de-cea
    category: guesthouse
    name: Alojamiento Pazos
    town: San Cristovo de Cea
    lat: 42.46413
    lng: -7.95758
    bed_count: 14
    source_ids: [reat]
    external_ids: ['reat:H-OR-000713']

  - id: a-quinta-de-cea
    category: guesthouse
    name: A Quinta de Cea
    town: Cea
    lat: 42.47417
    lng: -7.98703
    bed_count: 21
    source_ids: [reat]
    external_ids: ['reat:H-OR-000918']

  - id: cafe-bar-perez-cea
    category: bar
    name: Café Bar Pérez
    town: Cea
    lat: 42.4753
    lng: -7.98477
    source_ids: [osm]
    external_ids: ['osm:node/7734549385']
