description:
  gl: >-
    Sae de Caldas pola pontiña de pedra do Bermaña e segue o seu val, en suave subida, ata a igrexa
    de Santa Mariña de Carracedo. Tras un anaco a carón da autoestrada, o mellor da etapa baixa
    serpeando polo bosque sobre o río Valga; atende aos ciclistas que veñan por detrás. De San
    Miguel séguese por pistas ata Pontecesures, onde se cruza o Ulla por unha ponte con tráfico. A
    veiga do Sar leva a Padrón. Baixo o altar da igrexa de Santiago está a pedra á que, segundo
    contan, se amarrou a barca do Apóstolo.
  es: >-
    Sal de Caldas por el puentecillo de piedra del Bermaña y sigue su valle, en suave subida, hasta
    la iglesia de Santa Mariña de Carracedo. Tras un rato junto a la autopista, lo mejor de la etapa
    baja serpenteando por el bosque sobre el río Valga; atención a los ciclistas que vengan por
    detrás. De San Miguel se sigue por pistas hasta Pontecesures, donde se cruza el Ulla por un
    puente con tráfico. La vega del Sar lleva a Padrón. Bajo el altar de su iglesia de Santiago está
    la piedra a la que, según cuentan, se amarró la barca del Apóstol.
  en: >-
    Leave Caldas over the little stone bridge on the Bermaña and follow its valley gently uphill to
    the church of Santa Mariña de Carracedo. After a spell beside the motorway, the best part of the
    stage winds down through the woods above the river Valga; listen for cyclists behind you. Lanes
    continue from San Miguel to Pontecesures, where you cross the Ulla on a busy bridge. Level
    ground by the Sar leads into Padrón. Under the altar of its Santiago church is the stone to
    which the Apostle’s boat is said to have been tied.
  de: >-
    Verlass Caldas über die kleine Steinbrücke am Bermaña und folge seinem Tal sanft bergauf zur
    Kirche Santa Mariña de Carracedo. Nach einem Stück an der Autobahn windet sich der schönste Teil
    der Etappe durch den Wald über dem Valga hinab; achte auf Radfahrer hinter dir. Von San Miguel
    führen Sträßchen nach Pontecesures, wo du den Ulla auf einer viel befahrenen Brücke querst. Am
    Sar entlang geht es eben nach Padrón. Unter dem Altar der Jakobuskirche steht der Stein, an dem
    das Boot des Apostels festgemacht haben soll.
  fr: >-
    Quittez Caldas par le petit pont de pierre du Bermaña et remontez doucement sa vallée jusqu’à
    l’église Santa Mariña de Carracedo. Après un passage près de l’autoroute, le meilleur de l’étape
    descend en lacets dans les bois qui dominent le Valga ; prenez garde aux cyclistes derrière
    vous. De San Miguel, de petites routes gagnent Pontecesures, où l’on franchit l’Ulla sur un pont
    très passant. La plaine du Sar mène à Padrón. Sous l’autel de l’église Santiago se trouve la
    pierre où la barque de l’apôtre aurait été amarrée.
  it: >-
    Lascia Caldas dal ponticello di pietra sul Bermaña e risali dolcemente la sua valle fino alla
    chiesa di Santa Mariña de Carracedo. Dopo un tratto accanto all’autostrada, la parte migliore
    della tappa scende a curve nel bosco sopra il fiume Valga; attenzione ai ciclisti alle spalle.
    Da San Miguel si prosegue su stradine fino a Pontecesures, dove si supera l’Ulla su un ponte
    trafficato. La piana del Sar porta a Padrón. Sotto l’altare della chiesa di Santiago c’è la
    pietra a cui sarebbe stata legata la barca dell’Apostolo.
  pt: >-
    Saia de Caldas pela pequena ponte de pedra do Bermaña e siga o seu vale, em subida suave, até à
    igreja de Santa Mariña de Carracedo. Depois de um bocado junto à autoestrada, o melhor da etapa
    desce aos ziguezagues pelo bosque sobre o rio Valga; atenção aos ciclistas que vêm de trás. De
    San Miguel segue-se até Pontecesures, onde se atravessa o Ulla por uma ponte movimentada. A
    veiga do Sar leva a Padrón. Sob o altar da igreja de Santiago está a pedra a que terá sido
    amarrada a barca do Apóstolo.
