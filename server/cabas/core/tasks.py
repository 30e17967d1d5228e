from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from cabas.core.models import IdempotencyRecord, RateLimitCounter

IDEMPOTENCY_KEY_LIFETIME = timedelta(days=7)


@shared_task
def delete_expired_records() -> None:
    now = timezone.now()
    IdempotencyRecord.objects.filter(created_at__lt=now - IDEMPOTENCY_KEY_LIFETIME).delete()
    RateLimitCounter.objects.filter(expires_at__lt=now).delete()
