import logging
from datetime import timedelta

from celery import shared_task
from django.db import transaction
from django.utils import timezone

from cabas.sms.gateway import SmsGatewayError, get_sms_gateway
from cabas.sms.models import OutboxSms

logger = logging.getLogger(__name__)

FIRST_RETRY_DELAY = timedelta(seconds=15)
MAX_RETRY_DELAY = timedelta(minutes=10)
ABANDON_AFTER = timedelta(hours=24)


@shared_task
def send_due_sms() -> None:
    while _send_next_sms():
        pass


@transaction.atomic
def _send_next_sms() -> bool:
    """Send the oldest due SMS under its row lock. Return whether the gateway accepted one."""
    sms = (
        OutboxSms.objects.select_for_update(skip_locked=True)
        .filter(next_attempt_at__lte=timezone.now())
        .order_by("next_attempt_at")
        .first()
    )
    if sms is None:
        return False
    try:
        get_sms_gateway().send(to=sms.to, body=sms.body)
    except SmsGatewayError as error:
        logger.warning("SMS %s failed on attempt %d: %s", sms.id, sms.attempt_count + 1, error)
        _schedule_retry(sms)
        return False
    sms.delete()
    return True


def _schedule_retry(sms: OutboxSms) -> None:
    now = timezone.now()
    if now - sms.created_at > ABANDON_AFTER:
        logger.error("SMS %s abandoned after %s", sms.id, ABANDON_AFTER)
        sms.delete()
        return
    sms.attempt_count += 1
    sms.next_attempt_at = now + min(FIRST_RETRY_DELAY * sms.attempt_count, MAX_RETRY_DELAY)
    sms.save(update_fields=["attempt_count", "next_attempt_at"])
