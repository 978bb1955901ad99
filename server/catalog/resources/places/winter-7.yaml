resources:
  - id: restaurante-cabanas-lalin
    category: restaurant
    name: Restaurante Cabanas
    town: Lalín
    lat: 42.65998
    lng: -8.11228
    website: https://restaurantecabanas.com/
    opening_hours: Tu-Su 13:30-15:30; Th-Sa 20:30-23:00
    source_ids: [osm]
    external_ids: ['osm:node/9970525934']

  - id: casa-curras-lalin
    category: restaurant
    name: Casa Currás
    town: Lalín
    lat: 42.66132
    lng: -8.11211
    source_ids: [osm]
    external_ids: ['osm:node/8141967017']

  - id: lalin-centro
    category: private_hostel
    name: Lalín Centro
    town: Lalín
    lat: 42.66103
    lng: -8.11306
    address: Rúa Observatorio, 8
    bed_count: 16
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-PO-002173']

  - id: naval-do-espino
    category: hotel
    name: Naval do Espiño
    town: O Espiño
    lat: 42.66994
    lng: -8.13817
    bed_count: 21
    source_ids: [reat]
    external_ids: ['reat:H-PO-001791']

  - id: casa-rulina-comidas-y-habitaciones-o-espino
    category: restaurant
    name: Casa Ruliña - Comidas y Habitaciones
    town: O Espiño
    lat: 42.66743
    lng: -8.14347
    source_ids: [osm]
    external_ids: ['osm:node/13388089701']

  - id: casa-rulina-o-espino
    category: guesthouse
    name: Casa Ruliña
    town: O Espiño
    lat: 42.66744
    lng: -8.14347
    bed_count: 12
    source_ids: [reat]
    external_ids: ['reat:H-PO-001372']
