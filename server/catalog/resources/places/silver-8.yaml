resources:
  - id: casas-novas-silleda
    category: restaurant
    name: Casas Novas
    town: Silleda
    lat: 42.69603
    lng: -8.24204
    opening_hours: Mo-Su 06:00-00:00
    source_ids: [osm]
    external_ids: ['osm:node/13302061187']

  - id: victorino-a-bandeira
    category: hotel
    name: Victorino
    town: A Bandeira
    lat: 42.72967
    lng: -8.30408
    bed_count: 18
    source_ids: [reat]
    external_ids: ['reat:H-PO-001484']

  - id: el-emigrante-penaporrin
    category: restaurant
    name: El Emigrante
    town: Penaporrín
    lat: 42.75659
    lng: -8.36134
    source_ids: [osm]
    external_ids: ['osm:way/255526043']

  - id: quenllas-vedra
    category: cafe
    name: Quenllas
    town: Vedra
    lat: 42.77673
    lng: -8.42485
    source_ids: [osm]
    external_ids: ['osm:node/2021640988']

  - id: pension-residencial-victoria-drinks-food-vedra
    category: guesthouse
    name: Pensión Residencial Victoria - Drinks&Food
    town: Vedra
    lat: 42.77742
    lng: -8.42603
    bed_count: 16
    source_ids: [reat]
    external_ids: ['reat:H-CO-002599']

  - id: casa-beatnik-outeiro
    category: hotel
    name: Casa Beatnik
    town: Outeiro
    lat: 42.78472
    lng: -8.43544
    bed_count: 18
    source_ids: [reat]
    external_ids: ['reat:H-CO-002143']
