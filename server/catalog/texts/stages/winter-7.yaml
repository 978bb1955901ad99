description:
  gl: >-
    Non consta nada aberto entre Rodeiro e Lalín, así que merca pan antes de saíres. O camiño vai
    polo val do Arnego, por Penerbosa e A Penela, baixo carballos e entre granxas, con lama e gando
    nas fondaladas. Antes de Palmaz hai unha subida moderada. Lalín é unha vila con todos os
    servizos, coñecida polo cocido, que senta mellor cando xa non queda nada por andar. Sae dela
    polo paseo do río Pontiñas, bordea logo un polígono industrial e ten coidado co tráfico ao
    chegares á N-525 en Bendoiro.
  es: >-
    No consta nada abierto entre Rodeiro y Lalín, así que compra pan antes de salir. El camino
    recorre el valle del Arnego por Penerbosa y A Penela, bajo robles y entre granjas, con barro y
    ganado en las hondonadas. Antes de Palmaz hay una subida moderada. Lalín es una villa con todos
    los servicios, conocida por su cocido, que sienta mejor cuando ya no queda nada por andar. Sal
    de ella por el paseo del río Pontiñas, bordea luego un polígono industrial y ten cuidado con el
    tráfico al llegar a la N-525 en Bendoiro.
  en: >-
    No café or shop is known between Rodeiro and Lalín, so buy bread before you go. The path wanders
    along the Arnego valley by Penerbosa and A Penela, under oaks and through farmyards, with mud
    and cattle in the hollows. One moderate hill comes before Palmaz. Lalín is a full-sized town,
    known for its cocido, a pork stew best eaten when the walking is over. Leave it by the riverside
    park along the Pontiñas, then skirt an industrial estate and mind the traffic as you reach the
    N-525 at Bendoiro.
  de: >-
    Zwischen Rodeiro und Lalín ist keine Einkehr bekannt, kauf also vorher Brot. Der Weg schlängelt
    sich über Penerbosa und A Penela durchs Tal des Arnego, unter Eichen und durch Gehöfte, mit
    Schlamm und Vieh in den Senken. Vor Palmaz kommt ein mäßiger Anstieg. Lalín ist eine richtige
    Stadt, bekannt für ihren Cocido, einen Schweinefleischeintopf, den du besser erst nach dem
    Wandern isst. Du verlässt sie durch den Uferpark am Pontiñas und umgehst ein Gewerbegebiet;
    achte an der N-525 bei Bendoiro auf den Verkehr.
  fr: >-
    Aucun commerce n’est connu entre Rodeiro et Lalín : achetez du pain avant de partir. Le chemin
    flâne dans la vallée de l’Arnego, par Penerbosa et A Penela, sous les chênes et entre les
    fermes, avec de la boue et du bétail dans les creux. Une côte modérée précède Palmaz. Lalín est
    une vraie ville, connue pour son cocido, une potée à réserver pour après la marche. Quittez-la
    par la promenade du Pontiñas, longez une zone industrielle et prenez garde à la circulation en
    atteignant la N-525 à Bendoiro.
  it: >-
    Tra Rodeiro e Lalín non risulta nulla di aperto, quindi compra il pane prima di partire. Il
    cammino vaga per la valle dell’Arnego, per Penerbosa e A Penela, sotto le querce e tra le
    fattorie, con fango e bestiame negli avvallamenti. Prima di Palmaz c’è una salita moderata.
    Lalín è una vera cittadina, nota per il cocido, un bollito di maiale da gustare a cammino
    finito. Esci dal parco lungo il fiume Pontiñas, costeggia una zona industriale e fai attenzione
    al traffico arrivando alla N-525 a Bendoiro.
  pt: >-
    Não se conhece nada aberto entre Rodeiro e Lalín, por isso compre pão antes de partir. O caminho
    percorre o vale do Arnego por Penerbosa e A Penela, sob carvalhos e entre quintas, com lama e
    gado nas zonas baixas. Antes de Palmaz há uma subida moderada. Lalín é uma vila com todos os
    serviços, conhecida pelo cozido, que cai melhor quando já não há nada para andar. Saia pelo
    passeio do rio Pontiñas, contorne uma zona industrial e tenha cuidado com o trânsito ao chegar à
    N-525, em Bendoiro.
