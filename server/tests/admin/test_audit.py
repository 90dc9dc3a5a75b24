from datetime import timedelta

from fieldteller.clock import get_utc_now
from tests.support.back_office import get_text


def get_table_body(browser, **filters):
    return browser.get("/audit", **filters).text.partition("<tbody>")[2]


def test_audit_log_filters_by_event(browser, device, collection, factory):
    device.collect_cash(factory.create_account(status="frozen"))

    assert get_table_body(browser, event="transaction.failed").count("<tr>") == 1


def test_audit_log_filters_by_actor(browser, device, collection, account, factory):
    other_device = factory.create_device()
    other_device.collect_cash(account)

    rows = get_table_body(browser, actor_id=other_device.agent.id)

    assert "Transaction posted" in rows
    assert f">{device.agent.name}<" not in rows


def test_audit_log_filters_by_date(browser):
    tomorrow = get_utc_now().date() + timedelta(days=1)

    assert "Nothing matches" in get_text(browser.get("/audit", date_from=str(tomorrow)))
