"""Searches over the deliveries that can still be booked."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from typing import Any, NamedTuple
from uuid import UUID

from django.db import models
from django.db.models import F, Q, QuerySet, Value
from django.db.models.lookups import LessThanOrEqual
from django.utils import timezone

from cabas.accounts.models import User
from cabas.core.pagination import PAGE_SIZE
from cabas.deliveries.models import (
    BOOKING_CUTOFF,
    MAX_WINDOW_DURATION,
    Delivery,
    DeliveryStatus,
)
from cabas.geography.distance import ROAD_FACTOR, Point, measure_great_circle_km
from cabas.matching.expressions import (
    MAX_EXTRA_GREAT_CIRCLE_KM,
    GreatCircleKm,
    WindowSuitsDeparture,
    build_bounding_box,
)
from cabas.matching.offers import Offer, estimate_nearby_offer, estimate_route_offer
from cabas.matching.rules import is_on_route, widen_window
from cabas.routes.models import Route
from cabas.routes.schedule import list_departures
from cabas.stores.models import Store

MAX_WINDOW_HORIZON = timedelta(days=31)
STORE = "store__"
DROP_OFF = "approximate_"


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
    offers: list[tuple[Delivery, Offer]]
    next_cursor: Cursor | None


def search_nearby(
    *, user: User, origin: Point, radius_km: float, options: SearchOptions
) -> SearchPage:
    bookable = _filter_bookable(options)
    stores = Store.objects.alias(distance_km=GreatCircleKm(origin, "")).filter(
        build_bounding_box(origin, radius_km), distance_km__lte=radius_km
    )
    distance_km = GreatCircleKm(origin, STORE)
    deliveries, next_cursor = _fetch_page(
        bookable.filter(store__in=stores),
        user=user,
        options=options,
        closeness=distance_km,
        extra_km=(distance_km + GreatCircleKm(STORE, DROP_OFF)) * ROAD_FACTOR,
    )
    offers = [
        (delivery, estimate_nearby_offer(user=user, delivery=delivery, origin=origin))
        for delivery in deliveries
    ]
    return SearchPage(offers, next_cursor)


def search_along_route(*, user: User, route: Route, options: SearchOptions) -> SearchPage:
    extra_km = _measure_extra_great_circle_km(route) * ROAD_FACTOR
    deliveries, next_cursor = _fetch_page(
        _filter_along_route(_filter_bookable(options), route),
        user=user,
        options=options,
        closeness=extra_km,
        extra_km=extra_km,
    )
    offers = [
        (delivery, estimate_route_offer(user=user, delivery=delivery, route=route))
        for delivery in deliveries
        if is_on_route(route=route, delivery=delivery)
    ]
    return SearchPage(offers, next_cursor)


def count_route_matches(*, route: Route) -> int:
    return _filter_along_route(_filter_bookable(SearchOptions()), route).count()


def _filter_bookable(options: SearchOptions) -> QuerySet[Delivery]:
    earliest_end = timezone.now() + BOOKING_CUTOFF
    deliveries = Delivery.objects.filter(
        status=DeliveryStatus.OPEN,
        window_end__gt=max(earliest_end, options.window_from or earliest_end),
    )
    return (
        deliveries.filter(window_start__lt=options.window_to) if options.window_to else deliveries
    )


def _measure_extra_great_circle_km(route: Route) -> Any:
    return (
        GreatCircleKm(route.start, STORE)
        + GreatCircleKm(STORE, DROP_OFF)
        + GreatCircleKm(DROP_OFF, route.end)
        - measure_great_circle_km(route.start, route.end)
    )


def _filter_along_route(deliveries: QuerySet[Delivery], route: Route) -> QuerySet[Delivery]:
    now = timezone.now()
    earliest, latest = widen_window(
        now - MAX_WINDOW_DURATION, now + MAX_WINDOW_HORIZON + MAX_WINDOW_DURATION
    )
    departures = list_departures(
        days=route.days, depart_time=route.depart_time, start=earliest, end=latest
    )
    max_path_km = measure_great_circle_km(route.start, route.end) + MAX_EXTRA_GREAT_CIRCLE_KM
    path_through_store_km = GreatCircleKm(route.start, STORE) + GreatCircleKm(STORE, route.end)
    return deliveries.filter(
        # These three follow from the last condition, and exclude stores before the join.
        build_bounding_box(route.start, max_path_km, STORE),
        build_bounding_box(route.end, max_path_km, STORE),
        LessThanOrEqual(path_through_store_km, max_path_km),
        WindowSuitsDeparture(departures),
        LessThanOrEqual(_measure_extra_great_circle_km(route), MAX_EXTRA_GREAT_CIRCLE_KM),
    )


def _fetch_page(
    deliveries: QuerySet[Delivery],
    *,
    user: User,
    options: SearchOptions,
    closeness: Any,
    extra_km: Any,
) -> tuple[list[Delivery], Cursor | None]:
    """Return the page after `options.cursor`, ordered by (sort key, window_start, id)."""
    if options.sort == SortOrder.CLOSEST:
        sort_key = closeness
    elif options.sort == SortOrder.GAIN:
        sort_key = extra_km * user.fuel_cost_cents_per_km - F("tip_cents")
    else:
        sort_key = Value(0.0)
    ranked = deliveries.annotate(sort_key=sort_key).order_by(*Cursor._fields)
    if cursor := options.cursor:
        ranked = ranked.filter(
            Q(sort_key__gt=cursor.sort_key)
            | Q(sort_key=cursor.sort_key, window_start__gt=cursor.window_start)
            | Q(sort_key=cursor.sort_key, window_start=cursor.window_start, id__gt=cursor.id)
        )
    rows = list(ranked.select_related("store").defer("handover_code")[: PAGE_SIZE + 1])
    if len(rows) <= PAGE_SIZE:
        return rows, None
    last_row = rows[PAGE_SIZE - 1]
    return rows[:PAGE_SIZE], Cursor(last_row.sort_key, last_row.window_start, last_row.id)
