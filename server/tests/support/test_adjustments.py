import pytest

from cabas.support.models import AgentAction
from cabas.wallet.models import WalletTransaction
from cabas.wallet.selectors import get_balance_cents
from tests.helpers import build_client, run_concurrently

REASON = "Waited 30 minutes at the store"


def post_adjustment(client, user, amount_cents, reason=REASON, **options):
    body = {"amountCents": amount_cents, "reason": reason}
    return client.post(f"/agent/users/{user.id}/adjustments", body, **options)


def test_adjustments_credit_and_debit_the_balance(agent_client, deliverer):
    post_adjustment(agent_client, deliverer, 1240)
    post_adjustment(agent_client, deliverer, -500)

    assert agent_client.get(f"/agent/users/{deliverer.id}").json()["balanceCents"] == 740


def test_adjustment_is_recorded_with_its_agent(agent, agent_client, deliverer):
    post_adjustment(agent_client, deliverer, 500)

    action = AgentAction.objects.get()
    assert (action.agent, action.amount_cents, action.reason) == (agent, 500, REASON)


@pytest.mark.parametrize(
    ("amount_cents", "reason", "expected_status"),
    [(0, REASON, 422), (20_001, REASON, 422), (500, "", 422), (-1, REASON, 409)],
    ids=["zero", "over-limit", "no-reason", "overdraft"],
)
def test_adjustment_writes_nothing_when_refused(
    agent_client, deliverer, amount_cents, reason, expected_status
):
    response = post_adjustment(agent_client, deliverer, amount_cents, reason)

    assert response.status_code == expected_status
    assert not WalletTransaction.objects.exists()
    assert not AgentAction.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_adjustment_is_applied_once_when_requests_share_an_idempotency_key(agent, deliverer):
    clients = [build_client(agent) for _ in range(2)]
    headers = {"Idempotency-Key": "adjustment-1"}

    responses = run_concurrently(
        [
            lambda client=client: post_adjustment(client, deliverer, 500, headers=headers)
            for client in clients
        ]
    )

    assert [response.status_code for response in responses] == [201, 201]
    assert get_balance_cents(user=deliverer) == 500
