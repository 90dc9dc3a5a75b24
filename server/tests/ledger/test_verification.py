import pytest
from sqlalchemy import delete, update
from sqlalchemy.exc import DatabaseError

from fieldteller.audit.models import AuditEvent
from fieldteller.clock import get_utc_now
from fieldteller.ledger.models import JournalKind, LedgerAccount, LedgerEntry
from fieldteller.ledger.service import Journal, post_journals
from fieldteller.ledger.verification import verify_ledger
from fieldteller.transactions.models import Transaction


@pytest.fixture
def transaction_id(device, account):
    return device.collect_cash(account, 20_00).json()["id"]


def test_ledger_is_consistent_after_postings(context, factory, device, account):
    device.collect_cash(account, 50_00)
    device.collect_cash(factory.create_account(status="frozen"))
    device.transfer_money(account, factory.create_account(balance_minor=5_00), 10_00)

    with context.database.read() as db:
        assert verify_ledger(db) == []


@pytest.mark.usefixtures("transaction_id")
def test_altered_balance_is_reported(context, account):
    with context.database.write() as db:
        db.execute(update(LedgerAccount).where(LedgerAccount.id == account.id).values(balance_minor=1))

        assert verify_ledger(db) == [
            f"ledger account {account.id} has balance_minor 1, but its entries sum to 2000"
        ]


def test_altered_transaction_amount_is_reported(context, account, transaction_id):
    with context.database.write() as db:
        db.execute(update(Transaction).values(amount_minor=1))

        assert (
            f"collection {transaction_id} lacks an entry of 1 on ledger account {account.id}"
            in verify_ledger(db)
        )


def test_entries_of_failed_transaction_are_reported(context, transaction_id):
    with context.database.write() as db:
        db.execute(update(Transaction).values(status="failed"))

        assert verify_ledger(db)[0].startswith(f"collection {transaction_id} has an unexpected entry")


def test_journal_posted_twice_is_reported(context, device, account, transaction_id):
    with context.database.write() as db:
        journal = Journal(JournalKind.COLLECTION, transaction_id, device.agent.id, account.id, 20_00)
        post_journals(db, [journal], get_utc_now())

        assert verify_ledger(db)[0].startswith(f"collection {transaction_id} has 4 entries")


@pytest.mark.usefixtures("transaction_id")
@pytest.mark.parametrize(
    "statement",
    [delete(LedgerEntry), update(LedgerEntry).values(amount_minor=0), delete(AuditEvent)],
    ids=["delete entry", "update entry", "delete audit event"],
)
def test_database_refuses_change_to_append_only_table(context, statement):
    with pytest.raises(DatabaseError, match="append-only"), context.database.write() as db:
        db.execute(statement)
