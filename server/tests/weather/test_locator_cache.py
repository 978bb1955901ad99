import asyncio

import anyio

from vieiro.content.package_cache import PackageCache
from vieiro.weather.locator_cache import LocatorCache


def test_concurrent_first_requests_share_one_locator(guide, database):
    guide.load_and_publish()

    async def get_locators():
        semaphore = anyio.Semaphore(5)
        content = await PackageCache(database, semaphore).get_latest()
        cache = LocatorCache(database, semaphore)
        return await asyncio.gather(*(cache.get_locator(content) for _ in range(5)))

    assert len(set(asyncio.run(get_locators()))) == 1
