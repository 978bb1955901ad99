description:
  gl: >-
    Galicia comeza nun cordal espido entre aeroxeradores, e desde aquí a vieira dos marcos xa non se
    orienta coma en Asturias, así que fíate das frechas. As pistas baixan preto da estrada por
    Fonfría ata Paradanova, ao pé dunha dura subida á Fonsagrada. Merca alí provisións, pois é a
    única vila. Despois, os piñeirais levan ata as ruínas do hospital de peregrinos de Montouto e a
    súa anta, un lugar desprotexido con mal tempo. A baixada final a Paradavella é longa e de pedra
    solta.
  es: >-
    Galicia empieza en una cresta pelada entre aerogeneradores, y desde aquí la vieira de los
    mojones ya no se orienta como en Asturias, así que fíate de las flechas. Las pistas bajan cerca
    de la carretera por Fonfría hasta Paradanova, al pie de una dura subida a A Fonsagrada. Compra
    allí provisiones, pues es la única villa. Después, los pinares llevan hasta las ruinas del
    hospital de peregrinos de Montouto y su dolmen, un lugar expuesto con mal tiempo. La bajada
    final a Paradavella es larga y de piedra suelta.
  en: >-
    Galicia begins on a bare ridge among wind turbines, and from here the shell on the markers no
    longer faces as it did in Asturias, so trust the arrows. Tracks descend near the road through
    Fonfría to Paradanova, below a sharp climb into A Fonsagrada. Buy supplies there, as it is the
    only town. Pine woods then lead up to the ruined pilgrim hospital of Montouto and its dolmen, an
    exposed spot in bad weather. The final descent to Paradavella is long and loose underfoot.
  de: >-
    Galicien beginnt auf einem kahlen Kamm zwischen Windrädern. Ab hier ist die Muschel auf den
    Wegsteinen anders ausgerichtet als in Asturien, verlass dich also auf die Pfeile. Nahe der
    Straße geht es über Fonfría hinab nach Paradanova und dann steil hinauf nach A Fonsagrada. Kauf
    dort ein, es ist der einzige größere Ort. Durch Kiefernwald steigst du zur Ruine des
    Pilgerhospitals von Montouto mit ihrem Dolmen, bei schlechtem Wetter ein ungeschützter Platz.
    Der letzte Abstieg nach Paradavella ist lang und voller Geröll.
  fr: >-
    La Galice commence sur une crête nue parmi les éoliennes ; la coquille des bornes n’y est plus
    orientée comme dans les Asturies, fiez-vous donc aux flèches. Des pistes descendent près de la
    route, par Fonfría, jusqu’à Paradanova, au pied d’une rude montée vers A Fonsagrada.
    Ravitaillez-vous dans ce bourg, le seul du jour. Des pinèdes mènent ensuite aux ruines de
    l’hôpital de Montouto et à son dolmen, un site exposé par mauvais temps. La dernière descente
    vers Paradavella est longue et pierreuse.
  it: >-
    La Galizia comincia su un crinale spoglio tra le pale eoliche, e da qui la conchiglia dei cippi
    non è più orientata come nelle Asturie, quindi fidati delle frecce. Le piste scendono vicino
    alla strada per Fonfría fino a Paradanova, ai piedi della dura salita ad A Fonsagrada. Fai
    provviste lì, perché è l’unico centro. Le pinete portano poi ai ruderi dell’ospizio di Montouto
    e al suo dolmen, un luogo esposto con il maltempo. La discesa finale a Paradavella è lunga e su
    pietre smosse.
  pt: >-
    A Galiza começa numa cumeada despida entre aerogeradores, e a partir daqui a vieira dos marcos
    já não se orienta como nas Astúrias, por isso confie nas setas. Os caminhos descem perto da
    estrada, por Fonfría, até Paradanova, no sopé de uma dura subida para A Fonsagrada. Abasteça-se
    ali, pois é a única vila. Depois, os pinhais levam às ruínas do hospital de peregrinos de
    Montouto e à sua anta, um lugar exposto com mau tempo. A descida final para Paradavella é longa
    e de pedra solta.
