from uuid import uuid4

import pytest

from tests.deliveries.factories import HANDOVER_CODE, DeliveryFactory
from tests.fulfillment.helpers import get_relative_time
from tests.helpers import count_queries
from tests.routes.factories import RouteFactory

pytestmark = pytest.mark.django_db

PRIVATE_TEXTS = ["Léa", "Moreau", "+33698765432", "Tilleuls", "47.2688", "-1.6194", "Gate 12B"]


@pytest.fixture
def get_detail(deliverer_client):
    return lambda delivery, **query: deliverer_client.get(f"/deliveries/{delivery.id}", query)


@pytest.fixture
def list_my_ids(deliverer_client):
    def list_ids(tab):
        page = deliverer_client.get("/deliveries/mine", {"tab": tab}).json()
        return [row["id"] for row in page["results"]]

    return list_ids


def find_private_texts(response):
    assert response.status_code == 200
    return [text for text in PRIVATE_TEXTS if text in response.content.decode()]


@pytest.mark.parametrize("trait", ["booked", "ready", "failed"])
def test_detail_hides_the_recipient_unless_collected_or_delivered(deliverer, get_detail, trait):
    delivery = DeliveryFactory(deliverer=deliverer, access_notes="Gate 12B", **{trait: True})

    assert find_private_texts(get_detail(delivery)) == []


@pytest.mark.parametrize("fields", [{}, {"collected": True}, {"delivered": True}])
def test_detail_hides_the_recipient_from_other_deliverers(get_detail, fields):
    delivery = DeliveryFactory(access_notes="Gate 12B", **fields)

    assert find_private_texts(get_detail(delivery)) == []


def test_detail_shows_the_recipient_without_the_surname_once_collected(deliverer, get_detail):
    delivery = DeliveryFactory(collected=True, deliverer=deliverer, access_notes="Gate 12B")

    assert set(PRIVATE_TEXTS) - set(find_private_texts(get_detail(delivery))) == {"Moreau"}


@pytest.mark.parametrize("name", ["Mme Moreau", "M. Moreau"])
def test_detail_shows_the_name_that_follows_a_title(deliverer, get_detail, name):
    delivery = DeliveryFactory(collected=True, deliverer=deliverer, recipient_name=name)

    assert get_detail(delivery).json()["recipient"]["firstName"] == name


@pytest.mark.parametrize(("age_hours", "is_visible"), [(23, True), (25, False)])
def test_detail_shows_the_recipient_for_24_hours_after_delivery(
    deliverer, get_detail, age_hours, is_visible
):
    delivery = DeliveryFactory(
        delivered=True, deliverer=deliverer, delivered_at=get_relative_time(hours=-age_hours)
    )

    assert (get_detail(delivery).json()["recipient"] is not None) == is_visible


def test_detail_omits_the_handover_code_and_link(deliverer, get_detail):
    delivery = DeliveryFactory(collected=True, deliverer=deliverer)

    content = get_detail(delivery).content.decode()

    assert f'"{HANDOVER_CODE}"' not in content
    assert delivery.tracking_token not in content


@pytest.mark.parametrize("trait", ["ready", "collected", "delivered", "failed"])
def test_detail_reads_only_as_booked_for_another_deliverer(get_detail, trait):
    body = get_detail(DeliveryFactory(**{trait: True})).json()

    assert (body["status"], body["booking"], body["pickupToken"]) == ("booked", None, None)


def test_detail_measures_the_detour_along_a_route(deliverer, get_detail):
    route = RouteFactory(user=deliverer)

    itinerary = get_detail(DeliveryFactory(), routeId=route.id).json()["itinerary"]

    assert itinerary["end"] == {"lat": route.end_lat, "lon": route.end_lon}
    assert itinerary["offer"]["extraKm"] < 1


def test_detail_measures_the_whole_trip_from_a_position(get_detail):
    itinerary = get_detail(DeliveryFactory(), lat=47.2, lon=-1.55).json()["itinerary"]

    assert (itinerary["start"], itinerary["end"]) == ({"lat": 47.2, "lon": -1.55}, None)
    assert itinerary["offer"]["extraKm"] == pytest.approx(12.8, abs=0.2)


def test_detail_ignores_the_route_of_another_user(get_detail):
    itinerary = get_detail(DeliveryFactory(), routeId=RouteFactory().id).json()["itinerary"]

    assert (itinerary["start"], itinerary["routeName"]) == (None, None)


def test_detail_returns_404_for_an_unknown_id(deliverer_client):
    assert deliverer_client.get(f"/deliveries/{uuid4()}").status_code == 404


@pytest.mark.parametrize(
    ("tab", "trait"), [("upcoming", "ready"), ("in_progress", "collected"), ("history", "failed")]
)
def test_my_deliveries_lists_only_the_users_rows_of_the_tab(deliverer, list_my_ids, tab, trait):
    delivery_by_trait = {
        name: DeliveryFactory(deliverer=deliverer, **{name: True})
        for name in ("ready", "collected", "failed")
    }
    DeliveryFactory(**{trait: True})

    assert list_my_ids(tab) == [str(delivery_by_trait[trait].id)]


def test_my_deliveries_lists_the_history_latest_first(deliverer, list_my_ids):
    earlier, later = (
        DeliveryFactory(
            delivered=True, deliverer=deliverer, ended_at=get_relative_time(days=-age_days)
        )
        for age_days in (2, 1)
    )

    assert list_my_ids("history") == [str(later.id), str(earlier.id)]


def test_my_deliveries_omits_the_recipient(deliverer, deliverer_client):
    DeliveryFactory(collected=True, deliverer=deliverer)

    assert find_private_texts(deliverer_client.get("/deliveries/mine?tab=in_progress")) == []


def test_my_deliveries_query_count_is_equal_for_1_and_20_rows(deliverer, list_my_ids):
    DeliveryFactory(delivered=True, deliverer=deliverer)
    expected_count = count_queries(lambda: list_my_ids("history"))
    DeliveryFactory.create_batch(19, delivered=True, deliverer=deliverer)

    assert count_queries(lambda: list_my_ids("history")) == expected_count
