"""Seeds daily handovers, reversals and a cash return through the real request and decision functions."""

from collections import defaultdict
from datetime import date, datetime, timedelta

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.server.seed.bank import AgentsByName
from dev.server.seed.customers import get_customer_by_name
from dev.server.seed.submissions import APPROVAL
from fieldteller.agents.models import Agent
from fieldteller.agents.service import get_profile
from fieldteller.approvals.decisions import apply_decision
from fieldteller.auth.sessions import create_session, get_caller
from fieldteller.bank.service import get_bank
from fieldteller.cash.handovers import request_handover
from fieldteller.cash.models import CashReturnOutcome
from fieldteller.cash.returns import request_cash_return
from fieldteller.cash.reversals import request_reversal
from fieldteller.cash.schemas import CashReturnRequest, HandoverRequest, ReversalRequest
from fieldteller.clock import get_business_date, get_day_start, get_utc_now
from fieldteller.columns import create_id
from fieldteller.pin.proofs import create_pin_proof
from fieldteller.submissions.models import Submission
from fieldteller.submissions.schemas import Decision, DecisionFields
from fieldteller.transactions.models import IS_IN_EFFECT, Transaction, TransactionType

DECIDER_NAMES = {
    "David Kim": "Samuel Njoroge",
    "Amina Okoro": "Samuel Njoroge",
    "Esther Achieng": "Amina Okoro",
    "Omar Said": "Faith Kamau",
}
# Each pair is an agent's name and the age of their handover in days.
SHORT_HANDOVER = ("David Kim", 2)
UNDECIDED_HANDOVER = ("Esther Achieng", 1)
SHORTFALL_MINOR = 200_00
HANDOVER_TIME_OF_DAY = timedelta(hours=17, minutes=5)
DECISION_DELAY = timedelta(minutes=6)
CUSTOMER_EMAILS = {
    "Grace Wanjiru": "grace@wanjiru-grocers.example",
    "Rajesh Patel": "rajesh@patel-pharmacy.example",
    "Priya Shah": "priya.shah@mail.example",
    "Rehema Kazungu": "rehema.kazungu@mail.example",
}


class CashSeeder:
    """Makes one agent's requests, and has their supervisor decide them."""

    def __init__(self, db: Session, agent: Agent, decider: Agent) -> None:
        self._db = db
        self._decider = get_profile(db, decider.id)
        self._time_zone = get_bank(db).time_zone
        self._today = get_business_date(get_utc_now(), self._time_zone)
        session = create_session(db, agent.id)
        self._caller = get_caller(db, session.id)
        session.is_revoked = True

    def add_reversals(self) -> None:
        """Reverse an older collection and settle its cash, and leave a recent reversal undecided."""
        collections = self._list_collections()
        duplicate = [row for row in collections if (self._today - row.business_date).days >= 4][-1]
        requested_at = duplicate.created_at + DECISION_DELAY
        reversal_id = self._request_reversal(duplicate, "Entered twice.")
        self._apply_timeline(reversal_id, requested_at, APPROVAL)
        duplicate.reversed_at = requested_at + DECISION_DELAY

        cash_return = CashReturnRequest(
            id=create_id(),
            pin_proof=self._create_pin_proof(),
            transaction_id=duplicate.id,
            outcome=CashReturnOutcome.NEVER_TAKEN,
        )
        request_cash_return(self._db, self._caller, cash_return)
        self._apply_timeline(cash_return.id, duplicate.reversed_at, APPROVAL)

        self._request_reversal(collections[-2], "Wrong account. The cash was for the stall next door.")

    def add_handovers(self) -> None:
        """Hand over each past day's collections that evening. A shortfall is made up the next day."""
        collected_by_date: dict[date, int] = defaultdict(int)
        for collection in self._list_collections():
            if collection.business_date < self._today:
                collected_by_date[collection.business_date] += collection.amount_minor

        shortfall_minor = 0
        for business_date, collected_minor in collected_by_date.items():
            handover_key = (self._caller.name, (self._today - business_date).days)
            delay = timedelta(minutes=collected_minor % 37)
            declared_at = get_day_start(business_date, self._time_zone) + HANDOVER_TIME_OF_DAY + delay
            amount_minor = collected_minor + shortfall_minor
            shortfall_minor = SHORTFALL_MINOR if handover_key == SHORT_HANDOVER else 0
            if shortfall_minor:
                rejection = DecisionFields(
                    decision=Decision.REJECT,
                    reason="The count doesn’t match.",
                    counted_amount_minor=amount_minor - shortfall_minor,
                )
                self._add_handover(amount_minor, declared_at, rejection)
                declared_at += 2 * DECISION_DELAY
            decision = None if handover_key == UNDECIDED_HANDOVER else APPROVAL
            self._add_handover(amount_minor - shortfall_minor, declared_at, decision)

    def _add_handover(
        self, amount_minor: int, declared_at: datetime, decision: DecisionFields | None
    ) -> None:
        request = HandoverRequest(
            id=create_id(), pin_proof=self._create_pin_proof(), amount_minor=amount_minor
        )
        request_handover(self._db, self._caller, request)
        self._apply_timeline(request.id, declared_at, decision)

    def _request_reversal(self, transaction: Transaction, reason: str) -> str:
        request = ReversalRequest(
            id=create_id(), pin_proof=self._create_pin_proof(), transaction_id=transaction.id, reason=reason
        )
        request_reversal(self._db, self._caller, request)
        return request.id

    def _apply_timeline(
        self, submission_id: str, created_at: datetime, decision: DecisionFields | None
    ) -> None:
        self._db.flush()
        submission = self._db.get_one(Submission, submission_id)
        submission.created_at = created_at
        if decision:
            apply_decision(self._db, submission, self._decider, decision)
            submission.decided_at = created_at + DECISION_DELAY

    def _create_pin_proof(self) -> str:
        return create_pin_proof(self._db, self._caller.session_id)

    def _list_collections(self) -> list[Transaction]:
        statement = select(Transaction).where(
            Transaction.agent_id == self._caller.id,
            Transaction.type == TransactionType.COLLECTION,
            IS_IN_EFFECT,
        )
        return list(self._db.scalars(statement.order_by(Transaction.created_at)))


def seed_cash(db: Session, agents: AgentsByName) -> None:
    seeders = {name: CashSeeder(db, agents[name], agents[decider]) for name, decider in DECIDER_NAMES.items()}
    seeders["David Kim"].add_reversals()
    for seeder in seeders.values():
        seeder.add_handovers()
    # Set last, so that the seeded history sends no notices.
    for full_name, email in CUSTOMER_EMAILS.items():
        get_customer_by_name(db, full_name).email = email
