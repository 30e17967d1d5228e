"""The deliverer's calls between pickup and handover."""

from uuid import UUID

from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare

from cabas.accounts.models import User
from cabas.deliveries.errors import InvalidTransitionError
from cabas.deliveries.models import DelivererPosition, Delivery, DeliveryStatus, EventType
from cabas.deliveries.transitions import apply_transition
from cabas.fulfillment.completion import complete_delivery, lock_for_completion
from cabas.fulfillment.errors import HandoverLockedError, InvalidHandoverCodeError, ResendLimitError
from cabas.fulfillment.locks import lock_booking
from cabas.fulfillment.recipient_sms import COLLECTED_SMS, send_recipient_sms
from cabas.support.models import ThreadReason
from cabas.support.services import open_thread


def hand_over_delivery(*, delivery_id: UUID, deliverer: User, code: str) -> Delivery:
    """Complete the delivery if `code` is right. A repeat after success changes nothing."""
    with transaction.atomic():
        delivery = lock_for_completion(delivery_id=delivery_id, deliverer=deliverer)
        if delivery.status == DeliveryStatus.DELIVERED:
            return delivery
        _check_accepts_code(delivery)
        if constant_time_compare(code, delivery.handover_code):
            complete_delivery(delivery=delivery, actor=deliverer)
            return delivery
        _count_wrong_code(delivery, deliverer)
    # Raised outside the transaction, which must commit the attempt.
    raise HandoverLockedError if delivery.is_handover_locked else InvalidHandoverCodeError


@transaction.atomic
def resend_handover_code(*, delivery_id: UUID, deliverer: User) -> Delivery:
    delivery = lock_booking(delivery_id=delivery_id, deliverer=deliverer)
    _check_accepts_code(delivery)
    if delivery.resends_left <= 0:
        raise ResendLimitError
    delivery.code_resend_count += 1
    delivery.save(update_fields=["code_resend_count"])
    send_recipient_sms(deliveries=[delivery], template=COLLECTED_SMS)
    return delivery


@transaction.atomic
def record_position(*, delivery_id: UUID, deliverer: User, lat: float, lon: float) -> None:
    """Replace the stored position. The lock keeps it from outliving a concurrent handover."""
    delivery = lock_booking(delivery_id=delivery_id, deliverer=deliverer)
    if delivery.status != DeliveryStatus.COLLECTED:
        raise InvalidTransitionError
    DelivererPosition(delivery=delivery, lat=lat, lon=lon, recorded_at=timezone.now()).save()


def _check_accepts_code(delivery: Delivery) -> None:
    if delivery.status != DeliveryStatus.COLLECTED:
        raise InvalidTransitionError
    if delivery.is_handover_locked:
        raise HandoverLockedError


def _count_wrong_code(delivery: Delivery, deliverer: User) -> None:
    delivery.wrong_code_count += 1
    delivery.save(update_fields=["wrong_code_count"])
    if delivery.is_handover_locked:
        apply_transition(delivery=delivery, event_type=EventType.HANDOVER_LOCKED, actor=deliverer)
        open_thread(user=deliverer, delivery=delivery, reason=ThreadReason.HANDOVER_LOCKED)
