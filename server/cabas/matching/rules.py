"""When a delivery is on a route. The queries of this app only preselect and sort."""

from datetime import datetime, timedelta
from uuid import UUID

from cabas.accounts.models import User
from cabas.deliveries.models import Delivery
from cabas.geography.travel import Estimate, estimate_detour
from cabas.matching.listings import Listing
from cabas.routes.models import Route
from cabas.routes.schedule import list_departures

MAX_DETOUR_KM = 5
MAX_DETOUR_MINUTES = 15
DEPARTURE_TOLERANCE = timedelta(hours=2)


def estimate_route_detour(*, route: Route, delivery: Delivery | Listing) -> Estimate:
    return estimate_detour(
        route.start, delivery.store.position, delivery.approximate_position, route.end
    )


def is_acceptable_detour(detour: Estimate) -> bool:
    return detour.km <= MAX_DETOUR_KM and detour.minutes <= MAX_DETOUR_MINUTES


def widen_window(window_start: datetime, window_end: datetime) -> tuple[datetime, datetime]:
    """Return the earliest and latest departure that suit the window."""
    return window_start - DEPARTURE_TOLERANCE, window_end + DEPARTURE_TOLERANCE


def is_on_route(*, route: Route, delivery: Delivery | Listing) -> bool:
    earliest, latest = widen_window(delivery.window_start, delivery.window_end)
    departures = list_departures(
        days=route.days, depart_time=route.depart_time, start=earliest, end=latest
    )
    return bool(departures) and is_acceptable_detour(
        estimate_route_detour(route=route, delivery=delivery)
    )


def find_matching_route(*, user: User, route_id: UUID, delivery: Delivery) -> Route | None:
    """Return the route `route_id` if `user` owns it and `delivery` is on it."""
    route = user.routes.filter(id=route_id).first()
    return route if route and is_on_route(route=route, delivery=delivery) else None
