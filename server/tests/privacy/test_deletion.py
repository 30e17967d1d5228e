from functools import partial

import pytest

from cabas.accounts.models import User, UserStatus
from cabas.deliveries.models import DeliveryStatus
from cabas.wallet.models import TransactionStatus, Withdrawal
from cabas.wallet.selectors import get_balance_cents
from cabas.wallet.withdrawals import request_withdrawal
from tests.accounts.factories import PASSWORD, DelivererFactory
from tests.deliveries.factories import DeliveryFactory
from tests.helpers import build_client, run_concurrently
from tests.wallet.factories import IBAN, BankAccountFactory, CreditFactory


def delete_account(client, **overrides):
    return client.delete("/account", {"password": PASSWORD, **overrides})


def get_status(user):
    return User.objects.get(id=user.id).status


def test_delete_account_revokes_every_session(deliverer, deliverer_client):
    other_device_client = build_client(deliverer)

    assert delete_account(deliverer_client).status_code == 204
    assert other_device_client.get("/account").status_code == 401


def test_delete_account_frees_the_email_and_phone(deliverer, deliverer_client, anonymous_client):
    delete_account(deliverer_client)

    body = {
        "email": deliverer.email,
        "phone": deliverer.phone,
        "password": PASSWORD,
        "firstName": "Camille",
        "birthDate": "1990-05-17",
        "hasCar": True,
    }
    assert anonymous_client.post("/auth/signup", body).status_code == 201


def test_delete_account_refuses_a_wrong_password(deliverer, deliverer_client):
    assert delete_account(deliverer_client, password="wrong").json()["code"] == "wrong_password"
    assert get_status(deliverer) == UserStatus.ACTIVE


def test_delete_account_refuses_staff(staff, staff_client):
    assert delete_account(staff_client).status_code == 403
    assert get_status(staff) == UserStatus.ACTIVE


@pytest.mark.parametrize("state", ["booked", "ready", "collected"])
def test_delete_account_returns_409_with_an_active_delivery(deliverer, deliverer_client, state):
    DeliveryFactory(deliverer=deliverer, **{state: True})

    response = delete_account(deliverer_client, forfeitBalance=True)

    assert (response.status_code, response.json()["code"]) == (409, "active_deliveries")
    assert get_status(deliverer) == UserStatus.ACTIVE


def test_delete_account_returns_409_with_an_unconfirmed_forfeiture(deliverer, deliverer_client):
    CreditFactory(user=deliverer, amount_cents=1240)

    response = delete_account(deliverer_client)

    assert (response.status_code, response.json()["code"]) == (409, "balance_not_empty")
    assert (get_status(deliverer), get_balance_cents(user=deliverer)) == (UserStatus.ACTIVE, 1240)


def test_delete_account_records_a_confirmed_forfeiture_in_the_ledger(deliverer, deliverer_client):
    CreditFactory(user=deliverer, amount_cents=1240)

    delete_account(deliverer_client, forfeitBalance=True)

    amounts = deliverer.wallet_transactions.values_list("amount_cents", flat=True)
    assert sorted(amounts) == [-1240, 1240]


def test_delete_account_keeps_a_pending_withdrawal_payable(deliverer, deliverer_client):
    CreditFactory(user=deliverer, amount_cents=1240)
    BankAccountFactory(user=deliverer)
    request_withdrawal(user=deliverer, amount_cents=1240)

    assert delete_account(deliverer_client).status_code == 204
    withdrawal = Withdrawal.objects.get()
    assert (withdrawal.transaction.status, withdrawal.iban) == (TransactionStatus.PENDING, IBAN)


def test_delete_account_removes_an_unverified_sign_up(db):
    delete_account(build_client(DelivererFactory(status=UserStatus.PENDING_PHONE)))

    assert not User.objects.exists()


@pytest.mark.django_db(transaction=True)
def test_delete_account_excludes_a_parallel_booking():
    for _ in range(3):
        deliverer = DelivererFactory()
        delivery = DeliveryFactory()

        run_concurrently(
            [
                partial(delete_account, build_client(deliverer)),
                partial(build_client(deliverer).post, f"/deliveries/{delivery.id}/book"),
            ]
        )

        delivery.refresh_from_db()
        assert (get_status(deliverer), delivery.status) in {
            (UserStatus.DELETED, DeliveryStatus.OPEN),
            (UserStatus.ACTIVE, DeliveryStatus.BOOKED),
        }


def test_deletion_blockers_list_active_deliveries_and_the_balance(deliverer, deliverer_client):
    delivery = DeliveryFactory(deliverer=deliverer, collected=True)
    DeliveryFactory(deliverer=deliverer, delivered=True)
    CreditFactory(user=deliverer, amount_cents=1240)

    assert deliverer_client.get("/account/deletion-blockers").json() == {
        "activeDeliveries": [
            {"id": str(delivery.id), "orderRef": delivery.order_ref, "storeName": "Marché Bellevue"}
        ],
        "balanceCents": 1240,
    }
