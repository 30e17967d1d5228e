"""The state machine of a delivery. `apply_transition` is the only writer of `Delivery.status`."""

from typing import NamedTuple
from uuid import UUID

from django.utils import timezone

from cabas.accounts.models import User
from cabas.core.live import AGENTS_GROUP, Topic, get_store_group, get_user_group, publish_change
from cabas.deliveries.errors import InvalidTransitionError
from cabas.deliveries.models import (
    UNFINISHED_STATUSES,
    DelivererPosition,
    Delivery,
    DeliveryEvent,
    DeliveryStatus,
    EventType,
)

OPEN = DeliveryStatus.OPEN
BOOKED = DeliveryStatus.BOOKED
READY = DeliveryStatus.READY
COLLECTED = DeliveryStatus.COLLECTED
DELIVERED = DeliveryStatus.DELIVERED
FAILED = DeliveryStatus.FAILED
CANCELLED = DeliveryStatus.CANCELLED
EXPIRED = DeliveryStatus.EXPIRED

# The wallet's pending tips, the dashboard and the chat's delivery card also depend on the status.
DELIVERER_TOPICS = (Topic.DELIVERIES, Topic.WALLET, Topic.REWARDS, Topic.CHAT)


class Transition(NamedTuple):
    sources: set[DeliveryStatus]
    target: DeliveryStatus | None = None  # None keeps the status.
    timestamp_field: str | None = None


TRANSITIONS = {
    EventType.EDITED: Transition({OPEN}),
    EventType.TIP_RAISED: Transition({OPEN}),
    EventType.BOOKED: Transition({OPEN}, BOOKED, "booked_at"),
    EventType.RELEASED: Transition({BOOKED, READY}, OPEN),
    EventType.READY: Transition({BOOKED}, READY),
    EventType.COLLECTED: Transition({READY}, COLLECTED, "collected_at"),
    EventType.PROBLEM_REPORTED: Transition({BOOKED, READY, COLLECTED}),
    EventType.HANDOVER_LOCKED: Transition({COLLECTED}),
    EventType.HANDOVER_UNLOCKED: Transition({COLLECTED}),
    EventType.DELIVERED: Transition({COLLECTED, FAILED}, DELIVERED, "delivered_at"),
    EventType.FAILED: Transition({COLLECTED}, FAILED),
    EventType.RETURNED: Transition({FAILED}, timestamp_field="returned_at"),
    EventType.CANCELLED: Transition({OPEN, BOOKED, READY}, CANCELLED),
    EventType.EXPIRED: Transition({OPEN, BOOKED, READY}, EXPIRED),
    EventType.REPUBLISHED: Transition(
        {CANCELLED, EXPIRED, FAILED}, timestamp_field="republished_at"
    ),
}


def can_apply(delivery: Delivery, event_type: EventType) -> bool:
    if delivery.status not in TRANSITIONS[event_type].sources or delivery.republished_at:
        return False
    if delivery.status == FAILED:
        # Republishing is the only event after the goods' return, and is not possible before it.
        is_returned = delivery.returned_at is not None
        return is_returned if event_type == EventType.REPUBLISHED else not is_returned
    return True


def apply_transition(
    *,
    delivery: Delivery,
    event_type: EventType,
    actor: User | None,
    reason: str = "",
    **changes: object,
) -> None:
    """Save the transition and the field `changes` on the locked `delivery`, and log the event."""
    if not can_apply(delivery, event_type):
        raise InvalidTransitionError
    now = timezone.now()
    transition = TRANSITIONS[event_type]
    previous_deliverer_id = delivery.deliverer_id

    if transition.timestamp_field:
        changes[transition.timestamp_field] = now
    if transition.target:
        changes["status"] = transition.target
        changes["ended_at"] = None if transition.target in UNFINISHED_STATUSES else now
        if delivery.status == COLLECTED:
            DelivererPosition.objects.filter(delivery=delivery).delete()
    for field_name, value in changes.items():
        setattr(delivery, field_name, value)
    delivery.save(update_fields=changes)

    DeliveryEvent.objects.create(
        delivery=delivery, type=event_type, actor=actor, reason=reason, created_at=now
    )
    publish_delivery_change(
        store_id=delivery.store_id, deliverer_id=delivery.deliverer_id or previous_deliverer_id
    )


def publish_delivery_change(*, store_id: UUID, deliverer_id: UUID | None = None) -> None:
    publish_change(get_store_group(store_id), Topic.ORDERS)
    publish_change(AGENTS_GROUP, Topic.INBOX)
    if deliverer_id:
        publish_change(get_user_group(deliverer_id), *DELIVERER_TOPICS)
