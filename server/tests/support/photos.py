"""Encodes photos, and uploads them through the API."""

from io import BytesIO

from PIL import Image


def encode_image(image=None, image_format="JPEG", **options):
    output = BytesIO()
    (image or Image.new("RGB", (16, 16), "teal")).save(output, image_format, **options)
    return output.getvalue()


def post_upload(device, content, **form_fields):
    files = {"file": ("photo.jpg", content, "image/jpeg")}
    return device.request("POST", "/uploads", files=files, data=form_fields)


def upload_photo(device):
    return post_upload(device, encode_image()).json()["url"]
