description:
  gl: >-
    Desde o mosteiro, corredoiras e pistas soben un pouco ata O Peroxil e logo tenden a baixar case
    todo o día. No cruzamento das Corredoiras están os primeiros bares, e en Boimorto hai tendas. Le
    os marcos á saída: un ramal evita Arzúa e enlaza co camiño principal moito máis preto de
    Santiago, con poucos servizos. Para ir a Arzúa, segue a estrada tranquila de Sendelle, que ten
    unha igrexa románica con murais. A segunda metade é case toda asfalto, duro para os pés, e
    remata cunha curta subida á vila.
  es: >-
    Desde el monasterio, sendas de bosque y pistas suben un poco hasta O Peroxil y luego tienden a
    bajar casi todo el día. En el cruce de As Corredoiras están los primeros bares, y en Boimorto
    hay tiendas. Lee los mojones a la salida: un ramal evita Arzúa y enlaza con el camino principal
    mucho más cerca de Santiago, con pocos servicios. Para ir a Arzúa, sigue la carretera tranquila
    de Sendelle, cuya iglesia románica tiene murales. La segunda mitad es casi toda asfalto, duro
    para los pies, y acaba con una corta subida a la villa.
  en: >-
    From the abbey, woodland paths and farm lanes rise a little to O Peroxil and then trend downhill
    for most of the day. The crossroads of As Corredoiras has the first cafés, and Boimorto has
    shops. Read the markers as you leave it: one branch bypasses Arzúa and meets the main path much
    nearer Santiago, with few services. For Arzúa, keep to the quiet road by Sendelle, whose
    Romanesque church has wall paintings. The second half is nearly all asphalt, hard on the feet,
    and ends with a short climb into town.
  de: >-
    Von der Abtei steigen Wald- und Feldwege etwas bis O Peroxil, danach geht es fast den ganzen Tag
    leicht bergab. An der Kreuzung As Corredoiras liegen die ersten Bars, in Boimorto gibt es Läden.
    Lies am Ortsausgang die Wegsteine: Ein Zweig mit wenig Versorgung umgeht Arzúa und trifft viel
    näher an Santiago auf den Hauptweg. Nach Arzúa bleibst du auf der ruhigen Straße über Sendelle,
    dessen romanische Kirche Wandbilder hat. Die zweite Hälfte ist fast nur Asphalt, hart für die
    Füße, und endet mit einem kurzen Anstieg.
  fr: >-
    Depuis l’abbaye, sentiers et chemins de ferme montent un peu jusqu’à O Peroxil, puis descendent
    presque toute la journée. Les premiers cafés sont au carrefour d’As Corredoiras, et Boimorto a
    des commerces. Lisez les bornes à la sortie : une branche pauvre en services évite Arzúa et
    rejoint le chemin principal bien plus près de Santiago. Pour Arzúa, gardez la route tranquille
    de Sendelle, dont l’église romane abrite des peintures. La seconde moitié, presque toute
    goudronnée, fatigue les pieds et finit par une courte montée en ville.
  it: >-
    Dall’abbazia, sentieri nel bosco e strade di campagna salgono un poco fino a O Peroxil, poi
    tendono a scendere per quasi tutto il giorno. All’incrocio di As Corredoiras ci sono i primi
    bar, a Boimorto i negozi. Leggi i cippi all’uscita: un ramo con pochi servizi evita Arzúa e
    raggiunge il cammino principale molto più vicino a Santiago. Per Arzúa resta sulla strada
    tranquilla di Sendelle, la cui chiesa romanica conserva affreschi. La seconda metà è quasi tutta
    asfalto, duro per i piedi, e termina con una breve salita in paese.
  pt: >-
    Do mosteiro, veredas e caminhos rurais sobem um pouco até O Peroxil e depois tendem a descer
    quase todo o dia. No cruzamento de As Corredoiras ficam os primeiros cafés, e em Boimorto há
    lojas. Leia os marcos à saída: um ramal com poucos serviços evita Arzúa e liga ao caminho
    principal muito mais perto de Santiago. Para Arzúa, mantenha-se na estrada calma de Sendelle,
    cuja igreja românica tem murais. A segunda metade é quase toda em asfalto, duro para os pés, e
    acaba com uma curta subida para a vila.
