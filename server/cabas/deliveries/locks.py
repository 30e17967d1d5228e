from uuid import UUID

from django.db.models import QuerySet

from cabas.deliveries.models import Delivery


def select_locked_deliveries() -> QuerySet[Delivery]:
    """Select deliveries with their store, locking only the delivery rows. Lock any user first."""
    return Delivery.objects.select_for_update(of=["self"], no_key=True).select_related("store")


def lock_delivery(delivery_id: UUID) -> Delivery:
    return select_locked_deliveries().get(id=delivery_id)
