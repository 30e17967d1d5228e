"""A deliverer's figures. No total is stored: each query reads one covering index."""

from datetime import date, datetime, time, timedelta
from itertools import pairwise
from typing import NamedTuple

from django.db.models import Count, Q, QuerySet, Sum
from django.utils import timezone

from cabas.accounts.models import User
from cabas.deliveries.models import DeliveryStatus
from cabas.ratings.selectors import get_average_rating
from cabas.wallet.models import TransactionType, WalletTransaction

CHART_MONTH_COUNT = 6
EARNING_TYPES = (TransactionType.TIP, TransactionType.REFERRAL_BONUS)


class DeliveredCounts(NamedTuple):
    total: int
    on_route: int


class MonthlyEarnings(NamedTuple):
    month: date
    earned_cents: int


class Dashboard(NamedTuple):
    joined_on: date
    delivery_count: int
    total_earned_cents: int
    average_rating: float | None
    route_share_percent: int
    late_cancellation_count: int
    monthly_earnings: list[MonthlyEarnings]


def get_dashboard(*, user: User) -> Dashboard:
    delivered = count_delivered(user=user)
    earnings = user.wallet_transactions.filter(type__in=EARNING_TYPES)
    return Dashboard(
        joined_on=timezone.localdate(user.created_at),
        delivery_count=delivered.total,
        total_earned_cents=_sum_cents(earnings),
        average_rating=get_average_rating(deliverer_id=user.id),
        route_share_percent=_calculate_percent(delivered.on_route, delivered.total),
        late_cancellation_count=user.late_cancellations.count(),
        monthly_earnings=_list_monthly_earnings(earnings),
    )


def count_delivered(*, user: User) -> DeliveredCounts:
    counts = user.deliveries.filter(status=DeliveryStatus.DELIVERED).aggregate(
        total=Count("*"), on_route=Count("on_route_id")
    )
    return DeliveredCounts(**counts)


def _calculate_percent(part: int, total: int) -> int:
    """Round halves up, unlike `round`. The result is 0 when `total` is 0."""
    return (200 * part + total) // (2 * total) if total else 0


def _sum_cents(transactions: QuerySet[WalletTransaction]) -> int:
    return transactions.aggregate(cents=Sum("amount_cents"))["cents"] or 0


def _list_monthly_earnings(earnings: QuerySet[WalletTransaction]) -> list[MonthlyEarnings]:
    # Comparing each row with the month boundaries is faster than converting its time zone.
    boundaries = _list_month_boundaries()
    sums = {
        f"{start:%Y-%m-%d}": Sum(
            "amount_cents", filter=Q(created_at__gte=start, created_at__lt=end)
        )
        for start, end in pairwise(boundaries)
    }
    cents_by_month = earnings.filter(created_at__gte=boundaries[0]).aggregate(**sums)
    return [
        MonthlyEarnings(date.fromisoformat(month), cents or 0)
        for month, cents in cents_by_month.items()
    ]


def _list_month_boundaries() -> list[datetime]:
    """Return the start of each charted month and of the next one, in `settings.TIME_ZONE`."""
    next_month = (timezone.localdate().replace(day=1) + timedelta(days=31)).replace(day=1)
    months = [next_month]
    for _ in range(CHART_MONTH_COUNT):
        months.insert(0, (months[0] - timedelta(days=1)).replace(day=1))
    return [datetime.combine(month, time.min, timezone.get_default_timezone()) for month in months]
