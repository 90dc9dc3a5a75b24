"""A valid request for every route of the API. None marks an optional field that bad input may fill."""

from datetime import timedelta
from uuid import uuid4

from fieldteller.auth.models import Audience
from fieldteller.auth.tokens import TokenKind, create_token
from fieldteller.clock import get_utc_now
from tests.support.factories import PASSWORD, PIN
from tests.support.photos import encode_image
from tests.support.route_requests import RouteRequest, create_empty_request
from tests.support.scenario import create_customer_fields
from tests.support.submissions import create_loan_body, create_merchant_body

PAGE_FIELDS = {"cursor": None, "limit": 30}
UNSIGNED_FIELDS = {"reference": "Till 2", "lat": -1.28, "lng": 36.81}


def create_collection_body(scenario):
    collection = scenario.owner.sign_collection(scenario.account)
    return {**collection, **UNSIGNED_FIELDS, "originalTransactionId": None}


def create_transfer_fields(scenario):
    return {
        "fromAccount": scenario.account.account_number,
        "toAccount": scenario.other_account.account_number,
        "amountMinor": 20_00,
    }


def create_approved_body(scenario, **fields):
    return {"id": str(uuid4()), "pinProof": scenario.caller.create_pin_proof(), **fields}


def create_history_filters(scenario):
    return {
        "scope": "own",
        "agentId": scenario.collection["agentId"],
        "type": "collection",
        "status": "posted",
        "dateFrom": "2020-01-01",
        "dateTo": "2100-01-01",
        "customerId": scenario.account.customer_id,
        "accountId": scenario.account.id,
        "minAmountMinor": 1,
        "maxAmountMinor": 100_00,
    }


def create_verify_request(scenario):
    challenge_id, code = scenario.create_challenge(Audience.APP)
    return RouteRequest(json={"challengeId": challenge_id, "code": code})


def create_refresh_token(device):
    expires_at = get_utc_now() + timedelta(hours=1)
    return create_token(device.context.settings, TokenKind.REFRESH, device.session_id, expires_at)


def create_opening_fields(scenario):
    return {
        "id": str(uuid4()),
        "customerId": scenario.registered_customer["id"],
        "product": "savings",
        **dict.fromkeys(["idFrontUrl", "idBackUrl", "photoUrl"], scenario.caller_photo_url),
    }


def create_record_request(parameter_name, record):
    return RouteRequest(path={parameter_name: record["id"]})


