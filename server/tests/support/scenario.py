"""One agent's records in a new branch. Each is created on first use, so a request pays only for its own."""

import re
from functools import cached_property
from uuid import uuid4

from sqlalchemy import select

from fieldteller.administrators import sessions
from fieldteller.auth import challenges
from fieldteller.auth.models import Audience
from fieldteller.imports.pending import store_pending_import
from fieldteller.imports.templates import create_csv_template
from fieldteller.invitations.service import send_invitation
from fieldteller.mail.models import OutboxMail
from tests.support.back_office import add_administrator
from tests.support.cash import request_handover
from tests.support.factories import serial_numbers
from tests.support.photos import upload_photo
from tests.support.submissions import reject_submission, submit_merchant, submit_opening

# Explicit, because a request to the settings page can lower the bank's defaults.
AGENT_LIMITS = {
    "transaction_limit_minor": 10_000_00,
    "daily_collection_limit_minor": 10_000_00,
    "daily_transfer_limit_minor": 10_000_00,
}


class Scenario:
    """`owner` is the device whose records these are, and a test may assign another one to `caller`."""

    def __init__(self, factory):
        self.factory = factory
        self.context = factory.context

    @cached_property
    def branch(self):
        return self.factory.create_branch()

    @cached_property
    def owner(self):
        return self.factory.create_device(branch=self.branch, **AGENT_LIMITS)

    @cached_property
    def caller(self):
        return self.owner

    @cached_property
    def account(self):
        return self.factory.create_account(branch=self.branch, balance_minor=500_00)

    @cached_property
    def other_account(self):
        return self.factory.create_account(branch=self.branch)

    @cached_property
    def customer(self):
        return self.owner.get(f"/customers/{self.account.customer_id}").json()

    @cached_property
    def registered_customer(self):
        body = {"id": str(uuid4()), **create_customer_fields()}
        return self.owner.post("/customers", body).raise_for_status().json()

    @cached_property
    def collection(self):
        return self.owner.collect_cash(self.account).raise_for_status().json()

    @cached_property
    def failed_collection(self):
        frozen_account = self.factory.create_account(branch=self.branch, status="frozen")
        return self.owner.collect_cash(frozen_account).json()["transaction"]

    @cached_property
    def handover(self):
        return request_handover(self.owner, self.collection["amountMinor"]).raise_for_status().json()

    @cached_property
    def merchant(self):
        return submit_merchant(self.owner, self.account)

    @cached_property
    def rejected_opening(self):
        opening = submit_opening(self.owner, self.registered_customer["id"])
        supervisor = self.factory.create_supervisor_device(branch=self.branch)
        return reject_submission(supervisor, opening).raise_for_status().json()

    @cached_property
    def caller_photo_url(self):
        return upload_photo(self.caller)

    @cached_property
    def administrator(self):
        return add_administrator(self.factory)

    def create_administrator_session(self):
        administrator_id = self.administrator.id
        with self.factory.database.write() as db:
            return sessions.create_session(db, administrator_id)

    def create_challenge(self, audience):
        """Return the id and the e-mailed code of a sign-in whose password was correct."""
        user = self.owner.agent if audience == Audience.APP else self.administrator
        challenge_id = challenges.create_challenge(self.context, audience, user)
        mail = next(mail for mail in reversed(self.context.mailer.sent) if mail.to == user.email)
        return challenge_id, re.search(r"\b\d{6}\b", mail.text).group()

    def create_invitation_token(self):
        invitee = self.factory.create_agent(self.branch, password_hash=None)
        with self.factory.database.write() as db:
            send_invitation(db, self.context.settings, invitee)
            mail_text = db.scalar(select(OutboxMail.text).where(OutboxMail.recipient == invitee.email))
        return re.search(r"token=(\S+)", mail_text).group(1)

    def create_import_file(self):
        serial_number = next(serial_numbers)
        row = (
            f"Joy Auma,+254711204518,Passport,K{serial_number:07d},1986-04-17,4 Mill Lane,,"
            f"{self.branch.name},2{serial_number:09d},Savings,1200.50,"
        )
        return create_csv_template() + row.encode()

    def create_pending_import(self):
        administrator_id, content = self.administrator.id, self.create_import_file()
        with self.factory.database.write() as db:
            return store_pending_import(db, administrator_id, content)


def create_customer_fields():
    return {
        "fullName": "Joy Auma",
        "phone": "+254711204518",
        "idType": "passport",
        "idNumber": f"K{next(serial_numbers):07d}",
        "dateOfBirth": "1986-04-17",
        "address": "4 Mill Lane",
        "email": "joy@mail.example",
    }
