resources:
  - id: carreira-as-corredoiras
    category: cafe
    name: Carreira
    town: As Corredoiras
    lat: 43.01569
    lng: -8.10539
    source_ids: [osm]
    external_ids: ['osm:way/523864916']

  - id: casa-da-gandara-boimorto
    category: private_hostel
    name: Casa da Gándara
    town: Boimorto
    lat: 42.99959
    lng: -8.13465
    address: Rúa Gándara, 49, baixo
    bed_count: 27
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002575']

  - id: a-taberna-boimorto
    category: restaurant
    name: A Taberna
    town: Boimorto
    lat: 42.98492
    lng: -8.15551
    source_ids: [osm]
    external_ids: ['osm:way/1192431002']

  - id: salazon-arzua
    category: bar
    name: Salazón
    town: Arzúa
    lat: 42.92689
    lng: -8.16201
    opening_hours: Mo-Th 10:00-00:00; Fr 10:00-01:00; Sa 12:00-01:00
    source_ids: [osm]
    external_ids: ['osm:node/13255709501']

  - id: albergue-san-francisco-arzua
    category: private_hostel
    name: Albergue San Francisco
    town: Arzúa
    lat: 42.9261
    lng: -8.16361
    phones: ['+34881979304']
    website: https://www.alberguesanfrancisco.com
    bed_count: 40
    facilities: [wifi, kitchen, laundry]
    source_ids: [osm]
    external_ids: ['osm:node/6503285675']

  - id: albergue-amodino-arzua
    category: private_hostel
    name: Albergue Amodiño
    town: Arzúa
    lat: 42.9263
    lng: -8.16404
    phones: ['+34697720759']
    website: https://albergueamodino.com/
    season: { start: 03-01, end: 10-31 }
    bed_count: 20
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/817796748']
