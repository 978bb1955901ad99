description:
  gl: >-
    Iria Flavia, sé dos bispos antes de Compostela, aparece aos poucos minutos de deixar Padrón. O
    camiño enfía logo aldeas de casas apertadas, atopando varias veces o tren e a N-550, ata o
    santuario barroco da Escravitude. Desde A Picaraña o terreo sobe durante moito tempo, polo
    Faramello e anacos de bosque, ata os edificios do Milladoiro. Que non te engane a vista das
    torres: aínda hai que baixar ao Sar, preto das ruínas da Rocha Forte, e subir de novo polos
    barrios ata a Alameda e a catedral.
  es: >-
    Iria Flavia, sede de los obispos antes que Compostela, aparece a los pocos minutos de dejar
    Padrón. El camino enhebra luego aldeas de casas apretadas, encontrando varias veces el tren y la
    N-550, hasta el santuario barroco de A Escravitude. Desde A Picaraña el terreno sube durante
    mucho rato, por O Faramello y retazos de bosque, hasta los bloques de O Milladoiro. Que no te
    engañe la vista de las torres: aún hay que bajar al Sar, cerca de las ruinas de A Rocha Forte, y
    subir de nuevo por los barrios hasta la Alameda y la catedral.
  en: >-
    Iria Flavia, seat of the bishops before Compostela, comes within minutes of leaving Padrón. The
    path then threads through close-built hamlets, meeting the railway and the N-550 repeatedly, to
    the Baroque sanctuary of A Escravitude. From A Picaraña the ground rises for a long time,
    through O Faramello and patches of forest, to the apartment blocks of O Milladoiro. Do not be
    fooled by the sight of the towers: you still drop to the Sar, near the ruins of A Rocha Forte,
    and climb again through the suburbs to the Alameda and the cathedral.
  de: >-
    Wenige Minuten hinter Padrón liegt Iria Flavia, Bischofssitz vor Compostela. Dann fädelt sich
    der Weg durch eng gebaute Weiler, trifft mehrmals auf Bahn und N-550 und erreicht die barocke
    Wallfahrtskirche A Escravitude. Ab A Picaraña steigt das Gelände lange an, über O Faramello und
    durch Waldstücke bis zu den Wohnblocks von O Milladoiro. Lass dich vom Anblick der Türme nicht
    täuschen: Du musst noch zum Sar hinab, nahe der Ruine A Rocha Forte, und durch die Vororte
    wieder hinauf zur Alameda und zur Kathedrale.
  fr: >-
    Iria Flavia, siège des évêques avant Compostelle, se présente quelques minutes après Padrón. Le
    chemin se faufile ensuite dans des hameaux serrés, croisant plusieurs fois la voie ferrée et la
    N-550, jusqu’au sanctuaire baroque d’A Escravitude. Dès A Picaraña, le terrain s’élève
    longuement, par O Faramello et des bosquets, jusqu’aux immeubles d’O Milladoiro. Ne vous fiez
    pas à la vue des tours : il faut encore descendre au Sar, près des ruines d’A Rocha Forte, puis
    remonter par les faubourgs vers l’Alameda et la cathédrale.
  it: >-
    Iria Flavia, sede vescovile prima di Compostela, arriva pochi minuti dopo Padrón. Il cammino si
    infila poi tra borghi dalle case fitte, incrociando più volte la ferrovia e la N-550, fino al
    santuario barocco di A Escravitude. Da A Picaraña il terreno sale a lungo, per O Faramello e
    lembi di bosco, fino ai palazzi di O Milladoiro. Non farti ingannare dalla vista delle torri:
    devi ancora scendere al Sar, vicino ai ruderi di A Rocha Forte, e risalire per la periferia fino
    all’Alameda e alla cattedrale.
  pt: >-
    Iria Flavia, sede dos bispos antes de Compostela, surge poucos minutos depois de Padrón. O
    caminho enfia então por aldeias de casas apertadas, cruzando várias vezes a linha férrea e a
    N-550, até ao santuário barroco de A Escravitude. Desde A Picaraña o terreno sobe durante muito
    tempo, por O Faramello e manchas de bosque, até aos prédios de O Milladoiro. Não se iluda com a
    vista das torres: falta descer ao Sar, perto das ruínas de A Rocha Forte, e voltar a subir pelos
    bairros até à Alameda e à catedral.
