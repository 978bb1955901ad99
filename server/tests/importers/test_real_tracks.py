import csv

import pytest

from vieiro.catalog.reader import read_catalog
from vieiro.content.loading import load_catalog
from vieiro.content.stages import build_stages
from vieiro.importers.service import import_path


def get_stage_id(row):
    return "-".join(filter(None, [row["route"], row["variant"], row["order"]]))


def test_measured_lengths_agree_with_the_stage_table(session, services, open_data_directory):
    catalog = read_catalog()
    load_catalog(session, catalog, services.clock.now())
    import_path(session, open_data_directory / "tracks", catalog.stages, services.media_store)

    with (open_data_directory / "stages.csv").open(encoding="utf-8") as file:
        rows = [row for row in csv.DictReader(file) if row["measured_km"]]
    expected_km = {get_stage_id(row): float(row["measured_km"]) for row in rows}
    surveyed_stages = [
        stage for stage in build_stages(session) if stage.track_quality == "surveyed"
    ]
    measured_km = {stage.id: stage.track_km for stage in surveyed_stages}
    assert len(measured_km) == 64
    assert measured_km == pytest.approx(expected_km, rel=0.01, abs=0.05)
