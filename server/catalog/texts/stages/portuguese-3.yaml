description:
  gl: >-
    Dous montes danlle forma ao día. O primeiro, sobre Cesantes, mira á ría de Vigo e á illa de San
    Simón; ten coidado coa estrada xeral ao baixares a Arcade, vila de ostras. Cruza o Verdugo pola
    longa ponte de Ponte Sampaio, onde as tropas de Napoleón foron derrotadas en 1809. A segunda
    subida vai por unha vella calzada, con rodeiras de carro e esvaradía coa humidade. Pasada a
    capela de Santa Marta, a senda do río Tomeza é unha entrada en Pontevedra máis tranquila ca a
    estrada.
  es: >-
    Dos montes dan forma al día. El primero, sobre Cesantes, mira a la ría de Vigo y la isla de San
    Simón; ten cuidado con la nacional al bajar a Arcade, villa de ostras. Cruza el Verdugo por el
    largo puente de Ponte Sampaio, donde las tropas de Napoleón fueron derrotadas en 1809. La
    segunda subida va por una vieja calzada, con rodadas de carro y resbaladiza con humedad. Pasada
    la capilla de Santa Marta, la senda del río Tomeza es una entrada a Pontevedra más tranquila que
    la carretera.
  en: >-
    Two hills give the day its shape. The first, above Cesantes, looks over the Ría de Vigo and the
    island of San Simón; take care on the main road as you come down to Arcade, a town of oyster
    growers. Cross the Verdugo on the long bridge of Ponte Sampaio, where Napoleon’s troops were
    beaten in 1809. The second climb follows old paving, rutted by carts and slippery when damp.
    After the Santa Marta chapel, the path along the Tomeza stream is a quieter approach to
    Pontevedra than the road.
  de: >-
    Zwei Hügel prägen den Tag. Der erste, oberhalb von Cesantes, blickt auf die Ría de Vigo und die
    Insel San Simón; pass beim Abstieg in den Austernort Arcade an der Hauptstraße auf. Den Verdugo
    querst du auf der langen Brücke von Ponte Sampaio, wo Napoleons Truppen 1809 geschlagen wurden.
    Der zweite Anstieg folgt altem Pflaster mit Karrenspuren, das bei Nässe rutschig ist. Hinter der
    Kapelle Santa Marta führt der Pfad am Bach Tomeza ruhiger nach Pontevedra als die Straße.
  fr: >-
    Deux collines rythment la journée. La première, au-dessus de Cesantes, domine la ria de Vigo et
    l’île de San Simón ; attention à la nationale en descendant sur Arcade, bourg ostréicole.
    Franchissez le Verdugo par le long pont de Ponte Sampaio, où les troupes de Napoléon furent
    battues en 1809. La seconde montée suit une vieille chaussée creusée par les chars, glissante
    par temps humide. Après la chapelle Santa Marta, le sentier du ruisseau Tomeza gagne Pontevedra
    plus tranquillement que la route.
  it: >-
    Due colline danno forma alla giornata. La prima, sopra Cesantes, guarda la ría di Vigo e l’isola
    di San Simón; attenzione alla statale scendendo ad Arcade, paese di ostriche. Attraversa il
    Verdugo sul lungo ponte di Ponte Sampaio, dove le truppe di Napoleone furono sconfitte nel 1809.
    La seconda salita segue un antico selciato, solcato dai carri e scivoloso con l’umidità. Dopo la
    cappella di Santa Marta, il sentiero lungo il torrente Tomeza entra a Pontevedra in modo più
    tranquillo della strada.
  pt: >-
    Dois montes dão forma ao dia. O primeiro, acima de Cesantes, dá para a ria de Vigo e para a ilha
    de San Simón; tenha cuidado com a estrada nacional ao descer para Arcade, terra de ostras.
    Atravesse o Verdugo pela longa ponte de Ponte Sampaio, onde as tropas de Napoleão foram
    derrotadas em 1809. A segunda subida segue uma velha calçada, sulcada pelos carros e
    escorregadia com humidade. Passada a capela de Santa Marta, o trilho do rio Tomeza é uma entrada
    em Pontevedra mais tranquila do que a estrada.
