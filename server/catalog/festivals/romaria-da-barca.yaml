town: Muxía
lat: 43.10684
lng: -9.21848
source_ids: [festivals, osm, cnig]
rule: { date: 09-09, weekday: sunday }
title:
  gl: Romaría da Barca
  es: Romería de la Barca
  en: Pilgrimage of A Barca
  de: Wallfahrt von A Barca
  fr: Pèlerinage d’A Barca
  it: Pellegrinaggio di A Barca
  pt: Romaria da Barca
description:
  gl: Unha multitude acode ao santuario a carón do mar e ás súas pedras lendarias. Hai poucas camas libres.
  es: Una multitud acude al santuario junto al mar y a sus piedras legendarias. Quedan pocas camas libres.
  en: Crowds gather at the sanctuary by the sea and its legendary stones. Beds are scarce.
  de: Viele Menschen kommen zur Wallfahrtskirche am Meer und ihren sagenumwobenen Steinen. Betten sind knapp.
  fr: La foule se presse au sanctuaire du bord de mer et à ses pierres légendaires. Les lits sont rares.
  it: La folla raggiunge il santuario sul mare e le sue pietre leggendarie. I letti scarseggiano.
  pt: Uma multidão acorre ao santuário junto ao mar e às suas pedras lendárias. Há poucas camas livres.
