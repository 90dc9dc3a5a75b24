"""Runs the dev server: `python -m dev.server --port N --data-directory DIR`."""

import os
from pathlib import Path
from typing import Annotated

import typer
import uvicorn

from dev.server.mailer import FakeMailer
from dev.server.seed.database import seed_empty_database
from dev.server.settings import create_dev_settings
from fieldteller.context import AppContext
from fieldteller.database import Database
from fieldteller.migrations.runner import migrate_database


def run_dev_server(
    data_directory: Annotated[Path, typer.Option()],
    port: int = 8000,
    host: str = "127.0.0.1",
    database_url: Annotated[str, typer.Option(help="Defaults to SQLite in the data directory.")] = "",
    workers: int = 1,
    empty_bank: Annotated[bool, typer.Option(help="Seed only the administrator.")] = False,
    seed_only: Annotated[bool, typer.Option(help="Migrate and seed, then exit.")] = False,
) -> None:
    """Migrate the database, seed it when it is empty, and serve it."""
    data_directory.mkdir(parents=True, exist_ok=True)
    settings = create_dev_settings(data_directory, f"http://{host}:{port}", database_url)
    database = Database(settings.get_database_url())
    migrate_database(database)
    seed_empty_database(AppContext(settings, database, FakeMailer(data_directory)), is_bank_empty=empty_bank)
    database.close()
    if seed_only:
        return
    os.environ.update(
        DATA_DIRECTORY=str(data_directory), PUBLIC_URL=settings.public_url, DATABASE_URL=database_url
    )
    uvicorn.run(
        "dev.server.app:create_dev_app",
        factory=True,
        host=host,
        port=port,
        workers=workers,
        log_level="warning",
        timeout_graceful_shutdown=2,
    )


if __name__ == "__main__":
    typer.run(run_dev_server)
