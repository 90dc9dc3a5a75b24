"""Seeds the branding, branches and agents."""

from io import BytesIO

from PIL import Image, ImageDraw
from sqlalchemy.orm import Session

from dev.server.seed.logins import read_logins
from fieldteller.agents.models import Agent, AgentRole
from fieldteller.agents.service import add_agent
from fieldteller.auth.hashing import hash_secret
from fieldteller.bank.service import create_branch, get_bank, set_logo
from fieldteller.clock import get_utc_now

PRIMARY_COLOR = "#0F4C3A"
HARBOUR_ROAD_STAFF = {"Faith Kamau", "Omar Said"}
APPROVAL_LIMITS_MINOR = {"Amina Okoro": 10_000_00, "Samuel Njoroge": 2_000_000_00, "Faith Kamau": 500_000_00}

AgentsByName = dict[str, Agent]


def seed_bank(db: Session) -> AgentsByName:
    bank = get_bank(db)
    bank.name = "Riverstone Bank"
    bank.primary_color = PRIMARY_COLOR
    bank.currency = "KES"
    bank.time_zone = "Africa/Nairobi"
    bank.region_saved_at = bank.limits_saved_at = get_utc_now()
    set_logo(db, draw_logo())

    market_street = create_branch(db, "Market Street")
    harbour_road = create_branch(db, "Harbour Road")
    agents = {}
    for login in read_logins():
        if login.role == "administrator":
            continue
        agent = Agent(
            name=login.name,
            email=login.email,
            role=AgentRole(login.role),
            branch_id=harbour_road.id if login.name in HARBOUR_ROAD_STAFF else market_street.id,
            password_hash=hash_secret(login.password),
            pin_hash=hash_secret(login.pin) if login.pin else None,
            pin_version=1 if login.pin else 0,
            approval_limit_minor=APPROVAL_LIMITS_MINOR.get(login.name, 0),
        )
        agents[login.name] = add_agent(db, agent)
    harbour_road.covering_supervisor_id = agents["Samuel Njoroge"].id
    return agents


def draw_logo() -> bytes:
    """Draw a pediment on three columns, oversampled for smooth edges."""
    image = Image.new("RGB", (1024, 1024), PRIMARY_COLOR)
    canvas = ImageDraw.Draw(image)
    canvas.polygon([(512, 215), (815, 420), (209, 420)], fill="white")
    for left in (285, 469, 653):
        canvas.rounded_rectangle((left, 468, left + 86, 724), radius=36, fill="white")
    canvas.rounded_rectangle((209, 768, 815, 836), radius=34, fill="#F2B544")
    output = BytesIO()
    image.resize((256, 256), Image.Resampling.LANCZOS).save(output, "PNG", optimize=True)
    return output.getvalue()
