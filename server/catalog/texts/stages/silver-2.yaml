description:
  gl: >-
    Colle o ramal da dereita na praza da Gudiña, con comida e auga para toda a mañá. Unha estrada
    estreita percorre o cordal da Serra Seca por catro aldeas medio baleiras, as Vendas, antigas
    pousadas de segadores e arrieiros. O encoro das Portas queda moi abaixo, e nada te protexe do
    sol nin da treboada. Unha forte pendente de lousa solta baixa a Campobecerros, o único sitio
    onde comer ou durmir. Despois de Portocamba e dunha cruz de madeira, o descenso polas Eiras ata
    Laza é longo pero regular.
  es: >-
    Toma el ramal derecho en la plaza de A Gudiña, con comida y agua para toda la mañana. Una
    carretera estrecha recorre la cresta de la Serra Seca por cuatro aldeas medio vacías, las
    Vendas, antiguas posadas de segadores y arrieros. El embalse de As Portas queda muy abajo, y
    nada te protege del sol ni de la tormenta. Una fuerte pendiente de pizarra suelta baja a
    Campobecerros, el único sitio donde comer o dormir. Tras Portocamba y una cruz de madera, el
    descenso por As Eiras hasta Laza es largo pero regular.
  en: >-
    Take the right fork in A Gudiña’s square, with food and water for the whole morning. A narrow
    road rides the crest of the Serra Seca through four half-empty hamlets, the Vendas, that were
    once inns for harvesters and muleteers. The As Portas reservoir lies far below, and nothing
    shelters you from sun or storm. A steep slope of loose slate drops to Campobecerros, the one
    place to eat or sleep. After Portocamba and a wooden cross, the descent through As Eiras to Laza
    is long but evenly graded.
  de: >-
    Nimm am Platz von A Gudiña den rechten Abzweig, mit Essen und Wasser für den ganzen Vormittag.
    Eine schmale Straße folgt dem Kamm der Serra Seca durch vier halb leere Weiler, die Vendas,
    einst Herbergen für Schnitter und Maultiertreiber. Tief unten liegt der Stausee As Portas, und
    nichts schützt vor Sonne oder Gewitter. Ein steiler Hang aus losem Schiefer führt nach
    Campobecerros, dem einzigen Ort zum Essen oder Schlafen. Hinter Portocamba und einem Holzkreuz
    geht es lang, aber gleichmäßig über As Eiras hinab nach Laza.
  fr: >-
    Prenez à droite sur la place d’A Gudiña, avec eau et vivres pour toute la matinée. Une route
    étroite suit la crête de la Serra Seca par quatre hameaux presque vides, les Vendas, anciennes
    auberges de moissonneurs et de muletiers. Le lac d’As Portas s’étend tout en bas, et rien ne
    protège du soleil ni de l’orage. Une pente raide de schiste instable descend à Campobecerros,
    seul endroit où manger ou dormir. Après Portocamba et une croix de bois, la descente sur Laza
    par As Eiras est longue mais régulière.
  it: >-
    Nella piazza di A Gudiña prendi a destra, con cibo e acqua per tutta la mattina. Una strada
    stretta percorre il crinale della Serra Seca toccando quattro borghi semivuoti, le Vendas, un
    tempo locande per mietitori e mulattieri. Il lago di As Portas è molto più in basso, e nulla
    ripara dal sole o dal temporale. Un ripido pendio di ardesia smossa scende a Campobecerros,
    unico posto dove mangiare o dormire. Dopo Portocamba e una croce di legno, la discesa per As
    Eiras fino a Laza è lunga ma regolare.
  pt: >-
    Tome o ramal da direita na praça de A Gudiña, com comida e água para toda a manhã. Uma estrada
    estreita percorre a cumeada da Serra Seca por quatro aldeias meio vazias, as Vendas, antigas
    estalagens de ceifeiros e almocreves. A albufeira de As Portas fica muito em baixo, e nada
    protege do sol nem da trovoada. Um forte declive de xisto solto desce a Campobecerros, o único
    sítio onde comer ou dormir. Depois de Portocamba e de uma cruz de madeira, a descida por As
    Eiras até Laza é longa mas regular.
