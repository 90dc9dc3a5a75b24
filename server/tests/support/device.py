"""An API client that acts as one agent's signed-in, enrolled phone."""

import hmac
from uuid import uuid4

from fieldteller.auth.service import create_access_grant
from fieldteller.clock import convert_to_epoch_ms, get_utc_now
from fieldteller.pin.proofs import create_pin_proof


class Device:
    def __init__(self, client, agent, session_id, enrolment):
        self.client = client
        self.context = client.app.state.context
        self.agent = agent
        self.session_id = session_id
        self.enrolment = enrolment

    @property
    def access_token(self):
        return create_access_grant(self.context, self.session_id).access_token

    def request(self, method, path, **options):
        headers = {"Authorization": f"Bearer {self.access_token}"}
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path, **params):
        return self.request("GET", path, params=params or None)

    def post(self, path, body=None):
        return self.request("POST", path, json=body)

    def create_pin_proof(self):
        with self.context.database.write() as db:
            return create_pin_proof(db, self.session_id)

    def sign_collection(self, account, amount_minor=20_00, *, created_at=None, **overrides):
        created_at = created_at or get_utc_now()
        body = {
            "type": "collection",
            "id": str(uuid4()),
            "enrolmentId": self.enrolment.id,
            "sessionId": self.session_id,
            "accountId": account.id,
            "amountMinor": amount_minor,
            "createdAt": created_at.isoformat(),
            **overrides,
        }
        message = (
            f"v1|{body['id']}|{body['enrolmentId']}|{body['sessionId']}|{body['accountId']}"
            f"|{amount_minor}|{convert_to_epoch_ms(created_at)}|{body.get('originalTransactionId', '')}"
        )
        signature = hmac.digest(bytes.fromhex(self.enrolment.signing_key), message.encode(), "sha256")
        return {**body, "signature": signature.hex()}

    def collect_cash(self, account, amount_minor=20_00, **overrides):
        return self.post("/transactions", self.sign_collection(account, amount_minor, **overrides))

    def create_transfer_body(self, source, destination, amount_minor=20_00, **overrides):
        return {
            "type": "transfer",
            "id": str(uuid4()),
            "fromAccount": source.account_number,
            "toAccount": destination.account_number,
            "amountMinor": amount_minor,
            "pinProof": self.create_pin_proof(),
            **overrides,
        }

    def transfer_money(self, source, destination, amount_minor=20_00, **overrides):
        return self.post(
            "/transactions", self.create_transfer_body(source, destination, amount_minor, **overrides)
        )
