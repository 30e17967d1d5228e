from dataclasses import dataclass
from datetime import timedelta

from django.db import models
from django.db.models import QuerySet
from django.utils import timezone

from cabas.accounts.models import User
from cabas.deliveries.models import AWAITING_PICKUP_STATUSES, Delivery, DeliveryStatus

RECIPIENT_ACCESS_AFTER_DELIVERY = timedelta(hours=24)
NAME_TITLES = {"m", "mme", "mlle", "monsieur", "madame", "mr", "mrs", "ms", "miss", "dr"}
PUBLIC_STATUSES = (DeliveryStatus.OPEN, DeliveryStatus.CANCELLED, DeliveryStatus.EXPIRED)


class DeliveryTab(models.TextChoices):
    UPCOMING = "upcoming"
    IN_PROGRESS = "in_progress"
    HISTORY = "history"


@dataclass(frozen=True)
class Recipient:
    first_name: str
    phone: str
    address: str
    postal_code: str
    town: str
    lat: float | None
    lon: float | None
    has_pin: bool
    access_notes: str


def get_visible_status(*, delivery: Delivery, viewer: User) -> str:
    """Return the status, without the progress of a booking that is not the deliverer `viewer`'s."""
    if delivery.deliverer_id == viewer.id or delivery.status in PUBLIC_STATUSES:
        return delivery.status
    return DeliveryStatus.BOOKED


def get_recipient(*, delivery: Delivery, viewer: User) -> Recipient | None:
    """Return the recipient's private details if the deliverer `viewer` may see them now."""
    if delivery.deliverer_id != viewer.id or not _is_recipient_visible(delivery):
        return None
    return Recipient(
        first_name=_extract_first_name(delivery.recipient_name),
        phone=delivery.recipient_phone,
        address=delivery.address,
        postal_code=delivery.postal_code,
        town=delivery.town,
        lat=delivery.lat,
        lon=delivery.lon,
        has_pin=delivery.has_pin,
        access_notes=delivery.access_notes,
    )


def _extract_first_name(full_name: str) -> str:
    """Return the first word or, after a title, the first two: "Mme" alone identifies nobody."""
    words = full_name.split()
    has_title = bool(words) and words[0].rstrip(".").casefold() in NAME_TITLES
    return " ".join(words[: 2 if has_title else 1])


def _is_recipient_visible(delivery: Delivery) -> bool:
    if delivery.delivered_at:
        return timezone.now() < delivery.delivered_at + RECIPIENT_ACCESS_AFTER_DELIVERY
    return delivery.status == DeliveryStatus.COLLECTED


def select_deliverer_deliveries(*, deliverer: User, tab: DeliveryTab) -> QuerySet[Delivery]:
    deliveries = Delivery.objects.filter(deliverer=deliverer).select_related("store")
    if tab == DeliveryTab.UPCOMING:
        return deliveries.filter(status__in=AWAITING_PICKUP_STATUSES)
    if tab == DeliveryTab.IN_PROGRESS:
        return deliveries.filter(status=DeliveryStatus.COLLECTED)
    return deliveries.filter(ended_at__isnull=False)
