import pytest
from hypothesis import example, given, seed, settings
from hypothesis import strategies as st

from fieldteller.loans.instalments import calculate_quote
from fieldteller.schemas import MAX_AMOUNT_MINOR


@pytest.mark.parametrize(
    ("amount_minor", "annual_rate_pct", "term_months", "expected_minor"),
    [
        (12_000_00, "12", 12, 1_066_19),
        (15_000_00, "8", 60, 304_15),
        (2_000_00, "0", 12, 166_67),
        (100_00, "9.4822", 6, 17_13),
        (1_000_02, "0", 4, 250_01),
        (130_00, "20", 12, 12_04),
    ],
)
def test_instalment(amount_minor, annual_rate_pct, term_months, expected_minor):
    assert calculate_quote(amount_minor, term_months, annual_rate_pct).instalment_minor == expected_minor


def test_schedule_has_one_payment_a_month_and_ends_at_zero():
    schedule = calculate_quote(130_00, 12, "20").schedule

    assert (len(schedule), schedule[-1].balance_minor) == (12, 0)


def test_last_payment_absorbs_rounding():
    schedule = calculate_quote(2_000_00, 12, "0").schedule

    assert [payment.payment_minor for payment in schedule] == [166_67] * 11 + [166_63]


def test_interest_accrues_on_outstanding_balance():
    schedule = calculate_quote(12_000_00, 12, "12").schedule

    assert [payment.interest_minor for payment in schedule[:2]] == [120_00, 110_54]


@seed(1)
@settings(max_examples=300, deadline=None, database=None)
@given(
    amount_minor=st.integers(1, 200) | st.integers(1, MAX_AMOUNT_MINOR),
    term_months=st.integers(3, 60),
    annual_rate_pct=st.decimals(0, 100, places=4).map(str),
)
@example(amount_minor=31, term_months=60, annual_rate_pct="0")
def test_schedule_repays_exactly_its_principal_with_no_negative_payment(
    amount_minor, term_months, annual_rate_pct
):
    quote = calculate_quote(amount_minor, term_months, annual_rate_pct)

    assert sum(payment.principal_minor for payment in quote.schedule) == amount_minor
    assert sum(payment.payment_minor for payment in quote.schedule) == quote.total_repayment_minor
    assert all(min(payment.model_dump().values()) >= 0 for payment in quote.schedule)
