"""Keyset pagination with opaque cursors."""

from base64 import urlsafe_b64decode, urlsafe_b64encode
from collections.abc import Sequence
from datetime import UTC, date
from typing import Annotated, Any

from pydantic import AwareDatetime, Field, TypeAdapter
from pydantic_core import from_json, to_json
from sqlalchemy import Row, Select, literal, tuple_
from sqlalchemy.orm import InstrumentedAttribute, Session

from fieldteller.columns import UtcDateTime
from fieldteller.errors import InvalidFieldError
from fieldteller.schemas import ApiModel, UserText

SortColumns = Sequence[InstrumentedAttribute[Any]]

_TIMESTAMP_ADAPTER: TypeAdapter[Any] = TypeAdapter(AwareDatetime)
_ADAPTERS_BY_TYPE: dict[type, TypeAdapter[Any]] = {
    str: TypeAdapter(UserText),
    int: TypeAdapter(Annotated[int, Field(ge=0, lt=2**63)]),
    date: TypeAdapter(date),
}


class PageQuery(ApiModel):
    cursor: str | None = Field(default=None, max_length=400)
    limit: int = Field(default=30, ge=1, le=100)


def fetch_page(
    db: Session,
    statement: Select[*tuple[Any, ...]],
    sort_columns: SortColumns,
    page_query: PageQuery,
    *,
    is_descending: bool = True,
) -> tuple[Sequence[Row[*tuple[Any, ...]]], str | None]:
    """Return one page of rows and the next cursor. The sort values are appended to each row.

    `sort_columns` must end with a unique column.
    """
    if page_query.cursor:
        sort_key = tuple_(*sort_columns)
        boundary = tuple_(*_decode_cursor(page_query.cursor, sort_columns))
        statement = statement.where(sort_key < boundary if is_descending else sort_key > boundary)
    statement = (
        statement.add_columns(*(column.label(f"sort_{index}") for index, column in enumerate(sort_columns)))
        .order_by(*(column.desc() if is_descending else column.asc() for column in sort_columns))
        .limit(page_query.limit + 1)
    )
    rows = db.execute(statement).all()
    if len(rows) <= page_query.limit:
        return rows, None
    page_rows = rows[: page_query.limit]
    sort_values = list(page_rows[-1][-len(sort_columns) :])
    return page_rows, urlsafe_b64encode(to_json(sort_values)).decode()


def _decode_cursor(cursor: str, sort_columns: SortColumns) -> list[Any]:
    try:
        return [
            literal(_parse_sort_value(value, column), column.type)
            for value, column in zip(from_json(urlsafe_b64decode(cursor)), sort_columns, strict=True)
        ]
    except (ValueError, TypeError, OverflowError) as error:
        raise InvalidFieldError("cursor", "invalid", "cursor is not a nextCursor of this list") from error


def _parse_sort_value(value: object, column: InstrumentedAttribute[Any]) -> Any:
    if isinstance(column.type, UtcDateTime):
        return _TIMESTAMP_ADAPTER.validate_python(value).astimezone(UTC)
    return _ADAPTERS_BY_TYPE[column.type.python_type].validate_python(value)
