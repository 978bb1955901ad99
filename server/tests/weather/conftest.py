import asyncio
import threading

import pytest
from pydantic import SecretStr

from tests.fakes import FakeCache
from tests.weather.provider import MockProvider
from vieiro.weather.meteogalicia.source import MeteoGaliciaSource
from vieiro.weather.source import WeatherPlace

PORTOMARIN = WeatherPlace("Portomarín", "27049", 42.8, -7.6)


@pytest.fixture
def provider():
    with MockProvider() as provider:
        threading.Thread(target=provider.serve_forever, args=[0.01], daemon=True).start()
        yield provider
        provider.can_respond.set()
        provider.shutdown()


@pytest.fixture
def fetch_snapshots(provider, clock):
    """Each concurrent request gets its own source on one cache, as server processes do."""
    cache = FakeCache(clock)

    def fetch_snapshots(count, place=PORTOMARIN, api_key=None, timeout_s=30):
        secret = api_key and SecretStr(api_key)
        sources = [
            MeteoGaliciaSource(provider.url, secret, cache, clock, timeout_s) for _ in range(count)
        ]

        async def fetch_all():
            return await asyncio.gather(*(source.fetch_snapshot(place) for source in sources))

        return asyncio.run(fetch_all())

    return fetch_snapshots


@pytest.fixture
def fetch_snapshot(fetch_snapshots):
    return lambda **options: fetch_snapshots(1, **options)[0]
