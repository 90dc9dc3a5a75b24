import pytest

from fieldteller.app import MAX_BODY_BYTE_COUNT
from fieldteller.uploads.routes import MAX_UPLOAD_BODY_BYTE_COUNT
from tests.support.responses import get_error

OVERSIZED_BODY = b" " * (MAX_BODY_BYTE_COUNT + 1)


@pytest.mark.parametrize("content", [OVERSIZED_BODY, iter([OVERSIZED_BODY])], ids=["declared", "chunked"])
def test_oversized_body_is_refused_in_the_error_format(client, content):
    response = client.post("/auth/login", content=content, headers={"Content-Type": "application/json"})

    assert get_error(response) == (413, "payload_too_large")


def test_body_above_a_route_limit_is_refused_in_the_error_format(device):
    response = device.request("POST", "/uploads", files={"file": bytes(MAX_UPLOAD_BODY_BYTE_COUNT)})

    assert get_error(response) == (413, "payload_too_large")


def test_oversized_form_is_refused_with_a_back_office_page(client):
    response = client.post("/admin/sign-in", data={"email": "a" * MAX_BODY_BYTE_COUNT})

    assert response.status_code == 413
    assert "That file is too large" in response.text
