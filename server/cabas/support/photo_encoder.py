"""A program that re-encodes the image on its standard input to its standard output."""

import sys
from io import BytesIO
from math import ceil

from PIL import Image, ImageOps

ACCEPTED_FORMATS = ("JPEG", "PNG", "WEBP")
DECODING_ERRORS = (OSError, SyntaxError, ValueError)
DECODING_ERROR_EXIT_CODE = 65
MAX_STORED_SIDE = 1600
JPEG_QUALITY = 82


def encode_photo(content: bytes) -> bytes:
    """Return `content` as an upright JPEG within `MAX_STORED_SIDE`, without metadata."""
    with Image.open(BytesIO(content), formats=ACCEPTED_FORMATS) as image:
        # A JPEG is decoded at the smallest scale that still covers its stored size.
        scale = MAX_STORED_SIDE / max(image.size)
        image.draft(None, (ceil(image.width * scale), ceil(image.height * scale)))
        image.thumbnail((MAX_STORED_SIDE, MAX_STORED_SIDE), reducing_gap=1)
        upright_image = ImageOps.exif_transpose(image).convert("RGBA")

    # A new image has no metadata, and gives transparent pixels a white background.
    canvas = Image.new("RGB", upright_image.size, "white")
    canvas.paste(upright_image, mask=upright_image)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


if __name__ == "__main__":
    try:
        sys.stdout.buffer.write(encode_photo(sys.stdin.buffer.read()))
    except DECODING_ERRORS:
        sys.exit(DECODING_ERROR_EXIT_CODE)
