"""Validates a new PIN."""

from itertools import pairwise

from fieldteller.errors import ApiError, ErrorCode


def validate_new_pin(pin: str) -> None:
    """Refuse one repeated digit, and ascending or descending runs, including those that wrap past 9."""
    steps = {(int(next_digit) - int(digit)) % 10 for digit, next_digit in pairwise(pin)}
    if steps == {0}:
        raise ApiError(ErrorCode.PIN_REPEATED_DIGIT, "pin must not repeat one digit")
    if steps in ({1}, {9}):
        raise ApiError(ErrorCode.PIN_SEQUENCE, "pin must not be an ascending or descending sequence")
