description:
  gl: >-
    Pasa baixo o arco do pazo do Cotón e sobe polo bosque, por Zas, ata A Pena. Despois de Vilaserío
    as árbores deixan paso a unha chaira ventosa de millo e granxas leiteiras, con moito asfalto e
    case sen sombra nin abeiro. Os bares están lonxe uns dos outros, así que para cando vexas un. A
    aba do monte Aro, xa avanzado o día, mira ao encoro da Fervenza. Logo crúzase o Xallas na Ponte
    Olveira e chégase aos hórreos de Olveiroa. Santa Mariña é un bo lugar para partir a etapa.
  es: >-
    Pasa bajo el arco del Pazo do Cotón y sube por el bosque, por Zas, hasta A Pena. Tras Vilaserío
    los árboles dan paso a una meseta ventosa de maíz y granjas lecheras, con mucho asfalto y casi
    sin sombra ni refugio. Los bares están lejos unos de otros, así que para cuando veas uno. La
    ladera del monte Aro, ya avanzado el día, mira al embalse de A Fervenza. Luego se cruza el
    Xallas en A Ponte Olveira y se llega a los hórreos de Olveiroa. Santa Mariña es buen lugar para
    partir la etapa.
  en: >-
    Pass under the arch of the Pazo do Cotón and climb through woodland by Zas to A Pena. After
    Vilaserío the trees give way to a windy plateau of maize and dairy farms, with long stretches of
    asphalt and almost no shade or shelter. Cafés are well apart, so stop when you see one. The
    flank of Monte Aro, late in the day, looks over the Fervenza reservoir. You then cross the
    Xallas at A Ponte Olveira and reach the stone granaries of Olveiroa. Santa Mariña is a
    convenient place to split the distance.
  de: >-
    Durch den Bogen des Pazo do Cotón geht es im Wald über Zas hinauf nach A Pena. Hinter Vilaserío
    weichen die Bäume einer windigen Hochfläche mit Mais und Milchhöfen, viel Asphalt und kaum
    Schatten oder Schutz. Die Bars liegen weit auseinander, also kehr ein, wenn du eine siehst. Spät
    am Tag blickst du vom Hang des Monte Aro auf den Fervenza-Stausee. Dann querst du bei A Ponte
    Olveira den Xallas und erreichst die Steinspeicher von Olveiroa. In Santa Mariña lässt sich die
    Strecke gut teilen.
  fr: >-
    Passez sous l’arche du Pazo do Cotón et montez à travers bois, par Zas, jusqu’à A Pena. Après
    Vilaserío, les arbres cèdent la place à un plateau venté de maïs et de fermes laitières, très
    goudronné, presque sans ombre ni abri. Les cafés sont espacés : arrêtez-vous dès que vous en
    voyez un. En fin de journée, le flanc du mont Aro domine le lac de Fervenza. On franchit ensuite
    le Xallas à A Ponte Olveira avant les greniers de pierre d’Olveiroa. Santa Mariña permet de
    couper l’étape en deux.
  it: >-
    Passa sotto l’arco del Pazo do Cotón e sali nel bosco, per Zas, fino ad A Pena. Dopo Vilaserío
    gli alberi lasciano il posto a un altopiano ventoso di mais e stalle, con molto asfalto e quasi
    senza ombra né ripari. I bar sono distanti tra loro, quindi fermati quando ne vedi uno. A
    giornata inoltrata, il fianco del monte Aro si affaccia sul lago di Fervenza. Si attraversa poi
    lo Xallas ad A Ponte Olveira e si arriva ai granai di pietra di Olveiroa. Santa Mariña è comoda
    per spezzare la tappa.
  pt: >-
    Passe sob o arco do Pazo do Cotón e suba pelo bosque, por Zas, até A Pena. Depois de Vilaserío,
    as árvores dão lugar a um planalto ventoso de milho e vacarias, com muito asfalto e quase sem
    sombra nem abrigo. Os cafés ficam longe uns dos outros, por isso pare quando vir um. Já no fim
    do dia, a encosta do monte Aro dá para a albufeira de Fervenza. Atravessa-se então o Xallas em A
    Ponte Olveira e chega-se aos espigueiros de Olveiroa. Santa Mariña é um bom sítio para dividir a
    etapa.
