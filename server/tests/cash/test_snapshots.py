"""Figures that several statements read must describe one instant, also on PostgreSQL."""

from fieldteller.cash import positions
from fieldteller.reports import cash
from tests.support.back_office import Browser, add_administrator, get_text
from tests.support.cash import get_cash, request_handover
from tests.support.submissions import approve_submission


def run_after_cash_is_read(monkeypatch, module, callback):
    list_agent_cash = positions.list_agent_cash

    def list_then_run_callback(*arguments):
        agent_cash = list_agent_cash(*arguments)
        callback()
        return agent_cash

    monkeypatch.setattr(module, "list_agent_cash", list_then_run_callback)


def test_collection_that_syncs_during_the_read_stays_queued(device, account, monkeypatch):
    body = device.sign_collection(account)
    run_after_cash_is_read(monkeypatch, positions, lambda: device.post("/transactions", body))

    position = get_cash(device, queuedId=body["id"])

    assert (position["cashOnHandMinor"], position["storedQueuedIds"]) == (0, [])


def test_handover_approved_during_the_report_is_counted_once(
    client, factory, device, supervisor, collection, monkeypatch
):
    handover = request_handover(device, collection["amountMinor"]).json()
    run_after_cash_is_read(monkeypatch, cash, lambda: approve_submission(supervisor, handover))

    text = get_text(Browser(client.app, add_administrator(factory)).get("/cash"))

    assert "200.00 waiting to be counted" in text
    assert "Handed over to the branch: USD 0.00" in text
