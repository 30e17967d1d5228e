"""Production settings. deploy/.env.example describes the environment variables."""

import logging
from datetime import timedelta
from pathlib import Path
from typing import Any
from urllib.parse import urlsplit

import django_stubs_ext

from config.environment import env, read_fernet_keys, read_required
from config.logs import configure_structlog

django_stubs_ext.monkeypatch()

BASE_DIR = Path(__file__).resolve().parent.parent

# Secrets
SECRET_KEY = read_required("SECRET_KEY")
SECRET_KEY_FALLBACKS: list[str] = env.list("SECRET_KEY_FALLBACKS", default=[])
ENCRYPTION_KEYS = read_fernet_keys("ENCRYPTION_KEYS")  # The first one encrypts.
PHONE_HASH_KEY = read_required("PHONE_HASH_KEY")

# HTTP
PUBLIC_URL = read_required("PUBLIC_URL").rstrip("/")
ALLOWED_HOSTS = [urlsplit(PUBLIC_URL).hostname, "localhost"]  # Probes call localhost.
CSRF_TRUSTED_ORIGINS = [PUBLIC_URL]
ROOT_URLCONF = "config.urls"
APPEND_SLASH = False
SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_REDIRECT_EXEMPT = ["^health$", "^ready$"]
SECURE_HSTS_SECONDS = 365 * 24 * 3600
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
TRUSTED_PROXY_COUNT: int = env.int("TRUSTED_PROXY_COUNT", default=1)
AUTH_REQUESTS_PER_IP_PER_HOUR: int = env.int("AUTH_REQUESTS_PER_IP_PER_HOUR", default=60)

INSTALLED_APPS = [
    "django.contrib.admin",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "axes",
    "drf_spectacular",
    "rest_framework",
    "cabas.accounts",
    "cabas.badges",
    "cabas.core",
    "cabas.deliveries",
    "cabas.fulfillment",
    "cabas.geography",
    "cabas.matching",
    "cabas.notifications",
    "cabas.order_import",
    "cabas.privacy",
    "cabas.ratings",
    "cabas.referrals",
    "cabas.reports",
    "cabas.routes",
    "cabas.sms",
    "cabas.stores",
    "cabas.support",
    "cabas.tracking",
    "cabas.wallet",
]

MIDDLEWARE = [
    "config.middleware.RequestLogMiddleware",
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.locale.LocaleMiddleware",
    "cabas.core.middleware.use_english_in_admin",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "axes.middleware.AxesMiddleware",
]

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ]
        },
    }
]

# Storage
_database = env.db_url_config(read_required("DATABASE_URL"))
_statement_timeout_seconds = env.int("STATEMENT_TIMEOUT_SECONDS", default=0)  # 0 means no limit.
DATABASES: dict[str, dict[str, Any]] = {
    "default": {
        **_database,
        "ENGINE": "config.postgresql",
        "CONN_MAX_AGE": 600,
        "CONN_HEALTH_CHECKS": True,
        "OPTIONS": {
            "connect_timeout": 5,
            # PostgreSQL plans a frequent query once a connection, not once a request.
            "server_side_binding": True,
            "prepare_threshold": 5,
            "options": f"-c statement_timeout={_statement_timeout_seconds}s",
            **_database.get("OPTIONS", {}),
        },
    }
}
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
STATIC_URL = "static/"
WHITENOISE_USE_FINDERS = True  # The few static files need no collectstatic step.
MEDIA_ROOT = Path(env.str("MEDIA_ROOT", default=str(BASE_DIR / "var" / "media")))

# Authentication
AUTH_USER_MODEL = "accounts.User"
AUTHENTICATION_BACKENDS = [
    "axes.backends.AxesStandaloneBackend",
    "django.contrib.auth.backends.ModelBackend",
]
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {"NAME": "django.contrib.auth.password_validation.MinimumLengthValidator"},
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]
AXES_ONLY_ADMIN_SITE = True
AXES_FAILURE_LIMIT = 5
AXES_COOLOFF_TIME = timedelta(minutes=15)
AXES_CLIENT_IP_CALLABLE = "cabas.core.rate_limits.get_client_ip"
AXES_VERBOSE = False

# Language and time
LANGUAGE_CODE = "en"
LANGUAGES = [("en", "English"), ("fr", "Français")]
TIME_ZONE = "Europe/Paris"

