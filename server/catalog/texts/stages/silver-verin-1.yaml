description:
  gl: >-
    O ramal esquerdo da Gudiña abre unha xornada moi longa, que convén partir preto das Vendas da
    Barreira, onde están os únicos servizos intermedios. O camiño non se afasta moito da N-525 nin
    da autovía, pero afúndese no val do río Mente e ten que volver saír del. Seguen soutos e aldeas
    miúdas: Sarreaus, Mirós, Fumaces. Desde esta última báixase durante horas por ladeiras secas e
    abertas, co castelo de Monterrei diante. Garda auga de reserva, porque no val de Verín vai moita
    máis calor ca no monte.
  es: >-
    El ramal izquierdo de A Gudiña abre una jornada muy larga, que conviene partir cerca de As
    Vendas da Barreira, donde están los únicos servicios intermedios. El camino no se aleja mucho de
    la N-525 ni de la autovía, pero se hunde en el valle del río Mente y tiene que volver a salir.
    Siguen castañares y aldeas diminutas: Sarreaus, Mirós, Fumaces. Desde esta última se baja
    durante horas por laderas secas y abiertas, con el castillo de Monterrei delante. Guarda agua de
    reserva, porque en el valle de Verín hace mucho más calor que en el monte.
  en: >-
    The left fork at A Gudiña begins a very long day, best split near As Vendas da Barreira, where
    the only midway services are. The path keeps within reach of the N-525 and the motorway, but
    drops into the deep valley of the river Mente and has to climb out again. Chestnut groves and
    tiny villages follow: Sarreaus, Mirós, Fumaces. From the last of these you lose height for hours
    on dry, open slopes, with the castle of Monterrei ahead. Keep water in reserve, because the
    Verín valley is much hotter than the hills.
  de: >-
    Mit dem linken Abzweig in A Gudiña beginnt ein sehr langer Tag, den du am besten bei As Vendas
    da Barreira teilst, der einzigen Versorgung auf halber Strecke. Der Weg bleibt nahe an N-525 und
    Autobahn, taucht aber ins tiefe Tal des Mente und muss wieder hinaus. Es folgen Kastanienhaine
    und winzige Dörfer: Sarreaus, Mirós, Fumaces. Vom letzten steigst du stundenlang über trockene,
    offene Hänge ab, die Burg Monterrei vor Augen. Behalte eine Wasserreserve, denn im Tal von Verín
    ist es viel heißer als oben.
  fr: >-
    La branche gauche d’A Gudiña ouvre une très longue journée, à couper de préférence vers As
    Vendas da Barreira, seuls services à mi-parcours. Le chemin reste proche de la N-525 et de
    l’autoroute, mais s’enfonce dans la vallée du Mente et doit en ressortir. Suivent des
    châtaigneraies et de tout petits villages : Sarreaus, Mirós, Fumaces. De ce dernier, on descend
    des heures sur des pentes sèches et nues, face au château de Monterrei. Gardez de l’eau en
    réserve, car la vallée de Verín est bien plus chaude que les hauteurs.
  it: >-
    Il ramo sinistro di A Gudiña apre una giornata lunghissima, da spezzare verso As Vendas da
    Barreira, dove sono gli unici servizi a metà strada. Il cammino resta vicino alla N-525 e
    all’autostrada, ma sprofonda nella valle del fiume Mente e deve risalirne. Seguono castagneti e
    villaggi minuscoli: Sarreaus, Mirós, Fumaces. Da quest’ultimo si scende per ore su pendii secchi
    e aperti, con il castello di Monterrei davanti. Tieni una riserva d’acqua, perché nella valle di
    Verín fa molto più caldo che in quota.
  pt: >-
    O ramal esquerdo de A Gudiña abre uma jornada muito longa, que convém dividir perto de As Vendas
    da Barreira, onde ficam os únicos serviços a meio. O caminho não se afasta muito da N-525 nem da
    autoestrada, mas afunda-se no vale do rio Mente e tem de voltar a sair. Seguem-se soutos e
    aldeias minúsculas: Sarreaus, Mirós, Fumaces. Desta última desce-se durante horas por encostas
    secas e abertas, com o castelo de Monterrei em frente. Guarde água de reserva, porque no vale de
    Verín faz muito mais calor do que na serra.
