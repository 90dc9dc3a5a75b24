"""The bank's branding and its branches."""

from datetime import date
from hashlib import sha256

from sqlalchemy.orm import Session

from fieldteller.bank.models import BANK_ID, Bank, Branch
from fieldteller.bank.schemas import Branding
from fieldteller.clock import get_business_date, get_utc_now
from fieldteller.ledger.models import LedgerAccountKind
from fieldteller.ledger.service import create_ledger_account


def get_bank(db: Session) -> Bank:
    return db.get_one(Bank, BANK_ID)


def get_current_business_date(db: Session) -> date:
    return get_business_date(get_utc_now(), get_bank(db).time_zone)


def get_branding(db: Session) -> Branding:
    bank = get_bank(db)
    return Branding(
        bank_name=bank.name,
        logo_url=f"/branding/logo?v={bank.logo_hash}" if bank.logo_hash else None,
        primary_color=bank.primary_color,
        currency=bank.currency,
        minor_units=bank.minor_units,
        time_zone=bank.time_zone,
    )


def set_logo(db: Session, logo_png: bytes | None) -> None:
    bank = get_bank(db)
    bank.logo_png = logo_png
    bank.logo_hash = sha256(logo_png).hexdigest()[:16] if logo_png else None


def create_branch(db: Session, name: str) -> Branch:
    branch = Branch(name=name)
    db.add(branch)
    db.flush()
    create_ledger_account(db, branch.id, LedgerAccountKind.BRANCH_CASH)
    return branch
