import datetime as dt

from tests.content.builders import build_festival
from vieiro.events.models import EventRow
from vieiro.events.schemas import EventFields
from vieiro.events.service import update_event


def list_event_ids(package):
    return [event.id for event in package.events]


def correct_event(guide, event_id, **changes):
    row = guide.get_row(EventRow, event_id)
    fields = EventFields.model_validate(row).model_copy(update=changes)
    guide.run(update_event, event_id, fields, row.revision)


def test_festival_becomes_an_unconfirmed_all_day_event_on_its_stage(guide):
    guide.festivals = [build_festival()]
    event = guide.load_and_publish().events[0]
    assert event.starts_at.isoformat() == "2027-07-24T22:00:00+00:00"
    assert event.ends_at.isoformat() == "2027-07-25T21:59:59+00:00"
    assert (event.all_day, event.date_confirmed, event.stage_ids) == (True, False, ["coast-1"])


def test_only_the_coming_18_months_are_expanded(guide):
    guide.festivals = [build_festival(rule={"date": "12-01"})]
    assert list_event_ids(guide.load_and_publish()) == ["apple-fair-2027"]


def test_festival_in_progress_since_last_year_is_included(guide):
    guide.festivals = [build_festival(rule={"date": "12-31", "duration_days": 200})]
    assert list_event_ids(guide.load_and_publish()) == ["apple-fair-2026", "apple-fair-2027"]


def test_festival_without_a_rule_gets_no_date(guide):
    guide.festivals = [build_festival(rule=None)]
    assert guide.load_and_publish().events == []


def test_publishing_a_year_later_needs_no_new_catalog(guide, clock):
    guide.festivals = [build_festival()]
    guide.load()
    clock.advance(days=365)
    assert list_event_ids(guide.publish()) == ["apple-fair-2028", "apple-fair-2029"]


def test_loading_again_reports_no_changed_event(guide, clock, client):
    guide.festivals = [build_festival()]
    guide.load()
    clock.advance(hours=1)
    guide.load()
    assert client.get("/events", params={"since": "2027-05-18T10:30:00Z"}).json() == []


def test_festival_removed_from_the_catalog_is_cancelled(guide):
    guide.festivals = [build_festival()]
    guide.load()
    guide.festivals = []
    guide.load()
    assert guide.get_row(EventRow, "apple-fair-2027").cancelled is True


def test_festival_that_returns_to_the_catalog_is_reinstated(guide):
    for festivals in ([build_festival()], [], [build_festival()]):
        guide.festivals = festivals
        guide.load()
    assert guide.get_row(EventRow, "apple-fair-2027").cancelled is False


def test_confirmed_date_survives_a_changed_rule(guide):
    guide.festivals = [build_festival()]
    guide.load()
    correct_event(guide, "apple-fair-2027", date_confirmed=True)
    guide.festivals = [build_festival(rule={"date": "08-15"})]
    end_dates = [event.ends_at.date() for event in guide.load_and_publish().events]
    assert end_dates == [dt.date(2027, 7, 25), dt.date(2028, 8, 15)]


def test_cancellation_survives_loading_the_catalog(guide):
    guide.festivals = [build_festival()]
    guide.load()
    correct_event(guide, "apple-fair-2027", cancelled=True)
    assert list_event_ids(guide.load_and_publish()) == ["apple-fair-2028"]


def test_restored_package_does_not_bring_a_cancelled_event_back(guide):
    guide.festivals = [build_festival()]
    guide.load_and_publish()
    correct_event(guide, "apple-fair-2027", cancelled=True)
    assert list_event_ids(guide.restore(1)) == ["apple-fair-2028"]
