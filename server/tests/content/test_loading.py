import pytest
from pydantic import ValidationError
from sqlalchemy.orm.exc import StaleDataError

from tests.catalog.builders import build_route, build_text
from tests.content.builders import build_first_stage
from vieiro.content.fields import RouteFields, StageFields
from vieiro.content.models import RouteRow, StageRow
from vieiro.content.service import update_route, update_stage
from vieiro.errors import ConflictError


def correct_stage(guide, stage_id, **changes):
    row = guide.get_row(StageRow, stage_id)
    fields = StageFields.model_validate(row).model_copy(update=changes)
    return guide.run(update_stage, stage_id, fields, row.revision)


def correct_route(guide, **changes):
    row = guide.get_row(RouteRow, "coast")
    fields = RouteFields.model_validate(row).model_copy(update=changes)
    return guide.run(update_route, "coast", fields, row.revision)


def test_loading_the_same_catalog_again_keeps_the_revisions(guide):
    guide.load()
    guide.load()
    assert guide.get_row(RouteRow, "coast").revision == 1
    assert guide.get_row(StageRow, "coast-1").revision == 1


def test_correction_survives_while_the_other_fields_follow_the_catalog(guide):
    guide.load()
    correct_stage(guide, "coast-1", official_km=3.8)
    guide.files.write(
        "stages/coast-1.yaml", build_first_stage(official={"km": 3.6, "difficulty": "high"})
    )
    stage = guide.load_and_publish().stages[0]
    assert (stage.km, stage.difficulty) == (3.8, "high")


def test_cleared_value_stays_cleared(guide):
    guide.load()
    correct_stage(guide, "coast-1", difficulty=None)
    assert guide.load_and_publish().stages[0].difficulty is None


def test_correcting_one_language_leaves_the_others_following_the_catalog(guide):
    guide.load()
    correct_route(guide, name=build_text("Coast") | {"de": "Küstenweg"})
    guide.files.write("routes/coast.yaml", build_route(name=build_text("Shore")))
    name = guide.load_and_publish().routes[0].name
    assert (name["de"], name["en"]) == ("Küstenweg", "Shore")


def test_corrected_stage_length_changes_the_route_length(guide):
    guide.load()
    correct_stage(guide, "coast-1", official_km=4.5)
    assert guide.publish().routes[0].length_km == 15.0


def test_stage_removed_from_the_catalog_leaves_the_package(guide):
    guide.load()
    guide.files.write("routes/coast.yaml", build_route())
    assert [stage.id for stage in guide.load_and_publish().stages] == ["coast-1", "coast-2"]


def test_stage_that_returns_to_the_catalog_keeps_its_correction(guide):
    guide.load()
    correct_stage(guide, "coast-2", to_name="Deza Nova")
    guide.files.write("routes/coast.yaml", build_route(stage_ids=["coast-1"]))
    guide.load()
    guide.files.write("routes/coast.yaml", build_route())
    assert guide.load_and_publish().stages[1].to_name == "Deza Nova"


def test_update_from_a_stale_revision_is_a_conflict(guide):
    guide.load()
    fields = RouteFields.model_validate(correct_route(guide, color="#000000"))
    with pytest.raises(ConflictError, match="coast is at revision=2, not at revision=1"):
        guide.run(update_route, "coast", fields, 1)


def test_second_of_two_overlapping_updates_fails(guide, session, clock):
    guide.load()
    row = session.get(RouteRow, "coast")
    fields = RouteFields.model_validate(row).model_copy(update={"color": "#FFFFFF"})
    correct_route(guide, color="#000000")
    with pytest.raises(StaleDataError):
        update_route(session, "coast", fields, 1, clock.now())


def test_route_name_needs_a_language_that_the_others_fall_back_to(guide):
    guide.load()
    values = RouteFields.model_validate(guide.get_row(RouteRow, "coast")).model_dump()
    with pytest.raises(ValidationError, match="es or gl is required"):
        RouteFields.model_validate(values | {"name": {"en": "Coast", "es": " "}})
