resources:
  - id: hotel-restaurante-amenal-o-amenal
    category: restaurant
    name: Hotel Restaurante Amenal
    town: O Amenal
    lat: 42.90587
    lng: -8.39436
    opening_hours: Mo-Su 07:00-22:30
    source_ids: [osm]
    external_ids: ['osm:node/4946532521']

  - id: albergue-a-fabrica-a-lavacolla
    category: private_hostel
    name: Albergue A Fábrica
    town: A Lavacolla
    lat: 42.90018
    lng: -8.44774
    phones: ['+34681075647']
    season: { start: 01-21, end: 12-19 }
    bed_count: 34
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002897']

  - id: a-casa-da-vina-santiago-de-compostela
    category: restaurant
    name: A Casa da Viña
    town: Santiago de Compostela
    lat: 42.88652
    lng: -8.51859
    opening_hours: Mo-Su 09:00-24:00
    source_ids: [osm]
    external_ids: ['osm:node/4742092435']

  - id: albergue-o-fogar-de-teodomiro-santiago-de-compostela
    category: private_hostel
    name: Albergue O Fogar de Teodomiro
    town: Santiago de Compostela
    lat: 42.88263
    lng: -8.54207
    phones: ['+34881092981']
    website: http://www.fogarteodomiro.com/
    opening_hours: 10:00-23:00
    bed_count: 20
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/2465494569']

  - id: o-bandullo-do-lambon-santiago-de-compostela
    category: restaurant
    name: O Bandullo do Lambón
    town: Santiago de Compostela
    lat: 42.8796
    lng: -8.54458
    website: https://obandullodolambon.wordpress.com
    opening_hours: Mo-Sa 12:00-15:30,18:30-22:30
    source_ids: [osm]
    external_ids: ['osm:node/11453691292']

  - id: albergue-mundoalbergue-santiago-de-compostela
    category: private_hostel
    name: Albergue Mundoalbergue
    town: Santiago de Compostela
    lat: 42.87864
    lng: -8.54762
    phones: ['+34981588625']
    website: http://www.mundoalbergue.es/
    opening_hours: 10:00-23:00
    bed_count: 34
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/2465501322']
