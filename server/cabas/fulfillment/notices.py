"""Notifications about a delivery, for its deliverer and for its store's staff."""

from collections.abc import Iterable
from uuid import UUID

from cabas.accounts.models import UserStatus
from cabas.deliveries.models import Delivery
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.services import notify_users
from cabas.stores.models import StaffMember


def notify_deliverer(*, delivery: Delivery, kind: NotificationKind) -> None:
    if delivery.deliverer_id:
        _notify_about(delivery, [delivery.deliverer_id], kind)


def notify_store(*, delivery: Delivery, kind: NotificationKind) -> None:
    staff_members = StaffMember.objects.filter(
        store_id=delivery.store_id, user__status=UserStatus.ACTIVE
    )
    _notify_about(delivery, staff_members.values_list("user_id", flat=True), kind)


def _notify_about(delivery: Delivery, user_ids: Iterable[UUID], kind: NotificationKind) -> None:
    notify_users(
        user_ids=user_ids,
        kind=kind,
        subject_id=delivery.id,
        order_ref=delivery.order_ref,
        store_name=delivery.store.name,
    )
