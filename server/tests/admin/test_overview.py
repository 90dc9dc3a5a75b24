import pytest

from fieldteller.admin.chart import calculate_interval
from tests.support.back_office import get_row_titles, get_text


def get_overview_text(browser):
    return get_text(browser.get("/"))


def test_empty_bank_shows_the_checklist_in_order(browser):
    assert get_row_titles(browser.get("/")) == [
        "Choose the currency and time zone",
        "Add your branches",
        "Import your customers",
        "Check the limits",
        "Invite your agents",
    ]


def test_saving_the_default_region_completes_its_step(browser):
    browser.post("/settings/region", currency="USD", minor_units="2", time_zone="UTC")

    assert "1 of 5 steps done" in get_overview_text(browser)


def test_checklist_disappears_when_complete(browser, device, account, factory, administrator):
    factory.update_bank(region_saved_at=administrator.created_at, limits_saved_at=administrator.created_at)

    assert "Set up your bank" not in get_overview_text(browser)


def test_total_counts_only_posted_collections(browser, device, account, factory):
    device.collect_cash(account, 20_00)
    device.collect_cash(factory.create_account(status="frozen"), 7_00)
    device.transfer_money(account, factory.create_account(), 5_00)

    assert "USD 20.00 1 collection Yesterday" in get_overview_text(browser)


def test_totals_are_split_by_branch_and_agent(browser, device, account, factory):
    device.collect_cash(account, 20_00)
    factory.create_device().collect_cash(account, 30_00)

    text = get_overview_text(browser)
    assert f"{factory.default_branch.name} 2 collections 50.00" in text
    assert f"{device.agent.name} 1 collection 20.00" in text


def test_failed_collection_is_listed_with_its_reason(browser, device, factory):
    device.collect_cash(factory.create_account(full_name="Lydia Chebet", status="frozen"), 7_00)

    assert "Lydia Chebet Account frozen 7.00" in get_overview_text(browser)


@pytest.mark.parametrize(("maximum_minor", "expected"), [(0, 1), (400, 1), (401, 2), (684_250_00, 200_000)])
def test_chart_axis_uses_a_round_interval(maximum_minor, expected):
    assert calculate_interval(maximum_minor, 100) == expected
