resources:
  - id: ponte-maceira
    category: bridge
    name: Ponte Maceira
    town: A Ponte Maceira
    lat: 42.90537
    lng: -8.69515
    source_ids: [pba]
    external_ids: ['pba:BIC.000.781']

  - id: pazo-do-coton
    category: manor
    name: Pazo do Cotón
    town: Negreira
    lat: 42.90759
    lng: -8.73905
    approximate_position: true
    source_ids: [osm]

  - id: anta-da-mina-de-parxubeira
    category: archaeological_site
    name: Anta da Mina de Parxubeira
    town: Mazaricos
    lat: 42.94
    lng: -8.94
    approximate_position: true
    source_ids: [pba]
    external_ids: ['pba:BIC.000.593']

  - id: horreos-de-olveiroa
    category: monument
    name: Hórreos de Olveiroa
    town: Olveiroa
    lat: 42.96685
    lng: -9.03966
    approximate_position: true
    source_ids: [osm]

  - id: igrexa-de-santa-maria-da-xunqueira
    category: church
    name: Igrexa de Santa María da Xunqueira
    town: Cee
    lat: 42.95299
    lng: -9.18907
    approximate_position: true
    source_ids: [sergas]

  - id: conxunto-historico-de-corcubion
    category: monument
    name: Conxunto histórico de Corcubión
    town: Corcubión
    lat: 42.94441
    lng: -9.193
    source_ids: [pba]
    external_ids: ['pba:BIC.000.366']

  - id: santa-maria-das-areas-e-ermida-de-san-guillerme
    category: church
    name: Santa María das Areas e ermida de San Guillerme
    town: Fisterra
    lat: 42.9
    lng: -9.26
    approximate_position: true
    source_ids: [pba]
    external_ids: ['pba:BIC.000.367']

  - id: cabo-fisterra
    category: viewpoint
    name: Cabo Fisterra
    town: Fisterra
    lat: 42.8825
    lng: -9.27165
    source_ids: [cnig]

  - id: santuario-da-virxe-da-barca
    category: church
    name: Santuario da Virxe da Barca
    town: Muxía
    lat: 43.11143
    lng: -9.21949
    approximate_position: true
    source_ids: [cnig]

  - id: horreo-de-san-martino-de-ozon
    category: monument
    name: Hórreo de San Martiño de Ozón
    town: Ozón
    lat: 43.08545
    lng: -9.16693
    approximate_position: true
    source_ids: [osm]

  - id: mosteiro-de-san-xulian-de-moraime
    category: monastery
    name: Mosteiro de San Xulián de Moraime
    town: Moraime
    lat: 43.08486
    lng: -9.19958
    source_ids: [pba]
    external_ids: ['pba:BIC.000.113']
