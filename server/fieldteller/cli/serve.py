"""The `serve` command."""

import socket
from typing import Annotated

import typer
from sqlalchemy.exc import DBAPIError

from fieldteller.cli.environment import load_settings, open_database
from fieldteller.cli.errors import CommandError, describe_error, report_errors
from fieldteller.production.checks import list_setting_problems
from fieldteller.settings import Settings


@report_errors()
def run_serve(
    host: Annotated[str, typer.Option(help="The address to listen on.")] = "127.0.0.1",
    port: Annotated[int, typer.Option(min=1, max=65535, help="The port to listen on.")] = 8000,
    worker_count: Annotated[int, typer.Option("--workers", min=1, help="The number of processes.")] = 1,
) -> None:
    """Serve the API and the back office, with a certificate or behind a proxy that terminates TLS."""
    settings = load_settings()
    problems = [*list_setting_problems(settings), *_list_database_problems(settings)]
    if problems:
        raise CommandError(*problems)
    _check_listen_address(host, port)
    # Importing every route takes over a second, which the other commands do not need.
    from fieldteller.production.server import run_server

    run_server(settings, host, port, worker_count)


def _list_database_problems(settings: Settings) -> list[str]:
    try:
        with open_database(settings):
            return []
    except (CommandError, DBAPIError, OSError) as error:
        return describe_error(error)


def _check_listen_address(host: str, port: int) -> None:
    """Uvicorn would log this failure as an exception, whose text the logs omit."""
    try:
        socket.create_server((host, port), family=socket.AF_INET6 if ":" in host else socket.AF_INET).close()
    except OSError as error:
        raise CommandError(f"Cannot listen on --host {host} --port {port}: {error.strerror}.") from None
