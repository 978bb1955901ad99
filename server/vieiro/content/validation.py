"""The checks that a package must pass before it is published."""

from collections import Counter
from collections.abc import Iterator

from vieiro.content.schemas import ContentPackage
from vieiro.geo.distance import haversine_m
from vieiro.geo.track import decode_track

MAX_END_TOWN_OFFSET_M = 2000


def find_problems(package: ContentPackage) -> list[str]:
    if not package.routes:
        return ["routes: there is none; run `vieiro load-catalog`"]
    return [
        *find_duplicate_resources(package),
        *find_unknown_sources(package),
        *find_misplaced_tracks(package),
    ]


def find_duplicate_resources(package: ContentPackage) -> Iterator[str]:
    for resource_id, count in Counter(resource.id for resource in package.resources).items():
        if count > 1:
            yield f"resource {resource_id}: id occurs {count} times"


def find_unknown_sources(package: ContentPackage) -> Iterator[str]:
    """The licences require a credit for every record."""
    source_ids = {source.id for source in package.sources}
    for resource in package.resources:
        for source_id in sorted(set(resource.source_ids) - source_ids):
            yield f"resource {resource.id}: source {source_id} has no licence or credit"


def find_misplaced_tracks(package: ContentPackage) -> Iterator[str]:
    """Detects an imported file that is reversed, or that is not the one the slices describe."""
    for stage in package.stages:
        coordinates = decode_track(stage.geometry).coordinates
        for index, verb in [(0, "starts"), (-1, "ends")]:
            town = stage.villages[index]
            offset_m = float(haversine_m(coordinates[index], (town.lat, town.lng)))
            if offset_m > MAX_END_TOWN_OFFSET_M:
                yield (
                    f"stage {stage.id}: the track {verb} {offset_m / 1000:.1f} km from "
                    f"{town.name}; check its track_slices and the imported files"
                )
