import pytest

from cabas.core.errors import ConflictError
from cabas.deliveries.models import LateCancellation
from cabas.fulfillment import agent_actions
from cabas.fulfillment.closing import cancel_delivery, confirm_return, fail_delivery
from cabas.wallet.models import WalletTransaction
from cabas.wallet.selectors import get_balance_cents
from tests.deliveries.factories import HANDOVER_CODE, DeliveryFactory
from tests.fulfillment.helpers import (
    find_codes,
    get_relative_time,
    list_event_types,
    list_notification_kinds,
    post_action,
    reload_delivery,
)

pytestmark = pytest.mark.django_db

REASON = "Confirmed by phone"


@pytest.mark.parametrize(
    ("service", "trait", "expected_status", "expected_kind"),
    [
        (agent_actions.unlock_handover, "collected", "collected", "handover_unlocked"),
        (agent_actions.override_handover, "collected", "delivered", "tip_received"),
        (agent_actions.release_booking, "ready", "open", "booking_released"),
        (fail_delivery, "collected", "failed", "delivery_failed"),
        (cancel_delivery, "ready", "cancelled", "booking_cancelled"),
    ],
)
def test_agent_action_is_logged_and_notified(
    agent, deliverer, service, trait, expected_status, expected_kind
):
    delivery = DeliveryFactory(deliverer=deliverer, **{trait: True})

    changed_delivery = service(delivery=delivery, actor=agent, reason=REASON)

    assert changed_delivery.status == expected_status
    assert list(delivery.events.values_list("actor", "reason")) == [(agent.id, REASON)]
    assert expected_kind in list_notification_kinds(deliverer)


@pytest.mark.parametrize(
    ("service", "fields"),
    [
        (agent_actions.unlock_handover, {"ready": True}),
        (agent_actions.override_handover, {}),
        (agent_actions.override_handover, {"delivered": True}),
        (agent_actions.override_handover, {"failed": True, "deliverer__status": "deleted"}),
        (agent_actions.release_booking, {"collected": True}),
        (fail_delivery, {"ready": True}),
        (cancel_delivery, {"collected": True}),
    ],
)
def test_agent_action_is_refused_in_a_wrong_state(agent, service, fields):
    delivery = DeliveryFactory(**fields)

    with pytest.raises(ConflictError):
        service(delivery=delivery, actor=agent, reason=REASON)

    assert list_event_types(delivery) == []
    assert not delivery.deliverer or list_notification_kinds(delivery.deliverer) == []


def test_unlock_sends_a_new_code_that_completes_the_delivery(
    agent, deliverer, deliverer_client, read_sms
):
    delivery = DeliveryFactory(collected=True, deliverer=deliverer, wrong_code_count=5)

    agent_actions.unlock_handover(delivery=delivery, actor=agent, reason=REASON)

    [new_code] = find_codes(read_sms()[-1])
    assert new_code != HANDOVER_CODE
    assert post_action(deliverer_client, delivery, "handover", code=new_code).status_code == 200


def test_override_pays_one_tip_after_an_absent_report(agent, deliverer, deliverer_client):
    delivery = DeliveryFactory(collected=True, deliverer=deliverer)
    post_action(deliverer_client, delivery, "problems", problemType="recipient_absent")

    agent_actions.override_handover(delivery=delivery, actor=agent, reason=REASON)

    assert reload_delivery(delivery).status == "delivered"
    assert get_balance_cents(user=deliverer) == 600


def test_override_is_refused_once_the_goods_are_returned(agent, staff):
    delivery = confirm_return(delivery=DeliveryFactory(failed=True), actor=staff)

    with pytest.raises(ConflictError):
        agent_actions.override_handover(delivery=delivery, actor=agent, reason=REASON)

    assert not WalletTransaction.objects.exists()


def test_release_is_not_a_late_cancellation(agent):
    delivery = DeliveryFactory(ready=True, window_start=get_relative_time(minutes=5))

    agent_actions.release_booking(delivery=delivery, actor=agent, reason=REASON)

    assert not LateCancellation.objects.exists()
