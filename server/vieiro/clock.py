"""The injected time source and the time zone of all published dates."""

import datetime as dt
from typing import Protocol
from zoneinfo import ZoneInfo

LOCAL_TIME_ZONE = ZoneInfo("Europe/Madrid")


class Clock(Protocol):
    def now(self) -> dt.datetime:
        """Returns the current time in UTC."""


class SystemClock:
    def now(self) -> dt.datetime:
        return dt.datetime.now(dt.UTC)


def to_local_date(timestamp: dt.datetime) -> dt.date:
    return timestamp.astimezone(LOCAL_TIME_ZONE).date()
