resources:
  - id: casa-do-patron-lalin
    category: restaurant
    name: Casa do Patrón
    town: Lalín
    lat: 42.60902
    lng: -8.13193
    source_ids: [osm]
    external_ids: ['osm:way/324548124']

  - id: a-taberna-de-vento-a-estacion
    category: guesthouse
    name: A Taberna de Vento
    town: A Estación
    lat: 42.63334
    lng: -8.14181
    bed_count: 16
    source_ids: [reat]
    external_ids: ['reat:H-PO-002108']

  - id: parrillada-bergazos-lalin
    category: restaurant
    name: Parrillada Bergazos
    town: Lalín
    lat: 42.67157
    lng: -8.14782
    source_ids: [osm]
    external_ids: ['osm:way/373391206']

  - id: hotel-spa-norat-torre-do-deza-lalin
    category: hotel
    name: Hotel Spa Norat Torre do Deza
    town: Lalín
    lat: 42.67194
    lng: -8.14861
    bed_count: 100
    source_ids: [reat]
    external_ids: ['reat:H-PO-001843']

  - id: restaurante-maria-jose-bendoiro
    category: restaurant
    name: Restaurante María José
    town: Bendoiro
    lat: 42.67863
    lng: -8.16611
    source_ids: [osm]
    external_ids: ['osm:node/618958532']

  - id: pazo-de-bendoiro
    category: rural_house
    name: Pazo de Bendoiro
    town: Bendoiro
    lat: 42.67975
    lng: -8.17622
    bed_count: 21
    source_ids: [reat]
    external_ids: ['reat:TR-PO-000118']
