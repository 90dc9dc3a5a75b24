"""A read whose statements all see the same committed state."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy.orm import Session

from fieldteller.database import Database


@contextmanager
def read_snapshot(database: Database) -> Iterator[Session]:
    """The block must lock no row: PostgreSQL refuses to lock one that changed after the snapshot."""
    with database.read() as db:
        if not database.is_sqlite:
            db.connection(execution_options={"isolation_level": "REPEATABLE READ"})
        yield db
