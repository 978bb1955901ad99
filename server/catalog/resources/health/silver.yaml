defaults:
  official: true
  source_ids: [sergas]
resources:
  - id: centro-de-saude-a-mezquita
    category: out_of_hours
    name: Centro de saúde A Mezquita
    town: A Mezquita
    lat: 42.01388
    lng: -7.04741
    address: Lugar Campo da Feira
    phones: ['+34988425511']
    external_ids: ['sergas:068/85/A']

  - id: centro-de-saude-a-gudina
    category: out_of_hours
    name: Centro de saúde A Gudiña
    town: A Gudiña
    lat: 42.0596
    lng: -7.12536
    address: Estrada de Madrid
    phones: ['+34988421225']
    external_ids: ['sergas:066/84/A']

  - id: centro-de-saude-laza
    category: health_centre
    name: Centro de saúde Laza
    town: Laza
    lat: 42.06112
    lng: -7.46045
    address: Rúa Castiñeiro
    phones: ['+34988422217']
    external_ids: ['sergas:088/84/A']

  - id: centro-de-saude-vilar-de-barrio
    category: health_centre
    name: Centro de saúde Vilar de Barrio
    town: Vilar de Barrio
    lat: 42.16106
    lng: -7.60993
    address: Praza do Toural
    phones: ['+34988449470']
    external_ids: ['sergas:036/85/A']

  - id: centro-de-saude-xunqueira-de-ambia
    category: health_centre
    name: Centro de saúde Xunqueira de Ambía
    town: Xunqueira de Ambía
    lat: 42.20672
    lng: -7.73659
    address: Lugar Toral
    phones: ['+34988436079']
    external_ids: ['sergas:038/85/A']

  - id: centro-de-saude-maceda
    category: out_of_hours
    name: Centro de saúde Maceda
    town: Maceda
    lat: 42.26994
    lng: -7.65321
    address: Rúa do Toural, 12
    phones: ['+34988463370']
    external_ids: ['sergas:037/84/A']

  - id: centro-de-saude-carballeira
    category: health_centre
    name: Centro de saúde Carballeira
    town: Ourense
    lat: 42.33086
    lng: -7.87148
    address: Rúa do Castelo Ramiro, 3
    phones: ['+34988222550']
    external_ids: ['sergas:105/84/A']

  - id: centro-de-saude-novoa-santos
    category: health_centre
    name: Centro de saúde Nóvoa Santos
    town: Ourense
    lat: 42.34013
    lng: -7.86617
    address: Rúa Juan XXIII, 6
    phones: ['+34988385580']
    external_ids: ['sergas:003/94/A']

  - id: pac-de-ourense
    category: out_of_hours
    name: PAC de Ourense
    town: Ourense
    lat: 42.34185
    lng: -7.86613
    address: Rúa do Concello, 13
    phones: ['+34988385796']
    external_ids: ['sergas:0016/XX']

  - id: centro-de-saude-carballino
    category: out_of_hours
    name: Centro de saúde O Carballiño
    town: O Carballiño
    lat: 42.42834
    lng: -8.07007
    address: Rúa Alberto Vilanova
    phones: ['+34988271816']
    external_ids: ['sergas:033/85/A']

  - id: centro-de-saude-san-cristovo-de-cea
    category: health_centre
    name: Centro de saúde San Cristovo de Cea
    town: San Cristovo de Cea
    lat: 42.47547
    lng: -7.98428
    address: Rúa Campo da Feira, 9
    phones: ['+34988282401']
    external_ids: ['sergas:031/85/A']

  - id: centro-de-saude-pinor
    category: health_centre
    name: Centro de saúde Piñor
    town: Piñor
    lat: 42.49993
    lng: -8.00711
    address: Estrada Cotelas Devesa, 60
    phones: ['+34988403310']
    external_ids: ['sergas:034/93/A']

  - id: centro-de-saude-dozon
    category: health_centre
    name: Centro de saúde Dozón
    town: Dozón
    lat: 42.5666
    lng: -8.04645
    address: Lugar Castro
    phones: ['+34986781277']
    external_ids: ['sergas:058/85/A']

  - id: centro-de-saude-silleda
    category: out_of_hours
    name: Centro de saúde Silleda
    town: Silleda
    lat: 42.69255
    lng: -8.24597
    address: Avenida do Parque, 67
    phones: ['+34986580230']
    external_ids: ['sergas:026/84/A']

  - id: centro-de-saude-estrada
    category: out_of_hours
    name: Centro de saúde A Estrada
    town: A Estrada
    lat: 42.6884
    lng: -8.48301
    address: Avenida Benito Vigo, 110
    phones: ['+34986572063']
    external_ids: ['sergas:275/00/A']

  - id: centro-de-saude-vedra
    category: health_centre
    name: Centro de saúde Vedra
    town: Vedra
    lat: 42.77568
    lng: -8.48286
    address: Avenida do Mestre Manuel Gómez Lorenzo
    phones: ['+34981503111']
    external_ids: ['sergas:021/84/A']

  - id: centro-de-saude-verin
    category: out_of_hours
    name: Centro de saúde Verín
    town: Verín
    lat: 41.937
    lng: -7.43478
    address: Rúa Juan Guerra Valdés
    phones: ['+34988413460']
    external_ids: ['sergas:017/87/A']

  - id: centro-de-saude-trasmiras
    category: health_centre
    name: Centro de saúde Trasmiras
    town: Trasmiras
    lat: 42.02094
    lng: -7.61092
    address: Rúa Otero Pedraio
    phones: ['+34988445099']
    external_ids: ['sergas:047/87/A']

  - id: centro-de-saude-xinzo-de-limia
    category: out_of_hours
    name: Centro de saúde Xinzo de Limia
    town: Xinzo de Limia
    lat: 42.0608
    lng: -7.72494
    address: Rúa da Ladeira, 6
    phones: ['+34988462200']
    external_ids: ['sergas:175/87/L']

  - id: centro-de-saude-sandias
    category: health_centre
    name: Centro de saúde Sandiás
    town: Sandiás
    lat: 42.10959
    lng: -7.75726
    address: Lugar Campo San Nicolás
    phones: ['+34988465086']
    external_ids: ['sergas:107/85/A']

  - id: centro-de-saude-allariz
    category: out_of_hours
    name: Centro de saúde Allariz
    town: Allariz
    lat: 42.18755
    lng: -7.80338
    address: Travesía Oliveira, 6
    phones: ['+34988440958']
    external_ids: ['sergas:026/87/A']
