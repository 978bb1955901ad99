catedral-de-santa-maria-de-tui:
  gl: >-
    Catedral románica e gótica, fortificada pola proximidade da fronteira, con pórtico esculpido e
    claustro medieval sobre o Miño.
  es: >-
    Catedral románica y gótica, fortificada por la cercanía de la frontera, con pórtico esculpido y
    claustro medieval sobre el Miño.
  en: >-
    A Romanesque and Gothic cathedral fortified against the border, with a sculpted west porch and a
    medieval cloister above the Miño.
  de: >-
    Romanisch-gotische Wehrkathedrale an der Grenze, mit Figurenportal und mittelalterlichem
    Kreuzgang über dem Miño.
  fr: >-
    Cathédrale romane et gothique fortifiée face à la frontière, avec un porche sculpté et un
    cloître médiéval dominant le Miño.
  it: >-
    Cattedrale romanica e gotica, fortificata per la vicinanza del confine, con portico scolpito e
    chiostro medievale sul Miño.
  pt: >-
    Catedral românica e gótica, fortificada pela proximidade da fronteira, com pórtico esculpido e
    claustro medieval sobre o Minho.

convento-de-san-domingos-de-tui:
  gl: >-
    A igrexa gótica dos dominicos garda sepulcros da nobreza local. Os xardíns do lado miran a
    Portugal, alén do río.
  es: >-
    La iglesia gótica de los dominicos guarda sepulcros de la nobleza local. Los jardines contiguos
    miran a Portugal, al otro lado del río.
  en: >-
    The Dominicans’ Gothic church holds tombs of the local nobility. The gardens beside it look
    across the river to Portugal.
  de: >-
    Die gotische Dominikanerkirche birgt Gräber des örtlichen Adels. Vom Garten daneben blickst du
    über den Fluss nach Portugal.
  fr: >-
    L’église gothique des dominicains abrite des tombeaux de la noblesse locale. Les jardins voisins
    regardent le Portugal, sur l’autre rive.
  it: >-
    La chiesa gotica dei domenicani custodisce tombe della nobiltà locale. I giardini accanto
    guardano il Portogallo oltre il fiume.
  pt: >-
    A igreja gótica dos dominicanos guarda túmulos da nobreza local. Os jardins ao lado dão para
    Portugal, na outra margem.

pazo-de-mos:
  gl: >-
    O pazo dos marqueses de Mos ardeu a mans das tropas francesas en 1809. Restaurado, hoxe é da
    veciñanza.
  es: >-
    El pazo de los marqueses de Mos fue incendiado por las tropas francesas en 1809. Restaurado, hoy
    es de los vecinos.
  en: >-
    The manor of the marquises of Mos was burned by French troops in 1809. Restored, it now belongs
    to the villagers.
  de: >-
    Französische Truppen brannten den Sitz der Markgrafen von Mos 1809 nieder. Restauriert gehört er
    heute der Dorfgemeinschaft.
  fr: >-
    Le manoir des marquis de Mos fut incendié par les troupes françaises en 1809. Restauré, il
    appartient aujourd’hui aux habitants.
  it: >-
    La dimora dei marchesi di Mos fu incendiata dalle truppe francesi nel 1809. Restaurata, oggi
    appartiene agli abitanti.
  pt: >-
    O solar dos marqueses de Mos foi incendiado pelas tropas francesas em 1809. Restaurado, pertence
    hoje aos moradores.

convento-de-vilavella:
  gl: >-
    Convento de monxas do século XVI na entrada sur de Redondela, hoxe de uso privado. A igrexa, con
    contrafortes, é o máis antigo.
  es: >-
    Convento de monjas del siglo XVI en la entrada sur de Redondela, hoy de uso privado. La iglesia,
    con contrafuertes, es lo más antiguo.
  en: >-
    A 16th-century nunnery at the southern entrance to Redondela, now a private venue. The
    buttressed church is its oldest part.
  de: >-
    Nonnenkloster des 16. Jahrhunderts am Südrand von Redondela, heute privat genutzt. Ältester Teil
    ist die Kirche mit ihren Strebepfeilern.
  fr: >-
    Couvent de religieuses du XVIe siècle à l’entrée sud de Redondela, aujourd’hui privé. L’église à
    contreforts en est la partie la plus ancienne.
  it: >-
    Convento femminile del Cinquecento all’ingresso sud di Redondela, oggi privato. La chiesa con i
    contrafforti è la parte più antica.
  pt: >-
    Convento de freiras do século XVI na entrada sul de Redondela, hoje de uso privado. A igreja,
    com contrafortes, é a parte mais antiga.

