"""Lists the resources of the working copy, unpublished and hidden ones included."""

from collections.abc import Iterable

from sqlalchemy import ColumnElement, String, and_, cast, or_, select, true
from sqlalchemy.orm import Session

from vieiro.editor.parameters import fetch_page
from vieiro.editor.resources.schemas import (
    ResourcePage,
    ResourceQuery,
    ResourceStatus,
    ResourceSummary,
)
from vieiro.editor.translations import list_missing_languages
from vieiro.resources.categories import RESOURCE_TYPES
from vieiro.resources.editing import get_resource
from vieiro.resources.models import ResourceRow
from vieiro.resources.text import fold_text

SORT_COLUMNS = {
    "name": ResourceRow.search_text,
    "category": ResourceRow.category,
    "correctedAt": ResourceRow.corrected_at,
}


def search_resources(session: Session, query: ResourceQuery) -> ResourcePage:
    statement = select(ResourceRow).where(
        ResourceRow.merged_into_id.is_(None),
        ResourceRow.is_retired == (query.subset == "retired"),
        build_subset_condition(session, query),
    )
    if query.search:
        words = fold_text(query.search).split() or [query.search]
        matches = [ResourceRow.search_text.contains(word, autoescape=True) for word in words]
        statement = statement.where(or_(and_(*matches), ResourceRow.id == query.search))
    if query.type:
        categories = [name for name, value in RESOURCE_TYPES.items() if value == query.type]
        statement = statement.where(ResourceRow.category.in_(categories))
    if query.sort:
        column = SORT_COLUMNS[query.sort]
        order = column.desc() if query.descending else column.asc()
        statement = statement.order_by(order.nulls_last())
    statement = statement.order_by(
        ResourceRow.is_curated.desc(), ResourceRow.search_text, ResourceRow.id
    )
    rows, total_count = fetch_page(session, statement, query)
    return ResourcePage(items=[summarize_resource(row) for row in rows], total_count=total_count)


def build_subset_condition(session: Session, query: ResourceQuery) -> ColumnElement[bool]:
    match query.subset:
        case "corrected":
            return cast(ResourceRow.corrections, String) != "{}"
        case "untranslated":
            return ResourceRow.id.in_(list_untranslated_resource_ids(session))
        case "hidden":
            return ResourceRow.is_hidden.is_(True)
        case _:
            return true()


def list_untranslated_resource_ids(session: Session) -> list[str]:
    """Returns the visible resources whose description lacks a language."""
    # Few resources have a description; a text match finds them without parsing every row's JSON.
    has_description = or_(
        cast(ResourceRow.merged_fields, String).contains('"description"'),
        cast(ResourceRow.corrections, String).contains('"description"'),
    )
    rows = session.execute(
        select(
            ResourceRow.id, ResourceRow.merged_fields["description"], ResourceRow.corrections
        ).where(has_description, ~ResourceRow.is_retired, ~ResourceRow.is_hidden)
    )
    return [
        resource_id
        for resource_id, description, corrections in rows
        if list_missing_languages(corrections.get("description", description))
    ]


def get_resource_status(row: ResourceRow) -> ResourceStatus:
    if row.is_retired:
        return "retired"
    return "hidden" if row.is_hidden else "visible"


def summarize_resource(row: ResourceRow) -> ResourceSummary:
    fields = row.build_fields()
    return ResourceSummary(
        id=row.id,
        name=fields.signposted_name,
        type=RESOURCE_TYPES[fields.category],
        category=fields.category,
        town=fields.town,
        lat=fields.lat,
        lng=fields.lng,
        status=get_resource_status(row),
        corrected_at=row.corrected_at,
        correction_count=len(row.corrections),
        missing_languages=list_missing_languages(fields.description),
    )


def summarize_linked_resources(
    session: Session, resource_ids: Iterable[str | None]
) -> dict[str | None, ResourceSummary]:
    """Maps each known id to its resource, or to the one that it was merged into."""
    rows = session.scalars(select(ResourceRow).where(ResourceRow.id.in_(set(resource_ids)))).all()
    return {row.id: summarize_resource(get_resource(session, row.id)) for row in rows}
