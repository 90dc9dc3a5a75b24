"""Reads the date column. The order of day and month is taken from the file only when it proves one."""

import re
from collections.abc import Sequence
from datetime import date, datetime
from enum import Enum, auto

from dateutil import parser

from fieldteller.imports.report import CellError

_TIME_SUFFIX = r"(?:[ T]\d{1,2}:\d{2}.*)?"
_YEAR_FIRST = re.compile(r"(\d{4})[-/.](\d{1,2})[-/.](\d{1,2})" + _TIME_SUFFIX)
_YEAR_LAST = re.compile(r"(\d{1,2})[-/.] ?(\d{1,2})[-/.] ?(\d{4})" + _TIME_SUFFIX)
_MONTH_NAME = re.compile(r"[A-Za-z]{3}")
_FOUR_DIGIT_YEAR = re.compile(r"\b\d{4}\b")
_ADVICE = "Write it as year-month-day, such as 1985-03-27."


class DateOrder(Enum):
    DAY_FIRST = auto()
    MONTH_FIRST = auto()


def detect_date_order(cells: Sequence[object]) -> DateOrder | None:
    matches = [
        match for cell in cells if isinstance(cell, str) and (match := _YEAR_LAST.fullmatch(cell.strip()))
    ]
    has_day_first = any(int(match[1]) > 12 for match in matches)
    has_month_first = any(int(match[2]) > 12 for match in matches)
    if has_day_first == has_month_first:
        return None
    return DateOrder.DAY_FIRST if has_day_first else DateOrder.MONTH_FIRST


def has_partly_converted_dates(cells: Sequence[object]) -> bool:
    """A spreadsheet in the other date order converts 03/04/1985 wrongly, and leaves 27/03/1985 as text."""
    return any(isinstance(cell, date) for cell in cells) and detect_date_order(cells) is not None


def parse_date(cell: object, order: DateOrder | None) -> date:
    if isinstance(cell, date):
        return cell.date() if isinstance(cell, datetime) else cell
    text = str(cell).strip()
    if match := _YEAR_FIRST.fullmatch(text):
        return _create_date(text, *map(int, match.groups()))
    if match := _YEAR_LAST.fullmatch(text):
        return _parse_year_last_date(text, *map(int, match.groups()), order=order)
    if _MONTH_NAME.search(text) and _FOUR_DIGIT_YEAR.search(text):
        return _parse_named_month_date(text)
    raise CellError(f"“{text}” is not a date with a four-digit year. {_ADVICE}")


def _parse_year_last_date(text: str, first: int, second: int, year: int, *, order: DateOrder | None) -> date:
    if order is None and first != second and max(first, second) <= 12:
        raise CellError(f"“{text}” could be day/month or month/day. {_ADVICE}")
    is_day_first = first > 12 or (order == DateOrder.DAY_FIRST and second <= 12)
    return (
        _create_date(text, year, second, first) if is_day_first else _create_date(text, year, first, second)
    )


def _parse_named_month_date(text: str) -> date:
    """The parser fills a missing part from its default, so two defaults reveal an incomplete date."""
    try:
        dates: set[date] = {
            parser.parse(text, default=datetime.fromisoformat(default), ignoretz=True).date()
            for default in ("2000-01-01", "2004-03-02")
        }
    except (ValueError, OverflowError):
        dates = set()
    if len(dates) != 1:
        raise CellError(f"“{text}” is not a complete date. {_ADVICE}")
    return dates.pop()


def _create_date(text: str, year: int, month: int, day: int) -> date:
    try:
        return date(year, month, day)
    except ValueError as error:
        raise CellError(f"“{text}” is not a day in the calendar.") from error
