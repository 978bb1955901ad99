"""Keeps the PlaceLocator of the latest published version in the memory of an API process."""

import anyio
from fastapi.concurrency import run_in_threadpool

from vieiro.content.published import PublishedContent
from vieiro.database import Database
from vieiro.weather.places import PlaceLocator


class LocatorCache:
    """Builds each version's locator once, however many requests arrive meanwhile."""

    def __init__(self, database: Database, transaction_semaphore: anyio.Semaphore) -> None:
        self._database = database
        self._transaction_semaphore = transaction_semaphore
        self._lock = anyio.Lock()
        self._content: PublishedContent | None = None
        self._locator: PlaceLocator | None = None

    async def get_locator(self, content: PublishedContent) -> PlaceLocator:
        async with self._lock:
            if self._locator is None or self._content is not content:
                async with self._transaction_semaphore:
                    self._locator = await run_in_threadpool(self._build_locator, content)
                self._content = content
            return self._locator

    def _build_locator(self, content: PublishedContent) -> PlaceLocator:
        with self._database.begin_transaction() as session:
            return PlaceLocator(session, content.package.stages)
