"""Validation and re-encoding of chat photos. The uploaded bytes are never stored."""

import subprocess
import sys
from io import BytesIO

from django.core.files.base import ContentFile, File
from PIL import Image

from cabas.support import photo_encoder
from cabas.support.errors import (
    InvalidPhotoError,
    PhotoFileTooLargeError,
    PhotoResolutionTooHighError,
)

MAX_PHOTO_BYTES = 10 * 1024 * 1024
MAX_PHOTO_PIXELS = 50_000_000
ENCODER_TIMEOUT_SECONDS = 20


def reencode_photo(upload: File[bytes]) -> ContentFile[bytes]:
    """Return `upload` as `photo_encoder` encodes it.

    The encoder runs as a child process, because decoding can take more memory than a whole worker.
    """
    if upload.size > MAX_PHOTO_BYTES:
        raise PhotoFileTooLargeError
    content = upload.read()
    _check_header(content)
    result = subprocess.run(
        [sys.executable, "-P", photo_encoder.__file__],
        input=content,
        stdout=subprocess.PIPE,
        timeout=ENCODER_TIMEOUT_SECONDS,
    )
    if result.returncode == photo_encoder.DECODING_ERROR_EXIT_CODE:
        raise InvalidPhotoError
    result.check_returncode()
    return ContentFile(result.stdout, name="photo.jpg")


def _check_header(content: bytes) -> None:
    try:
        image = Image.open(BytesIO(content), formats=photo_encoder.ACCEPTED_FORMATS)
    except Image.DecompressionBombError as error:
        raise PhotoResolutionTooHighError from error
    except photo_encoder.DECODING_ERRORS as error:
        raise InvalidPhotoError from error
    if image.width * image.height > MAX_PHOTO_PIXELS:
        raise PhotoResolutionTooHighError
