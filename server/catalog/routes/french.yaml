order: 1
name:
  gl: Camiño Francés
  es: Camino Francés
  en: French Way
  de: Französischer Weg
  fr: Chemin français
  it: Cammino Francese
  pt: Caminho Francês
color: '#C8452D'
source_ids: [xunta-stages, cnig, osm, reat, sergas, pba, iet]
stage_ids:
  - french-1
  - french-2
  - french-3
  - french-4
  - french-5
  - french-6
  - french-7
  - french-8
variants:
  - id: samos
    name:
      gl: Por Samos
      es: Por Samos
      en: Via Samos
      de: Über Samos
      fr: Par Samos
      it: Via Samos
      pt: Por Samos
    stage_ids:
      - french-1
      - french-samos-1
      - french-3
      - french-4
      - french-5
      - french-6
      - french-7
      - french-8
