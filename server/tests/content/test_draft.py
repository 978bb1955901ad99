from concurrent.futures import ThreadPoolExecutor

from tests.content.builders import build_festival, build_first_stage, build_resource
from vieiro.content.draft import review_draft
from vieiro.content.locking import lock_content


def summarize_changes(review):
    return {
        item.name: (item.added_ids, item.changed_ids, item.removed_ids)
        for item in review.changes
        if item.added_ids or item.changed_ids or item.removed_ids
    }


def test_published_content_has_no_changes(guide):
    guide.festivals = [build_festival()]
    guide.load_and_publish()
    review = guide.run(review_draft)
    assert (review.has_changes, summarize_changes(review), review.problems) == (False, {}, [])


def test_review_lists_what_was_added_changed_and_removed(guide):
    guide.load_and_publish()
    guide.resources = [build_resource(id="bar-deza", name={"gl": "Bar Deza"}, lng=-7.46)]
    guide.files.write("stages/coast-1.yaml", build_first_stage(official={"km": 3.5}))
    guide.load()
    assert summarize_changes(guide.run(review_draft)) == {
        "stages": ([], ["coast-1"], []),
        "resources": (["bar-deza"], [], ["cafe-alba"]),
    }


def test_review_publishes_nothing(guide, client):
    guide.load()
    guide.run(review_draft)
    assert client.get("/content/version").status_code == 404


def test_review_reports_problems_instead_of_failing(guide):
    assert guide.run(review_draft).problems == ["routes: there is none; run `vieiro load-catalog`"]


def test_review_does_not_wait_for_the_content_lock(guide, database):
    guide.festivals = [build_festival()]
    guide.load_and_publish()
    with ThreadPoolExecutor() as executor, database.begin_transaction() as session:
        lock_content(session)
        assert executor.submit(guide.run, review_draft).result(timeout=10).has_changes is False
