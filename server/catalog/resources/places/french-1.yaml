resources:
  - id: meson-anton-o-cebreiro
    category: restaurant
    name: Mesón Antón
    town: O Cebreiro
    lat: 42.70784
    lng: -7.04406
    source_ids: [osm]
    external_ids: ['osm:node/536394121']

  - id: albergue-hostal-casa-campelo-o-cebreiro
    category: guesthouse
    name: Albergue - Hostal Casa Campelo
    town: O Cebreiro
    lat: 42.70761
    lng: -7.04443
    phones: ['+34679678458']
    source_ids: [osm]
    external_ids: ['osm:way/60690301']

  - id: albergue-bar-puerto-alto-do-poio
    category: private_hostel
    name: Albergue Bar Puerto
    town: Alto do Poio
    lat: 42.71278
    lng: -7.1259
    phones: ['+34982367172']
    opening_hours: 14:00-23:00
    bed_count: 16
    facilities: [step_free]
    source_ids: [osm]
    external_ids: ['osm:node/1472989190']

  - id: a-reboleira-fonfria
    category: restaurant
    name: A Reboleira
    town: Fonfría
    lat: 42.73132
    lng: -7.15727
    source_ids: [osm]
    external_ids: ['osm:node/11047795263']

  - id: meson-betularia-o-biduedo
    category: restaurant
    name: Mesón Betularia
    town: O Biduedo
    lat: 42.74305
    lng: -7.17821
    source_ids: [osm]
    external_ids: ['osm:node/471411974']

  - id: restaurant-etapa-25-triacastela
    category: restaurant
    name: Restaurant Etapa 25
    town: Triacastela
    lat: 42.75605
    lng: -7.23622
    source_ids: [osm]
    external_ids: ['osm:node/3979070148']

  - id: albergue-a-horta-de-abel-triacastela
    category: private_hostel
    name: Albergue A Horta de Abel
    town: Triacastela
    lat: 42.75617
    lng: -7.23955
    phones: ['+34608080556']
    website: http://albergueahortadeabel.es
    opening_hours: Apr-Oct 12:00-23:00
    season: { start: 04-01, end: 10-31 }
    bed_count: 14
    facilities: [wifi, kitchen, laundry, meals]
    source_ids: [osm]
    external_ids: ['osm:node/2598341816']

  - id: albergue-aitzenea-triacastela
    category: private_hostel
    name: Albergue Aitzenea
    town: Triacastela
    lat: 42.75613
    lng: -7.24187
    phones: ['+34646565670']
    website: http://www.aitzenea.com/
    opening_hours: Mar 15-Oct 31 13:00-23:00
    season: { start: 03-01, end: 10-31 }
    bed_count: 38
    facilities: [wifi, kitchen, laundry]
    source_ids: [osm]
    external_ids: ['osm:node/2461976651']
