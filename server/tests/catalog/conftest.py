import pytest

from tests.catalog.builders import CatalogFiles
from vieiro.catalog.reader import read_catalog


@pytest.fixture
def files(tmp_path):
    return CatalogFiles(tmp_path)


@pytest.fixture(scope="session")
def guidebook():
    """The catalog that the repository ships."""
    return read_catalog()
