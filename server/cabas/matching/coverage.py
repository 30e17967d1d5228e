from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime, time
from typing import NamedTuple
from uuid import UUID

from cabas.geography.distance import Point
from cabas.matching.route_selectors import filter_passing_routes
from cabas.matching.rules import widen_window
from cabas.routes.schedule import list_departures

# A smaller count could reveal one driver's habits to the store.
MIN_REPORTED_DRIVER_COUNT = 3


class Coverage(NamedTuple):
    window_start: datetime
    window_end: datetime
    driver_count: int | None


def forecast_coverage(
    *, pickup: Point, drop_off: Point, windows: Sequence[tuple[datetime, datetime]]
) -> list[Coverage]:
    """Count the drivers with a route that matches each window; None below the minimum."""
    routes = filter_passing_routes(pickup=pickup, drop_off=drop_off)
    drivers_by_schedule: dict[tuple[tuple[int, ...], time], set[UUID]] = defaultdict(set)
    for user_id, days, depart_time in routes.values_list("user_id", "days", "depart_time"):
        drivers_by_schedule[tuple(days), depart_time].add(user_id)

    departure_ranges = [widen_window(*window) for window in windows]
    first_departure = min(earliest for earliest, _ in departure_ranges)
    last_departure = max(latest for _, latest in departure_ranges)
    drivers_by_departure: dict[datetime, set[UUID]] = defaultdict(set)
    for (weekdays, depart_time), user_ids in drivers_by_schedule.items():
        for departure in list_departures(
            days=weekdays, depart_time=depart_time, start=first_departure, end=last_departure
        ):
            drivers_by_departure[departure] |= user_ids

    return [
        Coverage(*window, _count_drivers(drivers_by_departure, *departure_range))
        for window, departure_range in zip(windows, departure_ranges, strict=True)
    ]


def _count_drivers(
    drivers_by_departure: dict[datetime, set[UUID]], earliest: datetime, latest: datetime
) -> int | None:
    drivers: set[UUID] = set()
    for departure, user_ids in drivers_by_departure.items():
        if earliest <= departure <= latest:
            drivers |= user_ids
    return len(drivers) if len(drivers) >= MIN_REPORTED_DRIVER_COUNT else None
