description:
  gl: >-
    A primeira metade é unha longa subida desde o encoro, primeiro polo bosque e logo a carón da
    estrada, que se cruza varias veces. Almorza en Portomarín: os seguintes bares están en Gonzar.
    Por riba de Castromaior, a uns pasos do camiño, podes andar entre as murallas e as casas dun
    castro da Idade do Ferro. O punto máis alto está na serra de Ligonde, pasadas as Vendas de
    Narón, e báixase por pistas tranquilas onda o cruceiro de Lameiros. Desde Portos, un desvío leva
    ás pinturas de Vilar de Donas antes de Palas de Rei.
  es: >-
    La primera mitad es una larga subida desde el embalse, por bosque y luego junto a la carretera,
    que se cruza varias veces. Desayuna en Portomarín: los siguientes bares están en Gonzar. Sobre
    Castromaior, a unos pasos del camino, puedes andar entre las murallas y las casas de un castro
    de la Edad del Hierro. El punto más alto está en la sierra de Ligonde, pasado Vendas de Narón, y
    se baja por pistas tranquilas junto al crucero de Lameiros. Desde Portos, un desvío lleva a las
    pinturas de Vilar de Donas antes de Palas de Rei.
  en: >-
    The first half is one long climb from the reservoir, through woods and then beside the road,
    which you cross several times. Have breakfast in Portomarín: the next cafés are at Gonzar. Above
    Castromaior, a few steps off the path, you can walk among the ramparts and house walls of an
    Iron Age hillfort. The ground tops out on the Serra de Ligonde, just past Vendas de Narón, and
    quiet lanes descend by the stone cross of Lameiros. From Portos, a detour reaches the painted
    church of Vilar de Donas before Palas de Rei.
  de: >-
    Die erste Hälfte ist ein einziger langer Anstieg vom Stausee, erst durch Wald, dann neben der
    Straße, die du mehrmals querst. Frühstücke in Portomarín: Die nächsten Bars liegen in Gonzar.
    Oberhalb von Castromaior kannst du wenige Schritte vom Weg zwischen Wällen und Hausmauern einer
    eisenzeitlichen Siedlung umhergehen. Kurz hinter Vendas de Narón ist auf der Serra de Ligonde
    die Höhe erreicht, und ruhige Sträßchen führen am Steinkreuz von Lameiros vorbei hinab. Vor
    Palas de Rei lohnt ab Portos der Abstecher zur ausgemalten Kirche von Vilar de Donas.
  fr: >-
    La première moitié n’est qu’une longue montée depuis le lac de barrage, en forêt puis le long de
    la route, traversée plusieurs fois. Prenez le petit-déjeuner à Portomarín : les cafés suivants
    sont à Gonzar. Au-dessus de Castromaior, à quelques pas du chemin, on circule entre les remparts
    et les maisons d’un village de l’âge du fer. Le sommet se trouve sur la Serra de Ligonde, après
    Vendas de Narón, puis on descend par le calvaire de Lameiros. Depuis Portos, un détour rejoint
    l’église peinte de Vilar de Donas avant Palas de Rei.
  it: >-
    La prima metà è un’unica lunga salita dal lago artificiale, nel bosco e poi accanto alla strada,
    che si attraversa più volte. Fai colazione a Portomarín: i bar successivi sono a Gonzar. Sopra
    Castromaior, a pochi passi dal sentiero, puoi camminare tra le mura e le case di un villaggio
    dell’età del ferro. Il punto più alto è sulla Serra de Ligonde, appena dopo Vendas de Narón, poi
    stradine tranquille scendono accanto alla croce di Lameiros. Da Portos una deviazione raggiunge
    la chiesa affrescata di Vilar de Donas, prima di Palas de Rei.
  pt: >-
    A primeira metade é uma longa subida desde a albufeira, pelo bosque e depois junto à estrada,
    que se atravessa várias vezes. Tome o pequeno-almoço em Portomarín: os cafés seguintes ficam em
    Gonzar. Acima de Castromaior, a poucos passos do caminho, pode andar entre as muralhas e as
    casas de um castro da Idade do Ferro. O ponto mais alto fica na serra de Ligonde, passada Vendas
    de Narón, e desce-se por estradas calmas junto ao cruzeiro de Lameiros. De Portos, um desvio
    leva às pinturas de Vilar de Donas antes de Palas de Rei.
