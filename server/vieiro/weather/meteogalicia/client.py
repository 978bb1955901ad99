"""Calls the provider at most once per cache period, across all requests and server processes."""

import datetime as dt
import logging
import re
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from typing import Any, Generic, TypeVar

import anyio
import httpx
from fastapi.concurrency import run_in_threadpool
from pydantic import BaseModel

from vieiro.cache import Cache
from vieiro.clock import Clock
from vieiro.weather.meteogalicia.values import PARSE_ERRORS, Json

logger = logging.getLogger(__name__)

CACHE_PERIOD = dt.timedelta(minutes=30)
# An expired response is kept this long, to be served while the provider fails.
RETENTION_S = 3 * 24 * 3600
# After a failure, the provider is not called again for this long.
COOLDOWN_S = 60
LOCK_TTL_S = 15
LOCK_POLL_INTERVAL_S = 0.1
LOADING = "loading"

Value = TypeVar("Value")


class Fetched(BaseModel, Generic[Value]):
    fetched_at: dt.datetime
    value: Value


@dataclass(frozen=True)
class Endpoint(Generic[Value]):
    path: str
    model: type[Fetched[Value]]
    parse: Callable[[Json], Value]
    cache_period: dt.timedelta = CACHE_PERIOD


def redact_api_key(record: logging.LogRecord) -> bool:
    record.msg, record.args = re.sub(r"API_KEY=[^&\s]*", "API_KEY=***", record.getMessage()), ()
    return True


# httpx logs the URL of every request, and MeteoSIX takes its key in the query string.
logging.getLogger("httpx").addFilter(redact_api_key)


class ProviderClient:
    def __init__(self, base_url: str, cache: Cache, clock: Clock) -> None:
        self._base_url = base_url
        self._cache = cache
        self._clock = clock
        self._ssl_context = httpx.create_ssl_context()

    async def fetch(
        self, endpoint: Endpoint[Value], subject: str, params: Mapping[str, Any], deadline: float
    ) -> Fetched[Value] | None:
        """Returns a fresh response, else the last good one, else None, by anyio's `deadline`.

        `subject` tells apart the cache entries of one endpoint.
        """
        key = f"weather:{endpoint.path}:{subject}"
        lock_key = f"{key}:lock"
        stored = await self._read(endpoint, key)
        if self._is_fresh(endpoint, stored):
            return stored
        if await run_in_threadpool(self._cache.set_if_absent, lock_key, LOADING, LOCK_TTL_S):
            # The previous holder may have stored a response since the first read.
            is_fresh = self._is_fresh(endpoint, await self._read(endpoint, key))
            if is_fresh or await self._refresh(endpoint, key, params, deadline):
                await run_in_threadpool(self._cache.delete, lock_key)
            else:
                await run_in_threadpool(self._cache.set, lock_key, "failed", COOLDOWN_S)
        else:
            with anyio.CancelScope(deadline=deadline):
                while await run_in_threadpool(self._cache.get, lock_key) == LOADING:
                    await anyio.sleep(LOCK_POLL_INTERVAL_S)
        return await self._read(endpoint, key)

    def _is_fresh(self, endpoint: Endpoint[Value], stored: Fetched[Value] | None) -> bool:
        return stored is not None and self._clock.now() - stored.fetched_at < endpoint.cache_period

    async def _read(self, endpoint: Endpoint[Value], key: str) -> Fetched[Value] | None:
        text = await run_in_threadpool(self._cache.get, key)
        return None if text is None else endpoint.model.model_validate_json(text)

    async def _refresh(
        self, endpoint: Endpoint[Value], key: str, params: Mapping[str, Any], deadline: float
    ) -> bool:
        """Returns whether a new response was stored."""
        try:
            with anyio.fail_after(deadline - anyio.current_time()):
                async with httpx.AsyncClient(
                    base_url=self._base_url, verify=self._ssl_context, timeout=None
                ) as client:
                    response = await client.get(endpoint.path, params=params)
            # raise_for_status would put the URL, and so the API key, in the message.
            if not response.is_success:
                raise ValueError(f"status={response.status_code}")
            value = endpoint.parse(response.json())
            fetched = endpoint.model(fetched_at=self._clock.now(), value=value)
        except (httpx.HTTPError, TimeoutError, *PARSE_ERRORS) as error:
            logger.warning("MeteoGalicia path=%s failed: %r", endpoint.path, error)
            return False
        await run_in_threadpool(self._cache.set, key, fetched.model_dump_json(), RETENTION_S)
        return True
