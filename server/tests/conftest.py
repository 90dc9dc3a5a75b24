import secrets
from contextlib import contextmanager

import pytest
from fastapi.testclient import TestClient

from fieldteller.app import create_app
from fieldteller.settings import Settings
from tests.support.databases import create_database_copy, create_template_database
from tests.support.factories import Factory
from tests.support.mailer import FakeMailer


@pytest.fixture(scope="session")
def template_database_url(tmp_path_factory):
    with create_template_database(tmp_path_factory.mktemp("template")) as url:
        yield url


@pytest.fixture(scope="session")
def open_settings(template_database_url, tmp_path_factory):
    """Return a context manager that yields settings for a new, migrated database."""

    @contextmanager
    def open_new_settings():
        data_directory = tmp_path_factory.mktemp("data")
        with create_database_copy(template_database_url, data_directory) as database_url:
            yield Settings(
                data_directory=data_directory,
                database_url=database_url,
                public_url="https://testserver",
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


@pytest.fixture
def client(settings, mailer):
    """An anonymous client."""
    with TestClient(create_app(settings, mailer), base_url=settings.public_url) as test_client:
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
def account(factory):
    """An empty, active account of a customer in the default branch."""
    return factory.create_account()
