from datetime import timedelta

import pytest

from fieldteller.admin.filters import format_duration


@pytest.mark.parametrize(
    ("duration", "expected"),
    [
        (timedelta(seconds=-1), "Under an hour"),
        (timedelta(minutes=59), "Under an hour"),
        (timedelta(hours=23, minutes=59), "23 hours"),
        (timedelta(hours=47), "1 day"),
    ],
)
def test_duration_is_rounded_down(duration, expected):
    assert format_duration(duration) == expected
