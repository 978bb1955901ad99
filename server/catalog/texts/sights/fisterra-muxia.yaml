ponte-maceira:
  gl: >-
    Ponte medieval sobre o Tambre, reconstruída no século XVIII, entre unha presa, vellos muíños e
    casas de pedra.
  es: >-
    Puente medieval sobre el Tambre, reconstruido en el siglo XVIII, entre una presa, viejos molinos
    y casas de piedra.
  en: >-
    A medieval bridge over the Tambre, rebuilt in the 18th century, between a weir, old mills and
    stone houses.
  de: >-
    Mittelalterliche, im 18. Jahrhundert erneuerte Brücke über den Tambre, zwischen Wehr, alten
    Mühlen und Steinhäusern.
  fr: >-
    Pont médiéval sur le Tambre, reconstruit au XVIIIe siècle, entre un déversoir, de vieux moulins
    et des maisons de pierre.
  it: >-
    Ponte medievale sul Tambre, ricostruito nel Settecento, tra una chiusa, vecchi mulini e case di
    pietra.
  pt: >-
    Ponte medieval sobre o Tambre, reconstruída no século XVIII, entre um açude, velhos moinhos e
    casas de pedra.

pazo-do-coton:
  gl: >-
    Pazo fortificado unido á súa capela por unha galería de pedra. O camiño sae de Negreira por
    baixo dos seus arcos.
  es: >-
    Pazo fortificado unido a su capilla por una galería de piedra. El camino sale de Negreira bajo
    sus arcos.
  en: >-
    A fortified manor joined to its chapel by a stone gallery. The path leaves Negreira under the
    gallery’s arches.
  de: >-
    Befestigtes Herrenhaus, das eine Steingalerie mit seiner Kapelle verbindet. Unter ihren Bögen
    verlässt der Weg Negreira.
  fr: >-
    Manoir fortifié relié à sa chapelle par une galerie de pierre. Le chemin quitte Negreira sous
    ses arches.
  it: >-
    Dimora fortificata unita alla cappella da una galleria di pietra. Il cammino esce da Negreira
    sotto i suoi archi.
  pt: >-
    Solar fortificado ligado à capela por uma galeria de pedra. O caminho sai de Negreira por baixo
    dos seus arcos.

anta-da-mina-de-parxubeira:
  gl: >-
    Anta neolítica de corredor que perdeu a tampa. Nas escavacións apareceron pequenos ídolos de
    pedra aínda de pé diante da entrada.
  es: >-
    Dolmen neolítico de corredor que ha perdido la cubierta. Al excavarlo aparecieron pequeños
    ídolos de piedra aún en pie ante la entrada.
  en: >-
    A Neolithic passage tomb that has lost its capstone. Excavators found small stone idols still
    standing before its entrance.
  de: >-
    Jungsteinzeitliches Ganggrab ohne Deckstein. Bei Grabungen standen vor dem Eingang noch kleine
    Steinidole.
  fr: >-
    Dolmen à couloir néolithique privé de sa table. Les fouilles ont révélé de petites idoles de
    pierre encore dressées devant l’entrée.
  it: >-
    Dolmen neolitico a corridoio, privo della copertura. Gli scavi hanno trovato piccoli idoli di
    pietra ancora in piedi davanti all’ingresso.
  pt: >-
    Anta neolítica de corredor que perdeu a tampa. As escavações revelaram pequenos ídolos de pedra
    ainda de pé diante da entrada.

horreos-de-olveiroa:
  gl: >-
    Hai hórreos de pedra por toda a aldea, erguidos sobre pés e tornarratos que protexen o millo da
    humidade e dos roedores.
  es: >-
    Hay hórreos de piedra por toda la aldea, alzados sobre pies y losas que protegen el maíz de la
    humedad y los ratones.
  en: >-
    Stone granaries stand all through the village, raised on pillars and flat discs that keep damp
    and mice from the maize.
  de: >-
    Überall im Dorf stehen Steinspeicher auf Pfeilern und flachen Scheiben, die Feuchtigkeit und
    Mäuse vom Mais fernhalten.
  fr: >-
    Des greniers de pierre parsèment le village, posés sur des piliers et des disques qui protègent
    le maïs de l’humidité et des souris.
  it: >-
    Granai di pietra punteggiano il villaggio, alzati su pilastri e dischi che tengono umidità e
    topi lontani dal mais.
  pt: >-
    Há espigueiros de pedra por toda a aldeia, erguidos sobre pés e mós que protegem o milho da
    humidade e dos ratos.

