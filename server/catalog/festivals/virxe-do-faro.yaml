town: Chantada
lat: 42.6089
lng: -7.77107
source_ids: [festivals, osm, cnig]
rule: { date: 09-08 }
title:
  gl: Romaría da Virxe do Faro
  es: Romería de la Virgen del Faro
  en: Pilgrimage of Our Lady of O Faro
  de: Wallfahrt zur Virxe do Faro
  fr: Pèlerinage de Notre-Dame du Faro
  it: Pellegrinaggio della Madonna del Faro
  pt: Romaria da Senhora do Faro
description:
  gl: A xente de Chantada sobe á ermida do monte Faro, no alto da etapa a Rodeiro, para a misa e o xantar campestre.
  es: La gente de Chantada sube a la ermita del monte Faro, en lo alto de la etapa a Rodeiro, para la misa y la comida campestre.
  en: People from Chantada climb to the chapel on Monte Faro, the top of the stage to Rodeiro, for Mass and a picnic.
  de: Chantada zieht zu Messe und Picknick zur Kapelle auf dem Monte Faro, dem höchsten Punkt der Etappe nach Rodeiro.
  fr: Les habitants de Chantada montent à la chapelle du mont Faro, sommet de l’étape vers Rodeiro, pour la messe et un pique-nique.
  it: Da Chantada si sale alla cappella del monte Faro, in cima alla tappa per Rodeiro, per la messa e il pranzo sui prati.
  pt: O povo de Chantada sobe à ermida do monte Faro, no alto da etapa para Rodeiro, para a missa e um piquenique.
