from datetime import time

import pytest

from cabas.geography.towns import load_towns
from cabas.geography.travel import estimate_minutes
from cabas.matching.rules import MAX_DETOUR_KM, MAX_DETOUR_MINUTES
from tests.deliveries.factories import DeliveryFactory
from tests.matching.helpers import (
    KM_IN_DEGREES,
    NANTES,
    create_delivery_north_of_nantes,
    list_ids,
    list_result_ids,
    parse_paris_time,
)
from tests.routes.factories import RouteFactory


def create_northbound_route(user, length_km):
    return RouteFactory(
        user=user,
        start_lat=NANTES["lat"],
        start_lon=NANTES["lon"],
        end_lat=NANTES["lat"] + length_km * KM_IN_DEGREES,
        end_lon=NANTES["lon"],
    )


def create_northbound_delivery(pickup_km, drop_off_km):
    return create_delivery_north_of_nantes(
        pickup_km,
        approximate_lat=NANTES["lat"] + drop_off_km * KM_IN_DEGREES,
        approximate_lon=NANTES["lon"],
    )


@pytest.mark.parametrize("length_km", [1, 30, 400])
def test_stops_on_the_route_give_a_zero_detour(deliverer, deliverer_client, length_km):
    route = create_northbound_route(deliverer, length_km)
    create_northbound_delivery(length_km * 0.2, length_km * 0.7)

    [row] = deliverer_client.get("/deliveries", {"routeId": route.id}).json()["results"]

    assert (row["offer"]["extraKm"], row["offer"]["extraMinutes"]) == (0, 0)


def test_search_keeps_detours_up_to_5_km(deliverer, deliverer_client):
    route = create_northbound_route(deliverer, 10)
    # Driving 1.9 km past the end and back adds 4.94 road km; 2 km adds 5.2.
    within_limit = create_northbound_delivery(3, 11.9)
    create_northbound_delivery(3, 12)

    assert list_result_ids(deliverer_client, routeId=route.id) == list_ids(within_limit)


def test_search_omits_a_delivery_in_the_opposite_direction(deliverer, deliverer_client):
    route = create_northbound_route(deliverer, 10)
    create_northbound_delivery(8, 2)

    assert list_result_ids(deliverer_client, routeId=route.id) == []


def test_search_sorts_by_detour_by_default(deliverer, deliverer_client):
    route = create_northbound_route(deliverer, 10)
    longer, shorter = create_northbound_delivery(1, 11), create_northbound_delivery(8, 9)

    assert list_result_ids(deliverer_client, routeId=route.id) == list_ids(shorter, longer)


@pytest.mark.parametrize(
    ("depart_time", "expected_count"),
    [(time(14, 59), 0), (time(15), 1), (time(21), 1), (time(21, 1), 0)],
)
def test_departure_must_be_within_2_hours_of_the_window(
    deliverer, deliverer_client, depart_time, expected_count
):
    route = RouteFactory(user=deliverer, depart_time=depart_time)
    DeliveryFactory()

    assert len(list_result_ids(deliverer_client, routeId=route.id)) == expected_count


def test_search_omits_a_window_on_another_day(deliverer, deliverer_client):
    route = RouteFactory(user=deliverer, days=[1])
    DeliveryFactory()

    assert list_result_ids(deliverer_client, routeId=route.id) == []


def test_sunday_night_route_matches_a_window_after_midnight(deliverer, deliverer_client):
    route = RouteFactory(user=deliverer, days=[6], depart_time=time(23, 30))
    delivery = DeliveryFactory(window_start=parse_paris_time("2027-01-18 00:30"))

    assert list_result_ids(deliverer_client, routeId=route.id) == list_ids(delivery)


def test_departure_follows_the_wall_clock_into_summer_time(deliverer, deliverer_client):
    route = RouteFactory(user=deliverer, days=[0], depart_time=time(8))
    delivery = DeliveryFactory(window_start=parse_paris_time("2027-03-29 10:00"))
    DeliveryFactory(window_start=parse_paris_time("2027-03-29 10:30"))

    assert list_result_ids(deliverer_client, routeId=route.id) == list_ids(delivery)


def test_search_returns_404_for_the_route_of_another_user(deliverer_client):
    response = deliverer_client.get("/deliveries", {"routeId": RouteFactory().id})

    assert response.status_code == 404


def test_limit_in_km_implies_the_limit_in_minutes_in_every_large_town():
    """The coverage forecast checks the km alone, and relies on this."""
    centres = [town.centre for town in load_towns() if town.is_large]

    slowest_minutes = max(estimate_minutes(MAX_DETOUR_KM, centre, centre) for centre in centres)

    assert slowest_minutes <= MAX_DETOUR_MINUTES
