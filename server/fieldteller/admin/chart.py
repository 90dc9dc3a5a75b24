"""The geometry of the bar chart of collections by day, in percentages of the plot."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from itertools import count

from babel.numbers import format_compact_decimal

from fieldteller.reports.collections import Total

CHART_DAY_COUNT = 14
INTERVAL_COUNT = 4


@dataclass(frozen=True)
class Bar:
    business_date: date
    total: Total
    height_pct: float


@dataclass(frozen=True)
class Chart:
    bars: list[Bar]
    # From zero upward, evenly spaced.
    axis_labels: list[str]
    total: Total


def create_chart(totals_by_date: dict[date, Total], minor_units: int) -> Chart:
    totals = totals_by_date.values()
    major_unit = 10**minor_units
    interval = calculate_interval(max(total.amount_minor for total in totals), major_unit)
    axis_maximum_minor = interval * INTERVAL_COUNT * major_unit
    return Chart(
        bars=[
            Bar(business_date, total, round(100 * total.amount_minor / axis_maximum_minor, 2))
            for business_date, total in totals_by_date.items()
        ],
        axis_labels=[
            format_compact_decimal(interval * index, locale="en", fraction_digits=1)
            for index in range(INTERVAL_COUNT + 1)
        ],
        total=Total(sum(total.count for total in totals), sum(total.amount_minor for total in totals)),
    )


def calculate_interval(maximum_minor: int, major_unit: int) -> int:
    """Return the smallest round number of major units whose axis reaches `maximum_minor`."""
    intervals: Iterator[int] = (factor * 10**exponent for exponent in count() for factor in (1, 2, 3, 5))
    return next(interval for interval in intervals if interval * INTERVAL_COUNT * major_unit >= maximum_minor)
