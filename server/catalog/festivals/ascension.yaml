town: Santiago de Compostela
lat: 42.88056
lng: -8.54447
source_ids: [festivals, pba]
rule: { date: easter, offset_days: 39 }
title:
  gl: Festas da Ascensión
  es: Fiestas de la Ascensión
  en: Ascension Festival
  de: Himmelfahrtsfest
  fr: Fêtes de l’Ascension
  it: Festa dell’Ascensione
  pt: Festas da Ascensão
description:
  gl: A festa de primavera da cidade trae concertos ás prazas e polbo e atraccións á Alameda.
  es: La fiesta de primavera de la ciudad trae conciertos a las plazas y pulpo y atracciones a la Alameda.
  en: The city’s spring festival brings concerts to the squares, and octopus stalls and a funfair to the Alameda.
  de: Das Frühlingsfest der Stadt bringt Konzerte auf die Plätze, Oktopusstände und einen Jahrmarkt in die Alameda.
  fr: La fête de printemps de la ville offre des concerts sur les places, du poulpe et des manèges à l’Alameda.
  it: La festa di primavera della città porta concerti nelle piazze, polpo e giostre all’Alameda.
  pt: A festa de primavera da cidade leva concertos às praças e polvo e diversões à Alameda.
