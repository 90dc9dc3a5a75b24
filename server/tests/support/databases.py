"""Throwaway databases: SQLite files, or PostgreSQL databases when TEST_DATABASE_URL is set."""

import os
import shutil
from contextlib import contextmanager
from uuid import uuid4

from sqlalchemy import create_engine, make_url

from fieldteller.database import Database
from fieldteller.migrations.runner import migrate_database

POSTGRESQL_URL = os.environ.get("TEST_DATABASE_URL")


@contextmanager
def create_empty_database(directory):
    if POSTGRESQL_URL:
        with create_postgresql_database("template1") as url:
            yield url
    else:
        yield f"sqlite:///{directory / 'fieldteller.db'}"


@contextmanager
def create_template_database(directory):
    with create_empty_database(directory) as url:
        database = Database(url)
        migrate_database(database)
        database.close()
        yield url


@contextmanager
def create_database_copy(template_url, directory):
    template_name = make_url(template_url).database
    if POSTGRESQL_URL:
        with create_postgresql_database(template_name) as url:
            yield url
    else:
        yield f"sqlite:///{shutil.copy(template_name, directory)}"


@contextmanager
def create_postgresql_database(template_name):
    server_url = make_url(POSTGRESQL_URL).set(drivername="postgresql+psycopg")
    name = f"fieldteller_test_{uuid4().hex}"
    engine = create_engine(server_url, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.exec_driver_sql(f"CREATE DATABASE {name} TEMPLATE {template_name}")
        try:
            yield server_url.set(database=name).render_as_string(hide_password=False)
        finally:
            connection.exec_driver_sql(f"DROP DATABASE {name} WITH (FORCE)")
    engine.dispose()