illas-de-san-simon-e-santo-anton:
  gl: >-
    Dúas illas unidas por unha ponte, que foron mosteiro, lazareto e cárcere franquista. Só se chega
    en barco.
  es: >-
    Dos islas unidas por un puente, que fueron monasterio, lazareto y cárcel franquista. Solo se
    llega en barco.
  en: >-
    Two linked islets that have been a monastery, a quarantine station and a prison under Franco.
    They are reached only by boat.
  de: >-
    Zwei verbundene Inseln, die Kloster, Quarantänestation und unter Franco Gefängnis waren. Sie
    sind nur per Boot erreichbar.
  fr: >-
    Deux îlots reliés par un pont, tour à tour monastère, lazaret et prison franquiste. On n’y
    accède qu’en bateau.
  it: >-
    Due isolotti uniti da un ponte, che furono monastero, lazzaretto e carcere franchista. Si
    raggiungono solo in barca.
  pt: >-
    Duas ilhas ligadas por uma ponte, que foram mosteiro, lazareto e prisão franquista. Só se chega
    de barco.

ponte-sampaio:
  gl: >-
    Ponte medieval de dez arcos sobre o Verdugo, onde foi freado o mariscal Ney en xuño de 1809. É
    estreita e pasan coches.
  es: >-
    Puente medieval de diez arcos sobre el Verdugo, donde se frenó al mariscal Ney en junio de 1809.
    Es estrecho y pasan coches.
  en: >-
    A ten-arched medieval bridge over the Verdugo, where Marshal Ney was turned back in June 1809.
    Cars share its narrow deck.
  de: >-
    Mittelalterliche Brücke mit zehn Bögen über den Verdugo, an der Marschall Ney im Juni 1809
    scheiterte. Sie ist schmal, und es fahren Autos.
  fr: >-
    Pont médiéval à dix arches sur le Verdugo, où le maréchal Ney fut repoussé en juin 1809. Il est
    étroit et ouvert aux voitures.
  it: >-
    Ponte medievale a dieci arcate sul Verdugo, dove il maresciallo Ney fu respinto nel giugno 1809.
    È stretto e ci passano le auto.
  pt: >-
    Ponte medieval de dez arcos sobre o Verdugo, onde o marechal Ney foi travado em junho de 1809. É
    estreita e passam carros.

santuario-da-peregrina:
  gl: >-
    Comezada en 1778 con planta de vieira, esta igrexa está dedicada á Virxe vestida de peregrina.
  es: >-
    Comenzada en 1778 con planta de vieira, esta iglesia está dedicada a la Virgen vestida de
    peregrina.
  en: >-
    Begun in 1778 on a plan shaped like a scallop shell, this church honours the Virgin dressed as a
    pilgrim.
  de: >-
    Die 1778 auf muschelförmigem Grundriss begonnene Kirche ist der Jungfrau im Pilgergewand
    geweiht.
  fr: >-
    Commencée en 1778 sur un plan en coquille, cette église honore la Vierge en habit de pèlerine.
  it: >-
    Iniziata nel 1778 su pianta a conchiglia, la chiesa è dedicata alla Vergine in abito da
    pellegrina.
  pt: >-
    Iniciada em 1778 com planta de vieira, esta igreja é dedicada à Virgem vestida de peregrina.

ruinas-do-convento-de-san-domingos-de-pontevedra:
  gl: >-
    Cinco ábsidas góticas a ceo aberto onda a Alameda, con sepulcros e escudos do museo da cidade.
  es: >-
    Cinco ábsides góticos a cielo abierto junto a la Alameda, con sepulcros y escudos del museo de
    la ciudad.
  en: >-
    Five Gothic apses stand open to the sky beside the Alameda, sheltering tombs and coats of arms
    from the city’s museum.
  de: >-
    Fünf gotische Apsiden stehen an der Alameda unter freiem Himmel, mit Grabmälern und Wappen des
    Stadtmuseums.
  fr: >-
    Cinq absides gothiques à ciel ouvert près de l’Alameda, avec des tombeaux et des blasons du
    musée de la ville.
  it: >-
    Cinque absidi gotiche a cielo aperto accanto all’Alameda, con sepolcri e stemmi del museo
    cittadino.
  pt: >-
    Cinco absides góticas a céu aberto junto à Alameda, com túmulos e brasões do museu da cidade.