API_REQUESTS = {
    "GET /health": create_empty_request,
    "GET /ready": create_empty_request,
    "GET /branding": create_empty_request,
    "GET /branding/logo": create_empty_request,
    "POST /auth/login": lambda scenario: RouteRequest(
        json={"email": scenario.owner.agent.email, "password": PASSWORD}
    ),
    "POST /auth/resend": lambda scenario: RouteRequest(
        json={"challengeId": scenario.create_challenge(Audience.APP)[0]}
    ),
    "POST /auth/verify": create_verify_request,
    "POST /auth/refresh": lambda scenario: RouteRequest(
        json={"refreshToken": create_refresh_token(scenario.caller)}
    ),
    "POST /auth/logout": create_empty_request,
    "GET /auth/me": lambda scenario: RouteRequest(private_text=scenario.owner.agent.id),
    "POST /auth/password": lambda _: RouteRequest(
        json={"currentPassword": PASSWORD, "newPassword": PASSWORD[::-1]}
    ),
    "POST /auth/pin": lambda _: RouteRequest(json={"pin": PIN}),
    "POST /auth/pin/verify": lambda _: RouteRequest(json={"pin": PIN, "enrol": False}),
    "POST /auth/pin/change": lambda _: RouteRequest(json={"currentPin": PIN, "newPin": PIN[::-1]}),
    "PUT /auth/pin/failures": lambda _: RouteRequest(json={"failureCount": 1}),
    "GET /agents": lambda scenario: RouteRequest(private_text=scenario.owner.agent.id),
    "GET /customers": lambda scenario: RouteRequest(
        query={"q": "Customer"}, private_text=scenario.account.id
    ),
    "GET /customers (by account number)": lambda scenario: RouteRequest(
        query={"q": scenario.account.account_number}, private_text=scenario.customer["idNumber"]
    ),
    "POST /customers": lambda _: RouteRequest(json={"id": str(uuid4()), **create_customer_fields()}),
    "POST /customers/match": lambda scenario: RouteRequest(
        json={"idType": "national_id", "idNumber": scenario.customer["idNumber"]},
        private_text=scenario.customer["phone"],
    ),
    "GET /customers/cache": lambda scenario: RouteRequest(private_text=scenario.account.id),
    "GET /customers/{customer_id}": lambda scenario: RouteRequest(
        path={"customer_id": scenario.customer["id"]}, private_text=scenario.customer["details"]["address"]
    ),
    "PUT /customers/{customer_id}": lambda scenario: RouteRequest(
        path={"customer_id": scenario.registered_customer["id"]}, json=create_customer_fields()
    ),
    "GET /customers/{customer_id}/business": lambda scenario: RouteRequest(
        path={"customer_id": scenario.account.customer_id}, private_text=scenario.merchant["id"]
    ),
    "GET /accounts/{account_number}/holder": lambda scenario: RouteRequest(
        path={"account_number": scenario.account.account_number}
    ),
    "POST /transactions (collection)": lambda scenario: RouteRequest(json=create_collection_body(scenario)),
    "POST /transactions (transfer)": lambda scenario: RouteRequest(
        json=create_approved_body(
            scenario, type="transfer", reference="Rent", **create_transfer_fields(scenario)
        )
    ),
    "POST /transactions/batch": lambda scenario: RouteRequest(
        json={"items": [create_collection_body(scenario)]}
    ),
    "POST /transfers/check": lambda scenario: RouteRequest(json=create_transfer_fields(scenario)),
    "GET /transactions": lambda scenario: RouteRequest(private_text=scenario.collection["id"]),
    "GET /transactions (by agent)": lambda scenario: RouteRequest(
        query=create_history_filters(scenario) | PAGE_FIELDS, private_text=scenario.collection["id"]
    ),
    "GET /transactions/summary": lambda scenario: RouteRequest(
        query=create_history_filters(scenario) | {"excludeId": [str(uuid4())]}, private_text='"count":1'
    ),
    "GET /transactions/totals": lambda scenario: RouteRequest(private_text=scenario.collection["id"]),
    "GET /transactions/{transaction_id}": lambda scenario: create_record_request(
        "transaction_id", scenario.collection
    ),
    "GET /transactions/{transaction_id}/cash": lambda scenario: create_record_request(
        "transaction_id", scenario.collection
    ),
    "POST /uploads": lambda _: RouteRequest(form={"id": str(uuid4())}, files={"file": encode_image()}),
    "GET /uploads/{upload_id}": lambda scenario: RouteRequest(
        path={"upload_id": scenario.merchant["shopPhotoUrl"].removeprefix("/uploads/")}
    ),
    "POST /account-openings": lambda scenario: RouteRequest(json=create_opening_fields(scenario)),
    "POST /account-openings (correction)": lambda scenario: RouteRequest(
        json=create_opening_fields(scenario)
        | {"correctionOf": scenario.rejected_opening["id"], "customer": create_customer_fields()}
    ),
    "POST /merchants": lambda scenario: RouteRequest(
        json=create_merchant_body(scenario.caller, scenario.account, accuracyMetres=8.5, correctionOf=None)
    ),
    "GET /merchants": lambda scenario: RouteRequest(
        query={"q": "Corner", **PAGE_FIELDS}, private_text=scenario.merchant["id"]
    ),
    "POST /merchants/match": lambda scenario: RouteRequest(
        json={"registrationNo": scenario.merchant["registrationNo"]},
        private_text=scenario.customer["fullName"],
    ),
    "POST /loans": lambda scenario: RouteRequest(
        json=create_loan_body(scenario.caller, scenario.merchant["id"], correctionOf=None)
    ),
    "POST /loans/quote": lambda _: RouteRequest(json={"amountMinor": 12_000_00, "termMonths": 12}),
    "GET /submissions": lambda scenario: RouteRequest(
        query={"kind": "merchant", "status": "submitted", **PAGE_FIELDS}, private_text=scenario.merchant["id"]
    ),
    "GET /submissions/{submission_id}": lambda scenario: create_record_request(
        "submission_id", scenario.merchant
    ),
    "GET /approvals": lambda scenario: RouteRequest(
        query={"kind": "merchant", "isDecided": False, **PAGE_FIELDS}, private_text=scenario.merchant["id"]
    ),
    "GET /approvals/counts": lambda scenario: RouteRequest(private_text=scenario.merchant["kind"]),
    "GET /approvals/{submission_id}": lambda scenario: create_record_request(
        "submission_id", scenario.merchant
    ),
    "POST /approvals/{submission_id}/decision": lambda scenario: RouteRequest(
        path={"submission_id": scenario.handover["id"]},
        json={
            "decision": "reject",
            "reason": "Short",
            "countedAmountMinor": 10_00,
            "pinProof": scenario.caller.create_pin_proof(),
        },
    ),
    "GET /cash": lambda scenario: RouteRequest(
        query={"agentId": scenario.owner.agent.id, "queuedId": [str(uuid4())]}
    ),
    "GET /cash/agents": lambda scenario: RouteRequest(private_text=scenario.owner.agent.id),
    "GET /handovers": lambda scenario: RouteRequest(
        query={"agentId": scenario.owner.agent.id, **PAGE_FIELDS}, private_text=scenario.handover["id"]
    ),
    "POST /handovers": lambda scenario: RouteRequest(
        json=create_approved_body(
            scenario, agentId=scenario.owner.agent.id, amountMinor=scenario.collection["amountMinor"]
        )
    ),
    "POST /reversals": lambda scenario: RouteRequest(
        json=create_approved_body(scenario, transactionId=scenario.collection["id"], reason="Wrong account")
    ),
    "POST /cash-returns": lambda scenario: RouteRequest(
        json=create_approved_body(
            scenario, transactionId=scenario.failed_collection["id"], outcome="returned", note="In full"
        )
    ),
}
