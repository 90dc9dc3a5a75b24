"""The `import-customers` command."""

from collections.abc import Iterator
from contextlib import contextmanager
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.progress import Progress

from fieldteller.amounts import format_money
from fieldteller.bank.administration import is_currency_fixed
from fieldteller.bank.models import Bank
from fieldteller.bank.service import get_bank
from fieldteller.cli.environment import load_settings, open_database
from fieldteller.cli.errors import CommandError, report_errors
from fieldteller.database import Database
from fieldteller.imports.report import ImportProblem, ImportReport
from fieldteller.imports.service import ProgressCallback, import_customers, preview_import


@report_errors()
def run_import_customers(
    file: Annotated[Path, typer.Argument(help="A CSV or XLSX file with one row per account.")],
    is_dry_run: Annotated[bool, typer.Option("--dry-run", help="Check the file and store nothing.")] = False,
) -> None:
    """Import existing customers and accounts, all or nothing. A second run changes nothing."""
    content = file.read_bytes()
    with open_database(load_settings()) as database:
        bank = _get_bank_with_currency(database)
        with _show_progress() as report_progress:
            if is_dry_run:
                report = preview_import(database, content, report_progress)
            else:
                report = import_customers(database, content, None, report_progress)
    if report.problem_count:
        typer.echo("\n".join(map(_format_problem, report.problems)))
        raise CommandError(
            f"Nothing was imported. Problems: {report.problem_count:,} ({len(report.problems):,} listed)."
        )
    typer.echo(_format_summary(report, bank))
    if is_dry_run:
        typer.echo("The file has no problems. Nothing was stored, because of --dry-run.")
    else:
        typer.echo("The import is complete." if report.new_account_count else "Nothing is new.")


def _get_bank_with_currency(database: Database) -> Bank:
    """An opening balance would fix the default currency, which nobody has chosen."""
    with database.read() as db:
        bank = get_bank(db)
        if bank.region_saved_at is None and not is_currency_fixed(db):
            raise CommandError(
                "Choose the currency and time zone in the back office before the first import."
            )
    return bank


@contextmanager
def _show_progress() -> Iterator[ProgressCallback]:
    console = Console(stderr=True)
    with Progress(console=console, transient=True, disable=not console.is_terminal) as progress:
        task_id = progress.add_task("Reading", total=None)

        def update_progress(stage: str, done_count: int, total_count: int) -> None:
            progress.update(task_id, description=stage, completed=done_count, total=total_count)

        yield update_progress


def _format_problem(problem: ImportProblem) -> str:
    row = f"Row {problem.row_number}" if problem.row_number else "File"
    return f"{row}, {problem.column}: {problem.message}" if problem.column else f"{row}: {problem.message}"


def _format_summary(report: ImportReport, bank: Bank) -> str:
    values = {
        "Rows": f"{report.row_count:,}",
        "New customers": f"{report.new_customer_count:,}",
        "New accounts": f"{report.new_account_count:,}",
        "Accounts already stored": f"{report.unchanged_account_count:,}",
        "Opening balances": format_money(report.opening_balance_total_minor, bank.currency, bank.minor_units),
        "Ignored columns": ", ".join(report.ignored_headings),
    }
    return "\n".join(f"{label}: {value}" for label, value in values.items() if value)
