"""Builds the parts of the content package that come from merged resources."""

import datetime as dt
from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.content.schemas import Municipality, Placement, Resource, Source, Stage, StagePhoto
from vieiro.media.keys import MEDIA_URL_PREFIX
from vieiro.resources.boundaries import list_package_municipalities
from vieiro.resources.categories import CARE_CATEGORIES, RESOURCE_TYPES
from vieiro.resources.models import PhotoRow, ResourceRow, SourceRow
from vieiro.resources.placements import compute_placements
from vieiro.resources.town_aliases import add_town_aliases

COORDINATE_DECIMALS = 5


@dataclass(frozen=True)
class ResourceContent:
    resources: list[Resource]
    stage_photos: list[StagePhoto]
    municipalities: list[Municipality]
    sources: list[Source]


def build_resource_content(
    session: Session, stages: Sequence[Stage], today: dt.date
) -> ResourceContent:
    photos = session.scalars(select(PhotoRow).order_by(PhotoRow.id)).all()
    stage_ids = {stage.id for stage in stages}
    return ResourceContent(
        resources=_list_package_resources(session, stages, photos, today),
        stage_photos=[
            StagePhoto(stage_id=photo.stage_id, url=get_photo_url(photo), credit=photo.credit)
            for photo in photos
            if photo.stage_id is not None and photo.stage_id in stage_ids
        ],
        municipalities=list_package_municipalities(session, stages),
        sources=[
            Source.model_validate(row) for row in session.scalars(select(SourceRow).order_by("id"))
        ],
    )


def get_photo_url(photo: PhotoRow) -> str:
    return MEDIA_URL_PREFIX + photo.media_key


def _list_package_resources(
    session: Session, stages: Sequence[Stage], photos: Sequence[PhotoRow], today: dt.date
) -> list[Resource]:
    photos_by_resource_id = defaultdict(list)
    for photo in photos:
        photos_by_resource_id[photo.resource_id].append(photo)
    query = select(ResourceRow).where(~ResourceRow.is_retired, ~ResourceRow.is_hidden)
    rows = session.scalars(query).all()
    # Two thirds of the rows are far from every stage, so only the others' fields are validated.
    coordinates = [(row.get_value("lat"), row.get_value("lng")) for row in rows]
    former_ids = _group_former_ids(session)
    resources = [
        build_package_resource(
            row, placements, photos_by_resource_id.get(row.id, []), former_ids.get(row.id), today
        )
        for row, placements in zip(rows, compute_placements(stages, coordinates), strict=True)
        if placements or _is_published_everywhere(row)
    ]
    add_town_aliases(resources, (village for stage in stages for village in stage.villages))
    # Neighbours in this order share most of their text, which shrinks the gzipped package.
    return sorted(resources, key=lambda item: (item.category, item.town or "", item.lat, item.id))


def _group_former_ids(session: Session) -> dict[str, list[str]]:
    """Return the ids of merged resources by the id of their successor."""
    query = select(ResourceRow.id, ResourceRow.merged_into_id).order_by(ResourceRow.id)
    former_ids = defaultdict(list)
    for row in session.execute(query.where(ResourceRow.merged_into_id.is_not(None))):
        former_ids[row.merged_into_id].append(row.id)
    return former_ids


def _is_published_everywhere(row: ResourceRow) -> bool:
    is_official_hostel = row.category == "public_hostel" and bool(row.get_value("official"))
    return row.is_curated or is_official_hostel or row.category in CARE_CATEGORIES


def build_package_resource(
    row: ResourceRow,
    placements: list[Placement],
    photos: Sequence[PhotoRow],
    former_ids: list[str] | None,
    today: dt.date,
) -> Resource:
    fields = row.build_fields()
    phones = fields.phones or []
    source_time = dt.datetime.combine(row.source_date, dt.time(), dt.UTC)
    return Resource(
        id=row.id,
        type=RESOURCE_TYPES[fields.category],
        category=fields.category,
        name=fields.name or {},
        description=fields.description or {},
        lat=round(fields.lat, COORDINATE_DECIMALS),
        lng=round(fields.lng, COORDINATE_DECIMALS),
        address=fields.address or "",
        phone=phones[0] if phones else None,
        opening_hours={} if fields.schedule else fields.opening_hours or {},
        facilities=fields.facilities or [],
        photo_urls=[get_photo_url(photo) for photo in photos],
        official=bool(fields.official),
        updated_at=max(source_time, row.corrected_at or source_time),
        source_ids=row.source_ids,
        placements=placements,
        town=fields.town,
        aliases=fields.aliases,
        other_phones=phones[1:] or None,
        website=fields.website,
        photo_credits=[photo.credit for photo in photos] or None,
        bed_count=fields.bed_count,
        price_eur=fields.price_eur,
        price_date=fields.price_date,
        rules=fields.rules,
        season=fields.season,
        schedule=fields.schedule,
        reported_closed=fields.is_closed_on(today) or None,
        approximate_position=fields.approximate_position or None,
        former_ids=former_ids,
    )
