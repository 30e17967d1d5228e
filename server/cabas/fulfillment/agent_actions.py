"""What only an agent can do to a delivery. Cancelling and failing one are in closing.py."""

from django.db import transaction

from cabas.accounts.models import User
from cabas.deliveries.errors import InvalidTransitionError
from cabas.deliveries.locks import lock_delivery
from cabas.deliveries.models import Delivery, EventType
from cabas.deliveries.transitions import apply_transition
from cabas.fulfillment.completion import complete_delivery, lock_for_completion
from cabas.fulfillment.credentials import generate_handover_code
from cabas.fulfillment.notices import notify_deliverer
from cabas.fulfillment.recipient_sms import NEW_CODE_SMS, send_recipient_sms
from cabas.fulfillment.release import reopen_delivery
from cabas.notifications.kinds import NotificationKind


@transaction.atomic
def unlock_handover(*, delivery: Delivery, actor: User, reason: str) -> Delivery:
    """Send the recipient a new code, and restore the deliverer's attempts and resends."""
    delivery = lock_delivery(delivery.id)
    apply_transition(
        delivery=delivery,
        event_type=EventType.HANDOVER_UNLOCKED,
        actor=actor,
        reason=reason,
        handover_code=generate_handover_code(previous_code=delivery.handover_code),
        wrong_code_count=0,
        code_resend_count=0,
    )
    send_recipient_sms(deliveries=[delivery], template=NEW_CODE_SMS)
    notify_deliverer(delivery=delivery, kind=NotificationKind.HANDOVER_UNLOCKED)
    return delivery


@transaction.atomic
def override_handover(*, delivery: Delivery, actor: User, reason: str) -> Delivery:
    """Complete a collected delivery, or a failed one that is not returned, without its code."""
    if delivery.deliverer is None:
        raise InvalidTransitionError
    delivery = lock_for_completion(delivery_id=delivery.id, deliverer=delivery.deliverer)
    complete_delivery(delivery=delivery, actor=actor, reason=reason)
    return delivery


@transaction.atomic
def release_booking(*, delivery: Delivery, actor: User, reason: str) -> Delivery:
    """Reopen `delivery` without counting a late cancellation."""
    delivery = lock_delivery(delivery.id)
    # Reopening removes the deliverer from `delivery`, so the notification comes first.
    notify_deliverer(delivery=delivery, kind=NotificationKind.BOOKING_RELEASED)
    reopen_delivery(delivery=delivery, actor=actor, reason=reason)
    return delivery
