town: Pontevedra
lat: 42.43189
lng: -8.64316
source_ids: [festivals, osm, cnig]
rule: { date: 09-01, weekday: saturday, duration_days: 2 }
title:
  gl: Feira Franca
  es: Feira Franca
  en: Feira Franca
  de: Feira Franca
  fr: Feira Franca
  it: Feira Franca
  pt: Feira Franca
description:
  gl: A zona vella volve ao século XV con mercado, oficios e comidas na rúa con traxes de época.
  es: El casco antiguo vuelve al siglo XV con mercado, oficios y comidas en la calle con trajes de época.
  en: The old town returns to the 15th century with a market, crafts and street banquets in costume.
  de: Die Altstadt kehrt mit Markt, Handwerk und kostümierten Straßenbanketten ins 15. Jahrhundert zurück.
  fr: La vieille ville retourne au XVe siècle avec marché, artisans et banquets de rue en costume.
  it: Il centro storico torna al Quattrocento con mercato, mestieri e banchetti in costume per le strade.
  pt: O centro histórico regressa ao século XV com mercado, ofícios e banquetes de rua em trajes de época.
