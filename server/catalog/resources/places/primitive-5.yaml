resources:
  - id: cantina-ferreira-a-ponte-ferreira
    category: restaurant
    name: Cantina Ferreira
    town: A Ponte Ferreira
    lat: 42.95
    lng: -7.81628
    opening_hours: PH,Mo-Su 13:00-23:00
    source_ids: [osm]
    external_ids: ['osm:node/4900035821']

  - id: albergue-casa-gorinos-as-seixas
    category: private_hostel
    name: Albergue Casa Goriños
    town: As Seixas
    lat: 42.9424
    lng: -7.88335
    phones: ['+34614436349']
    bed_count: 14
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:way/1507657901']

  - id: arraigos-melide
    category: cafe
    name: Arraigos
    town: Melide
    lat: 42.91639
    lng: -8.01529
    opening_hours: Mo,We-Th 07:00-24:00; Tu 07:00-17:00; Fr-Sa 09:00-02:00; Su 09:00-24:00
    source_ids: [osm]
    external_ids: ['osm:node/13736752173']

  - id: a-codeseira-melide
    category: restaurant
    name: A Codeseira
    town: Melide
    lat: 42.91193
    lng: -8.02027
    website: https://acodeseiramelide.com/
    opening_hours: Mo-Th 07:00-17:00,20:00-23:00; Fr 07:00-00:30; Sa 09:00-00:30; Su 09:00-23:00
    source_ids: [osm]
    external_ids: ['osm:node/13737325400']

  - id: albergue-vilela-melide
    category: private_hostel
    name: Albergue Vilela
    town: Melide
    lat: 42.91481
    lng: -8.01707
    phones: ['+34616011375']
    opening_hours: 11:00-23:00
    bed_count: 28
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/2479725389']

  - id: o-novo-apalpador-melide
    category: private_hostel
    name: O Novo Apalpador
    town: Melide
    lat: 42.91454
    lng: -8.01791
    address: Rúa San Antón, 23
    phones: ['+34981506266']
    season: { start: 04-01, end: 11-30 }
    bed_count: 32
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-CO-002530']
