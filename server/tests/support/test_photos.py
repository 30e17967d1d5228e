from io import BytesIO

import pytest
from django.db import transaction
from PIL import ExifTags, Image

from cabas.support.erasure import erase_support_data
from cabas.support.models import ChatMessage, Thread
from cabas.support.photos import MAX_PHOTO_BYTES, reencode_photo
from tests.accounts.factories import DelivererFactory
from tests.helpers import build_client
from tests.support.factories import build_upload, encode_image

ROTATE_90_CLOCKWISE = 6


@pytest.fixture
def list_stored_files(settings):
    return lambda: [path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file()]


def post_photo(client, content=None, **options):
    return client.post("/chat", {"photo": build_upload(content)}, format="multipart", **options)


def reencode_image(image, image_format="JPEG", **options):
    return Image.open(reencode_photo(build_upload(encode_image(image, image_format, **options))))


def build_truncated_png(size):
    """A valid header without pixel data: decoding it would raise a different error."""
    return encode_image(Image.new("1", size), "PNG")[:100]


def test_photo_is_rotated_upright():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = ROTATE_90_CLOCKWISE

    assert reencode_image(Image.new("RGB", (40, 20)), exif=exif).size == (20, 40)


def test_photo_loses_its_metadata():
    exif = Image.Exif()
    exif[ExifTags.Base.Artist] = "secret"
    content = encode_image(Image.new("RGB", (8, 8)), exif=exif, comment="secret", xmp=b"secret")

    assert b"secret" not in reencode_photo(build_upload(content)).read()


def test_photo_is_downscaled():
    assert reencode_image(Image.new("RGB", (3200, 800))).size == (1600, 400)


def test_photo_gets_white_background_when_transparent():
    assert reencode_image(Image.new("RGBA", (8, 8)), "PNG").getpixel((0, 0)) == (255, 255, 255)


@pytest.mark.parametrize(
    ("mode", "image_format"), [("CMYK", "JPEG"), ("P", "PNG"), ("I;16", "PNG"), ("RGB", "WEBP")]
)
def test_photo_becomes_jpeg_for_each_input_type(mode, image_format):
    assert reencode_image(Image.new(mode, (3300, 8)), image_format).format == "JPEG"


@pytest.mark.parametrize(
    ("build_content", "expected_status", "expected_code"),
    [
        (lambda: b"%PDF-1.7", 422, "invalid_photo"),
        (lambda: encode_image(Image.new("RGB", (8, 8)), "TIFF"), 422, "invalid_photo"),
        (lambda: build_truncated_png((2000, 2000)), 422, "invalid_photo"),
        (lambda: build_truncated_png((7100, 7100)), 422, "photo_resolution_too_high"),
        (lambda: build_truncated_png((14000, 14000)), 422, "photo_resolution_too_high"),
        (lambda: bytes(MAX_PHOTO_BYTES + 1), 413, "photo_too_large"),
        (lambda: bytes(MAX_PHOTO_BYTES * 2), 413, "photo_too_large"),
    ],
    ids=["pdf", "tiff", "truncated", "50-megapixels", "196-megapixels", "10-mb", "20-mb"],
)
def test_chat_stores_nothing_when_photo_is_refused(
    deliverer_client, list_stored_files, build_content, expected_status, expected_code
):
    response = post_photo(deliverer_client, build_content())

    assert (response.status_code, response.json()["code"]) == (expected_status, expected_code)
    assert not Thread.objects.exists()
    assert list_stored_files() == []


def test_chat_stores_one_file_when_idempotency_key_repeats(deliverer_client, list_stored_files):
    for _ in range(2):
        post_photo(deliverer_client, headers={"Idempotency-Key": "photo-1"})

    assert len(list_stored_files()) == 1


@pytest.mark.parametrize("reader_fixture", ["deliverer_client", "agent_client"])
def test_photo_is_served_to_its_user_and_agents(request, deliverer_client, reader_fixture):
    photo_url = post_photo(deliverer_client).json()["photoUrl"]

    response = request.getfixturevalue(reader_fixture).get(photo_url)

    assert Image.open(BytesIO(response.getvalue())).size == (40, 20)


def test_photo_returns_404_for_another_user(deliverer_client):
    photo_url = post_photo(deliverer_client).json()["photoUrl"]

    assert build_client(DelivererFactory()).get(photo_url).status_code == 404


def test_photo_returns_401_without_token(deliverer_client, anonymous_client):
    photo_url = post_photo(deliverer_client).json()["photoUrl"]

    assert anonymous_client.get(photo_url).status_code == 401


def test_erase_support_data_deletes_messages_and_files(
    deliverer, deliverer_client, list_stored_files, django_capture_on_commit_callbacks
):
    post_photo(deliverer_client)

    with django_capture_on_commit_callbacks(execute=True):
        erase_support_data(user=deliverer)

    assert not ChatMessage.objects.exists()
    assert list_stored_files() == []


def test_erase_support_data_deletes_a_file_whose_message_was_rolled_back(
    deliverer, deliverer_client, list_stored_files, django_capture_on_commit_callbacks
):
    with transaction.atomic():
        post_photo(deliverer_client)
        transaction.set_rollback(True)
    assert list_stored_files()

    with django_capture_on_commit_callbacks(execute=True):
        erase_support_data(user=deliverer)

    assert list_stored_files() == []
