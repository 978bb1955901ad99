description:
  gl: >-
    Desde o Miño, en Tui, este camiño vai cara ao norte polo trazado dunha vía romana, polas rías de
    Vigo e Pontevedra, as augas termais de Caldas de Reis e Padrón, onde a tradición fai desembarcar
    o corpo do Apóstolo. É baixo, temperado e ben abastecido.
  es: >-
    Desde el Miño, en Tui, este camino va hacia el norte por el trazado de una vía romana, por las
    rías de Vigo y Pontevedra, las aguas termales de Caldas de Reis y Padrón, donde la tradición
    hace desembarcar el cuerpo del Apóstol. Es bajo, templado y bien abastecido.
  en: >-
    From the Miño at Tui, this way runs north along the line of a Roman road, by the rías of Vigo
    and Pontevedra, the hot springs of Caldas de Reis and Padrón, where tradition lands the
    Apostle’s body. It is low, mild and well supplied.
  de: >-
    Vom Miño bei Tui folgt dieser Weg einer Römerstraße nach Norden, vorbei an den Rías von Vigo und
    Pontevedra, den heißen Quellen von Caldas de Reis und Padrón, wo der Überlieferung nach der
    Leichnam des Apostels an Land kam. Er verläuft niedrig, das Klima ist mild, die Versorgung gut.
  fr: >-
    Depuis le Miño, à Tui, ce chemin suit vers le nord une voie romaine, par les rias de Vigo et de
    Pontevedra, les sources chaudes de Caldas de Reis et Padrón, où la tradition fait débarquer le
    corps de l’apôtre. Le relief est modeste, le climat doux et les services nombreux.
  it: >-
    Dal Miño, a Tui, questo cammino sale a nord lungo una via romana, toccando le rías di Vigo e
    Pontevedra, le sorgenti calde di Caldas de Reis e Padrón, dove la tradizione fa approdare il
    corpo dell’Apostolo. Ha quote basse, clima mite e molti servizi.
  pt: >-
    Desde o rio Minho, em Tui, este caminho segue para norte pelo traçado de uma via romana, pelas
    rias de Vigo e Pontevedra, pelas termas de Caldas de Reis e por Padrón, onde a tradição faz
    desembarcar o corpo do Apóstolo. Tem pouca altitude, clima ameno e muitos serviços.

notes:
  gl: >-
    Pódese facer todo o ano, aínda que o inverno é chuvioso. Hai moito firme duro e a N-550 crúzase
    a miúdo. Custa máis atopar cama desde Redondela, onde se une o camiño da costa.


    En España é unha hora máis ca en Portugal.


    Tui é o inicio habitual dos últimos 100 km; O Porriño queda xusto no límite. Sela dúas veces ao
    día; a Oficina do Peregrino decide quen recibe a Compostela.
  es: >-
    Se puede hacer todo el año, aunque el invierno es lluvioso. Hay mucho firme duro y la N-550 se
    cruza a menudo. Cuesta más encontrar cama desde Redondela, donde se une el camino de la costa.


    En España es una hora más que en Portugal.


    Tui es el inicio habitual de los últimos 100 km; O Porriño queda justo en el límite. Sella dos
    veces al día; la Oficina del Peregrino decide quién recibe la Compostela.
  en: >-
    You can walk all year, though winter is wet. Much of the surface is paved, and the N-550 is
    crossed often. Beds are harder to find from Redondela, where the coastal way joins.


    Spanish time is one hour ahead of Portugal’s.


    Tui is the usual start for the last 100 km; O Porriño is right at the limit. Collect two stamps
    a day; the Pilgrim Office decides who receives the Compostela.
  de: >-
    Der Weg ist ganzjährig begehbar, der Winter ist allerdings nass. Vieles ist asphaltiert, und du
    querst oft die N-550. Ab Redondela, wo der Küstenweg einmündet, werden die Betten knapper.


    In Spanien ist es eine Stunde später als in Portugal.


    Die letzten 100 km beginnen die meisten in Tui; O Porriño reicht nur ganz knapp. Sammle zwei
    Stempel pro Tag; über die Compostela entscheidet das Pilgerbüro.
  fr: >-
    On y marche toute l’année, même si l’hiver est pluvieux. Le sol est souvent revêtu et l’on
    croise fréquemment la N-550. Les lits se font plus rares dès Redondela, où arrive le chemin de
    la côte.


    L’Espagne a une heure d’avance sur le Portugal.


    Tui est le départ habituel des 100 derniers kilomètres ; O Porriño est juste à la limite.
    Recueillez deux tampons par jour ; seul le Bureau des pèlerins décide de délivrer la Compostela.
  it: >-
    Si percorre tutto l’anno, anche se l’inverno è piovoso. Il fondo è spesso asfaltato e si
    attraversa più volte la N-550. Trovare un letto è più difficile da Redondela, dove si innesta il
    cammino della costa.


    La Spagna è un’ora avanti rispetto al Portogallo.


    Tui è la partenza abituale per gli ultimi 100 km; O Porriño è proprio al limite. Raccogli due
    timbri al giorno; sul rilascio della Compostela decide l’Ufficio del Pellegrino.
  pt: >-
    Faz-se todo o ano, embora o inverno seja chuvoso. Há muito piso duro e a N-550 atravessa-se com
    frequência. É mais difícil arranjar cama a partir de Redondela, onde se junta o caminho da
    costa.


    Em Espanha é mais uma hora do que em Portugal.


    Tui é o início habitual dos últimos 100 km; O Porriño fica mesmo no limite. Junte dois carimbos
    por dia; é a Oficina do Peregrino que decide quem recebe a Compostela.
