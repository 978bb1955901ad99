town: Cambados
lat: 42.51439
lng: -8.81384
source_ids: [festivals, osm, cnig]
rule: { date: 08-01, weekday: sunday, offset_days: -1, duration_days: 2 }
title:
  gl: Festa do Albariño
  es: Fiesta del Albariño
  en: Albariño Wine Festival
  de: Albariño-Weinfest
  fr: Fête de l’albariño
  it: Festa dell’Albariño
  pt: Festa do Alvarinho
description:
  gl: As adegas das Rías Baixas serven o seu viño branco en casetas, con concertos pola noite.
  es: Las bodegas de las Rías Baixas sirven su vino blanco en casetas, con conciertos por la noche.
  en: Wineries of the Rías Baixas pour their white wine from stalls, with concerts at night.
  de: Weingüter der Rías Baixas schenken an Ständen ihren Weißwein aus, abends gibt es Konzerte.
  fr: Les domaines des Rías Baixas servent leur vin blanc sur des stands, avec des concerts le soir.
  it: Le cantine delle Rías Baixas servono il loro vino bianco agli stand, con concerti la sera.
  pt: As adegas das Rías Baixas servem o seu vinho branco em barracas, com concertos à noite.
