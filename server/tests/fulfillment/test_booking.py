from datetime import timedelta
from functools import partial
from zoneinfo import ZoneInfo

import pytest

from cabas.deliveries.models import Delivery, LateCancellation
from tests.accounts.factories import DelivererFactory
from tests.deliveries.factories import DeliveryFactory
from tests.fulfillment.helpers import (
    get_refusal,
    get_relative_time,
    list_event_types,
    list_notification_kinds,
    post_action,
    reload_delivery,
)
from tests.helpers import build_client, run_concurrently
from tests.routes.factories import RouteFactory
from tests.stores.factories import StaffFactory

pytestmark = pytest.mark.django_db


def create_route(user, delivery, departure_offset=timedelta()):
    departure = (delivery.window_start + departure_offset).astimezone(ZoneInfo("Europe/Paris"))
    return RouteFactory(user=user, depart_time=departure.time().replace(second=0, microsecond=0))


def test_book_assigns_the_deliverer(deliverer, deliverer_client):
    delivery = DeliveryFactory()

    response = post_action(deliverer_client, delivery, "book")

    assert response.json()["status"] == "booked"
    assert reload_delivery(delivery).deliverer == deliverer


def test_book_notifies_the_store(deliverer_client, store, staff):
    post_action(deliverer_client, DeliveryFactory(store=store), "book")

    assert list_notification_kinds(staff) == ["order_booked"]


def test_book_succeeds_without_a_change_when_the_winner_repeats_it(deliverer_client):
    delivery = DeliveryFactory()
    first_response = post_action(deliverer_client, delivery, "book")

    second_response = post_action(deliverer_client, delivery, "book")

    assert second_response.json() == first_response.json()
    assert list_event_types(delivery) == ["booked"]


@pytest.mark.parametrize(
    ("fields", "expected_code"),
    [
        ({"booked": True}, "already_booked"),
        ({"delivered": True}, "already_booked"),
        ({"status": "cancelled"}, "booking_closed"),
        ({"status": "expired"}, "booking_closed"),
    ],
)
def test_book_returns_409_when_not_open(deliverer_client, fields, expected_code):
    delivery = DeliveryFactory(**fields)

    response = post_action(deliverer_client, delivery, "book")

    assert get_refusal(response) == (409, expected_code)
    assert list_event_types(delivery) == []


@pytest.mark.parametrize(("minutes_left", "expected_status"), [(31, "booked"), (29, "open")])
def test_book_closes_30_minutes_before_the_window_ends(
    deliverer_client, minutes_left, expected_status
):
    delivery = DeliveryFactory(
        window_start=get_relative_time(hours=-1), window_end=get_relative_time(minutes=minutes_left)
    )

    post_action(deliverer_client, delivery, "book")

    assert reload_delivery(delivery).status == expected_status


def test_book_returns_409_with_three_active_deliveries(deliverer, deliverer_client):
    for trait in ("booked", "ready", "collected"):
        DeliveryFactory(deliverer=deliverer, **{trait: True})
    delivery = DeliveryFactory()

    response = post_action(deliverer_client, delivery, "book")

    assert get_refusal(response) == (409, "booking_limit")
    assert reload_delivery(delivery).status == "open"


def test_book_ignores_finished_deliveries_in_the_cap(deliverer, deliverer_client):
    DeliveryFactory.create_batch(3, deliverer=deliverer, delivered=True)

    assert post_action(deliverer_client, DeliveryFactory(), "book").status_code == 200


def test_book_returns_403_for_a_suspended_deliverer():
    delivery = DeliveryFactory()

    response = post_action(build_client(DelivererFactory(status="suspended")), delivery, "book")

    assert get_refusal(response) == (403, "account_suspended")
    assert reload_delivery(delivery).status == "open"


def test_book_stores_a_matching_route(deliverer, deliverer_client):
    delivery = DeliveryFactory()
    route = create_route(deliverer, delivery)

    post_action(deliverer_client, delivery, "book", routeId=route.id)

    assert reload_delivery(delivery).on_route_id == route.id


