"""Jinja filters. Those that take the template's context use the bank's currency and time zone."""

import re
from collections.abc import Callable
from datetime import date, datetime, timedelta
from typing import Any
from zoneinfo import ZoneInfo

from jinja2 import pass_context
from jinja2.runtime import Context

from fieldteller import amounts
from fieldteller.admin.messages import get_label
from fieldteller.clock import get_utc_now
from fieldteller.transactions.receipt_codes import format_receipt_number

NO_BREAK_SPACE = "\u00a0"


@pass_context
def format_amount(context: Context, amount_minor: int) -> str:
    return amounts.format_amount(amount_minor, context["bank"].minor_units)


@pass_context
def format_money(context: Context, amount_minor: int) -> str:
    bank = context["bank"]
    return amounts.format_money(amount_minor, bank.currency, bank.minor_units).replace(" ", NO_BREAK_SPACE)


@pass_context
def format_time(context: Context, instant: datetime) -> str:
    local_time = instant.astimezone(ZoneInfo(context["bank"].time_zone))
    return f"{format_date(local_time)}, {local_time:%H:%M}"


def format_date(value: date) -> str:
    return f"{value.day} {value:%b %Y}"


def get_elapsed_time(instant: datetime) -> timedelta:
    return get_utc_now() - instant


def format_duration(duration: timedelta) -> str:
    """Round down to whole days, or to whole hours below one day."""
    if duration.days > 0:
        return format_count(duration.days, "day")
    hour_count = duration // timedelta(hours=1)
    return format_count(hour_count, "hour") if hour_count > 0 else "Under an hour"


def format_count(count: int, singular: str, plural: str | None = None) -> str:
    return f"{count:,} {singular if count == 1 else plural or singular + 's'}"


def format_account_number(account_number: str) -> str:
    """`1000482917` becomes `1000 482 917`."""
    return re.sub(r"^(\d{4})(\d{3})(\d{3})$", NO_BREAK_SPACE.join([r"\1", r"\2", r"\3"]), account_number)


def format_phone_number(digits: str) -> str:
    """Restore a country code's plus sign and group in threes from the right, as the app does."""
    dialled_number = re.sub(r"^00(?=[1-9])|^(?=[1-9]\d{11,}$)", "+", digits)
    return re.sub(r"(?<=\d\d)(?=(\d{3})+$)", NO_BREAK_SPACE, dialled_number)


def get_initials(name: str) -> str:
    letters = [word[0] for word in name.split()]
    return "".join(letters[:1] + letters[1:][-1:]).upper()


FILTERS: dict[str, Callable[..., Any]] = {
    "amount": format_amount,
    "money": format_money,
    "time": format_time,
    "date": format_date,
    "elapsed": get_elapsed_time,
    "duration": format_duration,
    "count_of": format_count,
    "account_number": format_account_number,
    "phone_number": format_phone_number,
    "receipt_number": format_receipt_number,
    "initials": get_initials,
    "label": get_label,
}
