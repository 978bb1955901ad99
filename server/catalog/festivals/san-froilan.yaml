town: Lugo
lat: 43.01184
lng: -7.55657
source_ids: [festivals, osm, cnig]
rule: { date: 10-04, end_date: 10-12 }
title:
  gl: Festas de San Froilán
  es: Fiestas de San Froilán
  en: Feast of San Froilán
  de: Fest des San Froilán
  fr: Fêtes de San Froilán
  it: Festa di San Froilano
  pt: Festas de São Froilão
description:
  gl: A gran festa de outono de Lugo, coñecida polas casetas do polbo, os concertos e a feira.
  es: La gran fiesta de otoño de Lugo, conocida por las casetas del pulpo, los conciertos y la feria.
  en: Lugo’s great autumn festival, known for its octopus stalls, concerts and funfair.
  de: Lugos großes Herbstfest, bekannt für Oktopusstände, Konzerte und Jahrmarkt.
  fr: La grande fête d’automne de Lugo, connue pour ses stands de poulpe, ses concerts et sa foire.
  it: La grande festa d’autunno di Lugo, nota per i chioschi del polpo, i concerti e le giostre.
  pt: A grande festa de outono de Lugo, conhecida pelas barracas de polvo, os concertos e a feira.
