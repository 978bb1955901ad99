"""Size limits of imported files, checked before their content is parsed."""

import zipfile
from pathlib import Path

from vieiro.importers.errors import FileError

MEGABYTE = 1_000_000
MAX_FILE_COUNT = 5000
MAX_TRACK_BYTES = 20 * MEGABYTE
MAX_PHOTO_BYTES = 25 * MEGABYTE
MAX_TABLE_BYTES = 50 * MEGABYTE
MAX_JSON_BYTES = 100 * MEGABYTE
MAX_OSM_BYTES = 300 * MEGABYTE
MAX_ROW_COUNT = 500_000
MAX_COLUMN_COUNT = 200
MAX_TEXT_LENGTH = 2000


def check_file_size(path: Path, max_bytes: int) -> None:
    _check_size("the file is", path.stat().st_size, max_bytes)


def check_archive_size(path: Path, max_bytes: int) -> None:
    """zipfile stops reading a member at its declared size, so the declared sizes are a bound."""
    try:
        with zipfile.ZipFile(path) as archive:
            size_bytes = sum(member.file_size for member in archive.infolist())
    except zipfile.BadZipFile as error:
        raise FileError(f"the file is not a valid {path.suffix} archive") from error
    _check_size("the archive expands to", size_bytes, max_bytes)


def _check_size(subject: str, size_bytes: int, max_bytes: int) -> None:
    if size_bytes > max_bytes:
        raise FileError(
            f"{subject} {size_bytes / MEGABYTE:.1f} MB; the limit is {max_bytes // MEGABYTE} MB"
        )
