import random
from io import BytesIO

import pytest
from PIL import Image

from fieldteller.audit.models import AuditEvent
from fieldteller.bank.administration import RegionFields, update_region
from fieldteller.bank.colors import BACKGROUND_COLOR, calculate_contrast_ratio, ensure_contrast
from fieldteller.errors import InvalidFieldError
from tests.support.back_office import get_field_errors, get_text
from tests.support.photos import encode_image


def save_branding(browser, logo=None, **overrides):
    fields = {"name": "Harvest Bank", "primary_color": "0f4c3a", **overrides}
    return browser.post("/settings/branding", files={"logo": ("logo.png", logo)} if logo else None, **fields)


def save_region(browser, **overrides):
    fields = {"currency": "KES", "minor_units": "2", "time_zone": "Africa/Nairobi", **overrides}
    return browser.post("/settings/region", **fields)


def save_limits(browser, **overrides):
    fields = {
        "transaction_limit_minor": "1 000",
        "daily_collection_limit_minor": "5,000.50",
        "daily_transfer_limit_minor": "3.000,00",
        "annual_rate_pct": "12",
    }
    return browser.post("/settings/limits", **{**fields, **overrides})


def get_branding(client):
    return client.get("/branding").json()


def test_branding_reaches_the_api(browser, client):
    save_branding(browser)

    assert get_branding(client).items() >= {"bankName": "Harvest Bank", "primaryColor": "#0F4C3A"}.items()


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("primary_color", "red;}"), ("app_install_url", "javascript:alert(1)"), ("name", "x" * 61)],
)
def test_invalid_branding_is_shown_beside_its_field(browser, field_name, value):
    assert list(get_field_errors(save_branding(browser, **{field_name: value}))) == [field_name]


def test_logo_above_the_default_body_limit_is_reduced(browser, client):
    noise = Image.frombytes("RGB", (700, 700), random.Random(1).randbytes(700 * 700 * 3))

    save_branding(browser, encode_image(noise, "PNG"))

    assert Image.open(BytesIO(client.get(get_branding(client)["logoUrl"]).content)).size == (512, 512)


def test_logo_that_is_not_an_image_saves_nothing(browser, client):
    response = save_branding(browser, b"<svg/>")

    assert list(get_field_errors(response)) == ["logo"]
    assert get_branding(client)["bankName"] == "FieldTeller"


def test_saving_without_a_file_keeps_the_logo(browser, client):
    save_branding(browser, encode_image())

    save_branding(browser)

    assert get_branding(client)["logoUrl"] is not None


def test_logo_can_be_removed(browser, client):
    save_branding(browser, encode_image())

    browser.post("/settings/branding/remove-logo")

    assert get_branding(client)["logoUrl"] is None


def test_stylesheet_holds_the_brand_colour(browser, anonymous_browser):
    save_branding(browser)

    assert "--brand: #0F4C3A" in anonymous_browser.get("/brand.css").text


@pytest.mark.parametrize("color", ["#FFFFFF", "#FFEE00", "#E8590C"])
def test_light_colour_is_darkened_until_legible(color):
    assert 4.5 <= calculate_contrast_ratio(ensure_contrast(color), BACKGROUND_COLOR) < 5


def test_region_reaches_the_api(browser, client):
    save_region(browser, currency="UGX", minor_units="0")

    expected = {"currency": "UGX", "minorUnits": 0, "timeZone": "Africa/Nairobi"}
    assert get_branding(client).items() >= expected.items()


@pytest.mark.parametrize(
    ("field_name", "value"), [("currency", "ZZZ"), ("minor_units", "1"), ("time_zone", "Mars/Base")]
)
def test_unknown_region_value_is_refused(browser, field_name, value):
    assert list(get_field_errors(save_region(browser, **{field_name: value}))) == [field_name]


@pytest.mark.parametrize("minor_units", [0, 3])
def test_limits_keep_their_major_unit_values_when_minor_units_change(browser, factory, minor_units):
    supervisor = factory.create_supervisor_device(10_000_00, daily_transfer_limit_minor=70_00)

    save_region(browser, minor_units=str(minor_units))

    profile = supervisor.get("/auth/me").json()
    limits = [profile[f"{name}LimitMinor"] for name in ("transaction", "approval", "dailyTransfer")]
    assert limits == [value * 10**minor_units for value in (500_000, 10_000, 70)]


def test_only_the_time_zone_changes_after_the_first_ledger_entry(browser, factory, client):
    factory.create_account(balance_minor=1)

    save_region(browser, minor_units="0")

    expected = {"currency": "USD", "minorUnits": 2, "timeZone": "Africa/Nairobi"}
    assert get_branding(client).items() >= expected.items()


def test_service_refuses_a_new_currency_after_the_first_ledger_entry(factory, administrator):
    factory.create_account(balance_minor=1)

    with pytest.raises(InvalidFieldError, match="fix currency"), factory.database.write() as db:
        update_region(db, RegionFields(currency="KES", minor_units=2, time_zone="UTC"), administrator.id)


def test_failed_collection_fixes_the_currency(browser, device, factory):
    device.collect_cash(factory.create_account(status="frozen"))

    assert "It can’t change" in get_text(browser.get("/settings/region"))


def test_currency_is_fixed_once_a_phone_can_queue_a_collection(browser, client, device, account):
    save_region(browser, currency="UGX", minor_units="0")

    assert get_branding(client).items() >= {"currency": "USD", "minorUnits": 2}.items()


def test_default_limits_reach_agents(browser, device):
    save_limits(browser)

    profile = device.get("/auth/me").json()
    limits = [profile[f"{name}LimitMinor"] for name in ("transaction", "dailyCollection", "dailyTransfer")]
    assert limits == [1_000_00, 5_000_50, 3_000_00]


def test_loan_rate_reaches_the_quote(browser, device):
    save_limits(browser, annual_rate_pct="9,4822 %")

    assert (
        device.post("/loans/quote", {"amountMinor": 100_00, "termMonths": 6}).json()["instalmentMinor"]
        == 17_13
    )


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("annual_rate_pct", "101"), ("annual_rate_pct", "NaN"), ("transaction_limit_minor", " ")],
)
def test_invalid_limit_is_shown_beside_its_field(browser, field_name, value):
    assert list(get_field_errors(save_limits(browser, **{field_name: value}))) == [field_name]


@pytest.mark.parametrize(
    ("save", "expected_event"),
    [
        (save_branding, "bank.branding_updated"),
        (save_region, "bank.region_updated"),
        (save_limits, "bank.limits_updated"),
    ],
)
def test_only_a_change_is_audited(browser, factory, save, expected_event):
    save(browser)
    save(browser)

    assert factory.count_rows(AuditEvent, AuditEvent.action == expected_event) == 1
