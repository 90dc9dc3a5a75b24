"""Reads text, number and choice cells as spreadsheets save them."""

import re
import unicodedata
from collections.abc import Mapping, Sequence
from decimal import Decimal
from typing import TypeVar

from fieldteller.amounts import (
    AmountError,
    AmountErrorCode,
    DecimalSeparator,
    detect_decimal_separator,
    parse_amount,
)
from fieldteller.customers.normalisation import fold_label
from fieldteller.imports.report import CellError

# Spreadsheets keep 15 significant digits of a number.
SPREADSHEET_DIGIT_COUNT = 15

_SCIENTIFIC_NOTATION = re.compile(r"\d([.,]\d+E[+-]?|E[+-])\d+", re.IGNORECASE)
_NUMBER_WITH_ZERO_FRACTION = re.compile(r"(\d{4,})[.,]00?")
_GROUPED_NUMBER = re.compile(r"\d{1,3}([.,]\d{3})+([.,]00?)?")
_TEXT_FORMULA = re.compile(r'="(.*)"')
_AMOUNT_MESSAGES = {
    AmountErrorCode.INVALID: "is not an amount. Write only the number, such as 1500.00.",
    AmountErrorCode.NEGATIVE: "is negative. An account cannot start overdrawn.",
    AmountErrorCode.AMBIGUOUS: "could be a whole number or have decimals. Remove the thousands separator.",
    AmountErrorCode.TOO_MANY_DECIMALS: "has more decimals than the bank's currency.",
    AmountErrorCode.TOO_LARGE: "is too large.",
}

ChoiceT = TypeVar("ChoiceT")


def parse_text(cell: object) -> str:
    return " ".join(unicodedata.normalize("NFC", str(cell)).split())


def parse_digit_text(cell: object) -> str:
    """Return a phone, ID or account number, refusing one whose digits a spreadsheet has rounded."""
    text = parse_text(cell).removeprefix("'")
    is_rounded_number = isinstance(cell, int | float) and abs(cell) >= 10**SPREADSHEET_DIGIT_COUNT
    if is_rounded_number or _SCIENTIFIC_NOTATION.fullmatch(text):
        raise CellError(
            f"The spreadsheet has rounded “{text}”. Format the column as text and enter it again."
        )
    if _GROUPED_NUMBER.fullmatch(text):
        return re.sub(r"[.,]00?$|[.,]", "", text)
    match = _NUMBER_WITH_ZERO_FRACTION.fullmatch(text) or _TEXT_FORMULA.fullmatch(text)
    return match[1] if match else text


def parse_choice(cell: object, choices: Mapping[str, ChoiceT], description: str) -> ChoiceT:
    """`choices` is keyed by folded label."""
    text = parse_text(cell)
    if fold_label(text) not in choices:
        raise CellError(f"“{text}” is not {description}.")
    return choices[fold_label(text)]


def detect_column_separator(cells: Sequence[object], currency: str) -> DecimalSeparator | None:
    """Return the decimal separator when the column's unambiguous cells agree on one."""
    texts = (_remove_currency(cell, currency) for cell in cells if isinstance(cell, str))
    separators = {separator for text in texts if (separator := detect_decimal_separator(text))}
    return separators.pop() if len(separators) == 1 else None


def parse_balance(cell: object, currency: str, minor_units: int, separator: DecimalSeparator | None) -> int:
    try:
        if isinstance(cell, float):
            return parse_amount(f"{Decimal(f'{cell:.{SPREADSHEET_DIGIT_COUNT}g}'):f}", minor_units, ".")
        return parse_amount(_remove_currency(str(cell), currency), minor_units, separator)
    except AmountError as error:
        raise CellError(f"“{parse_text(cell)}” {_AMOUNT_MESSAGES[error.code]}") from error


def _remove_currency(text: str, currency: str) -> str:
    return text.upper().strip().removeprefix(currency).removesuffix(currency).strip()
