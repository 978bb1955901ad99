"""Presents the working copy of the routes and stages to editors."""

from sqlalchemy.orm import Session
from sqlalchemy.orm.attributes import flag_modified

from vieiro.content.fields import RouteFields, StageFields
from vieiro.content.models import RouteRow, StageRow
from vieiro.content.service import update_stage
from vieiro.editor.guide.schemas import RouteDraft, StageDraft, StageSummary, StageUpdate
from vieiro.editor.photos.service import list_gallery, replace_gallery
from vieiro.editor.translations import LANGUAGES, list_missing_languages
from vieiro.services import Services


def build_route_draft(row: RouteRow) -> RouteDraft:
    return RouteDraft(
        id=row.id,
        revision=row.revision,
        fields=RouteFields.model_validate(row),
        source_fields=RouteFields.model_validate(row.catalog_values),
        stage_count=len(row.stage_ids),
        missing_languages=(
            list_missing_languages(row.name, row.description, row.notes)
            if row.description
            else list(LANGUAGES)
        ),
    )


def build_stage_summary(row: StageRow) -> StageSummary:
    return StageSummary(
        id=row.id,
        route_id=row.route_id,
        variant_id=row.variant_id,
        order=row.order,
        revision=row.revision,
        fields=StageFields.model_validate(row),
        missing_languages=(
            list_missing_languages(row.description) if row.description else list(LANGUAGES)
        ),
    )


def build_stage_draft(session: Session, row: StageRow) -> StageDraft:
    return StageDraft(
        **dict(build_stage_summary(row)),
        source_fields=StageFields.model_validate(row.catalog_values),
        photos=list_gallery(session, stage_id=row.id),
    )


def save_stage(
    session: Session, services: Services, stage_id: str, update: StageUpdate
) -> StageRow:
    now = services.clock.now()
    row = update_stage(session, stage_id, update.fields, update.revision, now)
    if update.photos is not None:
        # The gallery is in another table; this UPDATE puts it under the stage's revision.
        row.updated_at = now
        flag_modified(row, "updated_at")
        session.flush()
        replace_gallery(session, services.media_store, update.photos, stage_id=row.id)
    return row
