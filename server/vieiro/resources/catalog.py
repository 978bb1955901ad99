"""Passes the catalog through the merge as one more dataset."""

from collections.abc import Iterable

from sqlalchemy import select
from sqlalchemy.orm import Session

from vieiro.catalog.schemas import Catalog, CatalogResource
from vieiro.content.locking import lock_content
from vieiro.resources.models import MunicipalityRow, SettlementRow
from vieiro.resources.rebuilding import rebuild_resources
from vieiro.resources.records import retire_records, store_records, store_source
from vieiro.resources.schemas import Dataset, Record, ResourceFields

CATALOG_DATASET = Dataset("catalog", "curated")


def load_catalog_resources(session: Session, catalog: Catalog) -> None:
    """Store the catalog's sources, municipalities, villages and resources. Imports are kept."""
    lock_content(session)
    for source in catalog.sources:
        store_source(session, source)
    for municipality in catalog.municipalities:
        session.merge(MunicipalityRow(id=municipality.id, name=municipality.name))
    villages = [village for stage in catalog.stages for village in stage.villages]
    has_new_villages = _replace_villages(session, ((v.name, v.lat, v.lng) for v in villages))

    changes = store_records(session, CATALOG_DATASET, map(_build_record, catalog.resources))
    retire_records(session, CATALOG_DATASET, changes.absent_keys)
    if has_new_villages or any(changes):
        rebuild_resources(session)


def _replace_villages(session: Session, villages: Iterable[tuple[str, float, float]]) -> bool:
    """Return whether the stored villages changed."""
    rows = session.scalars(select(SettlementRow).where(SettlementRow.is_from_catalog))
    rows_by_village = {(row.name, row.lat, row.lng): row for row in rows}
    changed_villages = set(villages) ^ rows_by_village.keys()
    for name, lat, lng in changed_villages:
        if row := rows_by_village.get((name, lat, lng)):
            session.delete(row)
        else:
            session.add(SettlementRow(is_from_catalog=True, name=name, lat=lat, lng=lng))
    return bool(changed_villages)


def _build_record(resource: CatalogResource) -> Record:
    values = resource.model_dump(include=set(ResourceFields.model_fields))
    values["phones"] = [
        phone for phone in [resource.phone, *(resource.other_phones or [])] if phone
    ]
    stated_values = {name: value for name, value in values.items() if value not in ("", [], {})}
    return Record(
        key=resource.id,
        fields=ResourceFields.model_validate(stated_values),
        source_ids=tuple(resource.source_ids),
        date=resource.updated_at.date(),
        external_ids=tuple(resource.external_ids),
        fixed_id=resource.id,
    )
