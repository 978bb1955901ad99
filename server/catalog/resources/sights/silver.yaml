resources:
  - id: igrexa-de-san-martino-da-gudina
    category: church
    name: Igrexa de San Martiño da Gudiña
    town: A Gudiña
    lat: 42.06055
    lng: -7.14035
    approximate_position: true
    source_ids: [osm]

  - id: igrexa-de-san-xoan-de-laza
    category: church
    name: Igrexa de San Xoán de Laza
    town: Laza
    lat: 42.06048
    lng: -7.46121
    approximate_position: true
    source_ids: [osm]

  - id: colexiata-de-santa-maria-a-real-de-xunqueira-de-ambia
    category: church
    name: Colexiata de Santa María a Real de Xunqueira de Ambía
    town: Xunqueira de Ambía
    lat: 42.20424
    lng: -7.73498
    source_ids: [pba]
    external_ids: ['pba:BIC.000.047']

  - id: catedral-de-san-martino-de-ourense
    category: church
    name: Catedral de San Martiño de Ourense
    town: Ourense
    lat: 42.33646
    lng: -7.86316
    source_ids: [pba]
    external_ids: ['pba:BIC.000.038']

  - id: ponte-vella-de-ourense
    category: bridge
    name: Ponte Vella de Ourense
    town: Ourense
    lat: 42.34543
    lng: -7.86873
    source_ids: [pba]
    external_ids: ['pba:BIC.000.090']

  - id: torre-do-reloxo-de-cea
    category: monument
    name: Torre do Reloxo de Cea
    town: Cea
    lat: 42.47472
    lng: -7.98592
    approximate_position: true
    source_ids: [osm]

  - id: mosteiro-de-santa-maria-a-real-de-oseira
    category: monastery
    name: Mosteiro de Santa María a Real de Oseira
    town: Oseira
    lat: 42.53845
    lng: -7.95111
    source_ids: [pba]
    external_ids: ['pba:BIC.000.014']

  - id: igrexa-de-santa-baia-de-donsion
    category: church
    name: Igrexa de Santa Baia de Donsión
    town: Donsión
    lat: 42.66208
    lng: -8.15184
    approximate_position: true
    source_ids: [osm]

  - id: pazo-de-linares
    category: manor
    name: Pazo de Liñares
    town: Lalín
    lat: 42.68001
    lng: -8.19164
    source_ids: [pba]
    external_ids: ['pba:BIC.000.583']

  - id: ponte-taboada
    category: bridge
    name: Ponte Taboada
    town: A Ponte Taboada
    lat: 42.68115
    lng: -8.21062
    approximate_position: true
    source_ids: [osm]

  - id: pazo-de-santa-cruz-de-ribadulla
    category: manor
    name: Pazo de Santa Cruz de Ribadulla
    town: Vedra
    lat: 42.77123
    lng: -8.42582
    source_ids: [pba]
    external_ids: ['pba:BIC.000.568']

  - id: colexiata-de-santa-maria-a-real-do-sar
    category: church
    name: Colexiata de Santa María a Real do Sar
    town: Santiago de Compostela
    lat: 42.87211
    lng: -8.53695
    source_ids: [pba]
    external_ids: ['pba:BIC.000.002']

  - id: castelo-de-monterrei
    category: castle
    name: Castelo de Monterrei
    town: Monterrei
    lat: 41.94683
    lng: -7.44944
    source_ids: [pba]
    external_ids: ['pba:BIC.000.048']

  - id: torre-de-sandias
    category: castle
    name: Torre de Sandiás
    town: Sandiás
    lat: 42.12294
    lng: -7.74381
    source_ids: [pba]
    external_ids: ['pba:BIC.000.526']

  - id: conxunto-historico-de-allariz
    category: monument
    name: Conxunto histórico de Allariz
    town: Allariz
    lat: 42.1899
    lng: -7.80208
    source_ids: [pba]
    external_ids: ['pba:BIC.000.109']

  - id: igrexa-de-santiago-de-allariz
    category: church
    name: Igrexa de Santiago de Allariz
    town: Allariz
    lat: 42.19003
    lng: -7.80207
    source_ids: [pba]
    external_ids: ['pba:BIC.000.046']

  - id: igrexa-de-santa-marina-de-augas-santas
    category: church
    name: Igrexa de Santa Mariña de Augas Santas
    town: Santa Mariña de Augas Santas
    lat: 42.24072
    lng: -7.78668
    source_ids: [pba]
    external_ids: ['pba:BIC.000.045']

  - id: as-burgas
    category: monument
    name: As Burgas
    town: Ourense
    lat: 42.33468
    lng: -7.86538
    source_ids: [pba]
    external_ids: ['pba:BIC.000.579']

  - id: igrexa-de-santa-maria-de-mixos
    category: church
    name: Igrexa de Santa María de Mixós
    town: Mixós
    lat: 41.96237
    lng: -7.45447
    source_ids: [pba]
    external_ids: ['pba:BIC.000.044']
