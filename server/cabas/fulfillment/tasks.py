"""Periodic tasks. Each changes what it selects on, so running one twice does nothing more."""

from collections.abc import Callable

from celery import shared_task
from django.db import transaction
from django.db.models import F, Q
from django.utils import timezone

from cabas.deliveries.locks import select_locked_deliveries
from cabas.deliveries.models import (
    AWAITING_PICKUP_STATUSES,
    Delivery,
    DeliveryStatus,
    EventType,
    LateCancellation,
)
from cabas.deliveries.transitions import apply_transition, publish_delivery_change
from cabas.fulfillment.deadlines import (
    GRACE_PERIOD,
    PICKUP_REMINDER_NOTICE,
    UNBOOKED_WARNING_NOTICE,
)
from cabas.fulfillment.notices import notify_deliverer, notify_store
from cabas.fulfillment.recipient_sms import EXPIRED_SMS, send_recipient_sms
from cabas.notifications.kinds import NotificationKind
from cabas.support.models import ThreadReason
from cabas.support.services import open_thread


@shared_task
def expire_open_deliveries() -> None:
    is_due = Q(status=DeliveryStatus.OPEN, window_end__lte=timezone.now())
    _process_due_deliveries(is_due, _expire_delivery)


@shared_task
def expire_uncollected_deliveries() -> None:
    is_due = Q(status__in=AWAITING_PICKUP_STATUSES, window_end__lte=timezone.now() - GRACE_PERIOD)
    _process_due_deliveries(is_due, _expire_delivery)


@shared_task
def report_overdue_deliveries() -> None:
    is_due = Q(
        status=DeliveryStatus.COLLECTED,
        overdue_reported_at=None,
        window_end__lte=timezone.now() - GRACE_PERIOD,
    )
    _process_due_deliveries(is_due, _report_overdue_delivery)


@shared_task
def warn_unbooked_deliveries() -> None:
    now = timezone.now()
    is_due = Q(
        status=DeliveryStatus.OPEN,
        unbooked_warned_at=None,
        window_start__lte=now + UNBOOKED_WARNING_NOTICE,
        window_end__gt=now,
    )
    _process_due_deliveries(is_due, _warn_store)


@shared_task
def send_pickup_reminders() -> None:
    """Remind each deliverer who booked before the reminder was due."""
    now = timezone.now()
    is_due = Q(
        status__in=AWAITING_PICKUP_STATUSES,
        pickup_reminded_at=None,
        booked_at__lt=F("window_start") - PICKUP_REMINDER_NOTICE,
        window_start__lte=now + PICKUP_REMINDER_NOTICE,
        window_end__gt=now,
    )
    _process_due_deliveries(is_due, _remind_deliverer)


def _process_due_deliveries(is_due: Q, process: Callable[[Delivery], None]) -> None:
    """Call `process` on each match in its own transaction, rechecking `is_due` under the lock."""
    for delivery_id in Delivery.objects.filter(is_due).values_list("id", flat=True):
        with transaction.atomic():
            if delivery := select_locked_deliveries().filter(is_due, id=delivery_id).first():
                process(delivery)


def _expire_delivery(delivery: Delivery) -> None:
    was_collectable = (
        delivery.status == DeliveryStatus.READY and delivery.store_closed_reported_at is None
    )
    apply_transition(delivery=delivery, event_type=EventType.EXPIRED, actor=None)
    if was_collectable and delivery.deliverer_id:
        LateCancellation.objects.create(deliverer_id=delivery.deliverer_id, delivery=delivery)
    send_recipient_sms(deliveries=[delivery], template=EXPIRED_SMS)
    notify_deliverer(delivery=delivery, kind=NotificationKind.BOOKING_EXPIRED)
    notify_store(delivery=delivery, kind=NotificationKind.ORDER_EXPIRED)


def _report_overdue_delivery(delivery: Delivery) -> None:
    delivery.overdue_reported_at = timezone.now()
    delivery.save(update_fields=["overdue_reported_at"])
    assert delivery.deliverer is not None
    open_thread(user=delivery.deliverer, delivery=delivery, reason=ThreadReason.DELIVERY_OVERDUE)


def _warn_store(delivery: Delivery) -> None:
    delivery.unbooked_warned_at = timezone.now()
    delivery.save(update_fields=["unbooked_warned_at"])
    notify_store(delivery=delivery, kind=NotificationKind.ORDER_UNBOOKED)
    publish_delivery_change(store_id=delivery.store_id)


def _remind_deliverer(delivery: Delivery) -> None:
    delivery.pickup_reminded_at = timezone.now()
    delivery.save(update_fields=["pickup_reminded_at"])
    notify_deliverer(delivery=delivery, kind=NotificationKind.PICKUP_REMINDER)
