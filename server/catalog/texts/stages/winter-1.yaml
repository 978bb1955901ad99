description:
  gl: >-
    Comézase na provincia de León, entre os picoutos vermellos que a minaría romana do ouro deixou
    nas Médulas. Tras unha curta subida, unha longa pista forestal baixa a Puente de Domingo Flórez,
    e a ponte do Sil dá entrada a Galicia por Quereño. Un camiño sobre o río e o tren segue por
    Pumares e a deserta Nogueiras, con pouca sombra e vistas ás louseiras. Sobradelo, coa súa alta
    ponte de pedra, é o sitio para xantar. Atención aos camións das canteiras na estrada de Éntoma;
    despois crúzanse viñas ata O Barco.
  es: >-
    Se empieza en la provincia de León, entre los picachos rojos que la minería romana del oro dejó
    en Las Médulas. Tras una corta subida, una larga pista forestal baja a Puente de Domingo Flórez,
    y el puente del Sil da entrada a Galicia por Quereño. Un camino sobre el río y el tren sigue por
    Pumares y la desierta Nogueiras, con poca sombra y vistas a las pizarreras. Sobradelo, con su
    alto puente de piedra, es el sitio para comer. Atención a los camiones de las canteras en la
    carretera de Éntoma; después se cruzan viñedos hasta O Barco.
  en: >-
    You start in León province, among the red pinnacles that Roman gold mining left at Las Médulas.
    After a short rise, a long forest track descends to Puente de Domingo Flórez, and the bridge
    over the Sil takes you into Galicia at Quereño. A path above the river and the railway continues
    through Pumares and deserted Nogueiras, with little shade and views of slate workings.
    Sobradelo, with its tall stone bridge, is the place for lunch. Watch for quarry lorries on the
    road to Éntoma, then cross vineyards to O Barco.
  de: >-
    Du startest in der Provinz León, zwischen den roten Felsnadeln, die der römische Goldabbau in
    Las Médulas hinterließ. Nach kurzem Anstieg führt ein langer Forstweg hinab nach Puente de
    Domingo Flórez, und über die Sil-Brücke betrittst du bei Quereño Galicien. Oberhalb von Fluss
    und Bahn geht es durch Pumares und das verlassene Nogueiras, mit wenig Schatten und Blick auf
    Schieferwerke. Sobradelo mit seiner hohen Steinbrücke eignet sich zum Mittagessen. Achte auf der
    Straße nach Éntoma auf Steinbruchlaster; dann führen Weinberge nach O Barco.
  fr: >-
    On part de la province de León, parmi les pitons rouges laissés à Las Médulas par les mines d’or
    romaines. Après une brève montée, une longue piste forestière descend à Puente de Domingo
    Flórez, et le pont sur le Sil fait entrer en Galice à Quereño. Un chemin dominant la rivière et
    la voie ferrée traverse Pumares et Nogueiras, hameau désert, avec peu d’ombre et vue sur les
    ardoisières. Déjeunez à Sobradelo, près du haut pont de pierre. Attention aux camions des
    carrières sur la route d’Éntoma, avant les vignes d’O Barco.
  it: >-
    Si parte dalla provincia di León, tra i pinnacoli rossi lasciati a Las Médulas dalle miniere
    d’oro romane. Dopo una breve salita, una lunga pista forestale scende a Puente de Domingo
    Flórez, e il ponte sul Sil ti porta in Galizia a Quereño. Un sentiero sopra il fiume e la
    ferrovia prosegue per Pumares e la deserta Nogueiras, con poca ombra e vista sulle cave di
    ardesia. Sobradelo, con l’alto ponte di pietra, è il posto per pranzare. Attenzione ai camion
    delle cave sulla strada per Éntoma, poi attraversa i vigneti fino a O Barco.
  pt: >-
    Começa-se na província de Leão, entre os picos vermelhos que a mineração romana do ouro deixou
    em Las Médulas. Após uma curta subida, um longo estradão desce a Puente de Domingo Flórez, e a
    ponte do Sil dá entrada na Galiza por Quereño. Um caminho sobre o rio e a linha férrea segue por
    Pumares e pela deserta Nogueiras, com pouca sombra e vista para as louseiras. Sobradelo, com a
    sua alta ponte de pedra, é o sítio para almoçar. Atenção aos camiões das pedreiras na estrada de
    Éntoma; depois cruzam-se vinhas até O Barco.
