description:
  gl: >-
    Xornada curta de corredoiras e pequenos vales, que deixa tempo para o desvío ao castelo de
    Pambre. Ten coidado ao cruzares a N-547 á saída de Palas de Rei e conta con lama por San Xiao e
    Casanova se choveu. Pásase da provincia de Lugo á da Coruña pouco antes do Leboreiro, onde hai
    un cabazo de varas diante da igrexa. Tras un treito a carón dun polígono industrial, a ponte
    medieval de Furelos dá paso á última subida a Melide, coñecida polo seu polbo.
  es: >-
    Jornada corta de caminos hondos y pequeños valles, que deja tiempo para el desvío al castillo de
    Pambre. Ten cuidado al cruzar la N-547 a la salida de Palas de Rei y cuenta con barro por San
    Xiao y Casanova si ha llovido. Se pasa de la provincia de Lugo a la de A Coruña poco antes de O
    Leboreiro, donde hay un granero redondo de varas frente a la iglesia. Tras bordear un polígono
    industrial, el puente medieval de Furelos da paso a la última subida a Melide, conocida por sus
    pulperías.
  en: >-
    A short day of sunken lanes and small valleys, which leaves time for the detour to Pambre
    castle. Take care crossing the N-547 on the way out of Palas de Rei, and expect mud around San
    Xiao and Casanova after rain. You pass from the province of Lugo into A Coruña just before O
    Leboreiro, where a round wicker granary stands in front of the church. After a stretch beside an
    industrial estate, the medieval bridge at Furelos starts the last rise to Melide, known for its
    octopus houses.
  de: >-
    Ein kurzer Tag mit Hohlwegen und kleinen Tälern, der Zeit für den Abstecher zur Burg Pambre
    lässt. Pass auf, wenn du hinter Palas de Rei die N-547 querst, und rechne nach Regen bei San
    Xiao und Casanova mit Schlamm. Kurz vor O Leboreiro, wo ein runder geflochtener Speicher vor der
    Kirche steht, wechselst du von der Provinz Lugo nach A Coruña. Nach einem Stück am Gewerbegebiet
    beginnt an der mittelalterlichen Brücke von Furelos der letzte Anstieg nach Melide, das für
    seine Oktopuslokale bekannt ist.
  fr: >-
    Cette courte journée de chemins creux et de vallons laisse le temps d’un détour au château de
    Pambre. Soyez prudent en traversant la N-547 à la sortie de Palas de Rei, et attendez-vous à de
    la boue vers San Xiao et Casanova après la pluie. On passe de la province de Lugo à celle d’A
    Coruña juste avant O Leboreiro, où un grenier rond en osier fait face à l’église. Après une zone
    industrielle, le pont médiéval de Furelos annonce la dernière côte vers Melide, connue pour son
    poulpe.
  it: >-
    Una giornata breve di sentieri incassati e piccole valli, che lascia tempo per la deviazione al
    castello di Pambre. Fai attenzione attraversando la N-547 all’uscita di Palas de Rei e, se ha
    piovuto, aspettati fango tra San Xiao e Casanova. Si passa dalla provincia di Lugo a quella di A
    Coruña poco prima di O Leboreiro, dove un granaio rotondo di vimini sta davanti alla chiesa.
    Costeggiata una zona industriale, dal ponte medievale di Furelos parte l’ultima salita verso
    Melide, nota per il polpo.
  pt: >-
    Jornada curta de caminhos fundos e pequenos vales, que deixa tempo para o desvio ao castelo de
    Pambre. Tenha cuidado ao atravessar a N-547 à saída de Palas de Rei e conte com lama em San Xiao
    e Casanova se tiver chovido. Passa-se da província de Lugo para a da Corunha pouco antes de O
    Leboreiro, onde há um canastro de vime diante da igreja. Depois de ladear uma zona industrial, a
    ponte medieval de Furelos dá início à última subida para Melide, conhecida pelo polvo.
