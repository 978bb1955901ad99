"""Reads the routes and places each of their stages in its walk."""

from pathlib import Path

from vieiro.catalog.entries import RouteEntry, RouteTexts
from vieiro.catalog.files import CatalogError, list_files, read_file, read_optional_file
from vieiro.catalog.schemas import CatalogRoute, CatalogStage
from vieiro.catalog.stages import read_stage
from vieiro.content.schemas import RouteVariant


def read_routes(directory: Path) -> tuple[list[CatalogRoute], list[CatalogStage]]:
    """Returns the routes in display order, and their stages with each main line first."""
    entries = {path: read_file(path, RouteEntry) for path in list_files(directory / "routes")}
    routes: list[CatalogRoute] = []
    stages: list[CatalogStage] = []
    for path, entry in sorted(entries.items(), key=lambda item: item[1].order):
        route_stages = read_route_stages(directory, path, entry)
        routes.append(build_route(directory, path.stem, entry, route_stages))
        stages.extend(route_stages.values())
    return routes, stages


def read_route_stages(directory: Path, path: Path, entry: RouteEntry) -> dict[str, CatalogStage]:
    """A stage belongs to the first walk that lists it: the main line, then each variant."""
    walks: dict[str | None, list[str]] = {None: entry.stage_ids}
    walks.update({variant.id: variant.stage_ids for variant in entry.variants})
    stages: dict[str, CatalogStage] = {}
    for variant_id, stage_ids in walks.items():
        field = f"variants.{variant_id}.stage_ids" if variant_id else "stage_ids"
        order = 0
        start_km = 0.0
        for stage_id in stage_ids:
            if not stage_id.startswith(f"{path.stem}-"):
                raise CatalogError(path, field, f"{stage_id} does not start with {path.stem}-")
            if not (directory / "stages" / f"{stage_id}.yaml").exists():
                raise CatalogError(path, field, f"unknown id {stage_id}")
            if stage_id not in stages:
                order += 1
                stages[stage_id] = read_stage(
                    directory,
                    stage_id,
                    route_id=path.stem,
                    variant_id=variant_id,
                    order=order,
                    start_km=round(start_km, 1),
                )
            start_km += stages[stage_id].track_km
    return stages


def build_route(
    directory: Path, route_id: str, entry: RouteEntry, stages: dict[str, CatalogStage]
) -> CatalogRoute:
    texts = read_optional_file(directory / "texts" / "routes" / f"{route_id}.yaml", RouteTexts)
    main_line = [stages[stage_id] for stage_id in entry.stage_ids]
    return CatalogRoute(
        **entry.model_dump(exclude={"variants"}),
        **texts.model_dump(),
        id=route_id,
        from_name=main_line[0].from_name,
        to_name=main_line[-1].to_name,
        length_km=round(sum(stage.km for stage in main_line), 1),
        variants=[RouteVariant.model_validate(variant) for variant in entry.variants],
    )
