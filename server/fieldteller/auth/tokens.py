"""JSON Web Tokens that name a session."""

from datetime import datetime
from enum import StrEnum, auto

import jwt

from fieldteller.errors import ApiError, ErrorCode
from fieldteller.settings import Settings

ALGORITHM = "HS256"


class TokenKind(StrEnum):
    ACCESS = auto()
    REFRESH = auto()


def create_token(settings: Settings, kind: TokenKind, session_id: str, expires_at: datetime) -> str:
    claims = {"sub": session_id, "aud": kind, "exp": expires_at}
    return jwt.encode(claims, settings.secret_key.get_secret_value(), ALGORITHM)


def decode_session_id(settings: Settings, kind: TokenKind, token: str) -> str:
    try:
        claims = jwt.decode(token, settings.secret_key.get_secret_value(), [ALGORITHM], audience=kind)
    except jwt.InvalidTokenError as error:
        raise ApiError(ErrorCode.SESSION_ENDED, f"the {kind} token is invalid or expired") from error
    return str(claims["sub"])
