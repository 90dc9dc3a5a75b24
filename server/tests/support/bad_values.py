"""Values that a field of any request may be given in place of its valid one."""

import json
import re
from base64 import urlsafe_b64encode
from uuid import UUID

from hypothesis import strategies as st

EXTREME_DATES = ["0001-01-01", "9999-12-31"]
EXTREME_TIMES = ["0001-01-01T00:00:00+23:59", "9999-12-31T23:59:59-23:59"]
EXTREME_NUMBERS = [-1, 10**14, 2**63, float("nan")]
UNKNOWN_ID = str(UUID(int=1))
ZIP_SIGNATURE = b"PK\x03\x04"


def encode_cursor(sort_values):
    return urlsafe_b64encode(json.dumps(sort_values).encode()).decode()


# One for each shape of sort key that a list uses.
EXTREME_CURSORS = [
    encode_cursor(sort_values)
    for sort_values in (
        [2**63],
        ["\x00", UNKNOWN_ID],
        *([time, UNKNOWN_ID] for time in EXTREME_TIMES),
        *([EXTREME_DATES[0], time, UNKNOWN_ID] for time in EXTREME_TIMES),
    )
]


def list_edge_values(field_name, valid_value):
    """Return the values that are most likely to break a field that holds `valid_value`."""
    if isinstance(valid_value, bytes):
        return [b"", valid_value[: len(valid_value) // 2], valid_value + b"\x00\xff", ZIP_SIGNATURE]
    if isinstance(valid_value, int | float):
        return [*EXTREME_NUMBERS, "\x00"]
    if isinstance(valid_value, list | dict):
        return [None, [None], {"\ud800": "\x00"}]
    text = valid_value or ""
    values = [f"{text}\x00", f"{text}\ud800", {"value": text}]
    if field_name == "cursor":
        return values + EXTREME_CURSORS
    if re.match(r"\d{4}-\d\d-\d\d", text):
        return values + (EXTREME_TIMES if "T" in text else EXTREME_DATES)
    if not text or re.fullmatch(r"[0-9a-f-]{36}", text):
        return [*values, UNKNOWN_ID]
    return [*values, "9" * 5000]


_TEXTS = st.one_of(
    st.text(st.characters(exclude_categories=[]), max_size=30),
    st.text("0123456789+-.,eE ٣²", max_size=24),
    st.text("aé😀%_\\/'\"<>@.\r\n\x00\ud800\uffff", max_size=12),
    st.emails(),
    st.uuids().map(str),
    st.dates().map(str),
    st.datetimes().map(lambda instant: f"{instant.isoformat()}Z"),
    st.sampled_from(EXTREME_DATES + EXTREME_TIMES),
)
_SCALARS = st.one_of(_TEXTS, st.integers(), st.floats(), st.sampled_from([None, True, *EXTREME_NUMBERS]))
ARBITRARY_VALUES = st.one_of(
    _SCALARS,
    st.lists(_SCALARS, max_size=3),
    st.dictionaries(_TEXTS, _SCALARS, max_size=2),
    st.lists(_SCALARS, max_size=3).map(encode_cursor),
)
