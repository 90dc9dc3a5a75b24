"""Single-use proofs of a correct PIN, which transfers and decisions carry."""

import secrets
from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from fieldteller.auth.hashing import hash_token
from fieldteller.clock import get_utc_now
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.pin.models import PinProof

PIN_PROOF_LIFETIME = timedelta(minutes=2)


def create_pin_proof(db: Session, session_id: str) -> str:
    token = secrets.token_urlsafe()
    expires_at = get_utc_now() + PIN_PROOF_LIFETIME
    db.add(PinProof(token_hash=hash_token(token), session_id=session_id, expires_at=expires_at))
    return token


def consume_pin_proof(db: Session, session_id: str, token: str) -> None:
    deleted_hash = db.scalar(
        delete(PinProof)
        .where(
            PinProof.token_hash == hash_token(token),
            PinProof.session_id == session_id,
            PinProof.expires_at > get_utc_now(),
        )
        .returning(PinProof.token_hash)
    )
    if deleted_hash is None:
        raise ApiError(ErrorCode.INVALID_PIN_PROOF, "pinProof is expired, used or from another session")


def delete_expired_pin_proofs(db: Session) -> None:
    db.execute(delete(PinProof).where(PinProof.expires_at <= get_utc_now()))
