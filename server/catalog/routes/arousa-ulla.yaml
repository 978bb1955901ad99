order: 7
name:
  gl: Ruta do Mar de Arousa e Río Ulla
  es: Ruta del Mar de Arousa y Río Ulla
  en: Sea of Arousa and River Ulla
  de: Meer von Arousa und Fluss Ulla
  fr: Mer d’Arousa et fleuve Ulla
  it: Mare di Arousa e fiume Ulla
  pt: Rota do Mar de Arousa e Rio Ulla
color: '#0E83A3'
source_ids: [xunta-stages, cnig, osm, reat, sergas, pba, iet]
stage_ids:
  - arousa-ulla-1
  - arousa-ulla-2
  - arousa-ulla-3
