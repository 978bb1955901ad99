import os
from pathlib import Path

import pytest

from tests.content.builders import Guide
from tests.importers.builders import Importer


@pytest.fixture
def guide(tmp_path, database, clock):
    guide = Guide(tmp_path / "catalog", database, clock)
    guide.resources = []
    guide.load()
    return guide


@pytest.fixture
def importer(tmp_path, guide, services):
    return Importer(tmp_path / "import", guide, services.media_store)


@pytest.fixture(scope="session")
def open_data_directory():
    if not os.environ.get("OPEN_DATA_DIR"):
        pytest.skip("OPEN_DATA_DIR is not set")
    return Path(os.environ["OPEN_DATA_DIR"])
