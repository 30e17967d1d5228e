from typing import Any

import orjson
from django.urls import path
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.utils.urls import replace_query_param

from cabas.api.deliverer.delivery_summary import DeliverySummarySerializer, OfferSerializer
from cabas.api.formats import encode_json
from cabas.api.views import DelivererView
from cabas.core.fields import FiniteFloatField, LatitudeField, LongitudeField, UtcDateTimeField
from cabas.deliveries.models import DeliveryStatus
from cabas.geography.distance import Point
from cabas.geography.locations import locate_postal_code
from cabas.matching.errors import SearchOriginRequiredError
from cabas.matching.listings import Listing
from cabas.matching.offers import Offer
from cabas.matching.search import (
    Cursor,
    SearchOptions,
    SortOrder,
    search_along_route,
    search_nearby,
)

DEFAULT_RADIUS_KM = 10
MAX_RADIUS_KM = 50


class CursorField(serializers.CharField):
    def to_internal_value(self, data: Any) -> Any:
        parts = super().to_internal_value(data).split(",")
        if len(parts) != len(Cursor._fields):
            self.fail("invalid")
        return Cursor(
            FiniteFloatField().run_validation(parts[0]),
            UtcDateTimeField().run_validation(parts[1]),
            serializers.UUIDField().run_validation(parts[2]),
        )


class SearchQuerySerializer(serializers.Serializer[Any]):
    lat = LatitudeField(required=False)
    lon = LongitudeField(required=False)
    postal_code = serializers.CharField(required=False, max_length=20)
    route_id = serializers.UUIDField(required=False)
    radius = FiniteFloatField(
        default=DEFAULT_RADIUS_KM, min_value=0.1, max_value=MAX_RADIUS_KM, help_text="In km."
    )
    sort = serializers.ChoiceField(SortOrder.choices, default=SortOrder.CLOSEST)
    window_from = UtcDateTimeField(
        required=False, help_text="Keep windows that end after this time."
    )
    window_to = UtcDateTimeField(
        required=False, help_text="Keep windows that start before this time."
    )
    cursor = CursorField(required=False)


class DeliveryOfferSerializer(DeliverySummarySerializer):
    offer = OfferSerializer()


def serialize_offer(listing: Listing, offer: Offer) -> dict[str, Any]:
    """Build the JSON that `DeliveryOfferSerializer` describes, without its per-field overhead."""
    store = listing.store
    return {
        "id": listing.id,
        "status": DeliveryStatus.OPEN.value,
        "store": {
            "id": store.id,
            "name": store.name,
            "category": store.category,
            "lat": store.lat,
            "lon": store.lon,
            "timeZone": store.time_zone,
        },
        "postalCode": listing.postal_code,
        "town": listing.town,
        "windowStart": listing.window_start,
        "windowEnd": listing.window_end,
        "bags": listing.bags,
        "weightClass": listing.weight_class,
        "tipCents": listing.tip_cents,
        "requiresAgeCheck": listing.requires_age_check,
        "offer": {
            "storeDistanceKm": offer.store_distance_km,
            "extraKm": offer.extra_km,
            "extraMinutes": offer.extra_minutes,
            "netGainCents": offer.net_gain_cents,
        },
    }


class DeliverySearchView(DelivererView):
    """Bookable deliveries along `routeId`, or around `lat` and `lon` or `postalCode`."""

    @extend_schema(parameters=[SearchQuerySerializer], responses=DeliveryOfferSerializer(many=True))
    def get(self, request: Request) -> Response:
        query = self.validate_query(SearchQuerySerializer)
        options = SearchOptions(
            sort=query["sort"],
            window_from=query.get("window_from"),
            window_to=query.get("window_to"),
            cursor=query.get("cursor"),
        )
        if "route_id" in query:
            route = self.user.routes.get(id=query["route_id"])
            page = search_along_route(user=self.user, route=route, options=options)
        else:
            page = search_nearby(
                user=self.user, origin=get_origin(query), radius_km=query["radius"], options=options
            )
        rows = [serialize_offer(listing, offer) for listing, offer in page.offers]
        results = orjson.Fragment(encode_json(rows))  # The renderer does not visit their keys.
        return Response({"results": results, "next": self.build_next_url(page.next_cursor)})

    def build_next_url(self, cursor: Cursor | None) -> str | None:
        if cursor is None:
            return None
        url = self.request.build_absolute_uri()
        return replace_query_param(url, "cursor", ",".join(map(str, cursor)))


def get_origin(query: dict[str, Any]) -> Point:
    if "lat" in query and "lon" in query:
        return Point(query["lat"], query["lon"])
    if "postal_code" in query:
        return locate_postal_code(query["postal_code"])
    raise SearchOriginRequiredError(field="lon" if "lat" in query else "lat")


urlpatterns = [path("deliveries", DeliverySearchView.as_view())]
