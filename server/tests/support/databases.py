"""Throwaway databases: SQLite files, or PostgreSQL databases when TEST_DATABASE_URL is set."""

import os
import shutil
from contextlib import ExitStack, closing, contextmanager
from uuid import uuid4

from sqlalchemy import NullPool, create_engine, make_url

from fieldteller.database import Database
from fieldteller.migrations.runner import load_metadata, migrate_database
from fieldteller.settings import SQLITE_FILE_NAME

POSTGRESQL_URL = os.environ.get("TEST_DATABASE_URL")
# The tables that hold rows after the migrations.
PREFILLED_TABLE_NAMES = ("alembic_version", "bank", "ledger_accounts")
APPEND_ONLY_TABLE_NAMES = ("audit_events", "ledger_entries")


class SqliteDatabases:
    """Copies a migrated file for each test."""

    def __init__(self, directory):
        self._template_path = directory / SQLITE_FILE_NAME
        _migrate_url(f"sqlite:///{self._template_path}")

    @contextmanager
    def open_database(self, directory):
        yield f"sqlite:///{shutil.copy(self._template_path, directory)}"

    def close(self):
        self._template_path.unlink()


class PostgresqlDatabases:
    """Reuses migrated databases, because emptying one is much faster than creating and dropping it."""

    def __init__(self):
        self._exit_stack = ExitStack()
        self._idle_urls = []

    @contextmanager
    def open_database(self, _directory):
        url = self._idle_urls.pop() if self._idle_urls else self._create_database()
        yield url
        _execute_statements(url, *_list_reset_statements())
        self._idle_urls.append(url)

    def close(self):
        self._exit_stack.close()

    def _create_database(self):
        url = self._exit_stack.enter_context(_create_postgresql_database())
        _migrate_url(url)
        copy_statements = (f"CREATE TABLE initial.{name} AS TABLE {name}" for name in PREFILLED_TABLE_NAMES)
        _execute_statements(url, "CREATE SCHEMA initial", *copy_statements)
        return url


@contextmanager
def create_empty_database(directory):
    if POSTGRESQL_URL:
        with _create_postgresql_database() as url:
            yield url
    else:
        yield f"sqlite:///{directory / SQLITE_FILE_NAME}"


@contextmanager
def _create_postgresql_database():
    name = f"fieldteller_test_{uuid4().hex}"
    _execute_statements(POSTGRESQL_URL, f"CREATE DATABASE {name}")
    try:
        yield make_url(POSTGRESQL_URL).set(database=name).render_as_string(hide_password=False)
    finally:
        _execute_statements(POSTGRESQL_URL, f"DROP DATABASE {name} WITH (FORCE)")


def _migrate_url(url):
    with closing(Database(url)) as database:
        migrate_database(database)


def _list_reset_statements():
    """One statement deletes from every table, so that no foreign key depends on the order."""
    table_names = [*load_metadata().tables, "alembic_version"]
    deletions = ", ".join(f"deleted_{name} AS (DELETE FROM {name})" for name in table_names)
    return [
        *(f"ALTER TABLE {name} DISABLE TRIGGER USER" for name in APPEND_ONLY_TABLE_NAMES),
        f"WITH {deletions} SELECT",
        *(f"ALTER TABLE {name} ENABLE TRIGGER USER" for name in APPEND_ONLY_TABLE_NAMES),
        *(f"INSERT INTO {name} TABLE initial.{name}" for name in PREFILLED_TABLE_NAMES),
        "SELECT setval(oid, 1, false) FROM pg_class WHERE relkind = 'S'",
    ]


def _execute_statements(url, *statements):
    engine_url = make_url(url).set(drivername="postgresql+psycopg")
    with create_engine(engine_url, isolation_level="AUTOCOMMIT", poolclass=NullPool).connect() as connection:
        connection.exec_driver_sql("; ".join(statements))
