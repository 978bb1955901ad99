description:
  gl: >-
    Sobe a Rúa Maior de Sarria, pasa a torre da fortaleza e o mosteiro da Madalena e cruza a
    medieval Ponte da Áspera. Atención ao paso do tren antes de subires pola carballeira a Barbadelo
    e á súa igrexa románica. O treito central é suave, por corredoiras entre granxas, con bares
    abondos e o marco dos últimos cen quilómetros pouco despois de Ferreiros. Pasada Vilachá, un
    ramal baixa por unha estreita canle de rocha; se está mollada, colle a alternativa sinalizada.
    Unha ponte alta sobre o Miño e unha escalinata levan a Portomarín.
  es: >-
    Sube la Rúa Maior de Sarria, pasa la torre de la fortaleza y el monasterio de la Madalena y
    cruza la medieval Ponte da Áspera. Atención al paso del tren antes de subir por el robledal a
    Barbadelo y su iglesia románica. El tramo central es suave, entre muros y granjas, con bares
    frecuentes y el mojón de los últimos cien kilómetros poco después de Ferreiros. Pasada Vilachá,
    un ramal baja encajonado en la roca; si está mojado, toma la alternativa señalizada. Un puente
    alto sobre el Miño y una escalinata llevan a Portomarín.
  en: >-
    Climb Sarria’s Rúa Maior, pass the castle tower and the Madalena monastery, and cross the
    medieval Ponte da Áspera. Mind the railway crossing before the pull through oak woods to
    Barbadelo and its Romanesque church. The middle of the day is gentle, on walled lanes between
    cattle farms, with frequent cafés and the marker for the last hundred kilometres soon after
    Ferreiros. Below Vilachá one branch descends a narrow rock gully; take the easier signed
    alternative when it is wet. A high bridge over the Miño and a flight of steps lead into
    Portomarín.
  de: >-
    Steig Sarrias Rúa Maior hinauf, vorbei an Burgturm und Madalena-Kloster, und überquere die
    mittelalterliche Ponte da Áspera. Vorsicht am Bahnübergang, bevor es durch Eichenwald hinauf
    nach Barbadelo mit seiner romanischen Kirche geht. Der Mittelteil verläuft sanft zwischen Mauern
    und Höfen, mit vielen Bars und dem Stein für die letzten hundert Kilometer kurz hinter
    Ferreiros. Unterhalb von Vilachá führt ein Abzweig durch eine enge Felsrinne; nimm bei Nässe die
    leichtere markierte Alternative. Eine hohe Brücke über den Miño und eine Freitreppe bringen dich
    nach Portomarín.
  fr: >-
    Montez la Rúa Maior de Sarria, passez la tour du château et le monastère de la Madalena, puis
    franchissez le pont médiéval d’Áspera. Attention à la voie ferrée avant la côte sous les chênes
    vers Barbadelo et son église romane. La suite est douce, entre murets et fermes, avec de
    nombreux cafés et la borne des cent derniers kilomètres peu après Ferreiros. Sous Vilachá, une
    branche descend un étroit couloir rocheux ; par temps humide, préférez la variante balisée. Un
    haut pont sur le Miño et un escalier mènent à Portomarín.
  it: >-
    Risali la Rúa Maior di Sarria, supera la torre del castello e il monastero della Madalena e
    attraversa il medievale Ponte da Áspera. Attenzione ai binari prima della salita tra le querce
    verso Barbadelo e la sua chiesa romanica. La parte centrale è dolce, tra muretti e fattorie, con
    molti bar e il cippo degli ultimi cento chilometri poco dopo Ferreiros. Sotto Vilachá un ramo
    scende in una stretta gola di roccia; se è bagnata, scegli l’alternativa segnalata. Un alto
    ponte sul Miño e una scalinata portano a Portomarín.
  pt: >-
    Suba a Rúa Maior de Sarria, passe a torre do castelo e o mosteiro da Madalena e atravesse a
    medieval Ponte da Áspera. Atenção à linha do comboio antes da subida pelo carvalhal até
    Barbadelo e à sua igreja românica. O troço central é suave, entre muros e vacarias, com muitos
    cafés e o marco dos últimos cem quilómetros pouco depois de Ferreiros. Abaixo de Vilachá, um
    ramal desce encaixado na rocha; com piso molhado, prefira a alternativa sinalizada. Uma ponte
    alta sobre o Minho e uma escadaria levam a Portomarín.
