"""Route dependencies for authentication."""

from collections.abc import AsyncIterator, Sequence
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from fieldteller.agents.models import AgentRole
from fieldteller.auth.schemas import Caller
from fieldteller.auth.sessions import find_callers, require_open_session
from fieldteller.auth.tokens import TokenKind, decode_session_id
from fieldteller.context import Context
from fieldteller.database import Database
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.group_execution import GroupExecutor

MAX_CONCURRENT_SIGN_IN_COUNT = 8
MAX_CALLER_COUNT_PER_QUERY = 100

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


CallerLoader = GroupExecutor[str, Caller | None]


def create_caller_loader(database: Database) -> CallerLoader:
    """Concurrent requests share one query. It starts after each has arrived, so none sees a stale session."""

    def load_callers(session_ids: Sequence[str]) -> list[Caller | None]:
        with database.read() as db:
            return find_callers(db, session_ids)

    return GroupExecutor(load_callers, MAX_CALLER_COUNT_PER_QUERY)


async def authenticate_agent(request: Request, context: Context, credentials: BearerCredentials) -> Caller:
    if credentials is None:
        raise ApiError(ErrorCode.SESSION_ENDED, "the Authorization header holds no bearer token")
    session_id = decode_session_id(context.settings, TokenKind.ACCESS, credentials.credentials)
    caller_loader: CallerLoader = request.app.state.caller_loader
    return require_open_session(await caller_loader.execute_item(session_id), session_id)


CurrentAgent = Annotated[Caller, Depends(authenticate_agent)]


async def require_supervisor(caller: CurrentAgent) -> Caller:
    if caller.role != AgentRole.SUPERVISOR:
        raise ApiError(ErrorCode.FORBIDDEN, f"agent {caller.id} is not a supervisor")
    return caller


CurrentSupervisor = Annotated[Caller, Depends(require_supervisor)]


async def acquire_sign_in_slot(request: Request) -> AsyncIterator[None]:
    """Queue password hashing and SMTP calls outside the thread pool, which postings also need."""
    async with request.app.state.sign_in_semaphore:
        yield


SIGN_IN_SLOT = Depends(acquire_sign_in_slot)
