"""Keeps a burst of CPU-heavy requests from taking every transaction permit of a process."""

from collections.abc import AsyncIterator
from dataclasses import dataclass

import anyio
from fastapi import Request


@dataclass(frozen=True)
class ConcurrencyLimit:
    """List acquire_permit in the route decorator, so that it precedes the transaction."""

    name: str
    max_count: int

    async def acquire_permit(self, request: Request) -> AsyncIterator[None]:
        semaphores: dict[str, anyio.Semaphore] = request.app.state.limit_semaphores
        async with semaphores.setdefault(self.name, anyio.Semaphore(self.max_count)):
            yield
