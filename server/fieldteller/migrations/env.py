"""Alembic's environment. `runner` passes a connection; the `alembic` command uses the settings."""

from typing import Literal

from alembic import context
from sqlalchemy import Connection

from fieldteller.columns import UtcDateTime
from fieldteller.database import Database
from fieldteller.migrations.runner import load_metadata
from fieldteller.settings import Settings


def render_item(kind: str, item: object, _autogen_context: object) -> str | Literal[False]:
    """Keep application types out of generated migrations."""
    return "sa.DateTime()" if kind == "type" and isinstance(item, UtcDateTime) else False


def run_migrations(connection: Connection) -> None:
    if connection.dialect.name == "sqlite":
        # The writer keeps statement journals in memory, and a migration's can be as large as a table.
        connection.exec_driver_sql("PRAGMA temp_store = DEFAULT")
    context.configure(
        connection=connection, target_metadata=load_metadata(), render_as_batch=True, render_item=render_item
    )
    with context.begin_transaction():
        context.run_migrations()


if "connection" in context.config.attributes:
    run_migrations(context.config.attributes["connection"])
else:
    with Database(Settings().get_database_url()).write_engine.begin() as command_connection:
        run_migrations(command_connection)
