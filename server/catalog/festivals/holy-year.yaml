town: Santiago de Compostela
lat: 42.88056
lng: -8.54447
source_ids: [festivals, pba]
rule: { date: 01-01, offset_days: -1, end_date: 12-31, holy_years_only: true }
title:
  gl: Ano Santo
  es: Año Santo
  en: Holy Year
  de: Heiliges Jahr
  fr: Année sainte
  it: Anno Santo
  pt: Ano Santo
description:
  gl: Cando o 25 de xullo cae en domingo, a Porta Santa da catedral queda aberta todo o ano. Os camiños e os albergues están máis concorridos.
  es: Cuando el 25 de julio cae en domingo, la Puerta Santa de la catedral permanece abierta todo el año. Los caminos y los albergues están más concurridos.
  en: When 25 July falls on a Sunday, the cathedral’s Holy Door stays open all year. Routes and hostels are busier than usual.
  de: Fällt der 25. Juli auf einen Sonntag, bleibt die Heilige Pforte der Kathedrale das ganze Jahr geöffnet. Wege und Herbergen sind voller als sonst.
  fr: Quand le 25 juillet tombe un dimanche, la Porte sainte de la cathédrale reste ouverte toute l’année. Chemins et auberges sont plus fréquentés.
  it: Quando il 25 luglio cade di domenica, la Porta Santa della cattedrale resta aperta tutto l’anno. Cammini e ostelli sono più affollati del solito.
  pt: Quando o dia 25 de julho calha a um domingo, a Porta Santa da catedral fica aberta todo o ano. Os caminhos e os albergues têm mais gente.
