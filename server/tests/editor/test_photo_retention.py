import os

import pytest

from tests.editor.builders import build_jpeg, publish_draft, update_cafe, upload_photo
from vieiro.media.pruning import prune_content_photos


@pytest.fixture
def photo(editor_client, settings, clock):
    """An upload whose file is dated by the fake clock."""
    url = upload_photo(editor_client, build_jpeg()).json()["url"]
    uploaded_at_s = clock.now().timestamp()
    os.utime(settings.media_directory / url.removeprefix("/media/"), (uploaded_at_s, uploaded_at_s))
    return {"url": url, "credit": "Ana"}


@pytest.fixture
def get_status_after_pruning(guide, client, settings, clock, photo):
    def get_status_after_pruning(**duration):
        clock.advance(**duration)
        guide.run(prune_content_photos, settings.media_directory)
        return client.get(photo["url"]).status_code

    return get_status_after_pruning


def publish_gallery(editor_client, photos):
    update_cafe(editor_client, photos=photos).raise_for_status()
    publish_draft(editor_client).raise_for_status()


@pytest.mark.usefixtures("published_guide")
def test_an_upload_stays_while_its_form_may_be_open(get_status_after_pruning):
    assert get_status_after_pruning(hours=23) == 200


@pytest.mark.usefixtures("published_guide")
def test_an_upload_in_no_gallery_is_deleted(get_status_after_pruning):
    assert get_status_after_pruning(hours=25) == 404


@pytest.mark.usefixtures("published_guide")
def test_an_unpublished_gallery_stays(editor_client, photo, get_status_after_pruning):
    update_cafe(editor_client, photos=[photo])
    assert get_status_after_pruning(days=30) == 200


@pytest.mark.usefixtures("published_guide")
def test_a_removed_photo_stays_while_the_latest_package_has_it(
    editor_client, photo, get_status_after_pruning
):
    publish_gallery(editor_client, [photo])
    update_cafe(editor_client, photos=[])
    assert get_status_after_pruning(days=30) == 200


@pytest.mark.parametrize(("day_count", "expected"), [(6, 200), (8, 404)])
@pytest.mark.usefixtures("published_guide")
def test_a_photo_is_deleted_a_week_after_its_removal_is_published(
    editor_client, photo, get_status_after_pruning, day_count, expected
):
    publish_gallery(editor_client, [photo])
    publish_gallery(editor_client, [])
    assert get_status_after_pruning(days=day_count) == expected


def test_a_database_without_a_package_deletes_no_photo(get_status_after_pruning):
    assert get_status_after_pruning(days=30) == 200


@pytest.mark.parametrize(("day_count", "expected"), [(6, ["Ana"]), (8, None)])
def test_restoring_brings_a_removed_photo_back_only_within_a_week(
    published_guide, editor_client, clock, photo, day_count, expected
):
    publish_gallery(editor_client, [photo])
    publish_gallery(editor_client, [])
    clock.advance(days=day_count)
    assert published_guide.restore(2).resources[0].photo_credits == expected
