import json
from collections import Counter

from vieiro.catalog.reader import read_catalog
from vieiro.content.archive import decompress_package
from vieiro.content.loading import load_catalog
from vieiro.content.publishing import publish_content_package
from vieiro.importers.service import import_path
from vieiro.resources.opening_hours import parse_opening_hours


def test_nine_in_ten_real_opening_hours_parse(open_data_directory):
    path = open_data_directory / "osm" / "comercio-servizos-osm.geojson"
    features = json.loads(path.read_bytes())["features"]
    texts = [text for feature in features if (text := feature["properties"]["horario"])]
    assert sum(parse_opening_hours(text) is not None for text in texts) >= 0.9 * len(texts)


def test_the_open_data_gives_the_complete_directory(session, services, open_data_directory):
    catalog = read_catalog()
    load_catalog(session, catalog, services.clock.now())
    import_path(session, open_data_directory, catalog.stages, services.media_store)
    row = publish_content_package(session, services.clock.now()).package
    resources = decompress_package(row.archive).resources

    official_counts = Counter(item.category for item in resources if item.official)
    assert len(resources) >= 7000
    assert row.size_bytes <= 1_000_000
    assert official_counts["public_hostel"] == 78
    assert official_counts["emergency_department"] == 14
    assert official_counts["out_of_hours"] == 100
    assert {item.id for item in catalog.resources} <= {item.id for item in resources}
