import pytest
from django.utils import timezone

from cabas.deliveries.models import DeliveryEvent
from cabas.support.models import AgentAction
from cabas.wallet.models import WalletTransaction
from tests.deliveries.factories import DeliveryFactory
from tests.helpers import build_client, run_concurrently

REASON = "Confirmed with the recipient"


def post_action(client, delivery, action, reason=REASON, **options):
    body = {"action": action, "reason": reason}
    return client.post(f"/agent/deliveries/{delivery.id}/actions", body, **options)


@pytest.mark.parametrize(
    ("state", "expected_actions"),
    [
        ({}, ["cancel"]),
        ({"ready": True}, ["release", "cancel"]),
        ({"collected": True}, ["unlock", "complete", "fail"]),
        ({"failed": True}, ["complete"]),
        ({"failed": True, "returned_at": timezone.now()}, []),
        ({"delivered": True}, []),
    ],
    ids=["open", "ready", "collected", "failed", "returned", "delivered"],
)
def test_delivery_lists_actions_allowed_in_its_state(agent_client, state, expected_actions):
    response = agent_client.get(f"/agent/deliveries/{DeliveryFactory(**state).id}")

    assert response.json()["allowedActions"] == expected_actions


def test_delivery_omits_recipient_contact_details_and_code(agent_client):
    delivery = DeliveryFactory(collected=True)

    values = agent_client.get(f"/agent/deliveries/{delivery.id}").json().values()

    private_values = [delivery.address, delivery.recipient_phone, delivery.handover_code]
    assert [value for value in private_values if value in values] == []


@pytest.mark.parametrize(
    ("action", "state", "expected_status", "expected_audit_type"),
    [
        ("unlock", "collected", "collected", "unlock_handover"),
        ("complete", "collected", "delivered", "complete_delivery"),
        ("fail", "collected", "failed", "fail_delivery"),
        ("release", "ready", "open", "release_booking"),
        ("cancel", "ready", "cancelled", "cancel_delivery"),
    ],
)
def test_action_is_applied_and_recorded_with_its_agent(
    agent, agent_client, action, state, expected_status, expected_audit_type
):
    delivery = DeliveryFactory(**{state: True})

    response = post_action(agent_client, delivery, action)

    assert response.json()["status"] == expected_status
    assert AgentAction.objects.values_list("type", "agent", "user", "delivery", "reason").get() == (
        expected_audit_type,
        agent.id,
        delivery.deliverer_id,
        delivery.id,
        REASON,
    )


def test_action_appears_in_timeline(agent_client):
    [event] = post_action(agent_client, DeliveryFactory(), "cancel").json()["events"]

    assert (event["type"], event["actorName"], event["reason"]) == ("cancelled", "Nora", REASON)


def test_action_returns_422_when_reason_is_blank(agent_client):
    response = post_action(agent_client, DeliveryFactory(), "cancel", reason=" ")

    assert (response.status_code, list(response.json()["fieldErrors"])) == (422, ["reason"])
    assert not DeliveryEvent.objects.exists()


def test_action_returns_409_when_not_allowed(agent_client):
    response = post_action(agent_client, DeliveryFactory(booked=True), "complete")

    assert response.status_code == 409
    assert not AgentAction.objects.exists()


def test_unlock_sends_one_code_when_idempotency_key_repeats(agent_client, read_sms):
    delivery = DeliveryFactory(collected=True, wrong_code_count=5)
    for _ in range(2):
        post_action(agent_client, delivery, "unlock", headers={"Idempotency-Key": "1"})

    assert len(read_sms()) == 1


@pytest.mark.django_db(transaction=True)
def test_complete_pays_one_tip_when_recipient_appears_after_absence(agent):
    delivery = DeliveryFactory(failed=True)
    clients = [build_client(agent) for _ in range(3)]

    responses = run_concurrently(
        [lambda client=client: post_action(client, delivery, "complete") for client in clients]
    )

    assert sorted(response.status_code for response in responses) == [200, 409, 409]
    assert WalletTransaction.objects.get().amount_cents == delivery.tip_cents
