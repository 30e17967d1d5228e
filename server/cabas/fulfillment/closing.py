"""A delivery ends without a handover."""

from django.db import transaction

from cabas.accounts.models import Role, User
from cabas.deliveries.locks import lock_delivery
from cabas.deliveries.models import Delivery, DeliveryStatus, EventType
from cabas.deliveries.transitions import apply_transition
from cabas.fulfillment.errors import OrderAlreadyReadyError
from cabas.fulfillment.notices import notify_deliverer, notify_store
from cabas.fulfillment.recipient_sms import CANCELLED_SMS, send_recipient_sms
from cabas.notifications.kinds import NotificationKind


@transaction.atomic
def cancel_delivery(*, delivery: Delivery, actor: User, reason: str = "") -> Delivery:
    """Cancel an open or booked delivery. Only an agent can also cancel a ready one."""
    delivery = lock_delivery(delivery.id)
    if delivery.status == DeliveryStatus.CANCELLED:
        return delivery
    is_agent = actor.role == Role.AGENT
    if delivery.status == DeliveryStatus.READY and not is_agent:
        raise OrderAlreadyReadyError

    apply_transition(delivery=delivery, event_type=EventType.CANCELLED, actor=actor, reason=reason)
    send_recipient_sms(deliveries=[delivery], template=CANCELLED_SMS)
    notify_deliverer(delivery=delivery, kind=NotificationKind.BOOKING_CANCELLED)
    if is_agent:
        notify_store(delivery=delivery, kind=NotificationKind.ORDER_CANCELLED)
    return delivery


@transaction.atomic
def fail_delivery(*, delivery: Delivery, actor: User, reason: str) -> Delivery:
    delivery = lock_delivery(delivery.id)
    apply_transition(delivery=delivery, event_type=EventType.FAILED, actor=actor, reason=reason)
    notify_deliverer(delivery=delivery, kind=NotificationKind.DELIVERY_FAILED)
    notify_store(delivery=delivery, kind=NotificationKind.ORDER_FAILED)
    return delivery


@transaction.atomic
def confirm_return(*, delivery: Delivery, actor: User) -> Delivery:
    delivery = lock_delivery(delivery.id)
    if delivery.returned_at is None:
        apply_transition(delivery=delivery, event_type=EventType.RETURNED, actor=actor)
    return delivery
