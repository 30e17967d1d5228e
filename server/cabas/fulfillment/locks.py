from uuid import UUID

from cabas.accounts.models import User
from cabas.deliveries.locks import select_locked_deliveries
from cabas.deliveries.models import Delivery
from cabas.fulfillment.errors import BookingNotFoundError


def lock_booking(*, delivery_id: UUID, deliverer: User) -> Delivery:
    """Lock the delivery, or raise `BookingNotFoundError` unless `deliverer` booked it."""
    try:
        return select_locked_deliveries().get(id=delivery_id, deliverer=deliverer)
    except Delivery.DoesNotExist as error:
        raise BookingNotFoundError from error
