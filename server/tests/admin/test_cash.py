from datetime import timedelta

import pytest

from fieldteller.clock import get_utc_now
from fieldteller.transactions.models import Transaction
from tests.support.back_office import get_row_titles, get_text
from tests.support.cash import request_handover, request_reversal
from tests.support.submissions import approve_submission, reject_submission


@pytest.fixture
def reversed_collection(device, supervisor, collection):
    approve_submission(supervisor, request_reversal(device, collection).json()).raise_for_status()
    return collection


def hand_over_cash(device, supervisor, amount_minor):
    approve_submission(supervisor, request_handover(device, amount_minor).json()).raise_for_status()


def test_cash_page_of_an_empty_bank_prompts_to_add_a_branch(browser):
    assert "Add a branch" in get_text(browser.get("/cash"))


def test_agent_row_shows_age_open_handover_owed_cash_and_cash_on_hand(browser, device, collection, factory):
    device.collect_cash(factory.create_account(status="frozen"), 90_00)
    request_handover(device, 150_00)

    assert f"{device.agent.name} Under an hour 150.00 90.00 200.00" in get_text(browser.get("/cash"))


def test_age_is_that_of_the_oldest_cash(browser, device, collection, factory):
    factory.update_record(Transaction(id=collection["id"]), created_at=get_utc_now() - timedelta(hours=50))

    assert f"{device.agent.name} 2 days" in get_text(browser.get("/cash"))


def test_branch_total_counts_only_its_own_agents(browser, account, collection, factory):
    factory.create_device().collect_cash(account, 30_00)
    factory.create_device(branch=factory.create_branch()).collect_cash(account, 5_00)

    text = get_text(browser.get("/cash"))
    assert "Total Under an hour None 0.00 230.00" in text
    assert "Cash with agents USD 235.00" in text


def test_approved_handover_moves_the_cash_to_the_branch(browser, device, supervisor, collection):
    hand_over_cash(device, supervisor, 150_00)

    text = get_text(browser.get("/cash"))
    assert "Cash with agents USD 50.00" in text
    assert "Handed over to the branch: USD 150.00" in text


def test_negative_balance_does_not_offset_another_agents_cash(
    browser, device, supervisor, collection, account
):
    hand_over_cash(device, supervisor, 200_00)
    approve_submission(supervisor, request_reversal(device, collection).json())
    supervisor.collect_cash(account, 30_00)

    text = get_text(browser.get("/cash"))
    assert "200.00 Owed by the branch" in text
    assert "Cash with agents USD 30.00" in text


def test_deactivated_agent_is_listed_only_with_unsettled_cash(browser, device, collection, factory):
    factory.update_record(device.agent, is_active=False)
    factory.create_agent(is_active=False)

    assert get_row_titles(browser.get("/cash")) == [device.agent.name]


def test_agent_page_shows_the_same_figures(browser, device, collection):
    request_handover(device, 150_00)

    assert (
        "Cash on hand USD 200.00 Held for Under an hour Owed to customers USD 0.00 Open handover USD 150.00"
        in get_text(browser.get(f"/agents/{device.agent.id}"))
    )


def test_agent_page_lists_a_rejected_handover_with_the_amount_counted(
    browser, device, supervisor, collection
):
    reject_submission(supervisor, request_handover(device, 200_00).json(), countedAmountMinor=150_00)

    text = get_text(browser.get(f"/agents/{device.agent.id}"))
    assert f"Rejected {supervisor.agent.name} counted 150.00 200.00" in text


def test_audit_log_names_the_handover_its_agent_and_its_amount(
    browser, device, supervisor, collection, factory
):
    hand_over_cash(device, supervisor, 150_00)

    expected = f"Handover approved {factory.default_branch.name} {device.agent.name} USD 150.00"
    assert expected in get_text(browser.get("/audit"))


@pytest.mark.parametrize("path", ["/transactions?status=reversed", "/transactions/{id}", "/agents/{agentId}"])
def test_page_marks_a_reversed_transaction(browser, reversed_collection, path):
    assert '">Reversed</span>' in browser.get(path.format(**reversed_collection)).text


def test_statement_shows_the_reversal_as_its_own_entry(browser, account, reversed_collection):
    assert get_row_titles(browser.get(f"/customers/accounts/{account.id}/statement")) == [
        "Reversal",
        "Collection",
    ]


def test_reversed_collection_leaves_the_overview_total(browser, reversed_collection):
    assert "USD 0.00 0 collections" in get_text(browser.get("/"))


def test_export_holds_the_posting_and_its_reversal(browser, reversed_collection):
    assert [(row["event"], row["status"]) for row in browser.export_rows("transactions")] == [
        ("posting", "reversed"),
        ("reversal", "reversed"),
    ]
