town: Melide
lat: 42.91423
lng: -8.01498
source_ids: [festivals, osm, cnig]
rule: { date: 05-08, weekday: sunday }
title:
  gl: Festa do Melindre
  es: Fiesta del Melindre
  en: Melindre Pastry Festival
  de: Melindre-Gebäckfest
  fr: Fête du melindre
  it: Festa del melindre
  pt: Festa do Melindre
description:
  gl: As reposteiras de Melide venden melindres, pequenas roscas con baño de azucre, e doces de améndoa.
  es: Las reposteras de Melide venden melindres, pequeñas rosquillas glaseadas, y dulces de almendra.
  en: Melide’s bakers sell melindres, small sugar-glazed rings, and almond sweets.
  de: Melides Bäckereien verkaufen Melindres, kleine Kringel mit Zuckerguss, und Mandelgebäck.
  fr: Les pâtissiers de Melide vendent des melindres, petits anneaux glacés au sucre, et des douceurs aux amandes.
  it: I pasticcieri di Melide vendono i melindres, ciambelline glassate, e dolci alle mandorle.
  pt: As doceiras de Melide vendem melindres, pequenas argolas cobertas de açúcar, e doces de amêndoa.
