from django.db import models
from django.db.models import Q

from cabas.accounts.models import AuthToken, User
from cabas.core.models import UuidModel
from cabas.notifications.kinds import NotificationCategory, NotificationKind


class Notification(UuidModel):
    user = models.ForeignKey(
        User, on_delete=models.CASCADE, related_name="notifications", db_index=False
    )
    kind = models.CharField(max_length=30, choices=NotificationKind)
    # The delivery, wallet transaction or support thread that a tap opens, depending on `kind`.
    subject_id = models.UUIDField(null=True, db_index=True)
    params = models.JSONField(default=dict)
    read_at = models.DateTimeField(null=True)
    # Null once the push has been sent, skipped or abandoned.
    push_due_at = models.DateTimeField(null=True)
    push_attempt_count = models.PositiveSmallIntegerField(default=0)

    class Meta:
        indexes = [
            models.Index(fields=["user", "-created_at"], name="notification_inbox"),
            models.Index(
                fields=["user"], condition=Q(read_at__isnull=True), name="notification_unread"
            ),
            models.Index(
                fields=["push_due_at"],
                condition=Q(push_due_at__isnull=False),
                name="notification_push_due",
            ),
        ]


class MutedCategory(models.Model):
    """`user` gets no push for `category`. The inbox still holds its notifications."""

    user = models.ForeignKey(User, on_delete=models.CASCADE, related_name="+", db_index=False)
    category = models.CharField(max_length=20, choices=NotificationCategory)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "category"], name="muted_category_unique")
        ]


class PushPlatform(models.TextChoices):
    IOS = "ios"
    ANDROID = "android"


class PushDevice(UuidModel):
    """A phone's APNs or FCM token. It is deleted with its session, so a logout stops the pushes."""

    auth_token = models.ForeignKey(AuthToken, on_delete=models.CASCADE, related_name="+")
    token = models.CharField(max_length=512, unique=True)
    platform = models.CharField(max_length=10, choices=PushPlatform)
