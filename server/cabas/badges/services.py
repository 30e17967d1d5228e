from django.utils import timezone

from cabas.accounts.models import User
from cabas.badges.models import BadgeCode, UserBadge
from cabas.core.live import Topic, get_user_group, publish_change
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.services import notify_users

BADGE_TARGETS = {
    BadgeCode.FIRST_DELIVERY: 1,
    BadgeCode.FIRST_ROUTE: 1,
    BadgeCode.FIRST_REFERRAL: 1,
    BadgeCode.TEN_ON_ROUTE: 10,
    BadgeCode.FIFTY_DELIVERIES: 50,
}


def award_badge(*, user: User, code: BadgeCode) -> None:
    """Award `code` and notify `user`, unless they have already earned it."""
    _, is_new = UserBadge.objects.get_or_create(user=user, code=code)
    if is_new:
        notify_users(user_ids=[user.id], kind=NotificationKind.BADGE_EARNED)
        publish_change(get_user_group(user.id), Topic.REWARDS)


def award_delivery_badges(*, user: User, delivered_count: int, on_route_count: int) -> None:
    count_by_code = {
        BadgeCode.FIRST_DELIVERY: delivered_count,
        BadgeCode.TEN_ON_ROUTE: on_route_count,
        BadgeCode.FIFTY_DELIVERIES: delivered_count,
    }
    earned_codes = set(user.badges.values_list("code", flat=True))
    for code, count in count_by_code.items():
        if code not in earned_codes and count >= BADGE_TARGETS[code]:
            award_badge(user=user, code=code)


def mark_badges_celebrated(*, user: User, codes: list[BadgeCode]) -> None:
    """Ignore each of `codes` that is locked or already celebrated."""
    badges = user.badges.filter(code__in=codes, celebrated_at=None)
    if badges.update(celebrated_at=timezone.now()):
        publish_change(get_user_group(user.id), Topic.REWARDS)
