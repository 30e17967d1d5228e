import pytest
from django.utils import timezone

from cabas.core.live import AGENTS_GROUP, get_store_group, get_user_group
from cabas.deliveries.errors import InvalidTransitionError
from cabas.deliveries.models import UNFINISHED_STATUSES, DelivererPosition, EventType
from cabas.deliveries.transitions import TRANSITIONS, apply_transition, can_apply
from tests.deliveries.factories import DeliveryFactory

pytestmark = pytest.mark.django_db


@pytest.mark.parametrize("status", UNFINISHED_STATUSES)
def test_transitions_lead_to_a_final_status_from_every_unfinished_status(status):
    targets = {rule.target for rule in TRANSITIONS.values() if status in rule.sources}

    assert targets - {None, *UNFINISHED_STATUSES}


@pytest.mark.parametrize("event_type", TRANSITIONS)
def test_delivered_delivery_accepts_no_event(event_type):
    assert not can_apply(DeliveryFactory.build(delivered=True), event_type)


def test_failed_delivery_accepts_only_republishing_once_returned():
    delivery = DeliveryFactory.build(failed=True, returned_at=timezone.now())

    assert [event for event in TRANSITIONS if can_apply(delivery, event)] == ["republished"]


def test_apply_transition_logs_the_actor_and_reason(agent):
    delivery = DeliveryFactory()

    apply_transition(
        delivery=delivery, event_type=EventType.CANCELLED, actor=agent, reason="Duplicate"
    )

    event = delivery.events.get()
    assert (event.type, event.actor, event.reason) == ("cancelled", agent, "Duplicate")


def test_apply_transition_writes_nothing_from_a_wrong_status():
    delivery = DeliveryFactory()

    with pytest.raises(InvalidTransitionError):
        apply_transition(delivery=delivery, event_type=EventType.DELIVERED, actor=None)

    delivery.refresh_from_db()
    assert delivery.status == "open"
    assert not delivery.events.exists()


@pytest.mark.parametrize("event_type", [EventType.DELIVERED, EventType.FAILED])
def test_apply_transition_deletes_the_position_when_leaving_collected(event_type):
    delivery = DeliveryFactory(collected=True)
    DelivererPosition.objects.create(delivery=delivery, lat=47.2, lon=-1.5)

    apply_transition(delivery=delivery, event_type=event_type, actor=None)

    assert not DelivererPosition.objects.exists()


def test_apply_transition_publishes_to_the_store_agents_and_released_deliverer(monkeypatch):
    delivery = DeliveryFactory(booked=True)
    expected = {
        get_store_group(delivery.store_id),
        AGENTS_GROUP,
        get_user_group(delivery.deliverer_id),
    }
    groups = set()
    monkeypatch.setattr(
        "cabas.deliveries.transitions.publish_change", lambda group, *topics: groups.add(group)
    )

    apply_transition(delivery=delivery, event_type=EventType.RELEASED, actor=None, deliverer=None)

    assert groups == expected
