town: Ourense
lat: 42.34364
lng: -7.86742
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
  gl: 'Ourense celebra o seu patrón co magosto: castañas asadas, chourizo e viño novo arredor do lume.'
  es: 'Ourense celebra a su patrón con el magosto: castañas asadas, chorizo y vino nuevo alrededor del fuego.'
  en: 'Ourense marks its patron’s day with the magosto: roast chestnuts, chorizo and new wine around a fire.'
  de: 'Ourense feiert seinen Schutzpatron mit dem Magosto: Röstkastanien, Chorizo und junger Wein am Feuer.'
  fr: 'Ourense fête son patron par le magosto : châtaignes grillées, chorizo et vin nouveau autour du feu.'
  it: 'Ourense festeggia il patrono con il magosto: caldarroste, chorizo e vino novello attorno al fuoco.'
  pt: 'Ourense celebra o padroeiro com o magusto: castanhas assadas, chouriço e vinho novo à volta da fogueira.'
