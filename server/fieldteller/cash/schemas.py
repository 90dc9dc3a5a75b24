from datetime import datetime
from typing import Annotated, Literal

from pydantic import Field, StringConstraints

from fieldteller.cash.models import CashReturnOutcome
from fieldteller.pagination import PageQuery
from fieldteller.schemas import AmountMinor, ApiModel, Id, Token
from fieldteller.submissions.models import SubmissionKind
from fieldteller.submissions.schemas import Reason, SubmissionFields, SubmissionRequest
from fieldteller.transactions.schemas import Transaction


class CashRequest(SubmissionRequest):
    pin_proof: Token


class HandoverRequest(CashRequest):
    amount_minor: AmountMinor
    agent_id: Id | None = Field(default=None, description="Set by a supervisor who requests it for an agent.")


class ReversalRequest(CashRequest):
    transaction_id: Id
    reason: Annotated[Reason, StringConstraints(min_length=1)]


class CashReturnRequest(CashRequest):
    transaction_id: Id
    outcome: CashReturnOutcome
    note: Reason | None = None


class HandoverDetail(SubmissionFields):
    kind: Literal[SubmissionKind.HANDOVER]
    amount_minor: int
    counted_amount_minor: int | None
    cash_on_hand_minor: int = Field(description="The agent's cash on hand now.")


class ReversalDetail(SubmissionFields):
    kind: Literal[SubmissionKind.REVERSAL]
    amount_minor: int
    request_reason: str
    transaction: Transaction


class CashReturnDetail(SubmissionFields):
    kind: Literal[SubmissionKind.CASH_RETURN]
    amount_minor: int
    outcome: CashReturnOutcome
    note: str | None
    transaction: Transaction


class TransactionCashState(ApiModel):
    """What remains to be done about one transaction."""

    owed_minor: int = Field(description="Cash that the agent may still hold for the customer.")
    recollection_id: str | None
    can_collect_again: bool = Field(description="Only the transaction's own agent can collect it again.")
    open_request_id: str | None = Field(description="A reversal or cash return that awaits its decision.")


class OwedCollection(TransactionCashState):
    transaction: Transaction


class AgentCash(ApiModel):
    agent_id: str
    agent_name: str
    is_active: bool
    branch_id: str
    branch_name: str
    cash_on_hand_minor: int = Field(description="Negative when the branch owes the agent.")
    held_since: datetime | None = Field(description="The time of the oldest collection not yet handed over.")
    owed_to_customers_minor: int
    open_handover_id: str | None


class CashPosition(AgentCash):
    owed_collections: list[OwedCollection]
    stored_queued_ids: list[str] = Field(
        description="Those of `queuedId` that these figures already include."
    )


class CashPositionQuery(ApiModel):
    agent_id: Id | None = None
    queued_id: list[Id] = Field(default_factory=list, max_length=500)


class HandoverListQuery(PageQuery):
    agent_id: Id | None = None
