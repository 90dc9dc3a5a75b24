import errno
import shutil
import sqlite3
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing, contextmanager
from queue import Queue
from threading import Event

import pytest
from fastapi.testclient import TestClient
from sqlalchemy import text

from fieldteller.app import create_app
from fieldteller.migrations.runner import list_revisions
from tests.support.device import Device
from tests.support.photos import upload_photo
from tests.support.production import create_environment, requires_sqlite, run_command

WRITER_COUNT = 4
TIMEOUT_SECONDS = 60


@pytest.fixture
def backup_directory(tmp_path):
    return tmp_path / "backup"


@pytest.fixture
def photo_url(device):
    return upload_photo(device)


@contextmanager
def post_collections_continuously(device, account):
    """Yield a queue of the ids that the server has acknowledged."""
    posted_ids = Queue()
    is_stopped = Event()

    def post_until_stopped():
        while not is_stopped.is_set():
            posted_ids.put(device.collect_cash(account, 1_00).raise_for_status().json()["id"])

    with ThreadPoolExecutor(WRITER_COUNT) as executor:
        futures = [executor.submit(post_until_stopped) for _ in range(WRITER_COUNT)]
        try:
            yield posted_ids
        finally:
            is_stopped.set()
    for future in futures:
        future.result()


@contextmanager
def connect_to_restored_server(device, backup_directory):
    """Yield the same phone, on a server whose data directory is the backup."""
    changes = {"data_directory": backup_directory, "database_url": None}
    settings = device.context.settings.model_copy(update=changes)
    with TestClient(create_app(settings, device.context.mailer)) as client:
        yield Device(client, device.agent, device.session_id, device.enrolment)


@pytest.fixture
def ids_posted_before_backup(environment, device, account, backup_directory):
    with post_collections_continuously(device, account) as posted_ids:
        earlier_ids = [posted_ids.get(timeout=TIMEOUT_SECONDS) for _ in range(10)]
        assert run_command(environment, "backup", backup_directory).exit_code == 0
    return earlier_ids


@requires_sqlite
@pytest.mark.usefixtures("ids_posted_before_backup")
def test_backup_taken_under_load_passes_verify_ledger(backup_directory):
    result = run_command(create_environment(backup_directory), "verify-ledger")

    assert (result.exit_code, result.stdout) == (0, "The ledger is consistent.\n")


@requires_sqlite
def test_restored_backup_serves_every_earlier_collection(device, backup_directory, ids_posted_before_backup):
    with connect_to_restored_server(device, backup_directory) as restored_device:
        responses = [restored_device.get(f"/transactions/{posted}") for posted in ids_posted_before_backup]

    assert {response.status_code for response in responses} == {200}


@requires_sqlite
@pytest.mark.usefixtures("ids_posted_before_backup")
def test_verify_ledger_fails_on_a_backup_with_one_altered_balance(account, backup_directory):
    with closing(sqlite3.connect(backup_directory / "fieldteller.db")) as connection, connection:
        connection.execute(
            "UPDATE ledger_accounts SET balance_minor = balance_minor + 1 WHERE id = ?", [account.id]
        )

    result = run_command(create_environment(backup_directory), "verify-ledger")

    assert result.exit_code == 1
    assert result.stdout.startswith(f"ledger account {account.id} has balance_minor")


@requires_sqlite
def test_restored_backup_serves_the_uploads(environment, device, photo_url, backup_directory):
    run_command(environment, "backup", backup_directory)

    with connect_to_restored_server(device, backup_directory) as restored_device:
        assert restored_device.get(photo_url).content == device.get(photo_url).raise_for_status().content


@requires_sqlite
@pytest.mark.usefixtures("photo_url")
def test_only_the_owner_can_read_a_backup(environment, backup_directory):
    run_command(environment, "backup", backup_directory)

    paths = [backup_directory, *backup_directory.rglob("*")]
    assert {path.stat().st_mode & 0o777 for path in paths} == {0o700, 0o600}


@requires_sqlite
@pytest.mark.usefixtures("photo_url")
def test_failed_backup_leaves_no_directory(environment, backup_directory, monkeypatch):
    def raise_disk_full(*_paths):
        raise OSError(errno.ENOSPC, "No space left on device")

    monkeypatch.setattr(shutil, "copyfile", raise_disk_full)

    result = run_command(environment, "backup", backup_directory)

    assert result.stderr == "Error: No space left on device.\n"
    assert list(backup_directory.parent.iterdir()) == []


@requires_sqlite
def test_backup_accepts_an_outdated_schema(context, environment, backup_directory):
    with context.database.write() as db:
        db.execute(text("UPDATE alembic_version SET version_num = :first"), {"first": list_revisions()[-1]})

    assert run_command(environment, "backup", backup_directory).exit_code == 0


@requires_sqlite
def test_backup_refuses_an_existing_directory(environment, tmp_path):
    result = run_command(environment, "backup", tmp_path)

    assert result.stderr == f"Error: {tmp_path} exists. Name a new directory.\n"


def test_backup_points_to_pg_dump_on_postgresql(tmp_path, backup_directory):
    result = run_command(
        create_environment(tmp_path, "postgresql://127.0.0.1/bank"), "backup", backup_directory
    )

    assert result.exit_code == 1
    assert "pg_dump" in result.stderr
