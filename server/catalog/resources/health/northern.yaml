defaults:
  official: true
  source_ids: [sergas]
resources:
  - id: centro-de-saude-ribadeo
    category: out_of_hours
    name: Centro de saúde Ribadeo
    town: Ribadeo
    lat: 43.53511
    lng: -7.04309
    address: Rúa Reinante
    phones: ['+34982130143']
    external_ids: ['sergas:095/84/A']

  - id: centro-de-saude-lourenza
    category: health_centre
    name: Centro de saúde Lourenzá
    town: Lourenzá
    lat: 43.47243
    lng: -7.29679
    address: Rúa Muíño do Frade
    phones: ['+34982122029']
    external_ids: ['sergas:011/86/A']

  - id: centro-de-saude-mondonedo
    category: out_of_hours
    name: Centro de saúde Mondoñedo
    town: Mondoñedo
    lat: 43.42889
    lng: -7.36815
    address: Rúa José María Pardo, 32
    phones: ['+34982507452']
    external_ids: ['sergas:068/84/A']

  - id: centro-de-saude-abadin
    category: health_centre
    name: Centro de saúde Abadín
    town: Abadín
    lat: 43.36252
    lng: -7.474
    address: Camiño Real
    phones: ['+34982508072']
    external_ids: ['sergas:079/84/A']

  - id: centro-de-saude-vilalba
    category: out_of_hours
    name: Centro de saúde Vilalba
    town: Vilalba
    lat: 43.29732
    lng: -7.67628
    address: Rúa Mestras Amelia e Sagrario, 7
    phones: ['+34982510208']
    external_ids: ['sergas:096/84/A']

  - id: consultorio-baamonde
    category: health_centre
    name: Consultorio Baamonde
    town: Begonte
    lat: 43.17499
    lng: -7.7541
    address: Rúa José María Fernández Piñeiro
    phones: ['+34982297052']
    external_ids: ['sergas:005/88/A']

  - id: centro-de-saude-guitiriz
    category: out_of_hours
    name: Centro de saúde Guitiriz
    town: Guitiriz
    lat: 43.18529
    lng: -7.89713
    address: Rúa Xermade
    phones: ['+34982372110']
    external_ids: ['sergas:238/00/A']

  - id: centro-de-saude-teixeiro
    category: out_of_hours
    name: Centro de saúde Teixeiro
    town: Curtis
    lat: 43.13783
    lng: -8.03332
    address: Rúa Galicia, 4
    phones: ['+34981785079']
    external_ids: ['sergas:056/84/A']

  - id: centro-de-saude-sobrado-dos-monxes
    category: health_centre
    name: Centro de saúde Sobrado dos Monxes
    town: Sobrado
    lat: 43.03961
    lng: -8.02583
    address: Rúa Santiago do Campo, 40
    phones: ['+34981777372']
    external_ids: ['sergas:046/85/A']

  - id: centro-de-saude-trabada
    category: health_centre
    name: Centro de saúde Trabada
    town: Trabada
    lat: 43.4473
    lng: -7.19335
    address: Rúa do Concello, 40
    phones: ['+34982135300']
    external_ids: ['sergas:025/84/A']
