resources:
  - id: albergue-da-rosario-campobecerros
    category: private_hostel
    name: Albergue da Rosario
    town: Campobecerros
    lat: 42.06779
    lng: -7.33173
    address: Rúa Cardenal Quiroga - Campobecerros, 9
    bed_count: 12
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-OR-000850']

  - id: taberna-penaboa-campobecerros
    category: bar
    name: Taberna Penaboa
    town: Campobecerros
    lat: 42.06745
    lng: -7.33304
    source_ids: [osm]
    external_ids: ['osm:node/4518253324']

  - id: casa-nunez-campobecerros
    category: bar
    name: Casa Núñez
    town: Campobecerros
    lat: 42.06736
    lng: -7.33266
    source_ids: [osm]
    external_ids: ['osm:node/4518253322']

  - id: casa-terra-alma-as-eiras
    category: guesthouse
    name: Casa Terra Alma
    town: As Eiras
    lat: 42.062
    lng: -7.40825
    bed_count: 10
    source_ids: [reat]
    external_ids: ['reat:H-OR-000894']

  - id: blanco-conde-laza
    category: guesthouse
    name: Blanco Conde
    town: Laza
    lat: 42.06006
    lng: -7.45747
    bed_count: 8
    source_ids: [reat]
    external_ids: ['reat:H-OR-000562']

  - id: la-picota-laza
    category: restaurant
    name: La Picota
    town: Laza
    lat: 42.061
    lng: -7.46202
    source_ids: [osm]
    external_ids: ['osm:node/4519590489']
