description:
  gl: >-
    Desde a beira do Miño, sobe polo vello Tui ata a catedral ameada e sae polo pasadizo que hai
    baixo o convento das clarisas. O resto do día é case chan, polo val do Louro. No bosque, unha
    cruz na Ponte das Febres sinala onde enfermou san Telmo no século XIII. En Orbenlle podes
    escoller: a longa recta do polígono industrial, cos seus camións, ou a alternativa sinalizada
    polo río, algo máis longa e con sombra. As dúas rematan entre os edificios de granito do
    Porriño.
  es: >-
    Desde la orilla del Miño, sube por el viejo Tui hasta su catedral almenada y sal por el pasadizo
    que hay bajo el convento de las clarisas. El resto del día es casi llano, por el valle del
    Louro. En el bosque, una cruz en el Ponte das Febres señala dónde enfermó san Telmo en el siglo
    XIII. En Orbenlle puedes elegir: la larga recta del polígono industrial, con sus camiones, o la
    alternativa señalizada por el río, algo más larga y con sombra. Ambas terminan entre los
    edificios de granito de O Porriño.
  en: >-
    From the bank of the Miño, climb through old Tui to its battlemented cathedral, then leave by
    the passage under the Poor Clares’ convent. The rest of the day is almost flat, up the valley of
    the Louro. In the woods, a cross at the Ponte das Febres marks where San Telmo fell ill in the
    13th century. At Orbenlle you have a choice: the long straight through the industrial estate,
    with its lorries, or the signed riverside alternative, slightly longer and shaded. Both end
    among the granite buildings of O Porriño.
  de: >-
    Vom Ufer des Miño steigst du durch das alte Tui zur zinnenbewehrten Kathedrale und verlässt die
    Stadt durch den Gang unter dem Klarissenkloster. Der Rest des Tages ist im Tal des Louro fast
    eben. Im Wald zeigt ein Kreuz an der Ponte das Febres, wo San Telmo im 13. Jahrhundert
    erkrankte. In Orbenlle hast du die Wahl: die lange Gerade durchs Industriegebiet mit ihren
    Lastwagen oder die markierte Alternative am Fluss, etwas länger und schattig. Beide enden
    zwischen den Granitbauten von O Porriño.
  fr: >-
    Depuis la rive du Miño, montez dans le vieux Tui jusqu’à la cathédrale crénelée, puis sortez par
    le passage sous le couvent des clarisses. Le reste de la journée est presque plat, dans la
    vallée du Louro. En forêt, une croix marque au Ponte das Febres l’endroit où saint Telme tomba
    malade au XIIIe siècle. À Orbenlle, deux options : la longue ligne droite de la zone
    industrielle et ses camions, ou la variante balisée de la rivière, un peu plus longue et
    ombragée. Toutes deux finissent parmi les façades de granit d’O Porriño.
  it: >-
    Dalla riva del Miño sali per la vecchia Tui fino alla cattedrale merlata, poi esci dal passaggio
    sotto il convento delle clarisse. Il resto della giornata è quasi in piano, nella valle del
    Louro. Nel bosco, una croce al Ponte das Febres ricorda dove san Telmo si ammalò nel Duecento. A
    Orbenlle puoi scegliere: il lungo rettilineo della zona industriale, con i suoi camion, o
    l’alternativa segnalata lungo il fiume, poco più lunga e ombreggiata. Entrambe finiscono tra gli
    edifici di granito di O Porriño.
  pt: >-
    Da margem do Minho, suba pela velha Tui até à catedral ameada e saia pela passagem sob o
    convento das clarissas. O resto do dia é quase plano, pelo vale do Louro. No bosque, uma cruz na
    Ponte das Febres assinala o lugar onde São Telmo adoeceu no século XIII. Em Orbenlle pode
    escolher: a longa reta da zona industrial, com os seus camiões, ou a alternativa sinalizada
    junto ao rio, um pouco mais longa e com sombra. Ambas terminam entre os edifícios de granito de
    O Porriño.
