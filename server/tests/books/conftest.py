import pytest


@pytest.fixture
def client(client, pilgrim):
    client.headers.update(pilgrim.headers)
    return client
