resources:
  - id: albergue-lumen-mondonedo
    category: private_hostel
    name: Albergue Lumen
    town: Mondoñedo
    lat: 43.42883
    lng: -7.36284
    phones: ['+34620621621']
    website: https://lumenhostels.com
    bed_count: 43
    facilities: [wifi, laundry]
    source_ids: [osm]
    external_ids: ['osm:node/13545207040']

  - id: camino-de-estrellas-mondonedo
    category: hotel
    name: Camino de Estrellas
    town: Mondoñedo
    lat: 43.42862
    lng: -7.36384
    phones: ['+34696359407']
    website: https://hotelmondonedo.es
    source_ids: [osm]
    external_ids: ['osm:node/7689337568']

  - id: pulperia-suso-mondonedo
    category: restaurant
    name: Pulpería Suso
    town: Mondoñedo
    lat: 43.42751
    lng: -7.36218
    source_ids: [osm]
    external_ids: ['osm:node/7810113851']

  - id: o-rei-das-tartas-a-xesta
    category: restaurant
    name: O Rei das Tartas
    town: A Xesta
    lat: 43.37987
    lng: -7.42708
    source_ids: [osm]
    external_ids: ['osm:node/7350157790']

  - id: albergue-goas-abadin
    category: private_hostel
    name: Albergue Goás
    town: Abadín
    lat: 43.36366
    lng: -7.47455
    phones: ['+34647453696']
    website: http://www.alberguegoas.com
    bed_count: 46
    facilities: [wifi, kitchen, laundry, meals]
    source_ids: [osm]
    external_ids: ['osm:node/13544645330']

  - id: niza-abadin
    category: restaurant
    name: Niza
    town: Abadín
    lat: 43.3635
    lng: -7.47516
    source_ids: [osm]
    external_ids: ['osm:node/6516164495']
