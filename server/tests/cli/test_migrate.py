from contextlib import closing

from alembic import command
from alembic.config import Config

from fieldteller.database import Database
from fieldteller.migrations.runner import MIGRATIONS_DIRECTORY, list_revisions
from tests.support.production import create_environment, run_command


def test_migrate_says_that_it_created_a_new_bank(empty_environment):
    result = run_command(empty_environment, "migrate")

    assert result.stdout.startswith("Created a new, empty bank")
    assert run_command(empty_environment, "verify-ledger").exit_code == 0


def test_migrate_leaves_a_current_schema_unchanged(environment):
    assert "already has the current schema" in run_command(environment, "migrate").stdout


def test_migrate_upgrades_an_earlier_schema(empty_environment):
    current_revision, *_, first_revision = list_revisions()
    config = Config()
    config.set_main_option("script_location", str(MIGRATIONS_DIRECTORY))
    with (
        closing(Database(empty_environment["DATABASE_URL"])) as database,
        database.write_engine.begin() as connection,
    ):
        config.attributes["connection"] = connection
        command.upgrade(config, first_revision)

    result = run_command(empty_environment, "migrate")

    assert result.stdout.endswith(f"from schema {first_revision} to {current_revision}.\n")
    assert run_command(empty_environment, "verify-ledger").exit_code == 0


def test_migrate_creates_files_that_only_their_owner_can_read(tmp_path):
    run_command(create_environment(tmp_path / "data"), "migrate")

    modes = {path.name: path.stat().st_mode & 0o777 for path in tmp_path.rglob("*")}
    assert modes == {"data": 0o700, "fieldteller.db": 0o600}
