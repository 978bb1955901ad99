town: Vilalba
lat: 43.29886
lng: -7.68176
source_ids: [festivals, osm, cnig]
rule: { date: 08-31, end_date: 09-01 }
title:
  gl: San Ramón e Santa María
  es: San Ramón y Santa María
  en: San Ramón and Santa María
  de: San Ramón und Santa María
  fr: San Ramón et Santa María
  it: San Ramón e Santa María
  pt: São Raimundo e Santa Maria
description:
  gl: A capital da Terra Chá despide o verán coas súas festas patronais, con gaitas e verbenas.
  es: La capital de la Terra Chá despide el verano con sus fiestas patronales, con gaitas y verbenas.
  en: The capital of the Terra Chá sees out the summer with its patrons’ festival of bagpipes and dances.
  de: Der Hauptort der Terra Chá verabschiedet den Sommer beim Patronatsfest mit Dudelsäcken und Tanz.
  fr: La capitale de la Terra Chá clôt l’été par ses fêtes patronales, avec cornemuses et bals.
  it: Il capoluogo della Terra Chá saluta l’estate con la festa patronale, tra cornamuse e balli.
  pt: A capital da Terra Chá despede-se do verão com as festas dos padroeiros, com gaitas e arraiais.
