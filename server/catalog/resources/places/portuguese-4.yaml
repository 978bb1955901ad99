resources:
  - id: la-estafeta-taperia-pontevedra
    category: restaurant
    name: La Estafeta Tapería
    town: Pontevedra
    lat: 42.43404
    lng: -8.64502
    website: https://movil.estafeta.com/
    opening_hours: Tu 12:00-17:00; We-Su 12:00-00:00
    source_ids: [osm]
    external_ids: ['osm:node/9099125715']

  - id: albergue-de-peregrinos-a-portela-barro
    category: private_hostel
    name: Albergue de Peregrinos A Portela
    town: Barro
    lat: 42.51351
    lng: -8.64729
    phones: ['+34655952805']
    opening_hours: Mo-Su 15:00-22:00
    bed_count: 16
    facilities: [meals]
    source_ids: [osm]
    external_ids: ['osm:node/5374723521']

  - id: furancho-a-seca-barro
    category: restaurant
    name: Furancho a Seca
    town: Barro
    lat: 42.55405
    lng: -8.63854
    source_ids: [osm]
    external_ids: ['osm:node/11503788615']

  - id: albergue-timonel-caldas-de-reis
    category: private_hostel
    name: Albergue Timonel
    town: Caldas de Reis
    lat: 42.60228
    lng: -8.64206
    phones: ['+34696805305']
    website: https://alberguetimonel.es
    bed_count: 20
    facilities: [wifi, kitchen]
    source_ids: [osm]
    external_ids: ['osm:node/6172520250']

  - id: caprichos-caldas-de-reis
    category: cafe
    name: Caprichos
    town: Caldas de Reis
    lat: 42.60396
    lng: -8.64216
    opening_hours: Tu-Su 06:45-21:30
    source_ids: [osm]
    external_ids: ['osm:node/6436548170']

  - id: albergue-as-pozas-termais-caldas-de-reis
    category: private_hostel
    name: Albergue As Pozas Termais
    town: Caldas de Reis
    lat: 42.6032
    lng: -8.64425
    phones: ['+34666941113']
    website: https://www.aspozastermais.es
    bed_count: 26
    facilities: [wifi, kitchen, laundry, meals]
    source_ids: [osm]
    external_ids: ['osm:node/10978330700']
