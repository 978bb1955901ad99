resources:
  - id: o-alpendre-mos
    category: restaurant
    name: O Alpendre
    town: Mos
    lat: 42.20402
    lng: -8.60562
    website: http://www.oalpendre.es/
    opening_hours: Tu-Su 12:00-16:00, 20:00-23:00
    source_ids: [osm]
    external_ids: ['osm:node/2691405825']

  - id: restaurante-churrasqueria-choles-redondela
    category: restaurant
    name: Restaurante Churrasquería Choles
    town: Redondela
    lat: 42.24166
    lng: -8.61101
    opening_hours: Tu-Su 10:30-18:00
    source_ids: [osm]
    external_ids: ['osm:node/4266761008']

  - id: decalle-street-food-con-xeito-redondela
    category: restaurant
    name: DeCalle street food con xeito
    town: Redondela
    lat: 42.28134
    lng: -8.61015
    opening_hours: We-Su 12:30-16:30,19:30-00:00
    source_ids: [osm]
    external_ids: ['osm:node/11748594058']

  - id: albergue-a-casa-da-herba-redondela
    category: private_hostel
    name: Albergue A Casa da Herba
    town: Redondela
    lat: 42.28283
    lng: -8.60809
    phones: ['+34644404074']
    website: https://acasadaherba.es/
    bed_count: 24
    facilities: [wifi, kitchen, laundry]
    source_ids: [osm]
    external_ids: ['osm:way/1222206818']

  - id: rua-do-medio-redondela
    category: guesthouse
    name: Rúa do Medio
    town: Redondela
    lat: 42.28242
    lng: -8.6088
    phones: ['+34666764908']
    website: http://ruadomedio.com
    source_ids: [osm]
    external_ids: ['osm:node/10873285805']

  - id: a-boa-estrela-pension-redondela
    category: guesthouse
    name: A Boa Estrela Pensión
    town: Redondela
    lat: 42.28262
    lng: -8.60842
    phones: ['+34663292196']
    website: http://www.aboaestrela.com/
    source_ids: [osm]
    external_ids: ['osm:way/1222206853']
