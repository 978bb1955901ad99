resources:
  - id: o-peilan-arenteiro
    category: cafe
    name: O Peilán
    town: Arenteiro
    lat: 42.50965
    lng: -8.00712
    source_ids: [osm]
    external_ids: ['osm:node/13695595792']

  - id: ateneo-pinor
    category: guesthouse
    name: Ateneo
    town: Piñor
    lat: 42.51372
    lng: -8.01811
    bed_count: 24
    source_ids: [reat]
    external_ids: ['reat:H-OR-000427']

  - id: casarellos-carballeda
    category: rural_house
    name: Casarellos
    town: Carballeda
    lat: 42.52891
    lng: -8.00353
    bed_count: 16
    source_ids: [reat]
    external_ids: ['reat:TR-OR-000029']

  - id: cafe-fraga-dozon
    category: cafe
    name: Café Fraga
    town: Dozón
    lat: 42.56707
    lng: -8.04727
    source_ids: [osm]
    external_ids: ['osm:node/6396959785']

  - id: cafe-bar-canton-dozon
    category: bar
    name: Café Bar Cantón
    town: Dozón
    lat: 42.56811
    lng: -8.04727
    source_ids: [osm]
    external_ids: ['osm:node/4533032939']
