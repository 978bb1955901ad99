pazo-do-cuadrante:
  gl: >-
    A casa familiar do escritor Ramón del Valle-Inclán, nado en Vilanova en 1866, é hoxe o seu
    museo.
  es: >-
    La casa familiar del escritor Ramón del Valle-Inclán, nacido en Vilanova en 1866, es hoy su
    museo.
  en: >-
    The family house of the writer Ramón del Valle-Inclán, born in Vilanova in 1866, is now a museum
    about him.
  de: >-
    Das Haus der Familie des Schriftstellers Ramón del Valle-Inclán, 1866 in Vilanova geboren, ist
    heute sein Museum.
  fr: >-
    La maison familiale de l’écrivain Ramón del Valle-Inclán, né à Vilanova en 1866, est devenue son
    musée.
  it: >-
    La casa di famiglia dello scrittore Ramón del Valle-Inclán, nato a Vilanova nel 1866, è oggi il
    suo museo.
  pt: >-
    A casa de família do escritor Ramón del Valle-Inclán, nascido em Vilanova em 1866, é hoje o seu
    museu.

torres-do-oeste:
  gl: >-
    Quedan dúas torres e unha capela da fortaleza que lles pechaba o Ulla ás frotas viquingas e
    musulmás. Cada agosto recréase un desembarco.
  es: >-
    Quedan dos torres y una capilla de la fortaleza que cerraba el Ulla a las flotas vikingas y
    musulmanas. Cada agosto se recrea un desembarco.
  en: >-
    Two ruined towers and a chapel remain of the fortress that closed the Ulla to Viking and Muslim
    fleets. A landing is re-enacted each August.
  de: >-
    Zwei Turmruinen und eine Kapelle blieben von der Festung, die den Ulla gegen Wikinger und Mauren
    sperrte. Jeden August wird eine Landung nachgespielt.
  fr: >-
    Deux tours et une chapelle subsistent de la forteresse qui fermait l’Ulla aux flottes vikings et
    musulmanes. Un débarquement y est rejoué chaque année en août.
  it: >-
    Restano due torri e una cappella della fortezza che sbarrava l’Ulla alle flotte vichinghe e
    musulmane. Ogni agosto si rievoca uno sbarco.
  pt: >-
    Restam duas torres e uma capela da fortaleza que fechava o Ulla às frotas viquingues e
    muçulmanas. Todos os anos, em agosto, recria-se um desembarque.
