"""The `create-admin` command."""

import sys
from typing import Annotated

import typer
from pydantic import TypeAdapter, ValidationError

from fieldteller.administrators.schemas import AdministratorFields
from fieldteller.administrators.service import create_administrator
from fieldteller.auth.hashing import hash_secret
from fieldteller.auth.schemas import MAX_PASSWORD_LENGTH, MIN_PASSWORD_LENGTH, NewPassword
from fieldteller.cli.environment import load_settings, open_database
from fieldteller.cli.errors import CommandError, report_errors
from fieldteller.errors import InvalidFieldError


@report_errors()
def run_create_admin(
    name: Annotated[str, typer.Option(help="The administrator's full name.")],
    email: Annotated[str, typer.Option(help="The address that receives sign-in codes.")],
) -> None:
    """Create a back-office administrator. The password is prompted for, or read from standard input."""
    fields = _parse_fields(name, email)
    with open_database(load_settings()) as database:
        password_hash = hash_secret(_read_password())
        try:
            with database.write() as db:
                create_administrator(db, fields, password_hash)
        except InvalidFieldError as error:
            raise CommandError(f"--{error.field} is invalid: {error.message}.") from None
    typer.echo(f"Created the administrator {fields.email}.")


def _parse_fields(name: str, email: str) -> AdministratorFields:
    try:
        return AdministratorFields(name=name, email=email)
    except ValidationError as error:
        problems = [
            f"--{issue['loc'][0]} is invalid: {issue['msg'].rstrip('.')}." for issue in error.errors()
        ]
        raise CommandError(*problems) from None


def _read_password() -> str:
    if sys.stdin.isatty():
        password = typer.prompt("Password", hide_input=True, confirmation_prompt=True)
    else:
        password = sys.stdin.readline().rstrip("\r\n")
    try:
        return TypeAdapter[str](NewPassword).validate_python(password)
    except ValidationError:
        raise CommandError(
            f"The password must have {MIN_PASSWORD_LENGTH} to {MAX_PASSWORD_LENGTH} characters."
        ) from None
