"""Creates the records that tests arrange, directly in the database."""

import secrets
from datetime import date
from functools import cached_property
from itertools import count

from sqlalchemy import func, select, update

from fieldteller.agents.models import Agent, AgentRole
from fieldteller.agents.service import add_agent
from fieldteller.auth.hashing import hash_secret
from fieldteller.auth.sessions import create_session
from fieldteller.bank.models import Bank
from fieldteller.bank.service import create_branch
from fieldteller.clock import get_utc_now
from fieldteller.customers.accounts import create_account, generate_account_number
from fieldteller.customers.models import AccountStatus, Product
from fieldteller.customers.schemas import CustomerFields
from fieldteller.customers.service import add_customer
from fieldteller.ledger.models import OPENING_BALANCES_ACCOUNT_ID, JournalKind
from fieldteller.ledger.service import Journal, get_balances, post_journals
from fieldteller.pin.enrolments import create_enrolment
from tests.support.device import Device

PASSWORD = secrets.token_urlsafe()
PIN = "739104"
PASSWORD_HASH = hash_secret(PASSWORD)
PIN_HASH = hash_secret(PIN)

serial_numbers = count(1)


class Factory:
    def __init__(self, client):
        self.client = client
        self.context = client.app.state.context
        self.database = self.context.database

    @cached_property
    def default_branch(self):
        return self.create_branch()

    def create_branch(self):
        with self.database.write() as db:
            return create_branch(db, f"Branch {next(serial_numbers)}")

    def create_agent(self, branch=None, **overrides):
        serial_number = next(serial_numbers)
        values = {
            "name": f"Agent {serial_number}",
            "email": f"agent{serial_number}@bank.example",
            "role": AgentRole.AGENT,
            "branch_id": (branch or self.default_branch).id,
            "password_hash": PASSWORD_HASH,
            "pin_hash": PIN_HASH,
            **overrides,
        }
        with self.database.write() as db:
            return add_agent(db, Agent(**values))

    def create_device(self, agent=None, **agent_overrides):
        agent = agent or self.create_agent(**agent_overrides)
        with self.database.write() as db:
            session = create_session(db, agent.id)
            enrolment = create_enrolment(db, self.context.settings, agent)
        return Device(self.client, agent, session.id, enrolment)

    def create_supervisor_device(self, approval_limit_minor=1_000_000_00, **agent_overrides):
        return self.create_device(
            role=AgentRole.SUPERVISOR, approval_limit_minor=approval_limit_minor, **agent_overrides
        )

    def create_customer(self, branch=None, **overrides):
        serial_number = next(serial_numbers)
        values = {
            "full_name": f"Customer {serial_number}",
            "phone": f"254711{serial_number:06d}",
            "id_type": "national_id",
            "id_number": f"N{serial_number:07d}",
            "date_of_birth": date(1990, 5, 17),
            "address": "12 Station Road",
            **overrides,
        }
        branch_id = (branch or self.default_branch).id
        with self.database.write() as db:
            return add_customer(db, CustomerFields(**values), branch_id=branch_id)

    def create_account(
        self, customer=None, balance_minor=0, status=AccountStatus.ACTIVE, **customer_overrides
    ):
        customer = customer or self.create_customer(**customer_overrides)
        with self.database.write() as db:
            account = create_account(db, customer.id, Product.BUSINESS, generate_account_number(db))
            account.status = status
            if balance_minor:
                journal = Journal(
                    JournalKind.OPENING_BALANCE,
                    account.id,
                    OPENING_BALANCES_ACCOUNT_ID,
                    account.id,
                    balance_minor,
                )
                post_journals(db, [journal], get_utc_now())
        return account

    def update_record(self, record, **values):
        model = type(record)
        with self.database.write() as db:
            db.execute(update(model).where(model.id == record.id).values(**values))

    def update_bank(self, **values):
        with self.database.write() as db:
            db.execute(update(Bank).values(**values))

    def get_balance(self, owner):
        """Return the ledger balance of an account, agent or branch."""
        with self.database.read() as db:
            return get_balances(db, [owner.id])[owner.id]

    def count_rows(self, model, *conditions):
        with self.database.read() as db:
            return db.scalar(select(func.count()).select_from(model).where(*conditions))
