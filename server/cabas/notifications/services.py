from collections.abc import Iterable
from uuid import UUID

from cabas.core.live import Topic, get_user_group, publish_change
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.models import Notification


def notify_users(
    *,
    user_ids: Iterable[UUID],
    kind: NotificationKind,
    subject_id: UUID | None = None,
    **params: str | int,
) -> None:
    """Store a notification for each user in the current transaction; push it after the commit.

    `params` fill the template of `kind`: `amount_cents` is rendered as `%(amount)s`. A route alert
    also carries `route_id`.
    """
    notifications = Notification.objects.bulk_create(
        Notification(user_id=user_id, kind=kind, subject_id=subject_id, params=params)
        for user_id in user_ids
    )
    for notification in notifications:
        publish_change(get_user_group(notification.user_id), Topic.NOTIFICATIONS)
