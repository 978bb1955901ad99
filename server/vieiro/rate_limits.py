"""Fixed-window rate limits that all server processes share."""

import hashlib
from dataclasses import dataclass

from fastapi.requests import HTTPConnection

from vieiro.cache import Cache
from vieiro.errors import RateLimitError


@dataclass(frozen=True)
class RateLimit:
    """Allows max_count attempts per subject (a user id, an address) in each window."""

    name: str
    max_count: int
    window_s: int

    def count_attempt(self, cache: Cache, subject: str) -> None:
        """Raises RateLimitError when subject has exceeded the limit."""
        if cache.increment(self._build_key(subject), self.window_s) > self.max_count:
            raise RateLimitError(
                f"The limit {self.name} allows {self.max_count} attempts in {self.window_s} s",
                retry_after_s=self.window_s,
            )

    def reset_attempts(self, cache: Cache, subject: str) -> None:
        cache.delete(self._build_key(subject))

    def _build_key(self, subject: str) -> str:
        # The digest keeps e-mail and IP addresses out of the cache.
        return f"rate-limit:{self.name}:{hashlib.sha256(subject.encode()).hexdigest()}"


def get_client_address(connection: HTTPConnection) -> str:
    """A whole hostel shares one address, so a limit on it must be generous."""
    return connection.client.host if connection.client else "unknown"