# API
REST_FRAMEWORK = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["cabas.accounts.authentication.BearerAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["cabas.api.formats.JsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["cabas.api.formats.JsonRenderer"],
    "DEFAULT_CONTENT_NEGOTIATION_CLASS": "cabas.api.formats.JsonNegotiation",
    "DEFAULT_SCHEMA_CLASS": "cabas.api.schema.ApiSchema",
    "DATETIME_FORMAT": None,  # The renderer writes times, in UTC.
    "EXCEPTION_HANDLER": "cabas.api.exceptions.handle_exception",
    "NUM_PROXIES": TRUSTED_PROXY_COUNT,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
}
SPECTACULAR_SETTINGS = {
    "TITLE": "Cabas API",
    "VERSION": "1.0.0",
    "CAMELIZE_NAMES": True,
    "COMPONENT_SPLIT_REQUEST": True,
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    "POSTPROCESSING_HOOKS": [
        "drf_spectacular.contrib.djangorestframework_camel_case.camelize_serializer_fields",
        "cabas.api.schema.camelize_query_parameters",
        "drf_spectacular.hooks.postprocess_schema_enum_id_removal",
    ],
}

# Background jobs and live events
REDIS_URL = read_required("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {
    "socket_connect_timeout": 1,
    "socket_timeout": 5,
    "max_retries": 0,
}
CELERY_TASK_IGNORE_RESULT = True
CELERY_TASK_PUBLISH_RETRY = False  # Beat sweeps the outboxes, so a request never waits for Redis.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None  # Workers outlast any Redis outage.
CELERY_WORKER_HIJACK_ROOT_LOGGER = False
CELERY_WORKER_REDIRECT_STDOUTS = False
CHANNEL_LAYERS: dict[str, dict[str, Any]] = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [{"address": REDIS_URL, "socket_connect_timeout": 1}]},
    }
}

# Logs
LOGGING: dict[str, Any] = {
    "version": 1,
    "disable_existing_loggers": False,
    "filters": {"library_arguments": {"()": "config.logs.LibraryArgumentFilter"}},
    "formatters": {"json": {"()": "config.logs.build_json_formatter"}},
    "handlers": {
        "stdout": {
            "class": "logging.StreamHandler",
            "stream": "ext://sys.stdout",
            "filters": ["library_arguments"],
            "formatter": "json",
        }
    },
    "root": {"handlers": ["stdout"], "level": "WARNING"},
    # Naming a logger also removes the handlers that its library installed.
    "loggers": {
        "cabas": {"level": "INFO"},
        "django": {"level": "WARNING"},
        "django.request": {"level": "CRITICAL"},  # RequestLogMiddleware logs these.
        "django_structlog": {"level": "INFO"},
        "gunicorn.error": {"level": "WARNING", "propagate": True},
        "httpx": {"level": "WARNING"},
        "uvicorn": {"level": "WARNING", "propagate": True},
        "uvicorn.access": {"level": "WARNING"},
        "uvicorn.error": {"level": "WARNING"},
    },
}
DJANGO_STRUCTLOG_IP_LOGGING_ENABLED = False
DJANGO_STRUCTLOG_USER_ID_FIELD = None
DJANGO_STRUCTLOG_REQUEST_STARTED_LOG_LEVEL = logging.DEBUG
configure_structlog()

# Gateways
SMS_GATEWAY = "cabas.sms.kannel.KannelSmsGateway"
KANNEL_URL = read_required("KANNEL_URL").rstrip("/")
KANNEL_USERNAME = read_required("KANNEL_USERNAME")
KANNEL_PASSWORD = read_required("KANNEL_PASSWORD")
SMS_SENDER: str = env.str("SMS_SENDER", default="Cabas")

GORUSH_URL: str = env.str("GORUSH_URL", default="").rstrip("/")
GORUSH_IOS_TOPIC = read_required("GORUSH_IOS_TOPIC") if GORUSH_URL else ""
PUSH_GATEWAY = (
    "cabas.notifications.gorush.GorushPushGateway"
    if GORUSH_URL
    else "cabas.notifications.gateway.DisabledPushGateway"
)

PAYOUT_GATEWAY = "cabas.wallet.sepa.SepaPayoutGateway"
PAYOUT_IBAN = read_required("PAYOUT_IBAN")
PAYOUT_BIC: str = env.str("PAYOUT_BIC", default="")

vars().update(env.email_url_config(read_required("EMAIL_URL")))
EMAIL_TIMEOUT = 10

# The company that runs the service, as shown in the terms, in mail and on bank transfers.
OPERATOR_NAME = read_required("OPERATOR_NAME")
OPERATOR_ADDRESS = read_required("OPERATOR_ADDRESS")
OPERATOR_EMAIL = read_required("OPERATOR_EMAIL")
DEFAULT_FROM_EMAIL = OPERATOR_EMAIL
