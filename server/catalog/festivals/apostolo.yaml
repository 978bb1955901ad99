town: Santiago de Compostela
lat: 42.88056
lng: -8.54447
source_ids: [festivals, pba]
rule: { date: 07-25 }
title:
  gl: Festas do Apóstolo
  es: Fiestas del Apóstol
  en: Feast of Saint James
  de: Jakobusfest
  fr: Fêtes de la Saint-Jacques
  it: Festa di San Giacomo
  pt: Festas do Apóstolo
description:
  gl: 'O día de Santiago e de Galicia, con fogos na noite anterior e misa solemne. A cidade énchese: busca cama con tempo.'
  es: 'El día de Santiago y de Galicia, con fuegos la noche anterior y misa solemne. La ciudad se llena: busca cama con tiempo.'
  en: The day of Saint James and of Galicia, with fireworks the night before and a solemn Mass. The city fills up, so find a bed early.
  de: Der Tag des heiligen Jakobus und Galiciens, mit Feuerwerk am Vorabend und Festmesse. Die Stadt ist voll, ein Bett sucht man besser früh.
  fr: 'Le jour de saint Jacques et de la Galice, avec feu d’artifice la veille et messe solennelle. La ville est pleine : cherchez un lit à l’avance.'
  it: 'Il giorno di san Giacomo e della Galizia, con fuochi la sera prima e messa solenne. La città si riempie: cerca un letto per tempo.'
  pt: O dia de Santiago e da Galiza, com fogo de artifício na véspera e missa solene. A cidade enche, por isso convém procurar cama cedo.
