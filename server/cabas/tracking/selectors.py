from datetime import timedelta
from math import ceil

from django.utils import timezone

from cabas.deliveries.models import DelivererPosition, Delivery, DeliveryStatus
from cabas.geography.distance import Point
from cabas.geography.travel import estimate_trip

LINK_LIFETIME = timedelta(days=7)
MAX_POSITION_AGE = timedelta(minutes=10)
# A coarse estimate cannot be used to locate the deliverer.
ARRIVAL_STEP_MINUTES = 5


def find_tracked_delivery(*, token: str) -> Delivery | None:
    """Return the delivery of `token`, unless it ended more than `LINK_LIFETIME` ago."""
    return (
        Delivery.objects.filter(tracking_token=token)
        .exclude(ended_at__lt=timezone.now() - LINK_LIFETIME)
        .select_related("store", "deliverer")
        .first()
    )


def estimate_arrival_minutes(*, delivery: Delivery) -> int | None:
    """Return the drive time from the deliverer's latest position; None without a recent one."""
    if delivery.status != DeliveryStatus.COLLECTED or delivery.lat is None or delivery.lon is None:
        return None
    position = DelivererPosition.objects.filter(
        delivery=delivery, recorded_at__gte=timezone.now() - MAX_POSITION_AGE
    ).first()
    if position is None:
        return None
    trip = estimate_trip(Point(position.lat, position.lon), Point(delivery.lat, delivery.lon))
    return max(1, ceil(trip.minutes / ARRIVAL_STEP_MINUTES)) * ARRIVAL_STEP_MINUTES
