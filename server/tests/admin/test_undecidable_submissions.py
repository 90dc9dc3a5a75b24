"""The overview's list of submissions that no supervisor may decide."""

import pytest

from tests.support.back_office import get_text
from tests.support.cash import request_cash_return, request_handover, request_reversal
from tests.support.submissions import approve_submission, submit_loan, submit_merchant

EMPTY_LIST_TEXT = "Nothing is stuck"


def test_submission_of_the_only_supervisor_is_undecidable(browser, account, factory):
    submit_merchant(factory.create_supervisor_device(), account)

    assert "Needs another supervisor" in get_text(browser.get("/"))


def test_covering_supervisor_makes_the_submission_decidable(browser, account, factory):
    submit_merchant(factory.create_supervisor_device(), account)
    covering_supervisor = factory.create_agent(factory.create_branch(), role="supervisor")
    factory.update_record(factory.default_branch, covering_supervisor_id=covering_supervisor.id)

    assert EMPTY_LIST_TEXT in get_text(browser.get("/"))


def test_deactivated_or_unrelated_supervisor_does_not_count(browser, device, account, factory):
    factory.create_agent(role="supervisor", is_active=False)
    factory.create_agent(factory.create_branch(), role="supervisor")
    submit_merchant(device, account)

    assert "Needs another supervisor" in get_text(browser.get("/"))


@pytest.mark.parametrize(
    ("amount_minor", "expected_text"),
    [(10_000_00, EMPTY_LIST_TEXT), (10_000_01, "Above the highest approval limit, USD 10,000.00")],
)
def test_loan_is_undecidable_only_above_every_limit(
    browser, device, account, factory, amount_minor, expected_text
):
    merchant = submit_merchant(device, account)
    approve_submission(factory.create_supervisor_device(10_000_00), merchant)
    submit_loan(device, merchant["id"], amountMinor=amount_minor)

    assert expected_text in get_text(browser.get("/"))


def test_handover_of_the_only_supervisor_is_undecidable(browser, supervisor, account):
    supervisor.collect_cash(account, 20_00)
    request_handover(supervisor, 20_00)

    assert "Needs another supervisor" in get_text(browser.get("/"))


def test_cash_return_that_the_only_supervisor_requested_is_undecidable(browser, device, supervisor, factory):
    failed_collection = device.collect_cash(factory.create_account(status="frozen")).json()["transaction"]
    request_cash_return(supervisor, failed_collection)

    assert "Needs another supervisor" in get_text(browser.get("/"))


def test_approval_limit_does_not_apply_to_a_handover(browser, device, collection, factory):
    factory.create_supervisor_device(approval_limit_minor=1_00)
    request_handover(device, 200_00)

    assert EMPTY_LIST_TEXT in get_text(browser.get("/"))


@pytest.mark.parametrize(
    ("limit_minor", "expected_text"),
    [(200_00, EMPTY_LIST_TEXT), (199_99, "Above the highest approval limit, USD 199.99")],
)
def test_reversal_is_undecidable_only_above_every_limit(
    browser, device, collection, factory, limit_minor, expected_text
):
    factory.create_supervisor_device(limit_minor)
    request_reversal(device, collection)

    assert expected_text in get_text(browser.get("/"))
