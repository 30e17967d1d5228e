from datetime import datetime, timedelta

from django.db import models
from django.db.models import F, Q
from django.db.models.functions import Upper
from django.utils import timezone

from cabas.accounts.models import User
from cabas.core.encryption import EncryptedTextField
from cabas.core.models import UuidModel
from cabas.geography.distance import Point
from cabas.stores.models import Store

MIN_BAGS = 1
MAX_BAGS = 10
MIN_TIP_CENTS = 100
MAX_TIP_CENTS = 5000
MAX_WINDOW_DURATION = timedelta(hours=12)
MAX_WINDOW_HORIZON = timedelta(days=90)
BOOKING_CUTOFF = timedelta(minutes=30)
FREE_CANCELLATION_NOTICE = timedelta(hours=2)
HANDOVER_CODE_LENGTH = 4
MAX_WRONG_CODE_COUNT = 5
MAX_CODE_RESEND_COUNT = 2


class DeliveryStatus(models.TextChoices):
    OPEN = "open"
    BOOKED = "booked"
    READY = "ready"
    COLLECTED = "collected"
    DELIVERED = "delivered"
    FAILED = "failed"
    CANCELLED = "cancelled"
    EXPIRED = "expired"


AWAITING_PICKUP_STATUSES = (DeliveryStatus.BOOKED, DeliveryStatus.READY)
ACTIVE_STATUSES = (*AWAITING_PICKUP_STATUSES, DeliveryStatus.COLLECTED)
UNFINISHED_STATUSES = (DeliveryStatus.OPEN, *ACTIVE_STATUSES)


class WeightClass(models.TextChoices):
    LIGHT = "light"
    MEDIUM = "medium"
    HEAVY = "heavy"


class Delivery(UuidModel):
    store = models.ForeignKey(
        Store, on_delete=models.PROTECT, related_name="deliveries", db_index=False
    )
    order_ref = models.CharField(max_length=40)
    status = models.CharField(max_length=10, choices=DeliveryStatus, default=DeliveryStatus.OPEN)

    # Public to every deliverer.
    postal_code = models.CharField(max_length=5)
    town = models.CharField(max_length=100)
    approximate_lat = models.FloatField()
    approximate_lon = models.FloatField()
    window_start = models.DateTimeField()
    window_end = models.DateTimeField()
    bags = models.PositiveSmallIntegerField()
    weight_class = models.CharField(max_length=10, choices=WeightClass)
    tip_cents = models.PositiveIntegerField()
    retailer_notes = models.CharField(max_length=500, blank=True)
    requires_age_check = models.BooleanField(default=False)

    # Private to the recipient, and erased at `recipient_erased_at`.
    recipient_name = models.CharField(max_length=100)
    recipient_phone = models.CharField(max_length=16)
    address = models.CharField(max_length=200)
    lat = models.FloatField(null=True)
    lon = models.FloatField(null=True)
    has_pin = models.BooleanField(default=False)  # If false, `lat` and `lon` are the town's centre.
    access_notes = models.CharField(max_length=500, blank=True)
    handover_code = EncryptedTextField()
    tracking_token = models.CharField(max_length=32, unique=True)
    recipient_erased_at = models.DateTimeField(null=True)

    deliverer = models.ForeignKey(
        User, null=True, on_delete=models.PROTECT, related_name="deliveries", db_index=False
    )
    # Not a foreign key: deleting a route keeps the figures of past deliveries.
    on_route_id = models.UUIDField(null=True)
    wrong_code_count = models.PositiveSmallIntegerField(default=0)
    code_resend_count = models.PositiveSmallIntegerField(default=0)

    booked_at = models.DateTimeField(null=True)
    collected_at = models.DateTimeField(null=True)
    delivered_at = models.DateTimeField(null=True)
    ended_at = models.DateTimeField(null=True)
    returned_at = models.DateTimeField(null=True)
    republished_at = models.DateTimeField(null=True)
    store_closed_reported_at = models.DateTimeField(null=True)

    # Set by the periodic tasks, so that each acts once.
    route_alerts_sent_at = models.DateTimeField(null=True)
    unbooked_warned_at = models.DateTimeField(null=True)
    pickup_reminded_at = models.DateTimeField(null=True)
    overdue_reported_at = models.DateTimeField(null=True)

    class Meta:
        verbose_name_plural = "deliveries"
        constraints = [
            models.CheckConstraint(
                condition=Q(bags__range=(MIN_BAGS, MAX_BAGS)), name="delivery_bags_range"
            ),
            models.CheckConstraint(
                condition=Q(tip_cents__range=(MIN_TIP_CENTS, MAX_TIP_CENTS)),
                name="delivery_tip_range",
            ),
            models.CheckConstraint(
                condition=Q(window_end__gt=F("window_start")), name="delivery_window_order"
            ),
            models.CheckConstraint(
                condition=Q(deliverer__isnull=False)
                | ~Q(status__in=(*ACTIVE_STATUSES, DeliveryStatus.DELIVERED)),
                name="delivery_has_deliverer",
            ),
            models.UniqueConstraint(
                fields=["store", "order_ref"],
                condition=Q(status__in=UNFINISHED_STATUSES),
                name="delivery_order_ref_unique",
            ),
        ]
        indexes = [
            # A prepared plan cannot use an index whose condition compares with a query parameter.
            models.Index(
                fields=["store", "status", "window_end"],
                condition=Q(ended_at=None),
                name="delivery_search",
            ),
            models.Index(
                fields=["created_at"],
                condition=Q(status=DeliveryStatus.OPEN, route_alerts_sent_at=None),
                name="delivery_alerts_due",
            ),
            models.Index(fields=["store", "window_start"], name="delivery_by_store"),
            models.Index(fields=["store", "ended_at"], name="delivery_ended_by_store"),
            models.Index(Upper("order_ref"), F("created_at").desc(), name="delivery_by_order_ref"),
            models.Index(fields=["recipient_phone", "-created_at"], name="delivery_by_recipient"),
            models.Index(fields=["deliverer", "-created_at"], name="delivery_deliverer_latest"),
            models.Index(
                fields=["deliverer", "status"],
                include=["on_route_id"],
                name="delivery_by_deliverer",
            ),
            models.Index(
                fields=["deliverer", "-ended_at"],
                condition=Q(deliverer__isnull=False, ended_at__isnull=False),
                name="delivery_history",
            ),
            models.Index(
                fields=["deliverer"],
                condition=Q(status=DeliveryStatus.DELIVERED, on_route_id__isnull=False),
                name="delivery_delivered_on_route",
            ),
            models.Index(
                fields=["status", "window_end"],
                condition=Q(status__in=UNFINISHED_STATUSES),
                name="delivery_unfinished",
            ),
            models.Index(
                fields=["window_start"],
                condition=Q(status=DeliveryStatus.OPEN, unbooked_warned_at=None),
                name="delivery_warning_due",
            ),
            models.Index(
                fields=["store"],
                condition=Q(status=DeliveryStatus.FAILED, returned_at=None),
                name="delivery_return_due",
            ),
            models.Index(
                fields=["ended_at"],
                condition=Q(ended_at__isnull=False, recipient_erased_at=None),
                name="delivery_erasure_due",
            ),
        ]

    def __str__(self) -> str:
        return self.order_ref

    @property
    def approximate_position(self) -> Point:
        return Point(self.approximate_lat, self.approximate_lon)

    @property
    def booking_closes_at(self) -> datetime:
        return self.window_end - BOOKING_CUTOFF

    @property
    def free_cancellation_ends_at(self) -> datetime:
        return self.window_start - FREE_CANCELLATION_NOTICE

    @property
    def attempts_left(self) -> int:
        return MAX_WRONG_CODE_COUNT - self.wrong_code_count

    @property
    def resends_left(self) -> int:
        return MAX_CODE_RESEND_COUNT - self.code_resend_count

    @property
    def is_handover_locked(self) -> bool:
        return self.status == DeliveryStatus.COLLECTED and self.attempts_left <= 0


