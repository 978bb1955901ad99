"""Reads and validates the whole catalog directory."""

from pathlib import Path

from vieiro.catalog.entries import EmergencyNumberEntry, MunicipalityEntry, SourceEntry
from vieiro.catalog.festivals import read_festivals
from vieiro.catalog.files import CatalogError, list_files, read_file, require_known_ids
from vieiro.catalog.resources import read_resources
from vieiro.catalog.routes import read_routes
from vieiro.catalog.schemas import Catalog, CatalogStage
from vieiro.content.schemas import EmergencyNumber, Municipality, Source

CATALOG_DIRECTORY = Path(__file__).parents[2] / "catalog"


def read_catalog(directory: Path = CATALOG_DIRECTORY) -> Catalog:
    """Raises CatalogError, which names the file and field, on the first malformed entry."""
    sources = read_file(directory / "sources.yaml", list[SourceEntry])
    municipalities = read_file(directory / "municipalities.yaml", list[MunicipalityEntry])
    emergency_numbers = read_file(directory / "emergency-numbers.yaml", list[EmergencyNumberEntry])
    routes, stages = read_routes(directory)

    source_ids = {source.id for source in sources}
    for index, number in enumerate(emergency_numbers):
        path = directory / "emergency-numbers.yaml"
        require_known_ids(path, f"{index}.source_id", [number.source_id], source_ids)
    for route in routes:
        path = directory / "routes" / f"{route.id}.yaml"
        require_known_ids(path, "source_ids", route.source_ids, source_ids)
    check_municipality_ids(directory, stages, {entry.id for entry in municipalities})
    check_text_file_names(directory)

    return Catalog(
        routes=routes,
        stages=stages,
        resources=read_resources(directory, sources),
        festivals=read_festivals(directory, source_ids),
        municipalities=[Municipality.model_validate(entry) for entry in municipalities],
        sources=[Source.model_validate(entry) for entry in sources],
        emergency_numbers=[EmergencyNumber.model_validate(entry) for entry in emergency_numbers],
    )


def check_text_file_names(directory: Path) -> None:
    """Texts are optional and found by id, so a misspelt file name would go unnoticed."""
    for kind in ("routes", "stages"):
        for path in list_files(directory / "texts" / kind):
            if not (directory / kind / path.name).exists():
                raise CatalogError(path, "", f"{kind}/{path.name} does not exist")


def check_municipality_ids(
    directory: Path, stages: list[CatalogStage], municipality_ids: set[str]
) -> None:
    for stage in stages:
        path = directory / "stages" / f"{stage.id}.yaml"
        for index, village in enumerate(stage.villages):
            if village.municipality_id:
                field = f"villages.{index}.municipality_id"
                require_known_ids(path, field, [village.municipality_id], municipality_ids)
