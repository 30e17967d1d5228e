from uuid import UUID

from django.db import transaction
from django.utils import timezone

from cabas.accounts.locks import lock_user
from cabas.accounts.models import User, UserStatus
from cabas.core.live import Topic, get_user_group, publish_change
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.services import notify_users
from cabas.wallet.errors import NothingToExportError
from cabas.wallet.gateway import PayoutResult, get_payout_gateway
from cabas.wallet.models import PayoutBatch, TransactionStatus, WalletTransaction, Withdrawal
from cabas.wallet.selectors import find_bank_account, list_unexported_withdrawals

MAX_BATCH_SIZE = 1000

NOTIFICATION_KIND_BY_RESULT = {
    TransactionStatus.PAID: NotificationKind.WITHDRAWAL_PAID,
    TransactionStatus.FAILED: NotificationKind.WITHDRAWAL_FAILED,
}


def create_payout_batch(*, operator: User) -> PayoutBatch:
    """Export the oldest waiting withdrawals, or raise `NothingToExportError`."""
    with transaction.atomic():
        # A parallel export waits for these locks, then no longer selects the rows.
        waiting = list_unexported_withdrawals().select_for_update(of=["self"])
        withdrawals = list(waiting[:MAX_BATCH_SIZE])
        if not withdrawals:
            raise NothingToExportError
        export = get_payout_gateway().export(withdrawals)
        batch = PayoutBatch.objects.create(
            created_by=operator,
            withdrawal_count=len(withdrawals),
            total_cents=sum(withdrawal.amount_cents for withdrawal in withdrawals),
            document=export.document,
        )
        batch.withdrawals.add(*withdrawals)
        for withdrawal in withdrawals:
            publish_change(get_user_group(withdrawal.transaction.user_id), Topic.WALLET)

    for withdrawal_id, result in export.results.items():
        settle_withdrawal(withdrawal_id=withdrawal_id, result=result)
    return batch


@transaction.atomic
def settle_withdrawal(*, withdrawal_id: UUID, result: PayoutResult) -> bool:
    """Record the bank's `result`. Return False unless the withdrawal was exported and pending.

    The balance leaves out failed rows, so recording a failure is the refund.
    """
    withdrawal = Withdrawal.objects.select_related("transaction").get(pk=withdrawal_id)
    if withdrawal.batch_id is None:
        return False
    user = lock_user(withdrawal.transaction.user_id)
    pending = WalletTransaction.objects.filter(id=withdrawal_id, status=TransactionStatus.PENDING)
    if not pending.update(status=result):
        return False
    withdrawal.settled_at = timezone.now()
    withdrawal.save(update_fields=["settled_at"])

    if result == TransactionStatus.PAID:
        _verify_bank_account(user, withdrawal)
    if user.status != UserStatus.DELETED:
        notify_users(
            user_ids=[user.id],
            kind=NOTIFICATION_KIND_BY_RESULT[result],
            subject_id=withdrawal_id,
            amount_cents=withdrawal.amount_cents,
        )
        publish_change(get_user_group(user.id), Topic.WALLET)
    return True


def _verify_bank_account(user: User, paid_withdrawal: Withdrawal) -> None:
    bank_account = find_bank_account(user=user)
    if bank_account and bank_account.iban == paid_withdrawal.iban and not bank_account.verified_at:
        bank_account.verified_at = paid_withdrawal.settled_at
        bank_account.save(update_fields=["verified_at"])
