description:
  gl: >-
    Este camiño máis longo a Sarria segue o río Oribio. Comeza a carón da estrada, onde cómpre ir
    por detrás da barreira, e logo colle corredoiras sombrizas entre aldeas de lousa como Renche e
    Freituxe. A abadía beneditina de Samos aparece de súpeto aos teus pés; reserva tempo para os
    claustros e a pequena capela do Ciprés. Xanta alí, porque despois hai pouco aberto. Pasado
    Teiguín, deixa a estrada polas pistas de Gorolfe e Sivil, que soben e baixan ata xuntárense co
    camiño de San Xil en Aguiada.
  es: >-
    Este camino más largo a Sarria sigue el río Oribio. Empieza junto a la carretera, donde conviene
    ir tras el quitamiedos, y luego toma sendas sombrías entre aldeas de pizarra como Renche y
    Freituxe. La abadía benedictina de Samos aparece de pronto a tus pies; reserva tiempo para sus
    claustros y la pequeña capilla del Ciprés. Come allí, porque después hay poco abierto. Pasado
    Teiguín, deja la carretera por las pistas de Gorolfe y Sivil, que suben y bajan hasta unirse al
    camino de San Xil en Aguiada.
  en: >-
    This longer way to Sarria follows the river Oribio. It starts beside the road, where you should
    stay behind the barrier, then turns onto shaded paths between slate-roofed hamlets such as
    Renche and Freituxe. The Benedictine abbey of Samos appears suddenly below you; allow time for
    its cloisters and the small Ciprés chapel. Have lunch there, because little is open afterwards.
    Beyond Teiguín, leave the road for the lanes through Gorolfe and Sivil, which rise and fall
    until they meet the San Xil path at Aguiada.
  de: >-
    Dieser längere Weg nach Sarria folgt dem Fluss Oribio. Er beginnt an der Straße, wo du hinter
    der Leitplanke bleiben solltest, und wechselt dann auf schattige Pfade zwischen
    schiefergedeckten Weilern wie Renche und Freituxe. Plötzlich liegt die Benediktinerabtei Samos
    unter dir; nimm dir Zeit für die Kreuzgänge und die kleine Zypressenkapelle. Iss dort zu Mittag,
    denn danach hat wenig geöffnet. Hinter Teiguín verlässt du die Straße und gehst auf und ab über
    Gorolfe und Sivil, bis du in Aguiada auf den Weg von San Xil triffst.
  fr: >-
    Cet itinéraire plus long vers Sarria suit l’Oribio. Il débute le long de la route, où il faut
    rester derrière la glissière, puis emprunte des sentiers ombragés entre des hameaux aux toits
    d’ardoise, comme Renche et Freituxe. L’abbaye bénédictine de Samos surgit en contrebas ; prenez
    le temps de voir ses cloîtres et la petite chapelle du Cyprès. Déjeunez sur place, car la suite
    offre peu. Après Teiguín, quittez la route pour les chemins vallonnés de Gorolfe et Sivil, qui
    retrouvent celui de San Xil à Aguiada.
  it: >-
    Questa via più lunga per Sarria segue il fiume Oribio. Comincia lungo la strada, dove conviene
    restare dietro il guardrail, poi imbocca sentieri ombrosi tra borghi dai tetti d’ardesia come
    Renche e Freituxe. L’abbazia benedettina di Samos appare all’improvviso sotto di te; prenditi
    tempo per i chiostri e la piccola cappella del Cipresso. Pranza lì, perché dopo trovi poco di
    aperto. Oltre Teiguín lascia la strada per i saliscendi di Gorolfe e Sivil, che ad Aguiada si
    ricongiungono al percorso di San Xil.
  pt: >-
    Este caminho mais longo para Sarria segue o rio Oribio. Começa junto à estrada, onde convém ir
    por trás das guardas, e depois toma veredas à sombra entre aldeias de lousa como Renche e
    Freituxe. A abadia beneditina de Samos surge de repente lá em baixo; reserve tempo para os
    claustros e a pequena capela do Cipreste. Almoce ali, porque depois há pouco aberto. Passado
    Teiguín, troque a estrada pelos caminhos de Gorolfe e Sivil, que sobem e descem até encontrarem
    o de San Xil em Aguiada.
