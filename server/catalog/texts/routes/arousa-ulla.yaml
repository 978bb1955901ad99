description:
  gl: >-
    Esta ruta lembra a Traslatio, a lendaria viaxe que trouxo a Galicia o corpo de Santiago. Vaise
    en barco pola ría de Arousa e Ulla arriba, e despois a pé desde Pontecesures, por Padrón, ata
    Compostela.
  es: >-
    Esta ruta recuerda la Traslatio, el legendario viaje que trajo a Galicia el cuerpo de Santiago.
    Se va en barco por la ría de Arousa y Ulla arriba, y después a pie desde Pontecesures, por
    Padrón, hasta Compostela.
  en: >-
    This route recalls the Traslatio, the legendary voyage that brought the body of St James to
    Galicia. You travel by boat across the Ría de Arousa and up the Ulla, then walk from
    Pontecesures through Padrón to Santiago.
  de: >-
    Diese Route erinnert an die Traslatio, die legendäre Fahrt, die den Leichnam des Jakobus nach
    Galicien brachte. Du fährst mit dem Boot über die Ría de Arousa und den Ulla hinauf und gehst
    dann von Pontecesures über Padrón nach Santiago.
  fr: >-
    Cette route rappelle la Traslatio, le voyage légendaire qui amena en Galice le corps de saint
    Jacques. On traverse la ria d’Arousa et l’on remonte l’Ulla en bateau, avant de marcher de
    Pontecesures à Santiago par Padrón.
  it: >-
    Questa rotta ricorda la Traslatio, il leggendario viaggio che portò in Galizia il corpo di san
    Giacomo. Si attraversa in barca la ría di Arousa e si risale l’Ulla, poi si cammina da
    Pontecesures a Santiago passando per Padrón.
  pt: >-
    Esta rota evoca a Traslatio, a lendária viagem que trouxe o corpo de Santiago para a Galiza.
    Vai-se de barco pela ria de Arousa e Ulla acima, e depois a pé desde Pontecesures, por Padrón,
    até Compostela.

notes:
  gl: >-
    Os barcos, privados, saen segundo a marea, o tempo e a demanda, e menos no inverno. Reserva e
    confirma o día anterior.


    A ruta non ten etapas oficiais: a división en tres é de Vieiro. A ruta marítima oficial parte
    tamén doutros portos.


    O treito a pé queda moi lonxe dos 100 km e, polo que se sabe, o barco non conta. Antes de
    saíres, pregunta na Oficina do Peregrino, que é quen decide sobre a Compostela.
  es: >-
    Los barcos, privados, salen según la marea, el tiempo y la demanda, y menos en invierno. Reserva
    y confirma el día anterior.


    La ruta no tiene etapas oficiales: la división en tres es de Vieiro. La ruta marítima oficial
    parte también de otros puertos.


    El tramo a pie queda muy lejos de los 100 km y, por lo que se sabe, el barco no cuenta. Antes de
    salir, pregunta en la Oficina del Peregrino, que es quien decide sobre la Compostela.
  en: >-
    Private boats sail according to tide, weather and demand, less often in winter. Book ahead and
    confirm the day before.


    The route has no official stages: the division into three is Vieiro’s own. The official sea
    route also starts from other ports.


    The walk alone is far short of 100 km, and the boat leg is reported not to count. Ask the
    Pilgrim Office, which decides on the Compostela, before you set out.
  de: >-
    Private Boote fahren je nach Gezeiten, Wetter und Nachfrage, im Winter seltener. Buche vorab und
    lass dir die Fahrt am Vortag bestätigen.


    Die Route hat keine offiziellen Etappen: Die Dreiteilung stammt von Vieiro. Die offizielle
    Seeroute beginnt auch in anderen Häfen.


    Der Fußweg allein bleibt weit unter 100 km, und die Bootsfahrt zählt Berichten zufolge nicht.
    Frag vor dem Start im Pilgerbüro, das über die Compostela entscheidet.
  fr: >-
    Des bateaux privés partent selon la marée, la météo et la demande, moins souvent en hiver.
    Réservez et confirmez la veille.


    Cette route n’a pas d’étapes officielles : le découpage en trois est celui de Vieiro. La route
    maritime officielle part aussi d’autres ports.


    La marche seule reste loin des 100 km, et le bateau ne compterait pas. Avant de partir,
    consultez le Bureau des pèlerins, seul à décider de la Compostela.
  it: >-
    Le barche, private, partono secondo marea, meteo e richiesta, più di rado in inverno. Prenota e
    conferma il giorno prima.


    La rotta non ha tappe ufficiali: la divisione in tre è di Vieiro. La rotta marittima ufficiale
    parte anche da altri porti.


    Il tratto a piedi è ben lontano dai 100 km e, a quanto risulta, la barca non conta. Prima di
    partire chiedi all’Ufficio del Pellegrino, che decide sulla Compostela.
  pt: >-
    Os barcos, privados, partem consoante a maré, o tempo e a procura, e menos no inverno. Reserve e
    confirme na véspera.


    A rota não tem etapas oficiais: a divisão em três é do Vieiro. A rota marítima oficial parte
    também de outros portos.


    O troço a pé fica muito aquém dos 100 km e, ao que consta, o barco não conta. Antes de partir,
    consulte a Oficina do Peregrino, que decide sobre a Compostela.
