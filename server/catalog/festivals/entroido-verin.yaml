town: Verín
lat: 41.94059
lng: -7.44296
source_ids: [festivals, osm, cnig]
rule: { date: easter, offset_days: -49, duration_days: 3 }
title:
  gl: Entroido de Verín
  es: Carnaval de Verín
  en: Verín Carnival
  de: Karneval von Verín
  fr: Carnaval de Verín
  it: Carnevale di Verín
  pt: Entrudo de Verín
description:
  gl: Os cigarróns, con altas mitras pintadas, encabezan días de desfiles e batallas de fariña.
  es: Los cigarróns, con altas mitras pintadas, encabezan días de desfiles y batallas de harina.
  en: Cigarróns in tall painted mitres lead days of parades and flour fights.
  de: Cigarróns mit hohen bemalten Mitren führen tagelang Umzüge und Mehlschlachten an.
  fr: Coiffés de hautes mitres peintes, les cigarróns mènent des journées de défilés et de batailles de farine.
  it: I cigarróns, con alte mitre dipinte, guidano giorni di sfilate e battaglie di farina.
  pt: Os cigarróns, de altas mitras pintadas, abrem dias de desfiles e batalhas de farinha.
