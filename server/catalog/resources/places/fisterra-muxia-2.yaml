resources:
  - id: bar-restaurante-o-rueiro-vilaserio
    category: bar
    name: Bar Restaurante O Rueiro
    town: Vilaserío
    lat: 42.94351
    lng: -8.84976
    source_ids: [osm]
    external_ids: ['osm:node/2895077192']

  - id: albergue-casa-pepa-santa-marina
    category: private_hostel
    name: Albergue Casa Pepa
    town: Santa Mariña
    lat: 42.9569
    lng: -8.91828
    address: Santa Mariña
    bed_count: 49
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002272']

  - id: gallego-santa-marina
    category: cafe
    name: Gallego
    town: Santa Mariña
    lat: 42.95737
    lng: -8.92626
    source_ids: [osm]
    external_ids: ['osm:node/2895077175']

  - id: casa-manola-olveiroa
    category: private_hostel
    name: Casa Manola
    town: Olveiroa
    lat: 42.96671
    lng: -9.03775
    bed_count: 16
    source_ids: [reat]
    external_ids: ['reat:H-CO-002639']

  - id: horreo-olveiroa
    category: private_hostel
    name: Hórreo
    town: Olveiroa
    lat: 42.96687
    lng: -9.0391
    address: Lugar de Olveiroa
    bed_count: 41
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002217']

  - id: as-pias-olveiroa
    category: restaurant
    name: As Pías
    town: Olveiroa
    lat: 42.96643
    lng: -9.04028
    source_ids: [osm]
    external_ids: ['osm:node/830586808']
