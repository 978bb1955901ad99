defaults:
  category: emergency_department
  official: true
  source_ids: [sergas]
resources:
  - id: hospital-clinico-universitario-de-santiago
    name: Hospital Clínico Universitario de Santiago
    town: Santiago de Compostela
    lat: 42.86907
    lng: -8.56531
    address: Rúa da Choupana
    phones: ['+34981950000']
    external_ids: ['sergas:346/99/A']

  - id: hospital-publico-da-barbanza
    name: Hospital Público da Barbanza
    town: Ribeira
    lat: 42.59335
    lng: -8.99963
    address: Lugar Salmón
    phones: ['+34981835985']
    external_ids: ['sergas:077/95/A']

  - id: hospital-publico-da-marina
    name: Hospital Público da Mariña
    town: Burela
    lat: 43.65247
    lng: -7.35934
    address: Rúa Médico Vior
    phones: ['+34982589825']
    external_ids: ['sergas:023/86/A']

  - id: hospital-publico-de-monforte
    name: Hospital Público de Monforte
    town: Monforte de Lemos
    lat: 42.51875
    lng: -7.51163
    address: Rúa Corredoira
    phones: ['+34982417900']
    external_ids: ['sergas:022/86/A']

  - id: hospital-publico-de-valdeorras
    name: Hospital Público de Valdeorras
    town: O Barco de Valdeorras
    lat: 42.41679
    lng: -6.99128
    address: Avenida Conde de Fenosa, 50
    phones: ['+34988339000']
    external_ids: ['sergas:113/87/L']

  - id: hospital-publico-de-verin
    name: Hospital Público de Verín
    town: Verín
    lat: 41.95364
    lng: -7.42962
    address: Estrada de Laza
    phones: ['+34988413636']
    external_ids: ['sergas:015/87/A']

  - id: hospital-publico-do-salnes
    name: Hospital Público do Salnés
    town: Vilagarcía de Arousa
    lat: 42.5747
    lng: -8.72655
    address: Rúa Hospital do Salnés, 30
    phones: ['+34986568000']
    external_ids: ['sergas:163/00/A']

  - id: hospital-publico-virxe-da-xunqueira
    name: Hospital Público Virxe da Xunqueira
    town: Cee
    lat: 42.95362
    lng: -9.19099
    address: Paseo Alcalde Pepe Sánchez, 7
    phones: ['+34981706010']
    external_ids: ['sergas:076/95/A']

  - id: hospital-universitario-a-coruna
    name: Hospital Universitario A Coruña
    town: A Coruña
    lat: 43.33836
    lng: -8.38818
    address: Lugar Xubias de Arriba, 84
    phones: ['+34981178000']
    external_ids: ['sergas:004/88/L']

  - id: hospital-universitario-alvaro-cunqueiro
    name: Hospital Universitario Álvaro Cunqueiro
    town: Vigo
    lat: 42.18875
    lng: -8.71613
    address: Estrada Clara Campoamor, 341
    phones: ['+34986811111']
    external_ids: ['sergas:150/87/L']

  - id: hospital-universitario-arquitecto-marcide
    name: Hospital Universitario Arquitecto Marcide
    town: Ferrol
    lat: 43.51138
    lng: -8.21621
    address: Avenida Residencia
    phones: ['+34981334000']
    external_ids: ['sergas:005/98/L']

  - id: hospital-universitario-cristal
    name: Hospital Universitario Cristal
    town: Ourense
    lat: 42.32695
    lng: -7.85957
    address: Rúa Ramón Puga, 52
    phones: ['+34988385500']
    external_ids: ['sergas:145/87/L']

  - id: hospital-universitario-lucus-augusti
    name: Hospital Universitario Lucus Augusti
    town: Lugo
    lat: 43.01947
    lng: -7.53319
    address: Rúa Ulises Romero, 1
    phones: ['+34982296000']
    external_ids: ['sergas:007/98/L']

  - id: hospital-universitario-montecelo
    name: Hospital Universitario Montecelo
    town: Pontevedra
    lat: 42.42965
    lng: -8.61525
    address: Rúa Mourente
    phones: ['+34986800000']
    external_ids: ['sergas:008/89/L']
