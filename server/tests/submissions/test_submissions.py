"""The rules that hold for account openings, merchants and loans alike."""

from uuid import uuid4

import pytest

from fieldteller.audit.models import AuditEvent
from fieldteller.submissions.models import Submission
from tests.support.concurrency import run_concurrently
from tests.support.photos import upload_photo
from tests.support.responses import get_error, get_field_error
from tests.support.submissions import (
    PATHS_BY_KIND,
    approve_submission,
    create_body,
    create_merchant_body,
    reject_submission,
    submit_merchant,
    submit_opening,
)

for_each_kind = pytest.mark.parametrize(("kind", "path"), PATHS_BY_KIND.items())


@pytest.fixture
def rejected_merchant(factory, device, account):
    return reject_submission(factory.create_supervisor_device(), submit_merchant(device, account)).json()


@for_each_kind
def test_submission_is_stored_as_submitted(device, account, kind, path):
    body = create_body(kind, device, account)

    response = device.post(path, body)

    assert response.status_code == 201
    assert response.json().items() >= {**body, "status": "submitted", "agentId": device.agent.id}.items()


@for_each_kind
def test_concurrent_retries_store_one_submission(factory, device, account, kind, path):
    body = create_body(kind, device, account)

    responses = run_concurrently(lambda _: device.post(path, body), range(3))

    assert {response.status_code for response in responses} == {201}
    assert factory.count_rows(Submission, Submission.kind == kind) == 1


@for_each_kind
def test_same_id_from_another_agent_is_conflict(factory, device, account, kind, path):
    body = create_body(kind, device, account)
    device.post(path, body)

    assert get_error(factory.create_device().post(path, body)) == (409, "id_conflict")


def test_same_id_with_different_content_is_conflict(device, account):
    body = create_merchant_body(device, account)
    device.post("/merchants", body)

    assert get_error(device.post("/merchants", {**body, "category": "other"})) == (409, "id_conflict")


def test_id_of_another_kind_is_conflict(device, account):
    body = create_merchant_body(device, account, id=submit_opening(device, account.customer_id)["id"])

    assert get_error(device.post("/merchants", body)) == (409, "id_conflict")


def test_replay_after_decision_returns_current_status(factory, device, account):
    body = create_merchant_body(device, account)
    approve_submission(factory.create_supervisor_device(), device.post("/merchants", body).json())

    assert device.post("/merchants", body).json()["status"] == "approved"


def test_submission_writes_audit_event(factory, device, account):
    merchant = submit_merchant(device, account)

    with factory.database.read() as db:
        event = db.query(AuditEvent).filter_by(subject_id=merchant["id"]).one()

    assert (event.action, event.branch_id, event.details) == (
        "submission.submitted",
        device.agent.branch_id,
        {"kind": "merchant", "agentId": device.agent.id},
    )


@pytest.mark.parametrize(
    ("kind", "field"),
    [
        ("account_opening", "idFrontUrl"),
        ("account_opening", "idBackUrl"),
        ("account_opening", "photoUrl"),
        ("merchant", "shopPhotoUrl"),
        ("loan", "documentUrls"),
    ],
)
def test_upload_of_another_agent_is_refused(factory, device, account, kind, field):
    url = upload_photo(factory.create_device())
    body = {**create_body(kind, device, account), field: [url] if kind == "loan" else url}

    assert get_field_error(device.post(PATHS_BY_KIND[kind], body)) == (field, "unknown_upload")


def test_url_outside_uploads_is_refused(device, account):
    body = create_merchant_body(device, account, shopPhotoUrl="/branding/logo")

    assert get_field_error(device.post("/merchants", body))[0] == "shopPhotoUrl"


@for_each_kind
def test_correction_reuses_content_and_links_to_original(factory, device, account, kind, path):
    body = create_body(kind, device, account)
    reject_submission(factory.create_supervisor_device(), device.post(path, body).json())

    correction = device.post(path, {**body, "id": str(uuid4()), "correctionOf": body["id"]}).json()

    assert device.get(f"/submissions/{body['id']}").json()["correctionId"] == correction["id"]


def test_second_correction_is_refused(device, account, rejected_merchant):
    submit_merchant(device, account, correctionOf=rejected_merchant["id"])
    body = create_merchant_body(device, account, correctionOf=rejected_merchant["id"])

    assert get_error(device.post("/merchants", body)) == (409, "already_corrected")


def test_correction_of_undecided_submission_is_refused(device, account):
    body = create_merchant_body(device, account, correctionOf=submit_merchant(device, account)["id"])

    assert get_field_error(device.post("/merchants", body)) == ("correctionOf", "not_correctable")


def test_correction_by_another_agent_is_refused(factory, account, rejected_merchant):
    other_device = factory.create_device()
    body = create_merchant_body(other_device, account, correctionOf=rejected_merchant["id"])

    assert get_field_error(other_device.post("/merchants", body)) == ("correctionOf", "not_correctable")


def test_correction_of_another_kind_is_refused(device, account, rejected_merchant):
    body = {**create_body("account_opening", device, account), "correctionOf": rejected_merchant["id"]}

    assert get_field_error(device.post("/account-openings", body)) == ("correctionOf", "not_correctable")
