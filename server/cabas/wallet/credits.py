"""Credits earned by a delivery. The caller holds the transaction and the user's lock."""

from cabas.accounts.models import User
from cabas.core.live import Topic, get_user_group, publish_change
from cabas.deliveries.models import Delivery
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.services import notify_users
from cabas.wallet.models import TransactionStatus, TransactionType, WalletTransaction

REFERRAL_BONUS_CENTS = 500


def credit_tip(*, delivery: Delivery) -> WalletTransaction:
    assert delivery.deliverer_id is not None
    tip = WalletTransaction.objects.create(
        user_id=delivery.deliverer_id,
        type=TransactionType.TIP,
        status=TransactionStatus.AVAILABLE,
        amount_cents=delivery.tip_cents,
        delivery=delivery,
    )
    _announce_credit(tip, NotificationKind.TIP_RECEIVED, store_name=delivery.store.name)
    return tip


def credit_referral_bonus(*, user: User, referred_user: User) -> WalletTransaction:
    bonus = WalletTransaction.objects.create(
        user=user,
        type=TransactionType.REFERRAL_BONUS,
        status=TransactionStatus.AVAILABLE,
        amount_cents=REFERRAL_BONUS_CENTS,
        referred_user=referred_user,
    )
    _announce_credit(bonus, NotificationKind.REFERRAL_BONUS)
    return bonus


def _announce_credit(credit: WalletTransaction, kind: NotificationKind, **params: str) -> None:
    notify_users(
        user_ids=[credit.user_id],
        kind=kind,
        subject_id=credit.id,
        amount_cents=credit.amount_cents,
        **params,
    )
    publish_change(get_user_group(credit.user_id), Topic.WALLET, Topic.REWARDS)
