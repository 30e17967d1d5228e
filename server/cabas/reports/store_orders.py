"""A store's view of its deliveries. Each query reads a bounded range of one index."""

from datetime import date, datetime, time, timedelta
from zoneinfo import ZoneInfo

from django.db import models
from django.db.models import Case, Count, OuterRef, Q, QuerySet, Subquery, TextField, Value, When
from django.db.models.functions import Cast, Concat
from django.utils import timezone

from cabas.deliveries.models import Delivery, DeliveryStatus
from cabas.fulfillment.deadlines import UNBOOKED_WARNING_NOTICE
from cabas.ratings.models import Rating, RatingSource
from cabas.stores.models import Store

RECENT_PERIOD = timedelta(days=30)


class Segment(models.TextChoices):
    TO_PREPARE = "to_prepare"
    UNDER_WAY = "under_way"
    DONE = "done"


class Attention(models.TextChoices):
    NO_DELIVERER = "no_deliverer"
    NOT_READY = "not_ready"
    OVERDUE = "overdue"
    AWAITING_RETURN = "awaiting_return"


IS_AWAITING_RETURN = Q(status=DeliveryStatus.FAILED, returned_at=None)
SEGMENT_CONDITIONS = {
    Segment.TO_PREPARE: Q(
        status__in=(DeliveryStatus.OPEN, DeliveryStatus.BOOKED, DeliveryStatus.READY)
    ),
    Segment.UNDER_WAY: Q(status=DeliveryStatus.COLLECTED) | IS_AWAITING_RETURN,
    Segment.DONE: Q(ended_at__isnull=False) & ~IS_AWAITING_RETURN,
}
GIVEN_STARS = Subquery(
    Rating.objects.filter(delivery=OuterRef("pk"), source=RatingSource.RETAILER).values("stars")
)
# One text value, because a pagination cursor holds a single field.
PRIORITY = Concat(
    Case(When(attention__isnull=False, then=Value("0")), default=Value("1")),
    Cast("window_start", TextField()),
    "order_ref",
    output_field=TextField(),
)
LISTED_FIELDS = (
    "store",
    "order_ref",
    "status",
    "recipient_name",
    "postal_code",
    "town",
    "window_start",
    "window_end",
    "bags",
    "tip_cents",
    "ended_at",
    "returned_at",
    "republished_at",
    "deliverer__first_name",
    "deliverer__vehicle_description",
)


def select_orders(*, store: Store, segment: Segment | None = None) -> QuerySet[Delivery]:
    """Return the deliveries of `store`, with `attention` and `given_stars`."""
    orders = store.deliveries.select_related("deliverer").annotate(
        attention=Value(None, TextField()) if segment == Segment.DONE else _build_attention(),
        given_stars=GIVEN_STARS,
    )
    return orders.filter(SEGMENT_CONDITIONS[segment]) if segment else orders


def _build_attention() -> Case:
    now = timezone.now()
    starts_soon = Q(window_start__lte=now + UNBOOKED_WARNING_NOTICE)
    return Case(
        When(starts_soon, status=DeliveryStatus.OPEN, then=Value(Attention.NO_DELIVERER)),
        When(starts_soon, status=DeliveryStatus.BOOKED, then=Value(Attention.NOT_READY)),
        When(status=DeliveryStatus.COLLECTED, window_end__lt=now, then=Value(Attention.OVERDUE)),
        When(IS_AWAITING_RETURN, then=Value(Attention.AWAITING_RETURN)),
    )


def list_orders(
    *,
    store: Store,
    segment: Segment | None = None,
    status: DeliveryStatus | None = None,
    day: date | None = None,
    search: str = "",
) -> QuerySet[Delivery]:
    """Without `day`, a search or a list of all segments goes back `RECENT_PERIOD` only."""
    orders = select_orders(store=store, segment=segment).only(*LISTED_FIELDS)
    orders = orders.filter(_build_day_condition(store, day))
    if status:
        orders = orders.filter(status=status)
    if day is None and (search or segment is None):
        orders = orders.filter(window_start__gte=timezone.now() - RECENT_PERIOD)
    for word in search.split():
        orders = orders.filter(
            Q(order_ref__icontains=word) | Q(recipient_name__unaccent__icontains=word)
        )
    return orders.annotate(priority=PRIORITY) if "priority" in get_ordering(segment) else orders


def get_ordering(segment: Segment | None) -> tuple[str, ...]:
    if segment is None:
        return ("-window_start", "order_ref", "id")
    return ("-ended_at", "id") if segment == Segment.DONE else ("priority", "id")


def count_unfinished_orders(*, store: Store, day: date | None = None) -> dict[str, int]:
    to_prepare = SEGMENT_CONDITIONS[Segment.TO_PREPARE]
    under_way = SEGMENT_CONDITIONS[Segment.UNDER_WAY]
    return store.deliveries.filter(
        to_prepare | under_way, _build_day_condition(store, day)
    ).aggregate(to_prepare=Count("id", filter=to_prepare), under_way=Count("id", filter=under_way))


def _build_day_condition(store: Store, day: date | None) -> Q:
    if day is None:
        return Q()
    start = datetime.combine(day, time.min, ZoneInfo(store.time_zone))
    return Q(window_start__gte=start, window_start__lt=start + timedelta(days=1))
