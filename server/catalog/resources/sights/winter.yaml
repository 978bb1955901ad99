resources:
  - id: las-medulas
    category: archaeological_site
    name: Las Médulas
    town: Las Médulas
    lat: 42.45967
    lng: -6.76837
    approximate_position: true
    source_ids: [osm]

  - id: fortaleza-do-castro
    category: castle
    name: Fortaleza do Castro
    town: O Barco de Valdeorras
    lat: 42.42843
    lng: -6.99172
    source_ids: [pba]
    external_ids: ['pba:BIC.000.512']

  - id: igrexa-de-santo-estevo-da-rua
    category: church
    name: Igrexa de Santo Estevo da Rúa
    town: A Rúa
    lat: 42.39808
    lng: -7.10292
    approximate_position: true
    source_ids: [osm]

  - id: tunel-e-explotacions-mineiras-de-montefurado
    category: archaeological_site
    name: Túnel e explotacións mineiras de Montefurado
    town: Montefurado
    lat: 42.39
    lng: -7.21
    approximate_position: true
    source_ids: [pba]
    external_ids: ['pba:BIC.000.714']

  - id: torre-dos-novaes
    category: castle
    name: Torre dos Novaes
    town: Os Novais
    lat: 42.45971
    lng: -7.24798
    source_ids: [pba]
    external_ids: ['pba:BIC.000.496']

  - id: murallas-e-fortaleza-de-monforte-de-lemos
    category: castle
    name: Murallas e fortaleza de Monforte de Lemos
    town: Monforte de Lemos
    lat: 42.5232
    lng: -7.51229
    source_ids: [pba]
    external_ids: ['pba:BIC.000.480']

  - id: colexio-da-nosa-senora-da-antiga
    category: monument
    name: Colexio da Nosa Señora da Antiga
    town: Monforte de Lemos
    lat: 42.51819
    lng: -7.51722
    source_ids: [pba]
    external_ids: ['pba:BIC.000.749']

  - id: igrexa-de-san-paio-de-diomondi
    category: church
    name: Igrexa de San Paio de Diomondi
    town: Diomondi
    lat: 42.59437
    lng: -7.71214
    source_ids: [pba]
    external_ids: ['pba:BIC.000.034']

  - id: mosteiro-de-san-salvador-de-asma
    category: monastery
    name: Mosteiro de San Salvador de Asma
    town: Chantada
    lat: 42.60155
    lng: -7.76321
    source_ids: [pba]
    external_ids: ['pba:BIC.000.705']

  - id: torre-tulla-de-fafian
    category: castle
    name: Torre-tulla de Fafián
    town: Rodeiro
    lat: 42.65857
    lng: -7.91193
    source_ids: [pba]
    external_ids: ['pba:BIC.000.790']

  - id: igrexa-de-san-martino-de-lalin-de-arriba
    category: church
    name: Igrexa de San Martiño de Lalín de Arriba
    town: Lalín
    lat: 42.66141
    lng: -8.11098
    approximate_position: true
    source_ids: [osm]
