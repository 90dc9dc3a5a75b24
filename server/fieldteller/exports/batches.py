"""Reads a long result in keyset batches, so that memory is flat and no connection waits for a download."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import Select
from sqlalchemy.orm import InstrumentedAttribute

from fieldteller.database import Database
from fieldteller.pagination import PageQuery, fetch_page

BATCH_ROW_COUNT = 1000

Record = dict[str, Any]


@dataclass(frozen=True)
class Period:
    """From `start_at` up to but excluding `end_at`, so that consecutive periods never overlap."""

    start_at: datetime
    end_at: datetime


def stream_records(
    database: Database,
    statement: Select[*tuple[Any, ...]],
    time_column: InstrumentedAttribute[Any],
    id_column: InstrumentedAttribute[str],
    period: Period,
) -> Iterator[Record]:
    """Yield the rows whose `time_column` is in `period`, oldest first."""
    start_at = period.start_at
    cursor = None
    while True:
        batch_statement = statement.where(time_column >= start_at, time_column < period.end_at)
        page_query = PageQuery.model_construct(cursor=cursor, limit=BATCH_ROW_COUNT)
        with database.read() as db:
            rows, cursor = fetch_page(
                db, batch_statement, (time_column, id_column), page_query, is_descending=False
            )
        yield from (row._asdict() for row in rows)
        if cursor is None:
            return
        # The database may seek the index by either lower bound, so both must advance.
        start_at = rows[-1].sort_0
