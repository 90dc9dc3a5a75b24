import pytest

from fieldteller.ledger.models import LedgerEntry
from tests.support.cash import get_cash, request_handover, request_reversal
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, get_field_error
from tests.support.submissions import approve_submission, reject_submission


@pytest.fixture
def reversal(device, collection):
    return request_reversal(device, collection).json()


def test_approval_restores_both_balances(factory, device, supervisor, account, reversal):
    approve_submission(supervisor, reversal)

    assert (factory.get_balance(account), factory.get_balance(device.agent)) == (0, 0)


def test_approval_adds_entries_and_keeps_originals(factory, supervisor, reversal):
    approve_submission(supervisor, reversal)

    assert factory.count_rows(LedgerEntry) == 4


def test_approval_sets_reversed_at(device, supervisor, collection, reversal):
    approve_submission(supervisor, reversal)

    assert device.get(f"/transactions/{collection['id']}").json()["reversedAt"] is not None


def test_reversed_collection_leaves_daily_totals(device, supervisor, reversal):
    approve_submission(supervisor, reversal)

    assert device.get("/transactions/totals").json()["collectionAmountMinor"] == 0


def test_reversed_transfer_returns_money_to_source(factory, device, supervisor, account):
    source = factory.create_account(balance_minor=50_00)
    transfer = device.transfer_money(source, account, 30_00).json()

    approve_submission(supervisor, request_reversal(device, transfer).json())

    assert (factory.get_balance(source), factory.get_balance(account)) == (50_00, 0)


def test_request_needs_reason(device, collection):
    assert get_field_error(request_reversal(device, collection, reason=" "))[0] == "reason"


def test_request_needs_pin_proof(device, collection):
    assert get_error(request_reversal(device, collection, pinProof="unknown")) == (403, "invalid_pin_proof")


def test_supervisor_cannot_decide_reversal_requested_for_them(factory, supervisor, account):
    collection = supervisor.collect_cash(account).json()
    reversal = request_reversal(factory.create_supervisor_device(), collection).json()

    assert get_error(approve_submission(supervisor, reversal)) == (403, "own_submission")


def test_failed_collection_is_not_reversible(device, failed_collection):
    assert get_error(request_reversal(device, failed_collection)) == (422, "not_reversible")


def test_reversed_transaction_is_not_reversible(device, supervisor, collection, reversal):
    approve_submission(supervisor, reversal)

    assert get_error(request_reversal(device, collection)) == (422, "not_reversible")


def test_concurrent_requests_open_one_reversal(device, supervisor, collection):
    responses = run_concurrently(
        lambda requester: request_reversal(requester, collection), [device, supervisor] * 3
    )

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5


def test_concurrent_approvals_reverse_once(factory, device, account, reversal):
    device.collect_cash(account, 900_00)
    supervisors = [factory.create_supervisor_device() for _ in range(4)]

    run_concurrently(lambda supervisor: approve_submission(supervisor, reversal), supervisors)

    assert factory.get_balance(account) == 900_00


def test_rejected_reversal_can_be_requested_again(device, supervisor, collection, reversal):
    reject_submission(supervisor, reversal)

    assert request_reversal(device, collection).status_code == 201


def test_approval_above_limit_is_refused(factory, reversal):
    supervisor = factory.create_supervisor_device(approval_limit_minor=199_99)

    assert get_error(approve_submission(supervisor, reversal)) == (403, "approval_limit_exceeded")


def test_approval_never_overdraws(factory, device, supervisor, account, reversal):
    device.transfer_money(account, factory.create_account(), 1)

    assert get_error(approve_submission(supervisor, reversal)) == (422, "reversal_would_overdraw")


def test_agent_cannot_request_reversal_for_another_agent(factory, collection):
    assert request_reversal(factory.create_device(), collection).status_code == 404


def test_reversal_after_handover_leaves_branch_owing_agent(device, supervisor, reversal):
    approve_submission(supervisor, request_handover(device, 200_00).json())

    approve_submission(supervisor, reversal)

    assert get_cash(device)["cashOnHandMinor"] == -200_00
