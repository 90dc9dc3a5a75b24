from datetime import datetime, timedelta

import time_machine

from fieldteller.auth.models import AgentSession
from fieldteller.clock import get_utc_now
from tests.support.factories import PIN


def post_batch(client, *items):
    return client.post("/transactions/batch", json={"items": items})


def list_outcomes(response):
    return [item["errorCode"] or item["transaction"]["status"] for item in response.json()["items"]]


def test_batch_posts_after_sign_out(client, device, account):
    item = device.sign_collection(account)
    device.post("/auth/logout")

    assert list_outcomes(post_batch(client, item)) == ["posted"]


def test_batch_posts_after_pin_lockout(client, device, account):
    item = device.sign_collection(account)
    device.request("PUT", "/auth/pin/failures", json={"failureCount": 5})

    assert list_outcomes(post_batch(client, item)) == ["posted"]


def test_batch_posts_after_pin_change(client, factory, device, account):
    item = device.sign_collection(account)
    factory.create_device(device.agent).post("/auth/pin/change", {"currentPin": PIN, "newPin": "482913"})

    assert list_outcomes(post_batch(client, item)) == ["posted"]


def test_batch_credits_each_signing_agent(client, factory, device, account):
    other_device = factory.create_device()

    post_batch(client, device.sign_collection(account, 40_00), other_device.sign_collection(account, 5_00))

    assert (factory.get_balance(device.agent), factory.get_balance(other_device.agent)) == (-40_00, -5_00)


def test_invalid_items_do_not_block_others(client, device, account):
    forged_item = {**device.sign_collection(account), "amountMinor": 1}
    malformed_item = {**device.sign_collection(account), "amountMinor": "many"}

    response = post_batch(client, forged_item, malformed_item, device.sign_collection(account))

    assert list_outcomes(response) == ["invalid_signature", "invalid_request", "posted"]


def test_item_repeated_in_one_batch_is_stored_once(client, factory, device, account):
    item = device.sign_collection(account, 20_00)

    response = post_batch(client, item, item)

    assert (list_outcomes(response), factory.get_balance(account)) == (["posted", "posted"], 20_00)


def test_daily_limit_counts_earlier_items_of_batch(client, factory, account):
    device = factory.create_device(daily_collection_limit_minor=50_00)

    response = post_batch(
        client, *(device.sign_collection(account, amount) for amount in (30_00, 30_00, 20_00))
    )

    assert list_outcomes(response) == ["posted", "failed", "posted"]


def test_collection_of_deactivated_agent_is_stored_as_failed(client, factory, device, account):
    factory.update_record(device.agent, is_active=False)

    [item] = post_batch(client, device.sign_collection(account)).json()["items"]

    assert item["transaction"]["failureReason"] == "agent_deactivated"


def test_late_sync_keeps_original_business_date(client, device, account):
    item = device.sign_collection(account)

    with time_machine.travel(get_utc_now() + timedelta(days=3)):
        [result] = post_batch(client, item).json()["items"]

    assert result["transaction"]["businessDate"] == item["createdAt"][:10]


def test_response_holds_no_customer_data(client, factory, device):
    account = factory.create_account(full_name="Grace Wanjiru")

    response_text = post_batch(client, device.sign_collection(account)).text

    assert not any(
        value in response_text for value in ("Wanjiru", account.account_number, account.customer_id)
    )


def test_batch_of_101_is_refused(client, device, account):
    assert post_batch(client, *[device.sign_collection(account)] * 101).status_code == 422


def test_time_after_the_session_is_clamped_to_its_end(client, factory, device, account):
    ended_at = get_utc_now()
    factory.update_record(AgentSession(id=device.session_id), ends_at=ended_at)
    item = device.sign_collection(account, created_at=ended_at + timedelta(days=1))

    with time_machine.travel(ended_at + timedelta(days=2)):
        [result] = post_batch(client, item).json()["items"]

    assert datetime.fromisoformat(result["transaction"]["createdAt"]) == ended_at


def test_session_of_another_agent_cannot_backdate_a_collection(client, factory, device, account):
    item = device.sign_collection(account, sessionId=factory.create_device().session_id)
    synced_at = get_utc_now() + timedelta(days=2)

    with time_machine.travel(synced_at, tick=False):
        [result] = post_batch(client, item).json()["items"]

    assert result["transaction"]["businessDate"] == str(synced_at.date())
