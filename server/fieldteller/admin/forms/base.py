"""The base form, and the fields and validators that the forms share."""

from collections.abc import Iterable, Iterator, Mapping
from contextlib import contextmanager
from datetime import date
from typing import Any

import pydantic
from pydantic.alias_generators import to_snake
from starlette.datastructures import ImmutableMultiDict, UploadFile
from wtforms import DateField, Field, Form, SelectField, StringField
from wtforms.validators import InputRequired, Optional, StopValidation, ValidationError

from fieldteller.admin.messages import find_error_message, get_label
from fieldteller.amounts import AmountError, AmountErrorCode, format_amount, parse_typed_amount
from fieldteller.bank.models import Bank
from fieldteller.errors import ApiError, InvalidFieldError

MIN_DATE = date(1900, 1, 1)
MAX_DATE = date(2200, 1, 1)

AMOUNT_MESSAGES = {
    AmountErrorCode.INVALID: "Enter an amount, such as {example}.",
    AmountErrorCode.NEGATIVE: "Enter an amount above zero.",
    AmountErrorCode.AMBIGUOUS: "This can be read in two ways. Write it like {example}.",
    AmountErrorCode.TOO_MANY_DECIMALS: "That has too many decimal places. Write it like {example}.",
    AmountErrorCode.TOO_LARGE: "That amount is too large.",
}

Choices = list[tuple[str, str]]


class TextRequired(InputRequired):
    """Unlike `InputRequired`, also rejects input that is only whitespace."""

    def __call__(self, _form: Form, field: Field) -> None:
        if not (field.raw_data and field.raw_data[0].strip()):
            field.errors = []
            raise StopValidation(self.message)


REQUIRED = TextRequired("Fill this in.")
OPTIONAL = Optional()


class BaseForm(Form):
    def __init__(
        self, form_data: ImmutableMultiDict[str, Any] | None, bank: Bank, record: object = None
    ) -> None:
        """Fill the fields from `form_data`, or from the attributes of `record` when it is None."""
        self.bank = bank
        self.is_submitted = form_data is not None
        items = form_data.multi_items() if form_data else []
        self.files = {
            name: value for name, value in items if isinstance(value, UploadFile) and value.filename
        }
        text_items = [(name, value) for name, value in items if isinstance(value, str)]
        super().__init__(ImmutableMultiDict(text_items) if self.is_submitted else None, record)

    def validate_submission(self) -> bool:
        return self.is_submitted and bool(self.validate())

    @contextmanager
    def catch_api_error(self, field_names_by_code: Mapping[str, str] | None = None) -> Iterator[None]:
        """Show a service's error beside its field, or above the form when it names none."""
        try:
            yield
        except ApiError as error:
            message = find_error_message(error)
            if message is None:
                raise
            if isinstance(error, InvalidFieldError):
                field_name = to_snake(error.field)
            else:
                field_name = (field_names_by_code or {}).get(error.code, "")
            if field_name in self:
                self[field_name].errors = [message]
            else:
                self.form_errors.append(message)


class ParseAs:
    """Validates and normalises a field with the pydantic type that the API and the services use."""

    def __init__(self, value_type: Any, message: str) -> None:
        self._adapter: pydantic.TypeAdapter[Any] = pydantic.TypeAdapter(value_type)
        self._message = message

    def __call__(self, _form: BaseForm, field: Field) -> None:
        try:
            field.data = self._adapter.validate_python(field.data)
        except pydantic.ValidationError:
            raise StopValidation(self._message) from None


class TextField(StringField):
    """`data` is stripped, and None when blank."""

    data: Any

    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = (valuelist[0].strip() or None) if valuelist else None


class ChoiceField(SelectField):
    """`data` is None for the blank choice."""

    def __init__(self, *args: Any, **options: Any) -> None:
        super().__init__(*args, coerce=lambda value: None if value in ("", None) else str(value), **options)

    def pre_validate(self, form: BaseForm) -> None:
        if not any(is_selected for _value, _label, is_selected, *_ in self.iter_choices()):
            raise StopValidation("Choose one from the list.")


class BoundedDateField(DateField):
    """The bounds keep time zone arithmetic from overflowing."""

    data: date | None

    def process_formdata(self, valuelist: list[str]) -> None:
        try:
            super().process_formdata(valuelist)
        except ValueError:
            raise ValueError("Enter a full date.") from None
        if self.data and not MIN_DATE <= self.data <= MAX_DATE:
            raise ValueError("Check the year.")


class AmountField(Field):
    """`data` is in minor units, and None when blank."""

    widget = StringField.widget

    def __init__(self, *args: Any, **options: Any) -> None:
        super().__init__(*args, render_kw={"inputmode": "decimal"}, **options)
        # WTForms passes the form under this name when it binds the field.
        bank: Bank = options["_form"].bank
        self.currency = bank.currency
        self._minor_units = bank.minor_units

    def process_formdata(self, valuelist: list[str]) -> None:
        self.data = None
        text = valuelist[0].strip().upper() if valuelist else ""
        if not text:
            return
        try:
            self.data = parse_typed_amount(
                text.removeprefix(self.currency).removesuffix(self.currency), self._minor_units
            )
        except AmountError as error:
            example = format_amount(25_000 * 10**self._minor_units, self._minor_units)
            raise ValueError(AMOUNT_MESSAGES[error.code].format(example=example)) from None
        if self.data == 0:
            raise ValueError(AMOUNT_MESSAGES[AmountErrorCode.NEGATIVE])

    def _value(self) -> str:
        if self.raw_data:
            return str(self.raw_data[0])
        return format_amount(self.data, self._minor_units) if self.data else ""


def create_choices(values: Iterable[str], blank_label: str | None = None) -> Choices:
    choices = [(str(value), get_label(value)) for value in values]
    return [("", blank_label), *choices] if blank_label else choices


def create_record_choices(records: Iterable[Any], blank_label: str) -> Choices:
    """Each record has an `id` and a `name`."""
    return [("", blank_label), *((record.id, record.name) for record in records)]


def check_date_order(form: BaseForm, field: BoundedDateField) -> None:
    if field.data and form.date_from.data and field.data < form.date_from.data:
        raise ValidationError("This is before the first day.")
