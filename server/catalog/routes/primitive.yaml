order: 5
name:
  gl: Camiño Primitivo
  es: Camino Primitivo
  en: Primitive Way
  de: Ursprünglicher Weg
  fr: Chemin primitif
  it: Cammino Primitivo
  pt: Caminho Primitivo
color: '#C26A00'
source_ids: [xunta-stages, cnig, osm, reat, sergas, pba, iet]
stage_ids:
  - primitive-1
  - primitive-2
  - primitive-3
  - primitive-4
  - primitive-5
  - primitive-6
  - primitive-7
  - primitive-8
