from datetime import UTC, date, datetime
from uuid import uuid4

import pytest
import time_machine

from fieldteller.customers.accounts import calculate_luhn_digit
from fieldteller.customers.fields import validate_date_of_birth
from fieldteller.customers.models import Customer
from fieldteller.errors import InvalidFieldError
from tests.support.concurrency import run_concurrently


def create_body(**overrides):
    return {
        "id": str(uuid4()),
        "fullName": "Grace Wanjiru",
        "phone": "+254 700 000 123",
        "idType": "passport",
        "idNumber": "P1234567",
        "dateOfBirth": "1990-05-17",
        "address": "12 Station Road",
        **overrides,
    }


@pytest.mark.parametrize("full_name", ["Wanjiru", "Zoë N'Diaye-Okoro"])
def test_name_is_accepted(device, full_name):
    assert device.post("/customers", create_body(fullName=full_name)).json()["fullName"] == full_name


def test_phone_is_stored_as_digits(device):
    assert device.post("/customers", create_body()).json()["phone"] == "254700000123"


def test_short_international_phone_is_stored_with_00_prefix(device):
    response = device.post("/customers", create_body(phone="+1 415 555 0123"))

    assert response.json()["phone"] == "0014155550123"


@pytest.mark.parametrize("phone", ["123456", "1234567890123456", "0700 OOO 1234"])
def test_invalid_phone_is_refused(device, phone):
    response = device.post("/customers", create_body(phone=phone))

    assert response.json()["fieldErrors"] == [{"field": "phone", "code": "invalid_phone"}]


def test_duplicate_id_number_returns_existing_customer(factory, device):
    existing = factory.create_customer(id_type="passport", id_number="P1234567")

    response = device.post("/customers", create_body(idNumber=" p1234567 "))

    assert (response.status_code, response.json()["customer"]["id"]) == (409, existing.id)


def test_same_number_with_another_id_type_is_accepted(factory, device):
    factory.create_customer(id_type="national_id", id_number="P1234567")

    assert device.post("/customers", create_body()).status_code == 201


def test_match_finds_existing_customer(factory, device):
    existing = factory.create_customer(id_type="passport", id_number="P1234567")

    response = device.post("/customers/match", {"idType": "passport", "idNumber": "p123 4567"})

    assert response.json()["customer"]["id"] == existing.id


def test_replay_is_not_reported_as_duplicate(device):
    body = create_body()
    first_response = device.post("/customers", body)

    assert device.post("/customers", body).json() == first_response.json()


def test_same_id_with_different_content_is_conflict(device):
    body = create_body()
    device.post("/customers", body)

    assert device.post("/customers", {**body, "fullName": "Other"}).json()["errorCode"] == "id_conflict"


def test_concurrent_registrations_of_one_id_number_make_one_customer(factory):
    devices = [factory.create_device() for _ in range(6)]

    responses = run_concurrently(lambda device: device.post("/customers", create_body()), devices)

    assert sum(response.json().get("errorCode") == "duplicate_customer" for response in responses) == 5
    assert factory.count_rows(Customer) == 1


@time_machine.travel(datetime(2027, 3, 1, 21, 30, tzinfo=UTC))
@pytest.mark.parametrize(("date_of_birth", "status_code"), [("2009-03-02", 201), ("2009-03-03", 422)])
def test_age_is_judged_on_business_date(factory, date_of_birth, status_code):
    factory.update_bank(time_zone="Africa/Nairobi")

    response = factory.create_device().post("/customers", create_body(dateOfBirth=date_of_birth))

    assert response.status_code == status_code


def test_customer_born_on_29_february_is_under_age_on_28_february():
    with pytest.raises(InvalidFieldError, match="18 or older"):
        validate_date_of_birth(date(2008, 2, 29), date(2026, 2, 28))


def test_detail_holds_balances(factory, device):
    account = factory.create_account(balance_minor=12_00)

    details = device.get(f"/customers/{account.customer_id}").json()["details"]

    assert details["balancesMinor"] == {account.id: 12_00}


def test_detail_of_another_branch_omits_details(factory, device):
    customer = factory.create_customer(branch=factory.create_branch())

    assert device.get(f"/customers/{customer.id}").json()["details"] is None


def test_holder_lookup_returns_name(factory, device):
    account = factory.create_account(full_name="Hassan Ali")

    assert device.get(f"/accounts/{account.account_number}/holder").json()["holderName"] == "Hassan Ali"


def test_luhn_digit_matches_reference_number():
    assert calculate_luhn_digit("7992739871") == "3"
