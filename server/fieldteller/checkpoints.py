"""Copies SQLite's write-ahead log to the database file in a thread, so that commits do not wait for it.

A commit is durable in the log before any checkpoint.
"""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from threading import Event, Thread

import structlog
from sqlalchemy import event, text

from fieldteller.database import Database

MIN_INTERVAL_SECONDS = 0.05
RETRY_DELAY_SECONDS = 5

logger = structlog.get_logger()


def run_checkpoint(database: Database) -> None:
    """Run a checkpoint inside another connection's read transaction.

    Before SQLite 3.51.3, a checkpoint that overlaps a writer's reset of the log can lose commits
    (the WAL-reset bug). An open read transaction blocks either the reset or the checkpoint's copy,
    so the two cannot overlap.
    """
    with database.read() as db, closing(database.read_engine.raw_connection()) as connection:
        db.execute(text("SELECT 1 FROM sqlite_schema LIMIT 1"))
        connection.cursor().execute("PRAGMA wal_checkpoint(PASSIVE)")


@contextmanager
def run_background_checkpoints(database: Database) -> Iterator[None]:
    """Start a checkpoint after each write, so that its disk sync usually ends before the next commit's."""
    if not database.is_sqlite:
        yield
        return
    write_ended, stop_requested = Event(), Event()

    def run_until_stopped() -> None:
        while not stop_requested.wait(MIN_INTERVAL_SECONDS):
            write_ended.wait()
            write_ended.clear()
            try:
                run_checkpoint(database)
            except Exception:
                logger.exception("checkpoint_failed")
                stop_requested.wait(RETRY_DELAY_SECONDS)

    event.listen(database.write_engine, "checkin", lambda *_arguments: write_ended.set())
    thread = Thread(target=run_until_stopped, name="checkpoints", daemon=True)
    thread.start()
    try:
        yield
    finally:
        stop_requested.set()
        write_ended.set()
        thread.join()
