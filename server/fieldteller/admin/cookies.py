"""The back office's cookies, and the CSRF token that is derived from the session cookie."""

import hmac

from fastapi import Response

from fieldteller.settings import Settings

BASE_PATH = "/admin"
# Before sign-in it holds a random token that names no session, and that only the CSRF token uses.
SESSION_COOKIE = "fieldteller_session"
CHALLENGE_COOKIE = "fieldteller_challenge"
NOTICE_COOKIE = "fieldteller_notice"


def set_cookie(response: Response, settings: Settings, name: str, value: str) -> None:
    # Safari discards a Secure cookie from a plain HTTP address, even on loopback.
    is_secure = not settings.public_url.startswith("http://")
    response.set_cookie(name, value, path=BASE_PATH, secure=is_secure, httponly=True, samesite="lax")


def delete_cookie(response: Response, name: str) -> None:
    response.delete_cookie(name, path=BASE_PATH)


def create_csrf_token(settings: Settings, session_token: str) -> str:
    key = settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"csrf:{session_token}".encode(), "sha256").hex()
