resources:
  - id: casa-maragata-carlete
    category: guesthouse
    name: Casa Maragata
    town: Carlete
    lat: 43.245
    lng: -7.72386
    bed_count: 16
    source_ids: [reat]
    external_ids: ['reat:H-LU-000749']

  - id: restaurante-pulperia-casa-maragata-carlete
    category: restaurant
    name: Restaurante Pulpería Casa Maragata
    town: Carlete
    lat: 43.24492
    lng: -7.72382
    source_ids: [osm]
    external_ids: ['osm:node/13289083203']

  - id: the-corral-begonte
    category: restaurant
    name: The Corral
    town: Begonte
    lat: 43.17438
    lng: -7.73965
    website: https://www.tabernathecorral.com/
    opening_hours: Tu-Su 13:00-15:30; Fr, Sa 20:00-22:30
    source_ids: [osm]
    external_ids: ['osm:node/3188710150']

  - id: restaurante-galicia-baamonde
    category: restaurant
    name: Restaurante Galicia
    town: Baamonde
    lat: 43.17383
    lng: -7.7591
    website: https://www.restaurantegaliciacorral.com/
    source_ids: [osm]
    external_ids: ['osm:node/1706486485']

  - id: km-101-baamonde
    category: guesthouse
    name: Km 101
    town: Baamonde
    lat: 43.17386
    lng: -7.75774
    bed_count: 24
    source_ids: [reat]
    external_ids: ['reat:H-LU-001329']

  - id: ruta-esmeralda-baamonde
    category: guesthouse
    name: Ruta Esmeralda
    town: Baamonde
    lat: 43.1732
    lng: -7.76553
    bed_count: 17
    source_ids: [reat]
    external_ids: ['reat:H-LU-000590']
