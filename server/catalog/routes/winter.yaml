order: 8
name:
  gl: Camiño de Inverno
  es: Camino de Invierno
  en: Winter Way
  de: Winterweg
  fr: Chemin d’hiver
  it: Cammino d’Inverno
  pt: Caminho de Inverno
color: '#5B6770'
source_ids: [xunta-stages, cnig, osm, reat, sergas, pba, iet]
stage_ids:
  - winter-1
  - winter-2
  - winter-3
  - winter-4
  - winter-5
  - winter-6
  - winter-7
  - winter-8
  - winter-9
