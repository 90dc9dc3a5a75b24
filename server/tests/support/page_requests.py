"""A valid request for every route of the back office and the receipt check. None marks an optional field."""

from fieldteller.admin.cookies import CHALLENGE_COOKIE, NOTICE_COOKIE
from fieldteller.auth.models import Audience
from tests.support.back_office import add_administrator
from tests.support.factories import PASSWORD, serial_numbers
from tests.support.photos import encode_image
from tests.support.receipts import create_receipt_code
from tests.support.route_requests import RouteRequest, create_empty_request

DATE_RANGE = {"date_from": "2020-01-01", "date_to": "2100-01-01"}
NEW_PASSWORD_FIELDS = dict.fromkeys(["new_password", "repeated_password"], PASSWORD[::-1])
LIMIT_FIELDS = dict.fromkeys(
    ["transaction_limit_minor", "daily_collection_limit_minor", "daily_transfer_limit_minor"], "25,000.00"
)


def create_person_fields():
    return {"name": "Ada Obi", "email": f"ada{next(serial_numbers)}@bank.example"}


def create_agent_fields(scenario):
    role_fields = {"role": "supervisor", "branch_id": scenario.branch.id, "approval_limit_minor": "5,000.00"}
    return create_person_fields() | role_fields | LIMIT_FIELDS


def create_agent_request(scenario):
    return RouteRequest(path={"agent_id": scenario.owner.agent.id})


def create_administrator_request(scenario):
    return RouteRequest(path={"administrator_id": add_administrator(scenario.factory).id})


def create_account_request(scenario):
    return RouteRequest(path={"account_id": scenario.account.id})


def create_customer_request(scenario):
    return RouteRequest(path={"customer_id": scenario.account.customer_id})


def create_code_request(scenario):
    challenge_id, code = scenario.create_challenge(Audience.BACK_OFFICE)
    return RouteRequest(cookies={CHALLENGE_COOKIE: challenge_id}, form={"code": code})


def create_receipt_request(scenario):
    return RouteRequest(path={"code": create_receipt_code(scenario.owner.sign_collection(scenario.account))})


