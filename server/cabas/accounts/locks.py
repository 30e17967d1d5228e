"""Lock order: users by ascending id, then the delivery. Recheck every condition after locking.

The locks are FOR NO KEY UPDATE, so inserting a row that references a locked user does not wait.
"""

from collections.abc import Iterable
from uuid import UUID

from cabas.accounts.models import User, UserStatus


def lock_users(user_ids: Iterable[UUID]) -> dict[UUID, User]:
    users = User.objects.select_for_update(no_key=True).filter(id__in=user_ids).order_by("id")
    return {user.id: user for user in users}


def lock_user(user_id: UUID) -> User:
    return User.objects.select_for_update(no_key=True).get(id=user_id)


def lock_undeleted_user(user_id: UUID) -> User:
    """Raise `User.DoesNotExist` if the account was deleted before the lock was granted."""
    users = User.objects.select_for_update(no_key=True).exclude(status=UserStatus.DELETED)
    return users.get(id=user_id)
