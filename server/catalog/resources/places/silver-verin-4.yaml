resources:
  - id: o-xardin-da-ledicia-allariz
    category: restaurant
    name: O Xardín da Ledicia
    town: Allariz
    lat: 42.21501
    lng: -7.79398
    website: http://www.inpeccatum.beer/oxardindaledicia
    source_ids: [osm]
    external_ids: ['osm:node/7928631385']

  - id: casa-das-augas-santas-a-vila
    category: rural_house
    name: Casa das Augas Santas
    town: A Vila
    lat: 42.24069
    lng: -7.7855
    bed_count: 12
    source_ids: [reat]
    external_ids: ['reat:TR-OR-000031']

  - id: restaurante-reboredo
    category: restaurant
    name: Restaurante Reboredo
    town: Reboredo
    lat: 42.28932
    lng: -7.83198
    source_ids: [osm]
    external_ids: ['osm:node/4203026815']

  - id: grelo-hostel-ourense
    category: private_hostel
    name: Grelo Hostel
    town: Ourense
    lat: 42.33154
    lng: -7.86178
    address: Pena Trevinca, 40
    bed_count: 32
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-OR-000719']

  - id: cafe-latino-ourense
    category: bar
    name: Café Latino
    town: Ourense
    lat: 42.33673
    lng: -7.86386
    website: https://www.cafelatino.es/
    opening_hours: 07:30-02:00
    source_ids: [osm]
    external_ids: ['osm:node/3694982717']

  - id: mino-ourense
    category: hotel
    name: Miño
    town: Ourense
    lat: 42.33983
    lng: -7.86628
    bed_count: 56
    source_ids: [reat]
    external_ids: ['reat:H-OR-000216']