PAGE_REQUESTS = {
    "GET /r/{code}": create_receipt_request,
    "POST /r/{code}": create_receipt_request,
    "GET /admin/static/{path}": lambda _: RouteRequest(path={"path": "base.css"}),
    "GET /admin/brand.css": lambda _: RouteRequest(query={"preview": "#0F4C3A"}),
    "GET /admin/sign-in": lambda _: RouteRequest(cookies={NOTICE_COOKIE: "signed_out"}),
    "POST /admin/sign-in": lambda scenario: RouteRequest(
        form={"email": scenario.administrator.email, "password": PASSWORD}
    ),
    "GET /admin/sign-in/code": create_code_request,
    "POST /admin/sign-in/code": create_code_request,
    "POST /admin/sign-in/resend": create_code_request,
    "POST /admin/sign-out": create_empty_request,
    "GET /admin/invitation": lambda scenario: RouteRequest(
        query={"token": scenario.create_invitation_token()}
    ),
    "POST /admin/invitation": lambda scenario: RouteRequest(
        query={"token": scenario.create_invitation_token()}, form={**NEW_PASSWORD_FIELDS}
    ),
    "GET /admin/invitation/accepted": create_empty_request,
    "GET /admin/": create_empty_request,
    "GET /admin/cash": create_empty_request,
    "GET /admin/transactions": lambda scenario: RouteRequest(
        query={
            **DATE_RANGE,
            "type": "collection",
            "status": "posted",
            "branch_id": scenario.branch.id,
            "agent_id": scenario.collection["agentId"],
            "account_number": scenario.account.account_number,
            "min_amount": "1",
            "max_amount": "100",
            "cursor": None,
        }
    ),
    "GET /admin/transactions/{transaction_id}": lambda scenario: RouteRequest(
        path={"transaction_id": scenario.collection["id"]}
    ),
    "GET /admin/customers": lambda _: RouteRequest(query={"q": None, "cursor": None}),
    "GET /admin/customers/{customer_id}": create_customer_request,
    "GET /admin/customers/{customer_id}/edit": create_customer_request,
    "POST /admin/customers/{customer_id}/edit": lambda scenario: RouteRequest(
        path={"customer_id": scenario.account.customer_id},
        form={
            "full_name": "Joy Auma",
            "date_of_birth": "1986-04-17",
            "id_type": "passport",
            "id_number": f"K{next(serial_numbers):07d}",
            "phone": "+254711204518",
            "email": "joy@mail.example",
            "address": "4 Mill Lane",
            "branch_id": scenario.branch.id,
        },
    ),
    "GET /admin/customers/accounts/{account_id}/statement": lambda scenario: RouteRequest(
        path={"account_id": scenario.account.id}, query={"cursor": None}
    ),
    "POST /admin/customers/accounts/{account_id}/freeze": create_account_request,
    "POST /admin/customers/accounts/{account_id}/unfreeze": create_account_request,
    "GET /admin/agents": lambda scenario: RouteRequest(
        query={"q": "Agent", "branch_id": scenario.branch.id, "role": "agent", "cursor": None}
    ),
    "GET /admin/agents/new": create_empty_request,
    "POST /admin/agents/new": lambda scenario: RouteRequest(form=create_agent_fields(scenario)),
    "GET /admin/agents/{agent_id}": create_agent_request,
    "GET /admin/agents/{agent_id}/edit": create_agent_request,
    "POST /admin/agents/{agent_id}/edit": lambda scenario: RouteRequest(
        path={"agent_id": scenario.owner.agent.id}, form=create_agent_fields(scenario)
    ),
    "POST /admin/agents/{agent_id}/deactivate": create_agent_request,
    "POST /admin/agents/{agent_id}/reactivate": create_agent_request,
    "POST /admin/agents/{agent_id}/reset-password": create_agent_request,
    "POST /admin/agents/{agent_id}/reset-pin": create_agent_request,
    "POST /admin/agents/{agent_id}/phone-lost": create_agent_request,
    "GET /admin/branches": create_empty_request,
    "GET /admin/branches/new": create_empty_request,
    "POST /admin/branches/new": lambda _: RouteRequest(form={"name": f"Branch {next(serial_numbers)}"}),
    "GET /admin/branches/{branch_id}": lambda scenario: RouteRequest(path={"branch_id": scenario.branch.id}),
    "POST /admin/branches/{branch_id}": lambda scenario: RouteRequest(
        path={"branch_id": scenario.branch.id},
        form={"name": scenario.branch.name, "covering_supervisor_id": None},
    ),
    "GET /admin/administrators": create_empty_request,
    "GET /admin/administrators/new": create_empty_request,
    "POST /admin/administrators/new": lambda _: RouteRequest(form=create_person_fields()),
    "GET /admin/administrators/password": create_empty_request,
    "POST /admin/administrators/password": lambda _: RouteRequest(
        form={"current_password": PASSWORD, **NEW_PASSWORD_FIELDS}
    ),
    "POST /admin/administrators/{administrator_id}/reset-password": create_administrator_request,
    "POST /admin/administrators/{administrator_id}/deactivate": create_administrator_request,
    "POST /admin/administrators/{administrator_id}/reactivate": create_administrator_request,
    "GET /admin/import": create_empty_request,
    "POST /admin/import": lambda scenario: RouteRequest(files={"spreadsheet": scenario.create_import_file()}),
    "POST /admin/import/{import_id}/confirm": lambda scenario: RouteRequest(
        path={"import_id": scenario.create_pending_import()}
    ),
    "GET /admin/import/template.csv": create_empty_request,
    "GET /admin/import/template.xlsx": create_empty_request,
    "GET /admin/exports": create_empty_request,
    "GET /admin/exports/{kind}.csv": lambda _: RouteRequest(
        path={"kind": "transactions"}, query={**DATE_RANGE}
    ),
    "GET /admin/audit": lambda _: RouteRequest(
        query={**DATE_RANGE, "event": None, "actor_id": None, "cursor": None}
    ),
    "GET /admin/settings": create_empty_request,
    "GET /admin/settings/branding": create_empty_request,
    "POST /admin/settings/branding": lambda _: RouteRequest(
        form={
            "name": "Harvest Bank",
            "primary_color": "#0F4C3A",
            "app_install_url": "https://bank.example/app",
        },
        files={"logo": encode_image()},
    ),
    "POST /admin/settings/branding/remove-logo": create_empty_request,
    "GET /admin/settings/region": create_empty_request,
    "POST /admin/settings/region": lambda _: RouteRequest(
        form={"time_zone": "Africa/Nairobi", "currency": "KES", "minor_units": "2"}
    ),
    "GET /admin/settings/limits": create_empty_request,
    "POST /admin/settings/limits": lambda _: RouteRequest(form={**LIMIT_FIELDS, "annual_rate_pct": "12.5"}),
}
