"""The reverse search: the routes that pass near a pickup and a drop-off."""

from typing import Any

from django.db.models import F, QuerySet
from django.db.models.functions import Abs
from django.db.models.lookups import LessThanOrEqual

from cabas.accounts.models import UserStatus
from cabas.geography.distance import KM_PER_LATITUDE_DEGREE, Point
from cabas.matching.expressions import MAX_EXTRA_GREAT_CIRCLE_KM, PathKm
from cabas.routes.models import Route


def filter_passing_routes(*, pickup: Point, drop_off: Point) -> QuerySet[Route]:
    """Return the routes of active drivers whose detour is within the limit in km."""
    extra_km = PathKm("start_", pickup, drop_off, "end_") - PathKm("start_", "end_")
    return Route.objects.filter(
        _build_latitude_prefilter(pickup),
        LessThanOrEqual(extra_km, MAX_EXTRA_GREAT_CIRCLE_KM),
        user__status=UserStatus.ACTIVE,
        user__has_car=True,
    )


def _build_latitude_prefilter(stop: Point) -> Any:
    """Exclude distant routes without trigonometry.

    In degrees, the path through `stop` is at least its change of latitude, and the direct path is
    at most its change of latitude plus its change of longitude.
    """
    shortest_path = Abs(F("start_lat") - stop.lat) + Abs(F("end_lat") - stop.lat)
    longest_direct = Abs(F("start_lat") - F("end_lat")) + Abs(F("start_lon") - F("end_lon"))
    return LessThanOrEqual(
        shortest_path - longest_direct, MAX_EXTRA_GREAT_CIRCLE_KM / KM_PER_LATITUDE_DEGREE
    )
