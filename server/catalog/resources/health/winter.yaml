defaults:
  official: true
  source_ids: [sergas]
resources:
  - id: centro-de-saude-carballeda-de-valdeorras
    category: health_centre
    name: Centro de saúde Carballeda de Valdeorras
    town: Carballeda de Valdeorras
    lat: 42.41947
    lng: -6.92122
    address: Estrada de Éntoma, 28
    phones: ['+34988334913']
    external_ids: ['sergas:247/00/A']

  - id: pac-do-barco-de-valdeorras
    category: out_of_hours
    name: PAC do Barco de Valdeorras
    town: O Barco de Valdeorras
    lat: 42.4168
    lng: -6.99122
    address: Avenida Conde de Fenosa, 50
    phones: ['+34988339000']
    external_ids: ['sergas:0014/XX']

  - id: centro-de-saude-o-barco
    category: health_centre
    name: Centro de saúde O Barco
    town: O Barco de Valdeorras
    lat: 42.41676
    lng: -6.9948
    address: Rúa Conde Fenosa
    phones: ['+34988325794']
    external_ids: ['sergas:048/93/A']

  - id: centro-de-saude-a-rua
    category: health_centre
    name: Centro de saúde A Rúa
    town: A Rúa
    lat: 42.39335
    lng: -7.11128
    address: Urbanización Hermanos Losada, 17
    phones: ['+34988310176']
    external_ids: ['sergas:011/87/L']

  - id: centro-de-saude-quiroga
    category: out_of_hours
    name: Centro de saúde Quiroga
    town: Quiroga
    lat: 42.47439
    lng: -7.26926
    address: Rúa do Pereiro
    phones: ['+34982435200']
    external_ids: ['sergas:084/84/A']

  - id: pac-de-monforte
    category: out_of_hours
    name: PAC de Monforte
    town: Monforte de Lemos
    lat: 42.5278
    lng: -7.5189
    address: Rúa Corredoira
    phones: ['+34982400270']
    external_ids: ['sergas:0010/XX']

  - id: centro-de-saude-monforte-de-lemos
    category: health_centre
    name: Centro de saúde Monforte de Lemos
    town: Monforte de Lemos
    lat: 42.52387
    lng: -7.51367
    address: Rúa Doutor Casares, 21
    phones: ['+34982404712']
    external_ids: ['sergas:240/00/A']

  - id: centro-de-saude-chantada
    category: out_of_hours
    name: Centro de saúde Chantada
    town: Chantada
    lat: 42.60871
    lng: -7.76519
    address: Avenida Monforte, 79
    phones: ['+34982441812']
    external_ids: ['sergas:085/84/A']

  - id: centro-de-saude-rodeiro
    category: health_centre
    name: Centro de saúde Rodeiro
    town: Rodeiro
    lat: 42.64911
    lng: -7.94717
    address: Lugar A Raña
    phones: ['+34986790007']
    external_ids: ['sergas:033/84/A']

  - id: centro-integral-de-saude-de-lalin
    category: out_of_hours
    name: Centro integral de saúde de Lalín
    town: Lalín
    lat: 42.65908
    lng: -8.10877
    address: Avenida Ourense, 4
    phones: ['+34986787460']
    external_ids: ['sergas:056/93/A']
