"""Finds towns by typed text or by map area."""

from functools import cache
from heapq import nlargest
from itertools import islice
from typing import NamedTuple

from cabas.geography.names import POSTAL_CODE_LENGTH, normalize_town_name
from cabas.geography.towns import (
    Area,
    Town,
    iterate_area_towns,
    list_postal_code_towns,
    load_towns,
)

ARTICLES = ("le", "la", "les", "l")
SAINT_TITLES = ("saint", "sainte")
MAX_SUGGESTION_COUNT = 8
MAX_MAP_TOWN_COUNT = 250
# Above this size, scanning the towns by population is faster than reading the grid.
MAX_GRID_SEARCH_SPAN_DEGREES = 2


class Suggestion(NamedTuple):
    postal_code: str
    town: Town


def match_town(name: str, candidates: list[Town]) -> Town | None:
    """Return the candidate that `name` denotes: by name, former name, then its first words."""
    key = normalize_town_name(name)
    if not key:
        return None
    for town in candidates:
        if _get_name_key(town.name) == key:
            return town
    matches = [town for town in candidates if key in map(_get_name_key, town.former_names)]
    if not matches and not set(key.split()) <= {*ARTICLES, *SAINT_TITLES}:
        # "La Baule" for La Baule-Escoublac
        matches = [town for town in candidates if _get_name_key(town.name).startswith(f"{key} ")]
    return matches[0] if len(matches) == 1 else None


def suggest_towns(query: str) -> list[Suggestion]:
    """Return all towns of a whole postal code, else the largest whose code or name starts so."""
    digits = "".join(query.split())
    if not digits.isdecimal():
        return _suggest_by_name(query)
    if len(digits) == POSTAL_CODE_LENGTH:
        return [Suggestion(digits, town) for town in list_postal_code_towns(digits)]
    suggestions = (
        Suggestion(postal_code, town)
        for town in _index_by_code_prefix().get(digits[:2], ())
        for postal_code in town.postal_codes
        if postal_code.startswith(digits)
    )
    return list(islice(suggestions, MAX_SUGGESTION_COUNT))


def list_map_towns(area: Area) -> list[Town]:
    """Return the most populous towns of `area`, largest first."""
    if max(area.north - area.south, area.east - area.west) > MAX_GRID_SEARCH_SPAN_DEGREES:
        towns = (town for town in load_towns() if area.contains(town.centre))
        return list(islice(towns, MAX_MAP_TOWN_COUNT))
    return nlargest(MAX_MAP_TOWN_COUNT, iterate_area_towns(area), key=lambda town: town.population)


def _suggest_by_name(query: str) -> list[Suggestion]:
    prefix = normalize_town_name(query)
    if not prefix:
        return []
    suggestions = (
        Suggestion(postal_code, town)
        for key, town in _index_by_initial().get(prefix[0], ())
        if key.startswith(prefix)
        for postal_code in town.postal_codes
    )
    return list(islice(suggestions, MAX_SUGGESTION_COUNT))


@cache
def _get_name_key(bundled_name: str) -> str:
    """Normalize a name of the bundled data. The cache is unbounded: never pass user input."""
    return normalize_town_name(bundled_name)


@cache
def _index_by_code_prefix() -> dict[str, list[Town]]:
    """Group the towns by the first two digits of their postal codes."""
    index: dict[str, list[Town]] = {}
    for town in load_towns():
        for prefix in {postal_code[:2] for postal_code in town.postal_codes}:
            index.setdefault(prefix, []).append(town)
    return index


@cache
def _index_by_initial() -> dict[str, list[tuple[str, Town]]]:
    """Group (normalized name, town) by first letter, with and without a leading article."""
    index: dict[str, list[tuple[str, Town]]] = {}
    for town in load_towns():
        key = _get_name_key(town.name)
        first_word, _, remainder = key.partition(" ")
        for entry in (key, remainder) if first_word in ARTICLES else (key,):
            index.setdefault(entry[0], []).append((entry, town))
    return index
