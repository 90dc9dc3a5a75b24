import pytest


@pytest.fixture
def customer(factory):
    return factory.create_customer(
        full_name="Zoë N'Diaye-Okoro", phone="+254700000123", id_type="passport", id_number="P1234567"
    )


@pytest.fixture
def other_branch_device(factory):
    return factory.create_device(branch=factory.create_branch())


def search_ids(device, query):
    return [item["id"] for item in device.get("/customers", q=query).json()["items"]]


@pytest.mark.parametrize(
    "query",
    [
        *("zoe", "okoro", "ZOË", "n'diaye", "N’Diaye", "ndiaye", "diaye", " oko  zo "),
        *("0700 000123", "+254 700-000-123", "00254700000123", "0123", " p123-4567 "),
    ],
)
def test_customer_is_found(device, customer, query):
    assert search_ids(device, query) == [customer.id]


@pytest.mark.usefixtures("customer")
@pytest.mark.parametrize("query", ["", "%", "zoe smith", "koro", "0700 000124"])
def test_customer_is_not_found(device, query):
    assert search_ids(device, query) == []


def test_letter_without_decomposition_is_folded(factory, device):
    customer = factory.create_customer(full_name="Søren Łukasz")

    assert search_ids(device, "soren lukasz") == [customer.id]


def test_international_query_finds_national_number(factory, device):
    customer = factory.create_customer(phone="0700 000 456")

    assert search_ids(device, "+254700000456") == [customer.id]


@pytest.mark.usefixtures("customer")
@pytest.mark.parametrize("query", ["zoe", "0123"])
def test_partial_query_does_not_cover_another_branch(other_branch_device, query):
    assert search_ids(other_branch_device, query) == []


@pytest.mark.parametrize("query", ["0700000123", "P1234567"])
def test_full_number_finds_customer_of_another_branch(other_branch_device, customer, query):
    assert search_ids(other_branch_device, query) == [customer.id]


def test_account_number_finds_customer_of_another_branch(other_branch_device, account):
    assert search_ids(other_branch_device, account.account_number) == [account.customer_id]


def test_result_from_another_branch_omits_phone_and_id_number(other_branch_device, account):
    [item] = other_branch_device.get("/customers", q=account.account_number).json()["items"]

    assert (item["phone"], item["idNumber"]) == (None, None)
