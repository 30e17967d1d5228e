"""The public columns of a delivery as plain tuples, which load far faster than model instances."""

from datetime import datetime
from typing import Any, NamedTuple
from uuid import UUID

from django.db.models import F

from cabas.deliveries.models import Delivery, DeliveryStatus
from cabas.geography.distance import Point


class ListedStore(NamedTuple):
    id: UUID
    name: str
    category: str
    lat: float
    lon: float
    time_zone: str

    @property
    def position(self) -> Point:
        return Point(self.lat, self.lon)


class Listing(NamedTuple):
    store: ListedStore
    id: UUID
    postal_code: str
    town: str
    approximate_lat: float
    approximate_lon: float
    window_start: datetime
    window_end: datetime
    bags: int
    weight_class: str
    tip_cents: int
    requires_age_check: bool
    sort_key: float

    @property
    def approximate_position(self) -> Point:
        return Point(self.approximate_lat, self.approximate_lon)


LISTING_COLUMNS = (*(f"store__{name}" for name in ListedStore._fields), *Listing._fields[1:-1])

# Built once, since cloning a queryset costs far less than resolving its columns again.
OPEN_LISTINGS = (
    Delivery.objects.filter(status=DeliveryStatus.OPEN, ended_at=None)  # Matches delivery_search.
    .alias(store_lat=F("store__lat"), store_lon=F("store__lon"))
    .values_list(*LISTING_COLUMNS)
)


def parse_listing(row: tuple[Any, ...]) -> Listing:
    """Build a `Listing` from the values of LISTING_COLUMNS, followed by the sort key."""
    store_column_count = len(ListedStore._fields)
    return Listing(ListedStore(*row[:store_column_count]), *row[store_column_count:])
