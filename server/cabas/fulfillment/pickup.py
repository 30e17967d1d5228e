"""The order leaves the store. Repeating a successful call changes nothing."""

from collections.abc import Iterable
from uuid import UUID

from django.db import transaction

from cabas.accounts.models import User
from cabas.deliveries.locks import lock_delivery, select_locked_deliveries
from cabas.deliveries.models import AWAITING_PICKUP_STATUSES, Delivery, DeliveryStatus, EventType
from cabas.deliveries.transitions import apply_transition
from cabas.fulfillment.credentials import parse_pickup_delivery_id, verify_pickup_token
from cabas.fulfillment.errors import OrderNotReadyError, PickupNotFoundError
from cabas.fulfillment.locks import lock_booking
from cabas.fulfillment.notices import notify_deliverer, notify_store
from cabas.fulfillment.recipient_sms import COLLECTED_SMS, send_recipient_sms
from cabas.notifications.kinds import NotificationKind
from cabas.stores.models import Store


@transaction.atomic
def mark_ready(*, delivery: Delivery, actor: User) -> Delivery:
    delivery = lock_delivery(delivery.id)
    if delivery.status != DeliveryStatus.READY:
        apply_transition(delivery=delivery, event_type=EventType.READY, actor=actor)
        notify_deliverer(delivery=delivery, kind=NotificationKind.ORDER_READY)
    return delivery


@transaction.atomic
def mark_many_ready(*, store: Store, actor: User, delivery_ids: Iterable[UUID]) -> int:
    """Return how many of `delivery_ids` are now ready. One that is not booked is skipped."""
    deliveries = (
        select_locked_deliveries()
        .filter(store=store, id__in=delivery_ids, status__in=AWAITING_PICKUP_STATUSES)
        .order_by("id")
    )
    for delivery in deliveries:
        mark_ready(delivery=delivery, actor=actor)
    return len(deliveries)


@transaction.atomic
def collect_delivery(*, delivery_id: UUID, deliverer: User) -> Delivery:
    """The deliverer's own confirmation, which needs the store to have marked the order ready."""
    delivery = lock_booking(delivery_id=delivery_id, deliverer=deliverer)
    if delivery.status == DeliveryStatus.BOOKED:
        raise OrderNotReadyError
    if delivery.status not in (DeliveryStatus.COLLECTED, DeliveryStatus.DELIVERED):
        _record_collection(delivery, deliverer)
        notify_store(delivery=delivery, kind=NotificationKind.ORDER_COLLECTED)
    return delivery


@transaction.atomic
def confirm_pickup(*, delivery: Delivery, actor: User) -> Delivery:
    delivery = lock_delivery(delivery.id)
    _record_store_confirmation(delivery, actor)
    return delivery


@transaction.atomic
def confirm_pickup_by_token(*, store: Store, actor: User, pickup_token: str) -> Delivery:
    delivery_id = parse_pickup_delivery_id(pickup_token)
    delivery = select_locked_deliveries().filter(id=delivery_id, store=store).first()
    if delivery is None:
        raise PickupNotFoundError
    verify_pickup_token(delivery, pickup_token)
    _record_store_confirmation(delivery, actor)
    return delivery


def _record_store_confirmation(delivery: Delivery, actor: User) -> None:
    if delivery.status == DeliveryStatus.COLLECTED:
        return
    if delivery.status == DeliveryStatus.BOOKED:
        apply_transition(delivery=delivery, event_type=EventType.READY, actor=actor)
    _record_collection(delivery, actor)
    notify_deliverer(delivery=delivery, kind=NotificationKind.PICKUP_CONFIRMED)


def _record_collection(delivery: Delivery, actor: User) -> None:
    apply_transition(delivery=delivery, event_type=EventType.COLLECTED, actor=actor)
    send_recipient_sms(deliveries=[delivery], template=COLLECTED_SMS)
