from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from cabas.deliveries.models import DelivererPosition, DeliveryStatus
from cabas.ratings.models import Rating
from tests.accounts.factories import DelivererFactory
from tests.deliveries.factories import HANDOVER_CODE, DeliveryFactory

pytestmark = pytest.mark.django_db


def get_path(delivery):
    return f"/t/{delivery.tracking_token}"


def create_position(*, age=timedelta()):
    return DelivererPosition.objects.create(
        delivery=DeliveryFactory(collected=True),
        lat=47.2184,
        lon=-1.5536,
        recorded_at=timezone.now() - age,
    )


@pytest.mark.parametrize(
    ("status", "expected_heading"),
    [
        ("open", "Finding your deliverer"),
        ("booked", "Your order is being prepared"),
        ("ready", "Your order is ready to go"),
        ("collected", "Your order is on its way"),
        ("delivered", "Your order has arrived"),
        ("failed", "We could not deliver your order"),
        ("cancelled", "This delivery was cancelled"),
        ("expired", "This delivery did not take place"),
    ],
)
def test_page_names_the_status(client, status, expected_heading):
    delivery = DeliveryFactory(status=status, deliverer=DelivererFactory())

    assert f"<h1>{expected_heading}</h1>" in client.get(get_path(delivery)).text


def test_page_shows_the_window_in_the_time_zone_of_the_store(client):
    delivery = DeliveryFactory(
        store__time_zone="Indian/Reunion", window_start=datetime(2027, 3, 12, 14, tzinfo=UTC)
    )

    assert "18:00–20:00" in client.get(get_path(delivery)).text


def test_page_shows_no_address_phone_code_or_position(client):
    delivery = create_position().delivery

    page = client.get(get_path(delivery)).text

    for private_text in ("Tilleuls", "Orvault", "698765432", HANDOVER_CODE, "47.2", "Moreau"):
        assert private_text not in page


def test_page_is_neither_indexed_nor_cached(client):
    headers = client.get(get_path(DeliveryFactory())).headers

    assert "noindex" in headers["X-Robots-Tag"]
    assert "no-store" in headers["Cache-Control"]


def test_page_shows_markup_in_a_name_as_text(client):
    delivery = DeliveryFactory(delivered=True, deliverer__first_name="<b>Léo</b>")

    assert "with &lt;b&gt;Léo&lt;/b&gt;?" in client.get(get_path(delivery)).text


def test_page_uses_the_language_of_the_browser(client):
    response = client.get(get_path(DeliveryFactory()), headers={"Accept-Language": "fr-FR"})

    assert "Nous cherchons votre livreur" in response.text


def test_lang_parameter_overrides_the_browser(client):
    path = get_path(DeliveryFactory())

    response = client.get(path, {"lang": "en"}, headers={"Accept-Language": "fr-FR"})

    assert "Finding your deliverer" in response.text


def test_arrival_is_estimated_from_a_recent_position(client):
    assert "In about 20 min" in client.get(get_path(create_position().delivery)).text


def test_arrival_is_not_estimated_from_an_old_position(client):
    delivery = create_position(age=timedelta(minutes=11)).delivery

    assert "Estimated arrival" not in client.get(get_path(delivery)).text


@pytest.mark.parametrize(("age_hours", "expected_status"), [(167, 200), (169, 404)])
def test_link_expires_7_days_after_the_delivery_ends(client, age_hours, expected_status):
    ended_at = timezone.now() - timedelta(hours=age_hours)
    delivery = DeliveryFactory(status=DeliveryStatus.CANCELLED, ended_at=ended_at)

    assert client.get(get_path(delivery)).status_code == expected_status


def test_unknown_link_gets_the_expired_page(client):
    assert "This link is no longer active" in client.get("/t/unknown").text


def test_rating_is_stored_and_acknowledged(client):
    path = get_path(DeliveryFactory(delivered=True))

    response = client.post(path, {"stars": 4, "comment": "Très aimable"}, follow=True)

    assert Rating.objects.values_list("source", "stars", "comment").get() == (
        "recipient",
        4,
        "Très aimable",
    )
    assert "Thank you for your rating" in response.text


def test_second_rating_leaves_the_first(client):
    path = get_path(DeliveryFactory(delivered=True))
    client.post(path, {"stars": 5})

    client.post(path, {"stars": 1})

    assert Rating.objects.get().stars == 5


def test_rating_without_stars_keeps_the_comment(client):
    response = client.post(get_path(DeliveryFactory(delivered=True)), {"comment": "Très aimable"})

    assert "Choose from 1 to 5 stars." in response.text
    assert "Très aimable" in response.text
    assert not Rating.objects.exists()


def test_rating_is_not_stored_before_delivery(client):
    client.post(get_path(DeliveryFactory(collected=True)), {"stars": 5})

    assert not Rating.objects.exists()
