"""The tips that a store owes for one calendar month of `settings.TIME_ZONE`."""

from collections.abc import Iterator
from datetime import date, datetime, timedelta
from decimal import Decimal
from typing import NamedTuple

from django.db.models import Count, QuerySet, Sum
from django.utils import timezone
from django.utils.translation import gettext as _

from cabas.core.spreadsheets import Cell
from cabas.deliveries.models import Delivery, DeliveryStatus
from cabas.stores.models import Store


class Statement(NamedTuple):
    delivery_count: int
    total_cents: int


def list_statement_deliveries(*, store: Store, month: date) -> QuerySet[Delivery]:
    start = datetime(month.year, month.month, 1, tzinfo=timezone.get_default_timezone())
    end = (start + timedelta(days=31)).replace(day=1)
    return (
        store.deliveries.filter(
            status=DeliveryStatus.DELIVERED, ended_at__gte=start, ended_at__lt=end
        )
        .select_related("deliverer")
        .defer("handover_code")
    )


def get_statement(*, store: Store, month: date) -> Statement:
    totals = list_statement_deliveries(store=store, month=month).aggregate(
        delivery_count=Count("*"), total_cents=Sum("tip_cents", default=0)
    )
    return Statement(**totals)


def iterate_statement_rows(*, store: Store, month: date) -> Iterator[list[Cell]]:
    """Yield the header, one row for each delivery, then the total."""
    yield [_("Delivered on"), _("Order number"), _("Town"), _("Deliverer"), _("Tip (EUR)")]
    total_cents = 0
    for delivery in list_statement_deliveries(store=store, month=month).order_by("ended_at"):
        total_cents += delivery.tip_cents
        yield [
            f"{timezone.localtime(delivery.delivered_at):%Y-%m-%d %H:%M}",
            delivery.order_ref,
            f"{delivery.postal_code} {delivery.town}",
            delivery.deliverer.first_name if delivery.deliverer else "",
            _convert_to_euros(delivery.tip_cents),
        ]
    yield [_("Total"), "", "", "", _convert_to_euros(total_cents)]


def _convert_to_euros(amount_cents: int) -> Decimal:
    return Decimal(amount_cents).scaleb(-2)
