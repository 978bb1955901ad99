description:
  gl: >-
    Aquí despídeste do Sil. Pasado Nocedo, as pistas forestais soben durante moito tempo entre
    piñeiros, pasan a capela dos Remedios e baixan polo Carballo de Lor ata unha vella ponte de
    pedra sobre o Lor. De seguido vén unha segunda subida, ata Castroncelos. Non hai bar nin tenda
    seguros antes da Pobra do Brollón, que é tamén o lugar axeitado para partir esta etapa tan
    longa. O resto é máis doado, por un pequeno alto e camiños que poden encharcarse, cara á torre
    que coroa Monforte de Lemos.
  es: >-
    Aquí te despides del Sil. Pasado Nocedo, las pistas forestales suben largo rato entre pinos,
    pasan la capilla de Os Remedios y bajan por O Carballo de Lor hasta un viejo puente de piedra
    sobre el Lor. Enseguida llega una segunda subida, hasta Castroncelos. No hay bar ni tienda
    seguros antes de A Pobra do Brollón, que es también el lugar sensato para partir esta etapa tan
    larga. El resto es más fácil, por un pequeño alto y caminos que pueden encharcarse, hacia la
    torre que corona Monforte de Lemos.
  en: >-
    Here you part from the Sil. After Nocedo, forest tracks climb for a long time through pines,
    pass the Remedios chapel and descend by O Carballo de Lor to an old stone bridge over the Lor. A
    second climb follows at once, to Castroncelos. There is no dependable café or shop before A
    Pobra do Brollón, which is also the sensible place to divide this very long stage. The rest is
    easier, over one low ridge and along lanes that can be waterlogged, towards the hilltop tower of
    Monforte de Lemos.
  de: >-
    Hier trennst du dich vom Sil. Hinter Nocedo steigen Forstwege lange durch Kiefern an, passieren
    die Remedios-Kapelle und führen über O Carballo de Lor hinab zu einer alten Steinbrücke über den
    Lor. Gleich folgt ein zweiter Anstieg nach Castroncelos. Vor A Pobra do Brollón ist auf keine
    Bar und keinen Laden Verlass; dort teilst du diese sehr lange Etappe auch am besten. Der Rest
    ist leichter: über einen niedrigen Rücken und auf manchmal überschwemmten Wegen auf den Burgturm
    von Monforte de Lemos zu.
  fr: >-
    C’est ici que l’on quitte le Sil. Après Nocedo, des pistes montent longuement dans les pins,
    passent la chapelle des Remedios et descendent par O Carballo de Lor jusqu’à un vieux pont de
    pierre sur le Lor. Une seconde montée suit aussitôt, vers Castroncelos. Aucun café ni commerce
    n’est assuré avant A Pobra do Brollón, où il est d’ailleurs sage de couper cette très longue
    étape. La suite est plus facile, par une crête basse et des chemins parfois inondés, vers la
    tour qui couronne Monforte de Lemos.
  it: >-
    Qui ti separi dal Sil. Dopo Nocedo le piste forestali salgono a lungo tra i pini, superano la
    cappella dei Remedios e scendono per O Carballo de Lor a un vecchio ponte di pietra sul Lor.
    Segue subito una seconda salita, fino a Castroncelos. Non ci sono bar né negozi sicuri prima di
    A Pobra do Brollón, che è anche il punto giusto per dividere questa tappa lunghissima. Il resto
    è più facile, per un basso crinale e sentieri a volte allagati, verso la torre che corona
    Monforte de Lemos.
  pt: >-
    É aqui que se deixa o Sil. Passado Nocedo, os estradões sobem longamente entre pinheiros, passam
    a capela dos Remedios e descem por O Carballo de Lor até uma velha ponte de pedra sobre o Lor.
    Segue-se logo uma segunda subida, até Castroncelos. Não há café nem loja garantidos antes de A
    Pobra do Brollón, que é também o lugar sensato para dividir esta etapa tão longa. O resto é mais
    fácil, por um pequeno alto e caminhos que podem alagar, rumo à torre que coroa Monforte de
    Lemos.
