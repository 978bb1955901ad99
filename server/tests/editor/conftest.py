import pytest
from fastapi.testclient import TestClient


@pytest.fixture
def editor_client(app, editor):
    with TestClient(app, headers=editor.headers) as client:
        yield client


@pytest.fixture
def published_guide(guide):
    guide.load_and_publish()
    return guide
