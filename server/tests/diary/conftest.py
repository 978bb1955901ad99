import pytest


@pytest.fixture
def client(client, pilgrim):
    """Sends the pilgrim's token."""
    client.headers.update(pilgrim.headers)
    return client