def test_book_ignores_the_route_of_another_user(deliverer_client):
    delivery = DeliveryFactory()
    route = create_route(DelivererFactory(), delivery)

    response = post_action(deliverer_client, delivery, "book", routeId=route.id)

    assert response.json()["booking"]["onRouteId"] is None


def test_book_ignores_a_route_that_does_not_match(deliverer, deliverer_client):
    delivery = DeliveryFactory()
    route = create_route(deliverer, delivery, departure_offset=timedelta(hours=12))

    response = post_action(deliverer_client, delivery, "book", routeId=route.id)

    assert response.json()["booking"]["onRouteId"] is None


@pytest.mark.django_db(transaction=True)
def test_book_has_one_winner_in_a_race():
    delivery = DeliveryFactory()
    clients = [build_client(user) for user in DelivererFactory.create_batch(6)]

    responses = run_concurrently(
        [partial(post_action, client, delivery, "book") for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200] + [409] * 5
    assert list_event_types(delivery) == ["booked"]


@pytest.mark.django_db(transaction=True)
def test_book_keeps_the_cap_under_parallel_requests():
    deliverer = DelivererFactory()

    run_concurrently(
        [
            partial(post_action, build_client(deliverer), delivery, "book")
            for delivery in DeliveryFactory.create_batch(6)
        ]
    )

    assert Delivery.objects.filter(deliverer=deliverer).count() == 3


@pytest.mark.parametrize("trait", ["booked", "ready"])
def test_cancel_reopens_the_delivery(deliverer, deliverer_client, trait):
    delivery = DeliveryFactory(deliverer=deliverer, **{trait: True})

    response = post_action(deliverer_client, delivery, "cancel")

    assert response.json()["status"] == "open"
    assert reload_delivery(delivery).deliverer is None


def test_cancel_notifies_the_store(deliverer, deliverer_client, store, staff):
    delivery = DeliveryFactory(booked=True, deliverer=deliverer, store=store)

    post_action(deliverer_client, delivery, "cancel")

    assert list_notification_kinds(staff) == ["order_released"]


@pytest.mark.parametrize(("minutes_ahead", "expected_count"), [(121, 0), (119, 1)])
def test_cancel_counts_as_late_within_two_hours_of_the_window(
    deliverer, deliverer_client, minutes_ahead, expected_count
):
    delivery = DeliveryFactory(
        booked=True, deliverer=deliverer, window_start=get_relative_time(minutes=minutes_ahead)
    )

    post_action(deliverer_client, delivery, "cancel")

    assert deliverer.late_cancellations.count() == expected_count


def test_cancel_is_not_late_after_a_store_closed_report(deliverer, deliverer_client):
    delivery = DeliveryFactory(
        booked=True, deliverer=deliverer, window_start=get_relative_time(minutes=5)
    )
    post_action(deliverer_client, delivery, "problems", problemType="store_closed")

    response = post_action(deliverer_client, delivery, "cancel")

    assert response.status_code == 200
    assert not LateCancellation.objects.exists()


def test_cancel_returns_409_after_pickup(deliverer, deliverer_client):
    delivery = DeliveryFactory(
        collected=True, deliverer=deliverer, window_start=get_relative_time()
    )

    response = post_action(deliverer_client, delivery, "cancel")

    assert get_refusal(response) == (409, "invalid_status")
    assert not LateCancellation.objects.exists()


@pytest.mark.parametrize(
    ("action", "body"),
    [
        ("cancel", {}),
        ("collect", {}),
        ("handover", {"code": "4072"}),
        ("resend-code", {}),
        ("problems", {"problemType": "damaged_goods"}),
        ("position", {"lat": 47.2, "lon": -1.5}),
    ],
)
def test_action_returns_404_for_another_deliverers_booking(deliverer_client, action, body):
    delivery = DeliveryFactory(collected=True)

    response = post_action(deliverer_client, delivery, action, **body)

    assert get_refusal(response) == (404, "booking_not_found")
    assert list_event_types(delivery) == []


def test_book_does_not_notify_suspended_staff(deliverer_client, store):
    suspended_staff = StaffFactory(store=store, status="suspended")

    response = post_action(deliverer_client, DeliveryFactory(store=store), "book")

    assert response.status_code == 200
    assert list_notification_kinds(suspended_staff) == []
