from django.db import transaction

from cabas.accounts.locks import lock_user
from cabas.accounts.models import User
from cabas.core.live import Topic, get_user_group, publish_change
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.services import notify_users
from cabas.wallet.errors import InsufficientBalanceError, InvalidAdjustmentError
from cabas.wallet.locks import lock_open_wallet
from cabas.wallet.models import TransactionStatus, TransactionType, WalletTransaction
from cabas.wallet.selectors import get_balance_cents

MAX_ADJUSTMENT_CENTS = 20_000


@transaction.atomic
def adjust_balance(*, user: User, agent: User, amount_cents: int, reason: str) -> WalletTransaction:
    """Add the signed `amount_cents` to the balance. The user sees `reason`."""
    if not 0 < abs(amount_cents) <= MAX_ADJUSTMENT_CENTS:
        raise InvalidAdjustmentError(MAX_ADJUSTMENT_CENTS)
    lock_open_wallet(user)
    balance_cents = get_balance_cents(user=user)
    if balance_cents + amount_cents < 0:
        raise InsufficientBalanceError(balance_cents)

    adjustment = WalletTransaction.objects.create(
        user=user,
        type=TransactionType.ADJUSTMENT,
        status=TransactionStatus.AVAILABLE,
        amount_cents=amount_cents,
        agent=agent,
        reason=reason,
    )
    notify_users(
        user_ids=[user.id],
        kind=NotificationKind.WALLET_ADJUSTED,
        subject_id=adjustment.id,
        amount_cents=amount_cents,
    )
    publish_change(get_user_group(user.id), Topic.WALLET, Topic.REWARDS)
    return adjustment


@transaction.atomic
def forfeit_balance(*, user: User) -> None:
    """Bring the balance to zero for an account deletion. Pending withdrawals are still paid."""
    lock_user(user.id)
    if balance_cents := get_balance_cents(user=user):
        WalletTransaction.objects.create(
            user=user,
            type=TransactionType.ADJUSTMENT,
            status=TransactionStatus.AVAILABLE,
            amount_cents=-balance_cents,
        )
