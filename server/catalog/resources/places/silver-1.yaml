resources:
  - id: porta-galega-a-vilavella
    category: restaurant
    name: Porta Galega
    town: A Vilavella
    lat: 42.03935
    lng: -7.00955
    source_ids: [osm]
    external_ids: ['osm:node/10552728134']

  - id: don-pepe-a-mezquita
    category: restaurant
    name: Don Pepe
    town: A Mezquita
    lat: 42.03806
    lng: -7.05417
    website: https://restaurantepensiondonpepe.com/
    opening_hours: Mo-Su 13:00-16:30, 21:00-23:30
    source_ids: [osm]
    external_ids: ['osm:node/6261661170']

  - id: do-pepe-2-a-mezquita
    category: guesthouse
    name: Do Pepe 2
    town: A Mezquita
    lat: 42.03807
    lng: -7.05421
    bed_count: 21
    source_ids: [reat]
    external_ids: ['reat:H-OR-000478']

  - id: el-cazador-a-mezquita
    category: restaurant
    name: El Cazador
    town: A Mezquita
    lat: 42.03748
    lng: -7.0553
    website: https://fincacazador.es/restaurante-cazador-pereiro/
    source_ids: [osm]
    external_ids: ['osm:node/6261661171']

  - id: hotel-cazador-a-mezquita
    category: hotel
    name: Hotel Cazador
    town: A Mezquita
    lat: 42.03767
    lng: -7.05524
    bed_count: 48
    source_ids: [reat]
    external_ids: ['reat:H-OR-000868']

  - id: la-madrilena-a-gudina
    category: guesthouse
    name: La Madrileña
    town: A Gudiña
    lat: 42.06147
    lng: -7.13811
    bed_count: 11
    source_ids: [reat]
    external_ids: ['reat:H-OR-000395']

  - id: nicoya-a-gudina
    category: restaurant
    name: Nicoya
    town: A Gudiña
    lat: 42.06073
    lng: -7.13852
    source_ids: [osm]
    external_ids: ['osm:node/13764954708']

  - id: suizo-2-a-gudina
    category: hotel
    name: Suízo-2
    town: A Gudiña
    lat: 42.05739
    lng: -7.14725
    bed_count: 34
    source_ids: [reat]
    external_ids: ['reat:H-OR-000502']
