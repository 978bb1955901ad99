town: Redondela
lat: 42.28231
lng: -8.60858
source_ids: [festivals, osm, cnig]
rule: { date: easter, offset_days: 60 }
title:
  gl: Festa da Coca
  es: Fiesta de la Coca
  en: Festival of the Coca
  de: Fest der Coca
  fr: Fête de la Coca
  it: Festa della Coca
  pt: Festa da Coca
description:
  gl: No Corpus, o dragón Coca sae ás rúas entre alfombras de flores e danzas de espadas.
  es: En el Corpus, el dragón Coca sale a las calles entre alfombras de flores y danzas de espadas.
  en: At Corpus Christi the Coca dragon takes to the streets among flower carpets and sword dances.
  de: An Fronleichnam zieht der Drache Coca zwischen Blumenteppichen und Schwerttänzen durch die Straßen.
  fr: À la Fête-Dieu, le dragon Coca parcourt les rues entre tapis de fleurs et danses des épées.
  it: Al Corpus Domini il drago Coca sfila tra tappeti di fiori e danze delle spade.
  pt: No Corpo de Deus, o dragão Coca sai à rua entre tapetes de flores e danças de espadas.
