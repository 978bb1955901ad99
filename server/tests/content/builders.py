"""A small catalog on disk, and the operations that load and publish it."""

import numpy as np

from tests.catalog.builders import CatalogFiles, build_route, build_stage, build_text, build_village
from vieiro.catalog.entries import FestivalEntry
from vieiro.catalog.schemas import CatalogResource
from vieiro.content.archive import decompress_package
from vieiro.content.loading import load_catalog
from vieiro.content.models import PackageRow
from vieiro.content.publishing import publish_content_package, restore_content_package
from vieiro.geo.track import Track
from vieiro.importers.tracks.models import SourceTrackRow
from vieiro.importers.tracks.service import encode_points


def build_first_stage(**fields):
    """Runs east along latitude 42.8, where 0.01 degrees of longitude are 816 m."""
    values = {
        "official": {"km": 3.5, "difficulty": "low"},
        "measured": {"km": 3.4, "ascent_m": 100, "descent_m": 0, "max_elevation_m": 500},
        "track_slices": [{"track_id": "east", "from_km": 0, "to_km": 3.263}],
        "villages": [
            build_village("Alba", 0, lng=-7.60, elevation_m=400),
            build_village("Brea", 1.0, lng=-7.59, elevation_m=450),
            build_village("Cea", 3.4, lng=-7.56, elevation_m=500),
        ],
    }
    return build_stage(**values | fields)


def build_second_stage(**fields):
    villages = [build_village("Cea", 0, lng=-7.56), build_village("Deza", 9, lng=-7.46)]
    return build_stage(villages=villages, **fields)


def build_resource(**fields):
    values = {
        "id": "cafe-alba",
        "type": "food",
        "category": "cafe",
        "name": {"gl": "Café Alba"},
        "description": {},
        "lat": 42.801,
        "lng": -7.599,
        "town": "Alba",
        "address": "",
        "opening_hours": {},
        "facilities": [],
        "photo_urls": [],
        "official": False,
        "updated_at": "2026-11-01T00:00:00Z",
        "source_ids": ["survey"],
        "placements": [],
        "external_ids": [],
    }
    return CatalogResource.model_validate(values | fields)


def build_festival(**fields):
    values = {
        "id": "apple-fair",
        "title": build_text("Apple fair"),
        "description": build_text("Cider and music."),
        "town": "Alba",
        "lat": 42.8,
        "lng": -7.6,
        "source_ids": ["survey"],
        "rule": {"date": "07-25"},
    }
    return FestivalEntry.model_validate(values | fields)


class Guide:
    """The route coast: two main-line stages, and a variant of the second one."""

    def __init__(self, directory, database, clock):
        self.database = database
        self.clock = clock
        self.resources = [build_resource()]
        self.festivals = []
        self.files = CatalogFiles(directory)
        variant = {
            "id": "hill",
            "name": build_text("Hill"),
            "stage_ids": ["coast-1", "coast-hill-1"],
        }
        self.files.write("routes/coast.yaml", build_route(variants=[variant]))
        self.files.write("stages/coast-1.yaml", build_first_stage())
        self.files.write("stages/coast-2.yaml", build_second_stage())
        self.files.write("stages/coast-hill-1.yaml", build_second_stage())
        self.files.write(
            "emergency-numbers.yaml",
            [{"service": "general", "phone": "112", "source_id": "survey"}],
        )

    def run(self, operation, *arguments):
        """Calls operation(session, *arguments, now) in its own transaction."""
        with self.database.begin_transaction() as session:
            return operation(session, *arguments, self.clock.now())

    def get_row(self, model, row_id):
        with self.database.begin_transaction() as session:
            return session.get(model, row_id)

    def load(self):
        additions = {"resources": self.resources, "festivals": self.festivals}
        self.run(load_catalog, self.files.read().model_copy(update=additions))

    def store_track(self, points):
        with self.database.begin_transaction() as session:
            session.add(SourceTrackRow(id="east", points=encode_points(Track(np.array(points)))))

    def publish(self):
        return self.read_package(self.run(publish_content_package).package.version)

    def load_and_publish(self):
        self.load()
        return self.publish()

    def restore(self, version):
        return self.read_package(self.run(restore_content_package, version).package.version)

    def read_package(self, version):
        with self.database.begin_transaction() as session:
            return decompress_package(session.get(PackageRow, version).archive)
