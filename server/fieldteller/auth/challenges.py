"""The password and e-mailed code checks, shared by the app and the back office."""

import hmac
import secrets
from collections.abc import Iterator
from contextlib import contextmanager
from datetime import timedelta
from typing import cast

import structlog
from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from fieldteller.administrators.models import Administrator
from fieldteller.agents.models import Agent
from fieldteller.auth.hashing import verify_secret
from fieldteller.auth.models import Audience, SignInChallenge, SignInCode
from fieldteller.bank.service import get_bank
from fieldteller.clock import get_utc_now
from fieldteller.context import AppContext
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.mail.mailer import Mail, MailError
from fieldteller.rate_limits.service import RateLimit, check_rate_limit, record_attempt

CODE_LIFETIME = timedelta(minutes=5)
MAX_GUESS_COUNT = 5
MAX_CODE_COUNT = 4
ACCOUNT_FAILURE_LIMIT = RateLimit("failed sign-ins per account", 10, timedelta(minutes=15))
# Mobile carriers put many phones behind one address.
ADDRESS_FAILURE_LIMIT = RateLimit("failed sign-ins per address", 300, timedelta(minutes=15))

User = Agent | Administrator
USER_MODELS: dict[Audience, type[User]] = {Audience.APP: Agent, Audience.BACK_OFFICE: Administrator}

logger = structlog.get_logger()


def start_sign_in(
    context: AppContext, audience: Audience, email: str, password: str, client_address: str
) -> str:
    """Check the password, send a code and return the challenge id."""
    model = USER_MODELS[audience]
    with context.database.read() as db:
        user = cast(User | None, db.scalar(select(model).where(model.email == email, model.is_active)))
    is_correct = check_password(
        context, email, password, user.password_hash if user else None, client_address
    )
    if user is None or not is_correct:
        raise _create_credentials_error()
    return create_challenge(context, audience, user)


def check_password(
    context: AppContext, email: str, password: str, password_hash: str | None, client_address: str
) -> bool:
    """Return whether `password` matches, counting a mismatch toward the rate limits."""
    with context.database.read() as db:
        check_rate_limit(db, ACCOUNT_FAILURE_LIMIT, email)
        check_rate_limit(db, ADDRESS_FAILURE_LIMIT, client_address)
    if verify_secret(password, password_hash):
        return True
    with context.database.write() as db:
        record_attempt(db, ACCOUNT_FAILURE_LIMIT, email)
        record_attempt(db, ADDRESS_FAILURE_LIMIT, client_address)
    return False


def create_challenge(context: AppContext, audience: Audience, user: User) -> str:
    """Send the first code and return the challenge id. `user` holds the credentials that were checked."""
    challenge = SignInChallenge(
        audience=audience, user_id=user.id, email=user.email, expires_at=get_utc_now()
    )
    with context.database.write() as db:
        # A reset deletes the user's challenges, so one that committed during the check is detected here.
        stored = _lock_user(db, audience, user.id)
        if not stored.is_active or (stored.email, stored.password_hash) != (user.email, user.password_hash):
            raise _create_credentials_error()
        db.add(challenge)
        db.flush()
        mail = _add_code(context, db, challenge)
    _send_code_mail(context, mail)
    return challenge.id


def resend_code(context: AppContext, audience: Audience, challenge_id: str) -> None:
    """Send another code. Earlier codes stay valid until their own expiry."""
    with context.database.write() as db:
        challenge = _lock_open_challenge(db, audience, challenge_id)
        code_count = db.execute(
            select(func.count()).where(SignInCode.challenge_id == challenge_id)
        ).scalar_one()
        if code_count >= MAX_CODE_COUNT:
            raise ApiError(ErrorCode.RATE_LIMITED, f"a challenge allows {MAX_CODE_COUNT} codes")
        mail = _add_code(context, db, challenge)
    _send_code_mail(context, mail)


