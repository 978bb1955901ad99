town: Quiroga
lat: 42.47613
lng: -7.27219
source_ids: [festivals, osm, cnig]
rule: { date: 11-11 }
title:
  gl: Festas de San Martiño
  es: Fiestas de San Martín
  en: Feast of Saint Martin
  de: Fest des heiligen Martin
  fr: Fêtes de la Saint-Martin
  it: Festa di San Martino
  pt: Festas de São Martinho
description:
  gl: A vila do val do Sil honra o seu patrón en plena tempada da castaña.
  es: La villa del valle del Sil honra a su patrón en plena temporada de la castaña.
  en: The town in the Sil valley honours its patron at the height of the chestnut season.
  de: Der Ort im Siltal ehrt seinen Schutzpatron mitten in der Kastanienzeit.
  fr: Le bourg de la vallée du Sil honore son patron en pleine saison des châtaignes.
  it: Il paese della valle del Sil onora il patrono nel pieno della stagione delle castagne.
  pt: A vila do vale do Sil honra o padroeiro em plena época da castanha.
