resources:
  - id: pazo-do-cuadrante
    category: museum
    name: Pazo do Cuadrante
    town: Vilanova de Arousa
    lat: 42.56283
    lng: -8.82752
    source_ids: [pba]
    external_ids: ['pba:BIC.000.333']

  - id: torres-do-oeste
    category: castle
    name: Torres do Oeste
    town: Catoira
    lat: 42.67666
    lng: -8.72582
    source_ids: [pba]
    external_ids: ['pba:BIC.000.060']
