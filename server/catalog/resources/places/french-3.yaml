resources:
  - id: peruscallo-o-peruscallo
    category: cafe
    name: Peruscallo
    town: O Peruscallo
    lat: 42.78065
    lng: -7.4901
    source_ids: [osm]
    external_ids: ['osm:way/1436185835']

  - id: albergue-casa-morgade
    category: private_hostel
    name: Albergue Casa Morgade
    town: Morgade
    lat: 42.78231
    lng: -7.52136
    phones: ['+34676535369']
    website: http://www.casamorgade.com/
    opening_hours: Apr-Oct 08:00-22:30
    season: { start: 04-01, end: 10-31 }
    bed_count: 16
    facilities: [wifi, laundry]
    source_ids: [osm]
    external_ids: ['osm:node/2418184845']

  - id: restaurante-o-mirallos-ferreiros
    category: restaurant
    name: Restaurante O Mirallos
    town: Ferreiros
    lat: 42.78369
    lng: -7.53632
    source_ids: [osm]
    external_ids: ['osm:node/794486710']

  - id: casa-cruz-portomarin
    category: restaurant
    name: Casa Cruz
    town: Portomarín
    lat: 42.80718
    lng: -7.61695
    website: http://www.casacruzportomarin.com
    opening_hours: Mo-Su 07:00-23:30
    source_ids: [osm]
    external_ids: ['osm:node/7617512785']

  - id: albergue-o-mirador-portomarin
    category: private_hostel
    name: Albergue O’Mirador
    town: Portomarín
    lat: 42.8061
    lng: -7.61802
    phones: ['+34982545323']
    website: http://www.omiradorportomarin.com/
    opening_hours: 11:00-23:00
    bed_count: 31
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/1437846872']

  - id: casona-da-ponte-portomarin
    category: private_hostel
    name: Casona da Ponte
    town: Portomarín
    lat: 42.80572
    lng: -7.61758
    address: Camiño da Capela, 10
    phones: ['+34686112877']
    bed_count: 47
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-LU-001245']
