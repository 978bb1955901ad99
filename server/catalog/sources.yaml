# A date is the first day of the month or year when the publisher gives no day.
- id: xunta-stages
  name: Official stages of the Camiño de Santiago
  licence: Published figures
  credit: Xunta de Galicia
  date: 2026-11-01
  url: https://www.caminodesantiago.gal
- id: cnig
  name: Rutas de Caminos de Santiago (CNIG)
  licence: CC BY 4.0
  credit: Obra derivada de Rutas de Caminos de Santiago 2020-2026 CC-BY 4.0 FEAACS
  date: 2026-01-01
- id: osm
  name: OpenStreetMap
  licence: ODbL 1.0
  credit: © OpenStreetMap contributors
  date: 2027-01-01
  url: https://www.openstreetmap.org/copyright
- id: reat
  name: Rexistro de Empresas e Actividades Turísticas (REAT)
  licence: CC BY-SA 4.0
  credit: Turismo de Galicia
  date: 2026-12-01
- id: sergas
  name: Mapa de servizos sanitarios de Galicia
  licence: CC BY-SA 4.0
  credit: Xunta de Galicia, SERGAS
  date: 2026-11-01
  url: https://abertos.sergas.gal
- id: pba
  name: Bens de interese cultural (PBA)
  licence: CC BY-SA 4.0
  credit: Xunta de Galicia, PBA
  date: 2027-01-01
- id: iet
  name: Municipal boundaries of Galicia
  licence: CC BY-SA 4.0
  credit: Instituto de Estudos do Territorio
  date: 2027-01-01
- id: xunta-012
  name: Emergency numbers of Galicia
  licence: Published facts
  credit: Xunta de Galicia
  date: 2027-01-01
  url: https://012.xunta.gal
- id: police-numbers
  name: Police numbers of Spain
  licence: Published facts
  credit: euroweeklynews.com
  date: 2020-01-01
- id: helpline-016
  name: The 016 helpline
  licence: Published facts
  credit: newtral.es
  date: 2024-01-01
- id: pilgrim-office
  name: Contact details of the Pilgrim Office
  licence: Published facts
  credit: primocamminodisantiago.com
  date: 2019-01-01
- id: camino-ahora
  name: Hostels of the Camino in Galicia
  licence: CC BY-SA 4.0
  credit: Camino Ahora (caminoahora.com), with data from REAT and caminodesantiago.gal
  date: 2026-11-25
  url: https://caminoahora.com
- id: xunta-hostels
  name: Rules and hours of the public hostel network
  licence: Published facts
  credit: Xunta de Galicia
  date: 2021-07-01
  url: https://www.caminodesantiago.gal
- id: hostel-facilities
  name: Facilities of the public hostel network
  licence: Published facts
  credit: alberguescaminosantiago.com
  date: 2024-10-01
- id: festivals
  name: Festival calendar
  licence: Published facts
  credit: Compiled from public pages
  date: 2027-01-01
