defaults:
  official: true
  source_ids: [sergas]
resources:
  - id: centro-de-saude-negreira
    category: out_of_hours
    name: Centro de saúde Negreira
    town: Negreira
    lat: 42.91148
    lng: -8.73381
    address: Rúa Castelao
    phones: ['+34981886378']
    external_ids: ['sergas:028/84/A']

  - id: centro-de-saude-cee
    category: out_of_hours
    name: Centro de saúde Cee
    town: Cee
    lat: 42.95554
    lng: -9.19116
    address: Rúa Independencia, 1
    phones: ['+34981747098']
    external_ids: ['sergas:086/84/A']

  - id: pac-de-cee
    category: out_of_hours
    name: PAC de Cee
    town: Cee
    lat: 42.95354
    lng: -9.19102
    address: Paseo Alcalde Pepe Sánchez, 7
    phones: ['+34981745283']
    external_ids: ['sergas:0001/XX']

  - id: centro-de-saude-corcubion
    category: health_centre
    name: Centro de saúde Corcubión
    town: Corcubión
    lat: 42.94304
    lng: -9.19145
    address: Avenida Viña
    phones: ['+34981745552']
    external_ids: ['sergas:110/87/L']

  - id: centro-de-saude-fisterra
    category: health_centre
    name: Centro de saúde Fisterra
    town: Fisterra
    lat: 42.90936
    lng: -9.2621
    address: Rúa Calafigueira
    phones: ['+34981712263']
    external_ids: ['sergas:005/90/A']

  - id: centro-de-saude-muxia
    category: health_centre
    name: Centro de saúde Muxía
    town: Muxía
    lat: 43.10106
    lng: -9.2186
    address: Rúa Saúde
    phones: ['+34981742068']
    external_ids: ['sergas:079/85/A']

  - id: centro-de-saude-dumbria
    category: health_centre
    name: Centro de saúde Dumbría
    town: Dumbría
    lat: 43.01215
    lng: -9.11858
    address: Lugar Buxán
    phones: ['+34981744129']
    external_ids: ['sergas:029/86/A']

  - id: centro-de-saude-vimianzo
    category: out_of_hours
    name: Centro de saúde Vimianzo
    town: Vimianzo
    lat: 43.11104
    lng: -9.03416
    address: Rúa Rosalía de Castro
    phones: ['+34981707417']
    external_ids: ['sergas:067/85/A']
