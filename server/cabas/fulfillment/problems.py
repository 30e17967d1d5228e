from uuid import UUID

from django.db import transaction
from django.utils import timezone

from cabas.accounts.locks import lock_user
from cabas.accounts.models import User
from cabas.deliveries.errors import InvalidTransitionError
from cabas.deliveries.models import (
    ACTIVE_STATUSES,
    AWAITING_PICKUP_STATUSES,
    Delivery,
    DeliveryStatus,
    EventType,
    ProblemType,
)
from cabas.deliveries.transitions import apply_transition
from cabas.fulfillment.closing import fail_delivery
from cabas.fulfillment.locks import lock_booking
from cabas.support.models import ThreadReason
from cabas.support.services import open_thread

STATUSES_BY_PROBLEM_TYPE = {
    ProblemType.RECIPIENT_ABSENT: (DeliveryStatus.COLLECTED,),
    ProblemType.DAMAGED_GOODS: ACTIVE_STATUSES,
    ProblemType.STORE_CLOSED: AWAITING_PICKUP_STATUSES,
}


@transaction.atomic
def report_problem(*, delivery_id: UUID, deliverer: User, problem_type: ProblemType) -> Delivery:
    """Log the problem and open the support thread. An absent recipient fails the delivery."""
    lock_user(deliverer.id)
    delivery = lock_booking(delivery_id=delivery_id, deliverer=deliverer)
    if problem_type == ProblemType.RECIPIENT_ABSENT and delivery.status == DeliveryStatus.FAILED:
        return delivery
    if delivery.status not in STATUSES_BY_PROBLEM_TYPE[problem_type]:
        raise InvalidTransitionError

    if problem_type == ProblemType.RECIPIENT_ABSENT:
        delivery = fail_delivery(delivery=delivery, actor=deliverer, reason=problem_type)
    else:
        apply_transition(
            delivery=delivery,
            event_type=EventType.PROBLEM_REPORTED,
            actor=deliverer,
            reason=problem_type,
        )
    if problem_type == ProblemType.STORE_CLOSED:
        delivery.store_closed_reported_at = timezone.now()
        delivery.save(update_fields=["store_closed_reported_at"])
    open_thread(user=deliverer, delivery=delivery, reason=ThreadReason(problem_type))
    return delivery
