from datetime import datetime
from typing import Annotated

from pydantic import BeforeValidator, StringConstraints

from fieldteller.agents.schemas import Profile
from fieldteller.schemas import ApiModel, Id, Token, UserText

MIN_PASSWORD_LENGTH = 10
MAX_PASSWORD_LENGTH = 128


def _remove_whitespace(value: object) -> object:
    return "".join(value.split()) if isinstance(value, str) else value


SignInEmail = Annotated[UserText, StringConstraints(to_lower=True, min_length=1, max_length=254)]
Password = Annotated[str, StringConstraints(min_length=1, max_length=MAX_PASSWORD_LENGTH)]
NewPassword = Annotated[
    str, StringConstraints(min_length=MIN_PASSWORD_LENGTH, max_length=MAX_PASSWORD_LENGTH)
]
OneTimeCode = Annotated[str, StringConstraints(pattern=r"^[0-9]{6}$"), BeforeValidator(_remove_whitespace)]


class LoginRequest(ApiModel):
    email: SignInEmail
    password: Password


class Challenge(ApiModel):
    challenge_id: Id


class VerifyRequest(Challenge):
    code: OneTimeCode


class RefreshRequest(ApiModel):
    refresh_token: Token


class AccessGrant(ApiModel):
    access_token: str
    expires_in_seconds: int


class SessionGrant(AccessGrant):
    refresh_token: str
    session_id: str
    server_time: datetime
    agent: Profile


class PasswordChangeRequest(ApiModel):
    current_password: Password
    new_password: NewPassword


class Caller(Profile):
    """The agent that an access token identifies."""

    session_id: str
