import pytest

from tests.editor.builders import CAFE_PATH, build_jpeg

pytestmark = pytest.mark.usefixtures("published_guide")

PLACE_LIST = b"name,category,latitude,longitude\nPousada Nova,hotel,42.8,-7.57\nSen sitio,hotel,,\n"


@pytest.fixture
def finish_job(editor_client, services):
    def run_tasks_and_get_job(response):
        services.task_queue.run_pending_tasks(services)
        return editor_client.get(f"/editor/imports/{response.json()['id']}").json()

    return run_tasks_and_get_job


def upload_files(editor_client, files):
    return editor_client.post("/editor/imports", files=[("files", item) for item in files.items()])


def apply_job(editor_client, job):
    return editor_client.post(f"/editor/imports/{job['id']}/apply")


def count_resources(editor_client):
    return editor_client.get("/editor/resources").json()["totalCount"]


def list_stored_uploads(settings):
    return list(settings.media_directory.glob("imports/*/*"))


def test_the_dry_run_reports_added_and_rejected_rows(editor_client, finish_job):
    job = finish_job(upload_files(editor_client, {"places.csv": PLACE_LIST}))
    [report] = job["report"]["files"]
    locations = [row["location"] for row in report["rejectedRows"]]
    assert (job["status"], report["addedCount"], locations) == ("checked", 1, ["line 3"])


def test_the_dry_run_stores_no_resource(editor_client, finish_job):
    finish_job(upload_files(editor_client, {"places.csv": PLACE_LIST}))
    assert count_resources(editor_client) == 1


def test_applying_imports_the_kept_upload_and_then_deletes_it(editor_client, finish_job, settings):
    job = finish_job(upload_files(editor_client, {"places.csv": PLACE_LIST}))
    assert finish_job(apply_job(editor_client, job))["status"] == "applied"
    assert (count_resources(editor_client), list_stored_uploads(settings)) == (2, [])


def test_an_upload_cannot_be_applied_before_its_dry_run(editor_client):
    job = upload_files(editor_client, {"places.csv": PLACE_LIST}).json()
    assert apply_job(editor_client, job).status_code == 409


def test_a_repeated_dry_run_task_does_not_apply_the_upload(editor_client, finish_job, services):
    response = upload_files(editor_client, {"places.csv": PLACE_LIST})
    services.task_queue.pending_tasks *= 2
    assert (finish_job(response)["status"], count_resources(editor_client)) == ("checked", 1)


def test_a_manifest_imports_the_photos_uploaded_with_it(editor_client, finish_job):
    manifest = b"file,author,licence,resource\nfront.jpg,Ana,CC0,cafe-alba\n"
    files = {"credits.csv": manifest, "front.jpg": build_jpeg()}
    finish_job(apply_job(editor_client, finish_job(upload_files(editor_client, files))))
    assert editor_client.get(CAFE_PATH).json()["photos"][0]["credit"] == "Ana, CC0"


@pytest.mark.parametrize(
    ("files", "expected_error"),
    [
        ({"notes.txt": b"text"}, "notes.txt: the extension is not one of"),
        ({"a.txt": b"text", "b.txt": b"text"}, "upload: the directory has no file"),
        ({"places.csv": PLACE_LIST, "track.gpx": b"<gpx"}, "track.gpx: "),
    ],
)
def test_a_bad_upload_names_the_cause_and_changes_nothing(
    editor_client, finish_job, settings, files, expected_error
):
    job = finish_job(upload_files(editor_client, files))
    assert job["error"].startswith(expected_error)
    assert (count_resources(editor_client), list_stored_uploads(settings)) == (1, [])


@pytest.mark.parametrize("file_name", ["../places.csv", ".places.csv", "a" * 300 + ".csv"])
def test_a_file_name_that_is_not_plain_is_refused(editor_client, file_name):
    assert upload_files(editor_client, {file_name: PLACE_LIST}).status_code == 422


def test_discarding_deletes_the_upload(editor_client, finish_job, settings):
    job = finish_job(upload_files(editor_client, {"places.csv": PLACE_LIST}))
    editor_client.delete(f"/editor/imports/{job['id']}")
    assert (editor_client.get("/editor/imports").json(), list_stored_uploads(settings)) == ([], [])
