from datetime import datetime, timedelta

from django.utils import timezone

from cabas.accounts.models import Role, User
from cabas.badges.models import BadgeCode, UserBadge
from cabas.badges.services import BADGE_TARGETS
from cabas.deliveries.models import DeliveryStatus
from cabas.wallet.credits import REFERRAL_BONUS_CENTS
from cabas.wallet.models import TransactionStatus, TransactionType, WalletTransaction
from dev.demo.accounts import get_demo_user


def load_demo_rewards() -> None:
    """Award the badges that the history implies. Camille has referred Hugo and Manon."""
    camille = get_demo_user("camille")
    _load_rewarded_referral(referrer=camille, referred_user=get_demo_user("hugo"))
    _set_referrer(
        referrer=camille,
        referred_user=get_demo_user("manon"),
        joined_at=timezone.now() - timedelta(days=3),
    )
    for user in User.objects.filter(role=Role.DELIVERER):
        _load_delivery_badges(user)
        if user.routes.exists():
            _save_celebrated_badge(user, BadgeCode.FIRST_ROUTE, user.created_at)


def _set_referrer(*, referrer: User, referred_user: User, joined_at: datetime) -> None:
    User.objects.filter(id=referred_user.id).update(referred_by=referrer, created_at=joined_at)


def _load_rewarded_referral(*, referrer: User, referred_user: User) -> None:
    first_delivered_at = _list_delivery_times(referred_user)[0]
    joined_at = first_delivered_at - timedelta(days=4)
    _set_referrer(referrer=referrer, referred_user=referred_user, joined_at=joined_at)
    for user in (referrer, referred_user):
        WalletTransaction.objects.create(
            user=user,
            type=TransactionType.REFERRAL_BONUS,
            status=TransactionStatus.AVAILABLE,
            amount_cents=REFERRAL_BONUS_CENTS,
            referred_user=referred_user,
            created_at=first_delivered_at,
        )
    _save_celebrated_badge(referrer, BadgeCode.FIRST_REFERRAL, first_delivered_at)


def _load_delivery_badges(user: User) -> None:
    times_by_code = {
        BadgeCode.FIRST_DELIVERY: _list_delivery_times(user),
        BadgeCode.TEN_ON_ROUTE: _list_delivery_times(user, on_route_id__isnull=False),
    }
    for code, times in times_by_code.items():
        if len(times) >= BADGE_TARGETS[code]:
            _save_celebrated_badge(user, code, times[BADGE_TARGETS[code] - 1])


def _list_delivery_times(user: User, **filters: bool) -> list[datetime]:
    deliveries = user.deliveries.filter(status=DeliveryStatus.DELIVERED, **filters)
    return sorted(time for time in deliveries.values_list("delivered_at", flat=True) if time)


def _save_celebrated_badge(user: User, code: BadgeCode, earned_at: datetime) -> None:
    UserBadge.objects.update_or_create(
        user=user, code=code, defaults={"earned_at": earned_at, "celebrated_at": earned_at}
    )
