order: 3
name:
  gl: Vía da Prata (Camiño do Sueste)
  es: Vía de la Plata (Camino del Sudeste)
  en: Silver Route (South-East Way)
  de: Silberweg (Südostweg)
  fr: Voie de l’Argent (chemin du Sud-Est)
  it: Via dell’Argento (Cammino del Sud-Est)
  pt: Via da Prata (Caminho do Sudeste)
color: '#8A6A3B'
source_ids: [xunta-stages, cnig, osm, reat, sergas, pba, iet]
stage_ids:
  - silver-1
  - silver-2
  - silver-3
  - silver-4
  - silver-5
  - silver-6
  - silver-7
  - silver-8
  - silver-9
variants:
  - id: verin
    name:
      gl: Por Verín e Allariz
      es: Por Verín y Allariz
      en: Via Verín and Allariz
      de: Über Verín und Allariz
      fr: Par Verín et Allariz
      it: Via Verín e Allariz
      pt: Por Verín e Allariz
    stage_ids:
      - silver-1
      - silver-verin-1
      - silver-verin-2
      - silver-verin-3
      - silver-verin-4
      - silver-5
      - silver-6
      - silver-7
      - silver-8
      - silver-9
  - id: verin-laza
    name:
      gl: Por Verín e Laza
      es: Por Verín y Laza
      en: Via Verín and Laza
      de: Über Verín und Laza
      fr: Par Verín et Laza
      it: Via Verín e Laza
      pt: Por Verín e Laza
    stage_ids:
      - silver-1
      - silver-verin-1
      - silver-verin-laza-1
      - silver-3
      - silver-4
      - silver-5
      - silver-6
      - silver-7
      - silver-8
      - silver-9
