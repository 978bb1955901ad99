resources:
  - id: the-essential-coffee-home-san-xiao
    category: cafe
    name: The Essential Coffee Home
    town: San Xiao
    lat: 42.87508
    lng: -7.90511
    opening_hours: Mo-Su 05:00-14:00
    source_ids: [osm]
    external_ids: ['osm:node/11115692907']

  - id: albergue-casa-domingo-palas-de-rei
    category: private_hostel
    name: Albergue Casa Domingo
    town: Palas de Rei
    lat: 42.87801
    lng: -7.91453
    phones: ['+34630728864']
    website: http://www.alberguecasadomingo.com/
    opening_hours: Apr-Oct 07:30-22:00
    season: { start: 04-01, end: 10-31 }
    bed_count: 21
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/810070701']

  - id: parrillada-ribeira-sacra-melide
    category: restaurant
    name: Parrillada Ribeira Sacra
    town: Melide
    lat: 42.89527
    lng: -7.97708
    source_ids: [osm]
    external_ids: ['osm:node/811060557']

  - id: o-cruceiro-melide
    category: private_hostel
    name: O Cruceiro
    town: Melide
    lat: 42.91398
    lng: -8.01454
    address: Ronda da Coruña, 2
    phones: ['+34616764896']
    season: { start: 04-01, end: 10-31 }
    bed_count: 88
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002344']

  - id: albergue-pereiro-melide
    category: private_hostel
    name: Albergue Pereiro
    town: Melide
    lat: 42.91322
    lng: -8.01704
    phones: ['+34981506314']
    website: https://www.alberguepereiro.com
    opening_hours: Apr-Nov 11:00-23:00
    season: { start: 04-01, end: 11-30 }
    bed_count: 45
    facilities: [wifi, kitchen, laundry, step_free]
    source_ids: [osm]
    external_ids: ['osm:node/2479725390']

  - id: o-recuncho-do-convento-melide
    category: restaurant
    name: O Recuncho do Convento
    town: Melide
    lat: 42.91505
    lng: -8.01593
    opening_hours: Tu-Su 10:00-24:00
    source_ids: [osm]
    external_ids: ['osm:node/13739197089']
