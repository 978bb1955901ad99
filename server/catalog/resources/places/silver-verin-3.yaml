resources:
  - id: as-fontes-sandias
    category: bar
    name: As Fontes
    town: Sandiás
    lat: 42.10286
    lng: -7.76511
    source_ids: [osm]
    external_ids: ['osm:node/12083320237']

  - id: cafe-bar-estanco-sandias
    category: cafe
    name: Café-Bar Estanco
    town: Sandiás
    lat: 42.11206
    lng: -7.75715
    source_ids: [osm]
    external_ids: ['osm:node/12083318029']

  - id: novaino-o-novaino
    category: guesthouse
    name: Novaíño
    town: O Novaíño
    lat: 42.12976
    lng: -7.75259
    bed_count: 14
    source_ids: [reat]
    external_ids: ['reat:H-OR-000405']

  - id: portovello-allariz
    category: restaurant
    name: Portovello
    town: Allariz
    lat: 42.18896
    lng: -7.80433
    website: https://www.restauranteportovello.es/
    source_ids: [osm]
    external_ids: ['osm:node/5851420407']

  - id: pousada-torre-lombarda-allariz
    category: rural_house
    name: Pousada Torre Lombarda
    town: Allariz
    lat: 42.18805
    lng: -7.80397
    bed_count: 16
    source_ids: [reat]
    external_ids: ['reat:TR-OR-000028']

  - id: pallabarro-allariz
    category: guesthouse
    name: Pallabarro
    town: Allariz
    lat: 42.18828
    lng: -7.80247
    bed_count: 8
    source_ids: [reat]
    external_ids: ['reat:H-OR-000583']
