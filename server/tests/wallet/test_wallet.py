from cabas.accounts.models import UserStatus
from cabas.wallet.credits import credit_referral_bonus, credit_tip
from cabas.wallet.models import TransactionStatus
from cabas.wallet.payouts import settle_withdrawal
from cabas.wallet.withdrawals import request_withdrawal
from tests.accounts.factories import DelivererFactory
from tests.deliveries.factories import DeliveryFactory
from tests.helpers import count_queries
from tests.wallet.factories import MASKED_IBAN, CreditFactory


def list_rows(client):
    return client.get("/wallet/transactions").json()["results"]


def test_wallet_is_empty_for_new_deliverer(deliverer_client):
    assert deliverer_client.get("/wallet").json() == {
        "balanceCents": 0,
        "pendingTipsCents": 0,
        "pendingTipCount": 0,
        "bankAccount": None,
    }


def test_balance_sums_own_rows_only(deliverer, deliverer_client):
    CreditFactory(user=deliverer, amount_cents=600)
    CreditFactory(user=deliverer, amount_cents=640)
    CreditFactory(amount_cents=5000)

    assert deliverer_client.get("/wallet").json()["balanceCents"] == 1240


def test_pending_tips_cover_active_deliveries_only(deliverer, deliverer_client):
    for state in ("booked", "ready", "collected", "delivered", "failed"):
        DeliveryFactory(deliverer=deliverer, tip_cents=600, **{state: True})

    wallet = deliverer_client.get("/wallet").json()

    assert (wallet["pendingTipsCents"], wallet["pendingTipCount"]) == (1800, 3)


def test_tip_row_names_its_store(deliverer, deliverer_client):
    delivery = DeliveryFactory(delivered=True, deliverer=deliverer)
    credit_tip(delivery=delivery)

    [row] = list_rows(deliverer_client)

    assert (row["type"], row["storeName"], row["payout"]) == ("tip", delivery.store.name, None)


def test_bonus_row_names_referred_friend(deliverer, deliverer_client):
    credit_referral_bonus(user=deliverer, referred_user=DelivererFactory(first_name="Hugo"))

    assert list_rows(deliverer_client)[0]["referredName"] == "Hugo"


def test_bonus_row_has_no_name_when_friend_is_deleted(deliverer, deliverer_client):
    credit_referral_bonus(user=deliverer, referred_user=DelivererFactory(status=UserStatus.DELETED))

    assert list_rows(deliverer_client)[0]["referredName"] is None


def test_bonus_row_has_no_name_for_own_first_delivery(deliverer, deliverer_client):
    credit_referral_bonus(user=deliverer, referred_user=deliverer)

    assert list_rows(deliverer_client)[0]["referredName"] is None


def test_transactions_are_paged_newest_first(deliverer, deliverer_client):
    for amount_cents in range(1, 26):
        CreditFactory(user=deliverer, amount_cents=amount_cents)

    first_page = deliverer_client.get("/wallet/transactions").json()
    second_page = deliverer_client.get(first_page["next"]).json()

    rows = first_page["results"] + second_page["results"]
    assert [row["amountCents"] for row in rows] == list(range(25, 0, -1))


def test_transactions_query_count_is_equal_for_1_and_20_rows(
    deliverer, deliverer_client, funded_wallet
):
    one_row_count = count_queries(lambda: list_rows(deliverer_client))
    for _ in range(15):
        request_withdrawal(user=deliverer, amount_cents=1)
    for delivery in DeliveryFactory.create_batch(4, delivered=True, deliverer=deliverer):
        credit_tip(delivery=delivery)

    assert count_queries(lambda: list_rows(deliverer_client)) == one_row_count


def test_transaction_detail_dates_each_stage_when_paid(deliverer_client, exported_withdrawal):
    settle_withdrawal(withdrawal_id=exported_withdrawal.pk, result=TransactionStatus.PAID)

    row = deliverer_client.get(f"/wallet/transactions/{exported_withdrawal.pk}").json()

    assert row["payout"]["maskedIban"] == MASKED_IBAN
    assert row["createdAt"] < row["payout"]["sentAt"] < row["payout"]["settledAt"]


def test_transaction_detail_returns_404_for_other_user(deliverer_client):
    response = deliverer_client.get(f"/wallet/transactions/{CreditFactory().id}")

    assert response.status_code == 404
