order: 4
name:
  gl: Camiño Portugués
  es: Camino Portugués
  en: Portuguese Way
  de: Portugiesischer Weg
  fr: Chemin portugais
  it: Cammino Portoghese
  pt: Caminho Português
color: '#2E8540'
source_ids: [xunta-stages, cnig, osm, reat, sergas, pba, iet]
stage_ids:
  - portuguese-1
  - portuguese-2
  - portuguese-3
  - portuguese-4
  - portuguese-5
  - portuguese-6
