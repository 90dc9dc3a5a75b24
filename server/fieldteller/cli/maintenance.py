"""The `migrate`, `verify-ledger` and `backup` commands."""

from contextlib import closing
from pathlib import Path
from typing import Annotated

import typer

from fieldteller.cli.environment import get_database_name, get_known_revision, load_settings, open_database
from fieldteller.cli.errors import CommandError, report_errors
from fieldteller.database import Database
from fieldteller.ledger.verification import verify_ledger
from fieldteller.migrations.runner import list_revisions, migrate_database
from fieldteller.production.backup import create_backup


@report_errors()
def run_migrate() -> None:
    """Create the database, or upgrade its schema."""
    settings = load_settings()
    settings.data_directory.mkdir(parents=True, exist_ok=True)
    with closing(Database(settings.get_database_url())) as database:
        previous_revision = get_known_revision(settings, database)
        migrate_database(database)
    name, revision = get_database_name(settings), list_revisions()[0]
    if previous_revision is None:
        typer.echo(f"Created a new, empty bank in the {name}, with schema {revision}.")
    elif previous_revision == revision:
        typer.echo(f"The {name} already has the current schema, {revision}.")
    else:
        typer.echo(f"Upgraded the {name} from schema {previous_revision} to {revision}.")


@report_errors()
def run_verify_ledger() -> None:
    """Check balances against entries, and entries against transactions."""
    with open_database(load_settings()) as database, database.read() as db:
        problems = verify_ledger(db)
    if problems:
        typer.echo("\n".join(problems))
        raise CommandError("The ledger is inconsistent.")
    typer.echo("The ledger is consistent.")


@report_errors()
def run_backup(
    output_directory: Annotated[Path, typer.Argument(help="The directory to create. It must not exist.")],
) -> None:
    """Copy the SQLite database and the uploads. The server can keep running."""
    settings = load_settings()
    sqlite_path = settings.get_sqlite_path()
    upload_directory = settings.get_upload_directory().absolute()
    if sqlite_path is None:
        raise CommandError(
            f"DATABASE_URL names PostgreSQL. Run `pg_dump --format=custom`, then copy {upload_directory}."
        )
    if output_directory.exists():
        raise CommandError(f"{output_directory} exists. Name a new directory.")
    with open_database(settings, allow_outdated_schema=True):
        upload_count = create_backup(sqlite_path, upload_directory, output_directory)
    typer.echo(f"Copied the database and the uploads ({upload_count:,}) to {output_directory}.")
