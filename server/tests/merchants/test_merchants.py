import pytest

from fieldteller.customers.models import AccountStatus
from tests.support.concurrency import run_concurrently
from tests.support.responses import get_field_error, list_item_ids
from tests.support.submissions import create_merchant_body, reject_submission, submit_merchant


def post_merchant(device, account, **overrides):
    return device.post("/merchants", create_merchant_body(device, account, **overrides))


def match_merchant(device, registration_no):
    return device.post("/merchants/match", {"registrationNo": registration_no}).json()["merchant"]


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("businessName", "  "),
        ("businessName", "x" * 101),
        ("businessName", "a\0b"),
        ("registrationNo", "-"),
        ("category", "casino"),
        ("lat", None),
        ("lat", "NaN"),
        ("lng", 181),
        ("accuracyMetres", "Infinity"),
        ("ownerCustomerId", "00000000-0000-4000-8000-000000000000"),
    ],
)
def test_invalid_field_is_named(device, account, field, value):
    assert get_field_error(post_merchant(device, account, **{field: value}))[0] == field


def test_settlement_account_must_belong_to_owner(factory, device, account):
    response = post_merchant(device, account, settlementAccount=factory.create_account().account_number)

    assert get_field_error(response) == ("settlementAccount", "not_owner_account")


def test_settlement_account_must_be_active(factory, device):
    response = post_merchant(device, factory.create_account(status=AccountStatus.FROZEN))

    assert get_field_error(response) == ("settlementAccount", "account_frozen")


def test_registration_number_in_use_returns_existing_merchant(device, account):
    existing = submit_merchant(device, account, registrationNo="BN1234")

    response = post_merchant(device, account, registrationNo=" bn-12 34")

    assert (response.status_code, response.json()["merchant"]["id"]) == (409, existing["id"])


def test_two_agents_submitting_one_number_make_one_merchant(factory, account):
    devices = [factory.create_device(), factory.create_device()]
    bodies = {device: create_merchant_body(device, account, registrationNo="BN1234") for device in devices}

    responses = run_concurrently(lambda device: device.post("/merchants", bodies[device]), devices)

    assert {response.json().get("errorCode") for response in responses} == {None, "duplicate_merchant"}


def test_rejection_releases_registration_number(factory, device, account):
    reject_submission(
        factory.create_supervisor_device(), submit_merchant(device, account, registrationNo="BN1234")
    )

    assert post_merchant(device, account, registrationNo="BN1234").status_code == 201


def test_match_finds_merchant_without_case_or_separators(device, account):
    merchant = submit_merchant(device, account, registrationNo="BN1234")

    assert match_merchant(device, "bn 12-34")["id"] == merchant["id"]


def test_match_of_unused_number_is_null(device):
    assert match_merchant(device, "BN1234") is None


def test_match_hides_owner_from_another_branch(factory, device, account):
    submit_merchant(device, account, registrationNo="BN1234")

    assert (
        match_merchant(factory.create_device(branch=factory.create_branch()), "BN1234")["ownerName"] is None
    )


@pytest.mark.parametrize(("query", "expected_count"), [("zoe", 1), ("CAF zo", 1), ("bn-1234", 1), ("afe", 0)])
def test_search_matches_word_prefixes_and_registration_number(device, account, query, expected_count):
    submit_merchant(device, account, businessName="Zoë's Café", registrationNo="BN1234")

    assert len(list_item_ids(device.get("/merchants", q=query))) == expected_count


def test_search_pages_by_name(device, account):
    ids = {
        name: submit_merchant(device, account, businessName=name)["id"]
        for name in ("Cedar", "apple", "Birch")
    }

    first_page = device.get("/merchants", limit=2)
    second_page = device.get("/merchants", limit=2, cursor=first_page.json()["nextCursor"])

    assert list_item_ids(first_page) + list_item_ids(second_page) == [
        ids["apple"],
        ids["Birch"],
        ids["Cedar"],
    ]


def test_search_excludes_rejected_merchant(factory, device, account):
    reject_submission(factory.create_supervisor_device(), submit_merchant(device, account))

    assert list_item_ids(device.get("/merchants")) == []


def test_search_excludes_another_branch(factory, device, account):
    submit_merchant(device, account)

    assert list_item_ids(factory.create_device(branch=factory.create_branch()).get("/merchants")) == []
