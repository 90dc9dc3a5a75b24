from datetime import timedelta

import pytest
import time_machine

from fieldteller.clock import get_utc_now
from tests.support.cash import get_cash, request_handover, request_reversal
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_error, get_field_error, list_item_ids
from tests.support.submissions import approve_submission, reject_submission

pytestmark = pytest.mark.usefixtures("collection")


def test_declaration_moves_no_cash(device):
    request_handover(device, 200_00)

    assert get_cash(device)["cashOnHandMinor"] == 200_00


def test_approval_moves_cash_to_branch(factory, device, supervisor):
    approve_submission(supervisor, request_handover(device, 150_00).json())

    assert (get_cash(device)["cashOnHandMinor"], factory.get_balance(factory.default_branch)) == (
        50_00,
        -150_00,
    )


def test_amount_above_cash_on_hand_is_refused(device):
    assert get_error(request_handover(device, 200_01)) == (422, "exceeds_cash_on_hand")


def test_concurrent_declarations_open_one_handover(device):
    responses = run_concurrently(lambda _: request_handover(device, 10_00), range(6))

    assert sorted(response.status_code for response in responses) == [201] + [409] * 5


def test_replay_returns_stored_handover(device):
    handover = request_handover(device, 10_00).json()

    assert request_handover(device, 10_00, id=handover["id"], pinProof="used").json() == handover


def test_declaration_needs_pin_proof(device):
    assert get_error(request_handover(device, 10_00, pinProof="unknown")) == (403, "invalid_pin_proof")


def test_rejection_needs_counted_amount(device, supervisor):
    response = reject_submission(supervisor, request_handover(device, 200_00).json())

    assert get_field_error(response) == ("countedAmountMinor", "missing")


def test_rejection_records_counted_amount(device, supervisor):
    response = reject_submission(
        supervisor, request_handover(device, 200_00).json(), countedAmountMinor=150_00
    )

    assert (response.json()["countedAmountMinor"], response.json()["cashOnHandMinor"]) == (150_00, 200_00)


def test_shortfall_stays_on_agent_balance(device, supervisor):
    reject_submission(supervisor, request_handover(device, 200_00).json(), countedAmountMinor=150_00)

    approve_submission(supervisor, request_handover(device, 150_00).json())

    assert get_cash(device)["cashOnHandMinor"] == 50_00


def test_reversal_after_declaration_blocks_approval(device, supervisor, collection):
    handover = request_handover(device, 200_00).json()
    approve_submission(supervisor, request_reversal(device, collection).json())

    assert get_error(approve_submission(supervisor, handover)) == (422, "exceeds_cash_on_hand")


def test_supervisor_hands_over_for_deactivated_agent(factory, device, supervisor):
    factory.update_record(device.agent, is_active=False)
    handover = request_handover(supervisor, 200_00, agentId=device.agent.id).json()

    approve_submission(factory.create_supervisor_device(), handover)

    assert factory.get_balance(device.agent) == 0


def test_requester_cannot_decide(device, supervisor):
    handover = request_handover(supervisor, 200_00, agentId=device.agent.id).json()

    assert get_error(approve_submission(supervisor, handover)) == (403, "own_submission")


def test_agent_cannot_declare_for_another_agent(factory, device):
    assert request_handover(factory.create_device(), 10_00, agentId=device.agent.id).status_code == 404


def test_supervisor_of_another_branch_cannot_read_cash(factory, device):
    other_branch_supervisor = factory.create_supervisor_device(branch=factory.create_branch())

    assert other_branch_supervisor.get("/cash", agentId=device.agent.id).status_code == 404


def test_supervisor_lists_agent_handovers(device, supervisor):
    handover = request_handover(device, 10_00).json()

    assert list_item_ids(supervisor.get("/handovers", agentId=device.agent.id)) == [handover["id"]]


def test_supervisor_lists_agents_by_cash_on_hand(device, supervisor):
    items = supervisor.get("/cash/agents").json()["items"]

    assert [(item["agentId"], item["cashOnHandMinor"]) for item in items] == [
        (device.agent.id, 200_00),
        (supervisor.agent.id, 0),
    ]


def test_held_since_is_oldest_collection_not_handed_over(device, supervisor, account):
    with time_machine.travel(get_utc_now() + timedelta(hours=1)):
        later_collection = device.collect_cash(account, 30_00).json()
        approve_submission(supervisor, request_handover(device, 200_00).json())

    assert get_cash(device)["heldSince"] == later_collection["createdAt"]


def test_position_names_queued_ids_that_are_stored(device, account, collection):
    queued_ids = [collection["id"], device.sign_collection(account)["id"]]

    assert get_cash(device, queuedId=queued_ids)["storedQueuedIds"] == [collection["id"]]
