from datetime import datetime, timedelta
from random import Random

from django.utils import timezone

from cabas.deliveries.models import ACTIVE_STATUSES, Delivery, DeliveryStatus
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.models import Notification
from dev.demo.accounts import OTHER_DELIVERER_NAMES, get_demo_user
from dev.demo.orders import create_demo_delivery
from dev.demo.stores import list_demo_stores

HISTORY_DELIVERY_COUNT = 48
HISTORY_DAY_COUNT = 175
OPEN_ORDER_DAY_COUNT = 4
OPEN_ORDER_HOURS = [9, 11, 14, 17, 18]


def load_demo_history() -> None:
    """Give Camille six months of deliveries, and the first store three weeks of orders."""
    random = Random(1)
    stores = list_demo_stores()
    camille = get_demo_user("camille")
    route_id = camille.routes.order_by("created_at").values_list("id", flat=True).first()
    for index in reversed(range(HISTORY_DELIVERY_COUNT)):
        # The exponent makes recent months busier.
        days_ago = 1 + round(HISTORY_DAY_COUNT * (index / HISTORY_DELIVERY_COUNT) ** 1.35)
        create_demo_delivery(
            store=random.choice(stores),
            window_start=_get_local_time(day_offset=-days_ago, hour=random.choice([12, 17, 18])),
            status=DeliveryStatus.DELIVERED,
            deliverer=camille,
            on_route_id=route_id if index % 4 else None,
        )
    for days_ago in range(21, 0, -1):
        create_demo_delivery(
            store=stores[days_ago % 3 // 2],
            window_start=_get_local_time(day_offset=-days_ago, hour=16),
            status=DeliveryStatus.DELIVERED,
            deliverer=get_demo_user(random.choice(["hugo", *OTHER_DELIVERER_NAMES[:2]])),
        )
    yesterday = _get_local_time(day_offset=-1, hour=10)
    for status in (DeliveryStatus.EXPIRED, DeliveryStatus.CANCELLED):
        create_demo_delivery(store=stores[0], window_start=yesterday, status=status)
    create_demo_delivery(
        store=stores[0],
        window_start=yesterday,
        status=DeliveryStatus.FAILED,
        deliverer=get_demo_user("hugo"),
    )


def load_current_demo_orders() -> None:
    """Add whatever is missing for the present time, so that a second run adds nothing."""
    stores = list_demo_stores()
    this_hour = timezone.now().replace(minute=0, second=0, microsecond=0)
    window_starts = [this_hour + timedelta(hours=hours) for hours in (1, 2, 3)] + [
        _get_local_time(day_offset=day_offset, hour=hour)
        for day_offset in range(OPEN_ORDER_DAY_COUNT)
        for hour in OPEN_ORDER_HOURS
    ]
    for index, window_start in enumerate(window_starts):
        if window_start > this_hour and not _has_open_order(window_start):
            for store in (stores[index * 2 % len(stores)], stores[(index * 2 + 7) % len(stores)]):
                create_demo_delivery(store=store, window_start=window_start)

    active_orders = [
        ("camille", DeliveryStatus.COLLECTED, stores[2], 0, NotificationKind.PICKUP_CONFIRMED),
        ("camille", DeliveryStatus.READY, stores[0], 1, NotificationKind.ORDER_READY),
        ("hugo", DeliveryStatus.BOOKED, stores[0], 3, NotificationKind.ORDER_BOOKED),
        ("jade", DeliveryStatus.COLLECTED, stores[0], 0, NotificationKind.ORDER_COLLECTED),
        ("lucas", DeliveryStatus.BOOKED, stores[1], 2, None),
    ]
    for name, status, store, hours_ahead, kind in active_orders:
        deliverer = get_demo_user(name)
        if not deliverer.deliveries.filter(store=store, status__in=ACTIVE_STATUSES).exists():
            delivery = create_demo_delivery(
                store=store,
                window_start=this_hour + timedelta(hours=hours_ahead),
                status=status,
                deliverer=deliverer,
            )
            if kind:
                _create_notification(delivery, kind)


def _get_local_time(*, day_offset: int, hour: int) -> datetime:
    day = timezone.localtime() + timedelta(days=day_offset)
    return day.replace(hour=hour, minute=30, second=0, microsecond=0)


def _has_open_order(window_start: datetime) -> bool:
    return Delivery.objects.filter(status=DeliveryStatus.OPEN, window_start=window_start).exists()


def _create_notification(delivery: Delivery, kind: NotificationKind) -> None:
    is_for_store = kind in (NotificationKind.ORDER_BOOKED, NotificationKind.ORDER_COLLECTED)
    Notification.objects.create(
        user=get_demo_user("bellevue" if is_for_store else "camille"),
        kind=kind,
        subject_id=delivery.id,
        params={"order_ref": delivery.order_ref, "store_name": delivery.store.name},
        created_at=delivery.events.latest("created_at").created_at,
    )
