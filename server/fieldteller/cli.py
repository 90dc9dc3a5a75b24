"""The `fieldteller` command."""

import typer

from fieldteller.database import Database
from fieldteller.ledger.verification import verify_ledger
from fieldteller.migrations.runner import migrate_database
from fieldteller.settings import Settings

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_show_locals=False)


@app.command("migrate")
def run_migrations() -> None:
    """Create or upgrade the database's tables."""
    migrate_database(Database(Settings().get_database_url()))
    typer.echo("The schema is current.")


@app.command("verify-ledger")
def run_ledger_verification() -> None:
    """Check balances against entries, and entries against transactions."""
    with Database(Settings().get_database_url()).read() as db:
        problems = verify_ledger(db)
    typer.echo("\n".join(problems) or "The ledger is consistent.")
    raise typer.Exit(1 if problems else 0)
