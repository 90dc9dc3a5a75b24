"""Seeds invented customers and their accounts."""

from datetime import date, timedelta
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.server.seed.bank import AgentsByName
from fieldteller.agents.models import Agent
from fieldteller.clock import get_utc_now
from fieldteller.customers.accounts import calculate_luhn_digit, create_account
from fieldteller.customers.models import Customer, IdType, Product
from fieldteller.customers.schemas import CustomerFields
from fieldteller.customers.service import add_customer
from fieldteller.ledger.models import OPENING_BALANCES_ACCOUNT_ID, JournalKind
from fieldteller.ledger.service import Journal, post_journals

MARKET_STREET_NAMES = [
    *("Grace Wanjiru", "Joseph Mwangi", "Zoë N'Diaye-Okoro", "Hassan Ali", "Lydia Chebet", "Peter Otieno"),
    *("Mary Atieno", "Daniel Kiprop", "Fatuma Abdi", "John Kariuki", "Mercy Nyambura", "Rajesh Patel"),
    *("Agnes Muthoni", "Kevin Omondi", "Halima Yusuf", "Stephen Maina", "Beatrice Adhiambo", "Isaac Barasa"),
    *("Naomi Jepkosgei", "George Macharia", "Ruth Mwende", "Victor Ochieng", "Salome Wairimu", "Nasieku"),
    *("Collins Wafula", "Priya Shah", "Dennis Kiplagat", "Eunice Moraa"),
]
HARBOUR_ROAD_NAMES = [
    *("Mwanaisha Bakari", "Juma Salim", "Rehema Kazungu", "Ali Mwinyi", "Zainab Omar", "Patrick Charo"),
    *("Khadija Swaleh", "Emmanuel Katana", "Neema Mbodze", "Yusuf Athman", "Joyce Sidi", "Moses Mwakio"),
]
TWO_ACCOUNT_NAMES = {"Grace Wanjiru", "Rajesh Patel", "Agnes Muthoni", "Juma Salim"}
PASSPORT_NUMBERS = {"Hassan Ali": "P1234567", "Zoë N'Diaye-Okoro": "K4410923", "Priya Shah": "M8203371"}
STREETS = ["Biashara Street", "Station Road", "Mango Lane", "Old Mill Road", "Acacia Avenue", "Ferry Road"]
PRODUCTS = [Product.BUSINESS, Product.BUSINESS, Product.SAVINGS, Product.CURRENT]


def seed_customers(db: Session, agents: AgentsByName) -> None:
    random = Random(1)
    for index, name in enumerate([*MARKET_STREET_NAMES, *HARBOUR_ROAD_NAMES]):
        agent = agents["David Kim" if name in MARKET_STREET_NAMES else "Omar Said"]
        customer = _add_customer(db, random, agent, name, index)
        _add_account(db, random, customer, PRODUCTS[index % len(PRODUCTS)])
        if name in TWO_ACCOUNT_NAMES:
            _add_account(db, random, customer, Product.SAVINGS)


def get_customer_by_name(db: Session, full_name: str) -> Customer:
    return db.scalars(select(Customer).where(Customer.full_name == full_name)).one()


def _add_customer(db: Session, random: Random, agent: Agent, name: str, index: int) -> Customer:
    fields = CustomerFields(
        full_name=name,
        phone=f"+254700000{(123 + index * 179) % 1000:03d}",
        id_type=IdType.PASSPORT if name in PASSPORT_NUMBERS else IdType.NATIONAL_ID,
        id_number=PASSPORT_NUMBERS.get(name, str(random.randrange(20_000_000, 40_000_000))),
        date_of_birth=date(1965, 1, 1) + timedelta(days=random.randrange(13_000)),
        address=f"{random.randrange(2, 180)} {random.choice(STREETS)}",
    )
    created_at = get_utc_now() - timedelta(days=20 + index * 7)
    return add_customer(db, fields, branch_id=agent.branch_id, created_by=agent.id, created_at=created_at)


def _add_account(db: Session, random: Random, customer: Customer, product: Product) -> None:
    digits = f"1000{random.randrange(100_000):05d}"
    account = create_account(db, customer.id, product, digits + calculate_luhn_digit(digits))
    account.created_at = customer.created_at + timedelta(days=1 if product == Product.SAVINGS else 0)
    opening_balance_minor = random.randrange(60, 400) * 1000_00
    journal = Journal(
        JournalKind.OPENING_BALANCE,
        account.id,
        OPENING_BALANCES_ACCOUNT_ID,
        account.id,
        opening_balance_minor,
    )
    post_journals(db, [journal], account.created_at)
