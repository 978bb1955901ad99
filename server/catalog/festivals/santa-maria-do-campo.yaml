town: Ribadeo
lat: 43.53718
lng: -7.04256
source_ids: [festivals, osm, cnig]
rule: { date: 09-08 }
title:
  gl: Festas de Santa María do Campo
  es: Fiestas de Santa María do Campo
  en: Feast of Santa María do Campo
  de: Fest der Santa María do Campo
  fr: Fêtes de Santa María do Campo
  it: Festa di Santa María do Campo
  pt: Festas de Santa María do Campo
description:
  gl: Ribadeo festexa a súa patroa con procesión, xigantes e música.
  es: Ribadeo festeja a su patrona con procesión, gigantes y música.
  en: Ribadeo celebrates its patron saint with a procession, giant figures and music.
  de: Ribadeo feiert seine Schutzpatronin mit Prozession, Riesenfiguren und Musik.
  fr: Ribadeo fête sa patronne avec une procession, des géants et de la musique.
  it: Ribadeo festeggia la patrona con processione, giganti e musica.
  pt: Ribadeo festeja a padroeira com procissão, gigantones e música.
