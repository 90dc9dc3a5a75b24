"""The bank's own e-mail to a customer about each movement on their account."""

from collections.abc import Mapping, Sequence
from datetime import datetime
from typing import NamedTuple
from zoneinfo import ZoneInfo

from sqlalchemy import bindparam, select
from sqlalchemy.orm import Session

from fieldteller.amounts import format_money
from fieldteller.bank.models import Bank
from fieldteller.bank.service import get_bank
from fieldteller.customers.models import Account, Customer
from fieldteller.ledger.models import JournalKind
from fieldteller.ledger.service import Journal
from fieldteller.mail.mailer import Mail
from fieldteller.mail.outbox import enqueue_mail
from fieldteller.transactions.receipt_codes import format_receipt_number

_TITLES = {
    JournalKind.COLLECTION: "Cash received",
    JournalKind.TRANSFER: "Transfer made",
    JournalKind.REVERSAL: "Transaction reversed",
}
_SELECT_RECIPIENTS = (
    select(Account.id, Account.account_number, Customer.email)
    .join(Customer, Customer.id == Account.customer_id)
    .where(Account.id.in_(bindparam("account_ids", expanding=True)), Customer.email.is_not(None))
)


class Recipient(NamedTuple):
    account_number: str
    email: str


# By account id. An account whose holder has no e-mail address is absent.
Recipients = Mapping[str, Recipient]


def load_recipients(db: Session, account_ids: Sequence[str]) -> Recipients:
    rows = db.connection().execute(_SELECT_RECIPIENTS, {"account_ids": account_ids})
    return {row.id: Recipient(row.account_number, row.email) for row in rows}


def enqueue_notices(
    db: Session, journals: Sequence[Journal], recipients: Recipients, posted_at: datetime
) -> None:
    """Queue a notice for each account in `journals` that has a recipient."""
    if not recipients:
        return
    bank = get_bank(db)
    notices = [
        _create_notice(bank, recipient, journal, direction, posted_at)
        for journal in journals
        for account_id, direction in (
            (journal.debit_account_id, "taken from"),
            (journal.credit_account_id, "paid into"),
        )
        if (recipient := recipients.get(account_id))
    ]
    enqueue_mail(db, *notices)


def _create_notice(
    bank: Bank, recipient: Recipient, journal: Journal, direction: str, posted_at: datetime
) -> Mail:
    amount = format_money(journal.amount_minor, bank.currency, bank.minor_units)
    local_time = posted_at.astimezone(ZoneInfo(bank.time_zone))
    return Mail(
        to=recipient.email,
        subject=f"{bank.name}: {_TITLES[journal.kind]}",
        text=(
            f"{amount} was {direction} your account ending in {recipient.account_number[-4:]}.\n\n"
            f"{_TITLES[journal.kind]}: {local_time:%d %b %Y, %H:%M}\n"
            f"Receipt no.: {format_receipt_number(journal.source_id)}\n\n"
            f"If this does not match your receipt, contact {bank.name}.\n"
        ),
    )
