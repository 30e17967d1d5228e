from functools import cache
from typing import Any

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.db import models


@cache
def _build_cipher(*keys: str) -> MultiFernet:
    return MultiFernet([Fernet(key) for key in keys])


class EncryptedTextField(models.TextField[str, str]):
    """Text stored as a Fernet token under `ENCRYPTION_KEYS`. Only "" can be used in a filter."""

    def get_prep_value(self, value: Any) -> Any:
        if not value:
            return value
        return _build_cipher(*settings.ENCRYPTION_KEYS).encrypt(value.encode()).decode()

    def from_db_value(self, value: str, *_: Any) -> str:
        if not value:
            return value
        return _build_cipher(*settings.ENCRYPTION_KEYS).decrypt(value).decode()
