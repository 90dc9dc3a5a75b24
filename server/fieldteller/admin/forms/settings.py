"""Forms for the bank's settings."""

from typing import Any

from babel.numbers import get_currency_precision
from wtforms import FileField

from fieldteller.admin.forms.base import (
    OPTIONAL,
    REQUIRED,
    AmountField,
    BaseForm,
    ChoiceField,
    ParseAs,
    TextField,
)
from fieldteller.admin.forms.team import PARSE_DISPLAY_NAME
from fieldteller.bank.administration import AnnualRatePct, HexColor, InstallUrl
from fieldteller.bank.regions import get_currency_names, list_time_zones
from fieldteller.uploads.images import MAX_IMAGE_BYTE_COUNT


def normalise_color(text: str | None) -> str | None:
    return text and "#" + text.removeprefix("#")


def normalise_percentage(text: str | None) -> str | None:
    return text and text.removesuffix("%").strip().replace(",", ".")


def create_currency_choices() -> list[tuple[str, str, dict[str, Any]]]:
    """The page's script selects `data-minor-units` when the currency changes."""
    return [
        (code, f"{code} · {name}", {"data-minor-units": str(get_currency_precision(code))})
        for code, name in get_currency_names().items()
    ]


def create_time_zone_choices() -> list[tuple[str, str]]:
    return [(name, name.replace("_", " ")) for name in list_time_zones()]


class BrandingForm(BaseForm):
    name = TextField("Bank name", [REQUIRED, PARSE_DISPLAY_NAME])
    primary_color = TextField(
        "Brand colour",
        [REQUIRED, ParseAs(HexColor, "Enter a colour such as #0F4C3A.")],
        filters=[normalise_color],
        description="A light colour is darkened until text on it is easy to read.",
    )
    logo = FileField(
        "Logo",
        description="A square PNG or JPEG of up to 10 MB.",
        render_kw={"accept": "image/png,image/jpeg", "data-max-byte-count": MAX_IMAGE_BYTE_COUNT},
    )
    app_install_url = TextField(
        "Link to install the app (optional)",
        [OPTIONAL, ParseAs(InstallUrl, "Enter an address that starts with https://.")],
        description="Each agent’s invitation includes it.",
        render_kw={"inputmode": "url"},
    )


class TimeZoneForm(BaseForm):
    time_zone = ChoiceField(
        "Time zone",
        [REQUIRED],
        choices=create_time_zone_choices,
        description="Each day’s totals and limits start again at midnight in this zone.",
    )


class RegionForm(TimeZoneForm):
    currency = ChoiceField("Currency", [REQUIRED], choices=create_currency_choices)
    minor_units = ChoiceField(
        "Decimal places",
        [REQUIRED],
        choices=[("0", "None, as in 1,250"), ("2", "Two, as in 1,250.00"), ("3", "Three, as in 1,250.000")],
    )


class LimitsForm(BaseForm):
    transaction_limit_minor = AmountField("One transaction", [REQUIRED])
    daily_collection_limit_minor = AmountField("Collections in a day", [REQUIRED])
    daily_transfer_limit_minor = AmountField("Transfers in a day", [REQUIRED])
    annual_rate_pct = TextField(
        "Loan rate, % a year",
        [REQUIRED, ParseAs(AnnualRatePct, "Enter a rate from 0 to 100, such as 12.5.")],
        filters=[normalise_percentage],
        render_kw={"inputmode": "decimal"},
    )
