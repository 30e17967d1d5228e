"""Query expressions that let PostgreSQL filter and sort by the model of `cabas.geography`."""

from collections.abc import Sequence
from datetime import datetime
from math import asin, cos, degrees, pi, radians, sin
from typing import Any

from django.db.models import BooleanField, F, FloatField, Func, Q

from cabas.geography.distance import EARTH_RADIUS_KM, ROAD_FACTOR, Point
from cabas.matching.rules import DEPARTURE_TOLERANCE, MAX_DETOUR_KM

# MAX_DETOUR_KM as a great-circle length, plus 1 m so that rounding never drops a match.
MAX_EXTRA_GREAT_CIRCLE_KM = (MAX_DETOUR_KM + 0.001) / ROAD_FACTOR

# A constant point, or the common prefix of a pair of `lat` and `lon` columns.
Position = Point | str


class GreatCircleKm(Func):
    """`measure_great_circle_km` in SQL.

    It is one node because compiling the equivalent tree of Sin, Cos and Power nodes takes longer
    than running the query.
    """

    output_field = FloatField()
    formula = (
        "2 * {radius} * asin(sqrt(least(1, "
        "sin(radians({b_lat} - {a_lat}) / 2) ^ 2 + cos(radians({a_lat})) * cos(radians({b_lat}))"
        " * sin(radians({b_lon} - {a_lon}) / 2) ^ 2)))"
    )

    def __init__(self, a: Position, b: Position) -> None:
        super().__init__(*_get_coordinates(a), *_get_coordinates(b))

    def as_sql(self, compiler: Any, connection: Any, *args: Any, **kwargs: Any) -> Any:
        a_lat, a_lon, b_lat, b_lon = (
            connection.ops.compose_sql(*compiler.compile(argument))
            for argument in self.get_source_expressions()
        )
        sql = self.formula.format(
            radius=EARTH_RADIUS_KM, a_lat=a_lat, a_lon=a_lon, b_lat=b_lat, b_lon=b_lon
        )
        return f"({sql})", ()


def _get_coordinates(position: Position) -> tuple[Any, Any]:
    if isinstance(position, str):
        return F(f"{position}lat"), F(f"{position}lon")
    return position


class WindowSuitsDeparture(Func):
    """Whether a delivery's window, widened by DEPARTURE_TOLERANCE, contains one of `departures`."""

    output_field = BooleanField()
    template = "tstzrange(%(expressions)s, '[]') @> ANY(%%s::timestamptz[])"

    def __init__(self, departures: Sequence[datetime]) -> None:
        super().__init__(
            F("window_start") - DEPARTURE_TOLERANCE, F("window_end") + DEPARTURE_TOLERANCE
        )
        self.departures = list(departures)

    def as_sql(self, *args: Any, **kwargs: Any) -> Any:
        sql, params = super().as_sql(*args, **kwargs)
        return sql, (*params, self.departures)


def build_bounding_box(centre: Point, radius_km: float, prefix: str = "") -> Q:
    """Return an indexable condition that holds for every point within `radius_km` of `centre`."""
    angle = radius_km / EARTH_RADIUS_KM
    lat_span = degrees(angle)
    box = {f"{prefix}lat__range": (centre.lat - lat_span, centre.lat + lat_span)}
    if abs(radians(centre.lat)) + angle < pi / 2:  # The circle contains no pole.
        lon_span = degrees(asin(sin(angle) / cos(radians(centre.lat))))
        if abs(centre.lon) + lon_span <= 180:  # It does not cross the antimeridian.
            box[f"{prefix}lon__range"] = (centre.lon - lon_span, centre.lon + lon_span)
    return Q(**box)
