resources:
  - id: esperon-carracedo
    category: bar
    name: Esperón
    town: Carracedo
    lat: 42.64908
    lng: -8.64552
    opening_hours: Mo-Su 07:00-14:00
    source_ids: [osm]
    external_ids: ['osm:node/4843655121']

  - id: san-miguel
    category: restaurant
    name: San Miguel
    town: San Miguel
    lat: 42.69604
    lng: -8.63872
    source_ids: [osm]
    external_ids: ['osm:node/12147682205']

  - id: a-de-pepita-pontecesures
    category: private_hostel
    name: A de Pepita
    town: Pontecesures
    lat: 42.72561
    lng: -8.65662
    phones: ['+34620164332']
    source_ids: [osm]
    external_ids: ['osm:node/12147699904']

  - id: a-filoxera-padron
    category: restaurant
    name: A Filoxera
    town: Padrón
    lat: 42.73811
    lng: -8.66137
    website: https://afiloxera.com
    source_ids: [osm]
    external_ids: ['osm:node/14078143001']

  - id: albergue-murgadan-padron
    category: private_hostel
    name: Albergue Murgadán
    town: Padrón
    lat: 42.73974
    lng: -8.66098
    phones: ['+34638298437']
    opening_hours: Mo-Su 13:00-20:00
    bed_count: 32
    facilities: [wifi, kitchen]
    source_ids: [osm]
    external_ids: ['osm:node/10027755417']

  - id: albergue-corredoiras-padron
    category: private_hostel
    name: Albergue Corredoiras
    town: Padrón
    lat: 42.74004
    lng: -8.66066
    phones: ['+34981817266']
    website: https://www.alberguecorredoiras.es/
    facilities: [wifi, step_free]
    source_ids: [osm]
    external_ids: ['osm:node/6925181948']
