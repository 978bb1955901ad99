resources:
  - id: cafeteria-pontenova-centro-social-sobradelo
    category: cafe
    name: Cafetería Pontenova - Centro Social
    town: Sobradelo
    lat: 42.41577
    lng: -6.91053
    source_ids: [osm]
    external_ids: ['osm:node/2705960770']

  - id: bar-mar-sobradelo
    category: cafe
    name: Bar Mar
    town: Sobradelo
    lat: 42.41563
    lng: -6.911
    source_ids: [osm]
    external_ids: ['osm:node/5421405233']

  - id: a-pontevella-sobradelo
    category: guesthouse
    name: A Pontevella
    town: Sobradelo
    lat: 42.41344
    lng: -6.91238
    bed_count: 10
    source_ids: [reat]
    external_ids: ['reat:H-OR-000890']

  - id: pension-camino-del-sil-sobradelo
    category: guesthouse
    name: Pensión Camino del Sil
    town: Sobradelo
    lat: 42.41558
    lng: -6.91543
    bed_count: 8
    source_ids: [reat]
    external_ids: ['reat:H-OR-000939']

  - id: bar-martillo-entoma
    category: cafe
    name: Bar Martillo
    town: Éntoma
    lat: 42.42157
    lng: -6.93765
    source_ids: [osm]
    external_ids: ['osm:node/13387491227']

  - id: albergue-turistico-o-bailarin-o-barco-de-valdeorras
    category: private_hostel
    name: Albergue Turístico O Bailarín
    town: O Barco de Valdeorras
    lat: 42.41428
    lng: -6.97656
    address: Avenida Manuel Quiroga, 19
    bed_count: 39
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-OR-000935']

  - id: la-vienesa-o-barco-de-valdeorras
    category: guesthouse
    name: La Vienesa
    town: O Barco de Valdeorras
    lat: 42.41606
    lng: -6.98294
    bed_count: 9
    source_ids: [reat]
    external_ids: ['reat:H-OR-000217']

  - id: casa-galaica-o-barco-de-valdeorras
    category: restaurant
    name: Casa Galaica
    town: O Barco de Valdeorras
    lat: 42.41703
    lng: -6.98866
    opening_hours: Mo, Su 11:00-17:00; We-Sa 11:00-17:00, 20:00-23:00
    source_ids: [osm]
    external_ids: ['osm:node/9822384947']
