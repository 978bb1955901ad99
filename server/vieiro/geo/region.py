"""The area in which positions are accepted."""

from typing import NamedTuple


class Bounds(NamedTuple):
    south: float
    west: float
    north: float
    east: float

    def contains(self, lat: float, lng: float) -> bool:
        return self.south <= lat <= self.north and self.west <= lng <= self.east


# Galicia, with a margin for the stages that start in León, Zamora, Asturias and Portugal.
REGION_BOUNDS = Bounds(south=41.6, west=-9.4, north=43.9, east=-6.5)
