"""Inserts many rows without the per-row parameter processing of `Connection.execute`."""

from collections.abc import Iterable, Mapping, Sequence
from functools import cache
from typing import Any

from sqlalchemy import JSON, Column, Dialect
from sqlalchemy.orm import Session

from fieldteller.columns import Base

PLACEHOLDERS_BY_PARAMSTYLE = {"qmark": "?", "pyformat": "%s"}


def insert_rows(db: Session, model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Every row has the same keys. Only server-side defaults apply to the other columns."""
    if not rows:
        return
    connection = db.connection()
    dialect = connection.dialect
    table = Base.metadata.tables[model.__tablename__]
    columns = [table.columns[name] for name in rows[0]]
    column_list = ", ".join(dialect.identifier_preparer.format_column(column) for column in columns)
    placeholders = ", ".join([PLACEHOLDERS_BY_PARAMSTYLE[dialect.paramstyle]] * len(columns))
    values_by_column = [_convert_values(rows, column, dialect) for column in columns]
    connection.exec_driver_sql(
        f"INSERT INTO {table.name} ({column_list}) VALUES ({placeholders})",
        list(zip(*values_by_column, strict=True)),
    )


def _convert_values(
    rows: Sequence[Mapping[str, Any]], column: Column[Any], dialect: Dialect
) -> Iterable[Any]:
    """Convert each distinct value once, since the rows of one commit share their times and statuses."""
    name = column.name
    values = [row[name] for row in rows]
    convert = column.type.dialect_impl(dialect).bind_processor(dialect)
    if convert is None:
        return values
    # A JSON value is not hashable.
    return map(convert if isinstance(column.type, JSON) else cache(convert), values)
