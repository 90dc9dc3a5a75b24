"""The tests share one read-only history, whose transactions are named by their `reference`."""

from datetime import datetime
from types import SimpleNamespace

import pytest
import time_machine
from fastapi.testclient import TestClient

from fieldteller.app import create_app
from fieldteller.clock import get_utc_now
from fieldteller.customers.models import AccountStatus
from fieldteller.transactions.models import Transaction
from tests.support.factories import Factory
from tests.support.mailer import FakeMailer

ALL_REFERENCES = ["reversed", "failed", "transfer", "after midnight", "before midnight"]


@pytest.fixture(scope="module")
def history(open_settings):
    with open_settings() as settings, TestClient(create_app(settings, FakeMailer())) as client:
        factory = Factory(client)
        factory.update_bank(time_zone="Africa/Nairobi")
        agent = factory.create_agent()
        source, destination = factory.create_account(), factory.create_account()
        frozen = factory.create_account(status=AccountStatus.FROZEN)

        def collect_cash(instant, account, amount_minor, reference):
            with time_machine.travel(datetime.fromisoformat(instant)):
                device = factory.create_device(agent)
                return device.collect_cash(account, amount_minor, reference=reference).json()

        collect_cash("2025-03-01T20:30Z", source, 500_00, "before midnight")
        posted = collect_cash("2025-03-01T21:30Z", destination, 200_00, "after midnight")
        with time_machine.travel(datetime.fromisoformat("2025-03-02T09:00Z")):
            factory.create_device(agent).transfer_money(source, destination, 300_00, reference="transfer")
        collect_cash("2025-03-03T09:00Z", frozen, 100_00, "failed")
        reversed_id = collect_cash("2025-03-04T09:00Z", source, 400_00, "reversed")["id"]
        factory.update_record(Transaction(id=reversed_id), reversed_at=get_utc_now())
        yield SimpleNamespace(
            device=factory.create_device(agent),
            source=source,
            destination=destination,
            posted_id=posted["id"],
        )


def list_references(history, **filters):
    return [item["reference"] for item in history.device.get("/transactions", **filters).json()["items"]]


def get_summary(history, **filters):
    return history.device.get("/transactions/summary", **filters).json()


FILTER_CASES = [
    ({}, ALL_REFERENCES),
    ({"type": "transfer"}, ["transfer"]),
    ({"type": "collection"}, ["reversed", "failed", "after midnight", "before midnight"]),
    ({"status": "posted"}, ["transfer", "after midnight", "before midnight"]),
    ({"status": "failed"}, ["failed"]),
    ({"status": "reversed"}, ["reversed"]),
    ({"status": "pending_sync"}, []),
    ({"dateFrom": "2025-03-03"}, ["reversed", "failed"]),
    ({"dateTo": "2025-03-02"}, ["transfer", "after midnight", "before midnight"]),
    ({"minAmountMinor": 400_00}, ["reversed", "before midnight"]),
    ({"maxAmountMinor": 200_00}, ["failed", "after midnight"]),
    ({"minAmountMinor": 300_00, "maxAmountMinor": 300_00}, ["transfer"]),
    ({"maxAmountMinor": 0}, []),
    ({"dateFrom": "2025-03-04", "dateTo": "2025-03-01"}, []),
    ({"type": "collection", "status": "posted"}, ["after midnight", "before midnight"]),
    (
        {"type": "collection", "dateFrom": "2025-03-02", "minAmountMinor": 200_00},
        ["reversed", "after midnight"],
    ),
    ({"type": "transfer", "status": "failed"}, []),
]


@pytest.mark.parametrize(("filters", "expected_references"), FILTER_CASES, ids=str)
def test_list_returns_matches_newest_first(history, filters, expected_references):
    assert list_references(history, **filters) == expected_references


@pytest.mark.parametrize("filters", [filters for filters, _ in FILTER_CASES], ids=str)
def test_summary_counts_and_sums_the_listed_transactions(history, filters):
    amounts = [item["amountMinor"] for item in history.device.get("/transactions", **filters).json()["items"]]

    assert get_summary(history, **filters) == {"count": len(amounts), "amountMinor": sum(amounts)}


@pytest.mark.parametrize(
    ("business_date", "expected_references"),
    [("2025-03-01", ["before midnight"]), ("2025-03-02", ["transfer", "after midnight"])],
)
def test_date_filter_uses_business_date_in_bank_time_zone(history, business_date, expected_references):
    assert list_references(history, dateFrom=business_date, dateTo=business_date) == expected_references


def test_customer_filter_includes_outgoing_transfers(history):
    references = list_references(history, customerId=history.source.customer_id)

    assert references == ["reversed", "transfer", "before midnight"]


def test_customer_filter_includes_incoming_transfers(history):
    assert list_references(history, customerId=history.destination.customer_id) == [
        "transfer",
        "after midnight",
    ]


def test_account_filter_returns_that_account_only(history):
    assert list_references(history, accountId=history.destination.id) == ["transfer", "after midnight"]


def test_all_filters_combine(history):
    references = list_references(
        history,
        type="collection",
        status="posted",
        dateFrom="2025-03-01",
        dateTo="2025-03-04",
        customerId=history.source.customer_id,
        minAmountMinor=100_00,
        maxAmountMinor=500_00,
    )

    assert references == ["before midnight"]


def test_summary_skips_excluded_ids(history):
    summary = get_summary(history, status="posted", excludeId=[history.posted_id])

    assert summary == {"count": 2, "amountMinor": 800_00}


@pytest.mark.parametrize(
    "query",
    [
        {"type": "loan"},
        {"status": "unknown"},
        {"dateFrom": "2025-02-30"},
        {"minAmountMinor": -1},
        {"maxAmountMinor": 2**63},
        {"customerId": "not-a-uuid"},
        {"cursor": "not-a-cursor"},
        {"limit": 101},
    ],
    ids=str,
)
def test_list_rejects_invalid_query(history, query):
    assert history.device.get("/transactions", **query).json()["errorCode"] == "invalid_request"
