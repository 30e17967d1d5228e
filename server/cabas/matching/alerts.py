"""Tells drivers about new orders on their routes."""

from datetime import datetime, time
from uuid import UUID

from django.db import transaction
from django.db.models import Count, QuerySet
from django.utils import timezone

from cabas.accounts.locks import lock_users
from cabas.accounts.models import UserStatus
from cabas.deliveries.models import BOOKING_CUTOFF, Delivery, DeliveryStatus
from cabas.matching.route_selectors import filter_passing_routes
from cabas.matching.rules import is_on_route
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.models import Notification
from cabas.notifications.services import send_notifications
from cabas.routes.models import Route

MAX_ALERTS_PER_DAY = 5
QUIET_HOURS_START = time(22)
QUIET_HOURS_END = time(7)


def alert_route_owners() -> None:
    """Announce each bookable order once. An order published at night waits for the morning."""
    if not QUIET_HOURS_END <= timezone.localtime().time() < QUIET_HOURS_START:
        return
    for delivery in _filter_unannounced().select_related("store").order_by("created_at"):
        _announce_delivery(delivery)


def _filter_unannounced() -> QuerySet[Delivery]:
    return Delivery.objects.filter(
        status=DeliveryStatus.OPEN,
        route_alerts_sent_at=None,
        window_end__gt=timezone.now() + BOOKING_CUTOFF,
    )


def _announce_delivery(delivery: Delivery) -> None:
    routes = filter_passing_routes(
        pickup=delivery.store.position, drop_off=delivery.approximate_position
    ).filter(alerts_enabled=True)
    route_by_user_id: dict[UUID, Route] = {
        route.user_id: route for route in routes if is_on_route(route=route, delivery=delivery)
    }
    with transaction.atomic():
        # The user locks guard the daily limit; the update claims the delivery.
        users = lock_users(route_by_user_id).values()
        active_user_ids = {user.id for user in users if user.status == UserStatus.ACTIVE}
        now = timezone.now()
        if not _filter_unannounced().filter(id=delivery.id).update(route_alerts_sent_at=now):
            return
        user_ids = active_user_ids - _find_users_at_limit(active_user_ids, now)
        send_notifications(
            [_build_alert(delivery, route_by_user_id[user_id]) for user_id in user_ids]
        )


def _build_alert(delivery: Delivery, route: Route) -> Notification:
    return Notification(
        user_id=route.user_id,
        kind=NotificationKind.ROUTE_ALERT,
        subject_id=delivery.id,
        params={
            "store_name": delivery.store.name,
            "amount_cents": delivery.tip_cents,
            "route_name": route.name,
            "route_id": str(route.id),
        },
    )


def _find_users_at_limit(user_ids: set[UUID], now: datetime) -> set[UUID]:
    midnight = timezone.localtime(now).replace(hour=0, minute=0, second=0, microsecond=0)
    alerts = Notification.objects.filter(
        user_id__in=user_ids, kind=NotificationKind.ROUTE_ALERT, created_at__gte=midnight
    )
    return set(
        alerts.values("user_id")
        .annotate(alert_count=Count("id"))
        .filter(alert_count__gte=MAX_ALERTS_PER_DAY)
        .values_list("user_id", flat=True)
    )
