description:
  gl: >-
    Leva toda a comida e auga abonda: nas aldeas case non hai servizos e as ladeiras dan ao sol.
    Unha vella estrada sobe moi por riba do Sil ata Albaredos, primeira aldea da provincia de Lugo.
    Abaixo queda Montefurado, coa súa igrexa de pedra vermella, preto do túnel polo que os romanos
    desviaron o río para sacar o ouro do leito. Vólvese subir entre oliveiras a Bendilló e báixase
    con forza ata a auga no Soldón. O castelo dos Novais sinala a última costa antes do val de
    Quiroga.
  es: >-
    Lleva toda la comida y agua de sobra: en las aldeas apenas hay servicios y las laderas dan al
    sol. Una vieja carretera sube muy por encima del Sil hasta Albaredos, primera aldea de la
    provincia de Lugo. Abajo queda Montefurado, con su iglesia de piedra roja, cerca del túnel por
    el que los romanos desviaron el río para sacar el oro del lecho. Se vuelve a subir entre olivos
    a Bendilló y se baja con fuerza hasta el agua en Soldón. El castillo de Os Novais marca la
    última cuesta antes del valle de Quiroga.
  en: >-
    Carry all your food and plenty of water: the villages have next to no services, and the slopes
    face the sun. An old road climbs high above the Sil to Albaredos, the first hamlet in Lugo
    province. Below lies Montefurado, with its red stone church, near the tunnel through which the
    Romans diverted the river to pan its bed. You rise again among olive trees to Bendilló and come
    down steeply to the water at Soldón. The castle of Os Novais marks the last hill before the
    valley of Quiroga.
  de: >-
    Nimm dein ganzes Essen und reichlich Wasser mit: In den Dörfern gibt es fast nichts, und die
    Hänge liegen in der Sonne. Eine alte Straße steigt hoch über dem Sil nach Albaredos, dem ersten
    Weiler der Provinz Lugo. Unten liegt Montefurado mit seiner roten Kirche, nahe dem Tunnel, durch
    den die Römer den Fluss umleiteten, um Gold zu waschen. Zwischen Olivenbäumen geht es wieder
    hinauf nach Bendilló und steil hinab ans Wasser bei Soldón. Die Burg von Os Novais markiert den
    letzten Hügel vor dem Tal von Quiroga.
  fr: >-
    Emportez tous vos vivres et beaucoup d’eau : les villages n’ont presque aucun service et les
    versants sont en plein soleil. Une ancienne route s’élève au-dessus du Sil jusqu’à Albaredos,
    premier hameau de la province de Lugo. En bas se trouve Montefurado et son église de pierre
    rouge, près du tunnel par lequel les Romains détournèrent la rivière pour en extraire l’or. On
    remonte parmi les oliviers à Bendilló avant de plonger vers l’eau à Soldón. Le château d’Os
    Novais marque la dernière côte avant la vallée de Quiroga.
  it: >-
    Porta tutto il cibo e molta acqua: nei villaggi non c’è quasi nulla e i versanti sono esposti al
    sole. Una vecchia strada sale alta sul Sil fino ad Albaredos, primo borgo della provincia di
    Lugo. In basso c’è Montefurado, con la chiesa di pietra rossa, vicino alla galleria in cui i
    Romani deviarono il fiume per setacciarne l’oro. Si risale tra gli ulivi a Bendilló e si scende
    ripidi all’acqua a Soldón. Il castello di Os Novais segna l’ultima salita prima della valle di
    Quiroga.
  pt: >-
    Leve toda a comida e muita água: nas aldeias quase não há serviços e as encostas estão viradas
    ao sol. Uma velha estrada sobe muito acima do Sil até Albaredos, primeira aldeia da província de
    Lugo. Em baixo fica Montefurado, com a igreja de pedra vermelha, perto do túnel por onde os
    romanos desviaram o rio para tirar o ouro do leito. Volta-se a subir entre oliveiras até
    Bendilló e desce-se a pique até à água em Soldón. O castelo de Os Novais marca a última subida
    antes do vale de Quiroga.
