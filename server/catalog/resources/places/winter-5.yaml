resources:
  - id: vinoteca-sapiens-monforte-de-lemos
    category: cafe
    name: Vinoteca Sapiens
    town: Monforte de Lemos
    lat: 42.52519
    lng: -7.52494
    opening_hours: Mo-Sa 09:30-23:30
    source_ids: [osm]
    external_ids: ['osm:node/13077843501']

  - id: torre-vilarino-o-romeo
    category: rural_house
    name: Torre Vilariño
    town: O Romeo
    lat: 42.55714
    lng: -7.66364
    bed_count: 18
    source_ids: [reat]
    external_ids: ['reat:TR-LU-000003']

  - id: adega-pilares-de-belesar
    category: restaurant
    name: Adega Pilares de Belesar
    town: Belesar
    lat: 42.59065
    lng: -7.72396
    source_ids: [osm]
    external_ids: ['osm:node/13387729734']

  - id: a-cocina-de-fon-chantada
    category: restaurant
    name: A Cociña de Fon
    town: Chantada
    lat: 42.60692
    lng: -7.7681
    opening_hours: We-Su 13:30-16:30,20:30-23:30
    source_ids: [osm]
    external_ids: ['osm:node/12200341490']

  - id: a-pousa-do-asma-albergue-chantada
    category: private_hostel
    name: A Pousa do Asma - Albergue
    town: Chantada
    lat: 42.60961
    lng: -7.77149
    address: Rúa Leonardo Rodríguez, 21
    bed_count: 18
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-LU-001363']

  - id: dpaso-hostel-chantada
    category: private_hostel
    name: Dpaso Hostel
    town: Chantada
    lat: 42.61089
    lng: -7.77108
    address: Rúa do Rego, 13
    bed_count: 28
    source_ids: [reat, camino-ahora]
    external_ids: ['reat:H-LU-001373']
