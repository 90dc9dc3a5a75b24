from fieldteller.customers import cache


def test_cache_lists_recent_customers_first(factory, device, account):
    newer_customer = factory.create_customer()
    device.collect_cash(account)

    body = device.get("/customers/cache").json()

    assert [item["id"] for item in body["items"]] == [account.customer_id, newer_customer.id]
    assert body["recentCount"] == 1


def test_cache_excludes_another_branch(factory, device):
    factory.create_customer(branch=factory.create_branch())

    assert device.get("/customers/cache").json()["items"] == []


def test_cache_is_bounded(factory, device, monkeypatch):
    monkeypatch.setattr(cache, "MAX_CUSTOMER_COUNT", 2)
    for _ in range(3):
        factory.create_customer()

    assert len(device.get("/customers/cache").json()["items"]) == 2
