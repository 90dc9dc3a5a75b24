from fieldteller.agents.models import AgentRole
from fieldteller.schemas import ApiModel


class Profile(ApiModel):
    """The signed-in agent, with the limits that apply to them."""

    id: str
    name: str
    email: str
    role: AgentRole
    branch_id: str
    branch_name: str
    approval_limit_minor: int
    transaction_limit_minor: int
    daily_collection_limit_minor: int
    daily_transfer_limit_minor: int
    has_pin: bool
    pin_version: int


class AgentSummary(ApiModel):
    id: str
    name: str
    role: AgentRole
    is_active: bool
