"""The queries return exactly what checking every row in Python returns."""

from contextlib import contextmanager
from datetime import time, timedelta

import pytest
from django.db import transaction
from django.utils import timezone
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from cabas.deliveries.models import Delivery
from cabas.geography.distance import Point, measure_great_circle_km
from cabas.matching.route_selectors import filter_passing_routes
from cabas.matching.rules import estimate_route_detour, is_acceptable_detour, is_on_route
from cabas.matching.search import SearchOptions, SortOrder, search_along_route, search_nearby
from cabas.stores.models import Store
from tests.deliveries.factories import DeliveryFactory
from tests.routes.factories import RouteFactory
from tests.stores.factories import StoreFactory

DELIVERY_COUNT = 60

check_examples = settings(
    max_examples=25,
    deadline=None,
    derandomize=True,
    suppress_health_check=[HealthCheck.function_scoped_fixture],
)
origins = st.sampled_from([Point(48.857, 2.352), Point(47.218, -1.554), Point(-20.88, 55.45)])
offsets = st.floats(-0.1, 0.1) | st.floats(-4, 4)
randoms = st.randoms(use_true_random=True)
sort_orders = st.sampled_from(SortOrder.values)


@pytest.fixture
def savepoint(db):
    """Return a context manager that undoes the rows of one example."""

    @contextmanager
    def roll_back_on_exit():
        with transaction.atomic():
            yield
            transaction.set_rollback(True)

    return roll_back_on_exit


def choose_point_near_line(random, start, end, fraction):
    return Point(
        start.lat + (end.lat - start.lat) * fraction + random.gauss(0, 0.025),
        start.lon + (end.lon - start.lon) * fraction + random.gauss(0, 0.025),
    )


def create_deliveries_between(random, start, end):
    deliveries = []
    for _ in range(DELIVERY_COUNT):
        pickup = choose_point_near_line(random, start, end, random.uniform(0, 0.6))
        drop_off = choose_point_near_line(random, start, end, random.uniform(0.4, 1))
        deliveries.append(
            DeliveryFactory.build(
                store=StoreFactory.build(lat=pickup.lat, lon=pickup.lon),
                approximate_lat=drop_off.lat,
                approximate_lon=drop_off.lon,
                window_start=timezone.now() + timedelta(minutes=30 * random.randrange(90 * 48)),
            )
        )
    Store.objects.bulk_create(delivery.store for delivery in deliveries)
    return Delivery.objects.bulk_create(deliveries)


def create_route(random, user, start, end):
    return RouteFactory(
        user=user,
        start_lat=start.lat,
        start_lon=start.lon,
        end_lat=end.lat,
        end_lon=end.lon,
        days=random.sample(range(7), random.randint(3, 7)),
        depart_time=time(random.randrange(24), random.choice([0, 30])),
    )


def list_all_ids(search, sort, **arguments):
    ids, cursor = [], None
    while True:
        page = search(**arguments, options=SearchOptions(sort=sort, cursor=cursor))
        ids += [listing.id for listing, _ in page.offers]
        if not (cursor := page.next_cursor):
            return ids


@check_examples
@given(start=origins, lat_offset=offsets, lon_offset=offsets, random=randoms, sort=sort_orders)
def test_route_search_equals_checking_every_delivery(
    savepoint, deliverer, start, lat_offset, lon_offset, random, sort
):
    end = Point(start.lat + lat_offset, start.lon + lon_offset)
    with savepoint():
        route = create_route(random, deliverer, start, end)
        deliveries = create_deliveries_between(random, start, end)

        ids = list_all_ids(search_along_route, sort, user=deliverer, route=route)

    expected_ids = [row.id for row in deliveries if is_on_route(route=route, delivery=row)]
    assert sorted(ids) == sorted(expected_ids)


@check_examples
@given(origin=origins, radius_km=st.floats(0.5, 10), random=randoms)
def test_nearby_search_equals_sorting_every_delivery_by_distance(
    savepoint, deliverer, origin, radius_km, random
):
    with savepoint():
        deliveries = create_deliveries_between(random, origin, origin)

        ids = list_all_ids(
            search_nearby, SortOrder.CLOSEST, user=deliverer, origin=origin, radius_km=radius_km
        )

    distances = sorted(
        (measure_great_circle_km(origin, row.store.position), row.id) for row in deliveries
    )
    assert ids == [delivery_id for km, delivery_id in distances if km <= radius_km]


@check_examples
@given(start=origins, lat_offset=offsets, lon_offset=offsets, random=randoms)
def test_reverse_search_equals_checking_every_route(
    savepoint, deliverer, start, lat_offset, lon_offset, random
):
    end = Point(start.lat + lat_offset, start.lon + lon_offset)
    pickup = choose_point_near_line(random, start, end, 0.2)
    drop_off = choose_point_near_line(random, start, end, 0.8)
    delivery = DeliveryFactory.build(
        store=StoreFactory.build(lat=pickup.lat, lon=pickup.lon),
        approximate_lat=drop_off.lat,
        approximate_lon=drop_off.lon,
    )
    with savepoint():
        routes = [
            create_route(
                random,
                deliverer,
                choose_point_near_line(random, start, end, 0),
                choose_point_near_line(random, start, end, 1),
            )
            for _ in range(20)
        ]

        found_routes = set(filter_passing_routes(pickup=pickup, drop_off=drop_off))

    assert found_routes == {
        route
        for route in routes
        if is_acceptable_detour(estimate_route_detour(route=route, delivery=delivery))
    }
