resources:
  - id: albergue-o-pedron-padron
    category: private_hostel
    name: Albergue O Pedrón
    town: Padrón
    lat: 42.73266
    lng: -8.66077
    phones: ['+34881121266']
    bed_count: 44
    facilities: [wifi, kitchen, meals]
    source_ids: [osm]
    external_ids: ['osm:node/5759398221']

  - id: chef-rivera-padron
    category: restaurant
    name: Chef Rivera
    town: Padrón
    lat: 42.73674
    lng: -8.65891
    website: http://www.chefrivera.com/restaurantpage2.html
    source_ids: [osm]
    external_ids: ['osm:node/6052549102']

  - id: pulperia-rial-padron
    category: restaurant
    name: Pulpería Rial
    town: Padrón
    lat: 42.73756
    lng: -8.66115
    website: http://www.pulperiarial.com
    source_ids: [osm]
    external_ids: ['osm:node/3062858681']

  - id: restaurante-santiaguino-padron
    category: restaurant
    name: Restaurante Santiaguiño
    town: Padrón
    lat: 42.73825
    lng: -8.66103
    source_ids: [osm]
    external_ids: ['osm:node/5875905110']

  - id: hotel-rosalia-padron
    category: hotel
    name: Hotel Rosalía
    town: Padrón
    lat: 42.7392
    lng: -8.65208
    phones: ['+34981812490']
    website: https://www.hotelrosalia.es/
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:way/225172102']

  - id: albergue-a-barca-de-pedra-padron
    category: private_hostel
    name: Albergue A Barca de Pedra
    town: Padrón
    lat: 42.73857
    lng: -8.66094
    address: Rúa Vidal Cepeda, 6
    bed_count: 23
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002557']
