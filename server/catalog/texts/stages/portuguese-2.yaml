description:
  gl: >-
    Saír do Porriño supón rotondas e un treito a carón da N-550, así que vai con atención ata que
    comecen as pistas. Mos, co seu pazo restaurado e a igrexa, é unha boa primeira parada. Desde alí
    a rúa dos Cabaleiros sobe, onda un cruceiro policromado, ata a capela de Santiaguiño, preto dun
    miliario da vía romana. A baixada é por asfalto e moi empinada por veces; acurta o paso, sobre
    todo con chuvia. Éntrase en Redondela polo convento de Vilavella, con dous viadutos ferroviarios
    por riba dos tellados.
  es: >-
    Salir de O Porriño supone rotondas y un tramo junto a la N-550, así que ve con atención hasta
    que empiecen las pistas. Mos, con su pazo restaurado y su iglesia, es una buena primera parada.
    Desde allí la Rúa dos Cabaleiros sube, junto a un crucero policromado, hasta la capilla de
    Santiaguiño, cerca de un miliario de la vía romana. La bajada es por asfalto y muy empinada a
    ratos; acorta el paso, sobre todo con lluvia. Se entra en Redondela por el convento de
    Vilavella, con dos viaductos ferroviarios sobre los tejados.
  en: >-
    Getting out of O Porriño means roundabouts and a stretch by the N-550, so stay alert until the
    lanes begin. Mos, with its restored manor and church, makes a good first halt. From there the
    Rúa dos Cabaleiros climbs past a painted stone cross to the chapel of Santiaguiño, near a
    milestone of the Roman road. The way down is on asphalt and very steep in places; shorten your
    stride, especially in rain. You enter Redondela by the Vilavella convent, with two railway
    viaducts striding above the roofs.
  de: >-
    Aus O Porriño hinaus geht es über Kreisverkehre und ein Stück an der N-550, bleib also wachsam,
    bis die Nebenstraßen beginnen. Mos mit restauriertem Herrenhaus und Kirche bietet sich als erste
    Rast an. Von dort steigt die Rúa dos Cabaleiros an einem bemalten Steinkreuz vorbei zur Kapelle
    Santiaguiño, nahe einem römischen Meilenstein. Der Abstieg ist asphaltiert und stellenweise sehr
    steil; mach kleine Schritte, besonders bei Regen. Am Kloster Vilavella erreichst du Redondela,
    über dessen Dächer sich zwei Eisenbahnviadukte spannen.
  fr: >-
    La sortie d’O Porriño impose des ronds-points et un tronçon le long de la N-550 : restez
    vigilant jusqu’aux petites routes. Mos, avec son manoir restauré et son église, offre une bonne
    première halte. De là, la Rúa dos Cabaleiros monte, devant un calvaire peint, jusqu’à la
    chapelle de Santiaguiño, près d’une borne de la voie romaine. La descente, goudronnée, est par
    endroits très raide ; raccourcissez le pas, surtout sous la pluie. On entre à Redondela par le
    couvent de Vilavella, sous deux viaducs ferroviaires qui enjambent les toits.
  it: >-
    Uscire da O Porriño significa rotonde e un tratto lungo la N-550, quindi fai attenzione finché
    non iniziano le stradine. Mos, con il palazzo restaurato e la chiesa, è una buona prima sosta.
    Da lì la Rúa dos Cabaleiros sale, accanto a una croce dipinta, alla cappella di Santiaguiño,
    vicino a un miliario della via romana. La discesa è su asfalto e a tratti molto ripida; accorcia
    il passo, soprattutto se piove. Si entra a Redondela dal convento di Vilavella, con due viadotti
    ferroviari che scavalcano i tetti.
  pt: >-
    Sair de O Porriño implica rotundas e um troço junto à N-550, por isso vá com atenção até
    começarem os caminhos. Mos, com o solar restaurado e a igreja, é uma boa primeira paragem. Dali
    a Rúa dos Cabaleiros sobe, junto a um cruzeiro pintado, até à capela de Santiaguiño, perto de um
    marco miliário da via romana. A descida é em asfalto e por vezes muito íngreme; encurte o passo,
    sobretudo com chuva. Entra-se em Redondela pelo convento de Vilavella, com dois viadutos
    ferroviários por cima dos telhados.
