description:
  gl: >-
    O mellor vén pola mañá: unha subida desde o Arnoia por aldeas de granito, algunhas case
    abandonadas, ata o santuario de Santa Mariña de Augas Santas. Pouco máis alá están o castro de
    Armea e unha basílica inacabada sobre unha cripta escura, para a que cómpre lanterna. A vella
    calzada de baixada é empinada e irregular. En Pereiras atópase o camiño de Xunqueira e todo
    muda: estradas, fábricas e moito tráfico. Desde alí abondan os bares, por Reboredo e Seixalbo,
    ata as fontes fumegantes das Burgas, en Ourense.
  es: >-
    Lo mejor llega por la mañana: una subida desde el Arnoia por aldeas de granito, algunas casi
    abandonadas, hasta el santuario de Santa Mariña de Augas Santas. Poco más allá están el castro
    de Armea y una basílica inacabada sobre una cripta oscura, para la que hace falta linterna. La
    vieja calzada de bajada es empinada e irregular. En Pereiras se encuentra el camino de Xunqueira
    y todo cambia: carreteras, fábricas y mucho tráfico. Desde allí abundan los bares, por Reboredo
    y Seixalbo, hasta las fuentes humeantes de As Burgas, en Ourense.
  en: >-
    The morning is the reward: a climb from the Arnoia through granite hamlets, some almost
    abandoned, to the sanctuary of Santa Mariña de Augas Santas. Just beyond are the hillfort of
    Armea and an unfinished basilica over a dark crypt, for which you need a torch. The old paved
    way down is steep and uneven. At Pereiras you meet the path from Xunqueira and the character
    changes to roads, factories and heavy traffic. Cafés are plentiful from there on, through
    Reboredo and Seixalbo, down to the steaming fountains of As Burgas in Ourense.
  de: >-
    Das Beste kommt am Morgen: der Aufstieg vom Arnoia durch teils fast verlassene Granitweiler zur
    Wallfahrtskirche Santa Mariña de Augas Santas. Gleich dahinter liegen die Wallburg Armea und
    eine unvollendete Basilika über einer dunklen Krypta, für die du eine Lampe brauchst. Der alte
    Pflasterweg hinab ist steil und uneben. In Pereiras triffst du auf den Weg aus Xunqueira, und
    nun bestimmen Straßen, Fabriken und dichter Verkehr das Bild. Bars gibt es ab hier reichlich,
    über Reboredo und Seixalbo bis zu den dampfenden Brunnen As Burgas in Ourense.
  fr: >-
    Le meilleur est pour le matin : une montée depuis l’Arnoia, par des hameaux de granit parfois
    presque abandonnés, jusqu’au sanctuaire de Santa Mariña de Augas Santas. Juste après viennent le
    site fortifié d’Armea et une basilique inachevée sur une crypte obscure, où il faut une lampe.
    La vieille chaussée qui descend est raide et inégale. À Pereiras, on retrouve le chemin de
    Xunqueira et le décor change : routes, usines et circulation dense. Les cafés abondent ensuite,
    par Reboredo et Seixalbo, jusqu’aux fontaines fumantes d’As Burgas, à Ourense.
  it: >-
    Il meglio arriva al mattino: una salita dall’Arnoia per borghi di granito, alcuni quasi
    abbandonati, fino al santuario di Santa Mariña de Augas Santas. Poco oltre ci sono il castro di
    Armea e una basilica incompiuta sopra una cripta buia, per cui serve una torcia. Il vecchio
    selciato in discesa è ripido e sconnesso. A Pereiras si incontra il cammino da Xunqueira e tutto
    cambia: strade, fabbriche e molto traffico. Da lì i bar abbondano, per Reboredo e Seixalbo, fino
    alle fontane fumanti di As Burgas, a Ourense.
  pt: >-
    O melhor vem de manhã: uma subida desde o Arnoia por aldeias de granito, algumas quase
    abandonadas, até ao santuário de Santa Mariña de Augas Santas. Pouco adiante ficam o castro de
    Armea e uma basílica inacabada sobre uma cripta escura, para a qual é precisa lanterna. A velha
    calçada de descida é íngreme e irregular. Em Pereiras encontra-se o caminho de Xunqueira e tudo
    muda: estradas, fábricas e muito trânsito. Daí em diante não faltam cafés, por Reboredo e
    Seixalbo, até às fontes fumegantes de As Burgas, em Ourense.
