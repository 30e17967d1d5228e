from datetime import datetime, timedelta

from django.db.models import Sum
from django.utils import timezone

from cabas.accounts.models import User
from cabas.wallet.gateway import get_payout_gateway
from cabas.wallet.models import (
    BankAccount,
    PayoutBatch,
    TransactionStatus,
    TransactionType,
    WalletTransaction,
    Withdrawal,
)
from cabas.wallet.selectors import get_balance_cents
from dev.demo.accounts import get_demo_user

DEMO_IBAN = "FR7630006000011234567890189"
DEMO_HOLDER_NAME = "Camille Martin"
FINAL_BALANCE_CENTS = 4240
RESULT_BY_DAYS_AGO = {
    135: TransactionStatus.PAID,
    100: TransactionStatus.PAID,
    68: TransactionStatus.FAILED,
    62: TransactionStatus.PAID,
    28: TransactionStatus.PAID,
}
EXPORT_DELAY = timedelta(hours=5)
SETTLEMENT_DELAY = timedelta(days=2)


def load_demo_wallet() -> None:
    """Give Camille past transfers, and a pending one that the operator can put in a batch."""
    camille = get_demo_user("camille")
    BankAccount.objects.create(
        user=camille,
        iban=DEMO_IBAN,
        holder_name=DEMO_HOLDER_NAME,
        verified_at=_get_morning(max(RESULT_BY_DAYS_AGO)) + SETTLEMENT_DELAY,
    )
    for days_ago, result in RESULT_BY_DAYS_AGO.items():
        requested_at = _get_morning(days_ago)
        amount_cents = _get_past_balance_cents(camille, requested_at) // 500 * 500
        _settle_withdrawal(_create_withdrawal(camille, amount_cents, requested_at, result))
    amount_cents = get_balance_cents(user=camille) - FINAL_BALANCE_CENTS
    _create_withdrawal(camille, amount_cents, _get_morning(2), TransactionStatus.PENDING)


def _get_morning(days_ago: int) -> datetime:
    return (timezone.localtime() - timedelta(days=days_ago)).replace(hour=9, minute=12)


def _get_past_balance_cents(user: User, time: datetime) -> int:
    rows = user.wallet_transactions.filter(created_at__lt=time)
    rows = rows.exclude(status=TransactionStatus.FAILED)
    return int(rows.aggregate(total=Sum("amount_cents"))["total"])


def _create_withdrawal(
    user: User, amount_cents: int, requested_at: datetime, status: TransactionStatus
) -> Withdrawal:
    debit = WalletTransaction.objects.create(
        user=user,
        type=TransactionType.WITHDRAWAL,
        status=status,
        amount_cents=-amount_cents,
        created_at=requested_at,
    )
    return Withdrawal.objects.create(
        transaction=debit, iban=DEMO_IBAN, holder_name=DEMO_HOLDER_NAME
    )


def _settle_withdrawal(withdrawal: Withdrawal) -> None:
    requested_at = withdrawal.transaction.created_at
    withdrawal.batch = PayoutBatch.objects.create(
        created_by=get_demo_user("admin"),
        withdrawal_count=1,
        total_cents=withdrawal.amount_cents,
        document=get_payout_gateway().export([withdrawal]).document,
        created_at=requested_at + EXPORT_DELAY,
    )
    withdrawal.settled_at = requested_at + SETTLEMENT_DELAY
    withdrawal.save()
