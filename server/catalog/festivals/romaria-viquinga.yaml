town: Catoira
lat: 42.67694
lng: -8.72711
source_ids: [festivals, osm, cnig]
rule: { date: 08-01, weekday: sunday }
title:
  gl: Romaría Viquinga
  es: Romería Vikinga
  en: Viking Festival
  de: Wikingerfest
  fr: Fête viking
  it: Festa vichinga
  pt: Romaria Viking
description:
  gl: Naves viquingas soben o Ulla e asaltan as Torres do Oeste nunha batalla de viño tinto.
  es: Naves vikingas remontan el Ulla y asaltan las Torres do Oeste en una batalla de vino tinto.
  en: Longships sail up the Ulla and storm the Torres do Oeste in a mock battle soaked in red wine.
  de: Wikingerschiffe fahren den Ulla hinauf und stürmen die Torres do Oeste in einer Schlacht mit viel Rotwein.
  fr: Des drakkars remontent l’Ulla et prennent d’assaut les Torres do Oeste dans une bataille arrosée de vin rouge.
  it: Navi vichinghe risalgono l’Ulla e assaltano le Torres do Oeste in una finta battaglia a base di vino rosso.
  pt: Barcos vikings sobem o Ulla e assaltam as Torres do Oeste numa batalha regada a vinho tinto.
