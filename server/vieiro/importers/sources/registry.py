"""The formats of tables and JSON files. A file takes the first whose columns it has."""

from vieiro.importers.sources import editors, health, landmarks, lodging, osm, reference
from vieiro.importers.sources.open_pilgrimages import OPEN_PILGRIMAGES_FORMAT

FORMATS = [
    lodging.HOSTEL_LIST_FORMAT,
    lodging.REAT_CONTACTS_FORMAT,
    lodging.REAT_MAP_FORMAT,
    lodging.REAT_DIRECTORY_FORMAT,
    health.SERGAS_FORMAT,
    health.DEFIBRILLATOR_FORMAT,
    osm.SHOPS_FORMAT,
    OPEN_PILGRIMAGES_FORMAT,
    landmarks.MONUMENT_FORMAT,
    landmarks.STATION_FORMAT,
    reference.BOUNDARY_FORMAT,
    reference.SETTLEMENT_FORMAT,
    reference.HOSTEL_LINK_FORMAT,
    editors.PLACE_LIST_FORMAT,
    editors.PHOTO_MANIFEST_FORMAT,
]
