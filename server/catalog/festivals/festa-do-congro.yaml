town: Muxía
lat: 43.10684
lng: -9.21848
source_ids: [festivals, osm, cnig]
rule: { date: easter, offset_days: -2 }
title:
  gl: Festa do Congro
  es: Fiesta del Congrio
  en: Conger Eel Festival
  de: Meeraalfest
  fr: Fête du congre
  it: Festa del grongo
  pt: Festa do Congro
description:
  gl: O Venres Santo sérvese congro, o peixe que Muxía seca ao vento desde hai séculos.
  es: El Viernes Santo se sirve congrio, el pescado que Muxía seca al viento desde hace siglos.
  en: On Good Friday the town serves conger, the fish that Muxía has dried in the wind for centuries.
  de: Am Karfreitag gibt es Meeraal, den Fisch, den Muxía seit Jahrhunderten im Wind trocknet.
  fr: Le Vendredi saint, on sert du congre, le poisson que Muxía sèche au vent depuis des siècles.
  it: Il Venerdì santo si serve il grongo, il pesce che Muxía essicca al vento da secoli.
  pt: Na Sexta-feira Santa serve-se congro, o peixe que Muxía seca ao vento há séculos.
