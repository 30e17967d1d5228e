"""The one model of driving distance and duration. docs/geography.md states its error."""

from functools import lru_cache
from itertools import pairwise
from math import cos, radians, sqrt
from typing import NamedTuple

from cabas.geography.distance import (
    KM_PER_LATITUDE_DEGREE,
    Point,
    estimate_road_km,
    measure_great_circle_km,
)
from cabas.geography.towns import Area, iterate_area_towns

# minutes = FIRST_KM_MINUTES * km ** KM_EXPONENT * (population / REFERENCE) ** POPULATION_EXPONENT
FIRST_KM_MINUTES = 2.81
KM_EXPONENT = 0.64
POPULATION_EXPONENT = 0.11
REFERENCE_POPULATION = 10_000
MIN_POPULATION = 1_000
POPULATION_RADIUS_KM = 5
# Bounds the longitude span of the population look-up near the poles.
MIN_LATITUDE_COSINE = 0.1


class Estimate(NamedTuple):
    km: float
    minutes: float


def estimate_minutes(km: float, start: Point, end: Point) -> float:
    """Return the time to drive `km` road km, slower the more people live near the two ends."""
    population = sqrt(count_nearby_population(start) * count_nearby_population(end))
    congestion_factor: float = (population / REFERENCE_POPULATION) ** POPULATION_EXPONENT
    free_flow_minutes: float = FIRST_KM_MINUTES * km**KM_EXPONENT
    return free_flow_minutes * congestion_factor


def estimate_trip(*points: Point) -> Estimate:
    """Estimate one drive through `points`, in order."""
    km = _sum_road_km(*points)
    return Estimate(km, estimate_minutes(km, points[0], points[-1]))


def estimate_detour(start: Point, pickup: Point, drop_off: Point, end: Point) -> Estimate:
    """Estimate what the two stops add to the drive from `start` to `end`.

    The duration model is concave, so a sum over legs would charge for stops that lie on the way.
    It is applied to the extra distance only.
    """
    extra_km = _sum_road_km(start, pickup, drop_off, end) - estimate_road_km(start, end)
    # Rounding to a metre removes the floating-point residue of collinear stops.
    km = max(0.0, round(extra_km, 3))
    return Estimate(km, estimate_minutes(km, pickup, drop_off))


def _sum_road_km(*points: Point) -> float:
    return sum(estimate_road_km(a, b) for a, b in pairwise(points))


@lru_cache(maxsize=32_768)
def count_nearby_population(point: Point) -> int:
    """Return the population of the towns centred within `POPULATION_RADIUS_KM` of `point`."""
    lat_span = POPULATION_RADIUS_KM / KM_PER_LATITUDE_DEGREE
    lon_span = lat_span / max(cos(radians(point.lat)), MIN_LATITUDE_COSINE)
    area = Area(
        point.lat - lat_span, point.lon - lon_span, point.lat + lat_span, point.lon + lon_span
    )
    population = sum(
        town.population
        for town in iterate_area_towns(area)
        if measure_great_circle_km(point, town.centre) <= POPULATION_RADIUS_KM
    )
    return max(population, MIN_POPULATION)
