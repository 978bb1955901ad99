"""Decides how long a photo outlives its removal from the guide."""

import datetime as dt
import gzip

from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.content.archive import list_packages
from vieiro.content.schemas import ContentPackage, StagePhoto
from vieiro.resources.models import PhotoRow
from vieiro.resources.publishing import get_photo_url
from vieiro.schemas import ApiModel

# Within this period an editor can undo a removal by restoring the replaced package.
RETENTION_PERIOD = dt.timedelta(days=7)


class ResourcePhotos(ApiModel):
    photo_urls: list[str]


class PackagePhotos(ApiModel):
    """The part of a ContentPackage that links to photos. Skipping the rest saves time."""

    resources: list[ResourcePhotos]
    stage_photos: list[StagePhoto]


def list_retained_photo_urls(session: Session, now: dt.datetime) -> set[str]:
    """Returns the photos of the galleries, and of the packages served within RETENTION_PERIOD."""
    urls = {get_photo_url(row) for row in session.scalars(select(PhotoRow))}
    for row in list_packages(session):
        package = PackagePhotos.model_validate_json(gzip.decompress(row.archive))
        urls.update(url for resource in package.resources for url in resource.photo_urls)
        urls.update(photo.url for photo in package.stage_photos)
        if row.published_at < now - RETENTION_PERIOD:
            break
    return urls


def remove_expired_photos(session: Session, package: ContentPackage, now: dt.datetime) -> None:
    """Removes from an earlier package the links to files that pruning may have deleted."""
    urls = list_retained_photo_urls(session, now)
    package.stage_photos = [photo for photo in package.stage_photos if photo.url in urls]
    for resource in package.resources:
        photos = zip(resource.photo_urls, resource.photo_credits or [], strict=True)
        retained_photos = [(url, credit) for url, credit in photos if url in urls]
        resource.photo_urls = [url for url, _ in retained_photos]
        resource.photo_credits = [credit for _, credit in retained_photos] or None
