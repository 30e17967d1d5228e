"""Actions that only an agent can take. Cancelling and failing a delivery are in closing.py."""

from django.db import transaction

from cabas.accounts.locks import lock_undeleted_user
from cabas.accounts.models import User, UserStatus
from cabas.accounts.services import reinstate_user, suspend_user
from cabas.deliveries.errors import InvalidTransitionError
from cabas.deliveries.locks import lock_delivery, select_locked_deliveries
from cabas.deliveries.models import AWAITING_PICKUP_STATUSES, Delivery, EventType
from cabas.deliveries.transitions import apply_transition
from cabas.fulfillment.completion import complete_delivery, lock_for_completion
from cabas.fulfillment.credentials import generate_handover_code
from cabas.fulfillment.notices import notify_deliverer
from cabas.fulfillment.recipient_sms import NEW_CODE_SMS, send_recipient_sms
from cabas.fulfillment.release import reopen_delivery
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.services import notify_users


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
    _release_locked_booking(delivery, actor, reason)
    return delivery


@transaction.atomic
def suspend_deliverer(*, user: User, actor: User, reason: str) -> User:
    """Suspend `user` and release their uncollected bookings. A repeat changes nothing."""
    user = lock_undeleted_user(user.id)
    if user.status == UserStatus.SUSPENDED:
        return user
    suspend_user(user=user, reason=reason)
    bookings = select_locked_deliveries().filter(
        deliverer=user, status__in=AWAITING_PICKUP_STATUSES
    )
    for delivery in bookings.order_by("id"):
        # The store reads the event log, so `reason` stays on the account only.
        _release_locked_booking(delivery, actor, reason="")
    notify_users(user_ids=[user.id], kind=NotificationKind.ACCOUNT_SUSPENDED)
    return user


@transaction.atomic
def reinstate_deliverer(*, user: User) -> User:
    user = lock_undeleted_user(user.id)
    if user.status == UserStatus.ACTIVE:
        return user
    reinstate_user(user=user)
    notify_users(user_ids=[user.id], kind=NotificationKind.ACCOUNT_REINSTATED)
    return user


def _release_locked_booking(delivery: Delivery, actor: User, reason: str) -> None:
    # Reopening removes the deliverer from `delivery`, so the notification comes first.
    notify_deliverer(delivery=delivery, kind=NotificationKind.BOOKING_RELEASED)
    reopen_delivery(delivery=delivery, actor=actor, reason=reason)
