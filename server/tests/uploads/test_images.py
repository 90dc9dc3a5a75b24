from io import BytesIO

import pytest
from PIL import ExifTags, Image, PngImagePlugin

from fieldteller.errors import ApiError
from fieldteller.uploads.images import normalise_image
from tests.support.photos import encode_image


def decode_normalised(content, output_format="JPEG", max_edge_pixels=100):
    return Image.open(BytesIO(normalise_image(content, output_format, max_edge_pixels)))


def encode_rotated_photo():
    """Orientation 6 displays the stored left half at the top."""
    image = Image.new("RGB", (64, 32), "black")
    image.paste("white", (0, 0, 32, 32))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {
        ExifTags.GPS.GPSLatitudeRef: "S",
        ExifTags.GPS.GPSLatitude: (1.0, 17.0, 0.0),
    }
    return encode_image(image, exif=exif, comment="camera serial number", xmp=b"<x:xmpmeta/>")


def test_exif_orientation_is_applied():
    image = decode_normalised(encode_rotated_photo()).convert("L")

    assert (image.size, image.getpixel((16, 8)), image.getpixel((16, 56))) == ((32, 64), 255, 0)


def test_jpeg_metadata_is_removed():
    image = decode_normalised(encode_rotated_photo())

    assert {"exif", "comment", "xmp"}.isdisjoint(image.info)


def test_png_text_is_removed():
    text_chunks = PngImagePlugin.PngInfo()
    text_chunks.add_text("Author", "someone")

    assert decode_normalised(encode_image(image_format="PNG", pnginfo=text_chunks), "PNG").text == {}


@pytest.mark.parametrize(("output_format", "expected"), [("JPEG", (255, 255, 255)), ("PNG", (0, 0, 0, 0))])
def test_transparency_is_white_in_jpeg_and_kept_in_png(output_format, expected):
    content = encode_image(Image.new("RGBA", (8, 8)), "PNG")

    assert decode_normalised(content, output_format).getpixel((0, 0)) == expected


def test_16_bit_samples_are_scaled():
    content = encode_image(Image.new("I;16", (8, 8), 0x8000), "PNG")

    assert decode_normalised(content).getpixel((0, 0)) == (128, 128, 128)


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("L", "JPEG"), ("P", "PNG"), ("1", "PNG")]
)
def test_other_colour_modes_become_rgb(mode, image_format):
    assert decode_normalised(encode_image(Image.new(mode, (8, 8)), image_format)).mode == "RGB"


def test_longer_edge_is_reduced_to_maximum():
    assert decode_normalised(encode_image(Image.new("RGB", (400, 200)))).size == (100, 50)


@pytest.mark.parametrize(
    "content",
    [b"", encode_image(image_format="GIF"), encode_image(Image.linear_gradient("L"))[:-600]],
    ids=["empty", "gif", "truncated"],
)
def test_content_other_than_complete_jpeg_or_png_is_refused(content):
    with pytest.raises(ApiError, match="not a valid JPEG or PNG"):
        normalise_image(content, "JPEG", 100)
