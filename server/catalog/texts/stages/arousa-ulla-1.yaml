description:
  gl: >-
    Esta etapa faise en barco e a saída depende da marea, así que confirma a hora coa empresa. Desde
    o porto de Vilanova de Arousa pásase entre bateas de mexillón e a carón da illa arborada de
    Cortegada. Os cruceiros dos illotes e das ribeiras forman un viacrucis sobre a auga. Onde a ría
    se estreita e se fai Ulla érguense as Torres de Oeste, en Catoira, construídas contra os ataques
    por mar. Os canavais acompañan o río ata o peirao de Pontecesures. Leva un cortaventos, mesmo no
    verán.
  es: >-
    Esta etapa se hace en barco y la salida depende de la marea, así que confirma la hora con la
    empresa. Desde el puerto de Vilanova de Arousa se pasa entre bateas de mejillón y junto a la
    isla arbolada de Cortegada. Los cruceros de islotes y orillas forman un viacrucis sobre el agua.
    Donde la ría se estrecha y se hace Ulla se alzan las Torres de Oeste, en Catoira, construidas
    contra los ataques por mar. Los cañaverales acompañan al río hasta el muelle de Pontecesures.
    Lleva un cortavientos, incluso en verano.
  en: >-
    This stage is travelled by boat, and the tide sets the departure, so confirm the time with your
    operator. From the harbour of Vilanova de Arousa you pass between mussel rafts and by the wooded
    island of Cortegada. Stone crosses on islets and banks mark out a Way of the Cross on the water.
    Where the ría narrows into the Ulla stand the Torres de Oeste at Catoira, built against raiders
    from the sea. Reed beds line the river up to the quay at Pontecesures. Wear a windproof layer,
    even in summer.
  de: >-
    Diese Etappe legst du im Boot zurück; die Abfahrt hängt von den Gezeiten ab, lass sie dir also
    vom Anbieter bestätigen. Vom Hafen in Vilanova de Arousa geht es zwischen Muschelflößen hindurch
    und an der bewaldeten Insel Cortegada vorbei. Steinkreuze auf Inselchen und Ufern bilden einen
    Kreuzweg auf dem Wasser. Wo sich die Ría zum Ulla verengt, stehen bei Catoira die Torres de
    Oeste, errichtet gegen Angreifer vom Meer. Schilf säumt den Fluss bis zum Kai von Pontecesures.
    Zieh auch im Sommer etwas Winddichtes an.
  fr: >-
    Cette étape se fait en bateau et la marée fixe le départ : confirmez l’heure auprès de la
    compagnie. Depuis le port de Vilanova de Arousa, on passe entre les radeaux à moules et devant
    l’île boisée de Cortegada. Des calvaires dressés sur les îlots et les rives forment un chemin de
    croix sur l’eau. Là où la ria devient l’Ulla s’élèvent les Torres de Oeste, à Catoira, bâties
    contre les pillards venus de la mer. Des roselières bordent le fleuve jusqu’au quai de
    Pontecesures. Prévoyez un coupe-vent, même en été.
  it: >-
    Questa tappa si fa in barca e la partenza dipende dalla marea, quindi conferma l’orario con la
    compagnia. Dal porto di Vilanova de Arousa si passa tra le zattere delle cozze e accanto
    all’isola boscosa di Cortegada. Croci di pietra su isolotti e rive formano una via crucis
    sull’acqua. Dove la ría si stringe e diventa Ulla sorgono le Torres de Oeste, a Catoira,
    costruite contro le incursioni dal mare. I canneti accompagnano il fiume fino al molo di
    Pontecesures. Porta una giacca a vento, anche d’estate.
  pt: >-
    Esta etapa faz-se de barco e a partida depende da maré, por isso confirme a hora com a empresa.
    Do porto de Vilanova de Arousa passa-se entre jangadas de mexilhão e junto à ilha arborizada de
    Cortegada. Os cruzeiros dos ilhéus e das margens formam uma via-sacra sobre a água. Onde a ria
    se estreita e passa a ser o Ulla erguem-se as Torres de Oeste, em Catoira, construídas contra os
    ataques por mar. Os caniçais acompanham o rio até ao cais de Pontecesures. Leve um corta-vento,
    mesmo no verão.
