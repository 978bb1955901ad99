resources:
  - id: catedral-de-santa-maria-de-tui
    category: church
    name: Catedral de Santa María de Tui
    town: Tui
    lat: 42.04613
    lng: -8.64441
    source_ids: [pba]
    external_ids: ['pba:BIC.000.052']

  - id: convento-de-san-domingos-de-tui
    category: monastery
    name: Convento de San Domingos de Tui
    town: Tui
    lat: 42.0492
    lng: -8.6404
    source_ids: [pba]
    external_ids: ['pba:BIC.000.058']

  - id: pazo-de-mos
    category: manor
    name: Pazo de Mos
    town: Mos
    lat: 42.20461
    lng: -8.60634
    approximate_position: true
    source_ids: [reat]

  - id: convento-de-vilavella
    category: monastery
    name: Convento de Vilavella
    town: Redondela
    lat: 42.28422
    lng: -8.6086
    approximate_position: true
    source_ids: [osm]

  - id: illas-de-san-simon-e-santo-anton
    category: nature
    name: Illas de San Simón e Santo Antón
    town: Redondela
    lat: 42.30813
    lng: -8.6286
    source_ids: [pba]
    external_ids: ['pba:BIC.000.565']

  - id: ponte-sampaio
    category: bridge
    name: Ponte Sampaio
    town: Ponte Sampaio
    lat: 42.34885
    lng: -8.60738
    approximate_position: true
    source_ids: [reat]

  - id: santuario-da-peregrina
    category: church
    name: Santuario da Peregrina
    town: Pontevedra
    lat: 42.43076
    lng: -8.64359
    source_ids: [pba]
    external_ids: ['pba:BIC.000.627']

  - id: ruinas-do-convento-de-san-domingos-de-pontevedra
    category: monastery
    name: Ruínas do convento de San Domingos de Pontevedra
    town: Pontevedra
    lat: 42.43111
    lng: -8.64695
    source_ids: [pba]
    external_ids: ['pba:BIC.000.001']

  - id: basilica-de-santa-maria-a-maior-de-pontevedra
    category: church
    name: Basílica de Santa María a Maior de Pontevedra
    town: Pontevedra
    lat: 42.43377
    lng: -8.64761
    source_ids: [pba]
    external_ids: ['pba:BIC.000.053']

  - id: fervenzas-do-barosa
    category: nature
    name: Fervenzas do Barosa
    town: Barosa
    lat: 42.55994
    lng: -8.6362
    approximate_position: true
    source_ids: [osm]

  - id: carballeira-de-caldas-de-reis
    category: nature
    name: Carballeira de Caldas de Reis
    town: Caldas de Reis
    lat: 42.60336
    lng: -8.63954
    source_ids: [pba]
    external_ids: ['pba:BIC.000.099']

  - id: convento-de-santo-antonio-de-herbon
    category: monastery
    name: Convento de Santo Antonio de Herbón
    town: Padrón
    lat: 42.73247
    lng: -8.63097
    source_ids: [pba]
    external_ids: ['pba:BIC.000.672']

  - id: xardin-da-vila-de-padron
    category: nature
    name: Xardín da vila de Padrón
    town: Padrón
    lat: 42.73862
    lng: -8.65849
    source_ids: [pba]
    external_ids: ['pba:BIC.000.069']

  - id: casa-museo-de-rosalia-de-castro
    category: museum
    name: Casa museo de Rosalía de Castro
    town: Padrón
    lat: 42.73842
    lng: -8.65189
    source_ids: [pba]
    external_ids: ['pba:BIC.000.127']

  - id: colexiata-de-iria-flavia
    category: church
    name: Colexiata de Iria Flavia
    town: Iria Flavia
    lat: 42.74588
    lng: -8.65509
    source_ids: [pba]
    external_ids: ['pba:BIC.000.327']

  - id: santuario-da-escravitude
    category: church
    name: Santuario da Escravitude
    town: A Escravitude
    lat: 42.78347
    lng: -8.64997
    approximate_position: true
    source_ids: [osm]

  - id: castelo-da-rocha-forte
    category: castle
    name: Castelo da Rocha Forte
    town: Santiago de Compostela
    lat: 42.86093
    lng: -8.57315
    source_ids: [pba]
    external_ids: ['pba:BIC.000.776']
