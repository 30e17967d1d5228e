from contextlib import suppress
from functools import partial

import pytest

from cabas.accounts.models import User, UserStatus
from cabas.wallet import payouts
from cabas.wallet.adjustments import forfeit_balance
from cabas.wallet.bank_accounts import save_bank_account
from cabas.wallet.errors import NothingToExportError
from cabas.wallet.models import BankAccount, PayoutBatch, TransactionStatus, Withdrawal
from cabas.wallet.payouts import create_payout_batch, settle_withdrawal
from cabas.wallet.selectors import get_balance_cents, list_unclaimed_payouts
from tests.accounts.factories import PASSWORD
from tests.helpers import run_concurrently
from tests.wallet.factories import OTHER_IBAN, create_withdrawal
from tests.wallet.fakes import FAILED_IBAN, PAID_IBAN

PAID, FAILED = TransactionStatus.PAID, TransactionStatus.FAILED


def get_status(withdrawal):
    return Withdrawal.objects.get(pk=withdrawal.pk).transaction.status


def close_wallet(user):
    forfeit_balance(user=user)
    User.objects.filter(id=user.id).update(status=UserStatus.DELETED)


def test_batch_totals_its_withdrawals(operator):
    create_withdrawal(amount_cents=500)
    create_withdrawal(amount_cents=740)

    batch = create_payout_batch(operator=operator)

    assert (batch.withdrawal_count, batch.total_cents) == (2, 1240)


def test_batch_is_refused_when_every_withdrawal_is_exported(operator, exported_withdrawal):
    with pytest.raises(NothingToExportError):
        create_payout_batch(operator=operator)

    assert PayoutBatch.objects.count() == 1


def test_batch_takes_oldest_withdrawals_when_full(operator, monkeypatch):
    monkeypatch.setattr(payouts, "MAX_BATCH_SIZE", 2)
    withdrawals = [create_withdrawal() for _ in range(3)]

    batch = create_payout_batch(operator=operator)

    assert set(batch.withdrawals.all()) == set(withdrawals[:2])


def test_withdrawal_stays_unexported_when_gateway_raises(operator, settings):
    settings.PAYOUT_GATEWAY = "tests.wallet.fakes.BrokenPayoutGateway"
    create_withdrawal()

    with pytest.raises(OSError, match="export failed"):
        create_payout_batch(operator=operator)

    assert Withdrawal.objects.get().batch is None


@pytest.mark.parametrize(("iban", "expected_status"), [(PAID_IBAN, PAID), (FAILED_IBAN, FAILED)])
def test_gateway_result_is_recorded(operator, iban, expected_status):
    withdrawal = create_withdrawal(iban=iban)

    create_payout_batch(operator=operator)

    assert get_status(withdrawal) == expected_status


@pytest.mark.django_db(transaction=True)
def test_parallel_batches_export_each_withdrawal_once(operator):
    references = [create_withdrawal().reference for _ in range(5)]

    def try_export():
        with suppress(NothingToExportError):
            create_payout_batch(operator=operator)

    run_concurrently([try_export] * 6)

    exported = [line for batch in PayoutBatch.objects.all() for line in batch.document.split()]
    assert sorted(exported) == sorted(references)


@pytest.mark.parametrize(("result", "expected_balance_cents"), [(PAID, 0), (FAILED, 1240)])
def test_result_sets_balance(deliverer, exported_withdrawal, result, expected_balance_cents):
    settle_withdrawal(withdrawal_id=exported_withdrawal.pk, result=result)

    assert get_balance_cents(user=deliverer) == expected_balance_cents


@pytest.mark.parametrize("result", [PAID, FAILED])
def test_result_notifies_user(deliverer, exported_withdrawal, result):
    settle_withdrawal(withdrawal_id=exported_withdrawal.pk, result=result)

    assert list(deliverer.notifications.values_list("kind", "subject_id", "params")) == [
        (f"withdrawal_{result}", exported_withdrawal.pk, {"amount_cents": 1240})
    ]


@pytest.mark.parametrize(("first_result", "second_result"), [(PAID, FAILED), (FAILED, PAID)])
def test_first_result_is_final(exported_withdrawal, first_result, second_result):
    settle_withdrawal(withdrawal_id=exported_withdrawal.pk, result=first_result)

    assert not settle_withdrawal(withdrawal_id=exported_withdrawal.pk, result=second_result)
    assert get_status(exported_withdrawal) == first_result


def test_result_is_refused_before_export(db):
    withdrawal = create_withdrawal()

    assert not settle_withdrawal(withdrawal_id=withdrawal.pk, result=PAID)
    assert get_status(withdrawal) == TransactionStatus.PENDING


@pytest.mark.django_db(transaction=True)
def test_failure_refunds_once_when_recorded_in_parallel(deliverer, exported_withdrawal):
    record_failure = partial(settle_withdrawal, withdrawal_id=exported_withdrawal.pk, result=FAILED)

    run_concurrently([record_failure] * 4)

    assert get_balance_cents(user=deliverer) == 1240
    assert deliverer.notifications.count() == 1


def test_payment_verifies_bank_account(exported_withdrawal):
    settle_withdrawal(withdrawal_id=exported_withdrawal.pk, result=PAID)

    assert BankAccount.objects.get().verified_at is not None


def test_payment_does_not_verify_replaced_bank_account(deliverer, exported_withdrawal):
    save_bank_account(user=deliverer, iban=OTHER_IBAN, holder_name="Camille", password=PASSWORD)

    settle_withdrawal(withdrawal_id=exported_withdrawal.pk, result=PAID)

    assert BankAccount.objects.get().verified_at is None


def test_result_stores_no_notification_after_deletion(deliverer, exported_withdrawal):
    close_wallet(deliverer)

    settle_withdrawal(withdrawal_id=exported_withdrawal.pk, result=PAID)

    assert not deliverer.notifications.exists()


def test_payout_is_unclaimed_when_it_fails_after_deletion(deliverer, exported_withdrawal):
    close_wallet(deliverer)

    settle_withdrawal(withdrawal_id=exported_withdrawal.pk, result=FAILED)

    assert list(list_unclaimed_payouts()) == [exported_withdrawal]


def test_payout_is_not_unclaimed_when_refund_was_forfeited(deliverer, exported_withdrawal):
    settle_withdrawal(withdrawal_id=exported_withdrawal.pk, result=FAILED)

    close_wallet(deliverer)

    assert not list_unclaimed_payouts().exists()
