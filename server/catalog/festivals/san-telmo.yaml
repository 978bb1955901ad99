town: Tui
lat: 42.05013
lng: -8.64657
source_ids: [festivals, osm, cnig]
rule: { date: easter, offset_days: 8 }
title:
  gl: Festas de San Telmo
  es: Fiestas de San Telmo
  en: Feast of San Telmo
  de: Fest des San Telmo
  fr: Fêtes de San Telmo
  it: Festa di San Telmo
  pt: Festas de São Telmo
description:
  gl: Tui honra o patrón dos navegantes cunha procesión desde a catedral.
  es: Tui honra al patrón de los navegantes con una procesión desde la catedral.
  en: Tui honours the patron of sailors with a procession from the cathedral.
  de: Tui ehrt den Schutzpatron der Seeleute mit einer Prozession von der Kathedrale aus.
  fr: Tui honore le patron des marins par une procession qui part de la cathédrale.
  it: Tui onora il patrono dei naviganti con una processione dalla cattedrale.
  pt: Tui honra o padroeiro dos navegantes com uma procissão que sai da catedral.
