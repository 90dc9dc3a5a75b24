"""Instalments and repayment schedules, in exact arithmetic."""

from fractions import Fraction
from math import floor

from fieldteller.loans.schemas import LoanQuote, ScheduledPayment


def calculate_quote(amount_minor: int, term_months: int, annual_rate_pct: str) -> LoanQuote:
    """`annual_rate_pct` is a decimal string, such as `9.4822`."""
    monthly_rate = Fraction(annual_rate_pct) / 1200
    instalment_minor = _calculate_instalment(amount_minor, term_months, monthly_rate)
    schedule = _calculate_schedule(amount_minor, term_months, monthly_rate, instalment_minor)
    total_interest_minor = sum(payment.interest_minor for payment in schedule)
    return LoanQuote(
        amount_minor=amount_minor,
        term_months=term_months,
        annual_rate_pct=float(annual_rate_pct),
        instalment_minor=instalment_minor,
        total_interest_minor=total_interest_minor,
        total_repayment_minor=amount_minor + total_interest_minor,
        schedule=schedule,
    )


def _calculate_instalment(amount_minor: int, term_months: int, monthly_rate: Fraction) -> int:
    if monthly_rate == 0:
        return _round_half_up(Fraction(amount_minor, term_months))
    return _round_half_up(amount_minor * monthly_rate / (1 - (1 + monthly_rate) ** -term_months))


def _calculate_schedule(
    amount_minor: int, term_months: int, monthly_rate: Fraction, instalment_minor: int
) -> list[ScheduledPayment]:
    """The last payment absorbs the rounding. A rounded-up instalment never repays more than the balance."""
    schedule = []
    balance_minor = amount_minor
    for month in range(1, term_months + 1):
        interest_minor = _round_half_up(balance_minor * monthly_rate)
        is_last = month == term_months
        principal_minor = balance_minor if is_last else min(instalment_minor - interest_minor, balance_minor)
        balance_minor -= principal_minor
        schedule.append(
            ScheduledPayment(
                month=month,
                payment_minor=principal_minor + interest_minor,
                principal_minor=principal_minor,
                interest_minor=interest_minor,
                balance_minor=balance_minor,
            )
        )
    return schedule


def _round_half_up(value: Fraction) -> int:
    return floor(value + Fraction(1, 2))
