from dataclasses import dataclass
from typing import Protocol

from vieiro.weather.schemas import WeatherSnapshot


@dataclass(frozen=True)
class WeatherPlace:
    name: str
    municipality_id: str
    lat: float
    lng: float

    @property
    def key(self) -> str:
        return f"{self.municipality_id}:{self.lat:.2f},{self.lng:.2f}"


class WeatherSource(Protocol):
    async def fetch_snapshot(self, place: WeatherPlace) -> WeatherSnapshot:
        """Raises ServiceUnavailableError when there is neither a new nor a stored forecast."""
