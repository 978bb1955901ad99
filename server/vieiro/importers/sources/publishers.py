"""The licence and credit of each source. The ids agree with the catalog's sources."""

from vieiro.importers.formats import Publisher

CNIG = Publisher(
    "cnig",
    "Rutas de Caminos de Santiago (CNIG)",
    "CC BY 4.0",
    "Obra derivada de Rutas de Caminos de Santiago 2020-2026 CC-BY 4.0 FEAACS",
    "https://centrodedescargas.cnig.es",
)
OPENSTREETMAP = Publisher(
    "osm",
    "OpenStreetMap",
    "ODbL 1.0",
    "© OpenStreetMap contributors",
    "https://www.openstreetmap.org/copyright",
)
OPEN_PILGRIMAGES = Publisher(
    "open-pilgrimages",
    "Open Pilgrimages",
    "ODbL 1.0",
    "Open Pilgrimages, © OpenStreetMap contributors",
)
REAT = Publisher(
    "reat",
    "Rexistro de Empresas e Actividades Turísticas (REAT)",
    "CC BY-SA 4.0",
    "Turismo de Galicia",
)
CAMINO_AHORA = Publisher(
    "camino-ahora",
    "Hostels of the Camino in Galicia",
    "CC BY-SA 4.0",
    "Camino Ahora (caminoahora.com), with data from REAT and caminodesantiago.gal",
    "https://caminoahora.com",
)
SERGAS = Publisher(
    "sergas",
    "Mapa de servizos sanitarios de Galicia",
    "CC BY-SA 4.0",
    "Xunta de Galicia, SERGAS",
    "https://abertos.sergas.gal",
)
DEFIBRILLATORS = Publisher(
    "aed", "Rexistro de desfibriladores", "CC BY-SA 4.0", "Xunta de Galicia, 061"
)
HERITAGE = Publisher(
    "pba", "Bens de interese cultural (PBA)", "CC BY-SA 4.0", "Xunta de Galicia, PBA"
)
RENFE = Publisher("renfe", "Railway stations", "CC BY 4.0", "Renfe Operadora")
BOUNDARIES = Publisher(
    "iet", "Municipal boundaries of Galicia", "CC BY-SA 4.0", "Instituto de Estudos do Territorio"
)
