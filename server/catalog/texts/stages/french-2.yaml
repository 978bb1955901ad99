description:
  gl: >-
    Ao final de Triacastela, colle á dereita cara a San Xil; pola esquerda vaise a Samos. Unha pista
    segue un regato ata A Balsa e logo sobe con forza entre carballos e castiñeiros, a carón dunha
    fonte cunha gran vieira. O cume é o Alto de Riocabo, e o carreiro de pedra que baixa cara a
    Montán esvara cando chove. Almorza antes de saíres, porque na subida non hai nada. Desde A
    Furela a paisaxe ábrese en prados e, pasada Aguiada, unha senda a carón da estrada entra en
    Sarria.
  es: >-
    Al final de Triacastela, toma a la derecha hacia San Xil; por la izquierda se va a Samos. Una
    pista sigue un arroyo hasta A Balsa y luego sube con fuerza entre robles y castaños, junto a una
    fuente con una gran vieira. La cima es el Alto de Riocabo, y la senda pedregosa que baja hacia
    Montán resbala con lluvia. Desayuna antes de salir, porque en la subida no hay nada. Desde A
    Furela el paisaje se abre en prados y, pasada Aguiada, un andadero junto a la carretera entra en
    Sarria.
  en: >-
    At the far end of Triacastela, bear right for San Xil; the left fork goes to Samos. A lane
    follows a stream to A Balsa, then climbs hard under oaks and chestnuts, past a fountain backed
    by a large scallop shell. The top is Alto de Riocabo, and the rocky path down towards Montán is
    slippery after rain. Eat before you set out, as there is nothing on the climb. From A Furela the
    land opens into pasture, and after Aguiada a roadside footpath runs into Sarria.
  de: >-
    Am Ortsende von Triacastela hältst du dich rechts nach San Xil; links geht es nach Samos. Ein
    Sträßchen folgt einem Bach bis A Balsa, dann steigt der Weg unter Eichen und Kastanien kräftig
    an, vorbei an einem Brunnen mit großer Jakobsmuschel. Höchster Punkt ist der Alto de Riocabo;
    der felsige Pfad hinab nach Montán ist nach Regen rutschig. Frühstücke vorher, denn im Anstieg
    gibt es nichts. Ab A Furela öffnet sich Weideland, und hinter Aguiada führt ein Fußweg neben der
    Straße nach Sarria.
  fr: >-
    À la sortie de Triacastela, prenez à droite vers San Xil ; la branche de gauche mène à Samos.
    Une petite route suit un ruisseau jusqu’à A Balsa, puis le chemin grimpe sous les chênes et les
    châtaigniers, près d’une fontaine ornée d’une grande coquille. Après l’Alto de Riocabo, le
    sentier rocheux qui descend vers Montán glisse par temps de pluie. Mangez avant de partir, car
    la montée n’offre rien. Dès A Furela s’ouvrent les pâturages et, passé Aguiada, une allée longe
    la route jusqu’à Sarria.
  it: >-
    In fondo a Triacastela tieni la destra per San Xil; a sinistra si va a Samos. Una stradina segue
    un ruscello fino ad A Balsa, poi si sale decisi tra querce e castagni, accanto a una fontana con
    una grande conchiglia. La cima è l’Alto de Riocabo, e il sentiero roccioso che scende verso
    Montán è scivoloso dopo la pioggia. Fai colazione prima di partire, perché in salita non c’è
    nulla. Da A Furela si aprono i pascoli e, dopo Aguiada, un percorso a bordo strada entra a
    Sarria.
  pt: >-
    No fim de Triacastela, siga pela direita para San Xil; pela esquerda vai-se a Samos. Uma estrada
    estreita acompanha um ribeiro até A Balsa e depois o caminho sobe a pique entre carvalhos e
    castanheiros, junto a uma fonte com uma grande vieira. O cimo é o Alto de Riocabo, e o trilho
    pedregoso que desce para Montán escorrega com chuva. Coma antes de sair, porque na subida não há
    nada. Desde A Furela abrem-se os prados e, passada Aguiada, uma via pedonal junto à estrada
    entra em Sarria.
