town: Mondoñedo
lat: 43.42967
lng: -7.36388
source_ids: [festivals, osm, cnig]
rule: { date: 10-18 }
title:
  gl: As San Lucas
  es: As San Lucas
  en: As San Lucas
  de: As San Lucas
  fr: As San Lucas
  it: As San Lucas
  pt: As San Lucas
description:
  gl: Unha feira de orixe medieval para a que os cabalos baixan dos montes e cruzan a cidade.
  es: Una feria de origen medieval para la que los caballos bajan de los montes y cruzan la ciudad.
  en: A fair of medieval origin, for which horses are driven down from the hills and through the town.
  de: Ein Markt mittelalterlichen Ursprungs, zu dem Pferde aus den Bergen durch die Stadt getrieben werden.
  fr: Une foire d’origine médiévale, pour laquelle les chevaux descendent des monts et traversent la ville.
  it: Una fiera di origine medievale, per la quale i cavalli scendono dai monti e attraversano la città.
  pt: Uma feira de origem medieval, para a qual os cavalos descem dos montes e atravessam a cidade.
