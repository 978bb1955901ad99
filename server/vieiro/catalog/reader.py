"""Reads and validates the whole catalog directory."""

from pathlib import Path

from vieiro.catalog.entries import EmergencyNumberEntry, MunicipalityEntry, SourceEntry
from vieiro.catalog.files import read_file
from vieiro.catalog.routes import read_routes
from vieiro.catalog.schemas import Catalog
from vieiro.content.schemas import EmergencyNumber, Municipality, Source

CATALOG_DIRECTORY = Path(__file__).parents[2] / "catalog"


def read_catalog(directory: Path = CATALOG_DIRECTORY) -> Catalog:
    """Raises CatalogError, which names the file and field, on the first malformed entry."""
    sources = read_file(directory / "sources.yaml", list[SourceEntry])
    municipalities = read_file(directory / "municipalities.yaml", list[MunicipalityEntry])
    emergency_numbers = read_file(directory / "emergency-numbers.yaml", list[EmergencyNumberEntry])
    routes, stages = read_routes(directory)
    return Catalog(
        routes=routes,
        stages=stages,
        resources=[],
        festivals=[],
        municipalities=[Municipality.model_validate(entry) for entry in municipalities],
        sources=[Source.model_validate(entry) for entry in sources],
        emergency_numbers=[EmergencyNumber.model_validate(entry) for entry in emergency_numbers],
    )
