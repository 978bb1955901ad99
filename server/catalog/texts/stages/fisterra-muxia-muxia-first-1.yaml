description:
  gl: >-
    Sobe desde Olveiroa polo Logoso ata o cruzamento que hai pasado Hospital e colle o ramal da
    dereita, que perde altura axiña camiño de Dumbría. Pistas forestais e agrícolas seguen por
    Trasufre e Quintáns, cun bar só cada hora, máis ou menos. En Ozón, percorre o enorme hórreo que
    hai onda o antigo mosteiro. O mar aparece preto dos Muíños, pero garda forzas: aínda queda un
    outeiro por cruzar, pola igrexa románica de Moraime. Unha baixada de area chega a Muxía, que ten
    o santuario no extremo da península.
  es: >-
    Sube desde Olveiroa por O Logoso hasta el cruce que hay pasado Hospital y toma el ramal de la
    derecha, que pierde altura deprisa camino de Dumbría. Pistas forestales y agrícolas siguen por
    Trasufre y Quintáns, con un bar solo cada hora, más o menos. En Ozón, recorre el enorme hórreo
    que hay junto al antiguo monasterio. El mar aparece cerca de Os Muíños, pero guarda fuerzas: aún
    queda un monte por cruzar, por la iglesia románica de Moraime. Una bajada arenosa llega a Muxía,
    cuyo santuario está en el extremo de la península.
  en: >-
    Climb from Olveiroa past O Logoso to the junction beyond Hospital, and take the right branch,
    which loses height quickly on its way to Dumbría. Forest tracks and farm lanes continue by
    Trasufre and Quintáns, with a café only every hour or so. At Ozón, walk along the enormous
    granary beside the old monastery. The sea appears near Os Muíños, but save some strength: there
    is still a hill to cross, past the Romanesque church of Moraime. A sandy descent reaches Muxía,
    whose sanctuary stands at the far end of the headland.
  de: >-
    Steig von Olveiroa über O Logoso zur Kreuzung hinter Hospital und nimm den rechten Zweig, der
    nach Dumbría rasch an Höhe verliert. Forst- und Feldwege führen weiter über Trasufre und
    Quintáns; eine Bar gibt es nur etwa jede Stunde. Schreite in Ozón den riesigen Speicher neben
    dem alten Kloster ab. Bei Os Muíños zeigt sich das Meer, doch spar dir Kraft: Noch ist ein Hügel
    zu überqueren, vorbei an der romanischen Kirche von Moraime. Ein sandiger Abstieg bringt dich
    nach Muxía, dessen Wallfahrtskirche an der Spitze der Halbinsel steht.
  fr: >-
    Montez d’Olveiroa, par O Logoso, jusqu’au carrefour situé après Hospital et prenez la branche de
    droite, qui perd vite de l’altitude vers Dumbría. Pistes forestières et chemins agricoles
    continuent par Trasufre et Quintáns, avec un café toutes les heures environ. À Ozón, longez
    l’immense grenier voisin de l’ancien monastère. La mer apparaît près d’Os Muíños, mais gardez
    des forces : il reste une colline à franchir, par l’église romane de Moraime. Une descente
    sablonneuse atteint Muxía, dont le sanctuaire occupe le bout de la presqu’île.
  it: >-
    Sali da Olveiroa per O Logoso fino all’incrocio dopo Hospital e prendi il ramo di destra, che
    perde quota in fretta verso Dumbría. Piste forestali e strade di campagna proseguono per
    Trasufre e Quintáns, con un bar solo ogni ora circa. A Ozón costeggia l’enorme granaio accanto
    all’antico monastero. Il mare compare vicino a Os Muíños, ma conserva le forze: resta un colle
    da superare, passando per la chiesa romanica di Moraime. Una discesa sabbiosa arriva a Muxía, il
    cui santuario sorge in fondo alla penisola.
  pt: >-
    Suba de Olveiroa, por O Logoso, até ao cruzamento depois de Hospital e tome o ramal da direita,
    que perde altitude depressa a caminho de Dumbría. Caminhos florestais e agrícolas seguem por
    Trasufre e Quintáns, com um café apenas de hora a hora, mais ou menos. Em Ozón, percorra o
    enorme espigueiro junto ao antigo mosteiro. O mar aparece perto de Os Muíños, mas guarde forças:
    falta ainda transpor um monte, pela igreja românica de Moraime. Uma descida arenosa chega a
    Muxía, cujo santuário fica na ponta da península.
