"""PIN setup, verification, change and lockout."""

from sqlalchemy import update
from sqlalchemy.orm import Session

from fieldteller.agents.models import Agent
from fieldteller.agents.service import lock_agent
from fieldteller.audit.service import record_audit_event
from fieldteller.auth.hashing import hash_secret, verify_secret
from fieldteller.auth.models import AgentSession
from fieldteller.auth.schemas import Caller
from fieldteller.auth.sessions import end_sessions, get_caller
from fieldteller.clock import get_utc_now
from fieldteller.context import AppContext
from fieldteller.errors import ApiError, ErrorCode
from fieldteller.pin.enrolments import create_enrolment
from fieldteller.pin.proofs import create_pin_proof
from fieldteller.pin.rules import validate_new_pin
from fieldteller.pin.schemas import Enrolment, PinChangeRequest, PinVerification, PinVerifyRequest
from fieldteller.records import has_rows

MAX_PIN_FAILURE_COUNT = 5


def set_up_pin(context: AppContext, caller: Caller, pin: str) -> Enrolment:
    """Set the first PIN. When one exists, `pin` must match it, so a lost response can be retried."""
    validate_new_pin(pin)
    pin_hash = hash_secret(pin)
    with context.database.write() as db:
        agent = _lock_signed_in_agent(db, caller)
        if agent.pin_hash is None:
            _store_pin_hash(db, agent, pin_hash)
            return create_enrolment(db, context.settings, agent)
    _check_pin(context, caller, pin)
    with context.database.write() as db:
        return create_enrolment(db, context.settings, _accept_correct_pin(db, caller))


def verify_pin(context: AppContext, caller: Caller, request: PinVerifyRequest) -> PinVerification:
    _check_pin(context, caller, request.pin)
    with context.database.write() as db:
        agent = _accept_correct_pin(db, caller)
        return PinVerification(
            pin_proof=create_pin_proof(db, caller.session_id),
            enrolment=create_enrolment(db, context.settings, agent) if request.enrol else None,
        )


def change_pin(context: AppContext, caller: Caller, request: PinChangeRequest) -> Enrolment:
    """Replace the PIN, and end the other sessions, whose devices still accept the old one."""
    validate_new_pin(request.new_pin)
    _check_pin(context, caller, request.current_pin)
    pin_hash = hash_secret(request.new_pin)
    with context.database.write() as db:
        agent = _accept_correct_pin(db, caller)
        _store_pin_hash(db, agent, pin_hash)
        end_sessions(db, caller.id, AgentSession.id != caller.session_id)
        return create_enrolment(db, context.settings, agent)


def report_pin_failures(context: AppContext, caller: Caller, failure_count: int) -> None:
    with context.database.write() as db:
        agent = _lock_signed_in_agent(db, caller)
        db.get_one(AgentSession, caller.session_id).reported_pin_failure_count = failure_count
        if failure_count >= MAX_PIN_FAILURE_COUNT:
            _apply_lockout(db, agent, caller.session_id)


def _check_pin(context: AppContext, caller: Caller, pin: str) -> None:
    """Count the attempt before hashing, so that concurrent guesses cannot pass the maximum."""
    with context.database.write() as db:
        pin_hash = _lock_signed_in_agent(db, caller).pin_hash
        if pin_hash is None:
            raise ApiError(ErrorCode.PIN_NOT_SET, f"agent {caller.id} has no PIN")
        session = db.get_one(AgentSession, caller.session_id)
        failure_count = max(session.pin_failure_count, session.reported_pin_failure_count) + 1
        session.pin_failure_count = failure_count
    if failure_count <= MAX_PIN_FAILURE_COUNT and verify_secret(pin, pin_hash):
        return
    attempts_left = MAX_PIN_FAILURE_COUNT - failure_count
    if attempts_left > 0:
        raise ApiError(
            ErrorCode.WRONG_PIN, f"pin does not match agent {caller.id}", attempts_left=attempts_left
        )
    with context.database.write() as db:
        _apply_lockout(db, _lock_signed_in_agent(db, caller), caller.session_id)
    raise ApiError(
        ErrorCode.PIN_LOCKED,
        f"agent {caller.id} is locked after {MAX_PIN_FAILURE_COUNT} wrong PINs",
        attempts_left=0,
    )


def _lock_signed_in_agent(db: Session, caller: Caller) -> Agent:
    """Check the session again under the lock, because a reset or lockout may have just ended it."""
    agent = lock_agent(db, caller.id)
    get_caller(db, caller.session_id)
    return agent


def _accept_correct_pin(db: Session, caller: Caller) -> Agent:
    agent = _lock_signed_in_agent(db, caller)
    db.execute(
        update(AgentSession)
        .where(AgentSession.id == caller.session_id)
        .values(pin_failure_count=0, reported_pin_failure_count=0)
    )
    return agent


def _store_pin_hash(db: Session, agent: Agent, pin_hash: str) -> None:
    agent.pin_hash = pin_hash
    agent.pin_version += 1
    record_audit_event(db, "agent.pin_set", actor_id=agent.id, branch_id=agent.branch_id)


def _apply_lockout(db: Session, agent: Agent, session_id: str) -> None:
    """End this session and older ones. A newer session is a full sign-in, which already unlocked."""
    signed_in_at = db.get_one(AgentSession, session_id).created_at
    end_sessions(db, agent.id, AgentSession.created_at <= signed_in_at)
    has_newer_session = has_rows(
        db, AgentSession, AgentSession.agent_id == agent.id, AgentSession.created_at > signed_in_at
    )
    if not has_newer_session:
        agent.locked_at = get_utc_now()
    record_audit_event(db, "agent.locked", actor_id=agent.id, branch_id=agent.branch_id)
