description:
  gl: >-
    Pistas rectísimas cruzan o leito da desecada lagoa de Antela ata Bobadela, e vellas corredoiras
    entre carballos pasan un pequeno alto ata Xunqueira de Ambía. A súa colexiata románica merece
    unha parada, e moitos rematan aquí o día. Pasado o río Arnoia, o resto é case todo estrada, en
    suave descenso, con bares abondos pero pouca beiravía. O perigo son os camións do polígono que
    hai despois de Pereiras. As casas de pedra de Seixalbo dan un último respiro antes das rúas de
    Ourense, onde a calor da tarde pode ser moi forte.
  es: >-
    Pistas rectísimas cruzan el lecho de la desecada laguna de Antela hasta Bobadela, y viejos
    caminos entre robles pasan un pequeño alto hasta Xunqueira de Ambía. Su colegiata románica
    merece una parada, y muchos terminan aquí el día. Pasado el río Arnoia, el resto es casi todo
    carretera, en suave descenso, con bares frecuentes pero poco arcén. El peligro son los camiones
    del polígono que hay tras Pereiras. Las casas de piedra de Seixalbo dan un último respiro antes
    de las calles de Ourense, donde el calor de la tarde puede ser muy fuerte.
  en: >-
    Dead-straight tracks cross the bed of the drained Antela lagoon to Bobadela, and old lanes under
    oaks go over a low ridge to Xunqueira de Ambía. Its Romanesque collegiate church deserves a
    stop, and many end the day here. After the river Arnoia the rest is mostly road, gradually
    downhill, with frequent cafés but narrow verges. Lorries are the hazard in the industrial estate
    beyond Pereiras. The stone houses of Seixalbo give a last quiet moment before the streets of
    Ourense, where the afternoon heat can be fierce.
  de: >-
    Schnurgerade Pisten queren den Grund der trockengelegten Antela-Lagune bis Bobadela, dann führen
    alte Wege unter Eichen über einen Rücken nach Xunqueira de Ambía. Die romanische Stiftskirche
    verdient einen Halt, und viele beenden hier den Tag. Nach dem Fluss Arnoia bleibt fast nur
    Straße, allmählich bergab, mit vielen Bars, aber schmalem Rand. Im Industriegebiet hinter
    Pereiras sind Lastwagen die Gefahr. Die Steinhäuser von Seixalbo bieten einen letzten ruhigen
    Moment vor den Straßen von Ourense, wo die Nachmittagshitze heftig sein kann.
  fr: >-
    Des pistes rectilignes traversent le fond de la lagune asséchée d’Antela jusqu’à Bobadela, puis
    de vieux chemins sous les chênes passent une crête vers Xunqueira de Ambía. Sa collégiale romane
    mérite une halte, et beaucoup y terminent la journée. Après l’Arnoia, il ne reste guère que de
    la route, en pente douce, avec de nombreux cafés mais peu d’accotement. Méfiez-vous des camions
    dans la zone industrielle après Pereiras. Les maisons de pierre de Seixalbo offrent un dernier
    répit avant les rues d’Ourense, où l’après-midi peut être torride.
  it: >-
    Piste drittissime attraversano il fondo della laguna prosciugata di Antela fino a Bobadela, poi
    vecchi sentieri tra le querce superano un dosso verso Xunqueira de Ambía. La collegiata romanica
    merita una sosta, e molti chiudono qui la giornata. Dopo il fiume Arnoia resta quasi solo
    strada, in leggera discesa, con molti bar ma poca banchina. Il pericolo sono i camion della zona
    industriale oltre Pereiras. Le case di pietra di Seixalbo danno un ultimo respiro prima delle
    vie di Ourense, dove il caldo del pomeriggio può essere feroce.
  pt: >-
    Estradões em linha reta cruzam o leito da lagoa drenada de Antela até Bobadela, e velhos
    caminhos entre carvalhos passam um pequeno alto até Xunqueira de Ambía. A colegiada românica
    merece uma paragem, e muitos terminam aqui o dia. Passado o rio Arnoia, o resto é quase só
    estrada, em descida suave, com muitos cafés mas pouca berma. O perigo são os camiões da zona
    industrial depois de Pereiras. As casas de pedra de Seixalbo dão um último descanso antes das
    ruas de Ourense, onde o calor da tarde pode ser intenso.
