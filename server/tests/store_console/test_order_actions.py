import pytest
from django.utils import timezone

from cabas.deliveries.models import Delivery, DeliveryEvent, DeliveryStatus
from cabas.ratings.models import Rating
from tests.deliveries.factories import DeliveryFactory
from tests.helpers import build_client
from tests.store_console.orders import build_order_body


def post_action(client, delivery, action, body=None):
    return client.post(f"/store/deliveries/{delivery.id}/{action}", body)


def get_pickup_token(delivery):
    return build_client(delivery.deliverer).get(f"/deliveries/{delivery.id}").json()["pickupToken"]


@pytest.mark.parametrize(
    ("action", "expected_status"),
    [("ready", "ready"), ("pickup", "collected"), ("cancel", "cancelled")],
)
def test_action_returns_the_order_in_its_new_status(staff_client, store, action, expected_status):
    delivery = DeliveryFactory(store=store, booked=True)

    assert post_action(staff_client, delivery, action).json()["status"] == expected_status


@pytest.mark.parametrize(
    "action", ["ready", "pickup", "cancel", "return", "republish", "tip", "rating"]
)
def test_action_returns_404_for_the_order_of_another_store(staff_client, action):
    delivery = DeliveryFactory(booked=True)

    assert post_action(staff_client, delivery, action).status_code == 404
    assert not DeliveryEvent.objects.exists()


def test_detail_returns_404_for_the_order_of_another_store(staff_client):
    assert staff_client.get(f"/store/deliveries/{DeliveryFactory().id}").status_code == 404


def test_detail_lists_the_events_in_order(staff_client, store):
    delivery = DeliveryFactory(store=store, booked=True)
    post_action(staff_client, delivery, "pickup")

    events = staff_client.get(f"/store/deliveries/{delivery.id}").json()["events"]

    assert [event["type"] for event in events] == ["ready", "collected"]


def test_edit_changes_an_open_order(staff_client, store):
    delivery = DeliveryFactory(store=store)

    response = staff_client.put(f"/store/deliveries/{delivery.id}", build_order_body(bags=7))

    assert response.json()["bags"] == 7


def test_edit_returns_409_when_the_order_is_booked(staff_client, store):
    delivery = DeliveryFactory(store=store, booked=True, bags=3)

    response = staff_client.put(f"/store/deliveries/{delivery.id}", build_order_body(bags=7))

    assert response.status_code == 409
    assert Delivery.objects.get().bags == 3


def test_tip_is_raised_to_the_given_amount(staff_client, store):
    response = post_action(staff_client, DeliveryFactory(store=store), "tip", {"tipCents": 800})

    assert response.json()["tipCents"] == 800


def test_return_makes_a_failed_order_republishable(staff_client, store):
    delivery = DeliveryFactory(store=store, failed=True)

    assert post_action(staff_client, delivery, "return").json()["canRepublish"] is True


def test_republish_returns_a_new_open_order(staff_client, store):
    delivery = DeliveryFactory(store=store, failed=True, returned_at=timezone.now())

    order = post_action(staff_client, delivery, "republish", build_order_body()).json()

    assert order["id"] != str(delivery.id)
    assert order["status"] == "open"


def test_rating_is_returned_with_the_order(staff_client, store):
    delivery = DeliveryFactory(store=store, delivered=True)

    assert post_action(staff_client, delivery, "rating", {"stars": 4}).json()["givenStars"] == 4


@pytest.mark.parametrize("stars", [0, 6])
def test_rating_returns_422_when_stars_are_out_of_range(staff_client, store, stars):
    delivery = DeliveryFactory(store=store, delivered=True)

    assert post_action(staff_client, delivery, "rating", {"stars": stars}).status_code == 422
    assert not Rating.objects.exists()


def test_bulk_ready_skips_orders_that_are_not_booked_at_this_store(staff_client, store):
    booked = DeliveryFactory.create_batch(2, store=store, booked=True)
    skipped = [DeliveryFactory(store=store), DeliveryFactory(booked=True)]

    response = staff_client.post(
        "/store/deliveries/ready", {"ids": [delivery.id for delivery in booked + skipped]}
    )

    assert response.json() == {"readyCount": 2, "skippedCount": 2}
    assert set(Delivery.objects.filter(status=DeliveryStatus.READY)) == set(booked)


def test_scan_collects_the_order(staff_client, store):
    token = get_pickup_token(DeliveryFactory(store=store, ready=True))

    response = staff_client.post("/store/pickups", {"pickupToken": token})

    assert response.json()["status"] == "collected"


def test_scan_is_refused_for_the_qr_code_of_another_store(staff_client):
    token = get_pickup_token(DeliveryFactory(ready=True))

    response = staff_client.post("/store/pickups", {"pickupToken": token})

    assert response.json()["code"] == "pickup_not_found"
    assert Delivery.objects.get().status == DeliveryStatus.READY


def test_scan_is_refused_for_the_qr_code_of_a_released_booking(staff_client, store):
    delivery = DeliveryFactory(store=store, ready=True)
    token = get_pickup_token(delivery)
    build_client(delivery.deliverer).post(f"/deliveries/{delivery.id}/cancel")

    response = staff_client.post("/store/pickups", {"pickupToken": token})

    assert response.json()["code"] == "invalid_pickup_token"
    assert Delivery.objects.get().status == DeliveryStatus.OPEN
