description:
  gl: >-
    Se saes antes do amencer, leva lanterna para o bosque que hai detrás de Arca. A subida principal
    chega despois do Amenal e rodea a cabeceira da pista do aeroporto ata San Paio. Na Lavacolla, os
    peregrinos lavábanse no regato antes de entraren na cidade. O asfalto sobe logo por Vilamaior
    ata o Monte do Gozo, coa primeira vista das torres da catedral. O resto son beirarrúas e
    cruzamentos con tráfico, por San Lázaro e a rúa de San Pedro ata a praza do Obradoiro. Na
    catedral non se pode entrar con mochila.
  es: >-
    Si sales antes del amanecer, lleva linterna para el bosque que hay tras Arca. La subida
    principal llega después de O Amenal y rodea la cabecera de la pista del aeropuerto hasta San
    Paio. En A Lavacolla, los peregrinos se lavaban en el arroyo antes de entrar en la ciudad. El
    asfalto sube luego por Vilamaior hasta el Monte do Gozo, con la primera vista de las torres de
    la catedral. El resto son aceras y cruces con tráfico, por San Lázaro y la Rúa de San Pedro
    hasta la Praza do Obradoiro. En la catedral no se puede entrar con mochila.
  en: >-
    If you start before dawn, carry a torch for the woods behind Arca. The main climb comes after O
    Amenal and brings you round the end of the airport runway to San Paio. At A Lavacolla, pilgrims
    once washed in the stream before entering the city. Asphalt then rises through Vilamaior to
    Monte do Gozo, with the first view of the cathedral towers. The rest is pavement and busy
    junctions, through San Lázaro and down Rúa de San Pedro to the Praza do Obradoiro. Backpacks are
    not allowed inside the cathedral.
  de: >-
    Wenn du vor Tagesanbruch startest, brauchst du im Wald hinter Arca eine Lampe. Der Hauptanstieg
    folgt nach O Amenal und führt um das Ende der Startbahn herum nach San Paio. In A Lavacolla
    wuschen sich die Pilger einst im Bach, bevor sie die Stadt betraten. Auf Asphalt geht es über
    Vilamaior zum Monte do Gozo, wo du erstmals die Türme der Kathedrale siehst. Der Rest sind
    Gehwege und belebte Kreuzungen, durch San Lázaro und die Rúa de San Pedro zur Praza do
    Obradoiro. Rucksäcke dürfen nicht in die Kathedrale.
  fr: >-
    Si vous partez avant l’aube, prévoyez une lampe pour le bois derrière Arca. La principale montée
    vient après O Amenal et contourne la piste de l’aéroport jusqu’à San Paio. À A Lavacolla, les
    pèlerins se lavaient jadis dans le ruisseau avant d’entrer en ville. Le goudron monte ensuite
    par Vilamaior au Monte do Gozo, d’où l’on découvre les tours de la cathédrale. Restent des
    trottoirs et des carrefours animés, par San Lázaro et la Rúa de San Pedro, jusqu’à la Praza do
    Obradoiro. Les sacs à dos sont interdits dans la cathédrale.
  it: >-
    Se parti prima dell’alba, porta una torcia per il bosco dietro Arca. La salita principale arriva
    dopo O Amenal e aggira la pista dell’aeroporto fino a San Paio. Ad A Lavacolla i pellegrini si
    lavavano nel ruscello prima di entrare in città. L’asfalto sale poi per Vilamaior al Monte do
    Gozo, da cui si vedono per la prima volta le torri della cattedrale. Il resto sono marciapiedi e
    incroci trafficati, per San Lázaro e la Rúa de San Pedro fino a Praza do Obradoiro. In
    cattedrale non si entra con lo zaino.
  pt: >-
    Se partir antes do amanhecer, leve lanterna para o bosque atrás de Arca. A subida principal vem
    depois de O Amenal e contorna a pista do aeroporto até San Paio. Em A Lavacolla, os peregrinos
    lavavam-se no ribeiro antes de entrarem na cidade. O asfalto sobe depois por Vilamaior até ao
    Monte do Gozo, com a primeira vista das torres da catedral. O resto são passeios e cruzamentos
    movimentados, por San Lázaro e pela Rúa de San Pedro até à Praza do Obradoiro. Não é permitido
    entrar na catedral com mochila.
