from fieldteller.clock import get_utc_now


def list_pages(device, field_name, **query):
    pages = []
    while True:
        page = device.get("/transactions", **query).json()
        pages.append([item[field_name] for item in page["items"]])
        if page["nextCursor"] is None:
            return pages
        query["cursor"] = page["nextCursor"]


def collect_amounts(device, account, amounts):
    for amount_minor in amounts:
        device.collect_cash(account, amount_minor)


def test_empty_history_has_no_cursor(device):
    assert device.get("/transactions").json() == {"items": [], "nextCursor": None}


def test_full_last_page_has_no_cursor(device, account):
    collect_amounts(device, account, [1, 2, 3, 4])

    assert list_pages(device, "amountMinor", limit=2) == [[4, 3], [2, 1]]


def test_filter_applies_to_every_page(device, account):
    collect_amounts(device, account, [1, 50, 2, 60, 3])

    assert list_pages(device, "amountMinor", limit=2, maxAmountMinor=10) == [[3, 2], [1]]


def test_transactions_with_equal_times_are_listed_once(device, account):
    created_at = get_utc_now()
    ids = [device.collect_cash(account, created_at=created_at).json()["id"] for _ in range(3)]

    assert list_pages(device, "id", limit=1) == [[id_] for id_ in sorted(ids, reverse=True)]


def test_new_transaction_does_not_shift_next_page(device, account):
    collect_amounts(device, account, [1, 2, 3])
    cursor = device.get("/transactions", limit=2).json()["nextCursor"]

    device.collect_cash(account, 4)

    assert list_pages(device, "amountMinor", limit=2, cursor=cursor) == [[1]]
