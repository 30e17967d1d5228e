from datetime import datetime, timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from cabas.accounts.models import User, UserStatus
from cabas.deliveries.models import Delivery
from cabas.notifications.models import Notification
from cabas.ratings.models import Rating

RECIPIENT_RETENTION = timedelta(days=90)
NOTIFICATION_RETENTION = timedelta(days=90)
UNVERIFIED_SIGN_UP_RETENTION = timedelta(days=7)


@shared_task
def apply_retention() -> None:
    now = timezone.now()
    _erase_recipients(now)
    Notification.objects.filter(created_at__lt=now - NOTIFICATION_RETENTION).delete()
    _delete_unverified_sign_ups(now)


@transaction.atomic
def _erase_recipients(now: datetime) -> None:
    deliveries = Delivery.objects.filter(
        ended_at__lt=now - RECIPIENT_RETENTION, recipient_erased_at=None
    )
    # A comment is free text, and may name the recipient.
    Rating.objects.filter(delivery__in=deliveries).exclude(comment="").update(comment="")
    deliveries.update(
        recipient_name="",
        recipient_phone="",
        address="",
        lat=None,
        lon=None,
        access_notes="",
        handover_code="",
        recipient_erased_at=now,
    )


@transaction.atomic
def _delete_unverified_sign_ups(now: datetime) -> None:
    # The lock rechecks the status of a sign-up that is being verified at this moment.
    sign_ups = User.objects.select_for_update(skip_locked=True).filter(
        status=UserStatus.PENDING_PHONE, created_at__lt=now - UNVERIFIED_SIGN_UP_RETENTION
    )
    for sign_up in sign_ups:
        sign_up.delete()
