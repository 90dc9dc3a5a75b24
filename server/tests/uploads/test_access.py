import pytest

from tests.support.photos import upload_photo
from tests.support.responses import get_error
from tests.support.submissions import approve_submission, submit_merchant, submit_opening


def test_reading_photo_needs_token(client, device):
    assert client.get(upload_photo(device)).status_code == 401


def test_unreferenced_photo_is_hidden_from_supervisor(factory, device):
    assert factory.create_supervisor_device().get(upload_photo(device)).status_code == 404


def test_submitted_photo_is_hidden_from_another_agent(factory, device, account):
    url = submit_merchant(device, account)["shopPhotoUrl"]

    assert factory.create_device().get(url).status_code == 404


def test_submitted_photo_is_hidden_from_supervisor_of_another_branch(factory, device, account):
    url = submit_merchant(device, account)["shopPhotoUrl"]
    supervisor = factory.create_supervisor_device(branch=factory.create_branch())

    assert get_error(supervisor.get(url)) == (404, "not_found")


def test_submitted_photo_is_visible_to_covering_supervisor(factory, device, account):
    url = submit_merchant(device, account)["shopPhotoUrl"]
    supervisor = factory.create_supervisor_device(branch=factory.create_branch())
    factory.update_record(factory.default_branch, covering_supervisor_id=supervisor.agent.id)

    assert supervisor.get(url).status_code == 200


@pytest.mark.parametrize(("field", "expected_status_code"), [("photoUrl", 200), ("idFrontUrl", 404)])
def test_branch_agent_sees_only_customer_photo_of_approved_opening(
    factory, device, field, expected_status_code
):
    opening = submit_opening(device, factory.create_customer().id)
    approve_submission(factory.create_supervisor_device(), opening)

    assert factory.create_device().get(opening[field]).status_code == expected_status_code


def test_customer_photo_is_hidden_from_another_branch(factory, device):
    opening = submit_opening(device, factory.create_customer().id)
    approve_submission(factory.create_supervisor_device(), opening)

    assert factory.create_device(branch=factory.create_branch()).get(opening["photoUrl"]).status_code == 404
