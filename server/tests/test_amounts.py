import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from fieldteller.amounts import AmountError, format_amount, format_money, parse_amount, parse_typed_amount
from fieldteller.schemas import MAX_AMOUNT_MINOR


@pytest.mark.parametrize(
    ("amount_minor", "minor_units", "expected"),
    [(123450, 2, "1,234.50"), (5, 2, "0.05"), (-5, 3, "-0.005"), (1234, 0, "1,234")],
)
def test_format_amount(amount_minor, minor_units, expected):
    assert format_amount(amount_minor, minor_units) == expected


def test_format_money_puts_the_currency_first():
    assert format_money(123450, "KES", 2) == "KES 1,234.50"


@pytest.mark.parametrize(
    "text", ["123456.5", "123,456.50", "123.456,50", "123 456,5", "123'456.500", "1,23,456.50"]
)
def test_parse_amount_reads_common_notations(text):
    assert parse_amount(text, 2) == 123_456_50


@pytest.mark.parametrize(
    ("text", "expected_code"),
    [
        ("1,234", "ambiguous"),
        ("1.234", "ambiguous"),
        ("-5", "negative"),
        ("0.005", "too_many_decimals"),
        ("9" * 20, "too_large"),
        *((text, "invalid") for text in ("", ".", "1e5", "12,34,5", "1.2.3", "ten", "9" * 5000)),
    ],
    ids=lambda value: value[:20],
)
def test_parse_amount_rejects(text, expected_code):
    with pytest.raises(AmountError) as raised:
        parse_amount(text, 2)

    assert raised.value.code == expected_code


def test_parse_amount_uses_a_known_decimal_separator():
    assert parse_amount("1.234", 2, ",") == 1_234_00


def test_parse_typed_amount_reads_a_comma_as_grouping():
    assert parse_typed_amount("500,000", 2) == 500_000_00


def test_parse_typed_amount_rejects_a_lone_comma_with_three_minor_units():
    with pytest.raises(AmountError, match="ambiguous"):
        parse_typed_amount("500,000", 3)


@settings(derandomize=True, deadline=None)
@given(st.integers(0, MAX_AMOUNT_MINOR), st.sampled_from([0, 2, 3]))
def test_parse_typed_amount_reads_what_format_amount_writes(amount_minor, minor_units):
    assert parse_typed_amount(format_amount(amount_minor, minor_units), minor_units) == amount_minor
