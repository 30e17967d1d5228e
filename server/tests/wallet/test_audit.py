import pytest
from django.core.management import CommandError, call_command

from cabas.accounts.models import UserStatus
from cabas.deliveries.models import Delivery
from cabas.wallet.audit import find_ledger_differences
from cabas.wallet.credits import credit_referral_bonus, credit_tip
from cabas.wallet.models import PayoutBatch, WalletTransaction
from dev.demo.loader import load_demo_data
from tests.accounts.factories import DelivererFactory
from tests.deliveries.factories import DeliveryFactory
from tests.wallet.factories import CreditFactory, create_withdrawal

pytestmark = pytest.mark.django_db


def create_referred_deliverer(referrer):
    """Return a user who was referred by `referrer` and has completed a delivery."""
    user = DelivererFactory(referred_by=referrer)
    credit_tip(delivery=DeliveryFactory(delivered=True, deliverer=user))
    return user


def test_command_succeeds_on_demo_data():
    load_demo_data()

    call_command("audit_ledger")


def test_command_fails_and_prints_id_when_tip_is_missing(capsys):
    delivery = DeliveryFactory(delivered=True)

    with pytest.raises(CommandError, match="1 of 8"):
        call_command("audit_ledger")

    assert f"Delivered orders without a tip: 1\n  {delivery.id}" in capsys.readouterr().out


@pytest.mark.parametrize("change", [{"tip_cents": 700}, {"status": "failed"}])
def test_audit_finds_tip_that_differs_from_delivery(change):
    tip = credit_tip(delivery=DeliveryFactory(delivered=True, tip_cents=600))

    Delivery.objects.update(**change)

    assert find_ledger_differences() == {"Tips that differ from their delivery": [tip.id]}


def test_audit_finds_missing_bonus_of_referrer(deliverer):
    friend = create_referred_deliverer(deliverer)

    bonus = credit_referral_bonus(user=friend, referred_user=friend)

    assert find_ledger_differences() == {"Bonuses without their counterpart": [bonus.id]}


def test_audit_finds_missing_bonus_of_referred_user(deliverer):
    friend = create_referred_deliverer(deliverer)

    bonus = credit_referral_bonus(user=deliverer, referred_user=friend)

    assert find_ledger_differences() == {"Bonuses without their counterpart": [bonus.id]}


def test_audit_accepts_single_bonus_when_referrer_is_deleted():
    friend = create_referred_deliverer(DelivererFactory(status=UserStatus.DELETED))

    credit_referral_bonus(user=friend, referred_user=friend)

    assert find_ledger_differences() == {}


def test_audit_finds_bonus_paid_to_third_party(deliverer):
    friend = create_referred_deliverer(deliverer)
    credit_referral_bonus(user=friend, referred_user=friend)

    bonus = credit_referral_bonus(user=DelivererFactory(), referred_user=friend)

    assert find_ledger_differences() == {"Bonuses that were not earned": [bonus.id]}


def test_audit_finds_bonuses_paid_before_first_delivery(deliverer):
    friend = DelivererFactory(referred_by=deliverer)

    credit_referral_bonus(user=friend, referred_user=friend)
    credit_referral_bonus(user=deliverer, referred_user=friend)

    assert len(find_ledger_differences()["Bonuses that were not earned"]) == 2


def test_audit_finds_negative_balance(deliverer):
    CreditFactory(user=deliverer, amount_cents=-1)

    assert find_ledger_differences() == {"Users with a negative balance": [deliverer.id]}


def test_audit_finds_debit_without_bank_details(deliverer, funded_wallet):
    debit = CreditFactory(user=deliverer, type="withdrawal", status="pending", amount_cents=-1)

    assert find_ledger_differences() == {"Withdrawals without bank details": [debit.id]}


def test_audit_finds_withdrawal_paid_without_export():
    withdrawal = create_withdrawal()

    WalletTransaction.objects.filter(id=withdrawal.pk).update(status="paid")

    assert find_ledger_differences() == {
        "Withdrawals whose status and settlement disagree": [withdrawal.pk]
    }


@pytest.mark.parametrize("change", [{"total_cents": 1241}, {"withdrawal_count": 2}])
def test_audit_finds_batch_that_differs_from_withdrawals(exported_withdrawal, change):
    PayoutBatch.objects.update(**change)

    assert find_ledger_differences() == {
        "Batches that differ from their withdrawals": [exported_withdrawal.batch_id]
    }
