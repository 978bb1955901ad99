description:
  gl: >-
    Este enlace remonta o Támega para volver ao camiño da montaña, e case non sobe. Sáese de Verín
    ao pé das murallas de Monterrei e camíñase entre viñas ata Mixós, que ten unha pequena igrexa
    con tres ábsidas prerrománicas. O val estréitase pasado Estevesiños, e boa parte do traxecto vai
    pola estrada local ou a carón dela, así que camiña pola esquerda e faite ver. Retorta ten unha
    igrexa gótica, cousa rara no rural. Non contes con tomar nada antes de Matamá. Laza é famosa
    polo entroido e polos seus peliqueiros.
  es: >-
    Este enlace remonta el Támega para volver al camino de la montaña, y apenas sube. Se sale de
    Verín al pie de las murallas de Monterrei y se camina entre viñas hasta Mixós, cuya pequeña
    iglesia tiene tres ábsides prerrománicos. El valle se estrecha pasado Estevesiños, y buena parte
    del trayecto va por la carretera local o junto a ella, así que camina por la izquierda y hazte
    ver. Retorta tiene una iglesia gótica, cosa rara en el campo. No cuentes con tomar nada antes de
    Matamá. Laza es famosa por su carnaval y sus peliqueiros enmascarados.
  en: >-
    This link follows the Támega upstream to rejoin the mountain path, and it hardly climbs at all.
    You leave Verín below the walls of Monterrei and walk between vineyards to Mixós, whose little
    church has three apses from before the Romanesque. The valley narrows after Estevesiños, and
    much of the way is on or beside the local road, so keep to the left and stay visible. Retorta
    has a Gothic church, rare in the countryside. Expect no refreshment before Matamá. Laza is
    famous for its carnival and its masked peliqueiros.
  de: >-
    Diese Verbindung folgt dem Támega flussaufwärts zurück zum Bergweg und steigt dabei kaum an. Du
    verlässt Verín unterhalb der Mauern von Monterrei und gehst durch Weinberge nach Mixós, dessen
    kleine Kirche drei vorromanische Apsiden hat. Hinter Estevesiños verengt sich das Tal, und
    vieles verläuft auf oder neben der Landstraße, geh also links und mach dich sichtbar. Retorta
    besitzt eine gotische Kirche, auf dem Land eine Seltenheit. Rechne vor Matamá mit keiner
    Einkehr. Laza ist berühmt für seinen Karneval und die maskierten Peliqueiros.
  fr: >-
    Cette liaison remonte le Támega pour retrouver le chemin de la montagne, presque sans dénivelé.
    On quitte Verín sous les murs de Monterrei et l’on marche dans les vignes jusqu’à Mixós, dont la
    petite église a trois absides préromanes. La vallée se resserre après Estevesiños, et l’on suit
    souvent la route locale : marchez à gauche et restez visible. Retorta possède une église
    gothique, chose rare à la campagne. N’espérez aucun café avant Matamá. Laza est célèbre pour son
    carnaval et ses peliqueiros masqués.
  it: >-
    Questo raccordo risale il Támega per tornare al cammino di montagna, quasi senza dislivello. Si
    lascia Verín sotto le mura di Monterrei e si cammina tra le vigne fino a Mixós, la cui chiesetta
    ha tre absidi preromaniche. La valle si stringe dopo Estevesiños, e buona parte del percorso è
    sulla strada locale o al suo fianco, quindi tieni la sinistra e renditi visibile. Retorta ha una
    chiesa gotica, cosa rara in campagna. Non aspettarti ristori prima di Matamá. Laza è famosa per
    il carnevale e i suoi peliqueiros mascherati.
  pt: >-
    Esta ligação sobe o vale do Tâmega para voltar ao caminho da montanha, quase sem desnível.
    Sai-se de Verín sob as muralhas de Monterrei e caminha-se entre vinhas até Mixós, cuja pequena
    igreja tem três absides pré-românicas. O vale estreita depois de Estevesiños, e boa parte do
    percurso segue pela estrada local ou junto dela, por isso caminhe pela esquerda e mantenha-se
    visível. Retorta tem uma igreja gótica, coisa rara no campo. Não conte com cafés antes de
    Matamá. Laza é famosa pelo entrudo e pelos seus peliqueiros mascarados.
