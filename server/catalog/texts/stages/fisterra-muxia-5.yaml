description:
  gl: >-
    A etapa comeza na vila, non no cabo, e vai cara ao norte polo val de Duio, onde a lenda sitúa
    unha cidade asolagada. Os piñeirais agochan o mar boa parte da mañá, aínda que se albiscan as
    ondas do Rostro, praia perigosa de máis para o baño. Lires, cara á metade, é o mellor sitio para
    comer ou durmir e para selar a credencial. Pasada a ponte do río Castro, sobe sen pausa por
    Frixe e Morquintián ata o Facho de Lourido. A baixada remata na estrada da costa, que entra en
    Muxía.
  es: >-
    La etapa empieza en la villa, no en el cabo, y va hacia el norte por el valle de Duio, donde la
    leyenda sitúa una ciudad sumergida. Los pinares ocultan el mar buena parte de la mañana, aunque
    se atisba el oleaje de O Rostro, playa demasiado peligrosa para el baño. Lires, hacia la mitad,
    es el mejor sitio para comer o dormir y para sellar la credencial. Pasado el puente del río
    Castro, sube sin pausa por Frixe y Morquintián hasta el Facho de Lourido. La bajada termina en
    la carretera de la costa, que entra en Muxía.
  en: >-
    The stage starts in the town, not at the cape, and runs north through the Duio valley, where
    legend places a drowned city. Pine woods hide the sea for much of the morning, though you
    glimpse the surf of O Rostro, a beach too dangerous for swimming. Lires, about halfway, is the
    best place to eat or stay, and to stamp your credential. After the bridge over the river Castro,
    climb steadily by Frixe and Morquintián to the Facho de Lourido. The descent ends on the coast
    road into Muxía.
  de: >-
    Die Etappe beginnt im Ort, nicht am Kap, und führt nordwärts durchs Tal von Duio, wo der Sage
    nach eine Stadt versank. Kiefernwald verdeckt lange das Meer, doch du erspähst die Brandung von
    O Rostro, wo Baden zu gefährlich ist. Lires, etwa auf halber Strecke, eignet sich am besten zum
    Essen, Übernachten und für einen Stempel im Pilgerpass. Nach der Brücke über den Castro steigst
    du stetig über Frixe und Morquintián zum Facho de Lourido auf. Der Abstieg endet an der
    Küstenstraße nach Muxía.
  fr: >-
    L’étape part du bourg, non du cap, et remonte vers le nord la vallée de Duio, où la légende
    situe une ville engloutie. Les pins cachent longtemps la mer, mais on aperçoit les rouleaux d’O
    Rostro, plage trop dangereuse pour la baignade. Lires, à mi-parcours, est le meilleur endroit
    pour manger, dormir et faire tamponner votre crédenciale. Après le pont sur le Castro, montez
    régulièrement par Frixe et Morquintián jusqu’au Facho de Lourido. La descente aboutit à la route
    côtière qui entre dans Muxía.
  it: >-
    La tappa parte dal paese, non dal capo, e va a nord per la valle di Duio, dove la leggenda
    colloca una città sommersa. Le pinete nascondono a lungo il mare, ma si intravedono le onde di O
    Rostro, spiaggia troppo pericolosa per il bagno. Lires, circa a metà, è il posto migliore per
    mangiare o dormire e per timbrare la credenziale. Dopo il ponte sul fiume Castro sali con
    costanza per Frixe e Morquintián fino al Facho de Lourido. La discesa termina sulla litoranea
    che entra a Muxía.
  pt: >-
    A etapa começa na vila, não no cabo, e segue para norte pelo vale de Duio, onde a lenda situa
    uma cidade submersa. Os pinhais escondem o mar durante boa parte da manhã, mas avista-se a
    rebentação de O Rostro, praia demasiado perigosa para banhos. Lires, sensivelmente a meio, é o
    melhor sítio para comer ou dormir e para carimbar a credencial. Passada a ponte do rio Castro,
    suba sem parar por Frixe e Morquintián até ao Facho de Lourido. A descida termina na estrada da
    costa, que entra em Muxía.
