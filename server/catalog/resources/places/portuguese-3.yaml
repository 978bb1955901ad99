resources:
  - id: cafeteria-pili-arcade
    category: cafe
    name: Cafetería Pili
    town: Arcade
    lat: 42.33427
    lng: -8.60684
    opening_hours: Mo-Su 08:00-23:00
    source_ids: [osm]
    external_ids: ['osm:node/4294253289']

  - id: albergue-camino-de-santiago-o-lar-de-pepa-arcade
    category: private_hostel
    name: Albergue Camino de Santiago O Lar de Pepa
    town: Arcade
    lat: 42.33757
    lng: -8.60681
    phones: ['+34649494905']
    website: https://www.olardepepa.com
    bed_count: 10
    facilities: [wifi, kitchen, laundry]
    source_ids: [osm]
    external_ids: ['osm:node/5981546485']

  - id: arcadia-soutomaior
    category: restaurant
    name: Arcadia
    town: Soutomaior
    lat: 42.34216
    lng: -8.60987
    opening_hours: Tu-Su 10:00-24:00
    source_ids: [osm]
    external_ids: ['osm:way/1565682061']

  - id: no-camino-pontevedra
    category: restaurant
    name: No Camiño
    town: Pontevedra
    lat: 42.41994
    lng: -8.63668
    source_ids: [osm]
    external_ids: ['osm:node/12143998807']

  - id: gbc-hostel-pontevedra
    category: private_hostel
    name: GBC Hostel
    town: Pontevedra
    lat: 42.4221
    lng: -8.63696
    phones: ['+34676188664']
    website: http://GBCHostel.com
    facilities: [wifi, step_free]
    source_ids: [osm]
    external_ids: ['osm:node/11171742337']

  - id: albergue-aloxa-pontevedra
    category: private_hostel
    name: Albergue Aloxa
    town: Pontevedra
    lat: 42.42268
    lng: -8.63684
    phones: ['+34663438770']
    website: https://www.alberguealoxa.com/
    bed_count: 60
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/4235879492']
