"""Writes small source files and imports them into the test guide."""

import csv
import json

from vieiro.importers.service import import_path

# The whole of the test guide's first stage: 3.26 km east along latitude 42.8.
EAST_COORDINATES = "-7.60,42.8,400 -7.58,42.8,480 -7.56,42.8,450"


def build_kml(coordinates=EAST_COORDINATES):
    return (
        '<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Placemark><LineString>'
        f"<coordinates>{coordinates}</coordinates></LineString></Placemark></Document></kml>"
    )


class Importer:
    def __init__(self, directory, guide, media_store):
        self.directory = directory
        self.guide = guide
        self.media_store = media_store
        directory.mkdir()

    def write(self, name, content):
        path = self.directory / name
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        return path

    def write_csv(self, name, rows, title=""):
        path = self.directory / name
        with path.open("w", encoding="utf-8-sig", newline="") as file:
            file.write(title)
            writer = csv.DictWriter(file, list(rows[0]), delimiter=";")
            writer.writeheader()
            writer.writerows(rows)
        return path

    def write_geojson(self, name, features):
        return self.write(name, json.dumps({"type": "FeatureCollection", "features": features}))

    def run(self, path=None, **options):
        stages = self.guide.files.read().stages
        with self.guide.database.begin_transaction() as session:
            return import_path(session, path or self.directory, stages, self.media_store, **options)

    def run_file(self, path):
        return self.run(path).files[0]

    def publish_resources(self):
        return self.guide.publish().resources

    def publish_names(self):
        return sorted(resource.name.get("gl", "") for resource in self.publish_resources())

    def import_resource(self, path=None):
        """Returns the only published resource after importing path."""
        self.run(path)
        [resource] = self.publish_resources()
        return resource
