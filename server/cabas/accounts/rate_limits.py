from datetime import timedelta

from django.conf import settings

from cabas.core.rate_limits import RateLimit, consume_rate_limit

LOGINS_PER_EMAIL = RateLimit("login-email", 10, timedelta(minutes=15))
PASSWORD_CHECKS_PER_USER = RateLimit("password-check-user", 10, timedelta(minutes=15))
RESETS_PER_EMAIL = RateLimit("reset-email", 5, timedelta(minutes=15))
CODES_PER_PHONE = RateLimit("code-phone", 5, timedelta(minutes=15))
DAILY_CODES_PER_USER = RateLimit("code-user-daily", 15, timedelta(days=1))


def consume_ip_rate_limit(client_ip: str) -> None:
    limit = RateLimit("auth-ip", settings.AUTH_REQUESTS_PER_IP_PER_HOUR, timedelta(hours=1))
    consume_rate_limit(limit, client_ip)
