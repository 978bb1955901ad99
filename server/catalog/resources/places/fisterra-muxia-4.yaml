resources:
  - id: playa-de-estorde
    category: restaurant
    name: Playa de Estorde
    town: Estorde
    lat: 42.94399
    lng: -9.2204
    source_ids: [osm]
    external_ids: ['osm:node/2895077186']

  - id: playa-de-sardineiro
    category: hotel
    name: Playa de Sardiñeiro
    town: Sardiñeiro
    lat: 42.94316
    lng: -9.23119
    bed_count: 33
    source_ids: [reat]
    external_ids: ['reat:H-CO-001885']

  - id: calcoba-fisterra
    category: restaurant
    name: Calcoba
    town: Fisterra
    lat: 42.92656
    lng: -9.25162
    source_ids: [osm]
    external_ids: ['osm:node/2895077169']

  - id: oceanus-finisterre-fisterra
    category: private_hostel
    name: Oceanus Finisterre
    town: Fisterra
    lat: 42.9102
    lng: -9.26293
    address: Travesía do Cabo Finisterra, 1
    bed_count: 38
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002492']

  - id: casa-da-villa-fisterra
    category: restaurant
    name: Casa da Villa
    town: Fisterra
    lat: 42.90984
    lng: -9.26268
    website: https://casadavilagb.com/
    source_ids: [osm]
    external_ids: ['osm:node/14011098302']

  - id: albergue-cabo-da-vila-fisterra
    category: private_hostel
    name: Albergue Cabo da Vila
    town: Fisterra
    lat: 42.90955
    lng: -9.26267
    address: Rúa Coruña, 13, baixo
    bed_count: 40
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002273']
