"""Reports an expected failure as one line on standard error."""

import sqlite3
from collections.abc import Iterator
from contextlib import contextmanager

import typer
from sqlalchemy.exc import DBAPIError


class CommandError(Exception):
    """Each argument is one line for the operator."""


@contextmanager
def report_errors() -> Iterator[None]:
    """Decorates a command, which then exits with status 1 instead of printing a traceback."""
    try:
        yield
    except (CommandError, DBAPIError, sqlite3.Error, OSError) as error:
        for line in describe_error(error):
            typer.echo(f"Error: {line}", err=True)
        raise typer.Exit(1) from None


def describe_error(error: Exception) -> list[str]:
    if isinstance(error, CommandError):
        return list(error.args)
    if isinstance(error, OSError):
        return [f"{error.filename}: {error.strerror}." if error.filename else f"{error.strerror or error}."]
    # The driver's later lines can hold the values of a row.
    cause = str(getattr(error, "orig", error)).partition("\n")[0]
    return [f"The database of DATABASE_URL or DATA_DIRECTORY cannot be used: {cause}"]
