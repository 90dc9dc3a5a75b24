from contextlib import contextmanager
from datetime import timedelta
from io import BytesIO
from pathlib import Path
from unittest.mock import patch
from uuid import uuid4

import pytest
import time_machine
from PIL import ExifTags, Image

from fieldteller.clock import get_utc_now
from fieldteller.uploads import service
from fieldteller.uploads.images import MAX_IMAGE_BYTE_COUNT
from fieldteller.uploads.models import Upload
from fieldteller.uploads.service import delete_unreferenced_uploads, get_upload_id
from tests.support.concurrency import run_concurrently
from tests.support.photos import encode_image, post_upload, upload_photo
from tests.support.responses import get_error, get_field_error
from tests.support.submissions import (
    create_merchant_body,
    submit_merchant,
)


def count_files(settings):
    return len(list(settings.get_upload_directory().rglob("*.jpg")))


def test_photo_is_served_as_uncacheable_jpeg(device):
    response = device.get(upload_photo(device))

    assert (response.headers["content-type"], response.headers["cache-control"]) == ("image/jpeg", "no-store")


def test_supervisor_sees_photo_upright_and_without_exif(factory, device, account):
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "S"}
    url = post_upload(device, encode_image(Image.new("RGB", (40, 20)), exif=exif)).json()["url"]
    submit_merchant(device, account, shopPhotoUrl=url)

    image = Image.open(BytesIO(factory.create_supervisor_device().get(url).content))

    assert (image.size, dict(image.getexif())) == ((20, 40), {})


def test_text_file_named_jpg_is_refused(device):
    assert get_error(post_upload(device, b"This is not a photo.")) == (415, "invalid_image")


def test_file_of_exactly_10_megabytes_is_accepted(device):
    assert post_upload(device, encode_image().ljust(MAX_IMAGE_BYTE_COUNT, b"\0")).status_code == 201


def test_file_above_10_megabytes_is_refused(device):
    content = encode_image().ljust(MAX_IMAGE_BYTE_COUNT + 1, b"\0")

    assert get_error(post_upload(device, content)) == (413, "image_too_large")


def test_image_above_40_megapixels_is_refused(device):
    content = encode_image(Image.new("1", (8000, 5001)), "PNG")

    assert get_error(post_upload(device, content)) == (413, "image_too_large")


def test_request_without_file_is_refused(device):
    assert get_error(device.post("/uploads")) == (422, "invalid_request")


def test_upload_needs_token(client):
    assert client.post("/uploads", files={"file": ("photo.jpg", encode_image())}).status_code == 401


def test_concurrent_retries_store_one_file(settings, device):
    upload_id = str(uuid4())

    responses = run_concurrently(lambda _: post_upload(device, encode_image(), id=upload_id), range(3))

    assert ({response.json()["url"] for response in responses}, count_files(settings)) == (
        {f"/uploads/{upload_id}"},
        1,
    )


def test_same_id_with_different_content_is_conflict(device):
    upload_id = post_upload(device, encode_image()).json()["id"]

    assert get_error(post_upload(device, encode_image(image_format="PNG"), id=upload_id)) == (
        409,
        "id_conflict",
    )


def test_same_id_from_another_agent_is_conflict(factory, device):
    upload_id = post_upload(device, encode_image()).json()["id"]

    assert get_error(post_upload(factory.create_device(), encode_image(), id=upload_id)) == (
        409,
        "id_conflict",
    )


@pytest.mark.parametrize(("age_hours", "expected_count"), [(23, 1), (25, 0)])
def test_unreferenced_upload_is_deleted_after_one_day(factory, context, device, age_hours, expected_count):
    upload_photo(device)

    with time_machine.travel(get_utc_now() + timedelta(hours=age_hours)):
        delete_unreferenced_uploads(context)

    assert (factory.count_rows(Upload), count_files(context.settings)) == (expected_count, expected_count)


def test_referenced_upload_is_kept(context, device, account):
    url = submit_merchant(device, account)["shopPhotoUrl"]

    with time_machine.travel(get_utc_now() + timedelta(days=2)):
        delete_unreferenced_uploads(context)

    assert device.get(url).status_code == 200


def test_retry_stores_the_file_after_a_commit_whose_acknowledgement_is_lost(context, device):
    upload_id = str(uuid4())
    write = context.database.write

    @contextmanager
    def commit_then_fail():
        with write() as db:
            yield db
        raise ConnectionResetError

    with patch.object(context.database, "write", commit_then_fail):
        post_upload(device, encode_image(), id=upload_id)

    url = post_upload(device, encode_image(), id=upload_id).json()["url"]

    assert device.get(url).status_code == 200


def test_file_is_never_written_without_the_row_that_expires_it(factory, device, monkeypatch):
    row_counts = []

    async def record_row_count(_path, _content):
        row_counts.append(factory.count_rows(Upload))

    monkeypatch.setattr(service, "write_file", record_row_count)

    upload_photo(device)

    assert row_counts == [1]


def test_interrupted_clean_up_is_completed_by_the_next_run(context, device):
    upload_photo(device)

    with time_machine.travel(get_utc_now() + timedelta(days=2)):
        with patch.object(Path, "unlink", side_effect=PermissionError), pytest.raises(PermissionError):
            delete_unreferenced_uploads(context)
        delete_unreferenced_uploads(context)

    assert count_files(context.settings) == 0


def test_expired_upload_cannot_be_submitted(factory, device, account):
    body = create_merchant_body(device, account)
    upload = Upload(id=get_upload_id(body["shopPhotoUrl"]))
    factory.update_record(upload, created_at=get_utc_now() - timedelta(hours=25))

    assert get_field_error(device.post("/merchants", body)) == ("shopPhotoUrl", "unknown_upload")
