description:
  gl: >-
    Sae do Obradoiro pola rúa das Hortas e a carballeira de San Lourenzo, e a cidade remata case de
    contado. Vira a cabeza en Sarela de Abaixo para ver por última vez as torres da catedral. Seguen
    bosques e urbanizacións, en parte por estradas sen apenas beiravía, ata baixar a Augapesada.
    Bebe algo alí, porque a subida ao Alto do Mar de Ovellas é a máis dura do día. Pasado Trasmonte
    báixase á Ponte Maceira, coa súa ponte de pedra, a presa e os muíños, e séguese o val do Tambre
    cara a Negreira.
  es: >-
    Sal del Obradoiro por la Rúa das Hortas y el robledal de San Lourenzo, y la ciudad se acaba casi
    enseguida. Date la vuelta en Sarela de Abaixo para ver por última vez las torres de la catedral.
    Siguen bosques y urbanizaciones, en parte por carreteras sin apenas arcén, hasta bajar a
    Augapesada. Bebe algo allí, porque la subida al Alto do Mar de Ovellas es la más dura del día.
    Pasado Trasmonte se desciende a A Ponte Maceira, con su puente de piedra, su presa y sus
    molinos, y se sigue el valle del Tambre hacia Negreira.
  en: >-
    Leave the Obradoiro by Rúa das Hortas and the oak grove of San Lourenzo, and the city ends
    almost at once. Turn round at Sarela de Abaixo for a last look at the cathedral towers. Woods
    and commuter villages follow, partly on roads with little verge, down to Augapesada. Drink
    something there, because the climb to the Alto do Mar de Ovellas is the hardest of the day.
    Beyond Trasmonte you descend to A Ponte Maceira, with its stone bridge, weir and mills, and
    follow the Tambre valley towards Negreira.
  de: >-
    Du verlässt den Obradoiro durch die Rúa das Hortas und den Eichenhain von San Lourenzo, und
    schon endet die Stadt. Dreh dich in Sarela de Abaixo für einen letzten Blick auf die Türme der
    Kathedrale um. Durch Wald und Vororte geht es, teils auf Straßen ohne Randstreifen, hinab nach
    Augapesada. Trink dort etwas, denn der Anstieg zum Alto do Mar de Ovellas ist der härteste des
    Tages. Hinter Trasmonte steigst du nach A Ponte Maceira mit Steinbrücke, Wehr und Mühlen ab und
    folgst dem Tambre-Tal Richtung Negreira.
  fr: >-
    Quittez l’Obradoiro par la Rúa das Hortas et la chênaie de San Lourenzo : la ville s’arrête
    presque aussitôt. Retournez-vous à Sarela de Abaixo pour un dernier regard sur les tours de la
    cathédrale. Bois et lotissements se succèdent, parfois sur des routes sans accotement, jusqu’à
    Augapesada. Buvez avant de repartir, car la montée à l’Alto do Mar de Ovellas est la plus dure
    du jour. Après Trasmonte, on descend à A Ponte Maceira, avec son pont de pierre, son déversoir
    et ses moulins, puis on suit la vallée du Tambre vers Negreira.
  it: >-
    Lascia l’Obradoiro per la Rúa das Hortas e il querceto di San Lourenzo, e la città finisce quasi
    subito. A Sarela de Abaixo voltati per un ultimo sguardo alle torri della cattedrale. Seguono
    boschi e villette, in parte su strade quasi senza banchina, fino ad Augapesada. Bevi qualcosa
    lì, perché la salita all’Alto do Mar de Ovellas è la più dura della giornata. Oltre Trasmonte si
    scende ad A Ponte Maceira, con il ponte di pietra, la chiusa e i mulini, e si segue la valle del
    Tambre verso Negreira.
  pt: >-
    Saia do Obradoiro pela Rúa das Hortas e pelo carvalhal de San Lourenzo, e a cidade acaba quase
    de imediato. Volte-se em Sarela de Abaixo para ver uma última vez as torres da catedral.
    Seguem-se bosques e moradias, em parte por estradas quase sem berma, até Augapesada. Beba alguma
    coisa ali, porque a subida ao Alto do Mar de Ovellas é a mais dura do dia. Passado Trasmonte,
    desce-se a A Ponte Maceira, com a ponte de pedra, o açude e os moinhos, e segue-se o vale do
    Tambre para Negreira.
