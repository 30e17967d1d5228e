import json
from datetime import timedelta

import pytest
from django.utils import timezone

from cabas.api.deliverer.search import DeliveryOfferSerializer
from cabas.api.formats import JsonRenderer
from cabas.geography.distance import Point
from cabas.matching.offers import estimate_nearby_offer
from tests.deliveries.factories import DeliveryFactory
from tests.helpers import count_queries
from tests.matching.helpers import (
    NANTES,
    create_delivery_north_of_nantes,
    list_ids,
    list_result_ids,
    parse_paris_time,
)


def test_search_keeps_stores_within_10_km_by_default(deliverer_client):
    inside = create_delivery_north_of_nantes(9.9)
    create_delivery_north_of_nantes(10.1)

    assert list_result_ids(deliverer_client, **NANTES) == list_ids(inside)


def test_search_uses_the_given_radius(deliverer_client):
    delivery = create_delivery_north_of_nantes(19)

    assert list_result_ids(deliverer_client, **NANTES, radius=20) == list_ids(delivery)


def test_search_accepts_a_postal_code_instead_of_a_position(deliverer_client):
    delivery = DeliveryFactory()

    assert list_result_ids(deliverer_client, postalCode="44 000") == list_ids(delivery)


def test_repeated_search_lists_a_new_delivery_at_once(deliverer_client):
    for _ in range(15):  # PostgreSQL reuses a plan from the eleventh execution.
        list_result_ids(deliverer_client, **NANTES)

    delivery = DeliveryFactory()

    assert list_result_ids(deliverer_client, **NANTES) == list_ids(delivery)


def test_search_omits_booked_deliveries(deliverer_client):
    DeliveryFactory(booked=True)

    assert list_result_ids(deliverer_client, **NANTES) == []


def test_search_omits_deliveries_past_the_booking_cutoff(deliverer_client):
    now = timezone.now()
    DeliveryFactory(window_start=now - timedelta(hours=1), window_end=now + timedelta(minutes=30))

    assert list_result_ids(deliverer_client, **NANTES) == []


def test_search_keeps_windows_that_overlap_the_time_filter(deliverer_client):
    DeliveryFactory(window_start=parse_paris_time("2027-01-11 15:00"))
    overlapping = DeliveryFactory(window_start=parse_paris_time("2027-01-11 16:00"))
    DeliveryFactory(window_start=parse_paris_time("2027-01-11 20:00"))

    ids = list_result_ids(
        deliverer_client, **NANTES, windowFrom="2027-01-11T16:00Z", windowTo="2027-01-11T19:00Z"
    )

    assert ids == list_ids(overlapping)


def test_search_sorts_by_store_distance_by_default(deliverer_client):
    far, near = create_delivery_north_of_nantes(6), create_delivery_north_of_nantes(1)

    assert list_result_ids(deliverer_client, **NANTES) == list_ids(near, far)


def test_search_sorts_by_window_start_when_soonest(deliverer_client):
    later = create_delivery_north_of_nantes(1)
    sooner = create_delivery_north_of_nantes(6, window_start=timezone.now())

    assert list_result_ids(deliverer_client, **NANTES, sort="soonest") == list_ids(sooner, later)


def test_search_sorts_by_tip_minus_fuel_when_gain(deliverer_client):
    higher_tip = create_delivery_north_of_nantes(-9, tip_cents=650)
    shorter_trip = create_delivery_north_of_nantes(1, tip_cents=600)

    ids = list_result_ids(deliverer_client, **NANTES, sort="gain")

    assert ids == list_ids(shorter_trip, higher_tip)


def test_net_gain_uses_the_fuel_cost_of_the_user(deliverer, deliverer_client):
    deliverer.fuel_cost_cents_per_km = 20
    deliverer.save()
    store = create_delivery_north_of_nantes(5, booked=True).store
    DeliveryFactory(store=store, approximate_lat=store.lat, approximate_lon=store.lon)

    [row] = deliverer_client.get("/deliveries", NANTES).json()["results"]

    assert (row["offer"]["extraKm"], row["offer"]["netGainCents"]) == (6.5, 470)


@pytest.mark.parametrize("sort", ["closest", "soonest", "gain"])
def test_pages_list_each_delivery_once_when_sort_keys_tie(deliverer_client, store, sort):
    deliveries = DeliveryFactory.create_batch(25, store=store)
    deliveries += [create_delivery_north_of_nantes(km / 3) for km in range(20)]

    ids = list_result_ids(deliverer_client, **NANTES, sort=sort)

    assert sorted(ids) == sorted(list_ids(*deliveries))


def test_next_page_skips_nothing_after_a_booking_on_the_first_page(deliverer_client):
    deliveries = [create_delivery_north_of_nantes(km / 3) for km in range(21)]
    next_url = deliverer_client.get("/deliveries", NANTES).json()["next"]
    deliveries[0].delete()

    [row] = deliverer_client.get(next_url).json()["results"]

    assert row["id"] == str(deliveries[20].id)


def test_row_equals_the_output_of_the_documented_serializer(deliverer, deliverer_client):
    delivery = DeliveryFactory()
    delivery.offer = estimate_nearby_offer(
        user=deliverer, delivery=delivery, origin=Point(**NANTES)
    )

    [row] = deliverer_client.get("/deliveries", NANTES).json()["results"]

    assert row == json.loads(JsonRenderer().render(DeliveryOfferSerializer(delivery).data))


def test_results_do_not_depend_on_the_exact_drop_off(deliverer_client):
    delivery = DeliveryFactory()
    response_before = deliverer_client.get("/deliveries", NANTES).json()
    delivery.lat += 0.01
    delivery.address = "99 rue Secrète"
    delivery.save()

    assert deliverer_client.get("/deliveries", NANTES).json() == response_before


def test_query_count_is_equal_for_1_and_20_rows(deliverer_client):
    DeliveryFactory()
    single_row_count = count_queries(lambda: deliverer_client.get("/deliveries", NANTES))
    DeliveryFactory.create_batch(19)

    assert count_queries(lambda: deliverer_client.get("/deliveries", NANTES)) == single_row_count


@pytest.mark.parametrize(
    ("query", "field"),
    [
        ({}, "lat"),
        ({"lat": 47}, "lon"),
        ({"lat": "nan", "lon": 0}, "lat"),
        ({"lat": 91, "lon": 0}, "lat"),
        ({**NANTES, "radius": 51}, "radius"),
        ({**NANTES, "windowFrom": "0001-01-01T00:00"}, "windowFrom"),
        ({**NANTES, "cursor": "a,b,c"}, "cursor"),
        ({"postalCode": "00000"}, "postalCode"),
    ],
)
def test_search_returns_422_naming_the_invalid_field(deliverer_client, query, field):
    response = deliverer_client.get("/deliveries", query)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, [field])


@pytest.mark.parametrize("position", [{"lat": 90, "lon": 0}, {"lat": -17, "lon": -180}])
def test_search_returns_an_empty_list_at_the_pole_and_the_antimeridian(deliverer_client, position):
    assert list_result_ids(deliverer_client, **position) == []


def test_radius_error_follows_the_language_of_each_request(deliverer_client):
    english, french = (
        deliverer_client.get(
            "/deliveries", {**NANTES, "radius": 51}, headers={"Accept-Language": language}
        ).json()["fieldErrors"]
        for language in ("en", "fr")
    )

    assert english != french
