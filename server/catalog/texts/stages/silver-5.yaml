description:
  gl: >-
    Cruza o Miño pola Ponte Vella; despois, dous trazados sinalizados saen do val e xúntanse de novo
    antes de Cea. O que se debuxa aquí vai pola dereita, polo empedrado Camiño Real de Cudeiro. É
    empinado e non dá tregua, así que sae antes da calor e leva auga. Arriba ándase ben, por pistas
    de monte e bosque que cruzan a N-525 arredor de Tamallancos. Unha vella ponte salva o Barbantiño
    pasada Sobreira. Quizais ulas Cea antes de veres a torre do reloxo, pois o seu pan aínda se coce
    en fornos de leña.
  es: >-
    Cruza el Miño por el Ponte Vella; después, dos trazados señalizados salen del valle y vuelven a
    unirse antes de Cea. El que se dibuja aquí va por la derecha, por el empedrado Camiño Real de
    Cudeiro. Es empinado y no da tregua, así que sal antes del calor y lleva agua. Arriba se anda
    bien, por pistas de monte y bosque que cruzan la N-525 en torno a Tamallancos. Un viejo puente
    salva el Barbantiño pasada Sobreira. Quizá huelas Cea antes de ver su torre del reloj, pues su
    pan aún se cuece en hornos de leña.
  en: >-
    Cross the Miño on the Ponte Vella, after which two marked ways climb out of the valley and meet
    again before Cea. The one drawn here keeps right, up the paved Camiño Real through Cudeiro. It
    is steep and unrelenting, so set off before the heat and take water. Above, the going is easy,
    on heath and woodland tracks that cross the N-525 around Tamallancos. An old bridge spans the
    Barbantiño after Sobreira. You may smell Cea before you see its clock tower, since its bread is
    still baked in wood-fired ovens.
  de: >-
    Überquere den Miño auf der Ponte Vella; danach steigen zwei markierte Wege aus dem Tal und
    treffen sich vor Cea wieder. Der hier eingezeichnete hält sich rechts, den gepflasterten Camiño
    Real durch Cudeiro hinauf. Er ist steil und gönnt keine Pause, brich also vor der Hitze auf und
    nimm Wasser mit. Oben geht es leicht über Heide- und Waldwege, die bei Tamallancos die N-525
    kreuzen. Hinter Sobreira überspannt eine alte Brücke den Barbantiño. Vielleicht riechst du Cea,
    bevor du den Uhrturm siehst, denn sein Brot kommt noch aus Holzöfen.
  fr: >-
    Franchissez le Miño sur le Ponte Vella ; deux tracés balisés sortent ensuite de la vallée et se
    retrouvent avant Cea. Celui de la carte prend à droite, par le Camiño Real pavé de Cudeiro. Il
    est raide et sans répit : partez avant la chaleur, avec de l’eau. En haut, la marche devient
    facile, sur des pistes de lande et de bois qui croisent la N-525 vers Tamallancos. Un vieux pont
    enjambe le Barbantiño après Sobreira. Vous sentirez peut-être Cea avant d’en voir l’horloge, car
    son pain cuit toujours au feu de bois.
  it: >-
    Attraversa il Miño sul Ponte Vella; poi due tracciati segnalati escono dalla valle e si
    riuniscono prima di Cea. Quello disegnato qui tiene la destra, su per il lastricato Camiño Real
    di Cudeiro. È ripido e non dà tregua, quindi parti prima del caldo e porta acqua. In alto si
    cammina bene, su piste tra brughiera e bosco che incrociano la N-525 verso Tamallancos. Un
    vecchio ponte scavalca il Barbantiño dopo Sobreira. Forse sentirai il profumo di Cea prima di
    vederne la torre, perché il suo pane cuoce ancora nei forni a legna.
  pt: >-
    Atravesse o Minho pela Ponte Vella; depois, dois traçados sinalizados saem do vale e voltam a
    juntar-se antes de Cea. O que aqui se desenha vai pela direita, pela calçada do Camiño Real de
    Cudeiro. É íngreme e não dá tréguas, por isso parta antes do calor e leve água. Lá em cima
    anda-se bem, por caminhos de mato e bosque que cruzam a N-525 perto de Tamallancos. Uma velha
    ponte vence o Barbantiño depois de Sobreira. Talvez sinta o cheiro de Cea antes de ver a torre
    do relógio, pois o pão ainda coze em fornos a lenha.
