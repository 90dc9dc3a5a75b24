import pytest

from tests.support.back_office import Browser, add_administrator


@pytest.fixture
def administrator(factory):
    return add_administrator(factory)


@pytest.fixture
def browser(client, administrator):
    """A signed-in administrator's browser."""
    return Browser(client.app, administrator)


@pytest.fixture
def anonymous_browser(client):
    return Browser(client.app)
