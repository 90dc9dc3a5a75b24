"""Validates each record on its own, and converts it to an `ImportRow`."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import date
from typing import Any

from pydantic import TypeAdapter, ValidationError

from fieldteller.bank.models import Bank, Branch
from fieldteller.customers import fields
from fieldteller.customers.models import AccountStatus, IdType, Product
from fieldteller.customers.normalisation import fold_label
from fieldteller.customers.schemas import CustomerFields
from fieldteller.errors import InvalidFieldError
from fieldteller.imports import cells, dates
from fieldteller.imports.columns import COLUMNS
from fieldteller.imports.report import CellError, FileError, ImportReport, ImportRow
from fieldteller.imports.tables import Record

CellParser = Callable[[object], Any]

_ID_TYPES = {fold_label(id_type): id_type for id_type in IdType}
_PRODUCTS = {fold_label(product): product for product in Product}
_STATUSES = {fold_label(status): status for status in AccountStatus}
_IDENTIFIER_RULE = "must have 4 to 34 letters or digits"


@dataclass(frozen=True)
class ReferenceData:
    bank: Bank
    branches: Sequence[Branch]
    business_date: date


def create_cell_parsers(records: Sequence[Record], reference_data: ReferenceData) -> dict[str, CellParser]:
    """Return a parser for each column, with the date order and decimal separator that the file proves."""
    bank = reference_data.bank
    date_cells = [record.cells.get("date_of_birth") for record in records]
    if dates.has_partly_converted_dates(date_cells):
        raise FileError(
            "Date of birth mixes date cells with dates held as text, so the spreadsheet may have swapped "
            "days and months. Format the column as text and write year-month-day."
        )
    date_order = dates.detect_date_order(date_cells)
    separator = cells.detect_column_separator(
        [record.cells.get("opening_balance") for record in records], bank.currency
    )
    branches = {fold_label(branch.name): branch for branch in reference_data.branches}
    return {
        "full_name": _create_field_parser(fields.FullName, "must be a name of at most 100 characters"),
        "phone": _create_field_parser(fields.Phone, "must have 7 to 15 digits", cells.parse_digit_text),
        "id_type": lambda cell: cells.parse_choice(cell, _ID_TYPES, "National ID or Passport"),
        "id_number": _create_field_parser(fields.Identifier, _IDENTIFIER_RULE, cells.parse_digit_text),
        "date_of_birth": lambda cell: _check_age(
            dates.parse_date(cell, date_order), reference_data.business_date
        ),
        "address": _create_field_parser(fields.Address, "must have at most 200 characters"),
        "email": _create_field_parser(fields.Email, "is not an e-mail address"),
        "branch": lambda cell: cells.parse_choice(
            cell, branches, "one of your branches. Add the branch first"
        ),
        "account_number": _create_field_parser(fields.Identifier, _IDENTIFIER_RULE, cells.parse_digit_text),
        "product": lambda cell: cells.parse_choice(cell, _PRODUCTS, "Savings, Current or Business"),
        "opening_balance": lambda cell: cells.parse_balance(cell, bank.currency, bank.minor_units, separator),
        "status": lambda cell: cells.parse_choice(cell, _STATUSES, "Active or Frozen"),
    }


def parse_record(record: Record, parsers: dict[str, CellParser], report: ImportReport) -> ImportRow | None:
    """Return the row, or add each of its problems to `report` and return None."""
    if record.has_surplus_cells:
        message = "This row has more cells than the header. Put quotes around a value that holds a comma."
        report.add_problem(record.row_number, None, message)
        return None
    earlier_problem_count = report.problem_count
    values = {}
    for column in COLUMNS:
        try:
            if column.name in record.cells:
                values[column.name] = parsers[column.name](record.cells[column.name])
            elif column.is_required:
                raise CellError("This cell is empty.")
        except CellError as error:
            report.add_problem(record.row_number, column.heading, str(error))
    if report.problem_count > earlier_problem_count:
        return None
    customer_values: dict[str, Any] = {name: values.get(name) for name in CustomerFields.model_fields}
    return ImportRow(
        row_number=record.row_number,
        customer=CustomerFields.model_construct(**customer_values),
        branch_id=values["branch"].id,
        branch_name=values["branch"].name,
        account_number=values["account_number"],
        product=values["product"],
        opening_balance_minor=values["opening_balance"],
        status=values.get("status", AccountStatus.ACTIVE),
    )


def _create_field_parser(
    field_type: Any, rule: str, parse_text: Callable[[object], str] = cells.parse_text
) -> CellParser:
    adapter: TypeAdapter[str] = TypeAdapter(field_type)

    def parse_field(cell: object) -> str:
        text = parse_text(cell)
        try:
            return adapter.validate_python(text)
        except ValidationError as error:
            raise CellError(f"“{text[:60]}” {rule}.") from error

    return parse_field


def _check_age(date_of_birth: date, business_date: date) -> date:
    try:
        fields.validate_date_of_birth(date_of_birth, business_date)
    except InvalidFieldError as error:
        age_range = f"{fields.MIN_AGE_YEARS} to {fields.MAX_AGE_YEARS}"
        raise CellError(f"Someone born on {date_of_birth} is not {age_range} years old.") from error
    return date_of_birth
