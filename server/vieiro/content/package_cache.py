"""Keeps the latest published version in the memory of an API process."""

import math
import time
from typing import Annotated, cast

import anyio
from fastapi import Depends, Request
from fastapi.concurrency import run_in_threadpool

from vieiro.content.archive import find_latest_package
from vieiro.content.published import PublishedContent
from vieiro.content.schemas import ContentVersion
from vieiro.database import Database
from vieiro.errors import NotFoundError

VERSION_TTL_S = 0.1


class PackageCache:
    """Queries the latest version at most once per VERSION_TTL_S, and loads each version once."""

    def __init__(self, database: Database, transaction_semaphore: anyio.Semaphore) -> None:
        self._database = database
        self._transaction_semaphore = transaction_semaphore
        self._refresh_lock = anyio.Lock()
        self._content: PublishedContent | None = None
        self._expires_at = -math.inf

    async def find_latest(self) -> PublishedContent | None:
        requested_at = time.monotonic()
        if requested_at >= self._expires_at:
            async with self._refresh_lock:
                # Another request may have refreshed the content while this one waited.
                if requested_at >= self._expires_at:
                    async with self._transaction_semaphore:
                        await run_in_threadpool(self._refresh)
        return self._content

    async def get_latest(self) -> PublishedContent:
        content = await self.find_latest()
        if content is None:
            raise NotFoundError("No content package has been published", code="not_published")
        return content

    def _refresh(self) -> None:
        started_at = time.monotonic()
        with self._database.begin_transaction() as session:
            row = find_latest_package(session)
            if row is None:
                self._content = None
            elif self._content is None or self._content.version.sha256 != row.sha256:
                self._content = PublishedContent(ContentVersion.model_validate(row), row.archive)
        self._expires_at = started_at + VERSION_TTL_S


def get_package_cache(request: Request) -> PackageCache:
    return cast(PackageCache, request.app.state.package_cache)


async def get_published_content(request: Request) -> PublishedContent:
    return await get_package_cache(request).get_latest()


async def find_published_content(request: Request) -> PublishedContent | None:
    return await get_package_cache(request).find_latest()


# List these before SessionDependency, so that a request never holds two transaction permits.
PublishedContentDependency = Annotated[PublishedContent, Depends(get_published_content)]
OptionalContentDependency = Annotated[PublishedContent | None, Depends(find_published_content)]
