town: Laza
lat: 42.06102
lng: -7.46453
source_ids: [festivals, osm, cnig]
rule: { date: easter, offset_days: -49, duration_days: 3 }
title:
  gl: Entroido de Laza
  es: Carnaval de Laza
  en: Laza Carnival
  de: Karneval von Laza
  fr: Carnaval de Laza
  it: Carnevale di Laza
  pt: Entrudo de Laza
description:
  gl: Os peliqueiros percorren as rúas con chocas e látegos. O luns voan fariña, lama e formigas.
  es: Los peliqueiros recorren las calles con cencerros y látigos. El lunes vuelan harina, barro y hormigas.
  en: Masked peliqueiros run through the streets with cowbells and whips. On the Monday, flour, mud and ants fly.
  de: Maskierte Peliqueiros laufen mit Kuhglocken und Peitschen durch die Gassen. Am Montag fliegen Mehl, Schlamm und Ameisen.
  fr: Les peliqueiros masqués courent les rues avec sonnailles et fouets. Le lundi, farine, boue et fourmis volent.
  it: I peliqueiros mascherati corrono per le vie con campanacci e fruste. Il lunedì volano farina, fango e formiche.
  pt: Os peliqueiros mascarados percorrem as ruas com chocalhos e chicotes. Na segunda-feira voam farinha, lama e formigas.