basilica-de-santa-maria-a-maior-de-pontevedra:
  gl: >-
    O gremio de mareantes pagou esta basílica do século XVI. Busca o san Xerome con lentes na
    fachada plateresca.
  es: >-
    El gremio de mareantes pagó esta basílica del siglo XVI. Busca al san Jerónimo con gafas en su
    fachada plateresca.
  en: >-
    The seafarers’ guild paid for this 16th-century basilica. Look for St Jerome in spectacles on
    its Plateresque front.
  de: >-
    Die Seefahrerzunft bezahlte diese Basilika des 16. Jahrhunderts. Such an der plateresken Fassade
    den heiligen Hieronymus mit Brille.
  fr: >-
    La guilde des marins finança cette basilique du XVIe siècle. Cherchez le saint Jérôme à lunettes
    sur la façade plateresque.
  it: >-
    La corporazione dei marinai pagò questa basilica del Cinquecento. Cerca il san Girolamo con gli
    occhiali sulla facciata plateresca.
  pt: >-
    A confraria dos mareantes pagou esta basílica do século XVI. Procure o São Jerónimo de óculos na
    fachada plateresca.

fervenzas-do-barosa:
  gl: >-
    O río escorrega por laxes de granito entre vellos muíños, a un curto desvío do camiño. A rocha
    mollada esvara.
  es: >-
    El río se desliza por losas de granito entre viejos molinos, a un corto desvío del camino. La
    roca mojada resbala.
  en: >-
    The river slides down granite slabs past a string of old water mills, a short detour from the
    path. The wet rock is slippery.
  de: >-
    Einen kurzen Abstecher vom Weg gleitet der Fluss an alten Mühlen vorbei über Granitplatten. Der
    nasse Fels ist rutschig.
  fr: >-
    La rivière dévale des dalles de granit entre de vieux moulins, à un court détour du chemin. La
    roche mouillée est glissante.
  it: >-
    Il fiume scivola su lastre di granito tra vecchi mulini, a breve distanza dal cammino. La roccia
    bagnata è sdrucciolevole.
  pt: >-
    O rio desliza por lajes de granito entre velhos moinhos, a um curto desvio do caminho. A rocha
    molhada escorrega.

carballeira-de-caldas-de-reis:
  gl: >-
    Ringleiras de vellos carballos á beira do Umia, onda un xardín botánico do século XIX con moitas
    camelias.
  es: >-
    Hileras de viejos robles a orillas del Umia, junto a un jardín botánico del siglo XIX con muchas
    camelias.
  en: >-
    Rows of old oaks along the Umia, next to a 19th-century botanical garden with many camellias.
  de: >-
    Alte Eichenreihen am Umia, neben einem botanischen Garten des 19. Jahrhunderts mit vielen
    Kamelien.
  fr: >-
    Des rangées de vieux chênes au bord de l’Umia, près d’un jardin botanique du XIXe siècle riche
    en camélias.
  it: >-
    Filari di vecchie querce lungo l’Umia, accanto a un giardino botanico ottocentesco ricco di
    camelie.
  pt: >-
    Filas de velhos carvalhos à beira do Umia, junto a um jardim botânico do século XIX com muitas
    camélias.

convento-de-santo-antonio-de-herbon:
  gl: >-
    Convento franciscano á beira do Ulla, nun desvío desde Pontecesures. Dise que os seus frades
    trouxeron de América os pementos de Herbón.
  es: >-
    Convento franciscano a orillas del Ulla, en un desvío desde Pontecesures. Se dice que sus
    frailes trajeron de América los pimientos de Padrón.
  en: >-
    A Franciscan house by the Ulla, on a detour from Pontecesures. Its friars are credited with
    bringing Padrón peppers from America.
  de: >-
    Franziskanerkloster am Ulla, ein Abstecher ab Pontecesures. Seine Brüder sollen die
    Padrón-Paprika aus Amerika mitgebracht haben.
  fr: >-
    Couvent franciscain au bord de l’Ulla, accessible par un détour depuis Pontecesures. Ses frères
    auraient rapporté d’Amérique les piments de Padrón.
  it: >-
    Convento francescano sull’Ulla, con una deviazione da Pontecesures. Si dice che i frati abbiano
    portato dall’America i peperoni di Padrón.
  pt: >-
    Convento franciscano à beira do Ulla, num desvio desde Pontecesures. Diz-se que os frades
    trouxeram da América os pimentos de Padrón.

xardin-da-vila-de-padron:
  gl: >-
    Pequeno xardín botánico do século XIX no centro da vila, con árbores de varios continentes e
    bancos á sombra.
  es: >-
    Pequeño jardín botánico del siglo XIX en el centro de la villa, con árboles de varios
    continentes y bancos a la sombra.
  en: >-
    A small 19th-century botanical garden in the town centre, with trees from several continents and
    shaded benches.
  de: >-
    Kleiner botanischer Garten des 19. Jahrhunderts im Zentrum, mit Bäumen mehrerer Kontinente und
    schattigen Bänken.
  fr: >-
    Petit jardin botanique du XIXe siècle au centre du bourg, avec des arbres de plusieurs
    continents et des bancs ombragés.
  it: >-
    Piccolo giardino botanico ottocentesco in centro, con alberi di vari continenti e panchine
    all’ombra.
  pt: >-
    Pequeno jardim botânico do século XIX no centro da vila, com árvores de vários continentes e
    bancos à sombra.

