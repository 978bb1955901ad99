town: Sarria
lat: 42.77742
lng: -7.41483
source_ids: [festivals, osm, cnig]
rule: { date: 06-24 }
title:
  gl: Festas de San Xoán
  es: Fiestas de San Juan
  en: Feast of Saint John
  de: Fest des heiligen Johannes
  fr: Fêtes de la Saint-Jean
  it: Festa di San Giovanni
  pt: Festas de São João
description:
  gl: Sarria celebra o seu patrón con fogueiras na véspera e verbenas ata tarde.
  es: Sarria celebra a su patrón con hogueras la víspera y verbenas hasta tarde.
  en: Sarria celebrates its patron with bonfires on the eve and open-air dances until late.
  de: Sarria feiert seinen Schutzpatron mit Feuern am Vorabend und Tanz im Freien bis spät in die Nacht.
  fr: Sarria fête son patron avec des feux la veille et des bals en plein air jusque tard.
  it: Sarria festeggia il patrono con falò alla vigilia e balli all’aperto fino a tardi.
  pt: Sarria celebra o padroeiro com fogueiras na véspera e arraiais até tarde.
