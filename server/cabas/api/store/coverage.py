from datetime import datetime, timedelta
from typing import Any

from django.urls import path
from django.utils import timezone
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.views import StoreView
from cabas.core.errors import InvalidInputError
from cabas.core.fields import LatitudeField, LongitudeField, UtcDateTimeField
from cabas.geography.locations import resolve_location
from cabas.matching.coverage import Coverage, forecast_coverage

MAX_WINDOW_COUNT = 16
MAX_DISTANCE_FROM_NOW = timedelta(days=62)


class CoverageQuerySerializer(serializers.Serializer[Any]):
    windows = serializers.CharField(
        help_text=f"Up to {MAX_WINDOW_COUNT} comma-separated ISO 8601 intervals: start/end."
    )
    postal_code = serializers.CharField(
        required=False, max_length=20, help_text="The drop-off. Default: the store itself."
    )
    town = serializers.CharField(required=False, allow_blank=True, max_length=100)
    lat = LatitudeField(required=False)
    lon = LongitudeField(required=False)

    def validate_windows(self, text: str) -> list[tuple[datetime, datetime]]:
        intervals = text.split(",")
        if len(intervals) > MAX_WINDOW_COUNT:
            raise InvalidInputError(field="windows")
        return [parse_interval(interval) for interval in intervals]


def parse_interval(text: str) -> tuple[datetime, datetime]:
    start_text, _, end_text = text.partition("/")
    start = UtcDateTimeField().to_internal_value(start_text)
    end = UtcDateTimeField().to_internal_value(end_text)
    now = timezone.now()
    if not now - MAX_DISTANCE_FROM_NOW < start < end < now + MAX_DISTANCE_FROM_NOW:
        raise InvalidInputError(field="windows")
    return start, end


class CoverageSerializer(serializers.Serializer[Coverage]):
    window_start = serializers.DateTimeField()
    window_end = serializers.DateTimeField()
    driver_count = serializers.IntegerField(allow_null=True, help_text="Null means fewer than 3.")


class CoverageView(StoreView):
    """How many drivers have a regular route that matches each window."""

    @extend_schema(parameters=[CoverageQuerySerializer], responses=CoverageSerializer(many=True))
    def get(self, request: Request) -> Response:
        query = self.validate_query(CoverageQuerySerializer)
        windows = query.pop("windows")
        pickup = self.store.position
        drop_off = (
            resolve_location(**query).approximate_position if "postal_code" in query else pickup
        )
        coverage = forecast_coverage(pickup=pickup, drop_off=drop_off, windows=windows)
        return self.respond_with_list(coverage, CoverageSerializer)


urlpatterns = [path("store/coverage", CoverageView.as_view())]
