resources:
  - id: igrexa-de-santa-maria-da-fonsagrada
    category: church
    name: Igrexa de Santa María da Fonsagrada
    town: A Fonsagrada
    lat: 43.12483
    lng: -7.06766
    approximate_position: true
    source_ids: [osm]

  - id: hospital-de-montouto
    category: archaeological_site
    name: Hospital de Montouto
    town: Montouto
    lat: 43.09833
    lng: -7.13206
    approximate_position: true
    source_ids: [osm]

  - id: igrexa-de-santa-maria-de-vilabade
    category: church
    name: Igrexa de Santa María de Vilabade
    town: Vilabade
    lat: 43.03567
    lng: -7.30013
    source_ids: [pba]
    external_ids: ['pba:BIC.000.347']

  - id: castelo-de-castroverde
    category: castle
    name: Castelo de Castroverde
    town: Castroverde
    lat: 43.0323
    lng: -7.32654
    source_ids: [pba]
    external_ids: ['pba:BIC.000.454']

  - id: muralla-romana-de-lugo
    category: monument
    name: Muralla romana de Lugo
    town: Lugo
    lat: 43.00982
    lng: -7.55624
    source_ids: [pba]
    external_ids: ['pba:BIC.000.010']

  - id: catedral-de-santa-maria-de-lugo
    category: church
    name: Catedral de Santa María de Lugo
    town: Lugo
    lat: 43.00921
    lng: -7.55829
    source_ids: [pba]
    external_ids: ['pba:BIC.000.028']

  - id: templo-soterrado-de-santa-olaia-de-boveda
    category: archaeological_site
    name: Templo soterrado de Santa Olaia de Bóveda
    town: Lugo
    lat: 42.98018
    lng: -7.68601
    source_ids: [pba]
    external_ids: ['pba:BIC.000.029']

  - id: igrexa-de-san-romao-da-retorta
    category: church
    name: Igrexa de San Romao da Retorta
    town: San Romao da Retorta
    lat: 42.95561
    lng: -7.73706
    approximate_position: true
    source_ids: [cnig]

  - id: ponte-ferreira
    category: bridge
    name: Ponte Ferreira
    town: A Ponte Ferreira
    lat: 42.9467
    lng: -7.81667
    approximate_position: true
    source_ids: [osm]
