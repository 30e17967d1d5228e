"""A delivery's status in the recipient's words."""

from datetime import datetime
from typing import Literal, NamedTuple

from django.utils.translation import gettext as _
from django.utils.translation import gettext_lazy

from cabas.deliveries.models import Delivery, DeliveryStatus

HEADINGS = {
    DeliveryStatus.OPEN: gettext_lazy("Finding your deliverer"),
    DeliveryStatus.BOOKED: gettext_lazy("Your order is being prepared"),
    DeliveryStatus.READY: gettext_lazy("Your order is ready to go"),
    DeliveryStatus.COLLECTED: gettext_lazy("Your order is on its way"),
    DeliveryStatus.DELIVERED: gettext_lazy("Your order has arrived"),
    DeliveryStatus.FAILED: gettext_lazy("We could not deliver your order"),
    DeliveryStatus.CANCELLED: gettext_lazy("This delivery was cancelled"),
    DeliveryStatus.EXPIRED: gettext_lazy("This delivery did not take place"),
}

DONE_STEP_COUNTS = {
    DeliveryStatus.OPEN: 1,
    DeliveryStatus.BOOKED: 2,
    DeliveryStatus.READY: 2,
    DeliveryStatus.COLLECTED: 3,
    DeliveryStatus.DELIVERED: 4,
}

StepState = Literal["done", "current", "pending"]


class Step(NamedTuple):
    label: str
    state: StepState
    completed_at: datetime | None


def list_steps(delivery: Delivery) -> list[Step]:
    """Return no step for a delivery that ended without a handover."""
    done_count = DONE_STEP_COUNTS.get(DeliveryStatus(delivery.status))
    if done_count is None:
        return []
    # The label before completion, the label after it, and the time of completion.
    milestones = [
        (_("Delivery requested"), _("Delivery requested"), delivery.created_at),
        (_("Looking for a deliverer"), _("Deliverer found"), delivery.booked_at),
        (_("Pickup at the store"), _("Order collected"), delivery.collected_at),
        (_("Handover at your door"), _("Handed over to you"), delivery.delivered_at),
    ]
    return [
        Step(done_label, "done", completed_at)
        if index < done_count
        else Step(pending_label, "current" if index == done_count else "pending", None)
        for index, (pending_label, done_label, completed_at) in enumerate(milestones)
    ]
