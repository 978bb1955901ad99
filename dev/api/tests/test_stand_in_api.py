import secrets
import socket
import threading
from concurrent.futures import ThreadPoolExecutor

import httpx
import pytest
import uvicorn

from dev.api.api_mode import add_api_mode_switch
from dev.api.app import create_dev_app
from dev.api.databases import create_memory_database
from dev.api.seeding import seed_database
from dev.api.services import create_dev_services
from vieiro.settings import Settings


@pytest.fixture(scope="module")
def base_url(tmp_path_factory):
    settings = Settings(
        _env_file=None,
        redis_url=None,
        secret_key=secrets.token_hex(32),
        media_directory=tmp_path_factory.mktemp("media"),
        cors_origins=["http://preview.test"],
    )
    services = create_dev_services(settings, create_memory_database())
    seed_database(services, open_data_directory=None)
    app = create_dev_app(settings, services)
    add_api_mode_switch(app)
    server = uvicorn.Server(uvicorn.Config(app, log_level="critical"))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        thread = threading.Thread(target=server.run, args=([listener],))
        thread.start()
        yield f"http://127.0.0.1:{listener.getsockname()[1]}"
        server.should_exit = True
        thread.join()


@pytest.fixture
def client(base_url):
    with httpx.Client(base_url=base_url, timeout=60, trust_env=False) as client:
        yield client
        client.put("/stand-in/mode", json={"mode": "normal"}).raise_for_status()


def test_concurrent_requests_share_the_seeded_database(client):
    with ThreadPoolExecutor(max_workers=50) as executor:
        responses = executor.map(client.get, ["/content/version"] * 100)

    assert {response.json()["version"] for response in responses} == {1}


def test_slow_mode_outlasts_a_shorter_timeout(client):
    client.put("/stand-in/mode", json={"mode": "slow", "delayS": 1})

    with pytest.raises(httpx.ReadTimeout):
        client.get("/health", timeout=0.1)


def test_offline_mode_drops_the_connection(client):
    client.put("/stand-in/mode", json={"mode": "offline"})

    with pytest.raises(httpx.RemoteProtocolError):
        client.get("/health")


def test_refusing_mode_sends_an_error_that_the_preview_may_read(client):
    client.put("/stand-in/mode", json={"mode": "refusing"})

    response = client.get("/health", headers={"Origin": "http://preview.test"})

    assert response.status_code == 503
    assert response.headers["Access-Control-Allow-Origin"] == "http://preview.test"
