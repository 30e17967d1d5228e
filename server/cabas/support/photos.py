"""Validation and re-encoding of chat photos. The uploaded bytes are never stored."""

from io import BytesIO

from django.core.files.base import ContentFile, File
from PIL import Image, ImageOps

from cabas.support.errors import (
    InvalidPhotoError,
    PhotoFileTooLargeError,
    PhotoResolutionTooHighError,
)

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXELS = 50_000_000
ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
MAX_STORED_SIZE = (1600, 1600)
JPEG_QUALITY = 82


def reencode_photo(upload: File[bytes]) -> ContentFile[bytes]:
    """Return `upload` as an upright JPEG within `MAX_STORED_SIZE`, without metadata."""
    if upload.size > MAX_PHOTO_BYTES:
        raise PhotoFileTooLargeError
    try:
        # Image.open reads the header only, so the pixel count is checked before decoding.
        with Image.open(upload, formats=ACCEPTED_FORMATS) as image:
            if image.width * image.height > MAX_PHOTO_PIXELS:
                raise PhotoResolutionTooHighError
            image.thumbnail(MAX_STORED_SIZE, reducing_gap=1)
            upright_image = ImageOps.exif_transpose(image).convert("RGBA")
    except Image.DecompressionBombError as error:
        raise PhotoResolutionTooHighError from error
    except (OSError, SyntaxError, ValueError) as error:
        raise InvalidPhotoError from error

    # A new image has no metadata, and gives transparent pixels a white background.
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return ContentFile(output.getvalue(), name="photo.jpg")
