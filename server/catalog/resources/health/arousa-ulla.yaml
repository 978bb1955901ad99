defaults:
  official: true
  source_ids: [sergas]
resources:
  - id: centro-de-saude-cambados
    category: out_of_hours
    name: Centro de saúde Cambados
    town: Cambados
    lat: 42.51438
    lng: -8.81581
    address: Rúa de Galicia
    phones: ['+34986524150']
    external_ids: ['sergas:092/85/A']

  - id: centro-de-saude-vilanova-de-arousa
    category: health_centre
    name: Centro de saúde Vilanova de Arousa
    town: Vilanova de Arousa
    lat: 42.56616
    lng: -8.82842
    address: Lugar As Rodas
    phones: ['+34986561426']
    external_ids: ['sergas:031/90/A']
