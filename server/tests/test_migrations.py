from alembic.autogenerate import compare_metadata
from alembic.runtime.migration import MigrationContext

from fieldteller.database import Database
from fieldteller.migrations.runner import is_schema_current, load_metadata
from tests.support.databases import create_empty_database


def test_migrations_match_models(context):
    with context.database.read_engine.connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), load_metadata()) == []


def test_migrated_schema_is_current(context):
    assert is_schema_current(context.database)


def test_empty_database_is_not_current(tmp_path):
    with create_empty_database(tmp_path) as url:
        database = Database(url)
        is_current = is_schema_current(database)
        database.close()

    assert not is_current
