from typing import NamedTuple
from uuid import UUID

from cabas.accounts.models import User
from cabas.deliveries.models import Delivery
from cabas.geography.distance import Point
from cabas.matching.offers import Offer, estimate_nearby_offer, estimate_route_offer


class Itinerary(NamedTuple):
    """The drive that `offer` measures: from `start` through the store and drop-off to `end`."""

    offer: Offer
    start: Point | None
    end: Point | None = None
    route_name: str | None = None


def plan_itinerary(
    *, user: User, delivery: Delivery, route_id: UUID | None, origin: Point | None
) -> Itinerary:
    """Follow the route `route_id` if `user` has it, else start from `origin` or from the store."""
    route = user.routes.filter(id=route_id).first() if route_id else None
    if route:
        offer = estimate_route_offer(user=user, delivery=delivery, route=route)
        return Itinerary(offer, route.start, route.end, route.name)
    offer = estimate_nearby_offer(
        user=user, delivery=delivery, origin=origin or delivery.store.position
    )
    return Itinerary(offer, origin)
