"""Seeds merchants, account openings and loans in every status, through the real services."""

from dataclasses import dataclass
from datetime import date, timedelta
from hashlib import sha256
from random import Random

from sqlalchemy import select
from sqlalchemy.orm import Session

from dev.server.seed import pictures
from dev.server.seed.bank import AgentsByName
from dev.server.seed.customers import STREETS, get_customer_by_name
from fieldteller.account_openings.schemas import AccountOpeningRequest
from fieldteller.account_openings.service import submit_account_opening
from fieldteller.agents.schemas import Profile
from fieldteller.agents.service import get_profile
from fieldteller.approvals.decisions import apply_decision
from fieldteller.clock import get_utc_now
from fieldteller.columns import create_id
from fieldteller.customers.models import Account, IdType, Product
from fieldteller.customers.schemas import CustomerFields
from fieldteller.customers.service import add_customer
from fieldteller.loans.schemas import LoanRequest
from fieldteller.loans.service import submit_loan
from fieldteller.merchants.models import Merchant, MerchantCategory
from fieldteller.merchants.schemas import MerchantRequest
from fieldteller.merchants.service import submit_merchant
from fieldteller.settings import Settings
from fieldteller.submissions.models import Submission
from fieldteller.submissions.schemas import Decision, DecisionFields
from fieldteller.uploads.models import Upload
from fieldteller.uploads.service import get_upload_url
from fieldteller.uploads.storage import create_file_name, get_file_path

DECIDER_NAME = "Samuel Njoroge"
DECISION_DELAY = timedelta(hours=2)
DOCUMENT_TITLES = ["Sales ledger", "Bank statement", "Supplier invoice"]
APPROVAL = DecisionFields(decision=Decision.APPROVE)


@dataclass(frozen=True)
class Timeline:
    agent_name: str
    age_hours: float
    decision: DecisionFields | None = None


def create_rejection(reason: str) -> DecisionFields:
    return DecisionFields(decision=Decision.REJECT, reason=reason)


BLURRED_ID = create_rejection("The back of the ID is blurred. Take it again in better light.")
WRONG_SHOP = create_rejection("The photo doesn’t show the shop’s sign. Take it from across the street.")
LOW_REVENUE = create_rejection("The statements don’t support this amount. Try 60,000.00 over 18 months.")

# Business name, registration number, category, owner.
MERCHANTS = [
    ("Wanjiru Grocers", "BN2041877", "grocery", "Grace Wanjiru", Timeline("David Kim", 410, APPROVAL)),
    ("Mwangi Hardware", "BN1930452", "hardware", "Joseph Mwangi", Timeline("David Kim", 335, APPROVAL)),
    ("Patel Pharmacy", "BN1877310", "pharmacy", "Rajesh Patel", Timeline("Esther Achieng", 290, APPROVAL)),
    ("Otieno Phones", "BN2210964", "electronics", "Peter Otieno", Timeline("David Kim", 75, WRONG_SHOP)),
    ("Atieno Fabrics", "BN2263018", "clothing", "Mary Atieno", Timeline("Esther Achieng", 27)),
    ("Salim Fish Grill", "BN2280145", "restaurant", "Juma Salim", Timeline("Omar Said", 21)),
]
# Business name, amount, term, monthly revenue, purpose.
LOANS = [
    ("Wanjiru Grocers", 8_000_00, 6, 9_000_00, "A second fridge", Timeline("David Kim", 360, APPROVAL)),
    (
        "Mwangi Hardware",
        150_000_00,
        12,
        18_000_00,
        "A delivery pickup",
        Timeline("David Kim", 50, LOW_REVENUE),
    ),
    ("Atieno Fabrics", 45_000_00, 18, 22_000_00, "Two sewing machines", Timeline("Esther Achieng", 26)),
    ("Patel Pharmacy", 9_000_00, 6, 64_000_00, "Shelving and a counter", Timeline("Amina Okoro", 5)),
    ("Mwangi Hardware", 7_500_00, 9, 18_000_00, "Cement and roofing sheets", Timeline("Esther Achieng", 3)),
    ("Wanjiru Grocers", 12_000_00, 12, 9_500_00, "Stock for the new term", Timeline("David Kim", 1.5)),
]
# Name of a new customer, product.
ACCOUNT_OPENINGS = [
    ("Caroline Njeri", "business", Timeline("David Kim", 120, APPROVAL)),
    ("Felix Kiptoo", "savings", Timeline("David Kim", 30, BLURRED_ID)),
    ("Winnie Akinyi", "business", Timeline("David Kim", 4)),
    ("Saida Mbarak", "savings", Timeline("Omar Said", 2)),
]


