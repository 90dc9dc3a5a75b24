"""The rules for a customer's fields, shared by the API, the back office and the import."""

import re
from datetime import date
from functools import lru_cache
from typing import Annotated

from dateutil.relativedelta import relativedelta
from pydantic import AfterValidator, EmailStr, StringConstraints
from pydantic_core import PydanticCustomError
from text_unidecode import unidecode

from fieldteller.customers.normalisation import normalise_identifier, normalise_phone
from fieldteller.errors import InvalidFieldError
from fieldteller.schemas import UserText

MIN_AGE_YEARS = 18
MAX_AGE_YEARS = 120

_COUNTRY_CODE_PREFIX = re.compile(r"\(?\+[1-9]")
_PHONE_CHARACTERS = re.compile(r"[0-9+()./\s-]*")
_IDENTIFIER = re.compile(r"[A-Z0-9/.]{4,34}")


def _parse_name(name: str) -> str:
    if not any(character.isalpha() for character in name):
        raise PydanticCustomError("invalid_name", "must contain a letter")
    return " ".join(name.split())


def _parse_phone(phone: str) -> str:
    digits = normalise_phone(phone)
    if not _PHONE_CHARACTERS.fullmatch(unidecode(phone)) or not 7 <= len(digits) <= 15:
        raise PydanticCustomError("invalid_phone", "must have 7 to 15 digits and no letters")
    # A number too short to imply a country code keeps its plus sign as 00, which search ignores.
    is_short_international = _COUNTRY_CODE_PREFIX.match(unidecode(phone).strip()) and len(digits) < 12
    return f"00{digits}" if is_short_international else digits


def _parse_identifier(identifier: str) -> str:
    normalised = normalise_identifier(identifier)
    if not _IDENTIFIER.fullmatch(normalised):
        raise PydanticCustomError("invalid_identifier", "must have 4 to 34 letters or digits")
    return normalised


FullName = Annotated[UserText, StringConstraints(min_length=1, max_length=100), AfterValidator(_parse_name)]
Phone = Annotated[UserText, StringConstraints(max_length=40), AfterValidator(_parse_phone)]
Identifier = Annotated[UserText, StringConstraints(max_length=60), AfterValidator(_parse_identifier)]
Address = Annotated[UserText, StringConstraints(min_length=1, max_length=200)]
Email = Annotated[EmailStr, AfterValidator(str.lower)]


@lru_cache
def _subtract_years(day: date, year_count: int) -> date:
    """Cached, because an import asks for the same two dates on every row."""
    result: date = day - relativedelta(years=year_count)
    return result


def validate_date_of_birth(date_of_birth: date, business_date: date) -> None:
    """Someone born on 29 February comes of age on 1 March in a common year."""
    if date_of_birth > _subtract_years(business_date, MIN_AGE_YEARS):
        raise InvalidFieldError("dateOfBirth", "under_age", f"the customer must be {MIN_AGE_YEARS} or older")
    if date_of_birth < _subtract_years(business_date, MAX_AGE_YEARS):
        raise InvalidFieldError("dateOfBirth", "too_old", f"the customer must be {MAX_AGE_YEARS} or younger")