igrexa-de-santa-maria-da-xunqueira:
  gl: >-
    A igrexa parroquial de Cee reconstruíuse tras o saqueo francés de 1809 e conserva a capela maior
    gótica.
  es: >-
    La parroquial de Cee se reconstruyó tras el saqueo francés de 1809 y conserva la capilla mayor
    gótica.
  en: >-
    Cee’s parish church was rebuilt after French troops sacked the town in 1809, and keeps its
    Gothic chancel.
  de: >-
    Die Pfarrkirche von Cee wurde nach der französischen Plünderung von 1809 erneuert und bewahrt
    ihren gotischen Chor.
  fr: >-
    L’église de Cee, rebâtie après le sac de la ville par les Français en 1809, garde son chœur
    gothique.
  it: >-
    La parrocchiale di Cee, ricostruita dopo il saccheggio francese del 1809, conserva il
    presbiterio gotico.
  pt: >-
    A igreja paroquial de Cee foi reconstruída após o saque francês de 1809 e conserva a capela-mor
    gótica.

conxunto-historico-de-corcubion:
  gl: >-
    Pequeno porto de galerías e casas brasonadas, arredor da igrexa gótica de San Marcos.
  es: >-
    Pequeño puerto de galerías y casas blasonadas, en torno a la iglesia gótica de San Marcos.
  en: >-
    A small port of glazed balconies and houses with coats of arms, gathered around the Gothic
    church of San Marcos.
  de: >-
    Kleiner Hafenort mit verglasten Balkonen und wappengeschmückten Häusern rund um die gotische
    Kirche San Marcos.
  fr: >-
    Petit port aux galeries vitrées et aux maisons blasonnées, groupé autour de l’église gothique
    San Marcos.
  it: >-
    Piccolo porto di verande vetrate e case stemmate, raccolto intorno alla chiesa gotica di San
    Marcos.
  pt: >-
    Pequeno porto de varandas envidraçadas e casas brasonadas, em redor da igreja gótica de San
    Marcos.

santa-maria-das-areas-e-ermida-de-san-guillerme:
  gl: >-
    A igrexa medieval da estrada do cabo garda o Cristo da Barba Dourada. No monte están as ruínas
    da ermida de San Guillerme.
  es: >-
    La iglesia medieval de la carretera del cabo guarda el Cristo de la Barba Dorada. En el monte
    están las ruinas de la ermita de San Guillerme.
  en: >-
    The medieval church on the cape road holds the Christ of the Golden Beard. The ruins of San
    Guillerme’s hermitage lie on the hill above.
  de: >-
    Die mittelalterliche Kirche an der Straße zum Kap birgt den Christus mit dem goldenen Bart.
    Oberhalb liegt die Ruine der Einsiedelei San Guillerme.
  fr: >-
    L’église médiévale de la route du cap abrite le Christ à la barbe dorée. Les ruines de
    l’ermitage San Guillerme sont sur la colline.
  it: >-
    La chiesa medievale sulla strada del capo custodisce il Cristo dalla barba dorata. Sul colle si
    trovano i ruderi dell’eremo di San Guillerme.
  pt: >-
    A igreja medieval da estrada do cabo guarda o Cristo da Barba Dourada. No monte ficam as ruínas
    da ermida de San Guillerme.

