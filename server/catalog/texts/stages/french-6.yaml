description:
  gl: >-
    A etapa é curta pero case nunca chá, porque atravesa un val tras outro. Á saída de Melide está a
    igrexa románica de Santa María; no bosque que segue, crúzase un regato por lousas de granito que
    poden esvarar. Atención ao tráfico en Boente, partido en dous pola estrada xeral. En Castañeda,
    os peregrinos medievais entregaban a pedra calcaria que carrexaran para os fornos da catedral.
    Refresca os pés no río Iso en Ribadiso, onda o antigo hospital de peregrinos, antes da forte
    subida a Arzúa.
  es: >-
    La etapa es corta pero casi nunca llana, porque atraviesa un valle tras otro. A la salida de
    Melide está la iglesia románica de Santa María; en el bosque que sigue se cruza un arroyo por
    losas de granito que pueden resbalar. Atención al tráfico en Boente, partido en dos por la
    nacional. En Castañeda, los peregrinos medievales entregaban la caliza que habían cargado para
    los hornos de la catedral. Refresca los pies en el río Iso en Ribadiso, junto al antiguo
    hospital de peregrinos, antes de la fuerte subida a Arzúa.
  en: >-
    The stage is short but seldom level, because it cuts across one river valley after another. On
    the edge of Melide stands the Romanesque church of Santa María; in the woods beyond, you cross a
    stream on granite slabs that can be slick. Watch for traffic where the main road splits Boente.
    At Castañeda, medieval pilgrims handed over the limestone they had carried for the cathedral’s
    kilns. Rest your feet in the river Iso at Ribadiso, beside the old pilgrim hospital, before the
    stiff climb to Arzúa.
  de: >-
    Die Etappe ist kurz, aber selten eben, denn sie quert ein Flusstal nach dem anderen. Am Rand von
    Melide steht die romanische Kirche Santa María; im Wald dahinter überschreitest du einen Bach
    auf Granitplatten, die glatt sein können. Achte in Boente auf den Verkehr der Hauptstraße. In
    Castañeda lieferten mittelalterliche Pilger den Kalkstein ab, den sie für die Öfen der
    Kathedrale getragen hatten. Kühle in Ribadiso beim alten Pilgerhospital die Füße im Iso, bevor
    es steil hinauf nach Arzúa geht.
  fr: >-
    L’étape est courte mais rarement plate, car elle coupe une vallée après l’autre. À la sortie de
    Melide se dresse l’église romane Santa María ; dans le bois qui suit, on franchit un ruisseau
    sur des dalles de granit parfois glissantes. Attention à la circulation à Boente, que la
    nationale coupe en deux. À Castañeda, les pèlerins du Moyen Âge déposaient le calcaire porté
    pour les fours de la cathédrale. Trempez vos pieds dans l’Iso à Ribadiso, près de l’ancien
    hôpital, avant la rude montée vers Arzúa.
  it: >-
    La tappa è breve ma quasi mai piana, perché taglia una valle dopo l’altra. All’uscita di Melide
    sorge la chiesa romanica di Santa María; nel bosco successivo si supera un ruscello su lastre di
    granito a volte scivolose. Attenzione al traffico a Boente, divisa in due dalla statale. A
    Castañeda i pellegrini medievali consegnavano il calcare portato per le fornaci della
    cattedrale. Rinfresca i piedi nel fiume Iso a Ribadiso, accanto all’antico ospizio dei
    pellegrini, prima della dura salita ad Arzúa.
  pt: >-
    A etapa é curta mas quase nunca plana, porque atravessa um vale atrás do outro. À saída de
    Melide fica a igreja românica de Santa María; no bosque seguinte passa-se um ribeiro por lajes
    de granito que podem escorregar. Atenção ao trânsito em Boente, cortada ao meio pela estrada
    nacional. Em Castañeda, os peregrinos medievais entregavam o calcário que tinham carregado para
    os fornos da catedral. Refresque os pés no rio Iso, em Ribadiso, junto ao antigo hospital de
    peregrinos, antes da forte subida para Arzúa.
