description:
  gl: >-
    Pasado Prado, unha calzada gastada baixa á Ponte Taboada, un só arco moi alto sobre o Deza; pisa
    con coidado as pedras con musgo. Silleda e A Bandeira teñen tendas e camas, e calquera das dúas
    permite acurtar esta longa etapa. Pistas e piñeirais seguen por Dornelas, coa súa igrexa
    románica. Desde Castro a estrada cae con moita pendente ata A Ponte Ulla, á vista dos viadutos
    do tren sobre a garganta. Come ou merca a cea alí, porque o día remata cunha subida a Outeiro,
    onde non consta ningunha tenda.
  es: >-
    Pasado Prado, una calzada gastada baja al Ponte Taboada, un solo arco muy alto sobre el Deza;
    pisa con cuidado las piedras con musgo. Silleda y A Bandeira tienen tiendas y camas, y
    cualquiera de las dos permite acortar esta larga etapa. Pistas y pinares siguen por Dornelas,
    con su iglesia románica. Desde Castro la carretera cae con mucha pendiente hasta A Ponte Ulla, a
    la vista de los viaductos del tren sobre la garganta. Come o compra la cena allí, porque el día
    termina con una subida a Outeiro, donde no consta ninguna tienda.
  en: >-
    After Prado, worn paving leads down to the Ponte Taboada, a single high arch over the Deza;
    tread carefully on the mossy stones. Silleda and A Bandeira both have shops and beds, and either
    can shorten this long stage. Farm lanes and pine woods carry on through Dornelas, with its
    Romanesque church. From Castro the road falls very steeply to A Ponte Ulla, in view of the
    railway viaducts across the gorge. Eat or buy supper there, because the day ends with a climb to
    Outeiro, where no shop is known.
  de: >-
    Hinter Prado führt ausgetretenes Pflaster hinab zur Ponte Taboada, einem einzigen hohen Bogen
    über den Deza; tritt auf den bemoosten Steinen vorsichtig auf. Silleda und A Bandeira haben
    Läden und Betten, in beiden lässt sich diese lange Etappe abkürzen. Feldwege und Kiefernwald
    führen weiter durch Dornelas mit seiner romanischen Kirche. Ab Castro fällt die Straße sehr
    steil nach A Ponte Ulla ab, mit Blick auf die Bahnviadukte über der Schlucht. Iss dort oder kauf
    fürs Abendessen ein, denn zuletzt geht es hinauf nach Outeiro, wo kein Laden bekannt ist.
  fr: >-
    Après Prado, un pavage usé descend au Ponte Taboada, haute arche unique sur le Deza ; attention
    aux pierres moussues. Silleda et A Bandeira ont des commerces et des lits, et permettent
    d’écourter cette longue étape. Chemins de ferme et pinèdes continuent par Dornelas et son église
    romane. Depuis Castro, la route plonge très raide sur A Ponte Ulla, en vue des viaducs
    ferroviaires qui franchissent la gorge. Mangez-y ou achetez votre dîner, car la journée s’achève
    par une montée à Outeiro, où aucun commerce n’est connu.
  it: >-
    Dopo Prado un selciato consumato scende al Ponte Taboada, un’unica alta arcata sul Deza;
    attenzione alle pietre coperte di muschio. Silleda e A Bandeira hanno negozi e letti, ed
    entrambe permettono di accorciare questa lunga tappa. Strade di campagna e pinete proseguono per
    Dornelas, con la sua chiesa romanica. Da Castro la strada cala ripidissima su A Ponte Ulla, in
    vista dei viadotti ferroviari sopra la gola. Mangia o compra la cena lì, perché la giornata
    finisce con la salita a Outeiro, dove non risultano negozi.
  pt: >-
    Passado Prado, uma calçada gasta desce à Ponte Taboada, um só arco muito alto sobre o Deza; pise
    com cuidado as pedras com musgo. Silleda e A Bandeira têm lojas e camas, e qualquer delas
    permite encurtar esta longa etapa. Caminhos rurais e pinhais seguem por Dornelas, com a sua
    igreja românica. De Castro, a estrada cai a pique até A Ponte Ulla, à vista dos viadutos
    ferroviários sobre a garganta. Coma ou compre ali o jantar, porque o dia termina com uma subida
    a Outeiro, onde não se conhece nenhuma loja.
