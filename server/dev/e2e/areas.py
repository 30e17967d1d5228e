"""Allocates each test an area that no other test's search reaches."""

from collections.abc import Iterator
from itertools import cycle
from threading import Lock
from typing import NamedTuple

from cabas.geography.distance import Point, measure_great_circle_km
from cabas.geography.towns import Area, Town, iterate_area_towns, list_postal_code_towns, load_towns

MAINLAND = Area(south=42.3, west=-4.9, north=51.1, east=8.3)
DEMO_DATA_CENTRE = Point(47.2184, -1.5536)
DEMO_DATA_RADIUS_KM = 50
MIN_SPACING_KM = 25
NEIGHBOUR_DEGREES = 0.05


class TownPair(NamedTuple):
    store_town: Town
    drop_off_town: Town


def _find_neighbour(town: Town) -> Town | None:
    lat, lon = town.centre
    area = Area(
        south=lat - NEIGHBOUR_DEGREES,
        west=lon - NEIGHBOUR_DEGREES,
        north=lat + NEIGHBOUR_DEGREES,
        east=lon + NEIGHBOUR_DEGREES,
    )
    neighbours = (
        other
        for other in iterate_area_towns(area)
        if not other.is_large and other.postal_codes[0] not in town.postal_codes
    )
    return max(neighbours, key=lambda other: other.population, default=None)


def _is_store_town(town: Town) -> bool:
    """Whether `town` needs no map pin, is the main town of its postal code and has no demo data."""
    return (
        not town.is_large
        and MAINLAND.contains(town.centre)
        and list_postal_code_towns(town.postal_codes[0])[0] == town
        and measure_great_circle_km(town.centre, DEMO_DATA_CENTRE) > DEMO_DATA_RADIUS_KM
    )


def _generate_town_pairs() -> Iterator[TownPair]:
    centres: list[Point] = []
    for town in filter(_is_store_town, load_towns()):
        if any(measure_great_circle_km(town.centre, other) < MIN_SPACING_KM for other in centres):
            continue
        if neighbour := _find_neighbour(town):
            centres.append(town.centre)
            yield TownPair(store_town=town, drop_off_town=neighbour)


_town_pairs = cycle(_generate_town_pairs())
_lock = Lock()


def allocate_town_pair() -> TownPair:
    with _lock:
        return next(_town_pairs)
