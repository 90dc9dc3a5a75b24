"""Fills an empty database with an invented bank."""

from dev.server.seed.administrators import seed_administrators
from dev.server.seed.bank import seed_bank
from dev.server.seed.cash import seed_cash
from dev.server.seed.customers import seed_customers
from dev.server.seed.submissions import seed_submissions
from dev.server.seed.transactions import seed_transactions
from fieldteller.administrators.models import Administrator
from fieldteller.agents.models import Agent
from fieldteller.context import AppContext
from fieldteller.records import has_rows


def seed_empty_database(context: AppContext, *, is_bank_empty: bool = False) -> None:
    with context.database.write() as db:
        if any(has_rows(db, model) for model in (Administrator, Agent)):
            return
        seed_administrators(db)
        if is_bank_empty:
            return
        agents = seed_bank(db)
        seed_customers(db, agents)
        seed_transactions(db, context.settings, agents)
        seed_submissions(db, context.settings, agents)
        seed_cash(db, agents)
