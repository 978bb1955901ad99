description:
  gl: >-
    É o único camiño que comeza en Santiago en vez de rematar alí. Vai cara ao oeste, polo Tambre e
    as terras altas do Xallas, ata a Costa da Morte, e acaba no faro de Fisterra ou no santuario das
    rochas de Muxía.
  es: >-
    Es el único camino que empieza en Santiago en vez de terminar allí. Va hacia el oeste, por el
    Tambre y las tierras altas del Xallas, hasta la Costa da Morte, y acaba en el faro de Fisterra o
    en el santuario de las rocas de Muxía.
  en: >-
    The one way that starts in Santiago instead of ending there. It heads west over the Tambre and
    the uplands of the Xallas to the Costa da Morte, and finishes at the lighthouse of Fisterra or
    the sanctuary on the rocks at Muxía.
  de: >-
    Der einzige Weg, der in Santiago beginnt, statt dort zu enden. Er führt nach Westen über den
    Tambre und das Hochland am Xallas zur Costa da Morte und endet am Leuchtturm von Fisterra oder
    an der Wallfahrtskirche auf den Felsen von Muxía.
  fr: >-
    Le seul chemin qui part de Santiago au lieu d’y aboutir. Il file vers l’ouest, par le Tambre et
    les hautes terres du Xallas, jusqu’à la Costa da Morte, et s’achève au phare de Fisterra ou au
    sanctuaire des rochers de Muxía.
  it: >-
    È l’unico cammino che parte da Santiago invece di arrivarci. Punta a ovest, oltre il Tambre e
    gli altopiani dello Xallas, fino alla Costa da Morte, e termina al faro di Fisterra o al
    santuario sugli scogli di Muxía.
  pt: >-
    É o único caminho que começa em Santiago em vez de lá terminar. Segue para oeste, pelo Tambre e
    pelas terras altas do Xallas, até à Costa da Morte, e acaba no farol de Fisterra ou no santuário
    sobre os rochedos de Muxía.

notes:
  gl: >-
    De maio a setembro chove menos; o vento e a brétema aparecen en calquera mes. Hai poucos bares
    entre Negreira e Olveiroa, e non consta ningún entre Hospital e Cee.


    Pasado Hospital, o camiño bifúrcase cara a Fisterra ou Muxía. O treito que as une está
    sinalizado nos dous sentidos.


    Cada vila expide o seu certificado. A Compostela é para quen remata en Santiago: pregunta na
    Oficina do Peregrino antes de facer este camiño ao revés.
  es: >-
    De mayo a septiembre llueve menos; el viento y la bruma aparecen en cualquier mes. Hay pocos
    bares entre Negreira y Olveiroa, y no consta ninguno entre Hospital y Cee.


    Pasado Hospital, el camino se bifurca hacia Fisterra o Muxía. El tramo que las une está
    señalizado en ambos sentidos.


    Cada villa expide su certificado. La Compostela es para quien termina en Santiago: pregunta en
    la Oficina del Peregrino antes de hacer este camino al revés.
  en: >-
    May to September is driest; wind and sea fog come in any month. Cafés are scarce between
    Negreira and Olveiroa, and none is known between Hospital and Cee.


    The path forks after Hospital, for Fisterra or Muxía. The link between them is marked both ways.


    Each town issues its own certificate. The Compostela is for walks that end in Santiago: ask the
    Pilgrim Office before you walk this way in reverse.
  de: >-
    Von Mai bis September ist es am trockensten; Wind und Seenebel gibt es in jedem Monat. Zwischen
    Negreira und Olveiroa sind Bars selten, zwischen Hospital und Cee ist keine bekannt.


    Hinter Hospital gabelt sich der Weg nach Fisterra und Muxía. Die Verbindung beider Orte ist in
    beide Richtungen markiert.


    Jeder der Orte stellt eine eigene Urkunde aus. Die Compostela gilt für Wege, die in Santiago
    enden: Frag im Pilgerbüro, bevor du in Gegenrichtung gehst.
  fr: >-
    La période la plus sèche va de mai à septembre ; vent et brume surviennent toute l’année. Les
    cafés sont rares entre Negreira et Olveiroa, et aucun n’est connu entre Hospital et Cee.


    Après Hospital, le chemin bifurque vers Fisterra ou Muxía. La liaison entre les deux est balisée
    dans les deux sens.


    Chaque ville délivre son certificat. La Compostela concerne les marches qui finissent à
    Santiago : consultez le Bureau des pèlerins avant de partir en sens inverse.
  it: >-
    Da maggio a settembre piove meno; vento e nebbia marina arrivano in ogni mese. I bar sono pochi
    tra Negreira e Olveiroa, e non ne risulta nessuno tra Hospital e Cee.


    Dopo Hospital il cammino si divide per Fisterra o Muxía. Il tratto che le unisce è segnalato nei
    due sensi.


    Ciascuna località rilascia il proprio attestato. La Compostela riguarda chi termina a Santiago:
    chiedi all’Ufficio del Pellegrino prima di camminare in senso inverso.
  pt: >-
    De maio a setembro chove menos; o vento e o nevoeiro surgem em qualquer mês. Há poucos cafés
    entre Negreira e Olveiroa, e não se conhece nenhum entre Hospital e Cee.


    Depois de Hospital, o caminho bifurca-se para Fisterra ou Muxía. A ligação entre ambas está
    sinalizada nos dois sentidos.


    Cada vila emite o seu certificado. A Compostela destina-se a quem termina em Santiago: consulte
    a Oficina do Peregrino antes de fazer este caminho ao contrário.
