"""A full disk or a lost database is a 503, which the app's queue retries."""

import shutil
from contextlib import contextmanager

import pytest
from sqlalchemy import create_engine, make_url, text

from tests.support.databases import POSTGRESQL_URL
from tests.support.photos import encode_image, post_upload
from tests.support.production import requires_postgresql, requires_sqlite
from tests.support.responses import get_error

UNAVAILABLE = (503, "service_unavailable")
SQLITE_MAX_PAGE_COUNT = 1_000_000


def set_max_page_count(context, page_count):
    """At its limit, SQLite fails with SQLITE_FULL, as it does on a full disk. 1 means the current size."""
    with context.database.write() as db:
        db.execute(text(f"PRAGMA max_page_count = {page_count}"))


@contextmanager
def refuse_postgresql_connections(settings):
    name = make_url(settings.get_database_url()).database
    server_url = make_url(POSTGRESQL_URL).set(drivername="postgresql+psycopg")
    engine = create_engine(server_url, isolation_level="AUTOCOMMIT")
    with engine.connect() as connection:
        connection.exec_driver_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS false")
        connection.exec_driver_sql(
            f"SELECT pg_terminate_backend(pid, 10000) FROM pg_stat_activity WHERE datname = '{name}'"
        )
        try:
            yield
        finally:
            connection.exec_driver_sql(f"ALTER DATABASE {name} ALLOW_CONNECTIONS true")
    engine.dispose()


@pytest.fixture
def batch(device, account):
    """Large enough to need new database pages."""
    return {"items": [device.sign_collection(account, 1_00) for _ in range(100)]}


@requires_sqlite
def test_batch_on_a_full_disk_is_a_503_and_stores_nothing(client, context, factory, account, batch):
    set_max_page_count(context, 1)

    assert get_error(client.post("/transactions/batch", json=batch)) == UNAVAILABLE
    assert factory.get_balance(account) == 0


@requires_sqlite
def test_retry_posts_once_after_disk_space_is_freed(client, context, factory, account, batch):
    set_max_page_count(context, 1)
    client.post("/transactions/batch", json=batch)
    set_max_page_count(context, SQLITE_MAX_PAGE_COUNT)

    client.post("/transactions/batch", json=batch)

    assert factory.get_balance(account) == 100_00


def test_upload_to_an_unwritable_directory_is_a_503(settings, device):
    settings.get_upload_directory().write_text("a file in place of the directory")

    assert get_error(post_upload(device, encode_image())) == UNAVAILABLE


@requires_sqlite
def test_collection_is_a_503_after_the_database_file_is_deleted(settings, device, account):
    settings.get_sqlite_path().unlink()

    assert get_error(device.collect_cash(account)) == UNAVAILABLE
    assert not settings.get_sqlite_path().exists()


@requires_sqlite
def test_batch_is_a_503_after_the_database_file_is_replaced(client, settings, batch):
    copy_path = shutil.copy(settings.get_sqlite_path(), settings.data_directory / "copy.db")
    copy_path.replace(settings.get_sqlite_path())

    assert get_error(client.post("/transactions/batch", json=batch)) == UNAVAILABLE


@requires_sqlite
@pytest.mark.parametrize(
    ("path", "expected_status"), [("/health", 200), ("/ready", 503), ("/admin/sign-in", 503)]
)
def test_status_after_the_database_file_is_deleted(client, settings, path, expected_status):
    settings.get_sqlite_path().unlink()

    assert client.get(path).status_code == expected_status


@requires_postgresql
def test_collection_is_a_503_while_postgresql_is_unreachable(settings, device, account):
    with refuse_postgresql_connections(settings):
        assert get_error(device.collect_cash(account)) == UNAVAILABLE


@requires_postgresql
def test_server_is_not_ready_while_postgresql_is_unreachable(client, settings):
    with refuse_postgresql_connections(settings):
        assert get_error(client.get("/ready")) == UNAVAILABLE


@requires_postgresql
def test_retry_posts_once_after_postgresql_returns(client, settings, factory, account, batch):
    with refuse_postgresql_connections(settings):
        client.post("/transactions/batch", json=batch)

    client.post("/transactions/batch", json=batch)

    assert factory.get_balance(account) == 100_00