cabo-fisterra:
  gl: >-
    O cabo que se tiña pola fin da terra, cun faro de 1853 e o marco do quilómetro cero. Os cantís
    non teñen protección.
  es: >-
    El cabo que se tuvo por el fin de la tierra, con un faro de 1853 y el mojón del kilómetro cero.
    Los acantilados no tienen protección.
  en: >-
    The headland once taken for the end of the earth, with a lighthouse of 1853 and the zero marker.
    The cliffs are unfenced.
  de: >-
    Das Kap, das einst als Ende der Welt galt, mit Leuchtturm von 1853 und Nullstein. Die Klippen
    sind ungesichert.
  fr: >-
    Le cap jadis tenu pour le bout du monde, avec son phare de 1853 et la borne zéro. Les falaises
    ne sont pas protégées.
  it: >-
    Il capo un tempo creduto la fine della terra, con il faro del 1853 e il cippo del chilometro
    zero. Le scogliere non sono protette.
  pt: >-
    O cabo outrora tido como o fim da terra, com um farol de 1853 e o marco zero. As falésias não
    têm proteção.

santuario-da-virxe-da-barca:
  gl: >-
    Di a lenda que a Virxe chegou aquí nunha barca de pedra, cuxos restos son as rochas ao pé da
    igrexa. Non as pises con mar de fondo.
  es: >-
    Dice la leyenda que la Virgen llegó aquí en una barca de piedra, cuyos restos son las rocas al
    pie de la iglesia. No las pises con mar de fondo.
  en: >-
    Legend says that the Virgin landed here in a stone boat, whose pieces are the rocks below the
    church. Stay off them in a heavy swell.
  de: >-
    Der Legende nach landete Maria hier in einem Steinboot, dessen Teile die Felsen vor der Kirche
    sind. Betritt sie nicht bei starker Dünung.
  fr: >-
    La Vierge aurait abordé ici dans une barque de pierre, dont les rochers sous l’église seraient
    les débris. Évitez-les par forte houle.
  it: >-
    Secondo la leggenda la Vergine approdò qui su una barca di pietra, i cui resti sono gli scogli
    sotto la chiesa. Non salirci con il mare grosso.
  pt: >-
    Diz a lenda que a Virgem chegou aqui numa barca de pedra, cujos restos são os rochedos junto à
    igreja. Evite-os com mar agitado.

horreo-de-san-martino-de-ozon:
  gl: >-
    Un dos hórreos máis longos de Galicia, sobre 22 pares de pés, onda un antigo mosteiro de ábsida
    románica.
  es: >-
    Uno de los hórreos más largos de Galicia, sobre 22 pares de pies, junto a un antiguo monasterio
    de ábside románico.
  en: >-
    One of Galicia’s longest granaries, on 22 pairs of feet, beside a former monastery and its
    Romanesque apse.
  de: >-
    Einer der längsten Speicher Galiciens, auf 22 Pfeilerpaaren, neben einem früheren Kloster mit
    romanischer Apsis.
  fr: >-
    L’un des plus longs greniers de Galice, sur 22 paires de piliers, près d’un ancien monastère à
    abside romane.
  it: >-
    Uno dei granai più lunghi della Galizia, su 22 coppie di pilastri, accanto a un ex monastero
    dall’abside romanica.
  pt: >-
    Um dos espigueiros mais compridos da Galiza, sobre 22 pares de pés, junto a um antigo mosteiro
    de abside românica.

mosteiro-de-san-xulian-de-moraime:
  gl: >-
    Igrexa do século XII dun mosteiro beneditino, con dúas portadas esculpidas e murais dos sete
    pecados capitais.
  es: >-
    Iglesia del siglo XII de un monasterio benedictino, con dos portadas esculpidas y murales de los
    siete pecados capitales.
  en: >-
    The 12th-century church of a Benedictine monastery, with two carved doorways and wall paintings
    of the seven deadly sins.
  de: >-
    Benediktinische Klosterkirche des 12. Jahrhunderts, mit zwei Figurenportalen und Wandbildern der
    sieben Todsünden.
  fr: >-
    Église bénédictine du XIIe siècle, avec deux portails sculptés et des peintures des sept péchés
    capitaux.
  it: >-
    Chiesa benedettina del XII secolo, con due portali scolpiti e affreschi dei sette peccati
    capitali.
  pt: >-
    Igreja beneditina do século XII, com dois portais esculpidos e murais dos sete pecados capitais.
