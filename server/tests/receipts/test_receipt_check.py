import gzip
import re
from base64 import urlsafe_b64decode, urlsafe_b64encode
from datetime import UTC, datetime, timedelta
from types import SimpleNamespace
from uuid import uuid4

import pytest
import time_machine
from fastapi.testclient import TestClient
from sqlalchemy.exc import OperationalError
from structlog.testing import capture_logs

from fieldteller.bank.colors import ensure_contrast
from fieldteller.clock import get_utc_now
from fieldteller.middleware.request_log import RequestLogMiddleware
from fieldteller.rate_limits.service import record_attempt
from fieldteller.receipts.service import ADDRESS_LIMIT
from fieldteller.transactions.models import Transaction
from tests.support.back_office import get_text
from tests.support.cash import request_reversal
from tests.support.receipts import create_receipt_path
from tests.support.submissions import approve_submission

INVALID_HEADING = "Invalid receipt"
# The payload of the ten TCP segments that a server may send before the first acknowledgement.
INITIAL_WINDOW_BYTE_COUNT = 14_000


def get_heading(response):
    return re.search("<h1>(.*)</h1>", response.text).group(1)


def get_stored_path(transaction):
    return f"/r/{transaction['receiptCode']}"


def list_altered_paths(path):
    """Return one path for each byte of the code, with that byte changed."""
    content = urlsafe_b64decode(path.removeprefix("/r/") + "==")
    contents = [
        content[:index] + bytes([content[index] ^ 1]) + content[index + 1 :] for index in range(len(content))
    ]
    return ["/r/" + urlsafe_b64encode(altered).rstrip(b"=").decode() for altered in contents]


@pytest.fixture
def transfer(device, factory, account):
    return device.transfer_money(factory.create_account(balance_minor=50_00), account, 30_00).json()


@pytest.fixture
def exhausted_rate_limit(context):
    with context.database.write() as db:
        for _index in range(ADDRESS_LIMIT.max_attempt_count):
            record_attempt(db, ADDRESS_LIMIT, "testclient")


def test_received_page_shows_only_the_amount_time_and_last_digits(client, factory, account):
    factory.update_bank(currency="KES", time_zone="Africa/Nairobi")
    with time_machine.travel(datetime(2027, 3, 1, 21, 30, tzinfo=UTC)):
        transaction = factory.create_device().collect_cash(account, 1_250_50, reference="Till 2").json()

    assert get_text(client.get(get_stored_path(transaction))) == (
        "Received KES 1,250.50 The bank has this payment and added it to the account. "
        f"Time 2 Mar 2027, 00:30 Account ending {account.account_number[-4:]} "
        "This page never asks for a PIN or password."
    )


def test_markup_holds_no_name_or_account_number(client, device, factory):
    account = factory.create_account(full_name="Lydia Chebet")

    markup = client.get(get_stored_path(device.collect_cash(account).json())).text

    assert [text for text in ("Lydia", device.agent.name, account.account_number) if text in markup] == []


def test_failed_collection_is_shown_without_its_reason(client, device, factory):
    transaction = device.collect_cash(factory.create_account(status="frozen")).json()["transaction"]

    response = client.get(get_stored_path(transaction))

    assert get_heading(response) == "Failed"
    assert "frozen" not in response.text


def test_reversed_collection_is_shown_as_reversed(client, device, factory, account):
    transaction = device.collect_cash(account).json()
    approve_submission(factory.create_supervisor_device(), request_reversal(device, transaction).json())

    assert get_heading(client.get(get_stored_path(transaction))) == "Reversed"


def test_transfer_is_shown_with_its_destination(client, transfer, account):
    text = get_text(client.get(get_stored_path(transfer)))

    assert text.startswith("Received USD 30.00")
    assert f"Account ending {account.account_number[-4:]}" in text


def test_transfer_with_another_secret_is_invalid(client, transfer):
    assert get_heading(client.get(list_altered_paths(get_stored_path(transfer))[-1])) == INVALID_HEADING


def test_unsent_collection_offers_the_button(client, receipt_path):
    text = get_text(client.get(receipt_path))

    assert text.startswith("Not yet received USD 150.00")
    assert "Send it to the bank" in text


def test_opening_the_page_posts_nothing(client, receipt_path, factory):
    client.get(receipt_path)

    assert factory.count_rows(Transaction) == 0


def test_submitting_credits_the_account(client, receipt_path, factory, account):
    response = client.post(receipt_path)

    assert get_heading(response) == "Received"
    assert factory.get_balance(account) == 150_00


def test_submitting_twice_credits_once(client, receipt_path, factory, account):
    client.post(receipt_path)
    client.post(receipt_path)

    assert factory.get_balance(account) == 150_00


def test_later_sync_completes_the_same_record(client, device, signed_collection, receipt_path, factory):
    client.post(receipt_path)

    assert device.post("/transactions", signed_collection).json()["reference"] == "Till 2"
    assert factory.count_rows(Transaction) == 1


