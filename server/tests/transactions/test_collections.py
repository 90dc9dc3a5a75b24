from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
import time_machine
from pydantic import SecretStr

from fieldteller.audit.models import AuditEvent
from fieldteller.clock import EPOCH, get_utc_now
from fieldteller.pin.enrolments import revoke_enrolments
from fieldteller.transactions.models import Transaction
from tests.support.concurrency import run_concurrently


def test_collection_is_posted(device, account):
    response = device.collect_cash(account, 150_00)

    assert (response.status_code, response.json()["status"]) == (201, "posted")


def test_collection_debits_agent_cash_and_credits_account(factory, device, account):
    device.collect_cash(account, 150_00)

    assert (factory.get_balance(device.agent), factory.get_balance(account)) == (-150_00, 150_00)


def test_collection_writes_audit_event(factory, device, account):
    transaction_id = device.collect_cash(account).json()["id"]

    assert factory.count_rows(AuditEvent, AuditEvent.subject_id == transaction_id) == 1


def test_replay_returns_stored_transaction(device, account):
    body = device.sign_collection(account)
    first_response = device.post("/transactions", body)

    assert device.post("/transactions", body).json() == first_response.json()


def test_same_id_with_different_amount_is_conflict(factory, device, account):
    transaction_id = device.collect_cash(account, 20_00).json()["id"]

    response = device.collect_cash(account, 200_00, id=transaction_id)

    assert (response.status_code, factory.get_balance(account)) == (409, 20_00)


def test_replay_by_another_agent_is_conflict(factory, device, account):
    body = device.sign_collection(account)
    device.post("/transactions", body)

    assert factory.create_device().post("/transactions", body).status_code == 409


def test_collection_signed_by_another_agent_is_refused(factory, device, account):
    response = factory.create_device().post("/transactions", device.sign_collection(account))

    assert response.json()["errorCode"] == "invalid_signature"


def test_50_concurrent_posts_of_one_id_make_one_record(factory, device, account):
    body = device.sign_collection(account, 20_00)

    responses = run_concurrently(lambda _: device.post("/transactions", body), range(50))

    assert {response.status_code for response in responses} == {201}
    assert (factory.count_rows(Transaction), factory.get_balance(account)) == (1, 20_00)


def test_concurrent_collections_never_pass_daily_limit(factory):
    device = factory.create_device(daily_collection_limit_minor=1_000_00)
    accounts = [factory.create_account() for _ in range(30)]

    run_concurrently(lambda account: device.collect_cash(account, 100_00), accounts)

    assert factory.get_balance(device.agent) == -1_000_00


@pytest.mark.parametrize(
    "altered_field",
    [
        {"amountMinor": 1},
        {"id": str(uuid4())},
        {"createdAt": "2020-01-01T00:00:00Z"},
        {"sessionId": str(uuid4())},
    ],
    ids=lambda field: next(iter(field)),
)
def test_altered_collection_is_not_stored(factory, device, account, altered_field):
    response = device.post("/transactions", {**device.sign_collection(account), **altered_field})

    assert (response.json()["errorCode"], factory.count_rows(Transaction)) == ("invalid_signature", 0)


@pytest.mark.parametrize("amount_minor", [0, -1, 20.5])
def test_amount_must_be_positive_integer(device, account, amount_minor):
    response = device.collect_cash(account, amount_minor)

    assert response.json()["fieldErrors"][0]["field"] == "amountMinor"


def test_amount_equal_to_transaction_limit_is_posted(device, account):
    assert device.collect_cash(account, 500_000_00).json()["status"] == "posted"


def test_amount_above_transaction_limit_is_stored_as_failed(device, account):
    response = device.collect_cash(account, 500_000_01)

    assert response.status_code == 422
    assert response.json()["transaction"]["failureReason"] == "transaction_limit_exceeded"


def test_amount_above_default_daily_limit_is_stored_as_failed(device, account):
    for _ in range(4):
        device.collect_cash(account, 500_000_00)

    assert device.collect_cash(account, 1).json()["transaction"]["failureReason"] == "daily_limit_exceeded"


def test_failed_collection_does_not_count_toward_daily_limit(factory, account):
    device = factory.create_device(daily_collection_limit_minor=50_00)
    device.collect_cash(factory.create_account(status="frozen"), 50_00)

    assert device.collect_cash(account, 50_00).status_code == 201


def test_collection_to_frozen_account_moves_no_money(factory, device):
    account = factory.create_account(status="frozen")

    response = device.collect_cash(account)

    assert (response.json()["errorCode"], factory.get_balance(account)) == ("account_frozen", 0)


def test_failed_collection_stays_failed_on_replay(factory, device):
    account = factory.create_account(status="frozen")
    body = device.sign_collection(account)
    device.post("/transactions", body)
    factory.update_record(account, status="active")

    assert device.post("/transactions", body).json()["transaction"]["status"] == "failed"


def test_collection_under_revoked_enrolment_is_stored_as_failed(context, device, account):
    with context.database.write() as db:
        revoke_enrolments(db, device.agent.id)

    assert device.collect_cash(account).json()["transaction"]["failureReason"] == "enrolment_revoked"


def test_signature_under_previous_enrolment_secret_verifies(settings, device, account):
    settings.previous_enrolment_secrets = [settings.enrolment_secret]
    settings.enrolment_secret = SecretStr("rotated")

    assert device.collect_cash(account).json()["status"] == "posted"


@pytest.mark.parametrize("unsigned_field", [{"reference": "a\x00b"}, {"lat": 200}])
def test_invalid_unsigned_field_does_not_block_collection(device, account, unsigned_field):
    assert device.collect_cash(account, **unsigned_field).json()["status"] == "posted"


def test_collection_dated_1970_counts_today(device, account):
    device.collect_cash(account, 20_00, created_at=EPOCH)

    assert device.get("/transactions/totals").json()["collectionAmountMinor"] == 20_00


def test_future_time_is_clamped_to_present(device, account):
    response = device.collect_cash(account, created_at=get_utc_now() + timedelta(hours=3))

    assert datetime.fromisoformat(response.json()["createdAt"]) <= get_utc_now()


@time_machine.travel(datetime(2027, 3, 1, 21, 30, tzinfo=UTC))
def test_business_date_uses_bank_time_zone(factory, account):
    factory.update_bank(time_zone="Africa/Nairobi")

    response = factory.create_device().collect_cash(account)

    assert response.json()["businessDate"] == "2027-03-02"
