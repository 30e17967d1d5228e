from typing import Any

import polyline
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from cabas.core.fields import LatitudeField, LongitudeField, OptionalTextField
from cabas.geography.distance import Point
from cabas.geography.towns import is_town_centre
from cabas.routes.models import Route
from cabas.routes.services import Endpoint

TIME_FORMAT = "%H:%M"


class RouteEndpointInputSerializer(serializers.Serializer[Any]):
    postal_code = serializers.CharField(max_length=12)
    town = OptionalTextField(max_length=100)
    address = OptionalTextField(max_length=200)
    lat = LatitudeField(required=False, allow_null=True)
    lon = LongitudeField(required=False, allow_null=True)

    def validate(self, attrs: dict[str, Any]) -> Endpoint:
        # PATCH makes nested fields optional too, but an endpoint is always replaced whole.
        return Endpoint(**{"postal_code": "", **attrs})


class RouteInputSerializer(serializers.Serializer[Any]):
    name = serializers.CharField(max_length=40)
    start = RouteEndpointInputSerializer()
    end = RouteEndpointInputSerializer()
    days = serializers.ListField(
        child=serializers.IntegerField(min_value=0, max_value=6),
        allow_empty=False,
        max_length=7,
        help_text="Monday is 0.",
    )
    depart_time = serializers.TimeField(
        input_formats=[TIME_FORMAT, "%H:%M:00"], help_text="HH:mm in Europe/Paris."
    )
    alerts_enabled = serializers.BooleanField(required=False)


class RouteEndpointSerializer(serializers.Serializer[Any]):
    address = serializers.CharField(allow_blank=True)
    postal_code = serializers.CharField()
    town = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    has_pin = serializers.BooleanField(help_text="False when lat and lon are the town's centre.")


class RouteSerializer(serializers.Serializer[Route]):
    id = serializers.UUIDField()
    name = serializers.CharField()
    start = serializers.SerializerMethodField()
    end = serializers.SerializerMethodField()
    polyline = serializers.SerializerMethodField(help_text="Encoded polyline, 5 decimals.")
    days = serializers.ListField(child=serializers.IntegerField())
    depart_time = serializers.SerializerMethodField(help_text="HH:mm in Europe/Paris.")
    alerts_enabled = serializers.BooleanField()

    @extend_schema_field(RouteEndpointSerializer)
    def get_start(self, route: Route) -> dict[str, Any]:
        return _build_endpoint(
            route.start_address, route.start_postal_code, route.start_town, route.start
        )

    @extend_schema_field(RouteEndpointSerializer)
    def get_end(self, route: Route) -> dict[str, Any]:
        return _build_endpoint(route.end_address, route.end_postal_code, route.end_town, route.end)

    def get_polyline(self, route: Route) -> str:
        return polyline.encode([route.start, route.end])

    def get_depart_time(self, route: Route) -> str:
        return route.depart_time.strftime(TIME_FORMAT)


def _build_endpoint(address: str, postal_code: str, town: str, position: Point) -> dict[str, Any]:
    return {
        "address": address,
        "postal_code": postal_code,
        "town": town,
        "lat": position.lat,
        "lon": position.lon,
        "has_pin": not is_town_centre(position),
    }
