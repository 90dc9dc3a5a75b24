"""The bank's own e-mail to a customer about each movement on their account."""

from collections.abc import Sequence
from datetime import datetime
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


def enqueue_notices(db: Session, journals: Sequence[Journal], posted_at: datetime) -> None:
    """Queue a notice for each customer account in `journals` whose holder has an e-mail address."""
    account_ids = {journal.debit_account_id for journal in journals}
    account_ids |= {journal.credit_account_id for journal in journals}
    rows = db.connection().execute(_SELECT_RECIPIENTS, {"account_ids": list(account_ids)})
    recipients = {row.id: row for row in rows}
    if not recipients:
        return
    bank = get_bank(db)
    notices = [
        _create_notice(bank, recipient.email, recipient.account_number, journal, direction, posted_at)
        for journal in journals
        for account_id, direction in (
            (journal.debit_account_id, "taken from"),
            (journal.credit_account_id, "paid into"),
        )
        if (recipient := recipients.get(account_id))
    ]
    enqueue_mail(db, *notices)


def _create_notice(
    bank: Bank, email: str, account_number: str, journal: Journal, direction: str, posted_at: datetime
) -> Mail:
    amount = format_money(journal.amount_minor, bank.currency, bank.minor_units)
    local_time = posted_at.astimezone(ZoneInfo(bank.time_zone))
    return Mail(
        to=email,
        subject=f"{bank.name}: {_TITLES[journal.kind]}",
        text=(
            f"{amount} was {direction} your account ending in {account_number[-4:]}.\n\n"
            f"{_TITLES[journal.kind]}: {local_time:%d %b %Y, %H:%M}\n"
            f"Receipt no.: {format_receipt_number(journal.source_id)}\n\n"
            f"If this does not match your receipt, contact {bank.name}.\n"
        ),
    )
