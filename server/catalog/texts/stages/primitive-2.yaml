description:
  gl: >-
    Aquí hai máis subida da que fai pensar a distancia. Un carreiro estreito polo bosque pasa pola
    Calzada antes da Costa do Sapo, unha rampla moi empinada ata A Lastra. O ascenso segue ata A
    Fontaneira; logo crúzase o Campo da Matanza, que debe o nome a unha batalla lendaria, e báixase
    ao Cádavo, con tendas e onde xantar. Aínda queda outro alto, o da Vaqueriza. Onde se dividen os
    marcos, vai por Vilabade para ver a súa igrexa gótica, enorme para a aldea, pouco antes de
    Castroverde.
  es: >-
    Aquí hay más subida de la que sugiere la distancia. Una senda estrecha por el bosque pasa por A
    Calzada antes de la Costa do Sapo, una rampa muy empinada hasta A Lastra. El ascenso sigue hasta
    A Fontaneira; luego se cruza el Campo da Matanza, que debe su nombre a una batalla legendaria, y
    se baja a O Cádavo, con tiendas y dónde comer. Aún queda otro alto, el de A Vaqueriza. Donde se
    dividen los mojones, ve por Vilabade para ver su iglesia gótica, enorme para la aldea, poco
    antes de Castroverde.
  en: >-
    There is more climbing here than the distance suggests. A narrow woodland path contours past A
    Calzada before the Costa do Sapo, a very steep ramp up to A Lastra. The ascent continues to A
    Fontaneira, and then you cross the heath of Campo da Matanza, named after a legendary battle,
    and drop to O Cádavo for shops and lunch. One more hill, A Vaqueriza, remains. Where the markers
    divide, go by Vilabade to see its Gothic church, far larger than the village needs, shortly
    before Castroverde.
  de: >-
    Hier steckt mehr Anstieg drin, als die Länge vermuten lässt. Ein schmaler Waldpfad führt an A
    Calzada vorbei zur Costa do Sapo, einer sehr steilen Rampe nach A Lastra. Bis A Fontaneira geht
    es weiter bergauf, dann über die Heide des Campo da Matanza, benannt nach einer sagenhaften
    Schlacht, und hinab nach O Cádavo zum Einkaufen und Essen. Ein Berg bleibt noch, A Vaqueriza. Wo
    sich die Markierung teilt, geh über Vilabade: Seine gotische Kirche kurz vor Castroverde ist
    viel zu groß für das Dorf.
  fr: >-
    On grimpe ici davantage que la distance ne le laisse croire. Un étroit sentier forestier passe A
    Calzada avant la Costa do Sapo, rampe très raide vers A Lastra. La montée continue jusqu’à A
    Fontaneira, puis on traverse la lande du Campo da Matanza, nommée d’après une bataille
    légendaire, et l’on descend à O Cádavo pour les courses et le déjeuner. Reste une hauteur, A
    Vaqueriza. Quand le balisage se divise, passez par Vilabade pour voir son église gothique,
    démesurée pour le village, peu avant Castroverde.
  it: >-
    Qui si sale più di quanto la distanza faccia pensare. Uno stretto sentiero nel bosco passa per A
    Calzada prima della Costa do Sapo, una rampa molto ripida fino ad A Lastra. La salita continua
    fino ad A Fontaneira; poi si attraversa la brughiera del Campo da Matanza, che prende il nome da
    una battaglia leggendaria, e si scende a O Cádavo per la spesa e il pranzo. Resta un colle, A
    Vaqueriza. Dove i cippi si dividono, passa per Vilabade e la sua chiesa gotica, enorme per il
    villaggio, poco prima di Castroverde.
  pt: >-
    Aqui sobe-se mais do que a distância faz supor. Um trilho estreito pelo bosque passa por A
    Calzada antes da Costa do Sapo, uma rampa muito íngreme até A Lastra. A subida continua até A
    Fontaneira; depois cruza-se o Campo da Matanza, que deve o nome a uma batalha lendária, e
    desce-se a O Cádavo, com lojas e onde almoçar. Falta ainda um alto, o de A Vaqueriza. Onde os
    marcos se dividem, vá por Vilabade para ver a igreja gótica, enorme para a aldeia, pouco antes
    de Castroverde.
