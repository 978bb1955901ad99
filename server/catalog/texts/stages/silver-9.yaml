description:
  gl: >-
    Pistas forestais bordean o Pico Sacro, o monte afiado onde, segundo a lenda, os discípulos do
    Apóstolo amansaron os touros bravos da raíña Lupa. O almorzo terá que agardar ata preto da
    Susana. Os camiños soben e baixan máis do que parece, baixo parras e pola capela de Santa Lucía,
    ata a ponte do tren en Angrois, onde se lembra o accidente de 2013. A catedral aparece ao final
    dunha calzada. Visita a igrexa inclinada de Sar e sobe á cidade vella polo arco de Mazarelos.
  es: >-
    Pistas forestales bordean el Pico Sacro, el monte afilado donde, según la leyenda, los
    discípulos del Apóstol amansaron los toros bravos de la reina Lupa. El desayuno tendrá que
    esperar hasta cerca de A Susana. Los caminos suben y bajan más de lo que parece, bajo parras y
    por la capilla de Santa Lucía, hasta el puente del tren en Angrois, donde se recuerda el
    accidente de 2013. La catedral aparece al final de una calzada. Visita la iglesia inclinada de
    Sar y sube a la ciudad vieja por el arco de Mazarelos.
  en: >-
    Forest tracks skirt the foot of Pico Sacro, the pointed hill where legend has the Apostle’s
    disciples tame Queen Lupa’s wild bulls. Breakfast will have to wait until around A Susana. The
    lanes go up and down more than you expect, under vine trellises and past the chapel of Santa
    Lucía, to the railway bridge at Angrois, where tributes recall the crash of 2013. The cathedral
    appears at the end of a cobbled road. Visit the leaning church of Sar, then climb to the old
    town by the Mazarelos arch.
  de: >-
    Forstwege umrunden den Fuß des spitzen Pico Sacro, wo die Jünger des Apostels der Legende nach
    Königin Lupas wilde Stiere zähmten. Das Frühstück muss bis etwa A Susana warten. Die Sträßchen
    gehen mehr auf und ab als gedacht, unter Weinlauben und an der Kapelle Santa Lucía vorbei, bis
    zur Bahnbrücke von Angrois, wo an das Zugunglück von 2013 erinnert wird. Am Ende eines
    Pflasterwegs erscheint die Kathedrale. Besuch die schiefe Kirche von Sar und steig dann durch
    den Mazarelos-Bogen zur Altstadt hinauf.
  fr: >-
    Des pistes forestières contournent le Pico Sacro, sommet pointu où les disciples de l’apôtre
    auraient dompté les taureaux sauvages de la reine Lupa. Le petit-déjeuner attendra les abords
    d’A Susana. Les chemins montent et descendent plus qu’on ne le croit, sous les treilles et par
    la chapelle Santa Lucía, jusqu’au pont ferroviaire d’Angrois, où des hommages rappellent
    l’accident de 2013. La cathédrale apparaît au bout d’une chaussée pavée. Visitez l’église
    penchée de Sar, puis montez à la vieille ville par l’arc de Mazarelos.
  it: >-
    Piste forestali aggirano il Pico Sacro, il monte aguzzo dove, secondo la leggenda, i discepoli
    dell’Apostolo ammansirono i tori della regina Lupa. La colazione dovrà aspettare fin verso A
    Susana. Le stradine salgono e scendono più del previsto, sotto le pergole e accanto alla
    cappella di Santa Lucía, fino al ponte ferroviario di Angrois, dove si ricorda l’incidente del
    2013. La cattedrale appare in fondo a una via lastricata. Visita la chiesa inclinata di Sar, poi
    sali alla città vecchia dall’arco di Mazarelos.
  pt: >-
    Caminhos florestais contornam o Pico Sacro, o monte aguçado onde, segundo a lenda, os discípulos
    do Apóstolo amansaram os touros bravos da rainha Lupa. O pequeno-almoço terá de esperar até
    perto de A Susana. Sobe-se e desce-se mais do que parece, sob ramadas e pela capela de Santa
    Lucía, até à ponte ferroviária de Angrois, onde se recorda o acidente de 2013. A catedral surge
    ao fundo de uma calçada. Visite a igreja inclinada de Sar e suba à cidade velha pelo arco de
    Mazarelos.
