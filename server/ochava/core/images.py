"""Decodes uploaded images and stores them as upright JPEG files without metadata."""

import os
from io import BytesIO
from pathlib import Path

from anyio import CapacityLimiter
from PIL import Image, ImageOps

from ochava.core.body_limit import MAX_FILE_BYTES
from ochava.core.errors import FieldError, TooLargeError

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_PIXEL_COUNT = 50_000_000
JPEG_QUALITY = 82
# Bounds memory: a decoded image takes up to 200 MB.
IMAGE_WORKER_LIMITER = CapacityLimiter(2)


def decode_image(content: bytes, *, max_side: int) -> Image.Image:
    too_large = TooLargeError(
        code="image_too_large",
        message=f"An image has at most {MAX_FILE_BYTES} bytes and {MAX_PIXEL_COUNT} pixels.",
    )
    try:
        source = Image.open(BytesIO(content), formats=ACCEPTED_FORMATS)
        if len(content) > MAX_FILE_BYTES or source.width * source.height > MAX_PIXEL_COUNT:
            raise too_large
        source.thumbnail((max_side, max_side))
        upright = ImageOps.exif_transpose(source).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise too_large from error
    except (OSError, SyntaxError, ValueError) as error:
        raise FieldError(
            "file", code="invalid_image", message="The file is not a JPEG, PNG or WebP image."
        ) from error
    # Pasting onto a new canvas flattens transparency and leaves all metadata behind.
    image = Image.new("RGB", upright.size, "white")
    image.paste(upright, mask=upright)
    return image


def write_jpeg(image: Image.Image, path: Path) -> None:
    """Write and sync the file, so that it is on disk before the row that names it commits."""
    path.parent.mkdir(parents=True, exist_ok=True)
    with path.open("wb") as file:
        image.save(file, "JPEG", quality=JPEG_QUALITY, optimize=True)
        file.flush()
        os.fsync(file.fileno())
