"""Resolves a typed postal code, town and optional map pin to coordinates."""

from math import cos, floor, radians
from typing import NamedTuple

from django.utils.translation import gettext as _

from cabas.core.errors import InvalidInputError
from cabas.geography.distance import KM_PER_LATITUDE_DEGREE, Point, measure_great_circle_km
from cabas.geography.names import normalize_postal_code
from cabas.geography.search import match_town
from cabas.geography.towns import Town, list_department_towns, list_postal_code_towns

# Arles, the largest commune of metropolitan France, reaches 35 km from its centre.
MAX_PIN_DISTANCE_KM = 35
PRIVACY_GRID_KM = 1
MAX_OFFERED_TOWN_COUNT = 8


class Location(NamedTuple):
    postal_code: str
    town: str
    position: Point
    # What a deliverer may see before pickup.
    approximate_position: Point


def resolve_location(
    *, postal_code: str, town: str = "", lat: float | None = None, lon: float | None = None
) -> Location:
    """Raise `InvalidInputError` on the field `postal_code`, `town`, `lat` or `lon`."""
    postal_code = _parse_postal_code(postal_code)
    resolved_town = _resolve_town(postal_code, town)
    pin = _validate_pin(resolved_town, lat, lon)
    centre = resolved_town.centre
    return Location(
        postal_code=postal_code,
        town=resolved_town.name,
        position=pin or centre,
        approximate_position=snap_to_grid(pin) if pin and resolved_town.is_large else centre,
    )


def find_main_town(postal_code: str) -> Town:
    """Return the most populous town of `postal_code`, or raise `InvalidInputError`."""
    postal_code = _parse_postal_code(postal_code)
    towns = list_postal_code_towns(postal_code)
    if not towns:
        raise _create_unknown_code_error(postal_code)
    return towns[0]


def locate_postal_code(postal_code: str) -> Point:
    return find_main_town(postal_code).centre


def snap_to_grid(point: Point) -> Point:
    """Return the centre of the fixed `PRIVACY_GRID_KM` cell that contains `point`."""
    lat_step = PRIVACY_GRID_KM / KM_PER_LATITUDE_DEGREE
    lat = (floor(point.lat / lat_step) + 0.5) * lat_step
    # The step comes from the snapped latitude, so the result is the same in the whole cell.
    lon_step = lat_step / cos(radians(lat))
    lon = (floor(point.lon / lon_step) + 0.5) * lon_step
    return Point(round(lat, 5), round(lon, 5))


def _parse_postal_code(text: str) -> str:
    postal_code = normalize_postal_code(text)
    if postal_code is None:
        raise InvalidInputError(field="postal_code", message=_("Enter a 5-digit postal code."))
    return postal_code


def _resolve_town(postal_code: str, name: str) -> Town:
    candidates = list_postal_code_towns(postal_code)
    if len(candidates) == 1 and not name.strip():
        return candidates[0]
    town = match_town(name, candidates)
    is_cedex = not candidates or "cedex" in name.casefold()
    if town is None and is_cedex:
        town = match_town(name, list_department_towns(postal_code))
    if town is not None:
        return town
    if not candidates:
        raise _create_unknown_code_error(postal_code)
    message = _("Choose the town for %(postal_code)s: %(towns)s.") % {
        "postal_code": postal_code,
        "towns": _format_town_names(candidates),
    }
    raise InvalidInputError(field="town", message=message)


def _format_town_names(towns: list[Town]) -> str:
    names = [town.name for town in towns[:MAX_OFFERED_TOWN_COUNT]]
    if len(towns) > MAX_OFFERED_TOWN_COUNT:
        names.append(_("or another town of this code"))
    return ", ".join(names)


def _create_unknown_code_error(postal_code: str) -> InvalidInputError:
    message = _("We don’t know the postal code %(postal_code)s.") % {"postal_code": postal_code}
    return InvalidInputError(field="postal_code", message=message)


def _validate_pin(town: Town, lat: float | None, lon: float | None) -> Point | None:
    if lat is None and lon is None:
        return None
    if lat is None or lon is None:
        raise InvalidInputError(
            field="lat" if lat is None else "lon",
            message=_("A pin needs both a latitude and a longitude."),
        )
    pin = Point(lat, lon)
    is_valid = -90 <= lat <= 90 and -180 <= lon <= 180
    if not is_valid or measure_great_circle_km(pin, town.centre) > MAX_PIN_DISTANCE_KM:
        message = _("The pin is too far from %(town)s.") % {"town": town.name}
        raise InvalidInputError(field="lat", message=message)
    return pin
