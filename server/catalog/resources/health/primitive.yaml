defaults:
  official: true
  source_ids: [sergas]
resources:
  - id: centro-de-saude-a-fonsagrada
    category: out_of_hours
    name: Centro de saúde A Fonsagrada
    town: A Fonsagrada
    lat: 43.12988
    lng: -7.06692
    address: Rúa dos Chaos
    phones: ['+34982350005']
    external_ids: ['sergas:119/87/L']

  - id: centro-de-saude-castroverde
    category: health_centre
    name: Centro de saúde Castroverde
    town: Castroverde
    lat: 43.03019
    lng: -7.32916
    address: Rúa de Rosalía de Castro, 47
    phones: ['+34982312310']
    external_ids: ['sergas:085/85/A']

  - id: centro-de-saude-corgo
    category: out_of_hours
    name: Centro de saúde O Corgo
    town: O Corgo
    lat: 42.94405
    lng: -7.43107
    address: Estrada Nacional VI
    phones: ['+34982302090']
    external_ids: ['sergas:004/87/A']

  - id: centro-de-saude-san-roque
    category: health_centre
    name: Centro de saúde San Roque
    town: Lugo
    lat: 43.00814
    lng: -7.54941
    address: Rúa Peña Anda, 1
    phones: ['+34982254634']
    external_ids: ['sergas:049/93/A']

  - id: centro-de-saude-fingoi
    category: out_of_hours
    name: Centro de saúde Fingoi
    town: Lugo
    lat: 43.00017
    lng: -7.55288
    address: Rúa Armórica
    phones: ['+34982244025']
    external_ids: ['sergas:097/84/A']
