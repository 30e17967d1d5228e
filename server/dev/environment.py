import os
from pathlib import Path

import environ

SERVER_DIRECTORY = Path(__file__).resolve().parent.parent

DEFAULT_ENVIRONMENT = {
    "DATABASE_URL": "postgres://localhost/cabas",
    "SECRET_KEY": "development-secret-key",
    "ENCRYPTION_KEYS": "ZGV2ZWxvcG1lbnQtZW5jcnlwdGlvbi1rZXktMzItYnk=",
    "PHONE_HASH_KEY": "development-phone-hash-key",
    "PUBLIC_URL": "http://localhost:8000",
    "TRUSTED_PROXY_COUNT": "0",
    "AUTH_REQUESTS_PER_IP_PER_HOUR": "100000",
    "REDIS_URL": "redis://localhost:6379/0",
    "KANNEL_URL": "http://localhost:13013",
    "KANNEL_USERNAME": "unused",
    "KANNEL_PASSWORD": "unused",
    "EMAIL_URL": "consolemail://",
    "PAYOUT_IBAN": "FR1420041010050500013M02606",
    "OPERATOR_NAME": "Cabas Demo SAS",
    "OPERATOR_ADDRESS": "1 quai de la Démo, 44000 Nantes",
    "OPERATOR_EMAIL": "contact@cabas.example",
}


def load_default_environment() -> None:
    """Give each variable that production requires a value from `.env`, or a development one."""
    environ.Env.read_env(SERVER_DIRECTORY.parent / ".env")
    for name, value in DEFAULT_ENVIRONMENT.items():
        os.environ.setdefault(name, value)
