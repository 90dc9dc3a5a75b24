"""The result of an import. Messages are in the administrator's words."""

from dataclasses import dataclass, field

from fieldteller.customers.models import AccountStatus, Product
from fieldteller.customers.schemas import CustomerFields

MAX_LISTED_PROBLEM_COUNT = 200


class CellError(ValueError):
    """A cell cannot be read. Its text tells the administrator how to correct it."""


class FileError(ValueError):
    """The file as a whole cannot be read. Its text tells the administrator how to correct it."""


@dataclass(frozen=True)
class ImportProblem:
    """`row_number` and `column` are None when the problem concerns the whole file."""

    row_number: int | None
    column: str | None
    message: str


@dataclass(frozen=True, slots=True)
class ImportRow:
    row_number: int
    customer: CustomerFields
    branch_id: str
    branch_name: str
    account_number: str
    product: Product
    opening_balance_minor: int
    status: AccountStatus


@dataclass
class ImportReport:
    """Nothing is imported when `problem_count` is above zero."""

    row_count: int = 0
    new_customer_count: int = 0
    new_account_count: int = 0
    unchanged_account_count: int = 0
    opening_balance_total_minor: int = 0
    sample_rows: list[ImportRow] = field(default_factory=list)
    ignored_headings: list[str] = field(default_factory=list)
    problem_count: int = 0
    problems: list[ImportProblem] = field(default_factory=list)

    def add_problem(self, row_number: int | None, column: str | None, message: str) -> None:
        self.problem_count += 1
        if len(self.problems) < MAX_LISTED_PROBLEM_COUNT:
            self.problems.append(ImportProblem(row_number, column, message))
