"""Runs the Alembic migrations that ship inside the package."""

from functools import cache
from importlib import import_module
from pathlib import Path

from alembic import command
from alembic.config import Config
from alembic.runtime.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import MetaData

from fieldteller.columns import Base
from fieldteller.database import Database

MIGRATIONS_DIRECTORY = Path(__file__).parent


def load_metadata() -> MetaData:
    """Import every feature package's models, and return their tables."""
    for models_path in MIGRATIONS_DIRECTORY.parent.glob("*/models.py"):
        import_module(f"fieldteller.{models_path.parent.name}.models")
    return Base.metadata


def migrate_database(database: Database) -> None:
    config = Config()
    config.set_main_option("script_location", "fieldteller:migrations")
    with database.write_engine.begin() as connection:
        config.attributes["connection"] = connection
        command.upgrade(config, "head")


@cache
def list_revisions() -> tuple[str, ...]:
    """Return the revisions of this version, newest first."""
    return tuple(script.revision for script in ScriptDirectory(MIGRATIONS_DIRECTORY).walk_revisions())


def get_stored_revision(database: Database) -> str | None:
    with database.read() as db:
        return MigrationContext.configure(db.connection()).get_current_revision()


def is_schema_current(database: Database) -> bool:
    return get_stored_revision(database) == list_revisions()[0]
