description:
  gl: >-
    Decide en Cea se queres visitar Oseira. O ramal do gran mosteiro cisterciense é máis longo e
    áspero, e os dous rematan en Dozón. O directo, que é o que se amosa aquí, pasa por Cotelas e
    Piñor, terra de fabricantes de ataúdes, e baixa ao río en Arenteiro. Desde Carballeda, última
    ocasión de tomar un café, sobe sen pausa a un monte aberto, frío e desorientador con néboa.
    Báixase a carón da N-525, xa na provincia de Pontevedra. Dozón é pequeno, así que confirma a
    cama antes de chegares.
  es: >-
    Decide en Cea si quieres visitar Oseira. El ramal del gran monasterio cisterciense es más largo
    y áspero, y ambos terminan en Dozón. El directo, que es el que se muestra aquí, pasa por Cotelas
    y Piñor, tierra de fabricantes de ataúdes, y baja al río en Arenteiro. Desde Carballeda, última
    ocasión de tomar un café, sube sin pausa a un monte abierto, frío y desorientador con niebla. Se
    baja junto a la N-525, ya en la provincia de Pontevedra. Dozón es pequeño, así que confirma la
    cama antes de llegar.
  en: >-
    Decide in Cea whether to visit Oseira. The branch by the great Cistercian monastery is longer
    and rougher, and both ways end in Dozón. The direct one, shown here, goes through Cotelas and
    Piñor, a village of coffin makers, and dips to the river at Arenteiro. From Carballeda, the last
    chance of a coffee, it climbs steadily onto open heath, which is cold and disorienting in mist.
    You come down beside the N-525 into the province of Pontevedra. Dozón is small, so confirm your
    bed before you arrive.
  de: >-
    Entscheide in Cea, ob du Oseira besuchen willst. Der Zweig über das große Zisterzienserkloster
    ist länger und rauer; beide Wege enden in Dozón. Der direkte, hier gezeigte führt durch Cotelas
    und Piñor, ein Dorf der Sargtischler, und bei Arenteiro hinab zum Fluss. Ab Carballeda, der
    letzten Gelegenheit für einen Kaffee, steigt er stetig auf offene Heide, wo es im Nebel kalt und
    unübersichtlich wird. Neben der N-525 kommst du in die Provinz Pontevedra hinab. Dozón ist
    klein, klär dein Bett also vor der Ankunft.
  fr: >-
    Décidez à Cea si vous voulez voir Oseira. La branche du grand monastère cistercien est plus
    longue et plus rude ; les deux aboutissent à Dozón. La directe, montrée ici, traverse Cotelas et
    Piñor, village de fabricants de cercueils, et descend à la rivière à Arenteiro. Depuis
    Carballeda, dernière occasion de prendre un café, elle monte régulièrement vers une lande
    ouverte, froide et déroutante dans la brume. On redescend près de la N-525, dans la province de
    Pontevedra. Dozón est petit : confirmez votre lit avant d’arriver.
  it: >-
    Decidi a Cea se visitare Oseira. Il ramo del grande monastero cistercense è più lungo e aspro,
    ed entrambi finiscono a Dozón. Quello diretto, mostrato qui, passa per Cotelas e Piñor, paese di
    fabbricanti di bare, e scende al fiume ad Arenteiro. Da Carballeda, ultima occasione per un
    caffè, sale costante verso una brughiera aperta, fredda e disorientante con la nebbia. Si
    ridiscende accanto alla N-525, ormai in provincia di Pontevedra. Dozón è piccola, quindi
    conferma il letto prima di arrivare.
  pt: >-
    Decida em Cea se quer visitar Oseira. O ramal do grande mosteiro cisterciense é mais longo e
    agreste, e ambos terminam em Dozón. O direto, que aqui se mostra, passa por Cotelas e Piñor,
    terra de fabricantes de caixões, e desce ao rio em Arenteiro. De Carballeda, última oportunidade
    para um café, sobe sem parar até um monte aberto, frio e desorientador com nevoeiro. Desce-se
    junto à N-525, já na província de Pontevedra. Dozón é pequena, por isso confirme a cama antes de
    chegar.
