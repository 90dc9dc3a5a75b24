"""The tests of one module share a database, and each `Scenario` works in a branch of its own."""

import pytest
from fastapi.testclient import TestClient

from fieldteller.app import create_app
from fieldteller.bank.service import set_logo
from tests.support.factories import Factory
from tests.support.mailer import FakeMailer
from tests.support.photos import encode_image


@pytest.fixture(scope="module")
def client(open_settings):
    """Returns an unhandled exception as the 500 response that a real client would get."""
    with open_settings() as settings:
        app = create_app(settings, FakeMailer())
        with TestClient(app, base_url=settings.public_url, raise_server_exceptions=False) as test_client:
            yield test_client


@pytest.fixture(scope="module")
def factory(client):
    with client.app.state.context.database.write() as db:
        set_logo(db, encode_image(image_format="PNG"))
    return Factory(client)
