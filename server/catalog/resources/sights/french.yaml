resources:
  - id: santuario-de-santa-maria-a-real-do-cebreiro
    category: church
    name: Santuario de Santa María a Real do Cebreiro
    town: O Cebreiro
    lat: 42.70784
    lng: -7.04348
    approximate_position: true
    source_ids: [osm]

  - id: pallozas-do-cebreiro
    category: museum
    name: Pallozas do Cebreiro
    town: O Cebreiro
    lat: 42.70806
    lng: -7.04408
    source_ids: [pba]
    external_ids: ['pba:BIC.000.383']

  - id: igrexa-de-santiago-de-triacastela
    category: church
    name: Igrexa de Santiago de Triacastela
    town: Triacastela
    lat: 42.75634
    lng: -7.23975
    approximate_position: true
    source_ids: [osm]

  - id: mosteiro-de-san-xulian-de-samos
    category: monastery
    name: Mosteiro de San Xulián de Samos
    town: Samos
    lat: 42.7322
    lng: -7.32587
    source_ids: [pba]
    external_ids: ['pba:BIC.000.067']

  - id: fortaleza-de-sarria
    category: castle
    name: Fortaleza de Sarria
    town: Sarria
    lat: 42.7767
    lng: -7.41857
    source_ids: [pba]
    external_ids: ['pba:BIC.000.501']

  - id: igrexa-de-santiago-de-barbadelo
    category: church
    name: Igrexa de Santiago de Barbadelo
    town: Barbadelo
    lat: 42.76515
    lng: -7.45038
    source_ids: [pba]
    external_ids: ['pba:BIC.000.350']

  - id: conxunto-asolagado-de-portomarin
    category: archaeological_site
    name: Conxunto asolagado de Portomarín
    town: Portomarín
    lat: 42.80272
    lng: -7.61739
    source_ids: [pba]
    external_ids: ['pba:BIC.000.070']

  - id: igrexa-de-san-nicolas-de-portomarin
    category: church
    name: Igrexa de San Nicolás de Portomarín
    town: Portomarín
    lat: 42.80778
    lng: -7.61559
    source_ids: [pba]
    external_ids: ['pba:BIC.000.032']

  - id: castro-de-castromaior
    category: archaeological_site
    name: Castro de Castromaior
    town: Castromaior
    lat: 42.83209
    lng: -7.70911
    approximate_position: true
    source_ids: [osm]

  - id: cruceiro-de-lameiros
    category: monument
    name: Cruceiro de Lameiros
    town: Ligonde
    lat: 42.85487
    lng: -7.77473
    approximate_position: true
    source_ids: [osm]

  - id: igrexa-de-san-salvador-de-vilar-de-donas
    category: church
    name: Igrexa de San Salvador de Vilar de Donas
    town: Vilar de Donas
    lat: 42.89253
    lng: -7.80955
    source_ids: [pba]
    external_ids: ['pba:BIC.000.033']

  - id: castelo-de-pambre
    category: castle
    name: Castelo de Pambre
    town: Palas de Rei
    lat: 42.85989
    lng: -7.94827
    source_ids: [pba]
    external_ids: ['pba:BIC.000.491']

  - id: igrexa-de-santa-maria-do-leboreiro
    category: church
    name: Igrexa de Santa María do Leboreiro
    town: O Leboreiro
    lat: 42.88778
    lng: -7.96563
    approximate_position: true
    source_ids: [osm]

  - id: ponte-de-san-xoan-de-furelos
    category: bridge
    name: Ponte de San Xoán de Furelos
    town: Furelos
    lat: 42.90907
    lng: -7.99921
    approximate_position: true
    source_ids: [osm]

  - id: igrexa-de-santa-maria-de-melide
    category: church
    name: Igrexa de Santa María de Melide
    town: Melide
    lat: 42.91115
    lng: -8.02443
    approximate_position: true
    source_ids: [osm]

  - id: igrexa-de-santiago-de-boente
    category: church
    name: Igrexa de Santiago de Boente
    town: Boente de Arriba
    lat: 42.91647
    lng: -8.07826
    approximate_position: true
    source_ids: [osm]

  - id: ponte-de-ribadiso
    category: bridge
    name: Ponte de Ribadiso
    town: Ribadiso de Abaixo
    lat: 42.93062
    lng: -8.13139
    approximate_position: true
    source_ids: [osm]

  - id: capela-da-madalena-de-arzua
    category: church
    name: Capela da Madalena de Arzúa
    town: Arzúa
    lat: 42.92799
    lng: -8.16057
    approximate_position: true
    source_ids: [osm]

  - id: capela-de-santa-irene
    category: church
    name: Capela de Santa Irene
    town: Santa Irene
    lat: 42.91654
    lng: -8.33179
    approximate_position: true
    source_ids: [osm]

  - id: monte-do-gozo
    category: viewpoint
    name: Monte do Gozo
    town: San Marcos
    lat: 42.89174
    lng: -8.49012
    approximate_position: true
    source_ids: [osm]

  - id: convento-de-san-domingos-de-bonaval
    category: monastery
    name: Convento de San Domingos de Bonaval
    town: Santiago de Compostela
    lat: 42.88267
    lng: -8.539
    source_ids: [pba]
    external_ids: ['pba:BIC.000.008']

  - id: mosteiro-de-san-martino-pinario
    category: monastery
    name: Mosteiro de San Martiño Pinario
    town: Santiago de Compostela
    lat: 42.88205
    lng: -8.54432
    source_ids: [pba]
    external_ids: ['pba:BIC.000.746']

  - id: hospital-real-de-santiago-de-compostela
    category: monument
    name: Hospital Real de Santiago de Compostela
    town: Santiago de Compostela
    lat: 42.88111
    lng: -8.54584
    source_ids: [pba]
    external_ids: ['pba:BIC.000.023']

  - id: catedral-de-santiago-de-compostela
    category: church
    name: Catedral de Santiago de Compostela
    town: Santiago de Compostela
    lat: 42.88056
    lng: -8.54447
    source_ids: [pba]
    external_ids: ['pba:BIC.000.003']

  - id: museo-das-peregrinacions-e-de-santiago
    category: museum
    name: Museo das Peregrinacións e de Santiago
    town: Santiago de Compostela
    lat: 42.87997
    lng: -8.54405
    source_ids: [pba]
    external_ids: ['pba:BIC.000.380']
