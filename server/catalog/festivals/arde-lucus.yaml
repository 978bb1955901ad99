town: Lugo
lat: 43.01184
lng: -7.55657
source_ids: [festivals, osm, cnig]
rule: null # The city sets the June dates each year.
title:
  gl: Arde Lucus
  es: Arde Lucus
  en: Arde Lucus
  de: Arde Lucus
  fr: Arde Lucus
  it: Arde Lucus
  pt: Arde Lucus
description:
  gl: Nunha fin de semana de xuño, Lugo vístese de romana e monta campamentos xunto á muralla.
  es: Un fin de semana de junio, Lugo se viste de romana y monta campamentos junto a la muralla.
  en: For a weekend in June, Lugo dresses as a Roman city and pitches camps beside its wall.
  de: An einem Juniwochenende wird Lugo zur Römerstadt und schlägt Lager an der Stadtmauer auf.
  fr: Le temps d’un week-end de juin, Lugo redevient romaine et dresse des camps au pied de la muraille.
  it: Per un fine settimana di giugno Lugo torna romana e monta accampamenti accanto alle mura.
  pt: Num fim de semana de junho, Lugo veste-se de romana e monta acampamentos junto à muralha.
