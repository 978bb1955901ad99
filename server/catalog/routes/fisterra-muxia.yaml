order: 2
name:
  gl: Camiño de Fisterra e Muxía
  es: Camino de Fisterra y Muxía
  en: Fisterra–Muxía Way
  de: Weg nach Fisterra und Muxía
  fr: Chemin de Fisterra et Muxía
  it: Cammino di Fisterra e Muxía
  pt: Caminho de Fisterra e Muxía
color: '#6B4FBB'
reversible: true
source_ids: [xunta-stages, cnig, osm, reat, sergas, pba, iet]
stage_ids:
  - fisterra-muxia-1
  - fisterra-muxia-2
  - fisterra-muxia-3
  - fisterra-muxia-4
  - fisterra-muxia-5
variants:
  - id: muxia-first
    name:
      gl: Primeiro Muxía
      es: Primero Muxía
      en: Muxía first
      de: Zuerst nach Muxía
      fr: Muxía d’abord
      it: Prima Muxía
      pt: Primeiro Muxía
    stage_ids:
      - fisterra-muxia-1
      - fisterra-muxia-2
      - fisterra-muxia-muxia-first-1
      - fisterra-muxia-muxia-first-2
