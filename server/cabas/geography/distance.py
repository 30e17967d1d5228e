"""Distances between WGS 84 coordinates."""

from math import asin, cos, pi, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088
KM_PER_LATITUDE_DEGREE = EARTH_RADIUS_KM * pi / 180
# Median ratio of road km to great-circle km; see docs/geography.md.
ROAD_FACTOR = 1.3


class Point(NamedTuple):
    lat: float
    lon: float


def measure_great_circle_km(a: Point, b: Point) -> float:
    """Return the haversine distance between `a` and `b`."""
    haversine = (
        sin(radians(b.lat - a.lat) / 2) ** 2
        + cos(radians(a.lat)) * cos(radians(b.lat)) * sin(radians(b.lon - a.lon) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(sqrt(min(haversine, 1.0)))


def estimate_road_km(a: Point, b: Point) -> float:
    return ROAD_FACTOR * measure_great_circle_km(a, b)
