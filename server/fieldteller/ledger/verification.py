"""Checks balances against entries, and entries against the records that caused them.

Each check is one statement, so it sees a consistent state while the server is posting.
"""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    Select,
    Text,
    func,
    literal,
    or_,
    select,
    type_coerce,
    union_all,
)
from sqlalchemy.orm import InstrumentedAttribute, Session

from fieldteller.cash.models import Handover
from fieldteller.ledger.models import JournalKind, LedgerAccount, LedgerEntry
from fieldteller.submissions.models import Submission, SubmissionStatus
from fieldteller.transactions.models import Transaction, TransactionStatus

MAX_PROBLEM_COUNT_PER_CHECK = 100

SqlValue = ColumnElement[Any] | InstrumentedAttribute[Any]
EntrySelect = Select[*tuple[Any, ...]]


def verify_ledger(db: Session) -> list[str]:
    """Return a description of each inconsistency; an empty list means that the ledger is correct."""
    return [*_find_wrong_balances(db), *_find_unbalanced_journals(db), *_find_mismatched_entries(db)]


def _find_wrong_balances(db: Session) -> list[str]:
    entry_sum = (
        select(func.coalesce(func.sum(LedgerEntry.amount_minor), 0))
        .where(LedgerEntry.ledger_account_id == LedgerAccount.id)
        .scalar_subquery()
    )
    rows = db.execute(
        select(LedgerAccount.id, LedgerAccount.balance_minor, entry_sum)
        .where(LedgerAccount.balance_minor != entry_sum)
        .limit(MAX_PROBLEM_COUNT_PER_CHECK)
    )
    return [
        f"ledger account {account_id} has balance_minor {balance_minor}, but its entries sum to {sum_minor}"
        for account_id, balance_minor, sum_minor in rows
    ]


def _find_unbalanced_journals(db: Session) -> list[str]:
    entry_sum = func.sum(LedgerEntry.amount_minor)
    rows = db.execute(
        select(LedgerEntry.journal_kind, LedgerEntry.source_id, func.count(), entry_sum)
        .group_by(LedgerEntry.journal_kind, LedgerEntry.source_id)
        .having(or_(func.count() != 2, entry_sum != 0))
        .limit(MAX_PROBLEM_COUNT_PER_CHECK)
    )
    return [
        f"{kind} {source_id} has {entry_count} entries that sum to {sum_minor}; expected 2 that sum to 0"
        for kind, source_id, entry_count, sum_minor in rows
    ]


def _find_mismatched_entries(db: Session) -> list[str]:
    """Both sides are grouped in one sort, where EXCEPT would build a temporary index for each direction."""
    stored = select(
        type_coerce(LedgerEntry.journal_kind, Text),
        LedgerEntry.source_id,
        LedgerEntry.ledger_account_id,
        LedgerEntry.amount_minor,
        literal(1).label("surplus"),
    ).where(LedgerEntry.journal_kind != JournalKind.OPENING_BALANCE)
    expected = [statement.add_columns(literal(-1)) for statement in _select_expected_entries()]
    *entry_columns, surplus = union_all(stored, *expected).subquery().columns
    statement: EntrySelect = (
        select(*entry_columns, func.sum(surplus))
        .group_by(*entry_columns)
        .having(func.sum(surplus) != 0)
        .limit(MAX_PROBLEM_COUNT_PER_CHECK)
    )
    return [
        f"{kind} {source_id} {'has an unexpected' if surplus_count > 0 else 'lacks an'} "
        f"entry of {amount_minor} on ledger account {account_id}"
        for kind, source_id, account_id, amount_minor, surplus_count in db.execute(statement)
    ]


def _select_expected_entries() -> list[EntrySelect]:
    payer_account_id = func.coalesce(Transaction.from_account_id, Transaction.agent_id)
    return [
        *_select_entry_pair(
            Transaction.status == TransactionStatus.POSTED,
            kind=Transaction.type,
            source_id=Transaction.id,
            debit_account_id=payer_account_id,
            credit_account_id=Transaction.to_account_id,
            amount_minor=Transaction.amount_minor,
        ),
        *_select_entry_pair(
            Transaction.reversed_at.is_not(None),
            kind=literal(JournalKind.REVERSAL.value),
            source_id=Transaction.id,
            debit_account_id=Transaction.to_account_id,
            credit_account_id=payer_account_id,
            amount_minor=Transaction.amount_minor,
        ),
        *_select_entry_pair(
            (Submission.id == Handover.id) & (Submission.status == SubmissionStatus.APPROVED),
            kind=literal(JournalKind.HANDOVER.value),
            source_id=Handover.id,
            debit_account_id=Submission.branch_id,
            credit_account_id=Submission.agent_id,
            amount_minor=Handover.amount_minor,
        ),
    ]


def _select_entry_pair(
    condition: ColumnElement[bool],
    *,
    kind: SqlValue,
    source_id: SqlValue,
    debit_account_id: SqlValue,
    credit_account_id: SqlValue,
    amount_minor: SqlValue,
) -> list[EntrySelect]:
    return [
        select(type_coerce(kind, Text), source_id, account_id, signed_amount_minor).where(condition)
        for account_id, signed_amount_minor in (
            (debit_account_id, -amount_minor),
            (credit_account_id, amount_minor),
        )
    ]