def seed_submissions(db: Session, settings: Settings, agents: AgentsByName) -> None:
    seeder = SubmissionSeeder(
        db, settings, {name: get_profile(db, agent.id) for name, agent in agents.items()}
    )
    for merchant in MERCHANTS:
        seeder.add_merchant(*merchant)
    for loan in LOANS:
        seeder.add_loan(*loan)
    for opening in ACCOUNT_OPENINGS:
        seeder.add_account_opening(*opening)


@dataclass(frozen=True)
class SubmissionSeeder:
    db: Session
    settings: Settings
    profiles: dict[str, Profile]

    def add_merchant(
        self, name: str, registration_no: str, category: str, owner_name: str, timeline: Timeline
    ) -> None:
        agent = self.profiles[timeline.agent_name]
        random = Random(name)
        owner = get_customer_by_name(self.db, owner_name)
        accounts = self.db.scalars(
            select(Account).where(Account.customer_id == owner.id).order_by("created_at")
        )
        request = MerchantRequest(
            id=create_id(),
            business_name=name,
            registration_no=registration_no,
            category=MerchantCategory(category),
            owner_customer_id=owner.id,
            settlement_account=next(accounts).account_number,
            shop_photo_url=self._add_upload(agent, pictures.draw_shop(name)),
            lat=round(random.uniform(-1.29, -1.28), 5),
            lng=round(random.uniform(36.82, 36.83), 5),
            accuracy_metres=random.randrange(5, 20),
        )
        submit_merchant(self.db, agent, request)
        self._apply_timeline(request.id, timeline)

    def add_loan(
        self,
        name: str,
        amount_minor: int,
        term_months: int,
        revenue_minor: int,
        purpose: str,
        timeline: Timeline,
    ) -> None:
        agent = self.profiles[timeline.agent_name]
        request = LoanRequest(
            id=create_id(),
            merchant_id=self.db.scalars(select(Merchant.id).where(Merchant.business_name == name)).one(),
            amount_minor=amount_minor,
            term_months=term_months,
            purpose=purpose,
            monthly_revenue_minor=revenue_minor,
            document_urls=[
                self._add_upload(agent, pictures.draw_document(title, name)) for title in DOCUMENT_TITLES
            ],
        )
        submit_loan(self.db, agent, request)
        self._apply_timeline(request.id, timeline)

    def add_account_opening(self, name: str, product: str, timeline: Timeline) -> None:
        agent = self.profiles[timeline.agent_name]
        random = Random(name)
        fields = CustomerFields(
            full_name=name,
            phone=f"+254700001{random.randrange(1000):03d}",
            id_type=IdType.NATIONAL_ID,
            id_number=str(random.randrange(40_000_000, 42_000_000)),
            date_of_birth=date(1975, 1, 1) + timedelta(days=random.randrange(9000)),
            address=f"{random.randrange(2, 180)} {random.choice(STREETS)}",
        )
        created_at = get_utc_now() - timedelta(hours=timeline.age_hours)
        customer = add_customer(
            self.db, fields, branch_id=agent.branch_id, created_by=agent.id, created_at=created_at
        )
        id_front = pictures.draw_id_front(name, fields.id_number, f"{fields.date_of_birth:%d.%m.%Y}")
        request = AccountOpeningRequest(
            id=create_id(),
            customer_id=customer.id,
            product=Product(product),
            id_front_url=self._add_upload(agent, id_front),
            id_back_url=self._add_upload(
                agent, pictures.draw_id_back(name, fields.id_number, fields.address)
            ),
            photo_url=self._add_upload(agent, pictures.draw_portrait(name)),
        )
        submit_account_opening(self.db, agent, request)
        self._apply_timeline(request.id, timeline)

    def _add_upload(self, agent: Profile, jpeg: bytes) -> str:
        upload = Upload(
            id=create_id(),
            agent_id=agent.id,
            file_name=create_file_name(),
            content_hash=sha256(jpeg).hexdigest(),
        )
        path = get_file_path(self.settings, upload.file_name)
        path.parent.mkdir(parents=True, exist_ok=True)
        path.write_bytes(jpeg)
        self.db.add(upload)
        return get_upload_url(upload.id)

    def _apply_timeline(self, submission_id: str, timeline: Timeline) -> None:
        submission = self.db.get_one(Submission, submission_id)
        submission.created_at = get_utc_now() - timedelta(hours=timeline.age_hours)
        if timeline.decision:
            apply_decision(self.db, submission, self.profiles[DECIDER_NAME], timeline.decision)
            submission.decided_at = submission.created_at + DECISION_DELAY
