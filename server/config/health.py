"""Probes for the load balancer and the container runtime."""

import redis
from django.conf import settings
from django.db import Error, connection
from django.http import HttpRequest, JsonResponse
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

REDIS_TIMEOUT_SECONDS = 0.5


@require_safe
@never_cache
def report_health(request: HttpRequest) -> JsonResponse:
    return JsonResponse({"status": "ok"})


@require_safe
@never_cache
def report_readiness(request: HttpRequest) -> JsonResponse:
    """Return 503 without PostgreSQL. Redis is only reported, since the API works without it."""
    checks = {"database": _is_database_reachable(), "redis": _is_redis_reachable()}
    return JsonResponse(checks, status=200 if checks["database"] else 503)


def _is_database_reachable() -> bool:
    try:
        with connection.cursor() as cursor:
            cursor.execute("SELECT 1")
    except Error:
        return False
    return True


def _is_redis_reachable() -> bool:
    try:
        with redis.Redis.from_url(
            settings.REDIS_URL,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
        ) as client:
            return bool(client.ping())
    except redis.RedisError:
        return False
