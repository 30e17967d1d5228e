from datetime import datetime
from typing import NamedTuple

from cabas.accounts.models import User
from cabas.badges.models import BadgeCode, UserBadge
from cabas.badges.services import BADGE_TARGETS
from cabas.reports.dashboard import count_delivered


class BadgeProgress(NamedTuple):
    code: BadgeCode
    target: int
    progress: int
    earned_at: datetime | None = None
    celebrated_at: datetime | None = None


def list_badge_progress(*, user: User) -> list[BadgeProgress]:
    """Return every badge, earned or locked, in display order."""
    earned_by_code = {badge.code: badge for badge in user.badges.all()}
    delivered = count_delivered(user=user)
    count_by_code = {
        BadgeCode.TEN_ON_ROUTE: delivered.on_route,
        BadgeCode.FIFTY_DELIVERIES: delivered.total,
    }
    return [
        _build_progress(code, earned_by_code.get(code), count_by_code.get(code, 0))
        for code in BadgeCode
    ]


def _build_progress(code: BadgeCode, earned_badge: UserBadge | None, count: int) -> BadgeProgress:
    target = BADGE_TARGETS[code]
    if earned_badge is None:
        return BadgeProgress(code, target, progress=min(count, target))
    return BadgeProgress(
        code,
        target,
        progress=target,
        earned_at=earned_badge.earned_at,
        celebrated_at=earned_badge.celebrated_at,
    )
