"""Encodes rows as CSV chunks in which no text becomes a spreadsheet formula."""

import csv
import re
from collections.abc import Iterable, Iterator, Sequence
from datetime import datetime
from io import StringIO

CHUNK_CHARACTER_COUNT = 64 * 1024
# Excel reads a file as UTF-8 only when it starts with this.
BYTE_ORDER_MARK = "\ufeff"

# A spreadsheet set to another delimiter also starts a cell after a semicolon, tab or line break.
_FORMULA_START = re.compile(r"""(?:^|(?<=[;\t\r\n]))(?=[\s"]*[=+\-@＝＋－＠])""")


def escape_formula(text: str) -> str:
    """Put an apostrophe before whatever a spreadsheet would evaluate."""
    return _FORMULA_START.sub("'", text)


def encode_csv(header: Sequence[str], rows: Iterable[Sequence[object]]) -> Iterator[bytes]:
    buffer = StringIO()
    buffer.write(BYTE_ORDER_MARK)
    writer = csv.writer(buffer)
    writer.writerow(header)
    for row in rows:
        writer.writerow(map(_format_cell, row))
        if buffer.tell() >= CHUNK_CHARACTER_COUNT:
            yield buffer.getvalue().encode()
            buffer.seek(0)
            buffer.truncate()
    yield buffer.getvalue().encode()


def _format_cell(value: object) -> object:
    if isinstance(value, datetime):
        return value.isoformat(timespec="milliseconds").replace("+00:00", "Z")
    return escape_formula(value) if isinstance(value, str) else value
