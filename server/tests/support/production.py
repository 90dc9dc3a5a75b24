"""Runs the `fieldteller` command, in this process or as a server process."""

import json
import os
import secrets
import socket
import ssl
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from tempfile import TemporaryFile

import httpx2
import pytest
from typer.testing import CliRunner

from fieldteller.cli import app
from fieldteller.settings import Settings
from tests.support.certificates import LOOPBACK_HOST
from tests.support.databases import POSTGRESQL_URL

STARTUP_TIMEOUT_SECONDS = 120
POLL_INTERVAL_SECONDS = 0.05

requires_sqlite = pytest.mark.skipif(bool(POSTGRESQL_URL), reason="applies to SQLite only")
requires_postgresql = pytest.mark.skipif(not POSTGRESQL_URL, reason="TEST_DATABASE_URL is not set")


def create_environment(data_directory, database_url="", **overrides):
    """Return every setting's variable, so that none is inherited. An empty one counts as unset."""
    return {
        **{name.upper(): "" for name in Settings.model_fields},
        "DATA_DIRECTORY": str(data_directory),
        "DATABASE_URL": database_url,
        "PUBLIC_URL": "https://field.bank.example",
        "SECRET_KEY": secrets.token_hex(32),
        "ENROLMENT_SECRET": secrets.token_hex(32),
        "TRUSTED_PROXIES": LOOPBACK_HOST,
        "SMTP_HOST": LOOPBACK_HOST,
        "SMTP_PORT": str(find_free_port()),
        "MAIL_FROM": "fieldteller@bank.example",
        **overrides,
    }


def run_command(environment, *arguments, standard_input=None):
    """Let an unhandled exception fail the test, and restore the umask that the command sets."""
    previous_umask = os.umask(0o022)
    try:
        return CliRunner().invoke(
            app, list(map(str, arguments)), env=environment, input=standard_input, catch_exceptions=False
        )
    finally:
        os.umask(previous_umask)


def find_free_port():
    with socket.create_server((LOOPBACK_HOST, 0)) as listener:
        return listener.getsockname()[1]


class ServerProcess:
    def __init__(self, client, log_file):
        self.client = client
        self._log_file = log_file

    def read_log(self):
        descriptor = self._log_file.fileno()
        return os.pread(descriptor, os.fstat(descriptor).st_size, 0).decode()

    def wait_for_log_record(self, **expected_values):
        """A request is logged after its response is sent."""
        deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            for line in self.read_log().split("\n")[:-1]:
                if expected_values.items() <= (record := json.loads(line)).items():
                    return record
            time.sleep(POLL_INTERVAL_SECONDS)
        raise TimeoutError(f"no log record has {expected_values}:\n{self.read_log()}")


@contextmanager
def run_server(environment, *options, command=(sys.executable, "-m", "fieldteller")):
    """Run `serve` on a free loopback port. The client verifies TLS_CERTIFICATE_FILE, if it is set."""
    port = find_free_port()
    certificate_path = environment["TLS_CERTIFICATE_FILE"] or None
    client = httpx2.Client(
        base_url=f"{'https' if certificate_path else 'http'}://{LOOPBACK_HOST}:{port}",
        verify=ssl.create_default_context(cafile=certificate_path),
        trust_env=False,
        timeout=STARTUP_TIMEOUT_SECONDS,
    )
    with TemporaryFile("a+") as log_file:
        process = subprocess.Popen(
            [*command, "serve", "--port", str(port), *options],
            env={**os.environ, **environment},
            cwd=environment["DATA_DIRECTORY"],
            stdout=log_file,
            stderr=log_file,
        )
        try:
            server = ServerProcess(client, log_file)
            _wait_until_listening(process, server)
            yield server
        finally:
            client.close()
            process.terminate()
            process.wait()


def _wait_until_listening(process, server):
    deadline = time.monotonic() + STARTUP_TIMEOUT_SECONDS
    while process.poll() is None and time.monotonic() < deadline:
        with suppress(httpx2.ConnectError):
            server.client.get("/health")
            return
        time.sleep(POLL_INTERVAL_SECONDS)
    raise RuntimeError(f"the server did not start:\n{server.read_log()}")
