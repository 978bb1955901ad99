resources:
  - id: albergue-boente-boente-de-arriba
    category: private_hostel
    name: Albergue Boente
    town: Boente de Arriba
    lat: 42.91603
    lng: -8.07749
    phones: ['+34638321707']
    website: http://albergueboente.com/
    opening_hours: 07:00-23:00
    bed_count: 40
    facilities: [wifi, step_free]
    source_ids: [osm]
    external_ids: ['osm:node/2463971626']

  - id: cafe-bar-no-camino-castaneda
    category: cafe
    name: Café-Bar No Camiño
    town: Castañeda
    lat: 42.92376
    lng: -8.09429
    opening_hours: Mo-Su 09:00-17:00
    source_ids: [osm]
    external_ids: ['osm:node/818921475']

  - id: casa-chelo-arzua
    category: restaurant
    name: Casa Chelo
    town: Arzúa
    lat: 42.92863
    lng: -8.16182
    opening_hours: Su-Fr 13:00-16:00, 20:00-22:30
    source_ids: [osm]
    external_ids: ['osm:node/7257444086']

  - id: restaurante-casa-teodora-arzua
    category: restaurant
    name: Restaurante Casa Teodora
    town: Arzúa
    lat: 42.9271
    lng: -8.16079
    website: https://www.casateodora.com/
    opening_hours: Mo-Sa 13:00-15:45,19:30-22:30
    source_ids: [osm]
    external_ids: ['osm:node/7274710691']

  - id: albergue-via-lactea-arzua
    category: private_hostel
    name: Albergue Vía Láctea
    town: Arzúa
    lat: 42.92544
    lng: -8.164
    phones: ['+34981500581']
    website: https://www.alberguevialactea.com/
    opening_hours: 10:00-23:00
    bed_count: 60
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/2464063712']

  - id: albergue-los-caminantes-ii-arzua
    category: private_hostel
    name: Albergue Los Caminantes II
    town: Arzúa
    lat: 42.92712
    lng: -8.16508
    phones: ['+34647020600']
    website: http://arzua.albergueloscaminantes.com/
    opening_hours: Apr-Oct 12:00-23:00
    season: { start: 04-01, end: 10-31 }
    bed_count: 28
    facilities: [wifi, step_free]
    source_ids: [osm]
    external_ids: ['osm:node/2465135511']
