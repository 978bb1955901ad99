description:
  gl: >-
    Atravesa a zona vella de Pontevedra, desde a igrexa da Peregrina, con planta de vieira, ata a
    ponte do Burgo sobre o Lérez. Pouco despois de Pontecabras, non collas o desvío á esquerda da
    Variante Espiritual, agás que queiras facela. Unha subida suave polo bosque, a carón do tren,
    chega a San Amaro, a única costa do día. Logo veñen parras sobre esteos de granito e varios
    encontros coa N-550. As fervenzas e os muíños do Barosa quedan a un curto desvío, alén desa
    estrada. Caldas de Reis ten unha fonte termal pública preto da ponte do Umia.
  es: >-
    Atraviesa el casco viejo de Pontevedra, desde la iglesia de la Peregrina, con planta de vieira,
    hasta el puente de O Burgo sobre el Lérez. Poco después de Pontecabras, ignora el desvío a la
    izquierda de la Variante Espiritual, salvo que quieras hacerla. Una subida suave por el bosque,
    junto al tren, llega a San Amaro, la única cuesta del día. Luego vienen parras sobre postes de
    granito y varios encuentros con la N-550. Las cascadas y los molinos del Barosa quedan a un
    corto desvío, cruzando esa carretera. Caldas de Reis tiene una fuente termal pública cerca del
    puente del Umia.
  en: >-
    Cross Pontevedra’s old town, from the scallop-shaped Peregrina church to the Burgo bridge over
    the Lérez. Soon after Pontecabras, ignore the left turn for the Spiritual Variant unless you
    mean to take it. A gradual wooded climb beside the railway reaches San Amaro, the only real rise
    of the day. Then come vineyards trained on granite posts, and several meetings with the N-550.
    The falls and mills of the Barosa are a short detour across that road. Caldas de Reis has a
    public hot spring close to the bridge over the Umia.
  de: >-
    Durchquere Pontevedras Altstadt von der muschelförmigen Peregrina-Kirche bis zur Burgo-Brücke
    über den Lérez. Kurz hinter Pontecabras zweigt links die Spirituelle Variante ab; geh geradeaus,
    wenn du sie nicht nehmen willst. Ein sanfter Waldanstieg neben der Bahn führt nach San Amaro,
    die einzige echte Steigung des Tages. Dann folgen Reben auf Granitpfosten und mehrere
    Begegnungen mit der N-550. Jenseits dieser Straße liegen, einen kurzen Abstecher entfernt, die
    Wasserfälle und Mühlen des Barosa. In Caldas de Reis sprudelt nahe der Umia-Brücke eine
    öffentliche heiße Quelle.
  fr: >-
    Traversez le vieux Pontevedra, de l’église de la Peregrina, en forme de coquille, au pont du
    Burgo sur le Lérez. Peu après Pontecabras, laissez à gauche la Variante spirituelle, sauf si
    vous l’avez choisie. Une montée douce et boisée, le long de la voie ferrée, atteint San Amaro,
    seule vraie côte du jour. Viennent ensuite des treilles sur piliers de granit et plusieurs
    rencontres avec la N-550. Les cascades et moulins du Barosa demandent un court détour de l’autre
    côté. Caldas de Reis possède une source chaude publique près du pont sur l’Umia.
  it: >-
    Attraversa il centro storico di Pontevedra, dalla chiesa della Peregrina, a pianta di
    conchiglia, al ponte del Burgo sul Lérez. Poco dopo Pontecabras ignora a sinistra la Variante
    Spirituale, a meno che tu non voglia farla. Una dolce salita nel bosco, accanto alla ferrovia,
    arriva a San Amaro, unico vero dislivello del giorno. Seguono pergole su pali di granito e vari
    incontri con la N-550. Le cascate e i mulini del Barosa richiedono una breve deviazione oltre
    quella strada. Caldas de Reis ha una fonte termale pubblica vicino al ponte sull’Umia.
  pt: >-
    Atravesse o centro histórico de Pontevedra, da igreja da Peregrina, com planta de vieira, à
    ponte do Burgo sobre o Lérez. Pouco depois de Pontecabras, ignore à esquerda a Variante
    Espiritual, a não ser que a queira fazer. Uma subida suave pelo bosque, junto à linha férrea,
    chega a San Amaro, a única ladeira do dia. Vêm depois ramadas sobre esteios de granito e vários
    encontros com a N-550. As cascatas e os moinhos do Barosa ficam a um curto desvio, do outro lado
    dessa estrada. Caldas de Reis tem uma fonte termal pública perto da ponte do Umia.
