"""Query expressions that let PostgreSQL filter and sort by the model of `cabas.geography`."""

from datetime import datetime, timedelta
from itertools import pairwise
from math import asin, cos, degrees, pi, radians, sin
from typing import Any

from django.db.models import BooleanField, FloatField, Func, Q

from cabas.geography.distance import EARTH_RADIUS_KM, ROAD_FACTOR, Point
from cabas.matching.rules import DEPARTURE_TOLERANCE, MAX_DETOUR_KM

# MAX_DETOUR_KM as a great-circle length, plus 1 m so that rounding never drops a match.
MAX_EXTRA_GREAT_CIRCLE_KM = (MAX_DETOUR_KM + 0.001) / ROAD_FACTOR

# A constant point, or the common prefix of a pair of `lat` and `lon` columns.
Position = Point | str


class PathKm(Func):
    """The sum of `measure_great_circle_km` over the legs of a path, in SQL.

    It is one node because compiling the equivalent tree of Sin, Cos and Power nodes takes longer
    than running the query.
    """

    output_field = FloatField()
    leg_angle = (
        "2 * asin(sqrt(least(1, sin(radians({} - {}) / 2) ^ 2"
        " + cos(radians({})) * cos(radians({})) * sin(radians({} - {}) / 2) ^ 2)))"
    )

    def __init__(self, *positions: Position) -> None:
        self.positions = positions
        prefixes = [position for position in positions if isinstance(position, str)]
        super().__init__(*(prefix + axis for prefix in prefixes for axis in Point._fields))

    def as_sql(self, compiler: Any, *args: Any, **kwargs: Any) -> Any:
        columns = (compiler.compile(column)[0] for column in self.get_source_expressions())
        # A coordinate is the SQL of a column, or a number that becomes a query parameter.
        points = [
            (next(columns), next(columns)) if isinstance(position, str) else position
            for position in self.positions
        ]
        angles, parameters = [], []
        for (lat_a, lon_a), (lat_b, lon_b) in pairwise(points):
            operands = (lat_b, lat_a, lat_a, lat_b, lon_b, lon_a)
            placeholders = (value if isinstance(value, str) else "%s" for value in operands)
            angles.append(self.leg_angle.format(*placeholders))
            parameters += [float(value) for value in operands if not isinstance(value, str)]
        return f"({EARTH_RADIUS_KM} * ({' + '.join(angles)}))", parameters


class WindowSuitsDeparture(Func):
    """Whether a delivery's window, widened by DEPARTURE_TOLERANCE, contains one of `departures`.

    `width_bucket` counts, by binary search, the sorted `departures` up to a time. The window
    contains one when that count is larger at its end than just before its start.
    """

    output_field = BooleanField()

    def __init__(self, departures: list[datetime]) -> None:
        super().__init__("window_start", "window_end")
        self.departures = departures

    def as_sql(self, compiler: Any, *args: Any, **kwargs: Any) -> Any:
        start, end = (compiler.compile(column)[0] for column in self.get_source_expressions())
        sql = f"width_bucket({start} - %s, %s) < width_bucket({end} + %s, %s)"
        start_margin = DEPARTURE_TOLERANCE + timedelta.resolution
        return sql, (start_margin, self.departures, DEPARTURE_TOLERANCE, self.departures)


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
