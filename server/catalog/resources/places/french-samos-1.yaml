resources:
  - id: parrillada-e-pension-castro-samos
    category: restaurant
    name: Parrillada e Pensión Castro
    town: Samos
    lat: 42.7324
    lng: -7.32504
    website: https://parrilladapensioncastro.es/
    source_ids: [osm]
    external_ids: ['osm:node/3981542057']

  - id: a-veiga-samos
    category: hotel
    name: A Veiga
    town: Samos
    lat: 42.72969
    lng: -7.33117
    address: Avenida Compostela, 61
    phones: ['+34982546052']
    bed_count: 30
    source_ids: [reat]
    external_ids: ['reat:H-LU-000641']

  - id: meson-a-pontenova-samos
    category: restaurant
    name: Mesón A Pontenova
    town: Samos
    lat: 42.72907
    lng: -7.34781
    source_ids: [osm]
    external_ids: ['osm:way/221126351']

  - id: albergue-mayor-sarria
    category: private_hostel
    name: Albergue Mayor
    town: Sarria
    lat: 42.77708
    lng: -7.41407
    phones: ['+34685148474']
    opening_hours: Apr-Oct 11:00-23:00
    season: { start: 04-01, end: 10-31 }
    bed_count: 16
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/2463771280']

  - id: casa-manuel-sarria
    category: restaurant
    name: Casa Manuel
    town: Sarria
    lat: 42.77723
    lng: -7.4161
    source_ids: [osm]
    external_ids: ['osm:node/12833773313']

  - id: albergue-don-alvaro-sarria
    category: private_hostel
    name: Albergue Don Álvaro
    town: Sarria
    lat: 42.777
    lng: -7.41683
    phones: ['+34686468803']
    website: http://www.alberguedonalvaro.com/
    opening_hours: 11:00-23:00
    bed_count: 40
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/2463720053']
