"""Fixed-window rate limits, counted in PostgreSQL so that they hold across processes."""

from dataclasses import dataclass
from datetime import timedelta
from typing import cast

from django.db import transaction
from django.http import HttpRequest
from django.utils import timezone
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle

from cabas.core.errors import RateLimitedError
from cabas.core.hashing import compute_digest
from cabas.core.models import RateLimitCounter


@dataclass(frozen=True)
class RateLimit:
    scope: str
    max_count: int
    window: timedelta


@transaction.atomic
def consume_rate_limit(limit: RateLimit, key: str) -> None:
    """Count one use of `limit` by `key`, or raise `RateLimitedError`.

    An enclosing transaction that rolls back also rolls the count back.
    """
    now = timezone.now()
    counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
        key_digest=compute_digest(limit.scope, key), defaults={"expires_at": now + limit.window}
    )
    if counter.expires_at <= now:
        counter.count = 0
        counter.expires_at = now + limit.window
    if counter.count >= limit.max_count:
        raise RateLimitedError
    counter.count += 1
    counter.save()


def reset_rate_limit(limit: RateLimit, key: str) -> None:
    # Deleting the row could make a concurrent `get_or_create` fail both its insert and its read.
    RateLimitCounter.objects.filter(key_digest=compute_digest(limit.scope, key)).update(count=0)


def get_client_ip(request: HttpRequest) -> str:
    """Return the client's address, trusting only the last `TRUSTED_PROXY_COUNT` forwarded hops."""
    return BaseThrottle().get_ident(cast(Request, request))
