description:
  gl: >-
    Por aquí viñan os que non se arriscaban a pasar en barca a ría do Eo e cruzaban o río máis
    arriba, en Abres. É unha xornada solitaria e de moitas costas, así que descarga o mapa e sae
    cedo. Pequenos vales levan a Trabada, o único lugar con servizos antes da serra da Cadeira. A
    subida despois de Órrea é longa, e a baixada entre plantacións ao val de Lourenzá, empinada.
    Podes durmir en Vilanova de Lourenzá, onda o mosteiro, pois aínda te separa de Mondoñedo outro
    monte, por Arroxo e San Pedro.
  es: >-
    Por aquí venían quienes no se arriesgaban a pasar en barca la ría del Eo y cruzaban el río más
    arriba, en Abres. Es una jornada solitaria y de muchas cuestas, así que descarga el mapa y sal
    temprano. Pequeños valles llevan a Trabada, el único lugar con servicios antes de la sierra de A
    Cadeira. La subida tras Órrea es larga, y la bajada entre plantaciones al valle de Lourenzá,
    empinada. Puedes dormir en Vilanova de Lourenzá, junto al monasterio, pues aún te separa de
    Mondoñedo otro monte, por Arroxo y San Pedro.
  en: >-
    Travellers who would not risk the ferry over the Eo estuary came this way, crossing the river
    upstream at Abres. It is a solitary, hilly day, so download the map and start early. Small
    valleys lead to Trabada, the only place with services before the Serra da Cadeira. The climb
    beyond Órrea is long, and the descent through plantations to the Lourenzá valley is steep. You
    could sleep in Vilanova de Lourenzá, by the monastery, since another hill, through Arroxo and
    San Pedro, still stands between you and Mondoñedo.
  de: >-
    Wer die Fähre über die Mündung des Eo scheute, nahm diesen Weg und querte den Fluss weiter oben
    bei Abres. Der Tag ist einsam und bergig, lade also die Karte herunter und starte früh. Kleine
    Täler führen nach Trabada, dem einzigen Ort mit Versorgung vor der Serra da Cadeira. Der Anstieg
    hinter Órrea ist lang, der Abstieg durch Forste ins Tal von Lourenzá steil. Du kannst in
    Vilanova de Lourenzá beim Kloster übernachten, denn vor Mondoñedo liegt noch ein Hügel, über
    Arroxo und San Pedro.
  fr: >-
    Ceux qui redoutaient le bac de l’estuaire de l’Eo passaient par ici, franchissant le fleuve en
    amont, à Abres. La journée est solitaire et accidentée : téléchargez la carte et partez tôt. Des
    vallons mènent à Trabada, seul lieu doté de services avant la Serra da Cadeira. La montée après
    Órrea est longue, et la descente vers la vallée de Lourenzá, entre les plantations, est raide.
    Vous pouvez dormir à Vilanova de Lourenzá, près du monastère, car une autre colline, par Arroxo
    et San Pedro, vous sépare encore de Mondoñedo.
  it: >-
    Di qui passava chi non voleva rischiare il traghetto sull’estuario dell’Eo e attraversava il
    fiume più a monte, ad Abres. È una giornata solitaria e piena di salite, quindi scarica la mappa
    e parti presto. Piccole valli portano a Trabada, unico luogo con servizi prima della Serra da
    Cadeira. La salita dopo Órrea è lunga, e la discesa tra le piantagioni verso la valle di
    Lourenzá è ripida. Puoi dormire a Vilanova de Lourenzá, presso il monastero, perché da Mondoñedo
    ti separa ancora un colle, per Arroxo e San Pedro.
  pt: >-
    Por aqui vinha quem não arriscava a barca na ria do Eo e atravessava o rio mais acima, em Abres.
    É uma jornada solitária e de muitas subidas, por isso descarregue o mapa e parta cedo. Pequenos
    vales levam a Trabada, o único lugar com serviços antes da serra da Cadeira. A subida depois de
    Órrea é longa, e a descida entre plantações para o vale de Lourenzá é íngreme. Pode dormir em
    Vilanova de Lourenzá, junto ao mosteiro, pois até Mondoñedo há ainda outro monte, por Arroxo e
    San Pedro.
