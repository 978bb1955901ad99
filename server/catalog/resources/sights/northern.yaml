resources:
  - id: torre-dos-moreno
    category: monument
    name: Torre dos Moreno
    town: Ribadeo
    lat: 43.53643
    lng: -7.03957
    source_ids: [pba]
    external_ids: ['pba:BIC.000.559']

  - id: miradoiro-de-santa-cruz
    category: viewpoint
    name: Miradoiro de Santa Cruz
    town: Ribadeo
    lat: 43.52804
    lng: -7.06172
    source_ids: [osm]
    external_ids: ['osm:node/9452899246']

  - id: mosteiro-de-san-salvador-de-vilanova-de-lourenza
    category: monastery
    name: Mosteiro de San Salvador de Vilanova de Lourenzá
    town: Vilanova de Lourenzá
    lat: 43.47089
    lng: -7.29792
    source_ids: [pba]
    external_ids: ['pba:BIC.000.129']

  - id: catedral-de-mondonedo
    category: church
    name: Catedral de Mondoñedo
    town: Mondoñedo
    lat: 43.42815
    lng: -7.36265
    source_ids: [pba]
    external_ids: ['pba:BIC.000.006']

  - id: conxunto-historico-de-mondonedo
    category: monument
    name: Conxunto histórico de Mondoñedo
    town: Mondoñedo
    lat: 43.42826
    lng: -7.36337
    source_ids: [pba]
    external_ids: ['pba:BIC.000.369']

  - id: o-cristo-de-ver
    category: monument
    name: O Cristo de Ver
    town: Vilalba
    lat: 43.31578
    lng: -7.60126
    source_ids: [osm]
    external_ids: ['osm:node/12384557186']

  - id: torre-dos-andrade-de-vilalba
    category: castle
    name: Torre dos Andrade de Vilalba
    town: Vilalba
    lat: 43.29805
    lng: -7.68239
    source_ids: [pba]
    external_ids: ['pba:BIC.000.507']

  - id: calvario-do-adro-de-santiago-de-baamonde
    category: monument
    name: Calvario do Adro de Santiago de Baamonde
    town: Baamonde
    lat: 43.17394
    lng: -7.75973
    source_ids: [osm]
    external_ids: ['osm:node/3188710463']

  - id: cruceiro-de-san-alberte
    category: monument
    name: Cruceiro de San Alberte
    town: Guitiriz
    lat: 43.1712
    lng: -7.7948
    source_ids: [osm]
    external_ids: ['osm:node/3273510580']

  - id: torre-de-miraz
    category: castle
    name: Torre de Miraz
    town: Miraz
    lat: 43.11488
    lng: -7.84092
    source_ids: [pba]
    external_ids: ['pba:BIC.000.468']

  - id: mosteiro-de-santa-maria-de-sobrado
    category: monastery
    name: Mosteiro de Santa María de Sobrado
    town: Sobrado dos Monxes
    lat: 43.03887
    lng: -8.02248
    source_ids: [pba]
    external_ids: ['pba:BIC.000.027']
