order: 6
name:
  gl: Camiño do Norte
  es: Camino del Norte
  en: Northern Way
  de: Nordweg
  fr: Chemin du Nord
  it: Cammino del Nord
  pt: Caminho do Norte
color: '#2563B8'
source_ids: [xunta-stages, cnig, osm, reat, sergas, pba, iet]
stage_ids:
  - northern-1
  - northern-2
  - northern-3
  - northern-4
  - northern-5
  - northern-6
  - northern-7
  - northern-8
variants:
  - id: abres
    name:
      gl: Desde Santiago de Abres
      es: Desde Santiago de Abres
      en: From Santiago de Abres
      de: Ab Santiago de Abres
      fr: Depuis Santiago de Abres
      it: Da Santiago de Abres
      pt: Desde Santiago de Abres
    # The variant ends in Mondoñedo, which is km 8.8 of northern-2.
    stage_ids:
      - northern-abres-1
      - northern-2
      - northern-3
      - northern-4
      - northern-5
      - northern-6
      - northern-7
      - northern-8
