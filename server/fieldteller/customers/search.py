"""Customer search. Names and partial phone numbers cover one branch; full numbers cover the bank."""

from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, exists, func, or_, select
from sqlalchemy.orm import InstrumentedAttribute, Session, aliased

from fieldteller.customers.models import Account, Customer, CustomerNameWord
from fieldteller.customers.normalisation import create_phone_key, normalise_identifier, split_query_words

MAX_RESULT_COUNT = 30
MAX_QUERY_WORD_COUNT = 6
MIN_PARTIAL_PHONE_LENGTH = 3
MIN_FULL_PHONE_LENGTH = 7
MAX_COUNTRY_CODE_LENGTH = 3


def search_customer_ids(db: Session, query: str, branch_ids: Sequence[str]) -> list[str]:
    """Return matching customer ids, exact number matches first."""
    customer_ids = _find_by_identifier(db, normalise_identifier(query))
    if any(character.isalpha() for character in query):
        customer_ids += _find_by_name(db, split_query_words(query), branch_ids)
    else:
        phone_key = create_phone_key(query)
        customer_ids += _find_by_full_phone(db, phone_key)
        customer_ids += _find_by_partial_phone(db, phone_key, branch_ids)
    return list(dict.fromkeys(customer_ids))[:MAX_RESULT_COUNT]


def _find_by_identifier(db: Session, identifier: str) -> list[str]:
    by_id_number = select(Customer.id).where(Customer.id_number == identifier)
    by_account_number = select(Account.customer_id).where(Account.account_number == identifier)
    return list(db.scalars(by_id_number.union_all(by_account_number)))


def _find_by_name(db: Session, words: list[str], branch_ids: Sequence[str]) -> list[str]:
    if not words:
        return []
    # The longest word is usually the most selective, so it drives the index scan.
    longest_word, *other_words = sorted(words, key=len, reverse=True)[:MAX_QUERY_WORD_COUNT]
    statement = select(CustomerNameWord.customer_id).where(
        CustomerNameWord.branch_id.in_(branch_ids), _match_prefix(CustomerNameWord.word, longest_word)
    )
    for word in other_words:
        other = aliased(CustomerNameWord)
        statement = statement.where(
            exists().where(other.customer_id == CustomerNameWord.customer_id, _match_prefix(other.word, word))
        )
    return list(db.scalars(statement.order_by(CustomerNameWord.word).limit(MAX_RESULT_COUNT)))


def _find_by_full_phone(db: Session, phone_key: str) -> list[str]:
    """Match when the query, the stored number, both or neither has a country code."""
    if len(phone_key) < MIN_FULL_PHONE_LENGTH:
        return []
    national_keys = [
        phone_key[:-length]
        for length in range(1, MAX_COUNTRY_CODE_LENGTH + 1)
        if len(phone_key) - length >= MIN_FULL_PHONE_LENGTH
    ]
    is_same_or_international = and_(
        _match_prefix(Customer.phone_key, phone_key),
        func.length(Customer.phone_key) <= len(phone_key) + MAX_COUNTRY_CODE_LENGTH,
    )
    statement = select(Customer.id).where(
        or_(is_same_or_international, Customer.phone_key.in_(national_keys))
    )
    return list(db.scalars(statement.limit(MAX_RESULT_COUNT)))


def _find_by_partial_phone(db: Session, phone_key: str, branch_ids: Sequence[str]) -> list[str]:
    if len(phone_key) < MIN_PARTIAL_PHONE_LENGTH:
        return []
    statement = select(Customer.id).where(
        Customer.branch_id.in_(branch_ids), _match_prefix(Customer.phone_key, phone_key)
    )
    return list(db.scalars(statement.limit(MAX_RESULT_COUNT)))


def _match_prefix(column: InstrumentedAttribute[str], prefix: str) -> ColumnElement[bool]:
    """A range uses the index on both databases, where LIKE does not."""
    return and_(column >= prefix, column < prefix + "\uffff")
