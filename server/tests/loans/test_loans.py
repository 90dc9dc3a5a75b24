import pytest

from tests.support.responses import get_field_error
from tests.support.submissions import (
    create_loan_body,
    reject_submission,
    submit_loan,
    submit_merchant,
    submit_opening,
)


@pytest.fixture
def merchant(device, account):
    return submit_merchant(device, account)


def post_loan(device, merchant, **overrides):
    return device.post("/loans", create_loan_body(device, merchant["id"], **overrides))


def list_business_ids(device, account):
    business = device.get(f"/customers/{account.customer_id}/business").json()
    return [item["id"] for item in business["merchants"] + business["loans"]]


def test_quote_uses_default_rate_of_12_percent(device):
    quote = device.post("/loans/quote", {"amountMinor": 12_000_00, "termMonths": 12}).json()

    assert (quote["annualRatePct"], quote["instalmentMinor"], len(quote["schedule"])) == (12, 1_066_19, 12)


def test_quote_uses_bank_rate(factory, device):
    factory.update_bank(annual_rate_pct="20")

    assert (
        device.post("/loans/quote", {"amountMinor": 130_00, "termMonths": 12}).json()["instalmentMinor"]
        == 12_04
    )


def test_application_keeps_its_rate_after_bank_changes_it(factory, device, merchant):
    loan = submit_loan(device, merchant["id"])

    factory.update_bank(annual_rate_pct="20")

    stored = device.get(f"/submissions/{loan['id']}").json()
    assert (stored["annualRatePct"], stored["instalmentMinor"]) == (12, 1_066_19)


@pytest.mark.parametrize(
    "overrides",
    [
        {"termMonths": 3},
        {"termMonths": 60},
        {"amountMinor": 12_000_00, "monthlyRevenueMinor": 1_000_00},
        {"amountMinor": 10**14, "monthlyRevenueMinor": 10**14},
    ],
)
def test_boundary_values_are_accepted(device, merchant, overrides):
    assert post_loan(device, merchant, **overrides).status_code == 201


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("termMonths", 2),
        ("termMonths", 61),
        ("amountMinor", 0),
        ("amountMinor", 10.5),
        ("monthlyRevenueMinor", 2**63),
        ("purpose", " "),
        ("documentUrls", []),
    ],
)
def test_invalid_field_is_named(device, merchant, field, value):
    assert get_field_error(post_loan(device, merchant, **{field: value}))[0] == field


def test_amount_above_12_times_revenue_is_refused(device, merchant):
    response = post_loan(device, merchant, amountMinor=12_000_01, monthlyRevenueMinor=1_000_00)

    assert get_field_error(response) == ("amountMinor", "exceeds_revenue_limit")


def test_same_document_twice_is_accepted(device, merchant):
    assert post_loan(device, merchant, documentUrls=[merchant["shopPhotoUrl"]] * 2).status_code == 201


def test_merchant_of_another_agent_in_branch_is_accepted(factory, merchant):
    assert post_loan(factory.create_device(), merchant).status_code == 201


def test_rejected_merchant_is_refused(factory, device, merchant):
    reject_submission(factory.create_supervisor_device(), merchant)

    assert get_field_error(post_loan(device, merchant)) == ("merchantId", "merchant_rejected")


def test_merchant_of_another_branch_is_refused(factory, merchant):
    response = post_loan(factory.create_device(branch=factory.create_branch()), merchant)

    assert get_field_error(response) == ("merchantId", "not_found")


def test_id_of_another_kind_is_not_a_merchant(device, account):
    response = post_loan(device, submit_opening(device, account.customer_id))

    assert get_field_error(response) == ("merchantId", "not_found")


def test_customer_business_lists_own_merchants_and_loans(factory, device, account, merchant):
    loan = submit_loan(device, merchant["id"])
    submit_loan(device, submit_merchant(device, factory.create_account())["id"])

    assert list_business_ids(device, account) == [merchant["id"], loan["id"]]


def test_customer_business_omits_corrected_submission(factory, device, account, merchant):
    reject_submission(factory.create_supervisor_device(), merchant)
    correction = submit_merchant(device, account, correctionOf=merchant["id"])

    assert list_business_ids(device, account) == [correction["id"]]


def test_customer_business_is_hidden_from_another_branch(factory, device, account, merchant):
    submit_loan(device, merchant["id"])

    assert list_business_ids(factory.create_device(branch=factory.create_branch()), account) == []
