description:
  gl: >-
    Despois de seguir a costa cantábrica, este camiño vira cara ao interior en Ribadeo. Sobe polos
    vales de Lourenzá e Mondoñedo, cruza a Terra Chá e pasa polo mosteiro de Sobrado antes de unirse
    ao Camiño Francés en Arzúa.
  es: >-
    Tras seguir la costa cantábrica, este camino gira hacia el interior en Ribadeo. Sube por los
    valles de Lourenzá y Mondoñedo, cruza la llanura de A Terra Chá y pasa por el monasterio de
    Sobrado antes de unirse al Camino Francés en Arzúa.
  en: >-
    After following the Cantabrian coast, this way turns inland at Ribadeo. It climbs through the
    valleys of Lourenzá and Mondoñedo, crosses the plain of A Terra Chá and passes the abbey of
    Sobrado before joining the French Way at Arzúa.
  de: >-
    Nach der kantabrischen Küste biegt dieser Weg in Ribadeo ins Landesinnere ab. Er steigt durch
    die Täler von Lourenzá und Mondoñedo, quert die Ebene der Terra Chá und passiert die Abtei
    Sobrado, bevor er in Arzúa in den Französischen Weg mündet.
  fr: >-
    Après avoir longé la côte cantabrique, ce chemin oblique vers l’intérieur à Ribadeo. Il remonte
    les vallées de Lourenzá et de Mondoñedo, traverse la plaine d’A Terra Chá et passe à l’abbaye de
    Sobrado avant de rejoindre le Chemin français à Arzúa.
  it: >-
    Dopo aver seguito la costa cantabrica, questo cammino piega verso l’interno a Ribadeo. Risale le
    valli di Lourenzá e Mondoñedo, attraversa la piana di A Terra Chá e tocca l’abbazia di Sobrado
    prima di unirsi al Cammino Francese ad Arzúa.
  pt: >-
    Depois de seguir a costa cantábrica, este caminho vira para o interior em Ribadeo. Sobe pelos
    vales de Lourenzá e Mondoñedo, cruza a planície de A Terra Chá e passa pelo mosteiro de Sobrado
    antes de se juntar ao Caminho Francês em Arzúa.

notes:
  gl: >-
    A mellor época vai de finais da primavera a comezos do outono; conta sempre con chuvia e lama.
    Onde menos servizos hai é entre Miraz e Sobrado, etapa que moitos parten en dúas.


    A variante de Santiago de Abres evita Ribadeo e únese á etapa 2 en Mondoñedo, no km 8,8, polo
    que o seu total conta dúas veces eses quilómetros.


    Baamonde queda xusto no límite dos últimos 100 km, e cos atallos sinalizados que veñen despois
    non se chega; Vilalba deixa marxe. Sela dúas veces ao día; a Oficina do Peregrino decide quen
    recibe a Compostela.
  es: >-
    La mejor época va de finales de primavera a principios de otoño; cuenta siempre con lluvia y
    barro. Donde menos servicios hay es entre Miraz y Sobrado, etapa que muchos parten en dos.


    La variante de Santiago de Abres evita Ribadeo y se une a la etapa 2 en Mondoñedo, en el km 8,8,
    por lo que su total cuenta dos veces esos kilómetros.


    Baamonde queda justo en el límite de los últimos 100 km, y con los atajos señalizados que vienen
    después no se llega; Vilalba deja margen. Sella dos veces al día; la Oficina del Peregrino
    decide quién recibe la Compostela.
  en: >-
    Late spring to early autumn is best; expect rain and mud at any time. Services are thinnest
    between Miraz and Sobrado, a stage that many walkers split.


    The variant from Santiago de Abres bypasses Ribadeo and joins stage 2 in Mondoñedo, at km 8.8,
    so its total counts those kilometres twice.


    Baamonde is right at the limit for the last 100 km, and the marked short cuts after it bring you
    under; Vilalba leaves a margin. Collect two stamps a day; the Pilgrim Office decides who
    receives the Compostela.
  de: >-
    Am besten gehst du vom späten Frühling bis zum Frühherbst; mit Regen und Schlamm musst du immer
    rechnen. Am dünnsten ist die Versorgung zwischen Miraz und Sobrado; viele teilen diese Etappe.


    Die Variante ab Santiago de Abres umgeht Ribadeo und trifft in Mondoñedo bei km 8,8 auf Etappe
    2, ihre Gesamtlänge zählt diese Kilometer daher doppelt.


    Für die letzten 100 km reicht Baamonde nur ganz knapp, mit den markierten Abkürzungen danach
    nicht mehr; Vilalba lässt Reserve. Sammle zwei Stempel pro Tag; über die Compostela entscheidet
    das Pilgerbüro.
  fr: >-
    La meilleure période va de la fin du printemps au début de l’automne ; pluie et boue sont
    toujours possibles. Les services sont rares entre Miraz et Sobrado, une étape que beaucoup
    coupent en deux.


    La variante de Santiago de Abres évite Ribadeo et rejoint l’étape 2 à Mondoñedo, au km 8,8 ; son
    total compte donc deux fois ces kilomètres.


    Baamonde est juste à la limite des 100 derniers kilomètres, et les raccourcis balisés qui
    suivent font passer en dessous ; Vilalba laisse une marge. Recueillez deux tampons par jour ;
    seul le Bureau des pèlerins décide de délivrer la Compostela.
  it: >-
    Il periodo migliore va dalla tarda primavera all’inizio dell’autunno; metti sempre in conto
    pioggia e fango. I servizi scarseggiano tra Miraz e Sobrado, tappa che molti dividono in due.


    La variante da Santiago de Abres evita Ribadeo e si innesta nella tappa 2 a Mondoñedo, al km
    8,8, perciò il suo totale conta due volte quei chilometri.


    Baamonde è proprio al limite degli ultimi 100 km, e con le scorciatoie segnalate successive non
    ci si arriva; Vilalba lascia margine. Raccogli due timbri al giorno; sul rilascio della
    Compostela decide l’Ufficio del Pellegrino.
  pt: >-
    A melhor época vai do fim da primavera ao início do outono; conte sempre com chuva e lama. Os
    serviços escasseiam entre Miraz e Sobrado, etapa que muitos dividem em duas.


    A variante de Santiago de Abres evita Ribadeo e junta-se à etapa 2 em Mondoñedo, ao km 8,8, pelo
    que o seu total conta esses quilómetros duas vezes.


    Baamonde fica mesmo no limite dos últimos 100 km, e com os atalhos sinalizados seguintes não se
    chega lá; Vilalba deixa margem. Junte dois carimbos por dia; é a Oficina do Peregrino que decide
    quem recebe a Compostela.
