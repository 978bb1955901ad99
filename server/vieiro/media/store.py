"""Storage of photos and other uploaded files."""

import asyncio
import errno
import logging
import os
import re
import shutil
import uuid
from contextlib import suppress
from pathlib import Path
from typing import Protocol

import aiofiles
import aiofiles.os

from vieiro.errors import NotFoundError, ServiceUnavailableError, StorageFullError

logger = logging.getLogger(__name__)

STORAGE_FULL_ERRNOS = (errno.ENOSPC, errno.EDQUOT, errno.EFBIG)
KEY_PATTERN = re.compile(r"[\w-][\w.-]{0,199}(/[\w-][\w.-]{0,199})*", re.ASCII)


class MediaStore(Protocol):
    """A key is a relative path with forward slashes, for example content/<sha256>.jpg."""

    async def save(self, key: str, content: bytes) -> None:
        """Stores content atomically: a reader sees the old file or the whole new one."""

    async def read(self, key: str) -> bytes:
        """Raises NotFoundError when key does not exist."""

    async def delete(self, key: str) -> None:
        """Succeeds when key does not exist."""

    async def delete_directory(self, key: str) -> None:
        """Deletes every file under key. Succeeds when there is none."""


def sync_directory(directory: Path) -> None:
    descriptor = os.open(directory, os.O_RDONLY)
    try:
        os.fsync(descriptor)
    finally:
        os.close(descriptor)


async def write_file_atomically(path: Path, content: bytes) -> None:
    """Returns once the content and the name are on disk, because the caller then commits."""
    temporary_path = path.with_name(f".{uuid.uuid4().hex}.tmp")
    await aiofiles.os.makedirs(path.parent, exist_ok=True)
    try:
        async with aiofiles.open(temporary_path, "wb") as file:
            await file.write(content)
            await file.flush()
            await asyncio.to_thread(os.fsync, file.fileno())
        await aiofiles.os.replace(temporary_path, path)
    finally:
        temporary_path.unlink(missing_ok=True)
    await asyncio.to_thread(sync_directory, path.parent)


class FileMediaStore:
    def __init__(self, root_directory: Path) -> None:
        self._root_directory = root_directory

    async def save(self, key: str, content: bytes) -> None:
        path = self._resolve_path(key)
        try:
            await write_file_atomically(path, content)
        except OSError as error:
            logger.error("Saving key=%s failed: %s", key, error)
            if error.errno in STORAGE_FULL_ERRNOS:
                raise StorageFullError("MEDIA_DIRECTORY has no space left") from error
            raise ServiceUnavailableError(
                f"MEDIA_DIRECTORY is not writable: {error.strerror}"
            ) from error

    async def read(self, key: str) -> bytes:
        try:
            async with aiofiles.open(self._resolve_path(key), "rb") as file:
                return await file.read()
        except FileNotFoundError as error:
            raise NotFoundError(f"Media file {key} does not exist") from error

    async def delete(self, key: str) -> None:
        with suppress(FileNotFoundError):
            await aiofiles.os.remove(self._resolve_path(key))

    async def delete_directory(self, key: str) -> None:
        with suppress(FileNotFoundError):
            await asyncio.to_thread(shutil.rmtree, self._resolve_path(key))

    def _resolve_path(self, key: str) -> Path:
        if not KEY_PATTERN.fullmatch(key):
            raise ValueError(f"key={key!r} is not a relative path inside the media directory")
        return self._root_directory / key
