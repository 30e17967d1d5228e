"""The bundled towns, loaded once a process, and their indexes."""

import csv
from collections import defaultdict
from collections.abc import Iterator
from functools import cache
from math import floor
from pathlib import Path
from typing import NamedTuple

from cabas.geography.distance import Point
from cabas.geography.names import get_department_prefix

TOWNS_PATH = Path(__file__).parent / "data" / "towns.csv"
LIST_SEPARATOR = "|"
LARGE_TOWN_POPULATION = 20_000
GRID_CELL_DEGREES = 0.1


class Town(NamedTuple):
    name: str
    # "11e" for a district of Paris, Lyon or Marseille, else empty.
    district: str
    postal_codes: tuple[str, ...]
    centre: Point
    population: int
    # Communes merged into this one, whose names are still written on addresses.
    former_names: tuple[str, ...]

    @property
    def is_large(self) -> bool:
        """Whether the centre is too coarse to stand for an address in this town."""
        return self.population > LARGE_TOWN_POPULATION or bool(self.district)

    @property
    def label(self) -> str:
        return f"{self.name} {self.district}".strip()


class Area(NamedTuple):
    south: float
    west: float
    north: float
    east: float

    def contains(self, point: Point) -> bool:
        return self.south <= point.lat <= self.north and self.west <= point.lon <= self.east


@cache
def load_towns() -> list[Town]:
    """Return every town, most populous first. All indexes keep that order."""
    with TOWNS_PATH.open(encoding="utf-8", newline="") as file:
        towns = [_parse_town(row) for row in csv.DictReader(file)]
    return sorted(towns, key=lambda town: -town.population)


def list_postal_code_towns(postal_code: str) -> list[Town]:
    return _index_by_postal_code().get(postal_code, [])


def list_department_towns(postal_code: str) -> list[Town]:
    """Return the towns whose postal codes have the same department as `postal_code`."""
    return _index_by_department().get(get_department_prefix(postal_code), [])


def iterate_area_towns(area: Area) -> Iterator[Town]:
    """Yield the towns whose centre is in `area`, in no order. Cost grows with the area."""
    grid = _index_by_grid_cell()
    first_row, first_column = _get_grid_cell(Point(area.south, area.west))
    last_row, last_column = _get_grid_cell(Point(area.north, area.east))
    for row in range(first_row, last_row + 1):
        for column in range(first_column, last_column + 1):
            for town in grid.get((row, column), ()):
                if area.contains(town.centre):
                    yield town


def is_town_centre(point: Point) -> bool:
    return any(iterate_area_towns(Area(*point, *point)))


def _parse_town(row: dict[str, str]) -> Town:
    return Town(
        name=row["name"],
        district=row["district"],
        postal_codes=_split_list(row["postal_codes"]),
        centre=Point(float(row["lat"]), float(row["lon"])),
        population=int(row["population"]),
        former_names=_split_list(row["former_names"]),
    )


def _split_list(cell: str) -> tuple[str, ...]:
    return tuple(cell.split(LIST_SEPARATOR)) if cell else ()


def _get_grid_cell(point: Point) -> tuple[int, int]:
    return floor(point.lat / GRID_CELL_DEGREES), floor(point.lon / GRID_CELL_DEGREES)


@cache
def _index_by_postal_code() -> dict[str, list[Town]]:
    index = defaultdict(list)
    for town in load_towns():
        for postal_code in town.postal_codes:
            index[postal_code].append(town)
    return dict(index)


@cache
def _index_by_department() -> dict[str, list[Town]]:
    index = defaultdict(list)
    for town in load_towns():
        for prefix in {get_department_prefix(code) for code in town.postal_codes}:
            index[prefix].append(town)
    return dict(index)


@cache
def _index_by_grid_cell() -> dict[tuple[int, int], list[Town]]:
    index = defaultdict(list)
    for town in load_towns():
        index[_get_grid_cell(town.centre)].append(town)
    return dict(index)
