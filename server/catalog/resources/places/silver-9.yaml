resources:
  - id: restaurante-bar-rosende-deseiro-de-abaixo
    category: restaurant
    name: Restaurante Bar Rosende
    town: Deseiro de Abaixo
    lat: 42.81846
    lng: -8.48236
    source_ids: [osm]
    external_ids: ['osm:way/228519704']

  - id: reina-lupa-deseiro-de-abaixo
    category: private_hostel
    name: Reina Lupa
    town: Deseiro de Abaixo
    lat: 42.81852
    lng: -8.48225
    bed_count: 18
    source_ids: [reat]
    external_ids: ['reat:H-CO-002627']

  - id: o-quitapenas-santiago-de-compostela
    category: restaurant
    name: O Quitapenas
    town: Santiago de Compostela
    lat: 42.87406
    lng: -8.53857
    website: https://o-quitapenas.negocio.site/
    opening_hours: Tu-Th 12:30-16:00; Fr,Sa 12:30-16:00,20:30-23:00; Su 12:30-16:00
    source_ids: [osm]
    external_ids: ['osm:node/10234463505']

  - id: hostal-a-nosa-casa-santiago-de-compostela
    category: hotel
    name: Hostal A Nosa Casa
    town: Santiago de Compostela
    lat: 42.87703
    lng: -8.54455
    phones: ['+34981585926']
    website: http://www.anosacasa.com/
    opening_hours: 14:00-23:00
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/2292918821']

  - id: a-curtidoria-santiago-de-compostela
    category: restaurant
    name: A Curtidoría
    town: Santiago de Compostela
    lat: 42.87983
    lng: -8.54289
    website: https://www.acurtidoria.com/
    opening_hours: Mo-Fr 11:30-17:00,19:45-24:00; Sa 12:00-17:00,20:30-24:00; Su 12:00-17:00
    source_ids: [osm]
    external_ids: ['osm:node/764915117']

  - id: libredon-santiago-de-compostela
    category: private_hostel
    name: Libredón
    town: Santiago de Compostela
    lat: 42.87962
    lng: -8.54488
    phones: ['+34981576520']
    website: http://www.libredon.com/
    source_ids: [osm]
    external_ids: ['osm:node/4225706401']
