"""Device enrolments and their signing keys."""

import hmac
from functools import lru_cache

from pydantic import SecretStr
from sqlalchemy import update
from sqlalchemy.orm import Session

from fieldteller.agents.models import Agent
from fieldteller.audit.service import record_audit_event
from fieldteller.clock import get_utc_now
from fieldteller.pin.models import DeviceEnrolment
from fieldteller.pin.schemas import Enrolment
from fieldteller.settings import Settings


# The collections of one batch usually share an enrolment.
@lru_cache(maxsize=64)
def derive_signing_key(enrolment_secret: SecretStr, enrolment_id: str) -> bytes:
    return hmac.digest(enrolment_secret.get_secret_value().encode(), enrolment_id.encode(), "sha256")


def create_enrolment(db: Session, settings: Settings, agent: Agent) -> Enrolment:
    enrolment = DeviceEnrolment(agent_id=agent.id)
    db.add(enrolment)
    db.flush()
    record_audit_event(
        db, "agent.device_enrolled", actor_id=agent.id, subject_id=enrolment.id, branch_id=agent.branch_id
    )
    signing_key = derive_signing_key(settings.enrolment_secret, enrolment.id)
    return Enrolment(id=enrolment.id, signing_key=signing_key.hex(), pin_version=agent.pin_version)


def revoke_enrolments(db: Session, agent_id: str) -> None:
    db.execute(
        update(DeviceEnrolment)
        .where(DeviceEnrolment.agent_id == agent_id, DeviceEnrolment.revoked_at.is_(None))
        .values(revoked_at=get_utc_now())
    )
