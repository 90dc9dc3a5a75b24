import pytest

from fieldteller.clock import get_utc_now
from fieldteller.customers.models import Account
from tests.support.production import run_command

CSV_TEXT = """\
Full name,Phone,ID type,ID number,Date of birth,Address,Branch,Account number,Product,Opening balance
Grace Wanjiru,254700000123,Passport,P1234567,1985-03-27,12 Station Road,Market,1000482917,Savings,1500.50
Hassan Ali,254700000456,Passport,K7654321,1979-11-02,4 Mill Lane,Market,1000482918,Current,20.00
"""


@pytest.fixture
def csv_path(factory, tmp_path):
    factory.update_record(factory.default_branch, name="Market")
    factory.update_bank(currency="KES", region_saved_at=get_utc_now())
    path = tmp_path / "customers.csv"
    path.write_text(CSV_TEXT)
    return path


def test_import_stores_the_accounts(factory, environment, csv_path):
    run_command(environment, "import-customers", csv_path)

    assert factory.count_rows(Account) == 2


def test_import_prints_the_opening_balance_total(environment, csv_path):
    assert "Opening balances: KES 1,520.50" in run_command(environment, "import-customers", csv_path).stdout


def test_second_import_changes_nothing(factory, environment, csv_path):
    run_command(environment, "import-customers", csv_path)

    result = run_command(environment, "import-customers", csv_path)

    assert result.stdout.endswith("Nothing is new.\n")
    assert factory.count_rows(Account) == 2


def test_dry_run_reports_the_counts(environment, csv_path):
    assert "New accounts: 2" in run_command(environment, "import-customers", csv_path, "--dry-run").stdout


def test_dry_run_stores_nothing(factory, environment, csv_path):
    result = run_command(environment, "import-customers", csv_path, "--dry-run")

    assert (result.exit_code, factory.count_rows(Account)) == (0, 0)


def test_problem_is_listed_by_row_and_column(factory, environment, csv_path):
    csv_path.write_text(CSV_TEXT.replace("254700000456", "12"))

    result = run_command(environment, "import-customers", csv_path)

    assert (result.exit_code, factory.count_rows(Account)) == (1, 0)
    assert result.stdout.startswith("Row 3, Phone: ")


def test_terminal_shows_a_progress_bar(environment, csv_path):
    terminal_environment = {**environment, "TTY_COMPATIBLE": "1", "TERM": "xterm"}

    assert "100%" in run_command(terminal_environment, "import-customers", csv_path).stderr


def test_import_is_refused_until_the_currency_is_chosen(factory, environment, csv_path):
    factory.update_bank(region_saved_at=None)

    result = run_command(environment, "import-customers", csv_path)

    assert result.stderr.startswith("Error: Choose the currency")
    assert factory.count_rows(Account) == 0


def test_missing_file_is_reported(environment, tmp_path):
    path = tmp_path / "missing.csv"

    result = run_command(environment, "import-customers", path)

    assert result.stderr == f"Error: {path}: No such file or directory.\n"
