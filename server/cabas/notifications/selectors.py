from uuid import UUID

from django.db.models import QuerySet
from django.utils import timezone

from cabas.accounts.models import User
from cabas.accounts.tokens import TOKEN_IDLE_LIFETIME
from cabas.notifications.kinds import OPTIONAL_CATEGORIES
from cabas.notifications.models import MutedCategory, Notification, PushDevice


def list_notifications(*, user: User) -> QuerySet[Notification]:
    return Notification.objects.filter(user=user)


def count_unread_notifications(*, user: User) -> int:
    return Notification.objects.filter(user=user, read_at=None).count()


def get_push_settings(*, user: User) -> dict[str, bool]:
    """Return, for each optional category, whether `user` gets its pushes."""
    muted = set(MutedCategory.objects.filter(user=user).values_list("category", flat=True))
    return {category.value: category not in muted for category in OPTIONAL_CATEGORIES}


def list_push_devices(*, user_id: UUID) -> QuerySet[PushDevice]:
    """Return the devices on which `user_id` has an unexpired session."""
    return PushDevice.objects.filter(
        auth_token__user_id=user_id,
        auth_token__last_used_at__gt=timezone.now() - TOKEN_IDLE_LIFETIME,
    )
