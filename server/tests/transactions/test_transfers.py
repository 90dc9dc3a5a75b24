from datetime import timedelta

import pytest
import time_machine

from fieldteller.clock import get_utc_now
from fieldteller.ledger.verification import verify_ledger
from fieldteller.transactions.models import Transaction
from tests.support.concurrency import run_concurrently


@pytest.fixture
def source(factory):
    return factory.create_account(balance_minor=100_00)


def test_transfer_moves_money(factory, device, source, account):
    device.transfer_money(source, account, 30_00)

    assert (factory.get_balance(source), factory.get_balance(account)) == (70_00, 30_00)


def test_transfer_may_empty_source(device, source, account):
    assert device.transfer_money(source, account, 100_00).status_code == 201


def test_transfer_never_overdraws(device, source, account):
    assert device.transfer_money(source, account, 100_01).json()["errorCode"] == "insufficient_funds"


def test_refused_transfer_is_not_stored(factory, device, source, account):
    device.transfer_money(source, account, 100_01)

    assert factory.count_rows(Transaction) == 0


def test_account_number_is_matched_without_spaces(device, source, account):
    spaced_number = f" {account.account_number[:4]} {account.account_number[4:]}"

    assert device.transfer_money(source, account, toAccount=spaced_number).status_code == 201


def test_unknown_destination_is_refused(device, source, account):
    assert (
        device.transfer_money(source, account, toAccount="0000000000").json()["errorCode"]
        == "account_not_found"
    )


def test_identical_accounts_are_refused(device, source):
    assert device.transfer_money(source, source).json()["errorCode"] == "same_account"


def test_frozen_destination_is_refused(factory, device, source):
    response = device.transfer_money(source, factory.create_account(status="frozen"))

    assert response.json()["errorCode"] == "account_frozen"


def test_frozen_source_is_refused(factory, device, source, account):
    factory.update_record(source, status="frozen")

    assert device.transfer_money(source, account).json()["errorCode"] == "source_account_frozen"


def test_source_in_another_branch_is_refused(factory, source, account):
    device = factory.create_device(branch=factory.create_branch())

    assert device.transfer_money(source, account).json()["errorCode"] == "source_account_not_found"


def test_destination_may_be_in_another_branch(factory, device, source):
    assert (
        device.transfer_money(source, factory.create_account(branch=factory.create_branch())).status_code
        == 201
    )


def test_amount_above_transaction_limit_is_refused(factory, source, account):
    response = factory.create_device(transaction_limit_minor=10_00).transfer_money(source, account, 10_01)

    assert (response.json()["errorCode"], response.json()["limitMinor"]) == (
        "transaction_limit_exceeded",
        10_00,
    )


def test_daily_transfer_limit_ignores_collections(factory, source, account):
    device = factory.create_device(daily_transfer_limit_minor=50_00)
    device.collect_cash(account, 45_00)
    device.transfer_money(source, account, 30_00)

    response = device.transfer_money(source, account, 30_00)

    assert (response.json()["errorCode"], response.json()["remainingMinor"]) == (
        "daily_limit_exceeded",
        20_00,
    )


def test_replay_needs_no_valid_pin_proof(factory, device, source, account):
    body = device.create_transfer_body(source, account, 30_00)
    first_response = device.post("/transactions", body)

    replay_response = device.post("/transactions", body)

    assert (replay_response.json(), factory.get_balance(account)) == (first_response.json(), 30_00)


def test_same_id_with_different_amount_is_conflict(device, source, account):
    transaction_id = device.transfer_money(source, account, 30_00).json()["id"]

    assert device.transfer_money(source, account, 3_00, id=transaction_id).status_code == 409


def test_replay_by_another_agent_is_conflict(factory, device, source, account):
    transaction_id = device.transfer_money(source, account).json()["id"]

    assert factory.create_device().transfer_money(source, account, id=transaction_id).status_code == 409


def test_pin_proof_works_once(device, source, account):
    pin_proof = device.create_pin_proof()
    device.transfer_money(source, account, pinProof=pin_proof)

    assert (
        device.transfer_money(source, account, pinProof=pin_proof).json()["errorCode"] == "invalid_pin_proof"
    )


def test_pin_proof_expires_after_2_minutes(device, source, account):
    body = device.create_transfer_body(source, account)

    with time_machine.travel(get_utc_now() + timedelta(minutes=2, seconds=1)):
        assert device.post("/transactions", body).json()["errorCode"] == "invalid_pin_proof"


def test_pin_proof_of_another_session_is_refused(factory, device, source, account):
    pin_proof = factory.create_device(device.agent).create_pin_proof()

    assert (
        device.transfer_money(source, account, pinProof=pin_proof).json()["errorCode"] == "invalid_pin_proof"
    )


def test_check_returns_holder_name_without_posting(factory, device, source):
    body = device.create_transfer_body(source, factory.create_account(full_name="Hassan Ali"))

    response = device.post("/transfers/check", body)

    assert (response.json(), factory.count_rows(Transaction)) == ({"holderName": "Hassan Ali"}, 0)


def test_50_concurrent_transfers_never_overdraw(factory, source, account):
    devices = [factory.create_device() for _ in range(10)] * 5

    responses = run_concurrently(lambda device: device.transfer_money(source, account, 7_00), devices)

    assert sorted(response.status_code for response in responses) == [201] * 14 + [422] * 36
    assert (factory.get_balance(source), factory.get_balance(account)) == (2_00, 98_00)


def test_concurrent_transfers_in_both_directions_keep_ledger_balanced(context, factory, source):
    destination = factory.create_account(balance_minor=100_00)
    devices = [factory.create_device() for _ in range(25)]
    transfers = [
        (device, *pair) for device in devices for pair in ((source, destination), (destination, source))
    ]

    responses = run_concurrently(lambda transfer: transfer[0].transfer_money(*transfer[1:], 4_00), transfers)

    assert {response.status_code for response in responses} == {201}
    with context.database.read() as db:
        assert verify_ledger(db) == []


def test_concurrent_transfers_never_pass_daily_limit(factory, source, account):
    device = factory.create_device(daily_transfer_limit_minor=10_00)
    bodies = [device.create_transfer_body(source, account, 5_00) for _ in range(20)]

    run_concurrently(lambda body: device.post("/transactions", body), bodies)

    assert factory.get_balance(account) == 10_00
