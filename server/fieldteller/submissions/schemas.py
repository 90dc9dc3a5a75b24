from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated

from pydantic import Field, StringConstraints

from fieldteller.schemas import MAX_AMOUNT_MINOR, ApiModel, Id, Token, UserText
from fieldteller.submissions.models import SubmissionKind, SubmissionStatus

Reason = Annotated[UserText, StringConstraints(max_length=500)]


class SubmissionRequest(ApiModel):
    id: Id


class CorrectableRequest(SubmissionRequest):
    correction_of: Id | None = Field(default=None, description="The rejected submission that this replaces.")


class SubmissionFields(ApiModel):
    """What the summary and the detail of every kind share."""

    id: str
    kind: SubmissionKind
    status: SubmissionStatus
    agent_id: str
    agent_name: str
    requester_id: str
    requester_name: str
    branch_id: str
    branch_name: str
    reason: str | None
    decided_by: str | None
    decided_by_name: str | None
    decided_at: datetime | None
    created_at: datetime
    correction_of: str | None
    correction_id: str | None = Field(description="The submission that replaced this rejected one.")


class Decision(StrEnum):
    APPROVE = auto()
    REJECT = auto()


class DecisionFields(ApiModel):
    decision: Decision
    reason: Reason | None = Field(default=None, description="Required for a rejection.")
    counted_amount_minor: int | None = Field(
        default=None, strict=True, ge=0, le=MAX_AMOUNT_MINOR, description="Required to reject a handover."
    )


class DecisionRequest(DecisionFields):
    pin_proof: Token
