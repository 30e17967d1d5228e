from datetime import timedelta

import pytest
from django.utils import timezone

from cabas.core.errors import RateLimitedError
from cabas.core.models import RateLimitCounter
from cabas.core.rate_limits import RateLimit, consume_rate_limit, get_client_ip, reset_rate_limit
from cabas.core.tasks import delete_expired_records
from tests.helpers import run_concurrently

LIMIT = RateLimit("test", max_count=5, window=timedelta(minutes=10))


def try_consume():
    try:
        consume_rate_limit(LIMIT, "key")
    except RateLimitedError:
        return False
    return True


@pytest.mark.django_db(transaction=True)
def test_parallel_requests_cannot_exceed_the_limit():
    assert sum(run_concurrently([try_consume] * 16)) == LIMIT.max_count


@pytest.mark.django_db(transaction=True)
def test_parallel_resets_do_not_fail_a_count():
    def consume_and_reset():
        for _ in range(30):
            consume_rate_limit(LIMIT, "key")
            reset_rate_limit(LIMIT, "key")

    run_concurrently([consume_and_reset] * LIMIT.max_count)

    assert try_consume()


def test_limit_resets_after_its_window(db, time_machine):
    for _ in range(LIMIT.max_count):
        try_consume()
    time_machine.move_to(timezone.now() + LIMIT.window)

    assert try_consume()


def test_expired_counters_are_deleted(db, time_machine):
    try_consume()
    time_machine.move_to(timezone.now() + LIMIT.window * 2)

    delete_expired_records()

    assert not RateLimitCounter.objects.exists()


def test_client_ip_ignores_hops_that_the_client_added(rf, settings):
    settings.REST_FRAMEWORK = {**settings.REST_FRAMEWORK, "NUM_PROXIES": 1}
    request = rf.get("/", headers={"X-Forwarded-For": "198.51.100.1, 203.0.113.7"})

    assert get_client_ip(request) == "203.0.113.7"
