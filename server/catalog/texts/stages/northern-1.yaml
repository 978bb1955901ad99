description:
  gl: >-
    Despídete do mar ao subires desde Ribadeo pola aba do monte de Santa Cruz. Pistas e eucaliptais
    levan por Vilela ata a capela da Ponte de Arante, onde comeza a subida principal. É longa, e
    unha valgada separa Vilamartín Pequeno de Vilamartín Grande. Con poucos bares e ningunha vila no
    camiño, convén levar algo de comer. Despois de Gondán e San Xusto, un último monte arborado
    agocha Vilanova de Lourenzá e a fachada barroca do seu mosteiro; a rampla de baixada esvara
    cando está mollada.
  es: >-
    Despídete del mar al subir desde Ribadeo por la falda del monte de Santa Cruz. Pistas y
    eucaliptales llevan por Vilela hasta la capilla de A Ponte de Arante, donde empieza la subida
    principal. Es larga, y una vaguada separa Vilamartín Pequeno de Vilamartín Grande. Con pocos
    bares y ninguna villa en el camino, conviene llevar algo de comer. Tras Gondán y San Xusto, un
    último monte arbolado esconde Vilanova de Lourenzá y la fachada barroca de su monasterio; la
    rampa de bajada resbala cuando está mojada.
  en: >-
    Say goodbye to the sea as you climb out of Ribadeo below Monte de Santa Cruz. Lanes and
    eucalyptus plantations lead through Vilela and down to the chapel at A Ponte de Arante, where
    the main ascent starts. It is long, and a dip separates Vilamartín Pequeno from Vilamartín
    Grande. With few cafés and no town on the way, you should carry a picnic. After Gondán and San
    Xusto, one last wooded hill hides Vilanova de Lourenzá and the Baroque front of its monastery;
    the ramp down is slippery when wet.
  de: >-
    Verabschiede dich vom Meer, während du unterhalb des Monte de Santa Cruz aus Ribadeo aufsteigst.
    Sträßchen und Eukalyptusforste führen über Vilela hinab zur Kapelle von A Ponte de Arante, wo
    der Hauptanstieg beginnt. Er ist lang, und eine Senke trennt Vilamartín Pequeno von Vilamartín
    Grande. Bars sind selten, größere Orte fehlen, nimm also ein Picknick mit. Hinter Gondán und San
    Xusto verbirgt ein letzter Waldhügel Vilanova de Lourenzá und die Barockfassade seines Klosters;
    die Rampe hinab ist bei Nässe glatt.
  fr: >-
    Dites adieu à la mer en montant de Ribadeo, sous le mont de Santa Cruz. Petites routes et
    plantations d’eucalyptus mènent par Vilela à la chapelle d’A Ponte de Arante, où débute la
    montée principale. Elle est longue, et un vallon sépare Vilamartín Pequeno de Vilamartín Grande.
    Avec peu de cafés et aucun bourg, mieux vaut emporter un pique-nique. Après Gondán et San Xusto,
    une dernière colline boisée cache Vilanova de Lourenzá et la façade baroque de son monastère ;
    la rampe de descente glisse quand elle est mouillée.
  it: >-
    Saluta il mare salendo da Ribadeo ai piedi del monte di Santa Cruz. Stradine e piantagioni di
    eucalipti portano per Vilela alla cappella di A Ponte de Arante, dove comincia la salita
    principale. È lunga, e un avvallamento separa Vilamartín Pequeno da Vilamartín Grande. Con pochi
    bar e nessun centro lungo la via, conviene portare il pranzo al sacco. Dopo Gondán e San Xusto,
    un ultimo colle boscoso nasconde Vilanova de Lourenzá e la facciata barocca del monastero; la
    rampa in discesa è scivolosa se bagnata.
  pt: >-
    Despeça-se do mar ao subir de Ribadeo pela encosta do monte de Santa Cruz. Caminhos e
    eucaliptais levam por Vilela até à capela de A Ponte de Arante, onde começa a subida principal.
    É longa, e um pequeno vale separa Vilamartín Pequeno de Vilamartín Grande. Com poucos cafés e
    nenhuma vila pelo caminho, convém levar farnel. Depois de Gondán e San Xusto, um último monte
    arborizado esconde Vilanova de Lourenzá e a fachada barroca do mosteiro; a rampa de descida
    escorrega quando está molhada.
