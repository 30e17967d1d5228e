"""A booking ends before pickup, and the delivery is open again."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone

from cabas.accounts.models import User
from cabas.deliveries.models import Delivery, EventType, LateCancellation, ProblemType
from cabas.deliveries.transitions import apply_transition
from cabas.fulfillment.locks import lock_booking
from cabas.fulfillment.notices import notify_store
from cabas.notifications.kinds import NotificationKind


@transaction.atomic
def cancel_booking(*, delivery_id: UUID, deliverer: User) -> Delivery:
    delivery = lock_booking(delivery_id=delivery_id, deliverer=deliverer)
    is_store_closed = delivery.store_closed_reported_at is not None
    reopen_delivery(
        delivery=delivery,
        actor=deliverer,
        reason=ProblemType.STORE_CLOSED if is_store_closed else "",
    )
    if timezone.now() > delivery.free_cancellation_ends_at and not is_store_closed:
        LateCancellation.objects.create(deliverer=deliverer, delivery=delivery)
    return delivery


def reopen_delivery(*, delivery: Delivery, actor: User, reason: str) -> None:
    """Remove the booking from the locked `delivery`."""
    apply_transition(
        delivery=delivery,
        event_type=EventType.RELEASED,
        actor=actor,
        reason=reason,
        deliverer=None,
        on_route_id=None,
        booked_at=None,
        pickup_reminded_at=None,
        store_closed_reported_at=None,
    )
    notify_store(delivery=delivery, kind=NotificationKind.ORDER_RELEASED)
