import sqlite3
from contextlib import closing
from unittest.mock import patch

import pytest
from sqlalchemy import event, text

from fieldteller.checkpoints import run_background_checkpoints, run_checkpoint
from fieldteller.database import Database
from tests.support.concurrency import wait_until

TABLE_NAME = "checkpointed_table"


@pytest.fixture
def database_path(tmp_path):
    return tmp_path / "checkpoints.db"


@pytest.fixture
def database(database_path):
    with closing(Database(f"sqlite:///{database_path}")) as new_database:
        yield new_database


def create_table(database, table_name=TABLE_NAME):
    with database.write() as db:
        db.execute(text(f"CREATE TABLE {table_name} (value)"))


def is_table_in_file(path):
    return TABLE_NAME.encode() in path.read_bytes()


def can_reset_log(database_path):
    with closing(sqlite3.connect(database_path, timeout=0)) as connection:
        is_blocked, *_frame_counts = connection.execute("PRAGMA wal_checkpoint(TRUNCATE)").fetchone()
    return not is_blocked


def call_at_checkpoint_start(database, callback):
    def trace_statement(statement):
        if "wal_checkpoint" in statement:
            callback()

    @event.listens_for(database.read_engine, "checkout")
    def set_trace_callback(connection, *_arguments):
        connection.set_trace_callback(trace_statement)


def test_checkpoint_copies_commit_to_database_file(database, database_path):
    create_table(database)

    run_checkpoint(database)

    assert is_table_in_file(database_path)


def test_log_cannot_be_reset_while_checkpoint_starts(database, database_path):
    create_table(database)
    reset_results = []
    call_at_checkpoint_start(database, lambda: reset_results.append(can_reset_log(database_path)))

    run_checkpoint(database)

    assert reset_results == [False]


def test_checkpoint_copies_nothing_from_log_that_was_reset_at_its_start(database, database_path):
    create_table(database, "earlier_table")
    run_checkpoint(database)
    call_at_checkpoint_start(database, lambda: create_table(database))

    run_checkpoint(database)

    assert is_table_in_file(database_path.with_suffix(".db-wal"))
    assert not is_table_in_file(database_path)


def test_log_can_be_reset_after_checkpoint(database, database_path):
    create_table(database)

    run_checkpoint(database)

    assert can_reset_log(database_path)


def test_write_starts_background_checkpoint(database):
    with patch("fieldteller.checkpoints.run_checkpoint") as checkpoint, run_background_checkpoints(database):
        create_table(database)

        assert wait_until(lambda: checkpoint.called)


def test_background_checkpoints_continue_after_failure(database, monkeypatch):
    monkeypatch.setattr("fieldteller.checkpoints.RETRY_DELAY_SECONDS", 0)
    failing_checkpoint = patch("fieldteller.checkpoints.run_checkpoint", side_effect=OSError("disk is full"))
    with failing_checkpoint as checkpoint, run_background_checkpoints(database):
        create_table(database)
        wait_until(lambda: checkpoint.called)

        create_table(database, "second_table")

        assert wait_until(lambda: checkpoint.call_count >= 2)
