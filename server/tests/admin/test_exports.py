from datetime import UTC, datetime, timedelta

import pytest
import time_machine
from sqlalchemy import update

from fieldteller.audit.models import AuditEvent
from fieldteller.clock import get_utc_now
from fieldteller.transactions.models import Transaction
from tests.support.back_office import Browser, get_field_errors
from tests.support.submissions import (
    approve_submission,
    reject_submission,
    submit_loan,
    submit_merchant,
    submit_opening,
)


def select_cells(rows, *columns):
    return [tuple(row[column] for column in columns) for row in rows]


def update_transactions(factory, **values):
    with factory.database.write() as db:
        db.execute(update(Transaction).values(**values))


def test_posted_collection_is_exported(browser, device, account):
    transaction_id = device.collect_cash(account, 1_234_50).json()["id"]

    cells = select_cells(
        browser.export_rows("transactions"), "transaction_id", "to_account", "amount", "currency"
    )

    assert cells == [(transaction_id, account.account_number, "1234.50", "USD")]


def test_failed_collection_is_omitted(browser, device, factory):
    device.collect_cash(factory.create_account(status="frozen"))

    assert browser.export_rows("transactions") == []


def test_late_sync_is_exported_on_the_day_it_arrived(browser, device, account, client):
    collection = device.sign_collection(account)
    arrived_at = get_utc_now() + timedelta(days=3)
    with time_machine.travel(arrived_at, tick=False):
        client.post("/transactions/batch", json={"items": [collection]})

    rows = browser.export_rows("transactions", str(arrived_at.date()), str(arrived_at.date()))

    assert select_cells(rows, "transaction_id", "business_date") == [
        (collection["id"], collection["createdAt"][:10])
    ]


def test_later_reversal_is_exported_on_its_own_day(browser, device, account, factory):
    device.collect_cash(account)
    update_transactions(factory, reversed_at=datetime(2090, 5, 1, 9, tzinfo=UTC))

    rows = browser.export_rows("transactions", "2090-05-01", "2090-05-01")

    assert select_cells(rows, "event", "event_at") == [("reversal", "2090-05-01T09:00:00.000Z")]


def test_postings_and_reversals_are_in_time_order(browser, device, account, factory):
    device.collect_cash(account)
    update_transactions(factory, reversed_at=get_utc_now())
    device.collect_cash(account)

    cells = select_cells(browser.export_rows("transactions"), "event", "status")

    assert cells == [("posting", "reversed"), ("reversal", "reversed"), ("posting", "posted")]


@pytest.mark.parametrize(("day", "expected_count"), [("2027-03-01", 0), ("2027-03-02", 1)])
def test_midnight_in_the_bank_time_zone_belongs_to_one_day(
    browser, device, account, factory, day, expected_count
):
    factory.update_bank(time_zone="Africa/Nairobi")
    device.collect_cash(account)
    update_transactions(factory, recorded_at=datetime(2027, 3, 1, 21, tzinfo=UTC))

    assert len(browser.export_rows("transactions", day, day)) == expected_count


def test_rows_with_one_timestamp_are_exported_once_across_batches(
    browser, device, account, client, monkeypatch
):
    monkeypatch.setattr("fieldteller.exports.batches.BATCH_ROW_COUNT", 2)
    collections = [device.sign_collection(account) for _ in range(5)]
    client.post("/transactions/batch", json={"items": collections})

    exported_ids = [row["transaction_id"] for row in browser.export_rows("transactions")]

    assert exported_ids == sorted(collection["id"] for collection in collections)


def test_formula_in_a_reference_stays_text(browser, device, account):
    device.collect_cash(account, reference='=SUM(A1,"b")')

    assert select_cells(browser.export_rows("transactions"), "reference") == [('\'=SUM(A1,"b")',)]


def test_customers_file_omits_imported_customers(browser, device, factory):
    factory.create_customer()
    factory.update_record(factory.create_customer(full_name="Zoë N'Diaye"), created_by=device.agent.id)

    assert select_cells(browser.export_rows("customers"), "full_name") == [("Zoë N'Diaye",)]


def test_accounts_file_holds_only_approved_openings(browser, device, account, factory):
    customer = factory.create_customer()
    opening = submit_opening(device, customer.id)
    submit_opening(device, factory.create_customer().id)
    account_number = approve_submission(factory.create_supervisor_device(), opening).json()["accountNumber"]

    cells = select_cells(browser.export_rows("accounts"), "account_number", "id_number")

    assert cells == [(account_number, customer.id_number)]


def test_loans_file_holds_only_approved_loans(browser, device, account, factory):
    supervisor = factory.create_supervisor_device()
    merchant = submit_merchant(device, account)
    approve_submission(supervisor, merchant)
    reject_submission(supervisor, submit_loan(device, merchant["id"], amountMinor=500_00))
    approve_submission(supervisor, submit_loan(device, merchant["id"]))

    cells = select_cells(browser.export_rows("loans"), "settlement_account", "amount", "instalment")

    assert cells == [(account.account_number, "12000.00", "1066.19")]


def test_download_is_audited(browser, factory):
    browser.export_rows("customers")

    assert factory.count_rows(AuditEvent, AuditEvent.action == "export.downloaded") == 1


def test_download_is_a_named_attachment(browser):
    response = browser.get("/exports/loans.csv", date_from="2025-01-01", date_to="2025-01-31")

    assert response.headers["content-disposition"] == 'attachment; filename="loans_2025-01-01_2025-01-31.csv"'


@pytest.mark.parametrize("instant", ["2027-03-01T12:00Z", "2027-03-02T00:00:05Z"])
def test_file_of_a_day_that_can_still_gain_rows_is_named_partial(client, administrator, instant):
    with time_machine.travel(datetime.fromisoformat(instant)):
        browser = Browser(client.app, administrator)
        response = browser.get("/exports/loans.csv", date_from="2027-03-01", date_to="2027-03-01")

    assert response.headers["content-disposition"].endswith('2027-03-01_partial.csv"')


def test_missing_date_is_shown_beside_its_field(browser):
    assert list(get_field_errors(browser.get("/exports/loans.csv", date_from="2027-01-01"))) == ["date_to"]
