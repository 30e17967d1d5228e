from collections.abc import Iterable, Mapping
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from cabas.accounts.models import AuthToken, User
from cabas.core.jobs import run_after_commit
from cabas.core.live import Topic, get_user_group, publish_change
from cabas.notifications.gateway import get_push_gateway
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.models import MutedCategory, Notification, PushDevice
from cabas.notifications.tasks import send_due_pushes


def notify_users(
    *,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    subject_id: UUID | None = None,
    **params: str | int,
) -> None:
    """Send each user the same notification.

    `params` fill the template of `kind`: `amount_cents` is rendered as `%(amount)s`.
    """
    send_notifications(
        [
            Notification(user_id=user_id, kind=kind, subject_id=subject_id, params=params)
            for user_id in user_ids
        ]
    )


def send_notifications(notifications: list[Notification]) -> None:
    """Store the unsaved `notifications` in the current transaction; push them after the commit."""
    now = timezone.now()
    for notification in notifications:
        notification.push_due_at = now
    Notification.objects.bulk_create(notifications)
    for notification in notifications:
        publish_change(get_user_group(notification.user_id), Topic.NOTIFICATIONS)
    if notifications:
        run_after_commit(send_due_pushes)


def mark_notification_read(*, user: User, notification_id: UUID) -> Notification:
    notification = Notification.objects.get(id=notification_id, user=user)
    if notification.read_at is None:
        notification.read_at = timezone.now()
        notification.save(update_fields=["read_at"])
        publish_change(get_user_group(user.id), Topic.NOTIFICATIONS)
    return notification


def mark_all_notifications_read(*, user: User) -> None:
    if Notification.objects.filter(user=user, read_at=None).update(read_at=timezone.now()):
        publish_change(get_user_group(user.id), Topic.NOTIFICATIONS)


@transaction.atomic
def delete_notifications(*, kind: NotificationKind, subject_id: UUID) -> None:
    """Delete every user's notifications of `kind` about `subject_id`."""
    notifications = Notification.objects.filter(kind=kind, subject_id=subject_id)
    for user_id in set(notifications.values_list("user_id", flat=True)):
        publish_change(get_user_group(user_id), Topic.NOTIFICATIONS)
    notifications.delete()


@transaction.atomic
def update_push_settings(*, user: User, enabled_by_category: Mapping[str, bool]) -> None:
    for category, is_enabled in sorted(enabled_by_category.items()):
        if is_enabled:
            MutedCategory.objects.filter(user=user, category=category).delete()
        else:
            MutedCategory.objects.get_or_create(user=user, category=category)


def register_push_device(*, auth_token: AuthToken, token: str, platform: str) -> None:
    """Bind `token` to this session only: an earlier user of the phone stops receiving on it."""
    PushDevice.objects.update_or_create(
        token=token, defaults={"auth_token": auth_token, "platform": platform}
    )
    PushDevice.objects.filter(auth_token=auth_token).exclude(token=token).delete()
    get_push_gateway().register(token=token)
