from collections import Counter
from functools import partial

import pytest

from cabas.accounts.models import User, UserStatus
from cabas.wallet.errors import WalletClosedError
from cabas.wallet.models import Withdrawal
from cabas.wallet.selectors import get_balance_cents
from cabas.wallet.withdrawals import request_withdrawal
from tests.helpers import build_client, run_concurrently
from tests.wallet.factories import CreditFactory


def post_withdrawal(client, amount_cents, idempotency_key=None):
    headers = {"Idempotency-Key": idempotency_key} if idempotency_key else {}
    return client.post("/wallet/withdrawals", {"amountCents": amount_cents}, headers=headers)


@pytest.mark.parametrize("amount_cents", [1, 1240])
def test_withdrawal_is_pending_and_debited(deliverer_client, funded_wallet, amount_cents):
    response = post_withdrawal(deliverer_client, amount_cents)

    row = response.json()
    assert response.status_code == 201
    assert (row["type"], row["status"], row["amountCents"]) == (
        "withdrawal",
        "pending",
        -amount_cents,
    )
    assert deliverer_client.get("/wallet").json()["balanceCents"] == 1240 - amount_cents


@pytest.mark.parametrize("amount_cents", [1241, 10**20])
def test_withdrawal_returns_409_above_balance(deliverer_client, funded_wallet, amount_cents):
    response = post_withdrawal(deliverer_client, amount_cents)

    assert (response.status_code, response.json()["code"]) == (409, "insufficient_balance")
    assert not Withdrawal.objects.exists()


@pytest.mark.parametrize("amount_cents", [0, -1, 8.2, "8,20", None, True])
def test_withdrawal_returns_422_unless_positive_integer(
    deliverer_client, funded_wallet, amount_cents
):
    assert post_withdrawal(deliverer_client, amount_cents).status_code == 422
    assert not Withdrawal.objects.exists()


def test_withdrawal_returns_409_without_bank_account(deliverer, deliverer_client):
    CreditFactory(user=deliverer, amount_cents=1240)

    response = post_withdrawal(deliverer_client, 500)

    assert (response.status_code, response.json()["code"]) == (409, "bank_account_required")
    assert get_balance_cents(user=deliverer) == 1240


def test_withdrawal_succeeds_when_suspended(deliverer, deliverer_client, funded_wallet):
    User.objects.filter(id=deliverer.id).update(status=UserStatus.SUSPENDED)

    assert post_withdrawal(deliverer_client, 500).status_code == 201


def test_withdrawal_is_refused_when_deleted_since_authentication(deliverer, funded_wallet):
    User.objects.filter(id=deliverer.id).update(status=UserStatus.DELETED)

    with pytest.raises(WalletClosedError):
        request_withdrawal(user=deliverer, amount_cents=500)

    assert not Withdrawal.objects.exists()


def test_retry_returns_same_withdrawal_when_balance_is_now_zero(deliverer_client, funded_wallet):
    first_response = post_withdrawal(deliverer_client, 1240, "key-1")

    second_response = post_withdrawal(deliverer_client, 1240, "key-1")

    assert (second_response.status_code, second_response.json()) == (201, first_response.json())


@pytest.mark.django_db(transaction=True)
def test_double_tap_creates_one_withdrawal(deliverer, funded_wallet):
    responses = run_concurrently(
        [partial(post_withdrawal, build_client(deliverer), 500, "key-1") for _ in range(2)]
    )

    assert {response.json()["id"] for response in responses} == {str(Withdrawal.objects.get().pk)}
    assert get_balance_cents(user=deliverer) == 740


@pytest.mark.django_db(transaction=True)
def test_20_parallel_withdrawals_cannot_overdraw(deliverer, funded_wallet):
    responses = run_concurrently(
        [partial(post_withdrawal, build_client(deliverer), 500) for _ in range(20)]
    )

    assert Counter(response.status_code for response in responses) == {201: 2, 409: 18}
    assert get_balance_cents(user=deliverer) == 240
