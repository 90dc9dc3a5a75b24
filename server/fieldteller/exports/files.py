"""The columns and rows of each export. A column's name is that of the selected value."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass
from datetime import datetime
from heapq import merge
from operator import itemgetter

from sqlalchemy import select
from sqlalchemy.orm import aliased

from fieldteller.account_openings.models import AccountOpening
from fieldteller.agents.models import Agent
from fieldteller.bank.models import Branch
from fieldteller.customers.models import Customer
from fieldteller.database import Database
from fieldteller.exports.batches import Period, Record, stream_records
from fieldteller.loans.models import LoanApplication
from fieldteller.merchants.models import Merchant
from fieldteller.submissions.models import Submission, SubmissionStatus
from fieldteller.transactions.models import Transaction, TransactionStatus
from fieldteller.transactions.queries import SELECT_TRANSACTIONS

_AMOUNT_COLUMNS = ("amount", "amount_minor", "currency")
_PERSON_COLUMNS = (
    "customer_id",
    "full_name",
    "id_type",
    "id_number",
    "date_of_birth",
    "phone",
    "email",
    "address",
)

_Decider = aliased(Agent)

_CUSTOMER_VALUES = (
    Customer.id.label("customer_id"),
    *(getattr(Customer, name) for name in _PERSON_COLUMNS[1:]),
)
_SELECT_APPROVALS = (
    select(
        Submission.decided_at.label("approved_at"),
        Branch.name.label("branch"),
        Agent.name.label("agent_name"),
        _Decider.name.label("approved_by"),
    )
    .select_from(Submission)
    .join(Branch, Branch.id == Submission.branch_id)
    .join(Agent, Agent.id == Submission.agent_id)
    .join(_Decider, _Decider.id == Submission.decided_by)
    .where(Submission.status == SubmissionStatus.APPROVED)
)


@dataclass(frozen=True)
class ExportFile:
    columns: tuple[str, ...]
    stream_records: Callable[[Database, Period], Iterator[Record]]


def _stream_transaction_events(database: Database, period: Period) -> Iterator[Record]:
    """A reversal is its own event, so it is exported even when its posting was in an earlier file."""
    statement = (
        SELECT_TRANSACTIONS.add_columns(Branch.name.label("branch"))
        .join(Branch, Branch.id == Transaction.branch_id)
        .where(Transaction.status == TransactionStatus.POSTED)
    )
    postings = stream_records(database, statement, Transaction.recorded_at, Transaction.id, period)
    reversals = stream_records(database, statement, Transaction.reversed_at, Transaction.id, period)
    return merge(
        (_create_event(record, "posting", record["recorded_at"]) for record in postings),
        (_create_event(record, "reversal", record["reversed_at"]) for record in reversals),
        key=itemgetter("event_at"),
    )


def _create_event(record: Record, event: str, event_at: datetime) -> Record:
    status = "reversed" if record["reversed_at"] else "posted"
    return {**record, "event": event, "event_at": event_at, "transaction_id": record["id"], "status": status}


def _stream_registered_customers(database: Database, period: Period) -> Iterator[Record]:
    """The join to the registering agent leaves out imported customers, whom the core system has."""
    statement = (
        select(
            *_CUSTOMER_VALUES,
            Customer.created_at.label("registered_at"),
            Branch.name.label("branch"),
            Agent.name.label("agent_name"),
        )
        .select_from(Customer)
        .join(Branch, Branch.id == Customer.branch_id)
        .join(Agent, Agent.id == Customer.created_by)
    )
    return stream_records(database, statement, Customer.created_at, Customer.id, period)


def _stream_opened_accounts(database: Database, period: Period) -> Iterator[Record]:
    statement = (
        _SELECT_APPROVALS.add_columns(
            AccountOpening.account_number, AccountOpening.product, *_CUSTOMER_VALUES
        )
        .join(AccountOpening, AccountOpening.id == Submission.id)
        .join(Customer, Customer.id == AccountOpening.customer_id)
    )
    return stream_records(database, statement, Submission.decided_at, Submission.id, period)


def _stream_approved_loans(database: Database, period: Period) -> Iterator[Record]:
    statement = (
        _SELECT_APPROVALS.add_columns(
            LoanApplication.id.label("loan_id"),
            LoanApplication.amount_minor,
            LoanApplication.term_months,
            LoanApplication.annual_rate_pct,
            LoanApplication.instalment_minor,
            LoanApplication.purpose,
            Merchant.business_name,
            Merchant.registration_no,
            Merchant.settlement_account,
            *_CUSTOMER_VALUES,
        )
        .join(LoanApplication, LoanApplication.id == Submission.id)
        .join(Merchant, Merchant.id == LoanApplication.merchant_id)
        .join(Customer, Customer.id == Merchant.owner_customer_id)
    )
    return stream_records(database, statement, Submission.decided_at, Submission.id, period)


TRANSACTIONS_FILE = ExportFile(
    (
        *("transaction_id", "event", "event_at", "type", "status"),
        *_AMOUNT_COLUMNS,
        *("from_account", "to_account", "customer_id", "customer_name", "reference"),
        *("created_at", "business_date", "branch", "agent_id", "agent_name"),
    ),
    _stream_transaction_events,
)
CUSTOMERS_FILE = ExportFile(
    (*_PERSON_COLUMNS, "registered_at", "branch", "agent_name"), _stream_registered_customers
)
ACCOUNTS_FILE = ExportFile(
    ("account_number", "product", "approved_at", *_PERSON_COLUMNS, "branch", "agent_name", "approved_by"),
    _stream_opened_accounts,
)
LOANS_FILE = ExportFile(
    (
        *("loan_id", "approved_at", "settlement_account"),
        *_AMOUNT_COLUMNS,
        *("term_months", "annual_rate_pct", "instalment", "instalment_minor", "purpose"),
        *(
            "business_name",
            "registration_no",
            "customer_id",
            "full_name",
            "branch",
            "agent_name",
            "approved_by",
        ),
    ),
    _stream_approved_loans,
)
