town: Monforte de Lemos
lat: 42.52367
lng: -7.50969
source_ids: [festivals, osm, cnig]
# The rule comes from a page of 2011.
rule: { date: 08-11, end_date: 08-16 }
title:
  gl: Festas patronais de Monforte
  es: Fiestas patronales de Monforte
  en: Monforte Town Festival
  de: Patronatsfest von Monforte
  fr: Fêtes patronales de Monforte
  it: Festa patronale di Monforte
  pt: Festas da padroeira de Monforte
description:
  gl: Varios días de música, procesión e fogos na honra da Virxe de Montserrat.
  es: Varios días de música, procesión y fuegos en honor de la Virgen de Montserrat.
  en: Several days of music, a procession and fireworks in honour of Our Lady of Montserrat.
  de: Mehrere Tage mit Musik, Prozession und Feuerwerk zu Ehren der Jungfrau von Montserrat.
  fr: Plusieurs jours de musique, procession et feu d’artifice en l’honneur de Notre-Dame de Montserrat.
  it: Più giorni di musica, processione e fuochi in onore della Madonna di Montserrat.
  pt: Vários dias de música, procissão e fogo de artifício em honra de Nossa Senhora de Montserrat.
