import pytest


@pytest.fixture
def failed_collection(factory, device):
    return device.collect_cash(factory.create_account(status="frozen"), 90_00).json()["transaction"]
