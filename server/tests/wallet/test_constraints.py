import pytest
from django.db import IntegrityError, connection

from cabas.wallet.credits import credit_referral_bonus, credit_tip
from cabas.wallet.models import TransactionStatus, WalletTransaction, Withdrawal
from cabas.wallet.payouts import settle_withdrawal
from tests.deliveries.factories import DeliveryFactory
from tests.wallet.factories import CreditFactory, create_withdrawal

pytestmark = pytest.mark.django_db


def test_ledger_row_cannot_be_deleted():
    CreditFactory()

    with pytest.raises(IntegrityError, match="no_delete"), connection.cursor() as cursor:
        cursor.execute("DELETE FROM wallet_wallettransaction")


def test_credit_amount_cannot_change():
    CreditFactory()

    with pytest.raises(IntegrityError, match="settle_only"):
        WalletTransaction.objects.update(amount_cents=1)


def test_withdrawal_amount_cannot_change_with_its_status():
    debit = WalletTransaction.objects.filter(id=create_withdrawal().pk)

    with pytest.raises(IntegrityError, match="settle_only"):
        debit.update(status=TransactionStatus.PAID, amount_cents=-1)


def test_paid_withdrawal_cannot_become_failed(exported_withdrawal):
    settle_withdrawal(withdrawal_id=exported_withdrawal.pk, result=TransactionStatus.PAID)
    debit = WalletTransaction.objects.filter(id=exported_withdrawal.pk)

    with pytest.raises(IntegrityError, match="settle_only"):
        debit.update(status=TransactionStatus.FAILED)


def test_exported_withdrawal_cannot_leave_its_batch(exported_withdrawal):
    with pytest.raises(IntegrityError, match="export_once"):
        Withdrawal.objects.update(batch=None)


def test_withdrawal_cannot_be_positive():
    with pytest.raises(IntegrityError, match="amount_matches_type"):
        CreditFactory(type="withdrawal", status="pending", amount_cents=100)


def test_delivery_cannot_have_two_tips():
    delivery = DeliveryFactory(delivered=True)
    credit_tip(delivery=delivery)

    with pytest.raises(IntegrityError, match="delivery_id"):
        credit_tip(delivery=delivery)


def test_bonus_cannot_be_paid_twice(deliverer):
    credit_referral_bonus(user=deliverer, referred_user=deliverer)

    with pytest.raises(IntegrityError, match="referral_bonus_unique"):
        credit_referral_bonus(user=deliverer, referred_user=deliverer)
