town: Arzúa
lat: 42.92624
lng: -8.16385
source_ids: [festivals, osm, cnig]
rule: { date: 03-01, weekday: sunday }
title:
  gl: Festa do Queixo
  es: Fiesta del Queso
  en: Cheese Festival
  de: Käsefest
  fr: Fête du fromage
  it: Festa del formaggio
  pt: Festa do Queijo
description:
  gl: As queixerías da comarca ofrecen o cremoso queixo Arzúa-Ulloa, con degustacións e música.
  es: Las queserías de la comarca ofrecen el cremoso queso Arzúa-Ulloa, con degustaciones y música.
  en: Local dairies bring their creamy Arzúa-Ulloa cheese to town, with tastings and music.
  de: Die Käsereien der Gegend bieten ihren cremigen Arzúa-Ulloa an, dazu gibt es Kostproben und Musik.
  fr: Les fromageries de la région présentent leur crémeux arzúa-ulloa, avec dégustations et musique.
  it: I caseifici della zona portano il cremoso Arzúa-Ulloa, con assaggi e musica.
  pt: As queijarias da região trazem o cremoso queijo Arzúa-Ulloa, com provas e música.
