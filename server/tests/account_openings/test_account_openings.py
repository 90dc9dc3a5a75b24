from uuid import uuid4

import pytest

from fieldteller.customers.accounts import calculate_luhn_digit
from fieldteller.customers.models import Account
from tests.support.responses import get_error, get_field_error, list_item_ids
from tests.support.submissions import (
    approve_submission,
    create_opening_body,
    reject_submission,
    submit_opening,
)

CORRECTED_FIELDS = {
    "fullName": "Wambui Njeri",
    "phone": "0722 000 111",
    "idType": "passport",
    "idNumber": "A7654321",
    "dateOfBirth": "1988-02-29",
    "address": "4 Mill Lane",
}


@pytest.fixture
def customer(factory):
    return factory.create_customer(email="first@mail.example")


@pytest.fixture
def rejected_opening(device, supervisor, customer):
    return reject_submission(supervisor, submit_opening(device, customer.id)).json()


def post_correction(device, opening, customer_id=None, **field_overrides):
    body = create_opening_body(
        device,
        customer_id or opening["customerId"],
        correctionOf=opening["id"],
        customer={**CORRECTED_FIELDS, **field_overrides},
    )
    return device.post("/account-openings", body)


def test_unknown_customer_is_refused(device):
    response = device.post("/account-openings", create_opening_body(device, str(uuid4())))

    assert get_field_error(response) == ("customerId", "not_found")


def test_approval_creates_active_account_of_requested_product(device, supervisor, customer):
    opening = approve_submission(supervisor, submit_opening(device, customer.id, product="savings")).json()

    [account] = device.get(f"/customers/{customer.id}").json()["accounts"]
    assert (account["accountNumber"], account["product"], account["status"]) == (
        opening["accountNumber"],
        "savings",
        "active",
    )


def test_account_number_is_nine_digits_and_luhn_digit(device, supervisor, customer):
    account_number = approve_submission(supervisor, submit_opening(device, customer.id)).json()[
        "accountNumber"
    ]

    assert account_number[9:] == calculate_luhn_digit(account_number[:9])


def test_rejection_creates_no_account(factory, device, supervisor, customer):
    reject_submission(supervisor, submit_opening(device, customer.id))

    assert factory.count_rows(Account) == 0


def test_approval_sets_customer_photo(device, supervisor, customer):
    opening = submit_opening(device, customer.id)

    approve_submission(supervisor, opening)

    assert device.get(f"/customers/{customer.id}").json()["details"]["photoUrl"] == opening["photoUrl"]


def test_opening_hides_details_of_another_branch_customer(factory, device):
    opening = submit_opening(device, factory.create_customer(factory.create_branch()).id)

    assert (opening["personalDetails"], opening["customer"]["idNumber"]) == (None, None)


def test_approval_keeps_photo_of_another_branch_customer(factory, device, supervisor):
    other_branch = factory.create_branch()
    customer = factory.create_customer(other_branch)

    approve_submission(supervisor, submit_opening(device, customer.id))

    detail = factory.create_device(branch=other_branch).get(f"/customers/{customer.id}").json()
    assert detail["details"]["photoUrl"] is None


def test_rejected_opening_of_customer_without_account_offers_correction(rejected_opening):
    assert rejected_opening["canCorrectCustomer"] is True


def test_correction_updates_customer_and_search_index(device, customer, rejected_opening):
    post_correction(device, rejected_opening)

    assert list_item_ids(device.get("/customers", q="wambui")) == [customer.id]


def test_correction_keeps_email(device, rejected_opening):
    response = post_correction(device, rejected_opening, email="second@mail.example")

    assert response.json()["personalDetails"]["email"] == "first@mail.example"


def test_correction_may_keep_id_number(device, customer, rejected_opening):
    response = post_correction(device, rejected_opening, idType="national_id", idNumber=customer.id_number)

    assert response.status_code == 201


def test_correction_to_id_in_use_returns_that_customer(factory, device, rejected_opening):
    existing = factory.create_customer(id_type="passport", id_number="A7654321")

    response = post_correction(device, rejected_opening)

    assert (response.status_code, response.json()["customer"]["id"]) == (409, existing.id)


def test_correction_checks_age(device, rejected_opening):
    response = post_correction(device, rejected_opening, dateOfBirth="2999-01-01")

    assert get_field_error(response) == ("dateOfBirth", "under_age")


def test_customer_with_account_is_not_correctable(factory, device, customer, rejected_opening):
    factory.create_account(customer)

    assert get_error(post_correction(device, rejected_opening)) == (422, "customer_not_correctable")


def test_customer_of_another_opening_is_not_correctable(factory, device, rejected_opening):
    response = post_correction(device, rejected_opening, factory.create_customer().id)

    assert get_error(response) == (422, "customer_not_correctable")


def test_customer_of_another_branch_is_not_correctable(factory, device, supervisor):
    opening = submit_opening(device, factory.create_customer(factory.create_branch()).id)
    reject_submission(supervisor, opening)

    assert get_error(post_correction(device, opening)) == (422, "customer_not_correctable")


def test_customer_is_not_correctable_without_rejected_opening(device, customer):
    body = create_opening_body(device, customer.id, customer=CORRECTED_FIELDS)

    assert get_error(device.post("/account-openings", body)) == (422, "customer_not_correctable")


def test_customer_of_an_undecided_opening_is_not_correctable(factory, device, customer, rejected_opening):
    submit_opening(factory.create_device(), customer.id)

    assert get_error(post_correction(device, rejected_opening)) == (422, "customer_not_correctable")
