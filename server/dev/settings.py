"""Development settings: PostgreSQL is the only service, and every gateway is a fake."""

import os
from pathlib import Path

from dev.environment import SERVER_DIRECTORY, load_default_environment

load_default_environment()

from config import settings as production  # noqa: E402 - reads the environment set above
from config.settings import *  # noqa: E402, F403

VAR_DIRECTORY = Path(os.environ.get("VAR_DIRECTORY", SERVER_DIRECTORY / "var"))
QUEUE_DIRECTORY = VAR_DIRECTORY / "queue"
QUEUE_DIRECTORY.mkdir(parents=True, exist_ok=True)

ALLOWED_HOSTS = ["*"]
SECURE_SSL_REDIRECT = False
SECURE_HSTS_SECONDS = 0
SESSION_COOKIE_SECURE = False
CSRF_COOKIE_SECURE = False

# The browser preview calls the API from another origin.
INSTALLED_APPS = [*production.INSTALLED_APPS, "corsheaders", "dev"]
MIDDLEWARE = ["corsheaders.middleware.CorsMiddleware", *production.MIDDLEWARE]
CORS_ALLOW_ALL_ORIGINS = True
CORS_ALLOW_HEADERS = ["authorization", "content-type", "idempotency-key"]

# Under ASGI every request runs in a new thread, so a persistent connection would leak.
DATABASES = {"default": {**production.DATABASES["default"], "CONN_MAX_AGE": 0}}
DATABASES["default"]["NAME"] = DATABASES["default"]["NAME"] or "cabas"

MEDIA_ROOT = VAR_DIRECTORY / "media"
STATIC_ROOT = VAR_DIRECTORY / "static"
STATIC_ROOT.mkdir(exist_ok=True)
WHITENOISE_USE_FINDERS = True
WHITENOISE_AUTOREFRESH = True

CELERY_BROKER_URL = "filesystem://localhost"
CELERY_BROKER_TRANSPORT = "dev.broker:AtomicTransport"
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "data_folder_in": str(QUEUE_DIRECTORY),
    "data_folder_out": str(QUEUE_DIRECTORY),
    "control_folder": str(VAR_DIRECTORY / "control"),
    "polling_interval": 0.2,
}
CELERY_BEAT_SCHEDULE_FILENAME = str(VAR_DIRECTORY / "beat-schedule")
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}

SMS_GATEWAY = "dev.sms.FileSmsGateway"
PUSH_GATEWAY = "dev.push.MemoryPushGateway"

LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "handlers": {"console": {"class": "logging.StreamHandler", "level": "ERROR"}},
    "root": {"handlers": ["console"]},
}
