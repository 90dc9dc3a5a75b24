"""The currencies and time zones that a bank may choose."""

from functools import cache
from zoneinfo import available_timezones

from babel import Locale
from babel.numbers import get_currency_name, get_territory_currencies

_AREAS = ("Africa", "America", "Asia", "Atlantic", "Australia", "Europe", "Indian", "Pacific")


@cache
def get_currency_names() -> dict[str, str]:
    """Return the English name of each currency that is legal tender, by ISO 4217 code."""
    codes = {
        code for territory in Locale("en").territories for code in get_territory_currencies(str(territory))
    }
    return {code: get_currency_name(code, locale="en") for code in sorted(codes)}


@cache
def list_time_zones() -> list[str]:
    return ["UTC", *sorted(name for name in available_timezones() if name.partition("/")[0] in _AREAS)]
