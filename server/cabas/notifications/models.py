from django.db import models

from cabas.accounts.models import User
from cabas.core.models import UuidModel
from cabas.notifications.kinds import NotificationKind


class Notification(UuidModel):
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notifications", db_index=False
    )
    kind = models.CharField(max_length=30, choices=NotificationKind)
    # The delivery, wallet transaction or support thread that a tap opens, depending on `kind`.
    subject_id = models.UUIDField(null=True)
    params = models.JSONField(default=dict)
    read_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [models.Index(fields=["user", "-created_at"], name="notification_inbox")]
