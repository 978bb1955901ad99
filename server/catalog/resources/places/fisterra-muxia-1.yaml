resources:
  - id: alto-do-vento-ames
    category: restaurant
    name: Alto do Vento
    town: Ames
    lat: 42.88096
    lng: -8.62439
    source_ids: [osm]
    external_ids: ['osm:node/2895022689']

  - id: a-casa-do-boi-ventosa
    category: private_hostel
    name: A Casa do Boi
    town: Ventosa
    lat: 42.88587
    lng: -8.63354
    bed_count: 24
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002860']

  - id: casa-pancho-trasmonte
    category: bar
    name: Casa Pancho
    town: Trasmonte
    lat: 42.89372
    lng: -8.68365
    source_ids: [osm]
    external_ids: ['osm:node/2895022691']

  - id: albergue-coton-negreira
    category: private_hostel
    name: Albergue Cotón
    town: Negreira
    lat: 42.90944
    lng: -8.73472
    address: Avenida de Santiago, 22
    bed_count: 40
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002198']

  - id: casa-barqueiro-negreira
    category: restaurant
    name: Casa Barqueiro
    town: Negreira
    lat: 42.90957
    lng: -8.7353
    website: https://casabarqueiro.es/
    source_ids: [osm]
    external_ids: ['osm:node/8993451819']

  - id: albergue-el-carmen-negreira
    category: private_hostel
    name: Albergue El Carmen
    town: Negreira
    lat: 42.90955
    lng: -8.73606
    address: Rúa Carmen, 2, piso 1
    bed_count: 30
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002265']
