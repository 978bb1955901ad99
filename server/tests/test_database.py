import datetime as dt
import traceback

import pytest
from alembic import command
from sqlalchemy import Column, MetaData, Table, create_engine, inspect, select
from sqlalchemy.exc import IntegrityError, StatementError

from vieiro.content.models import EmergencyNumberRow
from vieiro.database import UtcDateTime, run_after_commit
from vieiro.migrations import create_alembic_config


def store_and_read_on_sqlite(timestamp):
    table = Table("timestamps", MetaData(), Column("value", UtcDateTime))
    with create_engine("sqlite://").begin() as connection:
        table.create(connection)
        connection.execute(table.insert().values(value=timestamp))
        return connection.scalar(select(table))


def count_committed_rows(database):
    with database.begin_transaction() as session:
        return len(session.scalars(select(EmergencyNumberRow)).all())


def test_datetime_keeps_its_instant_on_sqlite():
    timestamp = dt.datetime.fromisoformat("2027-05-18T00:30:00+02:00")
    assert store_and_read_on_sqlite(timestamp).isoformat() == "2027-05-17T22:30:00+00:00"


def test_datetime_without_a_time_zone_is_rejected():
    with pytest.raises(StatementError, match="has no time zone"):
        store_and_read_on_sqlite(dt.datetime.fromisoformat("2027-05-18T00:30:00"))


def test_callback_sees_the_committed_rows(database):
    row_counts = []
    with database.begin_transaction() as session:
        session.add(EmergencyNumberRow(sort_index=0, service="general", phone="112"))
        run_after_commit(session, lambda: row_counts.append(count_committed_rows(database)))
    assert row_counts == [1]


def test_failing_callback_does_not_stop_the_next_one(database):
    calls = []
    with database.begin_transaction() as session:
        run_after_commit(session, lambda: 1 / 0)
        run_after_commit(session, lambda: calls.append("second"))
    assert calls == ["second"]


def test_migrations_match_the_models(session):
    command.check(create_alembic_config(session.connection()))


def test_migrations_downgrade_to_an_empty_schema(session):
    command.downgrade(create_alembic_config(session.connection()), "base")
    assert inspect(session.connection()).get_table_names() == ["alembic_version"]


def test_traceback_of_a_database_error_quotes_no_row(database):
    row = EmergencyNumberRow(sort_index=0, service=None, phone="982000001")
    with pytest.raises(IntegrityError) as error, database.begin_transaction() as session:
        session.add(row)
    assert "982000001" not in "".join(traceback.format_exception(error.value))
