from uuid import UUID

from django.db import transaction
from django.utils import timezone

from cabas.accounts.locks import lock_user
from cabas.accounts.models import User, UserStatus
from cabas.deliveries.locks import lock_delivery
from cabas.deliveries.models import ACTIVE_STATUSES, Delivery, DeliveryStatus, EventType
from cabas.deliveries.transitions import apply_transition
from cabas.fulfillment import errors
from cabas.fulfillment.notices import notify_store
from cabas.matching.rules import find_matching_route
from cabas.notifications.kinds import NotificationKind

MAX_ACTIVE_DELIVERY_COUNT = 3


@transaction.atomic
def book_delivery(*, delivery_id: UUID, deliverer: User, route_id: UUID | None = None) -> Delivery:
    """Book the delivery. The user's lock guards the cap; the delivery's lock picks the winner.

    `route_id` is stored only if it is a route of `deliverer` that matches the delivery.
    """
    deliverer = lock_user(deliverer.id)
    delivery = lock_delivery(delivery_id)
    if delivery.status in (DeliveryStatus.CANCELLED, DeliveryStatus.EXPIRED):
        raise errors.BookingClosedError
    if delivery.deliverer_id == deliverer.id:
        return delivery
    _check_can_book(deliverer, delivery)

    route = (
        find_matching_route(user=deliverer, route_id=route_id, delivery=delivery)
        if route_id
        else None
    )
    apply_transition(
        delivery=delivery,
        event_type=EventType.BOOKED,
        actor=deliverer,
        deliverer=deliverer,
        on_route_id=route.id if route else None,
    )
    notify_store(delivery=delivery, kind=NotificationKind.ORDER_BOOKED)
    return delivery


def _check_can_book(deliverer: User, delivery: Delivery) -> None:
    if deliverer.status != UserStatus.ACTIVE:
        raise errors.DelivererSuspendedError
    if delivery.status != DeliveryStatus.OPEN:
        raise errors.AlreadyBookedError
    if timezone.now() >= delivery.booking_closes_at:
        raise errors.BookingClosedError
    active_deliveries = Delivery.objects.filter(deliverer=deliverer, status__in=ACTIVE_STATUSES)
    if active_deliveries.count() >= MAX_ACTIVE_DELIVERY_COUNT:
        raise errors.BookingLimitError
