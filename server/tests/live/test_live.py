import asyncio
import dataclasses
from contextlib import asynccontextmanager, contextmanager

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import make_url
from starlette.websockets import WebSocketDisconnect

from tests.conftest import REDIS_URL
from tests.fakes import FakeCache
from vieiro.app import create_app
from vieiro.cache import RedisCache
from vieiro.changes import announce_change
from vieiro.database import Database, create_database_engine
from vieiro.live.hub import ChangeHub, Subscriber

ALL_TOPICS = ["content", "events", "offers", "personal_routes"]


@contextmanager
def open_socket(client, access_token=None):
    """Consumes the first hint, which shows that the subscription is in place."""
    with client.websocket_connect("/live") as socket:
        socket.send_json({"accessToken": access_token})
        assert socket.receive_json() == {"topics": ALL_TOPICS}
        yield socket


def announce(services, topic, user_id=None):
    with services.database.begin_transaction() as session:
        announce_change(session, services.cache, topic, user_id)


def test_public_change_reaches_every_socket(client, services, pilgrim):
    with open_socket(client) as anonymous, open_socket(client, pilgrim.access_token) as signed_in:
        announce(services, "offers")
        assert anonymous.receive_json() == signed_in.receive_json() == {"topics": ["offers"]}


def test_personal_change_reaches_its_owner(client, services, pilgrim):
    with open_socket(client, pilgrim.access_token) as socket:
        announce(services, "personal_routes", pilgrim.id)
        assert socket.receive_json() == {"topics": ["personal_routes"]}


def test_personal_change_skips_other_users(client, services, pilgrim, other_pilgrim):
    with open_socket(client, other_pilgrim.access_token) as socket:
        announce(services, "personal_routes", pilgrim.id)
        announce(services, "events")
        assert socket.receive_json() == {"topics": ["events"]}


def test_socket_works_after_the_last_one_has_closed(client, services):
    with open_socket(client):
        pass
    with open_socket(client) as socket:
        announce(services, "content")
        assert socket.receive_json() == {"topics": ["content"]}


@pytest.mark.parametrize("message", ['{"accessToken": "not-a-token"}', "hello", "[]"])
def test_invalid_handshake_closes_the_socket(client, message):
    with client.websocket_connect("/live") as socket, pytest.raises(WebSocketDisconnect) as error:
        socket.send_text(message)
        socket.receive_json()
    assert error.value.code == 1008


def test_handshake_without_the_database_tells_the_client_to_try_later(settings, services, pilgrim):
    engine = create_database_engine(str(make_url(settings.database_url).set(database="missing")))
    app = create_app(settings, dataclasses.replace(services, database=Database(engine)))
    with (
        TestClient(app).websocket_connect("/live") as socket,
        pytest.raises(WebSocketDisconnect) as error,
    ):
        socket.send_json({"accessToken": pilgrim.access_token})
        socket.receive_json()
    assert error.value.code == 1013


def test_change_crosses_server_processes_through_redis(settings, services, namespace):
    listening, announcing = (
        dataclasses.replace(services, cache=RedisCache(REDIS_URL, namespace)) for _ in range(2)
    )
    with TestClient(create_app(settings, listening)) as client, open_socket(client) as socket:
        announce(announcing, "offers")
        assert socket.receive_json() == {"topics": ["offers"]}


def test_idle_subscriber_gets_a_heartbeat():
    assert asyncio.run(Subscriber(None).wait_for_topics(0.01)) == []


def test_hub_subscribes_again_after_a_cache_outage(clock):
    failures = [ConnectionError("first subscription fails")]

    class FlakyCache(FakeCache):
        @asynccontextmanager
        async def subscribe(self, channel):
            if failures:
                raise failures.pop()
            async with super().subscribe(channel) as messages:
                yield messages

    async def receive_topics():
        with ChangeHub(FlakyCache(clock)).subscribe(None) as subscriber:
            return await subscriber.wait_for_topics(20)

    assert asyncio.run(receive_topics()) == ALL_TOPICS
