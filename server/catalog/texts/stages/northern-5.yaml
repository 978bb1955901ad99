description:
  gl: >-
    Pouca xente goza desta distancia dunha soa vez; o habitual é partila en Miraz. Sae de Baamonde
    pola N-VI e cruza logo, con coidado, a vía do tren e o río Parga ata a capela gótica de San
    Alberte, no bosque. Pouco despois arrinca un ramal sinalizado máis curto, así que comproba por
    cal vas. Pasado Miraz veñen granito espido, uces e un longo treito case sen servizos, que sobe
    ata O Marco das Pías. Pola beira da estrada chégase ao Mesón, e a lagoa dos monxes aparece xusto
    antes das torres de Sobrado.
  es: >-
    Poca gente disfruta esta distancia de una sola vez; lo habitual es partirla en Miraz. Sal de
    Baamonde por la N-VI y cruza luego, con cuidado, la vía del tren y el río Parga hasta la capilla
    gótica de San Alberte, en el bosque. Poco después arranca un ramal señalizado más corto, así que
    comprueba por cuál vas. Pasado Miraz vienen granito desnudo, brezo y un largo tramo casi sin
    servicios, que sube hasta O Marco das Pías. Por el borde de la carretera se llega a O Mesón, y
    la laguna de los monjes aparece justo antes de las torres de Sobrado.
  en: >-
    Few people enjoy this distance in one go; Miraz is the usual place to break it. Follow the N-VI
    out of Baamonde, then cross the railway, with care, and the river Parga to the Gothic chapel of
    San Alberte in the woods. A shorter marked branch leaves soon after, so check which you are on.
    Beyond Miraz come bare granite, heather and a long stretch with hardly any services, rising to O
    Marco das Pías. Roadside walking leads to O Mesón, and you pass the monks’ lagoon just before
    the towers of Sobrado.
  de: >-
    Diese Strecke macht am Stück nur wenigen Freude; meist wird sie in Miraz geteilt. Folge der N-VI
    aus Baamonde und quere dann vorsichtig die Gleise und den Parga zur gotischen Waldkapelle San
    Alberte. Bald danach zweigt ein kürzerer markierter Weg ab, prüf also, auf welchem du bist.
    Hinter Miraz folgen nackter Granit, Heidekraut und ein langer Abschnitt fast ohne Versorgung,
    der bis O Marco das Pías ansteigt. Am Straßenrand geht es nach O Mesón, und kurz vor den Türmen
    von Sobrado passierst du den See der Mönche.
  fr: >-
    Peu de marcheurs apprécient cette distance d’une traite ; on la coupe d’ordinaire à Miraz.
    Quittez Baamonde par la N-VI, puis franchissez prudemment la voie ferrée et le Parga jusqu’à la
    chapelle gothique de San Alberte, en forêt. Une branche balisée plus courte se détache peu
    après : vérifiez laquelle vous suivez. Après Miraz viennent le granit nu, la bruyère et un long
    tronçon presque sans services, qui monte à O Marco das Pías. Le bord de route mène à O Mesón, et
    l’étang des moines précède de peu les tours de Sobrado.
  it: >-
    Pochi si godono questa distanza in una volta sola; di solito la si spezza a Miraz. Esci da
    Baamonde lungo la N-VI, poi supera con prudenza i binari e il fiume Parga fino alla cappella
    gotica di San Alberte, nel bosco. Poco dopo si stacca un ramo segnalato più breve, quindi
    controlla su quale sei. Oltre Miraz arrivano granito nudo, erica e un lungo tratto quasi senza
    servizi, che sale a O Marco das Pías. A bordo strada si raggiunge O Mesón, e il laghetto dei
    monaci precede di poco le torri di Sobrado.
  pt: >-
    Pouca gente aprecia esta distância de uma só vez; o habitual é dividi-la em Miraz. Saia de
    Baamonde pela N-VI e atravesse depois, com cuidado, a linha férrea e o rio Parga até à capela
    gótica de San Alberte, no bosque. Pouco depois parte um ramal sinalizado mais curto, por isso
    confirme em qual segue. Passado Miraz vêm granito nu, urze e um longo troço quase sem serviços,
    que sobe até O Marco das Pías. Pela berma chega-se a O Mesón, e a lagoa dos monges surge mesmo
    antes das torres de Sobrado.
