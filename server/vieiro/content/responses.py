"""HTTP responses for bytes that are already in memory."""

import gzip
import re
from http import HTTPStatus

from fastapi import Request, Response

from vieiro.errors import VieiroError

# RFC 9110 lets a server ignore any Range header, so a list of ranges gets the whole file.
SINGLE_RANGE_PATTERN = re.compile(r"bytes=(\d{0,18})-(\d{0,18})", re.ASCII)
GZIP_ACCEPTED_PATTERN = re.compile(r"\bgzip\b(?!\s*;\s*q=0(\.0*)?\s*(,|$))", re.IGNORECASE)
ARCHIVE_MEDIA_TYPE = "application/octet-stream"


class RangeNotSatisfiableError(VieiroError):
    status_code = 416
    code = "range_not_satisfiable"


def parse_range(header: str, size_bytes: int) -> range | None:
    """Returns the requested byte offsets, or None when header is to be ignored."""
    match = SINGLE_RANGE_PATTERN.fullmatch(header)
    if match is None or not any(match.groups()):
        return None
    first, last = match.groups()
    if first:
        offsets = range(int(first), min(int(last) + 1, size_bytes) if last else size_bytes)
    else:
        offsets = range(max(0, size_bytes - int(last)), size_bytes)
    if not offsets:
        raise RangeNotSatisfiableError(
            f"Range {header} is outside the package of {size_bytes} bytes",
            headers={"Content-Range": f"bytes */{size_bytes}"},
        )
    return offsets


def build_resumable_response(request: Request, content: bytes, etag: str) -> Response:
    headers = {"ETag": etag, "Accept-Ranges": "bytes", "Cache-Control": "no-cache, no-transform"}
    if request.headers.get("If-None-Match") == etag:
        return Response(status_code=HTTPStatus.NOT_MODIFIED, headers=headers)

    # A partial download of another version gets the whole file, so versions are never joined.
    is_same_version = request.headers.get("If-Range", etag) == etag
    offsets = (
        parse_range(request.headers.get("Range", ""), len(content)) if is_same_version else None
    )
    if offsets is None:
        return Response(content, headers=headers, media_type=ARCHIVE_MEDIA_TYPE)

    headers["Content-Range"] = f"bytes {offsets[0]}-{offsets[-1]}/{len(content)}"
    part = content[offsets.start : offsets.stop]
    return Response(part, HTTPStatus.PARTIAL_CONTENT, headers, ARCHIVE_MEDIA_TYPE)


def build_json_response(request: Request, gzipped_json: bytes) -> Response:
    headers = {"Vary": "Accept-Encoding", "Cache-Control": "no-cache"}
    if not GZIP_ACCEPTED_PATTERN.search(request.headers.get("Accept-Encoding", "")):
        return Response(gzip.decompress(gzipped_json), 200, headers, "application/json")
    return Response(gzipped_json, 200, {**headers, "Content-Encoding": "gzip"}, "application/json")
