from fastapi import APIRouter

from fieldteller.agents import service
from fieldteller.agents.schemas import AgentSummary
from fieldteller.auth.dependencies import CurrentSupervisor
from fieldteller.context import Context
from fieldteller.read_slots import READ_SLOT
from fieldteller.schemas import Page

router = APIRouter(prefix="/agents", tags=["agents"])


@router.get("", dependencies=[READ_SLOT])
def list_branch_agents(context: Context, supervisor: CurrentSupervisor) -> Page[AgentSummary]:
    with context.database.read() as db:
        return Page(items=service.list_branch_agents(db, supervisor.branch_id), next_cursor=None)
