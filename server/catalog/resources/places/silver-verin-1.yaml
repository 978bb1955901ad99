resources:
  - id: meson-de-erosa-o-meson-de-herosa
    category: restaurant
    name: Mesón de Erosa
    town: O Mesón de Herosa
    lat: 42.03068
    lng: -7.18036
    opening_hours: 00:00-24:00
    source_ids: [osm]
    external_ids: ['osm:node/1727088543']

  - id: bayona-o-rios
    category: restaurant
    name: Bayona
    town: O Riós
    lat: 41.98435
    lng: -7.29215
    source_ids: [osm]
    external_ids: ['osm:node/5084564655']

  - id: catro-ventos-o-rios
    category: guesthouse
    name: Catro Ventos
    town: O Riós
    lat: 41.98494
    lng: -7.29964
    bed_count: 28
    source_ids: [reat]
    external_ids: ['reat:H-OR-000447']

  - id: villa-de-verin
    category: hotel
    name: Villa de Verín
    town: Verín
    lat: 41.93984
    lng: -7.43653
    bed_count: 50
    source_ids: [reat]
    external_ids: ['reat:H-OR-000538']

  - id: casa-zapatillas-verin
    category: restaurant
    name: Casa Zapatillas
    town: Verín
    lat: 41.93982
    lng: -7.43883
    website: https://www.restaurantecasazapatillas.com/
    opening_hours: Mo, We, Th 10:00-16:00; Tu off; Fr-Sa 10:00-16:00, 20:00-24:00; Su 10:00-16:00
    source_ids: [osm]
    external_ids: ['osm:node/10050383918']

  - id: helvetico-verin
    category: guesthouse
    name: Helvético
    town: Verín
    lat: 41.94079
    lng: -7.44076
    bed_count: 10
    source_ids: [reat]
    external_ids: ['reat:H-OR-000438']
