from sqlalchemy import func, select

from tests.diary.builders import ENTRY_PATH, list_media_files, upload_photo
from vieiro.models import Base


def count_rows_by_table(database):
    with database.begin_transaction() as session:
        return {
            table.name: row_count
            for table in Base.metadata.sorted_tables
            if (row_count := session.scalar(select(func.count()).select_from(table)))
        }


def test_deletion_leaves_no_row_and_no_file(client, pilgrim, database, services, settings):
    client.post(ENTRY_PATH, json={"text": "Fog"})
    upload_photo(client)
    client.post("/auth/forgot-password", json={"email": pilgrim.email})
    client.delete("/account")
    assert (count_rows_by_table(database), list_media_files(services, settings)) == ({}, [])


def test_deletion_keeps_the_diary_of_another_user(client, other_pilgrim, pilgrim):
    client.headers.update(other_pilgrim.headers)
    client.post(ENTRY_PATH, json={"text": "Fog"})
    photo_url = upload_photo(client).json()["remoteUrl"]
    client.delete("/account", headers=pilgrim.headers)
    assert client.get(photo_url).status_code == 200


def test_both_tokens_report_the_deletion_even_after_they_expire(client, pilgrim, clock):
    client.delete("/account")
    clock.advance(days=365)
    responses = [
        client.delete("/account"),
        client.post("/auth/refresh", json={"refreshToken": pilgrim.refresh_token}),
    ]
    assert [response.json()["code"] for response in responses] == ["account_deleted"] * 2


def test_every_reference_to_a_user_ends_with_the_account():
    blocking_columns = [
        str(key.parent)
        for table in Base.metadata.sorted_tables
        for key in table.foreign_keys
        if key.column.table.name == "users" and key.ondelete not in ("CASCADE", "SET NULL")
    ]
    assert blocking_columns == []
