town: Xinzo de Limia
lat: 42.0614
lng: -7.72243
source_ids: [festivals, osm, cnig]
rule: { date: easter, offset_days: -49, duration_days: 3 }
title:
  gl: Entroido de Xinzo
  es: Carnaval de Xinzo
  en: Xinzo Carnival
  de: Karneval von Xinzo
  fr: Carnaval de Xinzo
  it: Carnevale di Xinzo
  pt: Entrudo de Xinzo
description:
  gl: As pantallas baten vexigas infladas e perseguen a quen sae sen disfrace.
  es: Las pantallas golpean vejigas infladas y persiguen a quien sale sin disfraz.
  en: Masked pantallas beat inflated bladders and chase anyone who is out without a costume.
  de: Maskierte Pantallas schlagen aufgeblasene Tierblasen aneinander und jagen jeden, der ohne Kostüm unterwegs ist.
  fr: Les pantallas masquées frappent des vessies gonflées et poursuivent quiconque sort sans déguisement.
  it: Le pantallas mascherate battono vesciche gonfiate e inseguono chi esce senza costume.
  pt: As pantallas mascaradas batem bexigas cheias de ar e perseguem quem sai sem disfarce.
