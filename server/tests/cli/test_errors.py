import pytest
from sqlalchemy import text

from fieldteller.migrations.runner import list_revisions
from tests.support.production import create_environment, find_free_port, run_command

COMMANDS = {
    "serve": ["serve"],
    "create-admin": ["create-admin", "--name", "Ruth Njeri", "--email", "ruth@bank.example"],
    "import-customers": ["import-customers", __file__],
    "verify-ledger": ["verify-ledger"],
    "backup": ["backup", "backup"],
    "migrate": ["migrate"],
}


def parametrize_commands(*excluded_names):
    names = [name for name in COMMANDS if name not in excluded_names]
    return pytest.mark.parametrize("arguments", [COMMANDS[name] for name in names], ids=names)


def get_error_line(result):
    assert result.exit_code == 1
    (line,) = result.stderr.splitlines()
    return line


def set_revision(context, revision):
    with context.database.write() as db:
        db.execute(text("UPDATE alembic_version SET version_num = :revision"), {"revision": revision})


@pytest.fixture(autouse=True)
def change_working_directory(monkeypatch, tmp_path):
    monkeypatch.chdir(tmp_path)


@parametrize_commands("migrate")
def test_missing_database_is_reported_and_not_created(tmp_path, arguments):
    result = run_command(create_environment(tmp_path), *arguments)

    assert f"{tmp_path / 'fieldteller.db'} does not exist" in get_error_line(result)
    assert list(tmp_path.iterdir()) == []


@parametrize_commands("migrate")
def test_database_without_schema_is_reported(tmp_path, arguments):
    (tmp_path / "fieldteller.db").touch()

    assert "has no schema" in get_error_line(run_command(create_environment(tmp_path), *arguments))


@parametrize_commands()
def test_corrupt_database_is_reported(tmp_path, arguments):
    (tmp_path / "fieldteller.db").write_text("not a database " * 100)

    assert "file is not a database" in get_error_line(run_command(create_environment(tmp_path), *arguments))


@parametrize_commands("migrate", "backup")
def test_outdated_schema_is_reported(context, environment, arguments):
    set_revision(context, list_revisions()[-1])

    assert get_error_line(run_command(environment, *arguments)).endswith("Run `fieldteller migrate`.")


@parametrize_commands("backup")
def test_schema_of_later_version_is_reported(context, environment, arguments):
    set_revision(context, "9999")

    assert "has schema 9999, from a later version" in get_error_line(run_command(environment, *arguments))


@parametrize_commands("backup")
def test_unreachable_postgresql_is_reported_without_its_password(tmp_path, arguments):
    database_url = f"postgresql://teller:hunter2@127.0.0.1:{find_free_port()}/bank"

    line = get_error_line(run_command(create_environment(tmp_path, database_url), *arguments))

    assert "DATABASE_URL" in line
    assert "hunter2" not in line


@parametrize_commands()
def test_every_command_names_an_invalid_setting(tmp_path, arguments):
    result = run_command(create_environment(tmp_path, SMTP_PORT="many"), *arguments)

    assert get_error_line(result).startswith("Error: SMTP_PORT is invalid")


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("DATABASE_URL", "mysql://teller:hunter2@127.0.0.1/bank"),
        ("DATABASE_URL", "postgresql://teller:hunter2@127.0.0.1:port/bank"),
        ("DATABASE_URL", "hunter2"),
        ("DATABASE_URL", "sqlite:///:memory:"),
        ("TRUSTED_PROXIES", "10.0.0.1, proxy"),
        ("SMTP_SECURITY", "none"),
    ],
)
def test_invalid_setting_is_named_without_its_value(tmp_path, name, value):
    line = get_error_line(run_command(create_environment(tmp_path, **{name: value}), "migrate"))

    assert line.startswith(f"Error: {name} is invalid")
    assert value not in line
