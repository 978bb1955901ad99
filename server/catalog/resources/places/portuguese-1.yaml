resources:
  - id: parador-de-tui
    category: hotel
    name: Parador de Tui
    town: Tui
    lat: 42.04103
    lng: -8.64592
    phones: ['+34986600300']
    website: https://www.parador.es/es/paradores/parador-de-tui
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:way/165537323']

  - id: o-novo-cabalo-furado-tui
    category: restaurant
    name: O Novo Cabalo Furado
    town: Tui
    lat: 42.04647
    lng: -8.64458
    website: https://onovocabalofurado.es
    opening_hours: Mo-Sa 13:00-15:30,20:00-23:00; Su 13:00-15:30
    source_ids: [osm]
    external_ids: ['osm:node/6140864991']

  - id: ponte-das-febres-ribadelouro
    category: cafe
    name: Ponte das Febres
    town: Ribadelouro
    lat: 42.09505
    lng: -8.63833
    opening_hours: Mo-Su 08:00-22:00
    source_ids: [osm]
    external_ids: ['osm:node/6000018686']

  - id: chimay-orbenlle
    category: cafe
    name: Chimay
    town: Orbenlle
    lat: 42.10694
    lng: -8.63061
    source_ids: [osm]
    external_ids: ['osm:way/823337555']

  - id: albergue-casa-alternativo-y-bar-orbenlle
    category: private_hostel
    name: Albergue Casa Alternativo y Bar
    town: Orbenlle
    lat: 42.10633
    lng: -8.62911
    phones: ['+34622900377']
    season: { start: 02-01, end: 11-30 }
    source_ids: [osm]
    external_ids: ['osm:way/823337556']

  - id: galibar-centro-o-porrino
    category: cafe
    name: GaliBar Centro
    town: O Porriño
    lat: 42.15963
    lng: -8.62098
    opening_hours: Mo-Fr 08:30-22:00; Sa 10:00-14:00, 17:30-22:00; PH off
    source_ids: [osm]
    external_ids: ['osm:node/2045399502']

  - id: albergue-camino-a-santiago-o-porrino
    category: private_hostel
    name: Albergue Camino a Santiago
    town: O Porriño
    lat: 42.16292
    lng: -8.62119
    phones: ['+34623161267']
    bed_count: 28
    facilities: [wifi, laundry]
    source_ids: [osm]
    external_ids: ['osm:node/6573239108']

  - id: hostal-louro-o-porrino
    category: hotel
    name: Hostal Louro
    town: O Porriño
    lat: 42.16271
    lng: -8.62295
    phones: ['+34986112941']
    website: https://hostallouro.com.es/
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/3762906257']
