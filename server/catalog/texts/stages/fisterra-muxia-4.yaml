description:
  gl: >-
    Unha corredoira empinada sobe de Corcubión a San Roque, e o camiño volve baixar ás praias de
    Estorde e Sardiñeiro, cruzando máis dunha vez a estrada da costa. Tras outra punta podes
    percorrer enteira a praia de Langosteira, pola area ou polo paseo lousado. Deixa a mochila en
    Fisterra se vas durmir alí. A última subida segue a estrada por Santa María das Areas ata o
    marco do quilómetro cero e o faro. Non te achegues aos cantís, non prendas lume e leva lanterna
    se quedas para o solpor.
  es: >-
    Una calleja empinada sube de Corcubión a San Roque, y el camino vuelve a bajar a las playas de
    Estorde y Sardiñeiro, cruzando más de una vez la carretera de la costa. Tras otra punta puedes
    recorrer entera la playa de Langosteira, por la arena o por el paseo enlosado. Deja la mochila
    en Fisterra si vas a dormir allí. La última subida sigue la carretera por Santa María das Areas
    hasta el mojón del kilómetro cero y el faro. No te acerques a los acantilados, no hagas fuego y
    lleva linterna si te quedas al atardecer.
  en: >-
    A steep walled lane climbs out of Corcubión to San Roque, and the path comes down again to the
    beaches of Estorde and Sardiñeiro, crossing the coast road more than once. After one more
    headland you can walk the length of Langosteira beach, on the sand or on the paved path behind
    it. Leave your pack in Fisterra if you are sleeping there. The last climb follows the road past
    Santa María das Areas to the zero marker and the lighthouse. Keep back from the cliffs, light no
    fires, and bring a torch if you stay for sunset.
  de: >-
    Eine steile Gasse führt zwischen Mauern von Corcubión nach San Roque, dann geht es hinab zu den
    Stränden von Estorde und Sardiñeiro, mehrmals über die Küstenstraße. Nach einer weiteren
    Landspitze kannst du den ganzen Langosteira-Strand entlanggehen, im Sand oder auf dem Plattenweg
    dahinter. Lass den Rucksack in Fisterra, wenn du dort schläfst. Der letzte Anstieg folgt der
    Straße an Santa María das Areas vorbei zum Nullstein und zum Leuchtturm. Halte Abstand zu den
    Klippen, mach kein Feuer und nimm eine Lampe mit, wenn du zum Sonnenuntergang bleibst.
  fr: >-
    Une ruelle raide monte de Corcubión à San Roque, puis le chemin redescend aux plages d’Estorde
    et de Sardiñeiro en croisant plusieurs fois la route côtière. Après une autre pointe, vous
    pouvez longer toute la plage de Langosteira, sur le sable ou par l’allée dallée. Laissez votre
    sac à Fisterra si vous y dormez. La dernière montée suit la route, par Santa María das Areas,
    jusqu’à la borne zéro et au phare. Restez loin des falaises, n’allumez aucun feu et emportez une
    lampe si vous attendez le coucher du soleil.
  it: >-
    Un vicolo ripido sale da Corcubión a San Roque, poi si ridiscende alle spiagge di Estorde e
    Sardiñeiro, attraversando più volte la litoranea. Superato un altro promontorio puoi percorrere
    tutta la spiaggia di Langosteira, sulla sabbia o sul vialetto lastricato. Lascia lo zaino a
    Fisterra se dormi lì. L’ultima salita segue la strada, oltre Santa María das Areas, fino al
    cippo del chilometro zero e al faro. Stai lontano dalle scogliere, non accendere fuochi e porta
    una torcia se resti per il tramonto.
  pt: >-
    Uma quelha íngreme sobe de Corcubión a San Roque, e o caminho volta a descer às praias de
    Estorde e Sardiñeiro, cruzando mais de uma vez a estrada da costa. Depois de outra ponta, pode
    percorrer toda a praia de Langosteira, pela areia ou pelo passeio lajeado. Deixe a mochila em
    Fisterra se lá for dormir. A última subida segue a estrada, por Santa María das Areas, até ao
    marco zero e ao farol. Afaste-se das falésias, não faça lume e leve lanterna se ficar para o pôr
    do sol.
