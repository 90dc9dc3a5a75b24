"""Formats and parses amounts, which are integer minor units. No value passes through a float."""

import re
from enum import StrEnum, auto
from typing import Literal

from fieldteller.schemas import MAX_AMOUNT_MINOR

DecimalSeparator = Literal[".", ","]

MAX_TEXT_LENGTH = 40

_SPACE_OR_APOSTROPHE = re.compile(r"[\s'’]")
# One separator and three digits: `1,234` is a whole number in London and a fraction in Berlin.
_AMBIGUOUS_NUMBER = re.compile(r"[1-9][0-9]{0,2}[.,][0-9]{3}")
# Ungrouped, grouped in threes, or grouped in the Indian style. `_` stands for any group separator.
_WHOLE_PART = re.compile(r"[0-9]*|[1-9][0-9]{0,2}(_[0-9]{3})+|[1-9][0-9]?(_[0-9]{2})+_[0-9]{3}")
_FRACTION = re.compile(r"[0-9]*")


class AmountErrorCode(StrEnum):
    INVALID = auto()
    NEGATIVE = auto()
    AMBIGUOUS = auto()
    TOO_MANY_DECIMALS = auto()
    TOO_LARGE = auto()


class AmountError(ValueError):
    def __init__(self, code: AmountErrorCode) -> None:
        super().__init__(f"text is not an amount: {code}")
        self.code = code


def format_amount(amount_minor: int, minor_units: int) -> str:
    """Return `1,234.50`."""
    whole, fraction = divmod(abs(amount_minor), 10**minor_units)
    sign = "-" if amount_minor < 0 else ""
    return f"{sign}{whole:,}.{fraction:0{minor_units}}" if minor_units else f"{sign}{whole:,}"


def format_plain_amount(amount_minor: int, minor_units: int) -> str:
    """Return `1234.50`, for files that another system reads."""
    return format_amount(amount_minor, minor_units).replace(",", "")


def format_money(amount_minor: int, currency: str, minor_units: int) -> str:
    """Return `KES 1,234.50`."""
    return f"{currency} {format_amount(amount_minor, minor_units)}"


def detect_decimal_separator(text: str) -> DecimalSeparator | None:
    """Return the decimal separator that `text` proves, or None when it has none or is ambiguous."""
    separators = re.findall(r"[.,]", text)
    if not separators or _AMBIGUOUS_NUMBER.fullmatch(text.strip()):
        return None
    last_is_point = separators[-1] == "."
    last_is_decimal = separators.count(separators[-1]) == 1
    return "." if last_is_point == last_is_decimal else ","


def parse_amount(text: str, minor_units: int, decimal_separator: DecimalSeparator | None = None) -> int:
    """Return the minor units, zero or more, of `1,234.50`, `1.234,50`, `1 234,5` or `1234`.

    Without `decimal_separator`, `1,234` and `1.234` raise `AmountError` as ambiguous.
    """
    text = text.strip()
    if text.startswith(("-", "−", "(")):
        raise AmountError(AmountErrorCode.NEGATIVE)
    if decimal_separator is None and _AMBIGUOUS_NUMBER.fullmatch(text):
        raise AmountError(AmountErrorCode.AMBIGUOUS)
    whole, fraction = _split_digits(text, decimal_separator or detect_decimal_separator(text) or ".")
    if len(fraction.rstrip("0")) > minor_units:
        raise AmountError(AmountErrorCode.TOO_MANY_DECIMALS)
    amount_minor = int("0" + whole + fraction[:minor_units].ljust(minor_units, "0"))
    if amount_minor > MAX_AMOUNT_MINOR:
        raise AmountError(AmountErrorCode.TOO_LARGE)
    return amount_minor


def parse_typed_amount(text: str, minor_units: int) -> int:
    """Like `parse_amount`, but read `500,000` as `format_amount` writes it where that is unambiguous."""
    is_displayed_form = _AMBIGUOUS_NUMBER.fullmatch(text.strip()) and ("." in text) == (minor_units == 3)
    return parse_amount(text, minor_units, "." if is_displayed_form else None)


def _split_digits(text: str, decimal_separator: DecimalSeparator) -> tuple[str, str]:
    """Return the digits before and after the decimal separator."""
    whole, _, fraction = text.partition(decimal_separator)
    whole = _SPACE_OR_APOSTROPHE.sub("_", whole).replace("," if decimal_separator == "." else ".", "_")
    is_number = (whole or fraction) and _WHOLE_PART.fullmatch(whole) and _FRACTION.fullmatch(fraction)
    if not is_number or len(text) > MAX_TEXT_LENGTH:
        raise AmountError(AmountErrorCode.INVALID)
    return whole.replace("_", ""), fraction
