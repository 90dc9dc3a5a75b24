import pytest

from fieldteller.audit.models import AuditEvent
from fieldteller.customers.schemas import CustomerFields
from tests.support.back_office import get_field_errors, get_row_titles, get_text


@pytest.fixture
def customer(factory):
    return factory.create_customer(full_name="Zoë N'Diaye", phone="+254700000123", id_number="P1234567")


def correct_customer(browser, customer, **overrides):
    fields = {
        name: str(getattr(customer, name) or "") for name in [*CustomerFields.model_fields, "branch_id"]
    }
    return browser.post(f"/customers/{customer.id}/edit", **{**fields, **overrides})


@pytest.mark.parametrize("search_text", ["zoe", "0700 000123", "p1234567"])
def test_search_finds_the_customer(browser, customer, factory, search_text):
    factory.create_customer()

    assert get_row_titles(browser.get("/customers", q=search_text)) == ["Zoë N'Diaye"]


def test_name_search_covers_every_branch(browser, customer, factory):
    factory.create_customer(factory.create_branch(), full_name="Zoe Other")

    assert len(get_row_titles(browser.get("/customers", q="zoe"))) == 2


def test_list_ends_with_the_oldest_customer(browser, customer, factory, monkeypatch):
    monkeypatch.setattr("fieldteller.admin.views.PAGE_ROW_COUNT", 1)
    factory.create_customer()

    assert get_row_titles(browser.follow_next_link(browser.get("/customers"))) == ["Zoë N'Diaye"]


def test_corrected_name_is_found_in_the_new_branch(browser, customer, factory):
    branch = factory.create_branch()

    correct_customer(browser, customer, full_name="Zoë Okoro", branch_id=branch.id)

    items = factory.create_device(branch=branch).get("/customers", q="okoro").json()["items"]
    assert [item["id"] for item in items] == [customer.id]


def test_email_address_can_be_added(browser, customer):
    assert "zoe@mail.example" in get_text(correct_customer(browser, customer, email="Zoe@mail.example"))


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("phone", "12"), ("email", "zoe"), ("date_of_birth", "2190-01-01"), ("date_of_birth", "31/02")],
)
def test_invalid_field_is_shown_beside_it(browser, customer, field_name, value):
    assert list(get_field_errors(correct_customer(browser, customer, **{field_name: value}))) == [field_name]


def test_id_number_of_another_customer_is_refused(browser, customer, factory):
    response = correct_customer(browser, factory.create_customer(), id_number="p-1234567")

    assert get_field_errors(response) == {"id_number": "Another customer has this ID."}


def test_correction_is_audited_without_the_value(browser, customer):
    correct_customer(browser, customer, address="9 Hill Road")

    text = get_text(browser.get("/audit"))
    assert "Changed: Address" in text
    assert "Hill Road" not in text


def test_frozen_account_refuses_a_collection(browser, device, account):
    browser.post(f"/customers/accounts/{account.id}/freeze")

    assert device.collect_cash(account).json()["errorCode"] == "account_frozen"


def test_unfrozen_account_accepts_a_collection(browser, device, factory):
    account = factory.create_account(status="frozen")

    browser.post(f"/customers/accounts/{account.id}/unfreeze")

    assert device.collect_cash(account).status_code == 201


def test_repeated_freeze_is_audited_once(browser, account, factory):
    browser.post(f"/customers/accounts/{account.id}/freeze")
    browser.post(f"/customers/accounts/{account.id}/freeze")

    assert factory.count_rows(AuditEvent, AuditEvent.action == "account.frozen") == 1


def test_statement_carries_the_balance_across_pages(browser, device, factory, monkeypatch):
    monkeypatch.setattr("fieldteller.admin.views.PAGE_ROW_COUNT", 2)
    account = factory.create_account(balance_minor=100_00)
    device.collect_cash(account, 20_00)
    device.transfer_money(account, factory.create_account(), 5_00)
    device.collect_cash(account, 1_00)

    first_page = browser.get(f"/customers/accounts/{account.id}/statement")
    text = get_text(first_page) + get_text(browser.follow_next_link(first_page))

    for amount_and_balance in ("1.00 116.00", "5.00 115.00", "20.00 120.00", "100.00 100.00"):
        assert f" {amount_and_balance}" in text


def test_statement_of_an_unused_account_is_empty(browser, account):
    assert "No entries yet" in get_text(browser.get(f"/customers/accounts/{account.id}/statement"))
