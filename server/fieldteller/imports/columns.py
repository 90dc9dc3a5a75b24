"""The columns of the import file, and the headings that name them."""

from dataclasses import dataclass

from fieldteller.customers.normalisation import fold_label


@dataclass(frozen=True)
class Column:
    name: str
    heading: str
    example: str
    is_required: bool = True
    other_headings: tuple[str, ...] = ()


COLUMNS = (
    Column("full_name", "Full name", "Grace Wanjiru", other_headings=("Name", "Customer name")),
    Column("phone", "Phone", "+254 700 000 123", other_headings=("Phone number", "Mobile")),
    Column("id_type", "ID type", "National ID or Passport"),
    Column("id_number", "ID number", "23456789", other_headings=("ID no",)),
    Column("date_of_birth", "Date of birth", "1985-03-27", other_headings=("DOB", "Birth date")),
    Column("address", "Address", "12 Station Road"),
    Column("email", "E-mail", "grace@mail.example", is_required=False, other_headings=("E-mail address",)),
    Column("branch", "Branch", "The name of one of your branches", other_headings=("Branch name",)),
    Column("account_number", "Account number", "1000482917", other_headings=("Account no",)),
    Column("product", "Product", "Savings, Current or Business", other_headings=("Account type",)),
    Column("opening_balance", "Opening balance", "1500.00", other_headings=("Balance",)),
    Column("status", "Status", "Active or Frozen", is_required=False, other_headings=("Account status",)),
)
HEADINGS = {column.name: column.heading for column in COLUMNS}


_NAMES_BY_FOLDED_HEADING = {
    fold_label(heading): column.name
    for column in COLUMNS
    for heading in (column.heading, *column.other_headings)
}


def find_column_name(heading: object) -> str | None:
    return _NAMES_BY_FOLDED_HEADING.get(fold_label(heading)) if isinstance(heading, str) else None
