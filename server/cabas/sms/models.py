from django.db import models
from django.utils import timezone

from cabas.core.encryption import EncryptedTextField
from cabas.core.models import UuidModel


class OutboxSms(UuidModel):
    """An SMS that is still to be sent. The row is deleted once it is sent or abandoned."""

    to = models.CharField(max_length=16)
    body = EncryptedTextField()
    attempt_count = models.PositiveSmallIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)
