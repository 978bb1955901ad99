import csv
import io

import pytest


def send_feedback(client, **fields):
    body = {"topic": "content", "text": "The door closes earlier."} | fields
    client.post("/feedback", json=body).raise_for_status()


def send_survey(client, **fields):
    body = {"appVersion": "1.0.0", "answers": [5, 4, 3, 2, 1]} | fields
    client.post("/survey", json=body).raise_for_status()


def list_messages(editor_client, **parameters):
    return editor_client.get("/editor/feedback", params=parameters).json()["items"]


def read_export(editor_client, table):
    text = editor_client.get(f"/editor/exports/{table}").content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text, newline="")))


def test_a_message_is_linked_to_its_resource(editor_client, published_guide):
    send_feedback(editor_client, resourceId="cafe-alba")
    assert list_messages(editor_client)[0]["resource"]["name"] == "Café Alba"


def test_a_message_about_an_unknown_resource_is_still_listed(editor_client):
    send_feedback(editor_client, resourceId="unknown")
    assert [message["resource"] for message in list_messages(editor_client)] == [None]


def test_a_resolved_message_moves_from_the_open_to_the_resolved_list(editor_client):
    send_feedback(editor_client)
    [message] = list_messages(editor_client, status="open")
    editor_client.patch(f"/editor/feedback/{message['id']}", json={"isResolved": True})
    counts = [len(list_messages(editor_client, status=status)) for status in ("open", "resolved")]
    assert counts == [0, 1]


def test_a_deleted_message_leaves_the_export(editor_client):
    send_feedback(editor_client)
    editor_client.delete(f"/editor/feedback/{list_messages(editor_client)[0]['id']}")
    assert read_export(editor_client, "feedback") == []


def test_survey_results_count_and_average_each_question(editor_client):
    send_survey(editor_client)
    send_survey(editor_client, answers=[2, 4, 3, 2, 1])
    [result] = editor_client.get("/editor/survey").json()
    assert result["questions"][0] == {"ratingCounts": [0, 1, 0, 0, 1], "meanRating": 3.5}


def test_survey_versions_are_sorted_by_number(editor_client):
    send_survey(editor_client, appVersion="1.9.0")
    send_survey(editor_client, appVersion="1.10.0")
    results = editor_client.get("/editor/survey").json()
    assert [result["appVersion"] for result in results] == ["1.10.0", "1.9.0"]


def test_survey_comments_leave_out_responses_without_one(editor_client):
    send_survey(editor_client, comment="Useful")
    send_survey(editor_client)
    page = editor_client.get("/editor/survey/comments", params={"appVersion": "1.0.0"}).json()
    assert [item["comment"] for item in page["items"]] == ["Useful"]


@pytest.mark.parametrize(
    ("comment", "expected_cell"),
    [
        ("=1+1", "'=1+1"),
        ("+34 982", "'+34 982"),
        ("-2+3", "'-2+3"),
        ("@SUM(A1)", "'@SUM(A1)"),
        ("good;=1+1", "good;'=1+1"),
        ("good\n=1+1", "good\n'=1+1"),
        ("<img src=x>", "<img src=x>"),
        ('Ana\nMaría, "Arzúa" 🥾 1+1=2', 'Ana\nMaría, "Arzúa" 🥾 1+1=2'),
    ],
)
def test_an_exported_comment_stays_one_cell_of_text(editor_client, comment, expected_cell):
    send_survey(editor_client, comment=comment)
    assert [row["comment"] for row in read_export(editor_client, "survey")] == [expected_cell]


def test_the_feedback_export_escapes_every_column_that_a_sender_controls(editor_client):
    send_feedback(
        editor_client, text="=1+1+1+1+1+1", resourceId="=2", email="=3@example.com", appVersion="-4"
    )
    [row] = read_export(editor_client, "feedback")
    cells = [row[name] for name in ("text", "resource_id", "email", "app_version")]
    assert cells == ["'=1+1+1+1+1+1", "'=2", "'=3@example.com", "'-4"]
