from datetime import timedelta

import time_machine

from fieldteller.clock import get_utc_now


def get_totals(device):
    return device.get("/transactions/totals").json()


def test_totals_sum_posted_collections(device, account):
    device.collect_cash(account, 20_00)
    device.collect_cash(account, 5_50)

    totals = get_totals(device)

    assert (totals["collectionAmountMinor"], totals["collectionCount"]) == (25_50, 2)


def test_totals_sum_transfers_separately(factory, device, account):
    device.transfer_money(factory.create_account(balance_minor=90_00), account, 30_00)

    totals = get_totals(device)

    assert (totals["collectionAmountMinor"], totals["transferAmountMinor"]) == (0, 30_00)


def test_failed_collection_is_listed_but_not_summed(factory, device):
    response = device.collect_cash(factory.create_account(status="frozen"))

    totals = get_totals(device)

    assert (totals["collectionAmountMinor"], totals["transactionIds"]) == (
        0,
        [response.json()["transaction"]["id"]],
    )


def test_totals_exclude_other_agents(factory, device, account):
    factory.create_device().collect_cash(account)

    assert get_totals(device)["collectionCount"] == 0


def test_totals_exclude_previous_day(factory, device, account):
    device.collect_cash(account)

    with time_machine.travel(get_utc_now() + timedelta(days=1)):
        assert get_totals(factory.create_device(device.agent))["collectionCount"] == 0
