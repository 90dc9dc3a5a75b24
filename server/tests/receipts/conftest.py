import pytest

from tests.support.receipts import create_receipt_path


@pytest.fixture
def signed_collection(device, account):
    """A collection that the device has approved and not sent."""
    return device.sign_collection(account, 150_00, reference="Till 2")


@pytest.fixture
def receipt_path(signed_collection):
    return create_receipt_path(signed_collection)
