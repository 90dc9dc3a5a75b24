"""Seeds two weeks of collections and transfers through the real posting functions."""

from datetime import datetime, time, timedelta
from random import Random
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.server.seed.bank import AgentsByName
from dev.server.seed.customers import get_customer_by_name
from fieldteller.agents.models import Agent
from fieldteller.auth.schemas import Caller
from fieldteller.auth.sessions import create_session, get_caller
from fieldteller.bank.service import get_bank
from fieldteller.clock import convert_to_epoch_ms, get_utc_now
from fieldteller.columns import create_id
from fieldteller.customers.models import Account, AccountStatus, Customer
from fieldteller.pin.enrolments import create_enrolment
from fieldteller.pin.proofs import create_pin_proof
from fieldteller.settings import Settings
from fieldteller.transactions.collections import post_collections
from fieldteller.transactions.schemas import CollectionRequest, TransferRequest
from fieldteller.transactions.signatures import SignedFields, calculate_signature
from fieldteller.transactions.transfers import post_transfer

DAY_COUNT = 14
DAILY_TRANSACTION_COUNTS = {"David Kim": 5, "Amina Okoro": 3, "Esther Achieng": 3, "Omar Said": 3}
ACTIVE_TODAY_NAMES = {"David Kim", "Amina Okoro"}
TRANSFER_PROBABILITY = 0.18
COLLECTION_REFERENCES = [None, None, "Weekly takings", "Daily sales", "Market day", "School fees savings"]
TRANSFER_NOTES = ["Supplier payment", "Stall rent", "Stock order", None]


class SeedDevice:
    """An enrolled device of one agent, whose session spans the seeded period."""

    def __init__(self, db: Session, settings: Settings, agent: Agent, random: Random) -> None:
        self._db = db
        self._settings = settings
        self._random = random
        self._enrolment = create_enrolment(db, settings, agent)
        session = create_session(db, agent.id)
        self._caller: Caller = get_caller(db, session.id)
        session.created_at -= timedelta(days=DAY_COUNT + 1)
        session.is_revoked = True
        db.flush()

    def collect_cash(self, account: Account, amount_minor: int, created_at: datetime) -> None:
        fields = SignedFields(
            create_id(),
            self._enrolment.id,
            self._caller.session_id,
            account.id,
            amount_minor,
            convert_to_epoch_ms(created_at),
            None,
        )
        request = CollectionRequest(
            type="collection",
            id=fields.id,
            enrolment_id=fields.enrolment_id,
            session_id=fields.session_id,
            account_id=account.id,
            amount_minor=amount_minor,
            created_at=created_at,
            signature=calculate_signature(bytes.fromhex(self._enrolment.signing_key), fields),
            reference=self._random.choice(COLLECTION_REFERENCES),
            lat=self._random.uniform(-1.29, -1.28),
            lng=self._random.uniform(36.81, 36.83),
        )
        post_collections(self._db, self._settings, [request], created_at)

    def transfer_money(self, source: Account, destination: Account, amount_minor: int, now: datetime) -> None:
        request = TransferRequest(
            type="transfer",
            id=create_id(),
            from_account=source.account_number,
            to_account=destination.account_number,
            amount_minor=amount_minor,
            reference=self._random.choice(TRANSFER_NOTES),
            pin_proof=create_pin_proof(self._db, self._caller.session_id),
        )
        post_transfer(self._db, self._caller, request, now)


def seed_transactions(db: Session, settings: Settings, agents: AgentsByName) -> None:
    random = Random(2)
    frozen_account = db.scalars(
        select(Account).where(Account.customer_id == get_customer_by_name(db, "Lydia Chebet").id)
    ).one()
    frozen_account.status = AccountStatus.FROZEN
    devices = {name: SeedDevice(db, settings, agents[name], random) for name in DAILY_TRANSACTION_COUNTS}
    accounts = {name: _list_active_accounts(db, agents[name].branch_id) for name in devices}
    schedule = _create_schedule(random, ZoneInfo(get_bank(db).time_zone))
    for created_at, name in schedule:
        amount_minor = random.randrange(6, 300) * 50_00
        account, other_account = random.sample(accounts[name], 2)
        if random.random() < TRANSFER_PROBABILITY:
            devices[name].transfer_money(account, other_account, amount_minor, created_at)
        else:
            devices[name].collect_cash(account, amount_minor, created_at)
    devices["David Kim"].collect_cash(frozen_account, 900_00, schedule[-3][0])


def _list_active_accounts(db: Session, branch_id: str) -> list[Account]:
    return list(
        db.scalars(
            select(Account)
            .join(Customer, Customer.id == Account.customer_id)
            .where(Customer.branch_id == branch_id, Account.status == AccountStatus.ACTIVE)
            .order_by(Account.account_number)
        )
    )


def _create_schedule(random: Random, time_zone: ZoneInfo) -> list[tuple[datetime, str]]:
    """Return each transaction's time and agent name, oldest first. Today's lie before the present."""
    now = get_utc_now()
    midnight = datetime.combine(now.astimezone(time_zone).date(), time.min, time_zone)
    schedule = []
    for name, daily_count in DAILY_TRANSACTION_COUNTS.items():
        for days_ago in range(1, DAY_COUNT + 1):
            for _ in range(daily_count + random.randint(-1, 1)):
                schedule.append((midnight + timedelta(days=-days_ago, hours=random.uniform(8, 17)), name))
        if name in ACTIVE_TODAY_NAMES:
            elapsed = min(now - midnight, timedelta(hours=6))
            schedule += [(now - elapsed * random.random(), name) for _ in range(daily_count)]
    return sorted(schedule)
