"""Writes the route lines that the app draws before it has downloaded any content."""

import json
from pathlib import Path

from vieiro.catalog.reader import read_catalog
from vieiro.catalog.schemas import Catalog
from vieiro.geo.track import Track, encode_track, simplify_track

OUTPUT_PATH = Path(__file__).parents[2] / "mobile/src/assets/routeSketch.generated.json"
SIMPLIFY_TOLERANCE_M = 200


def build_sketch_lines(catalog: Catalog) -> list[dict[str, str]]:
    stages_by_id = {stage.id: stage for stage in catalog.stages}
    lines = []
    for route in catalog.routes:
        points = [
            (lat, lng, None)
            for stage_id in route.stage_ids
            for lat, lng in stages_by_id[stage_id].approximate_line
        ]
        track = simplify_track(Track.from_points(points), SIMPLIFY_TOLERANCE_M)
        lines.append({"color": route.color, "geometry": encode_track(track)})
    return lines


if __name__ == "__main__":
    OUTPUT_PATH.write_text(json.dumps(build_sketch_lines(read_catalog()), indent=2) + "\n")
