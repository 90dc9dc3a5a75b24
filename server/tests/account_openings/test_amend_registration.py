from uuid import uuid4

import pytest

from fieldteller.customers.models import Customer
from tests.support.submissions import submit_opening

FIELDS = {
    "fullName": "Mercy Atieno",
    "phone": "0722 555 019",
    "idType": "national_id",
    "idNumber": "31415926",
    "dateOfBirth": "1990-05-17",
    "address": "12 Station Road",
}


@pytest.fixture
def customer(context, device):
    customer_id = device.post("/customers", {"id": str(uuid4()), **FIELDS}).json()["id"]
    with context.database.read() as db:
        return db.get_one(Customer, customer_id)


def amend_registration(device, customer, **changes):
    return device.request("PUT", f"/customers/{customer.id}", json={**FIELDS, **changes})


def test_amended_name_is_found_by_search(device, customer):
    amend_registration(device, customer, fullName="Mercy Adhiambo")

    assert [item["id"] for item in device.get("/customers", q="adhiambo").json()["items"]] == [customer.id]


def test_amendment_to_another_customers_id_number_returns_that_customer(factory, device, customer):
    existing = factory.create_customer(id_number="27182818")

    response = amend_registration(device, customer, idNumber="27182818")

    assert (response.status_code, response.json()["customer"]["id"]) == (409, existing.id)


def test_amendment_checks_the_age(device, customer):
    response = amend_registration(device, customer, dateOfBirth="2999-01-01")

    assert response.json()["fieldErrors"] == [{"field": "dateOfBirth", "code": "under_age"}]


def test_another_agent_cannot_amend_the_registration(factory, customer):
    response = amend_registration(factory.create_device(), customer, fullName="Someone Else")

    assert response.json()["errorCode"] == "customer_not_correctable"


def test_account_holder_cannot_be_amended(factory, device, customer):
    factory.create_account(customer)

    assert amend_registration(device, customer).json()["errorCode"] == "customer_not_correctable"


def test_customer_with_an_opening_cannot_be_amended(device, customer):
    submit_opening(device, customer.id)

    assert amend_registration(device, customer).json()["errorCode"] == "customer_not_correctable"
