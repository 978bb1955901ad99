"""Builds a small valid catalog on disk, which each test changes in one place."""

import pytest
import yaml

from vieiro.catalog.files import CatalogError
from vieiro.catalog.reader import read_catalog


def build_text(text):
    return dict.fromkeys(["gl", "es", "en", "de", "fr", "it", "pt"], text)


def build_village(name, km, **fields):
    return {"name": name, "km": km, "lat": 42.8, "lng": -7.6} | fields


def build_stage(**fields):
    return {
        "official": {"km": 10.5, "duration_min": 150, "difficulty": "low"},
        "measured": {"km": 9.0, "ascent_m": 300, "descent_m": 100, "max_elevation_m": 600},
        "villages": [build_village("Alba", 0), build_village("Brea", 4), build_village("Cea", 9)],
    } | fields


def build_route(**fields):
    return {
        "order": 1,
        "name": build_text("Coast"),
        "color": "#112233",
        "source_ids": ["survey"],
        "stage_ids": ["coast-1", "coast-2"],
    } | fields


def build_source(**fields):
    return {
        "id": "survey",
        "name": "Survey",
        "licence": "CC0",
        "credit": "Survey",
        "date": "2026-11-01",
    } | fields


def build_resource(**fields):
    return {
        "id": "inn",
        "category": "hotel",
        "name": "Inn",
        "town": "Alba",
        "lat": 42.8,
        "lng": -7.6,
        "source_ids": ["survey"],
    } | fields


class CatalogFiles:
    def __init__(self, directory):
        self.directory = directory
        self.write("sources.yaml", [build_source()])
        self.write("municipalities.yaml", [])
        self.write("emergency-numbers.yaml", [])
        self.write("routes/coast.yaml", build_route())
        self.write("stages/coast-1.yaml", build_stage())
        self.write("stages/coast-2.yaml", build_stage())

    def write(self, name, document):
        path = self.directory / name
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_text(yaml.safe_dump(document))

    def read(self):
        return read_catalog(self.directory)

    def read_stage(self, stage_id):
        return next(stage for stage in self.read().stages if stage.id == stage_id)

    def read_error(self):
        with pytest.raises(CatalogError) as error:
            self.read()
        return error.value.detail.removeprefix(f"{self.directory}/")
