from cabas.deliveries.models import DeliveryStatus
from cabas.notifications.kinds import NotificationKind
from cabas.notifications.models import Notification
from dev.demo.accounts import get_demo_user

RECENT_DELIVERY_COUNT = 5


def load_demo_notifications() -> None:
    """Give Camille the read notifications of her latest deliveries."""
    camille = get_demo_user("camille")
    deliveries = camille.deliveries.filter(status=DeliveryStatus.DELIVERED).order_by("-ended_at")
    for delivery in deliveries.select_related("store")[:RECENT_DELIVERY_COUNT]:
        params = {
            "order_ref": delivery.order_ref,
            "store_name": delivery.store.name,
            "amount_cents": delivery.tip_cents,
        }
        for kind, created_at in (
            (NotificationKind.ORDER_READY, delivery.window_start),
            (NotificationKind.TIP_RECEIVED, delivery.ended_at or delivery.window_end),
        ):
            Notification.objects.create(
                user=camille,
                kind=kind,
                subject_id=delivery.id,
                params=params,
                created_at=created_at,
                read_at=created_at,
            )
