from dataclasses import dataclass
from datetime import time
from typing import Any, TypedDict, Unpack
from uuid import UUID

from django.db import transaction

from cabas.accounts.locks import lock_undeleted_user
from cabas.accounts.models import User
from cabas.badges.models import BadgeCode
from cabas.badges.services import award_badge
from cabas.core.errors import InvalidInputError
from cabas.core.live import Topic, get_user_group, publish_change
from cabas.geography.locations import find_main_town, resolve_location
from cabas.routes.errors import RouteLimitError
from cabas.routes.models import Route

MAX_ROUTE_COUNT = 6


@dataclass(frozen=True, kw_only=True)
class Endpoint:
    """One end of a route, as typed. Without `town`, it is the postal code's largest town."""

    postal_code: str
    town: str = ""
    address: str = ""
    lat: float | None = None
    lon: float | None = None


class RouteFields(TypedDict, total=False):
    name: str
    start: Endpoint
    end: Endpoint
    days: list[int]
    depart_time: time
    alerts_enabled: bool


@transaction.atomic
def create_route(*, user: User, **fields: Unpack[RouteFields]) -> Route:
    columns = _build_columns(fields)
    user = lock_undeleted_user(user.id)
    if user.routes.count() >= MAX_ROUTE_COUNT:
        raise RouteLimitError
    route = Route.objects.create(user=user, **columns)
    award_badge(user=user, code=BadgeCode.FIRST_ROUTE)
    _publish_route_change(user)
    return route


@transaction.atomic
def update_route(*, user: User, route_id: UUID, **fields: Unpack[RouteFields]) -> Route:
    """Change only the given `fields`. Raise `Route.DoesNotExist` unless `user` owns the route."""
    route = user.routes.select_for_update().get(id=route_id)
    for name, value in _build_columns(fields).items():
        setattr(route, name, value)
    route.save()
    _publish_route_change(user)
    return route


@transaction.atomic
def delete_route(*, user: User, route_id: UUID) -> None:
    user.routes.get(id=route_id).delete()
    _publish_route_change(user)


def _build_columns(fields: RouteFields) -> dict[str, Any]:
    columns: dict[str, Any] = dict(fields)
    for side in ("start", "end"):
        if side in columns:
            columns |= _resolve_endpoint(side, columns.pop(side))
    if "days" in columns:
        columns["days"] = sorted(set(columns["days"]))
    return columns


def _resolve_endpoint(side: str, endpoint: Endpoint) -> dict[str, Any]:
    """Return the columns of `side`. An error names the nested field, such as `start.town`."""
    try:
        location = resolve_location(
            postal_code=endpoint.postal_code,
            town=endpoint.town or find_main_town(endpoint.postal_code).name,
            lat=endpoint.lat,
            lon=endpoint.lon,
        )
    except InvalidInputError as error:
        raise InvalidInputError(error.message, field=f"{side}.{error.field}") from error
    return {
        f"{side}_address": endpoint.address,
        f"{side}_postal_code": location.postal_code,
        f"{side}_town": location.town,
        f"{side}_lat": location.position.lat,
        f"{side}_lon": location.position.lon,
    }


def _publish_route_change(user: User) -> None:
    publish_change(get_user_group(user.id), Topic.ROUTES, Topic.DELIVERIES)
