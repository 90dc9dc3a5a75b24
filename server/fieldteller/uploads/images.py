"""Turns untrusted bytes into an upright image without metadata."""

from io import BytesIO
from typing import Literal

from PIL import Image, ImageOps

from fieldteller.errors import ApiError, ErrorCode

MAX_IMAGE_BYTE_COUNT = 10 * 1024 * 1024
MAX_PIXEL_COUNT = 40_000_000
JPEG_QUALITY = 80


def normalise_image(content: bytes, output_format: Literal["JPEG", "PNG"], max_edge_pixels: int) -> bytes:
    """Re-encode JPEG or PNG `content`, reduced to `max_edge_pixels`. Only PNG output keeps transparency."""
    if len(content) > MAX_IMAGE_BYTE_COUNT:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, f"the file exceeds {MAX_IMAGE_BYTE_COUNT} bytes")
    try:
        image = _decode_image(content, max_edge_pixels)
    except Image.DecompressionBombError as error:
        raise ApiError(ErrorCode.IMAGE_TOO_LARGE, f"the image exceeds {MAX_PIXEL_COUNT} pixels") from error
    except Exception as error:
        # Pillow's decoders report malformed content with many exception types.
        raise ApiError(ErrorCode.INVALID_IMAGE, "the file is not a valid JPEG or PNG image") from error

    # A new image receives only the pixels, so no EXIF, XMP, comment or text chunk survives.
    output = BytesIO()
    if output_format == "PNG":
        Image.frombytes("RGBA", image.size, image.tobytes()).save(output, "PNG", optimize=True)
    else:
        opaque_image = Image.new("RGB", image.size, "white")
        opaque_image.paste(image, mask=image)
        opaque_image.save(output, "JPEG", quality=JPEG_QUALITY, optimize=True)
    return output.getvalue()


def _decode_image(content: bytes, max_edge_pixels: int) -> Image.Image:
    """Return upright RGBA pixels. The size is read from the header, before any pixel is decoded."""
    image: Image.Image = Image.open(BytesIO(content), formats=["JPEG", "PNG"])
    if image.width * image.height > MAX_PIXEL_COUNT:
        raise Image.DecompressionBombError
    if image.mode == "I;16":
        # `convert` clips 16-bit samples instead of scaling them.
        image = image.point(lambda sample: sample / 256)
    if image.mode != "RGB":
        image = image.convert("RGBA")
    image.thumbnail((max_edge_pixels, max_edge_pixels), Image.Resampling.LANCZOS)
    return ImageOps.exif_transpose(image).convert("RGBA")
