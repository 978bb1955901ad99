defaults:
  official: true
  source_ids: [sergas]
resources:
  - id: centro-de-saude-tui
    category: out_of_hours
    name: Centro de saúde Tui
    town: Tui
    lat: 42.05057
    lng: -8.64704
    address: Rúa Alcalde Casal Aboy
    phones: ['+34986601936']
    external_ids: ['sergas:101/84/A']

  - id: centro-de-saude-o-porrino
    category: out_of_hours
    name: Centro de saúde O Porriño
    town: O Porriño
    lat: 42.15816
    lng: -8.61623
    address: Rúa Fernández Areal
    phones: ['+34986337320']
    external_ids: ['sergas:077/92/A']

  - id: centro-de-saude-redondela
    category: out_of_hours
    name: Centro de saúde Redondela
    town: Redondela
    lat: 42.29076
    lng: -8.61245
    address: Avenida Mendiño
    phones: ['+34986400700']
    external_ids: ['sergas:099/84/A']

  - id: centro-de-saude-a-parda
    category: out_of_hours
    name: Centro de saúde A Parda
    town: Pontevedra
    lat: 42.42452
    lng: -8.62912
    address: Rúa Gaiteiro Ricardo Portela
    phones: ['+34986868824']
    external_ids: ['sergas:0190/09']

  - id: centro-de-saude-caldas-de-reis
    category: out_of_hours
    name: Centro de saúde Caldas de Reis
    town: Caldas de Reis
    lat: 42.60392
    lng: -8.64207
    address: Avenida Román López
    phones: ['+34986540112']
    external_ids: ['sergas:052/85/A']

  - id: centro-de-saude-pontecesures
    category: health_centre
    name: Centro de saúde Pontecesures
    town: Pontecesures
    lat: 42.72147
    lng: -8.65047
    address: Lugar Mirador do Pino Manso
    phones: ['+34986557734']
    external_ids: ['sergas:039/87/A']

  - id: centro-de-saude-padron
    category: out_of_hours
    name: Centro de saúde Padrón
    town: Padrón
    lat: 42.73554
    lng: -8.66081
    address: Lugar Souto
    phones: ['+34981810920']
    external_ids: ['sergas:069/84/A']

  - id: pac-de-santiago
    category: out_of_hours
    name: PAC de Santiago
    town: Santiago de Compostela
    lat: 42.86931
    lng: -8.56592
    address: Travesía da Choupana
    phones: ['+34981950000']
    external_ids: ['sergas:0006/XX']
