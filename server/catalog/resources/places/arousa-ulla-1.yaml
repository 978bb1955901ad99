resources:
  - id: a-batea-vilanova-de-arousa
    category: cafe
    name: A Batea
    town: Vilanova de Arousa
    lat: 42.56345
    lng: -8.82929
    opening_hours: Mo-Su 07:00-22:00
    source_ids: [osm]
    external_ids: ['osm:node/3357591317']

  - id: taperia-pe-de-cuba-vilanova-de-arousa
    category: restaurant
    name: Tapería Pé de Cuba
    town: Vilanova de Arousa
    lat: 42.5621
    lng: -8.83082
    source_ids: [osm]
    external_ids: ['osm:node/2434092938']

  - id: albergue-turistico-a-salazon-vilanova-de-arousa
    category: private_hostel
    name: Albergue Turístico A Salazón
    town: Vilanova de Arousa
    lat: 42.56277
    lng: -8.82965
    bed_count: 14
    source_ids: [reat]
    external_ids: ['reat:H-PO-002113']

  - id: a-corticela-vilanova-de-arousa
    category: private_hostel
    name: A Corticela
    town: Vilanova de Arousa
    lat: 42.56539
    lng: -8.82988
    bed_count: 10
    source_ids: [reat]
    external_ids: ['reat:H-PO-002138']

  - id: casa-chaves-pontecesures
    category: restaurant
    name: Casa Chaves
    town: Pontecesures
    lat: 42.71938
    lng: -8.65001
    opening_hours: Mo-Sa 12:00-22:00, Su 12:00-15:00
    source_ids: [osm]
    external_ids: ['osm:node/14114800935']

  - id: albergue-camino-do-sar-padron
    category: private_hostel
    name: Albergue Camiño do Sar
    town: Padrón
    lat: 42.73157
    lng: -8.66085
    phones: ['+34618734373']
    website: https://www.caminodosar.com/
    bed_count: 20
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/6201443285']
