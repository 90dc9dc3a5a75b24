"""Loads the settings and opens the database for a command."""

from collections.abc import Iterator
from contextlib import closing, contextmanager
from importlib.util import find_spec

from pydantic import ValidationError

from fieldteller.cli.errors import CommandError
from fieldteller.database import Database
from fieldteller.migrations.runner import get_stored_revision, list_revisions, load_metadata
from fieldteller.settings import Settings


def load_settings() -> Settings:
    try:
        settings = Settings()
    except ValidationError as error:
        problems = [
            f"{str(issue['loc'][0]).upper()} is invalid: {issue['msg'].removeprefix('Value error, ')}."
            for issue in error.errors()
        ]
        raise CommandError(*problems) from None
    if settings.get_sqlite_path() is None and find_spec("psycopg") is None:
        raise CommandError("DATABASE_URL needs the PostgreSQL driver: install fieldteller[postgres].")
    return settings


def get_database_name(settings: Settings) -> str:
    sqlite_path = settings.get_sqlite_path()
    return f"database {sqlite_path}" if sqlite_path else "database of DATABASE_URL"


def get_known_revision(settings: Settings, database: Database) -> str | None:
    """Return None for an empty database, and refuse one that a later version has migrated."""
    revision = get_stored_revision(database)
    if revision is not None and revision not in list_revisions():
        raise CommandError(
            f"The {get_database_name(settings)} has schema {revision}, from a later version of FieldTeller. "
            "Install that version."
        )
    return revision


@contextmanager
def open_database(settings: Settings, *, allow_outdated_schema: bool = False) -> Iterator[Database]:
    """Open a migrated database. A missing one is refused, never created."""
    name = get_database_name(settings)
    advice = "Check DATA_DIRECTORY and DATABASE_URL, or run `fieldteller migrate` for a new bank."
    sqlite_path = settings.get_sqlite_path()
    if sqlite_path and not sqlite_path.exists():
        raise CommandError(f"The {name} does not exist. {advice}")
    with closing(Database(settings.get_database_url())) as database:
        revision = get_known_revision(settings, database)
        current_revision = list_revisions()[0]
        if revision is None:
            raise CommandError(f"The {name} has no schema. {advice}")
        if revision != current_revision and not allow_outdated_schema:
            raise CommandError(
                f"The {name} has schema {revision}, but this version needs {current_revision}. "
                "Run `fieldteller migrate`."
            )
        # A foreign key resolves only when the model of its target table has been imported.
        load_metadata()
        yield database
