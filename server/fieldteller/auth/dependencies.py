"""Route dependencies for authentication."""

from collections.abc import AsyncIterator
from typing import Annotated

from fastapi import Depends, Request
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer

from fieldteller.agents.models import AgentRole
from fieldteller.auth.schemas import Caller
from fieldteller.auth.service import authenticate_token
from fieldteller.auth.tokens import TokenKind
from fieldteller.context import Context
from fieldteller.errors import ApiError, ErrorCode

MAX_CONCURRENT_SIGN_IN_COUNT = 8

BearerCredentials = Annotated[HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))]


def authenticate_agent(context: Context, credentials: BearerCredentials) -> Caller:
    if credentials is None:
        raise ApiError(ErrorCode.SESSION_ENDED, "the Authorization header holds no bearer token")
    return authenticate_token(context, TokenKind.ACCESS, credentials.credentials)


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
