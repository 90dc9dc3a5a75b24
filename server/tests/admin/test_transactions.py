import pytest

from tests.support.back_office import get_field_errors, get_row_titles, get_text


@pytest.fixture
def filter_values(factory, device):
    """Post three transactions, and return values that select only the last."""
    payer = factory.create_account(full_name="Payer", balance_minor=100_00)
    device.transfer_money(payer, factory.create_account(), 5_00)
    device.collect_cash(factory.create_account(full_name="Frozen", status="frozen"), 20_00)
    other_device = factory.create_device(branch=factory.create_branch())
    account = factory.create_account(full_name="Elsewhere")
    other_device.collect_cash(account, 1_500_00)
    agent = other_device.agent
    return {"branch_id": agent.branch_id, "agent_id": agent.id, "account_number": account.account_number}


def test_list_covers_every_branch_newest_first(browser, filter_values):
    assert get_row_titles(browser.get("/transactions")) == ["Elsewhere", "Frozen", "Payer"]


@pytest.mark.parametrize("name", ["branch_id", "agent_id", "account_number"])
def test_list_filters_by_record(browser, filter_values, name):
    assert get_row_titles(browser.get("/transactions", **{name: filter_values[name]})) == ["Elsewhere"]


@pytest.mark.parametrize(
    ("filters", "expected_titles"),
    [
        ({"type": "transfer"}, ["Payer"]),
        ({"status": "failed"}, ["Frozen"]),
        ({"min_amount": "1,000"}, ["Elsewhere"]),
        ({"max_amount": "5"}, ["Payer"]),
        ({"date_to": "2000-01-01"}, []),
    ],
)
def test_list_filters_by_value(browser, filter_values, filters, expected_titles):
    assert get_row_titles(browser.get("/transactions", **filters)) == expected_titles


def test_next_page_keeps_the_filters(browser, filter_values, monkeypatch):
    monkeypatch.setattr("fieldteller.admin.views.PAGE_ROW_COUNT", 1)

    assert get_row_titles(browser.follow_next_link(browser.get("/transactions", status="posted"))) == [
        "Payer"
    ]


def test_unknown_account_number_is_shown_beside_its_field(browser):
    assert list(get_field_errors(browser.get("/transactions", account_number="99990000"))) == [
        "account_number"
    ]


def test_reversed_date_range_is_shown_beside_its_field(browser):
    response = browser.get("/transactions", date_from="2027-02-01", date_to="2027-01-01")

    assert list(get_field_errors(response)) == ["date_to"]


def test_detail_gives_the_failure_reason(browser, device, factory):
    body = device.collect_cash(factory.create_account(status="frozen")).json()

    assert "Account frozen." in get_text(browser.get(f"/transactions/{body['transaction']['id']}"))
