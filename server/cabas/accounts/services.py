"""Changes to an existing account."""

from typing import TypedDict, Unpack

from django.db import transaction

from cabas.accounts.emails import save_user_with_email
from cabas.accounts.locks import lock_undeleted_user
from cabas.accounts.models import User, UserStatus
from cabas.accounts.passwords import check_current_password
from cabas.core.live import Topic, get_user_group, publish_change


class ProfileChanges(TypedDict, total=False):
    first_name: str
    vehicle_description: str
    fuel_cost_cents_per_km: int
    language: str


@transaction.atomic
def update_profile(*, user: User, **changes: Unpack[ProfileChanges]) -> User:
    user = lock_undeleted_user(user.id)
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save(update_fields=list(changes))
    # The fuel cost is part of every delivery's net gain.
    publish_change(get_user_group(user.id), Topic.ACCOUNT, Topic.DELIVERIES)
    return user


def change_email(*, user: User, email: str, password: str) -> User:
    check_current_password(user=user, password=password)
    with transaction.atomic():
        user = lock_undeleted_user(user.id)
        save_user_with_email(user=user, email=email)
        publish_change(get_user_group(user.id), Topic.ACCOUNT)
    return user


def suspend_user(*, user: User, reason: str) -> None:
    """Change only the status of `user`, which must be locked."""
    _set_status(user, UserStatus.SUSPENDED, reason)


def reinstate_user(*, user: User) -> None:
    """Change only the status of `user`, which must be locked."""
    _set_status(user, UserStatus.ACTIVE, "")


def _set_status(user: User, status: UserStatus, suspension_reason: str) -> None:
    user.status = status
    user.suspension_reason = suspension_reason
    user.save(update_fields=["status", "suspension_reason"])
    publish_change(get_user_group(user.id), Topic.ACCOUNT)
