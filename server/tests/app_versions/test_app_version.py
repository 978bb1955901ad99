from vieiro.app_versions.schemas import AppRelease
from vieiro.app_versions.service import set_app_release

STORE_URL = "https://store.example.org/vieiro"


def test_no_platform_is_listed_before_a_release_is_announced(client):
    assert client.get("/app-version").json() == {}


def test_latest_release_is_listed_for_its_platform_only(client, database, clock):
    with database.begin_transaction() as session:
        for version in ("1.9.0", "1.10.0"):
            release = AppRelease(version=version, store_url=STORE_URL)
            set_app_release(session, "ios", release, clock.now())
    assert client.get("/app-version").json() == {
        "ios": {"version": "1.10.0", "storeUrl": STORE_URL}
    }
