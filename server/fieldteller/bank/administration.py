"""Changes to the bank's branding, currency, time zone and limits."""

from typing import Annotated, Any, Literal

from pydantic import StringConstraints
from sqlalchemy import select
from sqlalchemy.orm import Session

from fieldteller.agents.models import Agent
from fieldteller.audit.changes import Changes, apply_changes
from fieldteller.audit.service import record_audit_event
from fieldteller.bank.models import BANK_ID, Bank
from fieldteller.bank.service import set_logo
from fieldteller.clock import get_utc_now
from fieldteller.customers.models import Account
from fieldteller.errors import InvalidFieldError
from fieldteller.ledger.models import LedgerEntry
from fieldteller.loans.models import LoanApplication
from fieldteller.pin.models import DeviceEnrolment
from fieldteller.records import has_rows
from fieldteller.schemas import MAX_AMOUNT_MINOR, AmountMinor, ApiModel, UserText
from fieldteller.transactions.models import Transaction

BANK_LIMIT_NAMES = ("transaction_limit_minor", "daily_collection_limit_minor", "daily_transfer_limit_minor")
AGENT_LIMIT_NAMES = (*BANK_LIMIT_NAMES, "approval_limit_minor")

DisplayName = Annotated[UserText, StringConstraints(min_length=1, max_length=60)]
HexColor = Annotated[str, StringConstraints(pattern=r"^#[0-9a-fA-F]{6}$", to_upper=True)]
InstallUrl = Annotated[
    UserText, StringConstraints(pattern=r"^https://[^\s\x00/]+[^\s\x00]*$", max_length=500)
]
# From 0 to 100, with up to four decimal places.
AnnualRatePct = Annotated[str, StringConstraints(pattern=r"^(100(\.0{1,4})?|[1-9]?[0-9](\.[0-9]{1,4})?)$")]


class BrandingFields(ApiModel):
    name: DisplayName
    primary_color: HexColor
    app_install_url: InstallUrl | None


class RegionFields(ApiModel):
    currency: str
    minor_units: Literal[0, 2, 3]
    time_zone: str


class LimitFields(ApiModel):
    transaction_limit_minor: AmountMinor
    daily_collection_limit_minor: AmountMinor
    daily_transfer_limit_minor: AmountMinor
    annual_rate_pct: AnnualRatePct


def is_currency_fixed(db: Session) -> bool:
    """Return whether an amount in minor units is stored, or may be queued on an enrolled device."""
    has_stored_amount = any(has_rows(db, model) for model in (LedgerEntry, Transaction, LoanApplication))
    return has_stored_amount or (has_rows(db, DeviceEnrolment) and has_rows(db, Account))


def update_branding(db: Session, fields: BrandingFields, actor_id: str) -> None:
    _record_changes(db, "bank.branding_updated", apply_changes(_lock_bank(db), dict(fields)), actor_id)


def update_logo(db: Session, logo_png: bytes | None, actor_id: str) -> None:
    set_logo(db, logo_png)
    record_audit_event(db, "bank.logo_updated" if logo_png else "bank.logo_removed", actor_id=actor_id)


def update_region(db: Session, fields: RegionFields, actor_id: str) -> None:
    bank = _lock_bank(db)
    if (fields.currency, fields.minor_units) != (bank.currency, bank.minor_units) and is_currency_fixed(db):
        raise InvalidFieldError("currency", "currency_fixed", "stored amounts fix currency and minor_units")
    if fields.minor_units != bank.minor_units:
        _rescale_limits(db, bank, fields.minor_units)
    bank.region_saved_at = get_utc_now()
    _record_changes(db, "bank.region_updated", apply_changes(bank, dict(fields)), actor_id)


def update_limits(db: Session, fields: LimitFields, actor_id: str) -> None:
    bank = _lock_bank(db)
    bank.limits_saved_at = get_utc_now()
    _record_changes(db, "bank.limits_updated", apply_changes(bank, dict(fields)), actor_id)


def _lock_bank(db: Session) -> Bank:
    return db.get_one(Bank, BANK_ID, with_for_update=True)


def _record_changes(db: Session, action: str, changes: Changes, actor_id: str) -> None:
    if changes:
        record_audit_event(db, action, actor_id=actor_id, details={"changes": changes})


def _rescale_limits(db: Session, bank: Bank, new_minor_units: int) -> None:
    """Keep each limit's value in major units: 500,000.00 becomes 500,000 or 500,000.000."""
    limits: list[tuple[Any, str]] = [(bank, name) for name in BANK_LIMIT_NAMES]
    limits += [(agent, name) for agent in db.scalars(select(Agent)) for name in AGENT_LIMIT_NAMES]
    for record, name in limits:
        if limit_minor := getattr(record, name):
            rescaled_minor = limit_minor * 10**new_minor_units // 10**bank.minor_units
            setattr(record, name, min(max(rescaled_minor, 1), MAX_AMOUNT_MINOR))
