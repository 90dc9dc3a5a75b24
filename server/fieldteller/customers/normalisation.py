"""The canonical forms in which names, labels, phone numbers and identifiers are stored and compared."""

import re
from functools import lru_cache

from text_unidecode import unidecode

_NON_ALPHANUMERIC = re.compile(r"[^a-z0-9]+")
_NON_DIGIT = re.compile(r"[^0-9]+")
_IDENTIFIER_SEPARATOR = re.compile(r"[\s-]+")


def normalise_identifier(identifier: str) -> str:
    """Return an ID, registration or account number in upper case, without spaces or hyphens."""
    return _IDENTIFIER_SEPARATOR.sub("", unidecode(identifier)).upper()


def normalise_phone(phone: str) -> str:
    return _NON_DIGIT.sub("", unidecode(phone))


def create_phone_key(phone: str) -> str:
    """Return the digits without leading zeros, reversed.

    The key of a national number is then a prefix of the key of its international form.
    """
    return normalise_phone(phone).lstrip("0")[::-1]


@lru_cache
def fold_label(label: str) -> str:
    """Return `label` without case, spaces or punctuation."""
    return re.sub(r"[\W_]+", "", label.casefold())


def split_query_words(text: str) -> list[str]:
    """Return lower-case ASCII words, with apostrophes removed: `N'Diaye` gives `ndiaye`."""
    return _split_words(unidecode(text).replace("'", ""))


def split_name_words(full_name: str) -> set[str]:
    """Return the words that find a name: `N'Diaye` gives `ndiaye`, `n` and `diaye`."""
    return {*split_query_words(full_name), *_split_words(unidecode(full_name))}


def _split_words(ascii_text: str) -> list[str]:
    return _NON_ALPHANUMERIC.sub(" ", ascii_text.lower()).split()
