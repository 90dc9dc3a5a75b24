import pytest

from fieldteller.audit.models import AuditEvent
from fieldteller.customers.models import Account
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, get_field_error
from tests.support.submissions import (
    approve_submission,
    post_decision,
    reject_submission,
    submit_loan,
    submit_merchant,
)


@pytest.fixture
def loan(device, account, supervisor):
    """12,000.00 for an approved merchant."""
    merchant = approve_submission(supervisor, submit_merchant(device, account)).json()
    return submit_loan(device, merchant["id"])


def list_blocker_codes(supervisor, submission):
    return [
        blocker["errorCode"]
        for blocker in supervisor.get(f"/approvals/{submission['id']}").json()["blockers"]
    ]


def test_rejection_records_who_when_and_why(device, supervisor, opening):
    reject_submission(supervisor, opening, " Blurred ID ")

    stored = device.get(f"/submissions/{opening['id']}").json()
    assert (stored["status"], stored["decidedByName"], stored["reason"]) == (
        "rejected",
        supervisor.agent.name,
        "Blurred ID",
    )
    assert stored["decidedAt"] is not None


@pytest.mark.parametrize("reason", [None, "", "   "])
def test_rejection_needs_reason(supervisor, opening, reason):
    assert get_field_error(reject_submission(supervisor, opening, reason)) == ("reason", "missing")


@pytest.mark.parametrize(
    ("decision", "action"), [("approve", "submission.approved"), ("reject", "submission.rejected")]
)
def test_decision_writes_audit_event(factory, supervisor, opening, decision, action):
    post_decision(supervisor, opening, decision, reason="Checked")

    assert (
        factory.count_rows(
            AuditEvent, AuditEvent.action == action, AuditEvent.actor_id == supervisor.agent.id
        )
        == 1
    )


def test_decision_needs_pin_proof_of_own_session(device, supervisor, opening):
    response = approve_submission(supervisor, opening, pinProof=device.create_pin_proof())

    assert get_error(response) == (403, "invalid_pin_proof")


def test_pin_proof_decides_only_one_submission(supervisor, opening, loan):
    pin_proof = supervisor.create_pin_proof()
    approve_submission(supervisor, opening, pinProof=pin_proof)

    assert get_error(approve_submission(supervisor, loan, pinProof=pin_proof)) == (403, "invalid_pin_proof")


def test_agent_cannot_decide(factory, opening):
    assert get_error(approve_submission(factory.create_device(), opening)) == (403, "forbidden")


def test_supervisor_of_another_branch_cannot_decide(outside_supervisor, opening):
    assert get_error(approve_submission(outside_supervisor, opening)) == (404, "not_found")


def test_covering_supervisor_decides(covering_supervisor, opening):
    assert approve_submission(covering_supervisor, opening).json()["status"] == "approved"


@pytest.mark.parametrize("decision", ["approve", "reject"])
def test_own_submission_cannot_be_decided(supervisor, account, decision):
    response = post_decision(supervisor, submit_merchant(supervisor, account), decision, reason="Mine")

    assert get_error(response) == (403, "own_submission")


def test_loan_at_limit_is_approved(factory, loan):
    assert (
        approve_submission(factory.create_supervisor_device(12_000_00), loan).json()["status"] == "approved"
    )


def test_loan_above_limit_cannot_be_approved(factory, loan):
    response = approve_submission(factory.create_supervisor_device(11_999_99), loan)

    assert (*get_error(response), response.json()["limitMinor"]) == (
        403,
        "approval_limit_exceeded",
        11_999_99,
    )


def test_loan_above_limit_can_be_rejected(factory, loan):
    assert reject_submission(factory.create_supervisor_device(10_000_00), loan).json()["status"] == "rejected"


def test_loan_of_undecided_merchant_cannot_be_approved(device, account, supervisor):
    loan = submit_loan(device, submit_merchant(device, account)["id"])

    assert get_error(approve_submission(supervisor, loan)) == (422, "merchant_not_approved")


def test_loan_of_merchant_rejected_later_cannot_be_approved(device, account, supervisor):
    merchant = submit_merchant(device, account)
    loan = submit_loan(device, merchant["id"])
    reject_submission(supervisor, merchant)

    assert get_error(approve_submission(supervisor, loan)) == (422, "merchant_not_approved")


def test_detail_lists_every_blocker(factory, account):
    supervisor = factory.create_supervisor_device(10_000_00)
    loan = submit_loan(supervisor, submit_merchant(supervisor, account)["id"])

    assert list_blocker_codes(supervisor, loan) == [
        "own_submission",
        "approval_limit_exceeded",
        "merchant_not_approved",
    ]


def test_decided_submission_has_no_blockers(factory, supervisor, loan):
    approve_submission(supervisor, loan)

    assert list_blocker_codes(factory.create_supervisor_device(10_000_00), loan) == []


def test_retry_with_used_pin_proof_returns_stored_decision(supervisor, opening):
    pin_proof = supervisor.create_pin_proof()
    first_response = approve_submission(supervisor, opening, pinProof=pin_proof)

    assert approve_submission(supervisor, opening, pinProof=pin_proof).json() == first_response.json()


def test_retry_with_new_pin_proof_creates_no_second_account(factory, supervisor, opening):
    approve_submission(supervisor, opening)

    response = approve_submission(supervisor, opening)

    assert (response.status_code, factory.count_rows(Account)) == (200, 1)


def test_decision_cannot_be_changed(supervisor, opening):
    approve_submission(supervisor, opening)

    assert get_error(reject_submission(supervisor, opening)) == (409, "already_decided")


def test_supervisors_deciding_at_once_make_one_decision_and_one_account(factory, opening):
    supervisors = [factory.create_supervisor_device() for _ in range(4)]

    responses = run_concurrently(lambda supervisor: approve_submission(supervisor, opening), supervisors)

    assert sorted(response.status_code for response in responses) == [200, 409, 409, 409]
    assert factory.count_rows(Account) == 1
