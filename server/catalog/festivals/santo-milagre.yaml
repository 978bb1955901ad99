town: O Cebreiro
lat: 42.70784
lng: -7.04378
source_ids: [festivals, osm, cnig]
rule: { date: 09-08, end_date: 09-09 }
title:
  gl: Santa María a Real e Santo Milagre
  es: Santa María la Real y Santo Milagro
  en: Santa María a Real and the Holy Miracle
  de: Santa María a Real und das Heilige Wunder
  fr: Santa María a Real et le Saint Miracle
  it: Santa María a Real e il Santo Miracolo
  pt: Santa Maria a Real e Santo Milagre
description:
  gl: Miles de romeiros soben ao santuario para honrar a Virxe e o milagre eucarístico do Cebreiro.
  es: Miles de romeros suben al santuario para honrar a la Virgen y el milagro eucarístico de O Cebreiro.
  en: Thousands climb to the sanctuary to honour the Virgin and O Cebreiro’s Eucharistic miracle.
  de: Tausende steigen zur Wallfahrtskirche hinauf, um die Jungfrau und das Hostienwunder von O Cebreiro zu ehren.
  fr: Des milliers de fidèles montent au sanctuaire pour honorer la Vierge et le miracle eucharistique d’O Cebreiro.
  it: Migliaia di fedeli salgono al santuario per onorare la Vergine e il miracolo eucaristico di O Cebreiro.
  pt: Milhares de romeiros sobem ao santuário para honrar a Virgem e o milagre eucarístico do Cebreiro.
