from fastapi import APIRouter

from fieldteller.agents.schemas import Profile
from fieldteller.auth import challenges, service
from fieldteller.auth.dependencies import SIGN_IN_SLOT, CurrentAgent
from fieldteller.auth.models import Audience
from fieldteller.auth.schemas import (
    AccessGrant,
    Challenge,
    LoginRequest,
    PasswordChangeRequest,
    RefreshRequest,
    SessionGrant,
    VerifyRequest,
)
from fieldteller.context import ClientAddress, Context

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post("/login", dependencies=[SIGN_IN_SLOT])
def start_sign_in(context: Context, request: LoginRequest, client_address: ClientAddress) -> Challenge:
    challenge_id = challenges.start_sign_in(
        context, Audience.APP, request.email, request.password, client_address
    )
    return Challenge(challenge_id=challenge_id)


@router.post("/resend", status_code=204, dependencies=[SIGN_IN_SLOT])
def resend_code(context: Context, request: Challenge) -> None:
    challenges.resend_code(context, Audience.APP, request.challenge_id)


@router.post("/verify")
def complete_sign_in(context: Context, request: VerifyRequest) -> SessionGrant:
    return service.complete_sign_in(context, request.challenge_id, request.code)


@router.post("/refresh")
def refresh_access_token(context: Context, request: RefreshRequest) -> AccessGrant:
    """The refresh token does not rotate, so a lost response can be requested again."""
    caller = service.authenticate_refresh_token(context, request.refresh_token)
    return service.create_access_grant(context, caller.session_id)


@router.post("/logout", status_code=204)
def sign_out(context: Context, caller: CurrentAgent) -> None:
    service.sign_out(context, caller)


@router.get("/me")
async def get_profile(caller: CurrentAgent) -> Profile:
    return caller


@router.post("/password", status_code=204, dependencies=[SIGN_IN_SLOT])
def change_password(
    context: Context, caller: CurrentAgent, request: PasswordChangeRequest, client_address: ClientAddress
) -> None:
    service.change_password(context, caller, request, client_address)
