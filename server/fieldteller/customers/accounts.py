"""Customer accounts and their numbers."""

import secrets

from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldteller.columns import create_id
from fieldteller.customers.models import Account, Customer, Product
from fieldteller.customers.normalisation import normalise_identifier
from fieldteller.customers.schemas import AccountHolder
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.ledger.models import LedgerAccountKind
from fieldteller.ledger.service import create_ledger_account
from fieldteller.records import has_rows


def calculate_luhn_digit(digits: str) -> str:
    total = 0
    for index, digit in enumerate(reversed(digits)):
        value = int(digit) * (2 if index % 2 == 0 else 1)
        total += value - 9 if value > 9 else value
    return str(-total % 10)


def generate_account_number(db: Session) -> str:
    """Return an unused 10-digit number. It is random, so that a typing error rarely hits an account."""
    while True:
        digits = str(100_000_000 + secrets.randbelow(900_000_000))
        account_number = digits + calculate_luhn_digit(digits)
        if not has_rows(db, Account, Account.account_number == account_number):
            return account_number


def create_account(db: Session, customer_id: str, product: Product, account_number: str) -> Account:
    account = Account(id=create_id(), account_number=account_number, customer_id=customer_id, product=product)
    create_ledger_account(db, account.id, LedgerAccountKind.CUSTOMER)
    db.add(account)
    db.flush()
    return account


def find_account(db: Session, account_number: str) -> tuple[Account, Customer] | None:
    row = db.execute(
        select(Account, Customer)
        .join(Customer, Customer.id == Account.customer_id)
        .where(Account.account_number == normalise_identifier(account_number))
    ).first()
    return None if row is None else (row.Account, row.Customer)


def get_account(db: Session, account_number: str) -> tuple[Account, Customer]:
    account_and_holder = find_account(db, account_number)
    if account_and_holder is None:
        raise ApiError(ErrorCode.ACCOUNT_NOT_FOUND, "no account has this number")
    return account_and_holder


def get_account_holder(db: Session, account_number: str) -> AccountHolder:
    account, customer = get_account(db, account_number)
    return AccountHolder(
        account_number=account.account_number, holder_name=customer.full_name, status=account.status
    )
