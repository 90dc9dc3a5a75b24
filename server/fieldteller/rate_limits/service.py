"""Sliding-window rate limits, kept in the database so that every worker shares them."""

from dataclasses import dataclass
from datetime import timedelta
from hashlib import sha256

from sqlalchemy import delete, func, select
from sqlalchemy.orm import Session

from fieldteller.clock import get_utc_now
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.rate_limits.models import RateLimitAttempt


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempt_count: int
    window: timedelta


def check_rate_limit(db: Session, rate_limit: RateLimit, key: str) -> None:
    attempt_count = db.execute(
        select(func.count()).where(
            RateLimitAttempt.key_hash == _hash_key(rate_limit, key),
            RateLimitAttempt.expires_at > get_utc_now(),
        )
    ).scalar_one()
    if attempt_count >= rate_limit.max_attempt_count:
        raise ApiError(
            ErrorCode.RATE_LIMITED,
            f"{rate_limit.name} allows {rate_limit.max_attempt_count} attempts in {rate_limit.window}",
        )


def record_attempt(db: Session, rate_limit: RateLimit, key: str) -> None:
    db.add(
        RateLimitAttempt(key_hash=_hash_key(rate_limit, key), expires_at=get_utc_now() + rate_limit.window)
    )


def delete_expired_attempts(db: Session) -> None:
    db.execute(delete(RateLimitAttempt).where(RateLimitAttempt.expires_at <= get_utc_now()))


def _hash_key(rate_limit: RateLimit, key: str) -> str:
    return sha256(f"{rate_limit.name}:{key}".encode()).hexdigest()
