import secrets
from contextlib import closing, contextmanager, nullcontext
from unittest.mock import patch

import pytest
from fastapi.testclient import TestClient

from fieldteller.app import create_app
from fieldteller.settings import Settings
from tests.support.databases import POSTGRESQL_URL, PostgresqlDatabases, SqliteDatabases
from tests.support.factories import Factory
from tests.support.mailer import FakeMailer

PUBLIC_URL = "https://testserver"


@pytest.fixture(scope="session", autouse=True)
def disable_scheduled_jobs():
    """Tests call the jobs directly. After a jump in time, a scheduler would enumerate every missed run."""
    with patch("fieldteller.app.create_scheduler"):
        yield


@pytest.fixture(scope="session", autouse=True)
def disable_background_checkpoints():
    """Their statements would be counted by the tests that count a request's."""
    with patch("fieldteller.app.run_background_checkpoints", nullcontext):
        yield


@pytest.fixture(scope="session")
def databases(tmp_path_factory):
    databases = (
        PostgresqlDatabases() if POSTGRESQL_URL else SqliteDatabases(tmp_path_factory.mktemp("template"))
    )
    with closing(databases):
        yield databases


@pytest.fixture(scope="session")
def open_settings(databases, tmp_path_factory):
    """Return a context manager that yields settings for a new, migrated database."""

    @contextmanager
    def open_new_settings():
        data_directory = tmp_path_factory.mktemp("data")
        with databases.open_database(data_directory) as database_url:
            yield Settings(
                data_directory=data_directory,
                database_url=database_url,
                public_url=PUBLIC_URL,
                secret_key=secrets.token_urlsafe(48),
                enrolment_secret=secrets.token_urlsafe(48),
            )

    return open_new_settings


@pytest.fixture
def settings(open_settings):
    with open_settings() as new_settings:
        yield new_settings


@pytest.fixture
def mailer():
    return FakeMailer()


@pytest.fixture(scope="session")
def shared_app(tmp_path_factory):
    """Shared, because FastAPI analyses each route on first use, which takes longer than most tests."""
    settings = Settings(
        data_directory=tmp_path_factory.mktemp("unused"), database_url=None, public_url=PUBLIC_URL
    )
    return create_app(settings, FakeMailer())


@pytest.fixture
def client(shared_app, settings, mailer):
    """An anonymous client of the shared routes, with the state of a new application."""
    new_state = create_app(settings, mailer).state
    for name in new_state:
        shared_app.state[name] = new_state[name]
    with TestClient(shared_app, base_url=settings.public_url) as test_client:
        yield test_client


@pytest.fixture
def context(client):
    return client.app.state.context


@pytest.fixture
def factory(client):
    return Factory(client)


@pytest.fixture
def device(factory):
    """A signed-in, enrolled agent of the default branch."""
    return factory.create_device()


@pytest.fixture
def supervisor(factory):
    """A signed-in supervisor of the default branch."""
    return factory.create_supervisor_device()


@pytest.fixture
def account(factory):
    """An empty, active account of a customer in the default branch."""
    return factory.create_account()


@pytest.fixture
def collection(device, account):
    """A posted collection of 200.00, by `device` into `account`."""
    return device.collect_cash(account, 200_00).json()
