"""Searches over the deliveries that can still be booked."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from math import sqrt
from typing import NamedTuple
from uuid import UUID

from django.db import models
from django.db.models import Expression, F, Q, Value
from django.db.models.lookups import LessThanOrEqual
from django.utils import timezone

from cabas.accounts.models import User
from cabas.core.pagination import PAGE_SIZE
from cabas.deliveries.models import (
    BOOKING_CUTOFF,
    MAX_WINDOW_DURATION,
    MAX_WINDOW_HORIZON,
)
from cabas.geography.distance import ROAD_FACTOR, Point, measure_great_circle_km
from cabas.geography.travel import POPULATION_RADIUS_KM, count_nearby_population
from cabas.matching.expressions import (
    MAX_EXTRA_GREAT_CIRCLE_KM,
    PathKm,
    WindowSuitsDeparture,
    build_bounding_box,
)
from cabas.matching.listings import OPEN_LISTINGS, Listing, parse_listing
from cabas.matching.offers import Offer, estimate_nearby_offer, estimate_route_offer
from cabas.matching.rules import is_on_route, widen_window
from cabas.routes.models import Route
from cabas.routes.schedule import list_departures

STORE = "store_"
DROP_OFF = "approximate_"
TRIAL_POPULATION = 75_000  # The inhabitants of the first circle that a nearby search tries.


class SortOrder(models.TextChoices):
    CLOSEST = "closest"
    SOONEST = "soonest"
    GAIN = "gain"


class Cursor(NamedTuple):
    """The sort position of the last row of a page."""

    sort_key: float
    window_start: datetime
    id: UUID


@dataclass(frozen=True)
class SearchOptions:
    sort: str = SortOrder.CLOSEST
    window_from: datetime | None = None
    window_to: datetime | None = None
    cursor: Cursor | None = None


class SearchPage(NamedTuple):
    offers: list[tuple[Listing, Offer]]
    next_cursor: Cursor | None


def search_nearby(
    *, user: User, origin: Point, radius_km: float, options: SearchOptions
) -> SearchPage:
    distance_km = PathKm(origin, STORE)
    trip_km = PathKm(origin, STORE, DROP_OFF) * ROAD_FACTOR
    sort_key = _choose_sort_key(options.sort, user, closeness=distance_km, extra_km=trip_km)
    for trial_radius_km in _list_trial_radii(origin, radius_km, options):
        conditions: list[Q | Expression] = [
            build_bounding_box(origin, trial_radius_km, STORE),
            LessThanOrEqual(distance_km, trial_radius_km),
        ]
        listings, next_cursor = _fetch_page(conditions, sort_key, options)
        if next_cursor:
            break
    offers = [
        (listing, estimate_nearby_offer(user=user, delivery=listing, origin=origin))
        for listing in listings
    ]
    return SearchPage(offers, next_cursor)


def _list_trial_radii(origin: Point, radius_km: float, options: SearchOptions) -> list[float]:
    """Look close by first: a full page of the closest rows is the same at any radius."""
    if options.sort != SortOrder.CLOSEST:
        return [radius_km]
    trial_km = POPULATION_RADIUS_KM * sqrt(TRIAL_POPULATION / count_nearby_population(origin))
    if options.cursor:
        trial_km += options.cursor.sort_key
    return [trial_km, radius_km] if 0 < trial_km < radius_km else [radius_km]


def search_along_route(*, user: User, route: Route, options: SearchOptions) -> SearchPage:
    direct_km = measure_great_circle_km(route.start, route.end)
    max_path_km = direct_km + MAX_EXTRA_GREAT_CIRCLE_KM
    path_km = PathKm(route.start, STORE, DROP_OFF, route.end)
    conditions: list[Q | Expression] = [
        # The first three follow from the last one, and exclude stores before the join.
        build_bounding_box(route.start, max_path_km, STORE),
        build_bounding_box(route.end, max_path_km, STORE),
        LessThanOrEqual(PathKm(route.start, STORE, route.end), max_path_km),
        WindowSuitsDeparture(_list_relevant_departures(route)),
        LessThanOrEqual(path_km, max_path_km),
    ]
    detour_km = (path_km - direct_km) * ROAD_FACTOR
    sort_key = _choose_sort_key(options.sort, user, closeness=path_km, extra_km=detour_km)
    listings, next_cursor = _fetch_page(conditions, sort_key, options)
    offers = [
        (listing, estimate_route_offer(user=user, delivery=listing, route=route))
        for listing in listings
        if is_on_route(route=route, delivery=listing)
    ]
    return SearchPage(offers, next_cursor)


def _list_relevant_departures(route: Route) -> list[datetime]:
    """Return every departure that can suit a delivery that is bookable now."""
    now = timezone.now()
    earliest, latest = widen_window(
        now - MAX_WINDOW_DURATION, now + MAX_WINDOW_HORIZON + MAX_WINDOW_DURATION
    )
    return list_departures(
        days=route.days, depart_time=route.depart_time, start=earliest, end=latest
    )


def _choose_sort_key(
    sort: str, user: User, *, closeness: Expression, extra_km: Expression
) -> Expression:
    if sort == SortOrder.CLOSEST:
        return closeness
    if sort == SortOrder.GAIN:
        return extra_km * user.fuel_cost_cents_per_km - F("tip_cents")
    return Value(0.0)  # Leaves the order to window_start.


def _fetch_page(
    conditions: Sequence[Q | Expression], sort_key: Expression, options: SearchOptions
) -> tuple[list[Listing], Cursor | None]:
    """Return the page after `options.cursor`, ordered by the fields of `Cursor`."""
    deliveries = (
        OPEN_LISTINGS.annotate(sort_key=sort_key)
        .filter(*conditions, _build_availability_filter(options))
        .order_by(*Cursor._fields)
    )
    if cursor := options.cursor:
        deliveries = deliveries.filter(
            Q(sort_key__gt=cursor.sort_key)
            | Q(sort_key=cursor.sort_key, window_start__gt=cursor.window_start)
            | Q(sort_key=cursor.sort_key, window_start=cursor.window_start, id__gt=cursor.id)
        )
    listings = [parse_listing(row) for row in deliveries[: PAGE_SIZE + 1]]
    if len(listings) <= PAGE_SIZE:
        return listings, None
    last = listings[PAGE_SIZE - 1]
    return listings[:PAGE_SIZE], Cursor(last.sort_key, last.window_start, last.id)


def _build_availability_filter(options: SearchOptions) -> Q:
    earliest_end = timezone.now() + BOOKING_CUTOFF
    condition = Q(
        window_end__gt=max(earliest_end, options.window_from or earliest_end),
    )
    return condition & Q(window_start__lt=options.window_to) if options.window_to else condition
