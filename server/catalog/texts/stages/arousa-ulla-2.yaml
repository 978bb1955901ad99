description:
  gl: >-
    Un paseo curto e chan une o desembarcadoiro con Padrón. Desde o peirao, sobe á ponte do Ulla, de
    orixe romana e pola que hoxe pasa a estrada xeral, así que vai pola beirarrúa. Na outra beira,
    as pistas levan a carón do Sar ata a praza de abastos e os plátanos do Espolón. Queda tempo para
    ver o Pedrón, a lendaria pedra de amarre, na igrexa de Santiago, e para subir as escaleiras do
    Santiaguiño do Monte. Se o barco chega cedo, podes seguir camiño.
  es: >-
    Un paseo corto y llano une el embarcadero con Padrón. Desde el muelle, sube al puente del Ulla,
    de origen romano y por el que hoy pasa la nacional, así que ve por la acera. En la otra orilla,
    las pistas llevan junto al Sar hasta el mercado y los plátanos del Espolón. Queda tiempo para
    ver el Pedrón, la legendaria piedra de amarre, en la iglesia de Santiago, y para subir las
    escaleras del Santiaguiño do Monte. Si el barco llega temprano, puedes seguir camino.
  en: >-
    A short, flat walk links the landing place with Padrón. From the quay, go up to the bridge over
    the Ulla, which is Roman in origin and now carries the main road, so keep to the footway. On the
    far bank, lanes lead beside the Sar to the market and the plane trees of the Espolón. That
    leaves time to see the Pedrón, the legendary mooring stone, in the church of Santiago, and to
    climb the steps to Santiaguiño do Monte. After an early boat, you could carry straight on.
  de: >-
    Ein kurzer, ebener Spaziergang verbindet den Anleger mit Padrón. Vom Kai gehst du hinauf zur
    Brücke über den Ulla, die römischen Ursprungs ist und heute die Hauptstraße trägt; bleib also
    auf dem Gehweg. Am anderen Ufer führen Sträßchen am Sar entlang zur Markthalle und zu den
    Platanen des Espolón. So bleibt Zeit für den Pedrón, den legendären Anlegestein in der
    Jakobuskirche, und für die Treppen zum Santiaguiño do Monte. Nach einem frühen Boot kannst du
    auch gleich weitergehen.
  fr: >-
    Une courte marche à plat relie le débarcadère à Padrón. Du quai, montez au pont sur l’Ulla,
    d’origine romaine, qui porte aujourd’hui la nationale : restez sur le trottoir. Sur l’autre
    rive, de petites routes longent le Sar jusqu’au marché et aux platanes de l’Espolón. Il vous
    reste du temps pour voir le Pedrón, la légendaire pierre d’amarrage, dans l’église Santiago, et
    pour gravir les marches du Santiaguiño do Monte. Si le bateau arrive tôt, vous pouvez aussi
    poursuivre aussitôt.
  it: >-
    Una breve camminata in piano collega l’approdo a Padrón. Dal molo sali al ponte sull’Ulla, di
    origine romana e oggi percorso dalla statale, quindi resta sul marciapiede. Sull’altra riva, le
    stradine costeggiano il Sar fino al mercato e ai platani dell’Espolón. Resta il tempo per vedere
    il Pedrón, la leggendaria pietra d’ormeggio, nella chiesa di Santiago, e per salire la scalinata
    del Santiaguiño do Monte. Se la barca arriva presto, puoi anche proseguire subito.
  pt: >-
    Um passeio curto e plano liga o desembarcadouro a Padrón. Do cais, suba à ponte do Ulla, de
    origem romana e por onde hoje passa a estrada nacional, por isso siga pelo passeio. Na outra
    margem, os caminhos acompanham o Sar até ao mercado e aos plátanos do Espolón. Sobra tempo para
    ver o Pedrón, a lendária pedra de amarração, na igreja de Santiago, e para subir a escadaria do
    Santiaguiño do Monte. Se o barco chegar cedo, pode seguir logo caminho.
