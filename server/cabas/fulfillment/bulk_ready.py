from collections.abc import Iterable
from uuid import UUID

from django.db import transaction

from cabas.accounts.models import User
from cabas.deliveries.locks import select_locked_deliveries
from cabas.deliveries.models import DeliveryStatus
from cabas.fulfillment.pickup import mark_ready
from cabas.stores.models import Store


@transaction.atomic
def mark_many_ready(*, store: Store, actor: User, delivery_ids: Iterable[UUID]) -> int:
    """Return how many of `delivery_ids` are now ready. One that is not booked is skipped."""
    deliveries = (
        select_locked_deliveries()
        .filter(
            store=store,
            id__in=delivery_ids,
            status__in=(DeliveryStatus.BOOKED, DeliveryStatus.READY),
        )
        .order_by("id")
    )
    for delivery in deliveries:
        mark_ready(delivery=delivery, actor=actor)
    return len(deliveries)
