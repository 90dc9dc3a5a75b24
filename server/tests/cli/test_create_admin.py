import pytest
from sqlalchemy import select

from fieldteller.administrators.models import Administrator
from fieldteller.auth.hashing import verify_secret
from tests.support.factories import PASSWORD
from tests.support.production import run_command


def create_admin(environment, *options, email="ruth@bank.example", password=PASSWORD):
    arguments = ["create-admin", "--name", "Ruth Njeri", "--email", email, *options]
    return run_command(environment, *arguments, standard_input=f"{password}\n")


def test_create_admin_reads_the_password_from_standard_input(context, environment):
    result = create_admin(environment)

    assert result.output == "Created the administrator ruth@bank.example.\n"
    with context.database.read() as db:
        assert verify_secret(PASSWORD, db.scalar(select(Administrator.password_hash)))


def test_create_admin_has_no_password_option(factory, environment):
    assert create_admin(environment, "--password", PASSWORD).exit_code == 2
    assert factory.count_rows(Administrator) == 0


@pytest.mark.parametrize("password", ["", "too short", "x" * 129], ids=["empty", "short", "long"])
def test_create_admin_rejects_a_password_of_invalid_length(factory, environment, password):
    result = create_admin(environment, password=password)

    assert result.stderr == "Error: The password must have 10 to 128 characters.\n"
    assert factory.count_rows(Administrator) == 0


def test_create_admin_rejects_an_invalid_email(environment):
    assert create_admin(environment, email="ruth").stderr.startswith("Error: --email is invalid")


def test_create_admin_rejects_a_taken_email(factory, environment):
    create_admin(environment)

    result = create_admin(environment, email="Ruth@bank.example")

    assert result.stderr == "Error: --email is invalid: an administrator with this email exists.\n"
    assert factory.count_rows(Administrator) == 1
