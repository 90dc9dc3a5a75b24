"""Inserts many rows with few statements, and without the per-row processing of `Connection.execute`."""

from collections.abc import Callable, Iterable, Mapping, Sequence
from functools import lru_cache
from itertools import chain
from typing import Any, NamedTuple

from sqlalchemy import JSON, Dialect
from sqlalchemy.orm import Session

from fieldteller.chunks import split_into_chunks
from fieldteller.columns import Base

PLACEHOLDERS_BY_PARAMSTYLE = {"qmark": "?", "pyformat": "%s"}
# The driver caches a prepared statement for each row count, and its memory grows with that count.
MAX_ROW_COUNT_PER_STATEMENT = 100


class _DriverColumn(NamedTuple):
    quoted_name: str
    convert_value: Callable[[Any], Any] | None
    is_hashable: bool


def get_placeholder(dialect: Dialect) -> str:
    return PLACEHOLDERS_BY_PARAMSTYLE[dialect.paramstyle]


def insert_rows(db: Session, model: type[Base], rows: Sequence[Mapping[str, Any]]) -> None:
    """Every row has the same keys. Only server-side defaults apply to the other columns."""
    if not rows:
        return
    connection = db.connection()
    columns = _get_driver_columns(model.__tablename__, connection.dialect)
    placeholder = get_placeholder(connection.dialect)
    column_list = ", ".join(columns[name].quoted_name for name in rows[0])
    expressions, bound_columns = [], []
    for name in rows[0]:
        values = [row[name] for row in rows]
        # The sqlite3 module binds None several times slower than a value.
        if all(value is None for value in values):
            expressions.append("NULL")
        else:
            expressions.append(placeholder)
            bound_columns.append(_convert_values(values, columns[name]))
    row_expression = f"({', '.join(expressions)})"
    bound_rows = list(zip(*bound_columns, strict=True))
    for chunk in split_into_chunks(bound_rows, MAX_ROW_COUNT_PER_STATEMENT):
        row_list = ", ".join([row_expression] * len(chunk))
        connection.exec_driver_sql(
            f"INSERT INTO {model.__tablename__} ({column_list}) VALUES {row_list}",
            tuple(chain.from_iterable(chunk)),
        )


@lru_cache
def _get_driver_columns(table_name: str, dialect: Dialect) -> dict[str, _DriverColumn]:
    return {
        column.name: _DriverColumn(
            quoted_name=dialect.identifier_preparer.format_column(column),
            convert_value=column.type.dialect_impl(dialect).bind_processor(dialect),
            is_hashable=not isinstance(column.type, JSON),
        )
        for column in Base.metadata.tables[table_name].columns
    }


def _convert_values(values: list[Any], column: _DriverColumn) -> Iterable[Any]:
    """Convert each distinct value once, since the rows of one commit share their times and statuses."""
    if column.convert_value is None:
        return values
    if not column.is_hashable:
        return map(column.convert_value, values)
    converted_values = {value: column.convert_value(value) for value in set(values)}
    return [converted_values[value] for value in values]
