defaults:
  official: true
  source_ids: [sergas]
resources:
  - id: centro-de-saude-pedrafita-do-cebreiro
    category: out_of_hours
    name: Centro de saúde Pedrafita do Cebreiro
    town: Pedrafita do Cebreiro
    lat: 42.72715
    lng: -7.02522
    address: Rúa Centro Médico
    phones: ['+34982367201']
    external_ids: ['sergas:024/84/A']

  - id: centro-de-saude-becerrea
    category: out_of_hours
    name: Centro de saúde Becerreá
    town: Becerreá
    lat: 42.84929
    lng: -7.16014
    address: Rúa Anovello
    phones: ['+34982360305']
    external_ids: ['sergas:002/88/A']

  - id: centro-de-saude-triacastela
    category: health_centre
    name: Centro de saúde Triacastela
    town: Triacastela
    lat: 42.75852
    lng: -7.23944
    address: Estrada Santalla
    phones: ['+34982548018']
    external_ids: ['sergas:009/91/A']

  - id: centro-de-saude-sarria
    category: out_of_hours
    name: Centro de saúde Sarria
    town: Sarria
    lat: 42.77772
    lng: -7.40933
    address: Rúa Calvo Sotelo, 138
    phones: ['+34982532111']
    external_ids: ['sergas:062/93/A']

  - id: centro-de-saude-samos
    category: health_centre
    name: Centro de saúde Samos
    town: Samos
    lat: 42.73052
    lng: -7.32662
    address: Praza do Concello
    phones: ['+34982546178']
    external_ids: ['sergas:015/86/A']

  - id: centro-de-saude-portomarin
    category: health_centre
    name: Centro de saúde Portomarín
    town: Portomarín
    lat: 42.80906
    lng: -7.61587
    address: Rúa Lugo, 5
    phones: ['+34982545113']
    external_ids: ['sergas:017/90/A']

  - id: centro-de-saude-guntin
    category: out_of_hours
    name: Centro de saúde Guntín
    town: Guntín
    lat: 42.88593
    lng: -7.69896
    address: Avenida Grupo Escolar
    phones: ['+34982320040']
    external_ids: ['sergas:081/85/A']

  - id: centro-de-saude-palas-de-rei
    category: out_of_hours
    name: Centro de saúde Palas de Rei
    town: Palas de Rei
    lat: 42.8747
    lng: -7.86076
    address: Avenida Lugo
    phones: ['+34982374132']
    external_ids: ['sergas:030/84/A']

  - id: centro-de-saude-melide
    category: out_of_hours
    name: Centro de saúde Melide
    town: Melide
    lat: 42.90612
    lng: -8.01454
    address: Rúa Ourense, 35
    phones: ['+34981506176']
    external_ids: ['sergas:001/85/A']

  - id: centro-de-saude-arzua
    category: out_of_hours
    name: Centro de saúde Arzúa
    town: Arzúa
    lat: 42.92778
    lng: -8.16019
    address: Rúa Padre Pardo
    phones: ['+34981500450']
    external_ids: ['sergas:050/86/L']

  - id: centro-de-saude-o-pino
    category: health_centre
    name: Centro de saúde O Pino
    town: O Pino
    lat: 42.90807
    lng: -8.36261
    address: Lugar Pedrouzo-Arca
    phones: ['+34981511196']
    external_ids: ['sergas:035/84/A']

  - id: centro-de-saude-galeras
    category: health_centre
    name: Centro de saúde Galeras
    town: Santiago de Compostela
    lat: 42.88368
    lng: -8.54668
    address: Rúa de Entrerríos, 3
    phones: ['+34981956507']
    external_ids: ['sergas:0273/16']