def test_submitting_after_the_sync_keeps_the_reference(client, device, signed_collection, receipt_path):
    device.post("/transactions", signed_collection)

    client.post(receipt_path)

    assert device.get(f"/transactions/{signed_collection['id']}").json()["reference"] == "Till 2"


def test_submitting_for_a_deactivated_agent_stores_the_failure(client, device, receipt_path, factory):
    factory.update_record(device.agent, is_active=False)

    assert get_heading(client.post(receipt_path)) == "Failed"


def test_submitting_a_repeated_collection_settles_its_original(client, device, factory, account):
    original = device.collect_cash(factory.create_account(status="frozen")).json()["transaction"]

    client.post(create_receipt_path(device.sign_collection(account, originalTransactionId=original["id"])))

    assert device.get("/cash").json()["owedToCustomersMinor"] == 0


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_code_with_any_byte_altered_is_invalid(client, receipt_path, method):
    headings = {get_heading(client.request(method, path)) for path in list_altered_paths(receipt_path)}

    assert headings == {INVALID_HEADING}


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_signed_code_that_contradicts_the_stored_collection_is_invalid(client, device, account, method):
    transaction = device.collect_cash(account, 20_00).json()
    path = create_receipt_path(device.sign_collection(account, 200_00, id=transaction["id"]))

    assert get_heading(client.request(method, path)) == INVALID_HEADING


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_signed_code_for_an_unknown_account_is_invalid(client, device, method):
    path = create_receipt_path(device.sign_collection(SimpleNamespace(id=str(uuid4()))))

    assert get_heading(client.request(method, path)) == INVALID_HEADING


@pytest.mark.parametrize("suffix", ["=", "A", "AAAA", "/", "%00", "é"])
def test_code_with_trailing_characters_is_invalid(client, receipt_path, suffix):
    response = client.get(receipt_path + suffix)

    assert (response.status_code, get_heading(response)) == (404, INVALID_HEADING)


def test_page_is_neither_cached_nor_indexed(client, receipt_path):
    headers = client.get(receipt_path).headers

    assert headers["cache-control"] == "no-store"
    assert headers["referrer-policy"] == "no-referrer"
    assert headers["x-robots-tag"] == "noindex"


def test_page_allows_no_script(client, receipt_path):
    headers = client.get(receipt_path).headers

    assert re.match("default-src 'none'; style-src 'nonce-", headers["content-security-policy"])
    assert "script-src" not in headers["content-security-policy"]


def test_page_escapes_the_bank_name(client, receipt_path, factory):
    factory.update_bank(name="Ada & <Sons>")

    assert "Ada &amp; &lt;Sons&gt;" in client.get(receipt_path).text


def test_page_darkens_a_light_brand_colour(client, receipt_path, factory):
    factory.update_bank(primary_color="#FFE14D")

    assert f"--brand: {ensure_contrast('#FFE14D')}" in client.get(receipt_path).text


def test_page_with_its_styles_fits_the_initial_congestion_window(client, receipt_path):
    response = client.get(receipt_path)

    assert 'rel="stylesheet"' not in response.text
    assert len(gzip.compress(response.content)) < INITIAL_WINDOW_BYTE_COUNT


def test_every_request_counts_toward_the_rate_limit(client, receipt_path):
    status_codes = [
        client.get(receipt_path).status_code for _index in range(ADDRESS_LIMIT.max_attempt_count + 1)
    ]

    assert status_codes[-2:] == [200, 429]


@pytest.mark.usefixtures("exhausted_rate_limit")
def test_rate_limited_submission_posts_nothing(client, receipt_path, factory):
    assert get_heading(client.post(receipt_path)) == "Too many checks"
    assert factory.count_rows(Transaction) == 0


@pytest.mark.usefixtures("exhausted_rate_limit")
def test_rate_limit_does_not_apply_to_another_address(client, receipt_path):
    assert TestClient(client.app, client=("192.0.2.7", 50000)).get(receipt_path).status_code == 200


@pytest.mark.usefixtures("exhausted_rate_limit")
def test_rate_limit_expires(client, receipt_path):
    with time_machine.travel(get_utc_now() + ADDRESS_LIMIT.window + timedelta(seconds=1)):
        assert client.get(receipt_path).status_code == 200


def test_storage_failure_shows_the_unavailable_page(client, context, receipt_path, monkeypatch):
    def raise_operational_error():
        raise OperationalError("SELECT 1", None, OSError())

    monkeypatch.setattr(context.database, "read", raise_operational_error)

    response = client.get(receipt_path)

    assert (response.status_code, get_heading(response)) == (503, "We can’t check right now")


def test_request_log_holds_no_code(client, receipt_path):
    with capture_logs() as events:
        TestClient(RequestLogMiddleware(client.app)).post(receipt_path)

    assert {event["route"] for event in events} == {"/r/{code:path}"}
    assert receipt_path.removeprefix("/r/") not in str(events)