class ProblemType(models.TextChoices):
    RECIPIENT_ABSENT = "recipient_absent"
    DAMAGED_GOODS = "damaged_goods"
    STORE_CLOSED = "store_closed"


class EventType(models.TextChoices):
    PUBLISHED = "published"
    EDITED = "edited"
    TIP_RAISED = "tip_raised"
    BOOKED = "booked"
    RELEASED = "released"
    READY = "ready"
    COLLECTED = "collected"
    PROBLEM_REPORTED = "problem_reported"
    HANDOVER_LOCKED = "handover_locked"
    HANDOVER_UNLOCKED = "handover_unlocked"
    DELIVERED = "delivered"
    FAILED = "failed"
    RETURNED = "returned"
    CANCELLED = "cancelled"
    EXPIRED = "expired"
    REPUBLISHED = "republished"


class DeliveryEvent(models.Model):
    """One entry of a delivery's append-only log. `actor` is null for a timed event.

    `reason` is an agent's text, or the `ProblemType` that a deliverer reported.
    """

    delivery = models.ForeignKey(Delivery, on_delete=models.CASCADE, related_name="events")
    type = models.CharField(max_length=20, choices=EventType)
    actor = models.ForeignKey(User, null=True, on_delete=models.PROTECT, related_name="+")
    reason = models.CharField(max_length=500, blank=True)
    created_at = models.DateTimeField(default=timezone.now)


class LateCancellation(models.Model):
    deliverer = models.ForeignKey(User, on_delete=models.PROTECT, related_name="late_cancellations")
    delivery = models.ForeignKey(Delivery, on_delete=models.CASCADE, related_name="+")
    created_at = models.DateTimeField(default=timezone.now)


class DelivererPosition(models.Model):
    """The deliverer's latest position. Exists only while the delivery is collected."""

    delivery = models.OneToOneField(
        Delivery, primary_key=True, on_delete=models.CASCADE, related_name="deliverer_position"
    )
    lat = models.FloatField()
    lon = models.FloatField()
    recorded_at = models.DateTimeField(default=timezone.now)
