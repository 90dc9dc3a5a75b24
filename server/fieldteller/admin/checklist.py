"""The steps that put an empty bank into service, in order."""

from typing import NamedTuple

from sqlalchemy.orm import Session

from fieldteller.agents.models import Agent
from fieldteller.bank.models import Branch
from fieldteller.bank.service import get_bank
from fieldteller.customers.models import Customer
from fieldteller.records import has_rows


class SetupStep(NamedTuple):
    title: str
    description: str
    path: str
    is_done: bool


def list_setup_steps(db: Session) -> list[SetupStep]:
    bank = get_bank(db)
    return [
        SetupStep(
            "Choose the currency and time zone",
            "Do this first: the currency is fixed once money can be recorded.",
            "/admin/settings/region",
            bank.region_saved_at is not None,
        ),
        SetupStep(
            "Add your branches",
            "Every agent and customer belongs to one.",
            "/admin/branches/new",
            has_rows(db, Branch),
        ),
        SetupStep(
            "Import your customers",
            "Bring in existing accounts and balances, or let agents register customers in the app.",
            "/admin/import",
            has_rows(db, Customer),
        ),
        SetupStep(
            "Check the limits",
            "How much an agent may collect or transfer, and the loan rate.",
            "/admin/settings/limits",
            bank.limits_saved_at is not None,
        ),
        SetupStep(
            "Invite your agents",
            "Each one gets an e-mail to choose a password and install the app.",
            "/admin/agents/new",
            has_rows(db, Agent),
        ),
    ]
