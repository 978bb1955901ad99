description:
  gl: >-
    Sae pola porta de Santiago, fronte á catedral, e baixa á ponte romana sobre o Miño. Abastécete
    antes, porque non podes contar con ningún bar entre os arredores e o final da etapa. Unha subida
    constante desde o río lévate a unha chaira agrícola, onde se segue unha estrada local case todo
    o día, moitas veces pola beiravía; camiña de fronte ao tráfico. O Burgo e Bacurín, coa igrexa
    románica algo apartada, rompen a monotonía. En San Romao da Retorta, a réplica dun miliario
    lembra a vía romana.
  es: >-
    Sal por la puerta de Santiago, frente a la catedral, y baja al puente romano sobre el Miño.
    Abastécete antes, porque no puedes contar con ningún bar entre las afueras y el final de la
    etapa. Una subida constante desde el río te lleva a una meseta agrícola, donde se sigue una
    carretera local casi todo el día, a menudo por el arcén; camina de cara al tráfico. O Burgo y
    Bacurín, con su iglesia románica algo apartada, rompen la monotonía. En San Romao da Retorta, la
    réplica de un miliario recuerda la vía romana.
  en: >-
    Go out through the Santiago gate, opposite the cathedral, and down to the Roman bridge over the
    Miño. Stock up first, because you cannot count on a café between the outskirts and the end of
    the stage. A steady climb from the river brings you to a farming plateau, where you follow a
    country road for most of the day, often on its shoulder; face the traffic. O Burgo and Bacurín,
    with its Romanesque church a little off the route, break the monotony. At San Romao da Retorta,
    a replica milestone recalls the Roman road.
  de: >-
    Geh durch das Santiago-Tor gegenüber der Kathedrale und hinab zur Römerbrücke über den Miño.
    Deck dich vorher ein, denn zwischen Stadtrand und Etappenziel ist auf keine Bar Verlass. Ein
    stetiger Anstieg vom Fluss bringt dich auf eine bäuerliche Hochfläche, wo du fast den ganzen Tag
    einer Landstraße folgst, oft am Rand; geh dem Verkehr entgegen. O Burgo und Bacurín, dessen
    romanische Kirche etwas abseits liegt, sorgen für Abwechslung. In San Romao da Retorta erinnert
    die Kopie eines Meilensteins an die Römerstraße.
  fr: >-
    Sortez par la porte de Santiago, face à la cathédrale, et descendez au pont romain sur le Miño.
    Ravitaillez-vous d’abord, car on ne peut compter sur aucun café entre les faubourgs et la fin de
    l’étape. Une montée régulière mène à un plateau agricole, où l’on suit presque toute la journée
    une route de campagne, souvent sur le bas-côté ; marchez face aux voitures. O Burgo et Bacurín,
    dont l’église romane est un peu à l’écart, rompent la monotonie. À San Romao da Retorta, la
    copie d’une borne milliaire rappelle la voie romaine.
  it: >-
    Esci dalla porta di Santiago, di fronte alla cattedrale, e scendi al ponte romano sul Miño. Fai
    prima rifornimento, perché tra la periferia e la fine della tappa non puoi contare su nessun
    bar. Una salita costante dal fiume porta a un altopiano agricolo, dove per quasi tutto il giorno
    si segue una strada di campagna, spesso sulla banchina; cammina rivolto verso le auto. O Burgo e
    Bacurín, con la chiesa romanica un po’ defilata, rompono la monotonia. A San Romao da Retorta la
    copia di un miliario ricorda la via romana.
  pt: >-
    Saia pela porta de Santiago, em frente à catedral, e desça à ponte romana sobre o Minho.
    Abasteça-se antes, porque não pode contar com nenhum café entre os arredores e o fim da etapa.
    Uma subida constante desde o rio leva a um planalto agrícola, onde se segue uma estrada local
    quase todo o dia, muitas vezes pela berma; caminhe de frente para o trânsito. O Burgo e Bacurín,
    com a igreja românica um pouco afastada, quebram a monotonia. Em San Romao da Retorta, a réplica
    de um marco miliário lembra a via romana.
