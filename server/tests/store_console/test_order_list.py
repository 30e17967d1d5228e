from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from cabas.deliveries.models import DeliveryStatus
from tests.deliveries.factories import DeliveryFactory
from tests.helpers import count_queries
from tests.ratings.factories import RatingFactory


def list_orders(client, **query):
    return client.get("/store/deliveries", query).json()["results"]


def list_order_refs(client, **query):
    return [order["orderRef"] for order in list_orders(client, **query)]


def add_hours(hour_count):
    return timezone.now() + timedelta(hours=hour_count)


@pytest.fixture
def orders_in_every_status(store):
    DeliveryFactory(store=store, order_ref="open")
    for status in ("booked", "ready", "collected", "delivered", "failed"):
        DeliveryFactory(store=store, order_ref=status, **{status: True})
    DeliveryFactory(store=store, order_ref="returned", failed=True, returned_at=timezone.now())
    for status in (DeliveryStatus.CANCELLED, DeliveryStatus.EXPIRED):
        DeliveryFactory(store=store, order_ref=status, status=status, ended_at=timezone.now())


@pytest.mark.usefixtures("orders_in_every_status")
@pytest.mark.parametrize(
    ("segment", "expected_refs"),
    [
        ("to_prepare", {"open", "booked", "ready"}),
        ("under_way", {"collected", "failed"}),
        ("done", {"delivered", "returned", "cancelled", "expired"}),
    ],
)
def test_segment_lists_its_statuses(staff_client, segment, expected_refs):
    assert set(list_order_refs(staff_client, segment=segment)) == expected_refs


@pytest.mark.usefixtures("orders_in_every_status")
def test_counts_match_the_unfinished_segments(staff_client):
    assert staff_client.get("/store/deliveries/counts").json() == {"toPrepare": 3, "underWay": 2}


@pytest.mark.usefixtures("orders_in_every_status")
def test_status_filter_narrows_a_segment(staff_client):
    assert list_order_refs(staff_client, segment="to_prepare", status="booked") == ["booked"]


def test_list_omits_the_orders_of_another_store(staff_client):
    DeliveryFactory()

    assert list_orders(staff_client) == []


def test_list_puts_attention_first_then_the_soonest(staff_client, store):
    DeliveryFactory(store=store, order_ref="later", window_start=add_hours(5))
    DeliveryFactory(store=store, order_ref="soonest", ready=True, window_start=add_hours(0))
    DeliveryFactory(store=store, order_ref="unbooked", window_start=add_hours(1))

    assert list_order_refs(staff_client, segment="to_prepare") == ["unbooked", "soonest", "later"]


@pytest.mark.parametrize(
    ("state", "start_hours", "expected_attention"),
    [
        ({}, 3, None),
        ({}, 1, "no_deliverer"),
        ({"booked": True}, 1, "not_ready"),
        ({"ready": True}, 1, None),
        ({"collected": True}, -1, None),
        ({"collected": True}, -3, "overdue"),
        ({"failed": True}, -1, "awaiting_return"),
    ],
)
def test_attention_depends_on_status_and_window(
    staff_client, store, state, start_hours, expected_attention
):
    DeliveryFactory(store=store, window_start=add_hours(start_hours), **state)

    assert list_orders(staff_client)[0]["attention"] == expected_attention


def test_day_filter_uses_the_time_zone_of_the_store(staff_client, store):
    DeliveryFactory(store=store, window_start=datetime(2027, 3, 11, 23, 30, tzinfo=UTC))

    assert len(list_orders(staff_client, day="2027-03-12")) == 1
    assert list_orders(staff_client, day="2027-03-11") == []


@pytest.mark.parametrize("search", ["4821", "lea", " MOREAU léa "])
def test_search_matches_number_or_name_ignoring_case_and_accents(staff_client, store, search):
    DeliveryFactory(store=store, order_ref="48213", recipient_name="Léa Moreau")
    DeliveryFactory(store=store, order_ref="50000", recipient_name="Paul Girard")

    assert list_order_refs(staff_client, search=search) == ["48213"]


def test_search_treats_a_wildcard_as_text(staff_client, store):
    DeliveryFactory(store=store)

    assert list_orders(staff_client, search="%") == []


def test_search_finds_an_old_order_only_with_its_day(staff_client, store):
    window_start = datetime(2025, 5, 6, 12, tzinfo=UTC)
    DeliveryFactory(store=store, delivered=True, window_start=window_start)

    assert list_orders(staff_client, search="Moreau") == []
    assert len(list_orders(staff_client, search="Moreau", day="2025-05-06")) == 1


def test_list_shows_the_average_rating_of_the_deliverer(staff_client, store, deliverer):
    RatingFactory(delivery__deliverer=deliverer, stars=4)
    RatingFactory(delivery__deliverer=deliverer, stars=5)
    DeliveryFactory(store=store, booked=True, deliverer=deliverer)

    assert list_orders(staff_client)[0]["deliverer"]["averageRating"] == 4.5


def test_pages_hold_each_order_once_when_windows_are_equal(staff_client, store):
    orders = DeliveryFactory.create_batch(25, store=store, window_start=add_hours(4))

    first_page = staff_client.get("/store/deliveries", {"segment": "to_prepare"}).json()
    second_page = staff_client.get(first_page["next"]).json()

    listed_refs = [order["orderRef"] for order in first_page["results"] + second_page["results"]]
    assert listed_refs == [order.order_ref for order in orders]


def test_query_count_is_equal_for_1_and_20_orders(staff_client, store):
    DeliveryFactory(store=store, booked=True)
    expected_count = count_queries(lambda: list_orders(staff_client))
    DeliveryFactory.create_batch(19, store=store, booked=True)

    assert count_queries(lambda: list_orders(staff_client)) == expected_count
