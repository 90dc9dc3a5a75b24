"""The `fieldteller` command."""

import os

import typer

from fieldteller.cli.administrators import run_create_admin
from fieldteller.cli.imports import run_import_customers
from fieldteller.cli.maintenance import run_backup, run_migrate, run_verify_ledger
from fieldteller.cli.serve import run_serve

OWNER_ONLY_UMASK = 0o077

app = typer.Typer(no_args_is_help=True, add_completion=False, pretty_exceptions_show_locals=False)


@app.callback()
def restrict_file_permissions() -> None:
    """Run and maintain a FieldTeller server. Settings are read from environment variables."""
    os.umask(OWNER_ONLY_UMASK)


app.command("migrate")(run_migrate)
app.command("serve")(run_serve)
app.command("create-admin")(run_create_admin)
app.command("import-customers")(run_import_customers)
app.command("verify-ledger")(run_verify_ledger)
app.command("backup")(run_backup)
