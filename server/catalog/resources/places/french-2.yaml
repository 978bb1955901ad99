resources:
  - id: casa-do-campo-samos
    category: cafe
    name: Casa do Campo
    town: Samos
    lat: 42.7673
    lng: -7.30853
    source_ids: [osm]
    external_ids: ['osm:node/3145857648']

  - id: casa-cines-pintin-de-arriba
    category: guesthouse
    name: Casa Cines
    town: Pintín de Arriba
    lat: 42.77395
    lng: -7.3396
    phones: ['+34982167939']
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/3737355825']

  - id: camping-vila-de-sarria-as-campas
    category: restaurant
    name: Camping Vila de Sarria
    town: As Campas
    lat: 42.77666
    lng: -7.39524
    website: https://www.campingviladesarria.com/
    opening_hours: Mo-Su 09:00-23:00
    source_ids: [osm]
    external_ids: ['osm:way/623131011']

  - id: casa-peltre-sarria
    category: private_hostel
    name: Casa Peltre
    town: Sarria
    lat: 42.77723
    lng: -7.41373
    phones: ['+34606226067']
    website: https://www.alberguecasapeltre.es/
    opening_hours: 'Mar-Nov: 11:00-22:30'
    season: { start: 03-01, end: 11-30 }
    bed_count: 22
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/2463740652']

  - id: a-travesia-dos-sonos-sarria
    category: restaurant
    name: A Travesía dos Soños
    town: Sarria
    lat: 42.77751
    lng: -7.41382
    source_ids: [osm]
    external_ids: ['osm:node/6472250793']

  - id: albergue-los-blasones-sarria
    category: private_hostel
    name: Albergue Los Blasones
    town: Sarria
    lat: 42.77734
    lng: -7.41612
    phones: ['+34600512565']
    website: http://www.alberguelosblasones.com/
    opening_hours: 'Mar-Nov: 11:00-23:00'
    season: { start: 03-01, end: 11-30 }
    bed_count: 42
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/2463727937']
