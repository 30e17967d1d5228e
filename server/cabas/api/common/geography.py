from typing import Any

from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from cabas.api.views import AuthenticatedView
from cabas.core.fields import LatitudeField, LongitudeField
from cabas.geography.search import Suggestion, list_map_towns, suggest_towns
from cabas.geography.towns import Area, Town


class TownQuerySerializer(serializers.Serializer[Any]):
    query = serializers.CharField(max_length=100, help_text="Start of a postal code or town name.")


class TownSuggestionSerializer(serializers.Serializer[Suggestion]):
    postal_code = serializers.CharField()
    name = serializers.CharField(source="town.name")
    lat = serializers.FloatField(source="town.centre.lat")
    lon = serializers.FloatField(source="town.centre.lon")
    needs_pin = serializers.BooleanField(
        source="town.is_large", help_text="The centre is too coarse to stand for an address."
    )


class AreaQuerySerializer(serializers.Serializer[Any]):
    south = LatitudeField()
    west = LongitudeField()
    north = LatitudeField()
    east = LongitudeField()


class MapTownSerializer(serializers.Serializer[Town]):
    name = serializers.CharField()
    lat = serializers.FloatField()
    lon = serializers.FloatField()
    population = serializers.IntegerField()

    def to_representation(self, instance: Town) -> dict[str, Any]:
        # A response has hundreds of rows, and reading each field through DRF dominates its cost.
        lat, lon = instance.centre
        return {"name": instance.label, "lat": lat, "lon": lon, "population": instance.population}


class TownSuggestionView(AuthenticatedView):
    @extend_schema(parameters=[TownQuerySerializer], responses=TownSuggestionSerializer(many=True))
    def get(self, request: Request) -> Response:
        query = self.validate_query(TownQuerySerializer)["query"]
        return self.respond_with_list(suggest_towns(query), TownSuggestionSerializer)


class MapTownView(AuthenticatedView):
    @extend_schema(parameters=[AreaQuerySerializer], responses=MapTownSerializer(many=True))
    def get(self, request: Request) -> Response:
        """List the most populous towns of an area, largest first."""
        area = Area(**self.validate_query(AreaQuerySerializer))
        return self.respond_with_list(list_map_towns(area), MapTownSerializer)


urlpatterns = [
    path("towns", TownSuggestionView.as_view()),
    path("towns/area", MapTownView.as_view()),
]
