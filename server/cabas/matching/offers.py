"""What a delivery is worth to one deliverer, from the approximate drop-off only."""

from typing import NamedTuple

from cabas.accounts.models import User
from cabas.deliveries.models import Delivery
from cabas.geography.distance import Point, measure_great_circle_km
from cabas.geography.travel import Estimate, estimate_trip
from cabas.matching.listings import Listing
from cabas.matching.rules import estimate_route_detour
from cabas.routes.models import Route


class Offer(NamedTuple):
    store_distance_km: float
    extra_km: float
    extra_minutes: int
    net_gain_cents: int


def estimate_route_offer(*, user: User, delivery: Delivery | Listing, route: Route) -> Offer:
    """The extra driving is the detour from `route`."""
    detour = estimate_route_detour(route=route, delivery=delivery)
    return _build_offer(user, delivery, route.start, detour)


def estimate_nearby_offer(*, user: User, delivery: Delivery | Listing, origin: Point) -> Offer:
    """The extra driving is the whole trip from `origin` through the store to the drop-off."""
    trip = estimate_trip(origin, delivery.store.position, delivery.approximate_position)
    return _build_offer(user, delivery, origin, trip)


def _build_offer(user: User, delivery: Delivery | Listing, origin: Point, extra: Estimate) -> Offer:
    return Offer(
        store_distance_km=round(measure_great_circle_km(origin, delivery.store.position), 1),
        extra_km=round(extra.km, 1),
        extra_minutes=round(extra.minutes),
        net_gain_cents=round(delivery.tip_cents - extra.km * user.fuel_cost_cents_per_km),
    )