casa-museo-de-rosalia-de-castro:
  gl: >-
    A casa da Matanza e a súa horta, onde pasou os últimos anos a poeta que fixo rexurdir as letras
    galegas. Morreu aquí en 1885.
  es: >-
    La casa y la huerta donde pasó sus últimos años la poeta que hizo resurgir las letras gallegas.
    Murió aquí en 1885.
  en: >-
    The house and garden where the poet who revived writing in Galician spent her last years. She
    died here in 1885.
  de: >-
    Haus und Garten, in denen die Erneuerin der galicischen Dichtung ihre letzten Jahre verbrachte.
    Sie starb hier 1885.
  fr: >-
    La maison et le jardin où vécut à la fin de sa vie la poétesse qui fit renaître les lettres
    galiciennes. Elle y mourut en 1885.
  it: >-
    La casa e il giardino dove passò gli ultimi anni la poetessa che fece rinascere le lettere
    galiziane. Vi morì nel 1885.
  pt: >-
    A casa e o jardim onde passou os últimos anos a poetisa que fez renascer as letras galegas.
    Morreu aqui em 1885.

colexiata-de-iria-flavia:
  gl: >-
    Foi sé episcopal antes do traslado a Compostela. O premio Nobel Camilo José Cela repousa baixo
    unha oliveira do adro.
  es: >-
    Fue sede episcopal antes del traslado a Compostela. El premio Nobel Camilo José Cela reposa bajo
    un olivo del atrio.
  en: >-
    The bishops sat here before the see moved to Compostela. The Nobel laureate Camilo José Cela
    lies under an olive tree in the churchyard.
  de: >-
    Hier saßen die Bischöfe vor dem Umzug nach Compostela. Auf dem Kirchhof ruht Nobelpreisträger
    Camilo José Cela unter einem Olivenbaum.
  fr: >-
    Les évêques y siégeaient avant le transfert à Compostelle. Le prix Nobel Camilo José Cela repose
    sous un olivier du cimetière.
  it: >-
    Fu sede vescovile prima del trasferimento a Compostela. Il premio Nobel Camilo José Cela riposa
    sotto un ulivo del sagrato.
  pt: >-
    Foi sede episcopal antes da mudança para Compostela. O Nobel Camilo José Cela repousa sob uma
    oliveira do adro.

santuario-da-escravitude:
  gl: >-
    Santuario barroco de dúas torres, erguido sobre unha fonte onde, segundo contan, curou un
    viaxeiro enfermo en 1732.
  es: >-
    Santuario barroco de dos torres, levantado sobre una fuente donde, según cuentan, sanó un
    viajero enfermo en 1732.
  en: >-
    A twin-towered Baroque sanctuary built over a spring where, the story goes, a sick traveller was
    cured in 1732.
  de: >-
    Barocke Wallfahrtskirche mit zwei Türmen über einer Quelle, an der 1732 ein kranker Reisender
    geheilt worden sein soll.
  fr: >-
    Sanctuaire baroque à deux tours, bâti sur une source où un voyageur malade aurait été guéri en
    1732.
  it: >-
    Santuario barocco a due torri, costruito su una fonte dove nel 1732 sarebbe guarito un viandante
    malato.
  pt: >-
    Santuário barroco de duas torres, erguido sobre uma fonte onde, conta-se, um viajante doente se
    curou em 1732.

castelo-da-rocha-forte:
  gl: >-
    Muros escavados do castelo dos arcebispos, do século XIII, derrubado na revolta irmandiña de
    1467.
  es: >-
    Muros excavados del castillo de los arzobispos, del siglo XIII, derribado en la revuelta
    irmandiña de 1467.
  en: >-
    The excavated walls of the archbishops’ 13th-century castle, pulled down in the Irmandiño revolt
    of 1467.
  de: >-
    Freigelegte Mauern der erzbischöflichen Burg des 13. Jahrhunderts, die im Irmandiño-Aufstand von
    1467 geschleift wurde.
  fr: >-
    Les murs dégagés du château des archevêques, du XIIIe siècle, abattu lors de la révolte des
    Irmandiños en 1467.
  it: >-
    Le mura riportate alla luce del castello duecentesco degli arcivescovi, abbattuto nella rivolta
    degli Irmandiños del 1467.
  pt: >-
    Muros escavados do castelo dos arcebispos, do século XIII, derrubado na revolta irmandinha de
    1467.
