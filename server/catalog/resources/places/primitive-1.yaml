resources:
  - id: meson-catro-ventos-a-fonsagrada
    category: restaurant
    name: Mesón Catro Ventos
    town: A Fonsagrada
    lat: 43.14956
    lng: -7.01753
    source_ids: [osm]
    external_ids: ['osm:node/2870961284']

  - id: albergue-os-chaos-a-fonsagrada
    category: private_hostel
    name: Albergue Os Chaos
    town: A Fonsagrada
    lat: 43.13143
    lng: -7.06623
    phones: ['+34660011716']
    bed_count: 24
    facilities: [wifi, step_free]
    source_ids: [osm]
    external_ids: ['osm:node/2870961268']

  - id: albergue-casa-cuartel-a-fonsagrada
    category: private_hostel
    name: Albergue Casa Cuartel
    town: A Fonsagrada
    lat: 43.12687
    lng: -7.06653
    phones: ['+34689954243']
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:node/10860604300']

  - id: pension-casa-manolo-a-fonsagrada
    category: guesthouse
    name: Pensión Casa Manolo
    town: A Fonsagrada
    lat: 43.1279
    lng: -7.06768
    phones: ['+34982340408']
    website: http://www.pension-casamanolo.es/
    facilities: [wifi]
    source_ids: [osm]
    external_ids: ['osm:way/1419592069']

  - id: cafe-bar-club-a-fonsagrada
    category: cafe
    name: Café Bar Club
    town: A Fonsagrada
    lat: 43.12615
    lng: -7.0672
    opening_hours: Mo-Sa 09:00-02:00; Su 10:30-02:00
    source_ids: [osm]
    external_ids: ['osm:node/13244060701']

  - id: restaurante-cantabrico-a-fonsagrada
    category: restaurant
    name: Restaurante Cantábrico
    town: A Fonsagrada
    lat: 43.12595
    lng: -7.06817
    website: https://www.facebook.com/R.cantabrico/?locale=es_ES
    source_ids: [osm]
    external_ids: ['osm:node/2920188356']

  - id: complejo-rural-o-pineiral-a-fonsagrada
    category: private_hostel
    name: Complejo Rural O Piñeiral
    town: A Fonsagrada
    lat: 43.10777
    lng: -7.09441
    phones: ['+34606165752']
    website: https://www.opineiral.com/
    bed_count: 44
    facilities: [wifi, kitchen, laundry, meals]
    source_ids: [osm]
    external_ids: ['osm:node/11778706277']

  - id: casa-villar-paradavella
    category: restaurant
    name: Casa Villar
    town: Paradavella
    lat: 43.07769
    lng: -7.17486
    source_ids: [osm]
    external_ids: ['osm:node/3157157328']