@contextmanager
def complete_challenge(
    context: AppContext, audience: Audience, challenge_id: str, code: str
) -> Iterator[tuple[Session, str]]:
    """Consume the challenge, and yield its unit of work and user id; or count a wrong guess and raise.

    The user stays locked in the block, so a reset cannot come between the code and the new session.
    """
    with context.database.write() as db:
        user_id = db.scalar(
            select(SignInChallenge.user_id).where(
                SignInChallenge.id == challenge_id, SignInChallenge.audience == audience
            )
        )
        if user_id is None or not _lock_user(db, audience, user_id).is_active:
            raise _create_expiry_error(challenge_id)
        challenge = _lock_open_challenge(db, audience, challenge_id)
        check_rate_limit(db, ACCOUNT_FAILURE_LIMIT, challenge.email)
        matching_code_id = db.scalar(
            select(SignInCode.id).where(
                SignInCode.challenge_id == challenge_id,
                SignInCode.code_hash == _hash_code(context, challenge_id, code),
                SignInCode.expires_at > get_utc_now(),
            )
        )
        if matching_code_id is not None:
            db.delete(challenge)
            yield db, user_id
            return
        challenge.guess_count += 1
        record_attempt(db, ACCOUNT_FAILURE_LIMIT, challenge.email)
    raise ApiError(
        ErrorCode.WRONG_CODE,
        f"code does not match challenge {challenge_id}",
        attempts_left=MAX_GUESS_COUNT - challenge.guess_count,
    )


def delete_user_challenges(db: Session, user_id: str) -> None:
    db.execute(delete(SignInChallenge).where(SignInChallenge.user_id == user_id))


def delete_expired_challenges(db: Session) -> None:
    db.execute(delete(SignInChallenge).where(SignInChallenge.expires_at <= get_utc_now()))


def _create_credentials_error() -> ApiError:
    return ApiError(ErrorCode.INVALID_CREDENTIALS, "email and password match no active user")


def _create_expiry_error(challenge_id: str) -> ApiError:
    return ApiError(ErrorCode.CODE_EXPIRED, f"challenge {challenge_id} is expired, used or unknown")


def _lock_user(db: Session, audience: Audience, user_id: str) -> User:
    """A reset locks the user before their challenges, so a sign-in takes its locks in the same order."""
    return cast(User, db.get_one(USER_MODELS[audience], user_id, with_for_update={"key_share": True}))


def _lock_open_challenge(db: Session, audience: Audience, challenge_id: str) -> SignInChallenge:
    challenge = db.get(SignInChallenge, challenge_id, with_for_update=True)
    if (
        challenge is None
        or challenge.audience != audience
        or challenge.expires_at <= get_utc_now()
        or challenge.guess_count >= MAX_GUESS_COUNT
    ):
        raise _create_expiry_error(challenge_id)
    return challenge


def _add_code(context: AppContext, db: Session, challenge: SignInChallenge) -> Mail:
    code = f"{secrets.randbelow(1_000_000):06d}"
    challenge.expires_at = get_utc_now() + CODE_LIFETIME
    code_hash = _hash_code(context, challenge.id, code)
    db.add(SignInCode(challenge_id=challenge.id, code_hash=code_hash, expires_at=challenge.expires_at))
    return Mail(
        to=challenge.email,
        subject=f"Your {get_bank(db).name} sign-in code",
        text=(
            f"Your sign-in code is {code}. It works once, for the next 5 minutes.\n\n"
            "Never share it. If you did not just try to sign in, tell your bank's administrator.\n"
        ),
    )


def _hash_code(context: AppContext, challenge_id: str, code: str) -> str:
    """Keyed, because an unkeyed hash of six digits can be reversed by enumeration."""
    key = context.settings.secret_key.get_secret_value().encode()
    return hmac.digest(key, f"sign-in-code:{challenge_id}:{code}".encode(), "sha256").hex()


def _send_code_mail(context: AppContext, mail: Mail) -> None:
    try:
        context.mailer.send_mail(mail)
    except MailError as error:
        logger.error("sign_in_code_not_sent", cause=str(error))
        raise ApiError(ErrorCode.CODE_NOT_SENT, "the mail server did not accept the sign-in code") from error
